from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from sheave.models.base import FirmRecord, create_enum_type


class Grade(StrEnum):
    PASS = "pass"
    FAIL = "fail"
    NOT_APPLICABLE = "na"
    UNSET = "unset"


class Severity(StrEnum):
    UNSAFE = "unsafe"
    REPAIR_SOON = "repair_soon"
    MONITOR = "monitor"


class ChecklistResult(SQLModel, table=True):
    """Has no `firm_id`: it is only queried through a job that is already scoped."""

    __tablename__ = "checklist_result"

    job_id: UUID = Field(foreign_key="job.id", primary_key=True)
    item_id: UUID = Field(primary_key=True)
    grade: Grade = Field(sa_type=create_enum_type(Grade))
    # Set if and only if the grade is FAIL.
    severity: Severity | None = Field(default=None, sa_type=create_enum_type(Severity))
    note: str = ""
    author_uid: UUID = Field(foreign_key="user_account.id")
    updated_at: datetime


class Photo(FirmRecord, table=True):
    not_found_message = "This photo no longer exists."

    job_id: UUID = Field(foreign_key="job.id", index=True)
    item_id: UUID | None = None
    author_uid: UUID = Field(foreign_key="user_account.id")
    storage_key: str
    thumbnail_key: str
    width: int
    height: int
    taken_at: datetime
    # The row and its files remain, because a withdrawn sheet may show the photo.
    deleted_at: datetime | None = None


class CancelledUpload(SQLModel, table=True):
    """A photo deleted before it arrived. A delayed upload must not bring it back."""

    __tablename__ = "cancelled_upload"

    author_uid: UUID = Field(foreign_key="user_account.id", primary_key=True)
    photo_id: UUID = Field(primary_key=True)
