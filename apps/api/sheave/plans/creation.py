from sheave.batching import mark_modified
from sheave.firm_context import WriteContext
from sheave.jobs.creation import insert_jobs
from sheave.models import ChecklistTemplate, Lift, MaintenancePlan
from sheave.plans.due_dates import compute_due_date
from sheave.plans.scheduling import build_plan_job
from sheave.plans.schemas import PlanCreate
from sheave.record_queries import get_unarchived_records
from sheave.users.assignees import require_assignable_user


async def create_plan(context: WriteContext, request: PlanCreate) -> MaintenancePlan:
    if existing_plan := await context.find_record(MaintenancePlan, request.id):
        return existing_plan
    [plan] = await create_plans(context, [request])
    return plan


async def create_plans(
    context: WriteContext, requests: list[PlanCreate]
) -> list[MaintenancePlan]:
    """Store new plans and their first jobs, without a query per plan."""
    lifts = await get_unarchived_records(
        context, Lift, {request.lift_id for request in requests}
    )
    await get_unarchived_records(
        context, ChecklistTemplate, {request.template_id for request in requests}
    )
    for assignee_uid in {request.assignee_uid for request in requests}:
        await require_assignable_user(context, assignee_uid)

    plans = [
        MaintenancePlan(
            **request.model_dump(),
            firm_id=context.firm_id,
            due_date=compute_due_date(request.start_date, request.interval_days),
        )
        for request in requests
    ]
    first_jobs = []
    for plan in plans:
        if plan.active:
            lift = lifts[plan.lift_id]
            lift.next_due_at = min(plan.due_date, lift.next_due_at or plan.due_date)
            first_jobs.append(
                build_plan_job(context, plan, plan.due_date, plan.assignee_uid)
            )
    mark_modified(lifts.values(), "next_due_at")
    await context.save(*lifts.values(), *plans)
    await insert_jobs(context, first_jobs)
    return plans
