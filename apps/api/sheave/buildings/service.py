from datetime import datetime
from uuid import UUID

from sqlmodel import col

from sheave.buildings.schemas import BuildingCreate, BuildingUpdate
from sheave.errors import ConflictError
from sheave.firm_context import WriteContext
from sheave.models import Building, Lift, ManagerContact
from sheave.pluralization import format_count
from sheave.record_queries import count_records, list_records, match_unarchived


async def create_building(context: WriteContext, request: BuildingCreate) -> None:
    if await context.find_record(Building, request.id):
        return
    await context.save(Building(firm_id=context.firm_id, **request.model_dump()))


async def update_building(
    context: WriteContext, building_id: UUID, update: BuildingUpdate
) -> None:
    building = await context.get_unarchived_record(Building, building_id)
    await context.save(building.sqlmodel_update(update.get_sent_values()))


async def delete_building(context: WriteContext, building_id: UUID) -> None:
    building = await context.get_record(Building, building_id)
    if building.archived_at is not None:
        return
    lift_count = await count_records(
        context, Lift, col(Lift.building_id) == building.id, match_unarchived(Lift)
    )
    if lift_count:
        raise ConflictError(
            "building_has_lifts",
            f"{building.name} still has {format_count(lift_count, 'lift')}. "
            "Move or delete its lifts first.",
            {"liftCount": lift_count},
        )
    await set_building_archived_at(context, building, context.now)


async def set_building_archived_at(
    context: WriteContext, building: Building, archived_at: datetime | None
) -> None:
    """Archive or restore `building`, with the contacts that share its `archived_at`.

    A contact that was deleted before the building therefore stays deleted.
    """
    contacts = await list_records(
        context,
        ManagerContact,
        col(ManagerContact.building_id) == building.id,
        col(ManagerContact.archived_at) == building.archived_at,
    )
    building.archived_at = archived_at
    for contact in contacts:
        contact.archived_at = archived_at
    await context.save(building, *contacts)
