from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


def create_enum_type(enum_class: type[StrEnum]) -> sa.Enum:
    """Store an enum's values as text, so that a new member needs no migration."""
    return sa.Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )


class MailState(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class FirmRecord(SQLModel):
    """A row that belongs to one firm. `FirmContext` scopes every query to the firm."""

    not_found_message: ClassVar[str] = "This record no longer exists."

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    firm_id: UUID = Field(foreign_key="firm.id")


class SyncedRecord(FirmRecord):
    """A row that phones pull. `WriteContext.save` stamps `sync_version`."""

    sync_version: int = Field(default=0, sa_type=sa.BigInteger)


class ArchivableRecord(SyncedRecord):
    """A row that is archived instead of deleted, so that signed work keeps it."""

    archived_at: datetime | None = None


class QueuedMail(FirmRecord):
    """A mail that `mail.outbox` retries. The row is deleted once it is sent."""

    attempt_count: int = 0
    next_attempt_at: datetime
