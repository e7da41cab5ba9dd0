from datetime import datetime
from uuid import UUID

from sheave.firm_context import WriteContext
from sheave.jobs.schemas import JobCreate
from sheave.models import ChecklistTemplate, Firm, Job, JobStatus


def get_unstarted_status(
    assignee_uid: UUID | None, scheduled_at: datetime | None
) -> JobStatus:
    return JobStatus.SCHEDULED if assignee_uid and scheduled_at else JobStatus.OPEN


async def insert_job(
    context: WriteContext, request: JobCreate, plan_id: UUID | None = None
) -> Job:
    """Number and store a job. The caller has checked its lift and its assignee."""
    template = await context.get_record(ChecklistTemplate, request.template_id)
    firm = await context.session.get_one(Firm, context.firm_id)
    firm.last_job_number += 1
    job = Job(
        **request.model_dump(),
        firm_id=context.firm_id,
        job_number=firm.last_job_number,
        plan_id=plan_id,
        status=get_unstarted_status(request.assignee_uid, request.scheduled_at),
        template_version=template.version,
    )
    await context.save(job)
    return job
