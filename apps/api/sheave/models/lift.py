import secrets
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from sheave.codes import generate_code
from sheave.models.base import ArchivableRecord, create_enum_type


class LiftType(StrEnum):
    TRACTION = "traction"
    HYDRAULIC = "hydraulic"
    MRL = "MRL"
    PLATFORM = "platform"
    GOODS = "goods"


def generate_qr_token() -> str:
    """Return 128 random bits as 22 URL-safe characters."""
    return secrets.token_urlsafe(16)


class Lift(ArchivableRecord, table=True):
    __table_args__ = (
        sa.Index(None, "firm_id", "sync_version"),
        sa.UniqueConstraint("firm_id", "short_code"),
    )
    not_found_message = "Lift not in your firm's registry."

    building_id: UUID = Field(foreign_key="building.id", index=True)
    name: str
    qr_token: str = Field(default_factory=generate_qr_token, unique=True)
    short_code: str = Field(default_factory=generate_code)
    type: LiftType = Field(sa_type=create_enum_type(LiftType))
    manufacturer: str = ""
    floors_served: int | None = None
    registration_number: str = ""
    certificate_expires_at: date | None = None
    suspended_at: datetime | None = None
    last_inspection_at: date | None = None
    next_due_at: date | None = None
    created_at: datetime
