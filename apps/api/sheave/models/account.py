from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

import sqlalchemy as sa
from sqlmodel import Field, SQLModel

from sheave.models.base import FirmRecord, MailState, create_enum_type


class Role(StrEnum):
    TECHNICIAN = "technician"
    ADMIN = "admin"


class User(FirmRecord, table=True):
    __tablename__ = "user_account"
    __table_args__ = (sa.Index(None, "firm_id"),)
    not_found_message = "This user no longer exists."

    email: str = Field(unique=True)
    display_name: str
    role: Role = Field(sa_type=create_enum_type(Role))
    active: bool = True
    password_hash: str


class UserSession(SQLModel, table=True):
    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    expires_at: datetime


class Invitation(FirmRecord, table=True):
    __table_args__ = (sa.Index(None, "firm_id"),)
    not_found_message = "This invitation no longer exists."

    code_hash: str = Field(unique=True)
    email: str
    display_name: str = ""
    role: Role = Field(sa_type=create_enum_type(Role))
    issued_at: datetime
    expires_at: datetime
    used_at: datetime | None = None
    revoked_at: datetime | None = None
    # None for the invitation that `create-firm` prints instead of mailing.
    mail_state: MailState | None = Field(
        default=None, sa_type=create_enum_type(MailState)
    )


class PasswordReset(SQLModel, table=True):
    __tablename__ = "password_reset"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", index=True)
    expires_at: datetime


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_window"

    key_hash: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
