"""The one place that scopes database access to a firm."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from pydantic import BaseModel
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from sheave.adapters.event_bus import ChangeEvent
from sheave.errors import NotFoundError
from sheave.models import (
    ArchivableRecord,
    Firm,
    FirmRecord,
    Job,
    JobUnassignment,
    SyncedRecord,
    User,
)
from sheave.services import Services

RecordT = TypeVar("RecordT", bound=FirmRecord)
ArchivableT = TypeVar("ArchivableT", bound=ArchivableRecord)
SchemaT = TypeVar("SchemaT", bound=BaseModel)

# `FirmContext.fetch_rows` supplies its value. Without one, a statement cannot run.
FIRM_ID_PARAMETER = sa.bindparam("context_firm_id", type_=sa.Uuid())

# SELECT ... FOR UPDATE would deadlock with inserts that reference the firm.
LOCK_FIRM_STATEMENT = (
    sa.update(Firm)
    .where(col(Firm.id) == FIRM_ID_PARAMETER)
    .values(sync_version=Firm.sync_version + 1)
    .returning(col(Firm.sync_version), col(Firm.time_zone))
)


@cache
def get_schema_columns(
    model: type[FirmRecord], schema: type[BaseModel]
) -> list[sa.ColumnElement[Any]]:
    """Return the columns of `model` that are also fields of `schema`."""
    table = sa.inspect(model, raiseerr=True).local_table
    return [column for column in table.columns if column.name in schema.model_fields]


def select_firm_columns(
    model: type[FirmRecord], schema: type[BaseModel]
) -> sa.Select[Any]:
    """Like `FirmContext.select_columns`, for a statement that requests share.

    Building a statement costs about as much as running it.
    """
    columns = get_schema_columns(model, schema)
    return sa.select(*columns).where(col(model.firm_id) == FIRM_ID_PARAMETER)


@dataclass
class FirmContext:
    """Read access to one firm's records."""

    session: AsyncSession
    firm_id: UUID
    time_zone: ZoneInfo
    now: datetime

    @property
    def today(self) -> date:
        return self.get_local_date(self.now)

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(self.time_zone).date()

    def cap_device_time(self, device_time: datetime | None) -> datetime:
        return min(device_time or self.now, self.now)

    def match_firm(self, model: type[FirmRecord]) -> sa.ColumnElement[bool]:
        return col(model.firm_id) == self.firm_id

    def select_records(self, model: type[RecordT]) -> SelectOfScalar[RecordT]:
        return select(model).where(self.match_firm(model))

    def select_columns(
        self, model: type[FirmRecord], schema: type[BaseModel]
    ) -> sa.Select[Any]:
        columns = get_schema_columns(model, schema)
        return sa.select(*columns).where(self.match_firm(model))

    async def fetch_all(
        self, schema: type[SchemaT], statement: sa.Select[Any], **parameters: object
    ) -> list[SchemaT]:
        """Map column rows to `schema`, which is faster than loading ORM objects."""
        rows = await self.fetch_rows(statement, **parameters)
        return [schema.model_validate(row) for row in rows]

    async def fetch_rows(
        self, statement: sa.Select[Any], **parameters: object
    ) -> list[dict[str, object]]:
        connection = await self.session.connection()
        rows = await connection.execute(
            statement, {**parameters, FIRM_ID_PARAMETER.key: self.firm_id}
        )
        column_names = list(rows.keys())
        return [dict(zip(column_names, row, strict=True)) for row in rows.all()]

    async def get_firm(self) -> Firm:
        return await self.session.get_one(Firm, self.firm_id)

    async def find_record(
        self, model: type[RecordT], record_id: UUID
    ) -> RecordT | None:
        """Return None if `record_id` is unused; raise 404 if another firm uses it."""
        record = await self.session.get(model, record_id)
        if record is not None and record.firm_id != self.firm_id:
            raise NotFoundError(model.not_found_message)
        return record

    async def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        record = await self.find_record(model, record_id)
        if record is None:
            raise NotFoundError(model.not_found_message)
        return record

    async def get_unarchived_record(
        self, model: type[ArchivableT], record_id: UUID
    ) -> ArchivableT:
        record = await self.get_record(model, record_id)
        if record.archived_at is not None:
            raise NotFoundError(model.not_found_message)
        return record


@dataclass
class WriteContext(FirmContext):
    """A transaction that holds the firm's write lock."""

    sync_version: int
    change_event: ChangeEvent

    async def save(self, *records: FirmRecord) -> None:
        """Write `records`, stamped for the pull. Save a parent in an earlier call."""
        for record in records:
            if isinstance(record, SyncedRecord):
                record.sync_version = self.sync_version
            if isinstance(record, Job | JobUnassignment):
                self.notify_user(record.assignee_uid)
            elif isinstance(record, User):
                self.notify_user(record.id)
            elif isinstance(record, SyncedRecord):
                self.notify_all_users()
        self.session.add_all(records)
        await self.session.flush()

    def notify_user(self, user_id: UUID | None) -> None:
        """Admins need no call, because they are told of every write."""
        if user_id is not None:
            self.change_event.user_ids.add(user_id)

    def notify_all_users(self) -> None:
        self.change_event.affects_all_users = True


@asynccontextmanager
async def begin_read(services: Services, firm_id: UUID) -> AsyncIterator[FirmContext]:
    """Scope reads to a firm where there is no signed-in user."""
    async with services.database.open_read_session() as session:
        firm = await session.get_one(Firm, firm_id)
        yield FirmContext(
            session=session,
            firm_id=firm.id,
            time_zone=ZoneInfo(firm.time_zone),
            now=services.clock.get_time(),
        )


@asynccontextmanager
async def begin_write(services: Services, firm_id: UUID) -> AsyncIterator[WriteContext]:
    """Lock the firm, commit on exit, then publish the change.

    The lock serializes the firm's writes, so `sync_version` follows commit order.
    Keep image decoding, storage, password hashing and mail outside this block.
    """
    async with (
        services.database.write_limiter.acquire_slot(firm_id),
        services.database.begin_transaction() as session,
    ):
        connection = await session.connection()
        result = await connection.execute(
            LOCK_FIRM_STATEMENT, {FIRM_ID_PARAMETER.key: firm_id}
        )
        sync_version, time_zone = result.one()
        context = WriteContext(
            session=session,
            firm_id=firm_id,
            time_zone=ZoneInfo(time_zone),
            now=services.clock.get_time(),
            sync_version=sync_version,
            change_event=ChangeEvent(firm_id=firm_id),
        )
        yield context
    services.event_bus.publish_event(context.change_event)
