from uuid import UUID

from pydantic import Field

from sheave.jobs.schemas import JobResponse
from sheave.limits import MAX_BULK_JOBS
from sheave.schemas import (
    ApiModel,
    CalendarDate,
    ErrorResponse,
    Note,
    Omittable,
    PatchModel,
    Timestamp,
)


class JobUpdate(PatchModel):
    assignee_uid: UUID | None = None
    scheduled_at: Timestamp | None = None
    instructions: Omittable[Note] = None


class JobDeletionQuery(ApiModel):
    replacement_date: CalendarDate | None = Field(
        default=None, description="Required for the job of an active plan."
    )


class JobClosure(ApiModel):
    next_due_at: CalendarDate | None = Field(
        default=None, description="Overrides the lift's computed due date."
    )


class ClosedJobResponse(JobResponse):
    """`nextJob` is the unclosed job of the same plan."""

    next_job: JobResponse | None


class JobSelection(ApiModel):
    job_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_JOBS)


class BulkAssignment(JobSelection):
    assignee_uid: UUID | None


class BulkJobResult(ApiModel):
    """`error` is null if the operation succeeded for this job."""

    job_id: UUID
    error: ErrorResponse | None


class BulkJobResponse(ApiModel):
    results: list[BulkJobResult]
