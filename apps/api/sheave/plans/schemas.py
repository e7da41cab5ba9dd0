from datetime import date
from uuid import UUID

from sheave.models import JobType
from sheave.schemas import ApiModel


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
