from uuid import UUID

from sqlmodel import col

from sheave.codes import generate_code
from sheave.errors import ConflictError
from sheave.firm_context import WriteContext
from sheave.job_conditions import match_unclosed_jobs
from sheave.lifts.schemas import LiftCreate, LiftUpdate
from sheave.models import Building, Job, Lift, MaintenancePlan
from sheave.models.lift import generate_qr_token
from sheave.pluralization import format_count
from sheave.record_queries import count_records, list_records, match_unarchived


async def create_lift(context: WriteContext, request: LiftCreate) -> None:
    if await context.find_record(Lift, request.id):
        return
    await context.get_unarchived_record(Building, request.building_id)
    await context.save(
        Lift(firm_id=context.firm_id, created_at=context.now, **request.model_dump())
    )


async def update_lift(context: WriteContext, lift_id: UUID, update: LiftUpdate) -> None:
    lift = await context.get_unarchived_record(Lift, lift_id)
    if update.building_id is not None:
        await context.get_unarchived_record(Building, update.building_id)
    if update.suspended is not None:
        suspended_at = lift.suspended_at or context.now
        lift.suspended_at = suspended_at if update.suspended else None
    await context.save(lift.sqlmodel_update(update.get_sent_values()))


async def regenerate_code(context: WriteContext, lift_id: UUID) -> None:
    lift = await context.get_unarchived_record(Lift, lift_id)
    lift.qr_token = generate_qr_token()
    lift.short_code = generate_code()
    await context.save(lift)


async def delete_lift(context: WriteContext, lift_id: UUID) -> None:
    lift = await context.get_record(Lift, lift_id)
    if lift.archived_at is not None:
        return
    plans = await list_records(
        context,
        MaintenancePlan,
        col(MaintenancePlan.lift_id) == lift.id,
        match_unarchived(MaintenancePlan),
    )
    job_count = await count_records(
        context, Job, col(Job.lift_id) == lift.id, match_unclosed_jobs()
    )
    if job_count:
        # An active plan replaces each job that is closed or deleted.
        instruction = (
            "Deactivate its maintenance plans, then close or delete any jobs left."
            if any(plan.active for plan in plans)
            else "Close or delete its jobs first."
        )
        raise ConflictError(
            "lift_has_open_jobs",
            f"{lift.name} has {format_count(job_count, 'open job')}. {instruction}",
            {"jobCount": job_count},
        )
    lift.archived_at = context.now
    for plan in plans:
        plan.archived_at = context.now
    await context.save(lift, *plans)
