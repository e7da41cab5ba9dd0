from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, Email, Name, Note, Omittable, PatchModel, ShortText

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class BuildingCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    address_text: Name
    access_notes: Note = ""
    lat: Latitude | None = None
    lng: Longitude | None = None


class BuildingUpdate(PatchModel):
    name: Omittable[Name] = None
    address_text: Omittable[Name] = None
    access_notes: Omittable[Note] = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class BuildingResponse(ApiModel):
    id: UUID
    firm_id: UUID
    name: str
    address_text: str
    access_notes: str
    lat: float | None
    lng: float | None


class BuildingSummary(BuildingResponse):
    lift_count: int
    contact_count: int


class ContactCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    building_id: UUID
    name: Name
    email: Email
    phone: ShortText | None = None


class ContactUpdate(PatchModel):
    name: Omittable[Name] = None
    email: Omittable[Email] = None
    phone: ShortText | None = None


class ContactQuery(SearchQuery):
    building_id: UUID | None = None


class ContactResponse(ApiModel):
    id: UUID
    building_id: UUID
    name: str
    email: str
    phone: str | None
    last_signed_at: datetime | None


class ContactSummary(ContactResponse):
    building_name: str


class BuildingDetailResponse(BuildingSummary):
    contacts: list[ContactSummary]
