from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from pydantic import JsonValue
from sqlmodel import Field

from sheave.models.base import ArchivableRecord, SyncedRecord, create_enum_type


class JobType(StrEnum):
    ROUTINE = "routine"
    INSPECTION = "inspection"
    REPAIR = "repair"
    CALLOUT = "callout"


class JobStatus(StrEnum):
    OPEN = "open"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    SIGNED = "signed"
    CLOSED = "closed"


class MaintenancePlan(ArchivableRecord, table=True):
    __tablename__ = "maintenance_plan"
    __table_args__ = (sa.Index(None, "firm_id", "sync_version"),)
    not_found_message = "This maintenance plan no longer exists."

    lift_id: UUID = Field(foreign_key="lift.id", index=True)
    template_id: UUID = Field(foreign_key="checklist_template.id")
    assignee_uid: UUID | None = Field(default=None, foreign_key="user_account.id")
    job_type: JobType = Field(
        default=JobType.ROUTINE, sa_type=create_enum_type(JobType)
    )
    interval_days: int
    start_date: date
    # The later of the last job's closing date and start_date, plus interval_days.
    due_date: date
    active: bool = True


class Job(ArchivableRecord, table=True):
    __table_args__ = (
        sa.UniqueConstraint("firm_id", "job_number"),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_version.template_id", "template_version.version"],
        ),
        sa.Index(None, "firm_id", "scheduled_at", "job_number"),
        sa.Index(
            "ix_job_unclosed",
            "firm_id",
            "scheduled_at",
            "job_number",
            postgresql_where=sa.text("status <> 'closed'"),
        ),
        sa.Index(None, "firm_id", "status", "scheduled_at"),
        sa.Index(None, "firm_id", "status", "closed_at", "job_number"),
        sa.Index(None, "plan_id", "closed_at"),
        sa.Index(None, "assignee_uid", "status", "scheduled_at"),
        sa.Index(None, "assignee_uid", "sync_version"),
    )
    not_found_message = "This job no longer exists, or is not assigned to you."

    job_number: int
    lift_id: UUID = Field(foreign_key="lift.id", index=True)
    plan_id: UUID | None = Field(default=None, foreign_key="maintenance_plan.id")
    type: JobType = Field(sa_type=create_enum_type(JobType))
    status: JobStatus = Field(sa_type=create_enum_type(JobStatus))
    assignee_uid: UUID | None = Field(default=None, foreign_key="user_account.id")
    instructions: str = ""
    template_id: UUID
    template_version: int
    scheduled_at: datetime | None = None
    started_at: datetime | None = None
    submitted_at: datetime | None = None
    signed_at: datetime | None = None
    closed_at: datetime | None = None
    labour_minutes: int = 0
    technician_notes: str = ""
    # The sheet that awaits or holds the signature. The job is locked while it is set.
    sheet_id: UUID | None = None
    # The serialized `SheetOutcome` of the latest sheet, kept after a withdrawal.
    sheet_outcome: dict[str, JsonValue] | None = Field(default=None, sa_type=sa.JSON)
    # The defect that this job repairs. A foreign key would make the tables cyclic.
    defect_id: UUID | None = Field(default=None, index=True)


class JobUnassignment(SyncedRecord, table=True):
    """A tombstone that removes a reassigned job from its former assignee's phones."""

    __tablename__ = "job_unassignment"
    __table_args__ = (sa.Index(None, "assignee_uid", "sync_version"),)

    job_id: UUID = Field(foreign_key="job.id")
    assignee_uid: UUID = Field(foreign_key="user_account.id")
