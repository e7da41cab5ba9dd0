"""Reads and writes the registry in batches, so that other requests run in between."""

import asyncio
import logging

import sqlalchemy as sa
from sqlalchemy.exc import DBAPIError
from sqlmodel import col

from sheave.batching import split_into_batches
from sheave.database import Database
from sheave.firm_context import FirmContext, WriteContext
from sheave.lift_imports.records import (
    BUILDING_ATTRIBUTES,
    CONTACT_ATTRIBUTES,
    LIFT_ATTRIBUTES,
    Record,
    RecordChanges,
    Registry,
    RegistryChanges,
)
from sheave.models import ArchivableRecord, Building, Lift, ManagerContact
from sheave.record_queries import match_unarchived

logger = logging.getLogger(__name__)

BATCH_SIZE = 500
COLUMN_NAMES: dict[type[ArchivableRecord], list[str]] = {
    Building: ["id", *BUILDING_ATTRIBUTES.values()],
    Lift: ["id", "building_id", *LIFT_ATTRIBUTES.values()],
    ManagerContact: ["id", "building_id", *CONTACT_ATTRIBUTES.values()],
}


async def load_registry(context: FirmContext) -> Registry:
    lifts = await load_records(context, Lift)
    contacts = await load_records(context, ManagerContact)
    buildings = await load_records(context, Building)
    # A preview holds no lock, so a building can be archived between these queries.
    building_ids = {building["id"] for building in buildings}
    return Registry(
        buildings=buildings,
        lifts=[lift for lift in lifts if lift["building_id"] in building_ids],
        contacts=[
            contact for contact in contacts if contact["building_id"] in building_ids
        ],
    )


async def load_records(
    context: FirmContext, model: type[ArchivableRecord]
) -> list[Record]:
    names = COLUMN_NAMES[model]
    connection = await context.session.connection()
    result = await connection.execute(
        sa.select(*(getattr(model, name) for name in names))
        .where(context.match_firm(model), match_unarchived(model))
        .order_by(col(model.id))
    )
    records = []
    for rows in result.partitions(BATCH_SIZE):
        records += [dict(zip(names, row, strict=True)) for row in rows]
        await asyncio.sleep(0)
    return records


async def save_changes(context: WriteContext, changes: RegistryChanges) -> None:
    await save_records(context, Building, changes.buildings)
    await save_records(context, Lift, changes.lifts, created_at=context.now)
    await save_records(context, ManagerContact, changes.contacts)


async def save_records(
    context: WriteContext,
    model: type[ArchivableRecord],
    changes: RecordChanges,
    **insert_values: object,
) -> None:
    """Stamp and announce the records as `WriteContext.save` does for ORM objects."""
    connection = await context.session.connection()
    insert = sa.insert(model).values(
        firm_id=context.firm_id, sync_version=context.sync_version, **insert_values
    )
    # Every row of a batch must name the same columns.
    defaults = {name: model.model_fields[name].default for name in COLUMN_NAMES[model]}
    for records in split_into_batches(changes.inserts.values(), BATCH_SIZE):
        await connection.execute(insert, [defaults | record for record in records])

    update = (
        sa.update(model)
        .where(col(model.id) == sa.bindparam("record_id"))
        .values(sync_version=context.sync_version)
    )
    for records in split_into_batches(changes.updates.values(), BATCH_SIZE):
        await connection.execute(
            update, [record | {"record_id": record["id"]} for record in records]
        )

    if changes.inserts or changes.updates:
        context.notify_all_users()


async def update_planner_statistics(database: Database) -> None:
    """Until autovacuum does this, joins are planned as if the firm were still empty."""
    try:
        async with database.begin_transaction() as session:
            connection = await session.connection()
            for model in COLUMN_NAMES:
                await connection.exec_driver_sql(f"ANALYZE {model.__tablename__}")
    except DBAPIError:
        # The import is committed, so its request must still succeed.
        logger.warning("ANALYZE failed after an import", exc_info=True)
