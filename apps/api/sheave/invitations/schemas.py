from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from sheave.models import MailState, Role
from sheave.schemas import ApiModel, Email, ShortText


class InvitationState(StrEnum):
    PENDING = "pending"
    EXPIRED = "expired"
    USED = "used"
    REVOKED = "revoked"


class InvitationCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    email: Email
    role: Role
    display_name: ShortText = ""


class InvitationResponse(ApiModel):
    id: UUID
    firm_id: UUID
    email: str
    display_name: str
    role: Role
    state: InvitationState
    # None for the invitation that `create-firm` prints instead of mailing.
    mail_state: MailState | None
    issued_at: datetime
    expires_at: datetime


class IssuedInvitation(InvitationResponse):
    code: str
