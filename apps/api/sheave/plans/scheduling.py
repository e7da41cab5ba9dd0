"""Keeps a plan's job and its lift's due date consistent with the plan."""

from datetime import date
from uuid import UUID

from sqlmodel import col, func, select

from sheave.firm_context import FirmContext, WriteContext
from sheave.jobs.creation import JobInsert, insert_job
from sheave.models import Job, Lift, MaintenancePlan
from sheave.plans.due_dates import compute_due_date, compute_scheduled_at
from sheave.users.assignees import find_first_active_user_id


def build_plan_job(
    context: FirmContext,
    plan: MaintenancePlan,
    job_date: date,
    assignee_uid: UUID | None,
) -> JobInsert:
    return JobInsert(
        plan_id=plan.id,
        lift_id=plan.lift_id,
        template_id=plan.template_id,
        type=plan.job_type,
        assignee_uid=assignee_uid,
        scheduled_at=compute_scheduled_at(job_date, context.time_zone),
    )


async def schedule_plan_job(
    context: WriteContext,
    plan: MaintenancePlan,
    job_date: date,
    previous_job: Job | None,
) -> None:
    """Create a job for the plan's assignee, or else `previous_job`'s, if active."""
    assignee_uid = await find_first_active_user_id(
        context, plan.assignee_uid, previous_job.assignee_uid if previous_job else None
    )
    await insert_job(context, build_plan_job(context, plan, job_date, assignee_uid))


async def update_due_dates(
    context: WriteContext, plan: MaintenancePlan, last_closed_job: Job | None
) -> None:
    """Recompute and save the plan's `due_date`, then its lift's `next_due_at`."""
    closed_at = last_closed_job.closed_at if last_closed_job else None
    closing_date = context.get_local_date(closed_at) if closed_at else None
    plan.due_date = compute_due_date(plan.start_date, plan.interval_days, closing_date)
    await context.save(plan)

    statement = select(func.min(MaintenancePlan.due_date)).where(
        MaintenancePlan.lift_id == plan.lift_id, col(MaintenancePlan.active)
    )
    if earliest_due_date := (await context.session.exec(statement)).one():
        lift = await context.get_record(Lift, plan.lift_id)
        lift.next_due_at = earliest_due_date
        await context.save(lift)
