from uuid import UUID

from sheave.errors import ConflictError
from sheave.firm_context import FirmContext, WriteContext
from sheave.jobs.creation import get_unstarted_status
from sheave.models import ChecklistTemplate, MaintenancePlan
from sheave.plans.due_dates import compute_scheduled_at
from sheave.plans.queries import find_last_closed_job, find_unclosed_job
from sheave.plans.scheduling import save_due_dates, schedule_plan_job, set_due_date
from sheave.plans.schemas import PlanUpdate
from sheave.users.assignees import require_assignable_user


async def update_plan(context: WriteContext, plan_id: UUID, update: PlanUpdate) -> None:
    plan = await context.get_unarchived_record(MaintenancePlan, plan_id)
    changes = update.get_changes(plan)
    if "assignee_uid" in changes:
        await require_assignable_user(context, update.assignee_uid)
    if "template_id" in changes:
        await context.get_unarchived_record(ChecklistTemplate, changes["template_id"])
    elif changes.get("active"):
        await require_unarchived_template(context, plan)
    await context.save(plan.sqlmodel_update(changes))

    has_new_dates = "start_date" in changes or "interval_days" in changes
    last_closed_job = await find_last_closed_job(context, plan.id)
    if has_new_dates or "active" in changes:
        set_due_date(context, plan, last_closed_job)
        await save_due_dates(context, [plan])

    job = await find_unclosed_job(context, plan.id)
    if job is None and plan.active:
        await schedule_plan_job(context, plan, plan.due_date, last_closed_job)
    if job is None or job.started_at is not None:
        return
    if not plan.active:
        job.archived_at = context.now
    if has_new_dates:
        job.scheduled_at = compute_scheduled_at(plan.due_date, context.time_zone)
    # An assigned job keeps its assignee, who may have done the work offline.
    if "assignee_uid" in changes and job.assignee_uid is None:
        job.assignee_uid = plan.assignee_uid
    job.status = get_unstarted_status(job.assignee_uid, job.scheduled_at)
    await context.save(job)


async def require_unarchived_template(
    context: FirmContext, plan: MaintenancePlan
) -> None:
    template = await context.get_record(ChecklistTemplate, plan.template_id)
    if template.archived_at is not None:
        raise ConflictError(
            "template_deleted", "This plan's checklist was deleted. Choose another one."
        )


async def delete_plan(context: WriteContext, plan_id: UUID) -> None:
    plan = await context.get_record(MaintenancePlan, plan_id)
    if plan.archived_at is not None:
        return
    # An archived plan is never active, so queries for active plans test one column.
    await update_plan(context, plan.id, PlanUpdate(active=False))
    plan.archived_at = context.now
    await context.save(plan)
