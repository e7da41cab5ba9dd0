from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sheave.lifts.compliance import ComplianceStatus
from sheave.lifts.flags import LiftFlag
from sheave.limits import MAX_FLOORS_SERVED
from sheave.models import LiftType
from sheave.pagination import SearchQuery
from sheave.schemas import (
    ApiModel,
    CalendarDate,
    Name,
    Omittable,
    PatchModel,
    ShortText,
)

FloorCount = Annotated[int, Field(ge=1, le=MAX_FLOORS_SERVED)]


class LiftQuery(SearchQuery):
    compliance_status: ComplianceStatus | None = None
    flag: LiftFlag | None = None
    building_id: UUID | None = None


class LiftCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    building_id: UUID
    name: Name
    type: LiftType
    manufacturer: ShortText = ""
    registration_number: ShortText = ""
    floors_served: FloorCount | None = None
    last_inspection_at: CalendarDate | None = None
    next_due_at: CalendarDate | None = None
    certificate_expires_at: CalendarDate | None = None


class LiftUpdate(PatchModel):
    building_id: Omittable[UUID] = None
    name: Omittable[Name] = None
    type: Omittable[LiftType] = None
    manufacturer: Omittable[ShortText] = None
    registration_number: Omittable[ShortText] = None
    floors_served: FloorCount | None = None
    last_inspection_at: CalendarDate | None = None
    next_due_at: CalendarDate | None = None
    certificate_expires_at: CalendarDate | None = None
    suspended: Omittable[bool] = None


class LiftResponse(ApiModel):
    id: UUID
    firm_id: UUID
    building_id: UUID
    name: str
    qr_token: str
    short_code: str
    type: LiftType
    manufacturer: str
    registration_number: str
    floors_served: int | None
    compliance_status: ComplianceStatus
    suspended_at: datetime | None
    out_of_service_at: datetime | None
    has_unsafe_defect: bool
    last_inspection_at: date | None
    next_due_at: date | None
    certificate_expires_at: date | None
    created_at: datetime
