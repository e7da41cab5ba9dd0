from datetime import date
from uuid import UUID

from sheave.batching import mark_modified
from sheave.errors import ConflictError
from sheave.firm_context import FirmContext, WriteContext
from sheave.job_lifecycle.schemas import ClosedJobResponse
from sheave.jobs.queries import get_job
from sheave.models import Job, JobStatus, JobType, Lift, MaintenancePlan
from sheave.plans.queries import find_unclosed_job
from sheave.plans.scheduling import (
    PlanJobRequest,
    save_due_dates,
    schedule_plan_jobs,
    set_due_date,
)
from sheave.record_queries import find_records

INSPECTION_JOB_TYPES = (JobType.ROUTINE, JobType.INSPECTION)


async def close_job(
    context: WriteContext, job_id: UUID, next_due_at: date | None = None
) -> None:
    """Close a signed job. A repeat changes nothing, whatever its `next_due_at`."""
    job = await context.get_unarchived_record(Job, job_id)
    require_signed(job)
    await close_signed_jobs(context, [job], next_due_at)


def require_signed(job: Job) -> None:
    if job.signed_at is None:
        raise ConflictError(
            "job_not_signed", f"Job {job.job_number} has not been signed yet."
        )


async def close_signed_jobs(
    context: WriteContext, signed_jobs: list[Job], next_due_at: date | None = None
) -> None:
    """Close those that are not closed yet, without a query per job."""
    jobs = [job for job in signed_jobs if job.status != JobStatus.CLOSED]
    for job in jobs:
        job.status = JobStatus.CLOSED
        job.closed_at = context.now
    await context.save(*jobs)

    lifts = await find_records(context, Lift, [job.lift_id for job in jobs])
    await advance_plans(context, jobs)
    for job in jobs:
        lift = lifts[job.lift_id]
        if next_due_at is not None:
            lift.next_due_at = next_due_at
        if job.signed_at is not None and job.type in INSPECTION_JOB_TYPES:
            # Jobs can be closed in any order, so an earlier visit must not win.
            signing_date = context.get_local_date(job.signed_at)
            lift.last_inspection_at = max(
                signing_date, lift.last_inspection_at or date.min
            )
    mark_modified(lifts.values(), "last_inspection_at", "sync_version")
    await context.save(*lifts.values())


async def advance_plans(context: WriteContext, closed_jobs: list[Job]) -> None:
    """Move the due date of each job's plan, and schedule the plan's next job."""
    jobs_by_plan = {job.plan_id: job for job in closed_jobs if job.plan_id is not None}
    if not jobs_by_plan:
        return
    plans = list((await find_records(context, MaintenancePlan, jobs_by_plan)).values())
    for plan in plans:
        set_due_date(context, plan, jobs_by_plan[plan.id])
    await save_due_dates(context, plans)
    requests = [
        PlanJobRequest(plan, plan.due_date, jobs_by_plan[plan.id])
        for plan in plans
        if plan.active
    ]
    await schedule_plan_jobs(context, requests)


async def get_closed_job(context: FirmContext, job_id: UUID) -> ClosedJobResponse:
    job = await get_job(context, job_id)
    next_job = await find_unclosed_job(context, job.plan_id) if job.plan_id else None
    return ClosedJobResponse(
        **dict(job), next_job=await get_job(context, next_job.id) if next_job else None
    )
