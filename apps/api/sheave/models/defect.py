from datetime import datetime
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from sheave.models.base import ArchivableRecord, FirmRecord, create_enum_type
from sheave.models.evidence import Severity


class Defect(ArchivableRecord, table=True):
    """A fault of one checklist item on one lift.

    Every field after `item_id` is derived from the defect's findings and resolutions.
    It is archived when corrected sheets leave it without a finding.
    """

    __table_args__ = (
        sa.Index(None, "firm_id", "sync_version"),
        sa.Index(None, "firm_id", "resolved_at"),
    )
    not_found_message = "This defect no longer exists."

    lift_id: UUID = Field(foreign_key="lift.id", index=True)
    item_id: UUID
    item_text: str
    severity: Severity = Field(sa_type=create_enum_type(Severity))
    note: str
    photo_ids: list[str] = Field(sa_type=sa.JSON)
    finding_count: int = 1
    first_job_id: UUID = Field(foreign_key="job.id")
    first_found_at: datetime
    last_job_id: UUID = Field(foreign_key="job.id")
    last_found_at: datetime
    resolved_at: datetime | None = None
    resolved_by_uid: UUID | None = Field(default=None, foreign_key="user_account.id")
    resolved_job_id: UUID | None = Field(default=None, foreign_key="job.id")
    resolution_note: str = ""


class DefectFinding(FirmRecord, table=True):
    """A failed item that a job has reported."""

    __tablename__ = "defect_finding"
    __table_args__ = (sa.UniqueConstraint("job_id", "item_id"),)

    defect_id: UUID = Field(foreign_key="defect.id", index=True)
    job_id: UUID = Field(foreign_key="job.id")
    author_uid: UUID = Field(foreign_key="user_account.id")
    item_id: UUID
    item_text: str
    severity: Severity = Field(sa_type=create_enum_type(Severity))
    note: str
    photo_ids: list[str] = Field(sa_type=sa.JSON)
    found_at: datetime


class DefectResolution(FirmRecord, table=True):
    """A job's or, without `job_id`, an admin's statement that a defect is resolved.

    Offline phones can each fix the same defect, and each can later retract its fix.
    """

    __tablename__ = "defect_resolution"
    __table_args__ = (sa.UniqueConstraint("job_id", "defect_id"),)

    defect_id: UUID = Field(foreign_key="defect.id", index=True)
    job_id: UUID | None = Field(default=None, foreign_key="job.id")
    author_uid: UUID = Field(foreign_key="user_account.id")
    note: str = ""
    resolved_at: datetime
