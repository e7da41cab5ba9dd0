from datetime import date
from uuid import UUID

from sheave.batching import mark_modified
from sheave.errors import InvalidInputError
from sheave.firm_context import WriteContext
from sheave.job_lifecycle.schemas import JobUpdate
from sheave.job_sheets.service import supersede_sign_requests, unlock_jobs
from sheave.jobs.access import require_unsigned
from sheave.jobs.creation import get_unstarted_status, insert_job
from sheave.jobs.schemas import JobCreate
from sheave.models import Job, JobUnassignment, Lift, MaintenancePlan
from sheave.plans.scheduling import schedule_plan_job
from sheave.users.assignees import require_assignable_user


async def create_job(context: WriteContext, request: JobCreate) -> None:
    if await context.find_record(Job, request.id):
        return
    await context.get_unarchived_record(Lift, request.lift_id)
    await require_assignable_user(context, request.assignee_uid)
    await insert_job(context, request)


async def update_job(context: WriteContext, job_id: UUID, update: JobUpdate) -> None:
    job = await context.get_unarchived_record(Job, job_id)
    require_unsigned(job)
    await update_unsigned_jobs(context, [job], update)


async def update_unsigned_jobs(
    context: WriteContext, jobs: list[Job], update: JobUpdate
) -> None:
    """Apply `update` to each of `jobs`, without a query per job."""
    reassigned_jobs = [job for job in jobs if "assignee_uid" in update.get_changes(job)]
    if reassigned_jobs:
        await require_assignable_user(context, update.assignee_uid)
        await detach_assignees(context, reassigned_jobs)
    values = update.get_sent_values()
    for job in jobs:
        job.sqlmodel_update(values)
        if job.started_at is None:
            job.status = get_unstarted_status(job.assignee_uid, job.scheduled_at)
    mark_modified(jobs, "status", "sync_version", *values)
    await context.save(*jobs)


async def detach_assignees(context: WriteContext, jobs: list[Job]) -> None:
    """Remove each job from its assignee's phones, and withdraw their sheet."""
    unassignments = [
        JobUnassignment(
            firm_id=context.firm_id, job_id=job.id, assignee_uid=job.assignee_uid
        )
        for job in jobs
        if job.assignee_uid is not None
    ]
    await context.save(*unassignments)
    if locked_jobs := [job for job in jobs if job.sheet_id is not None]:
        await supersede_sign_requests(context, *locked_jobs)
        await unlock_jobs(context, *locked_jobs)


async def delete_job(
    context: WriteContext, job_id: UUID, replacement_date: date | None
) -> None:
    job = await context.get_record(Job, job_id)
    if job.archived_at is not None:
        return
    require_unsigned(job)
    plan = (
        await context.get_record(MaintenancePlan, job.plan_id) if job.plan_id else None
    )
    if plan is not None and plan.active:
        if replacement_date is None:
            raise InvalidInputError(
                "replacement_date_required",
                f"Job {job.job_number} belongs to an active maintenance plan. "
                "Choose a date for the job that replaces it.",
            )
        await schedule_plan_job(context, plan, replacement_date, previous_job=job)
    job.archived_at = context.now
    await supersede_sign_requests(context, job)
    await context.save(job)
