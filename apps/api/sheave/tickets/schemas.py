from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from sheave.limits import MAX_TICKET_SUBJECT_LENGTH
from sheave.models import TicketStatus
from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, RequiredNote, StorableText

TicketSubject = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_TICKET_SUBJECT_LENGTH
    ),
    StorableText,
]


class TicketQuery(SearchQuery):
    status: list[TicketStatus] | None = None
    author: Literal["me"] | None = None


class TicketCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    subject: TicketSubject
    body: RequiredNote
    lift_id: UUID | None = None


class TicketMessageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    text: RequiredNote


class ScreenshotUpload(ApiModel):
    image: UploadFile


class TicketMessageResponse(ApiModel):
    id: UUID
    uid: UUID
    text: str
    at: datetime
    author_name: str


class TicketSummary(ApiModel):
    id: UUID
    firm_id: UUID
    author_uid: UUID
    author_name: str
    subject: str
    body: str
    lift_id: UUID | None
    lift_name: str | None
    building_name: str | None
    status: TicketStatus
    has_screenshot: bool
    message_count: int
    created_at: datetime
    updated_at: datetime


class TicketResponse(TicketSummary):
    """`messages` holds the replies to `body`, oldest first."""

    messages: list[TicketMessageResponse]
