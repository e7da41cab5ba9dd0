from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from sheave.schemas import ApiModel, Email, Name, Omittable, PatchModel, ShortText

# These two are files in the system's zone directory, but phones do not know them.
TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(
            f"expected an IANA time zone such as Europe/London, got {name!r}"
        )
    return name


TimeZoneName = Annotated[Name, AfterValidator(validate_time_zone)]


class FirmCreate(ApiModel):
    name: Name
    admin_email: Email
    time_zone: TimeZoneName


class FirmUpdate(PatchModel):
    name: Omittable[Name] = None
    phone: Omittable[ShortText] = None
    time_zone: Omittable[TimeZoneName] = None


class FirmResponse(ApiModel):
    id: UUID
    name: str
    phone: str
    time_zone: str
    created_at: datetime


class TimeZoneList(ApiModel):
    names: list[str]
