import secrets
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from sheave.codes import generate_code
from sheave.models.base import ArchivableRecord, FirmRecord, create_enum_type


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
    # Derived from the lift's service reports and defects, so that lists need no join.
    out_of_service_at: datetime | None = None
    has_unsafe_defect: bool = False
    last_inspection_at: date | None = None
    next_due_at: date | None = None
    created_at: datetime


class ServiceReport(FirmRecord, table=True):
    """A job's or, without `job_id`, an admin's statement of a lift's service state."""

    __tablename__ = "service_report"

    lift_id: UUID = Field(foreign_key="lift.id", index=True)
    job_id: UUID | None = Field(default=None, foreign_key="job.id", unique=True)
    author_uid: UUID = Field(foreign_key="user_account.id")
    is_in_service: bool
    reported_at: datetime
