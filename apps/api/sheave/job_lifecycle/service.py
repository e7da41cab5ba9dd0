from datetime import date
from uuid import UUID

from sheave.errors import InvalidInputError
from sheave.firm_context import WriteContext
from sheave.job_lifecycle.schemas import JobUpdate
from sheave.job_sheets.service import supersede_sign_request, unlock_job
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
    changes = update.get_changes(job)
    if "assignee_uid" in changes:
        await require_assignable_user(context, update.assignee_uid)
        await detach_assignee(context, job)
    job.sqlmodel_update(changes)
    if job.started_at is None:
        job.status = get_unstarted_status(job.assignee_uid, job.scheduled_at)
    await context.save(job)


async def detach_assignee(context: WriteContext, job: Job) -> None:
    """Remove the job from its assignee's phones, and withdraw their sheet."""
    if job.assignee_uid is not None:
        await context.save(
            JobUnassignment(
                firm_id=context.firm_id, job_id=job.id, assignee_uid=job.assignee_uid
            )
        )
    if job.sheet_id is not None:
        await supersede_sign_request(context, job)
        await unlock_job(context, job)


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
    await supersede_sign_request(context, job)
    await context.save(job)
