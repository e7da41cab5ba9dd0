from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Field

from sheave.models.base import FirmRecord, create_enum_type


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportTicket(FirmRecord, table=True):
    __tablename__ = "support_ticket"
    __table_args__ = (sa.Index(None, "firm_id", "updated_at"),)
    not_found_message = "This ticket no longer exists."

    author_uid: UUID = Field(foreign_key="user_account.id", index=True)
    subject: str
    body: str
    lift_id: UUID | None = Field(default=None, foreign_key="lift.id")
    screenshot_key: str | None = None
    status: TicketStatus = Field(sa_type=create_enum_type(TicketStatus))
    created_at: datetime
    updated_at: datetime


class TicketMessage(FirmRecord, table=True):
    __tablename__ = "ticket_message"
    __table_args__ = (sa.UniqueConstraint("ticket_id", "sequence_number"),)

    ticket_id: UUID = Field(foreign_key="support_ticket.id")
    sequence_number: int
    author_uid: UUID = Field(foreign_key="user_account.id")
    text: str
    created_at: datetime
