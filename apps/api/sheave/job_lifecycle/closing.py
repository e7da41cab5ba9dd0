from datetime import date
from uuid import UUID

from sheave.errors import ConflictError
from sheave.firm_context import FirmContext, WriteContext
from sheave.job_lifecycle.schemas import ClosedJobResponse
from sheave.jobs.queries import get_job
from sheave.models import Job, JobStatus, JobType, Lift, MaintenancePlan
from sheave.plans.queries import find_unclosed_job
from sheave.plans.scheduling import schedule_plan_job, update_due_dates

INSPECTION_JOB_TYPES = (JobType.ROUTINE, JobType.INSPECTION)


async def close_job(
    context: WriteContext, job_id: UUID, next_due_at: date | None = None
) -> None:
    """Close a signed job. A repeat changes nothing, whatever its `next_due_at`."""
    job = await context.get_unarchived_record(Job, job_id)
    if job.status == JobStatus.CLOSED:
        return
    if job.signed_at is None:
        raise ConflictError(
            "job_not_signed", f"Job {job.job_number} has not been signed yet."
        )
    job.status = JobStatus.CLOSED
    job.closed_at = context.now
    await context.save(job)

    lift = await context.get_record(Lift, job.lift_id)
    if job.plan_id is not None:
        plan = await context.get_record(MaintenancePlan, job.plan_id)
        await update_due_dates(context, plan, last_closed_job=job)
        if plan.active:
            await schedule_plan_job(context, plan, plan.due_date, previous_job=job)
    if next_due_at is not None:
        lift.next_due_at = next_due_at
    if job.type in INSPECTION_JOB_TYPES:
        # Jobs can be closed in any order, so an earlier visit must not win.
        signing_date = context.get_local_date(job.signed_at)
        lift.last_inspection_at = max(signing_date, lift.last_inspection_at or date.min)
    await context.save(lift)


async def get_closed_job(context: FirmContext, job_id: UUID) -> ClosedJobResponse:
    job = await get_job(context, job_id)
    next_job = await find_unclosed_job(context, job.plan_id) if job.plan_id else None
    return ClosedJobResponse(
        **dict(job), next_job=await get_job(context, next_job.id) if next_job else None
    )
