from collections import defaultdict
from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.batching import split_into_batches
from sheave.errors import InvalidInputError, NotFoundError
from sheave.firm_context import FirmContext, WriteContext
from sheave.models import Building, Lift, MaintenancePlan
from sheave.plans.creation import create_plans
from sheave.plans.schemas import (
    BulkPlanCreate,
    BulkPlanResponse,
    PlanCreate,
    PlanSettings,
)
from sheave.plans.visit_distribution import distribute_visits, list_working_days
from sheave.record_queries import count_records, match_unarchived

# Building and flushing a batch's ORM objects blocks the event loop.
BATCH_SIZE = 100


async def create_missing_plans(
    context: WriteContext, request: BulkPlanCreate
) -> BulkPlanResponse:
    """Skip archived lifts and those with an equivalent plan, so a retry is harmless."""
    earliest_date = request.earliest_visit_date or context.today + timedelta(days=1)
    if earliest_date < context.today:
        raise InvalidInputError("visit_date_in_past", "Choose today or a later date.")
    lift_ids = set(request.lift_ids)
    if await count_records(context, Lift, col(Lift.id).in_(lift_ids)) < len(lift_ids):
        raise NotFoundError(Lift.not_found_message)

    planned_lift_ids = await list_planned_lift_ids(context, request)
    visit_dates = distribute_visits(
        await group_lifts_by_building(context, lift_ids - planned_lift_ids),
        list_working_days(earliest_date, request.interval_days),
    )
    settings = request.model_dump(include=set(PlanSettings.model_fields))
    interval = timedelta(days=request.interval_days)
    plans = (
        PlanCreate(**settings, lift_id=lift_id, start_date=visit_date - interval)
        for lift_id, visit_date in visit_dates.items()
    )
    for batch in split_into_batches(plans, BATCH_SIZE):
        await create_plans(context, batch)
    return BulkPlanResponse(
        created_count=len(visit_dates),
        skipped_count=len(lift_ids) - len(visit_dates),
        first_visit_date=min(visit_dates.values(), default=None),
        last_visit_date=max(visit_dates.values(), default=None),
    )


async def list_planned_lift_ids(
    context: FirmContext, settings: PlanSettings
) -> set[UUID]:
    """An equivalent plan has the same job type, and the same template or interval."""
    statement = select(MaintenancePlan.lift_id).where(
        context.match_firm(MaintenancePlan),
        match_unarchived(MaintenancePlan),
        MaintenancePlan.job_type == settings.job_type,
        sa.or_(
            col(MaintenancePlan.template_id) == settings.template_id,
            col(MaintenancePlan.interval_days) == settings.interval_days,
        ),
    )
    return set(await context.session.exec(statement))


async def group_lifts_by_building(
    context: FirmContext, lift_ids: set[UUID]
) -> list[list[UUID]]:
    """Return unarchived lifts, starting with the building that is due soonest."""
    statement = (
        select(Lift.building_id, Lift.id)
        .join(Building, col(Building.id) == Lift.building_id)
        .where(
            context.match_firm(Lift), match_unarchived(Lift), col(Lift.id).in_(lift_ids)
        )
        .order_by(
            col(Lift.next_due_at).nulls_last(), col(Building.name), col(Lift.name)
        )
    )
    groups = defaultdict[UUID, list[UUID]](list)
    for building_id, lift_id in await context.session.exec(statement):
        groups[building_id].append(lift_id)
    return list(groups.values())
