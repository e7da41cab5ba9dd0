from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from pydantic import JsonValue
from sqlmodel import Field

from sheave.models.base import FirmRecord, MailState, QueuedMail, create_enum_type


class SignRequestState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    EXPIRED = "expired"


class SignatureMethod(StrEnum):
    ON_DEVICE = "on_device"
    LINK = "link"


class JobSheet(FirmRecord, table=True):
    """An immutable copy of everything that the signer is shown."""

    __tablename__ = "job_sheet"
    not_found_message = "This job sheet no longer exists."

    job_id: UUID = Field(foreign_key="job.id", index=True)
    author_uid: UUID = Field(foreign_key="user_account.id")
    # A serialized `JobSheetContent`.
    content: dict[str, JsonValue] = Field(sa_type=sa.JSON)


class SignRequest(FirmRecord, table=True):
    __tablename__ = "sign_request"
    not_found_message = "This signing link no longer exists."

    job_id: UUID = Field(foreign_key="job.id", index=True)
    sheet_id: UUID = Field(foreign_key="job_sheet.id")
    contact_id: UUID = Field(foreign_key="manager_contact.id")
    recipient_name: str
    recipient_email: str
    token_hash: str = Field(unique=True)
    state: SignRequestState = Field(
        sa_type=create_enum_type(SignRequestState), index=True
    )
    mail_state: MailState = Field(sa_type=create_enum_type(MailState))
    decline_reason: str | None = None
    # False once a later link or sheet replaces this request on the job's screens.
    is_current: bool = True
    created_at: datetime
    expires_at: datetime


class Signature(FirmRecord, table=True):
    not_found_message = "This signature no longer exists."

    job_id: UUID = Field(foreign_key="job.id", unique=True)
    sheet_id: UUID = Field(foreign_key="job_sheet.id")
    contact_id: UUID | None = Field(default=None, foreign_key="manager_contact.id")
    signer_name: str
    method: SignatureMethod = Field(sa_type=create_enum_type(SignatureMethod))
    image_key: str
    signed_at: datetime


class SafetyAlert(QueuedMail, table=True):
    """A mail about a job sheet to one admin."""

    __tablename__ = "safety_alert"

    sheet_id: UUID = Field(foreign_key="job_sheet.id")
    recipient_uid: UUID = Field(foreign_key="user_account.id")


class SignedCopy(QueuedMail, table=True):
    """A mail with the signed job sheet to the signature's contact."""

    __tablename__ = "signed_copy"

    signature_id: UUID = Field(foreign_key="signature.id")
