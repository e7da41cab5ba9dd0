"""Firm-scoped queries that several features share."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from sheave.errors import NotFoundError
from sheave.firm_context import ArchivableT, FirmContext, RecordT, SchemaT
from sheave.models import ArchivableRecord, FirmRecord


def match_unarchived(model: type[ArchivableRecord]) -> sa.ColumnElement[bool]:
    return col(model.archived_at).is_(None)


def select_count(
    context: FirmContext, model: type[FirmRecord], *conditions: sa.ColumnElement[bool]
) -> SelectOfScalar[int]:
    return (
        select(func.count())
        .select_from(model)
        .where(context.match_firm(model), *conditions)
    )


async def count_records(
    context: FirmContext, model: type[FirmRecord], *conditions: sa.ColumnElement[bool]
) -> int:
    return (await context.session.exec(select_count(context, model, *conditions))).one()


async def list_records(
    context: FirmContext, model: type[RecordT], *conditions: sa.ColumnElement[bool]
) -> list[RecordT]:
    statement = context.select_records(model).where(*conditions)
    return list(await context.session.exec(statement))


async def find_records(
    context: FirmContext,
    model: type[RecordT],
    record_ids: Iterable[UUID | None],
    *conditions: sa.ColumnElement[bool],
) -> dict[UUID, RecordT]:
    """Load those of `record_ids` that exist and meet `conditions`, in one query."""
    records = await list_records(
        context, model, col(model.id).in_(set(record_ids)), *conditions
    )
    return {record.id: record for record in records}


async def get_unarchived_records(
    context: FirmContext, model: type[ArchivableT], record_ids: set[UUID]
) -> dict[UUID, ArchivableT]:
    """Load `record_ids` in one query. Raise 404 if any of them is missing."""
    records = await find_records(context, model, record_ids, match_unarchived(model))
    if len(records) < len(record_ids):
        raise NotFoundError(model.not_found_message)
    return records


async def fetch_one(
    context: FirmContext,
    model: type[FirmRecord],
    schema: type[SchemaT],
    statement: sa.Select[Any],
    **parameters: object,
) -> SchemaT:
    """Map the first row to `schema`, or raise the 404 of `model` if there is none."""
    rows = await context.fetch_all(schema, statement, **parameters)
    if not rows:
        raise NotFoundError(model.not_found_message)
    return rows[0]
