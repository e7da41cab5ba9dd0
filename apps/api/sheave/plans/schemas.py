from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sheave.limits import MAX_BULK_PLANS, MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS
from sheave.models import JobStatus, JobType
from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, CalendarDate, Omittable, PatchModel

IntervalDays = Annotated[int, Field(ge=MIN_INTERVAL_DAYS, le=MAX_INTERVAL_DAYS)]


class PlanQuery(SearchQuery):
    lift_id: UUID | None = None
    template_id: UUID | None = None
    active: bool | None = None


class PlanSettings(ApiModel):
    template_id: UUID
    assignee_uid: UUID | None = None
    job_type: JobType = JobType.ROUTINE
    interval_days: IntervalDays


class PlanCreate(PlanSettings):
    id: UUID = Field(default_factory=uuid4)
    lift_id: UUID
    start_date: CalendarDate
    active: bool = True


class BulkPlanCreate(PlanSettings):
    lift_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_PLANS)
    earliest_visit_date: CalendarDate | None = Field(
        default=None, description="Defaults to tomorrow, in the firm's time zone."
    )


class BulkPlanResponse(ApiModel):
    """The dates span the created plans' first visits, and are null without any."""

    created_count: int
    skipped_count: int
    first_visit_date: date | None
    last_visit_date: date | None


class PlanUpdate(PatchModel):
    """`templateId` and `jobType` apply to later jobs, not to the existing one."""

    template_id: Omittable[UUID] = None
    assignee_uid: UUID | None = None
    job_type: Omittable[JobType] = None
    interval_days: Omittable[IntervalDays] = None
    start_date: Omittable[CalendarDate] = None
    active: Omittable[bool] = None


class PlanResponse(ApiModel):
    id: UUID
    lift_id: UUID
    template_id: UUID
    assignee_uid: UUID | None
    job_type: JobType
    interval_days: int
    start_date: date
    due_date: date
    active: bool


class PlanSummary(PlanResponse):
    """A plan with the names that it refers to. Its current job is the unclosed one."""

    lift_name: str
    building_id: UUID
    building_name: str
    template_name: str
    assignee_name: str | None
    assignee_active: bool | None
    current_job_id: UUID | None
    current_job_status: JobStatus | None
    current_job_scheduled_at: datetime | None
    last_closed_at: datetime | None
