"""Sends a `CsvExport` in batches, which bounds memory and event loop delay."""

import json
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass
from typing import Any

import sqlalchemy as sa
from fastapi.responses import StreamingResponse
from sqlalchemy.orm import Mapped

from sheave.database import Database
from sheave.exports.csv_format import BYTE_ORDER_MARK, format_rows
from sheave.firm_context import FirmContext

BATCH_SIZE = 500


@dataclass(frozen=True)
class ExportQuery:
    """Column labels are the headers. Together, `sort_keys` are unique and not null."""

    name: str
    statement: sa.Select[Any]
    sort_keys: list[Mapped[Any]]


async def iterate_batches(
    database: Database, query: ExportQuery
) -> AsyncIterator[list[Sequence[object]]]:
    """Use a session per batch, so that a slow download holds no connection."""
    column_count = len(query.statement.selected_columns)
    first_statement = (
        query.statement.add_columns(*query.sort_keys)
        .order_by(*query.sort_keys)
        .limit(BATCH_SIZE)
    )
    statement = first_statement
    while True:
        async with database.open_read_session() as session:
            connection = await session.connection()
            rows = (await connection.execute(statement)).all()
        yield [row[:column_count] for row in rows]
        if len(rows) < BATCH_SIZE:
            return
        last_key = rows[-1][column_count:]
        statement = first_statement.where(sa.tuple_(*query.sort_keys) > last_key)


def encode_string_part(text: str) -> str:
    """Return `text` as a JSON string without its quotation marks."""
    return json.dumps(text)[1:-1]


def create_export_response(
    database: Database, context: FirmContext, query: ExportQuery
) -> StreamingResponse:
    file_name = f"sheave-{query.name}-{context.today}.csv"
    header = format_rows([query.statement.selected_columns.keys()], context.time_zone)

    async def generate_json() -> AsyncIterator[str]:
        yield f'{{"fileName":{json.dumps(file_name)},"content":"'
        yield encode_string_part(BYTE_ORDER_MARK + header)
        async for rows in iterate_batches(database, query):
            yield encode_string_part(format_rows(rows, context.time_zone))
        # An interrupted export lacks this, so it cannot pass for a complete one.
        yield '"}'

    return StreamingResponse(generate_json(), media_type="application/json")
