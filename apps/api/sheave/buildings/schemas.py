from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from sheave.schemas import ApiModel, Email, Name, ShortText


class BuildingResponse(ApiModel):
    id: UUID
    firm_id: UUID
    name: str
    address_text: str
    access_notes: str
    lat: float | None
    lng: float | None


class ContactCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    building_id: UUID
    name: Name
    email: Email
    phone: ShortText | None = None


class ContactResponse(ApiModel):
    id: UUID
    building_id: UUID
    name: str
    email: str
    phone: str | None
    last_signed_at: datetime | None
