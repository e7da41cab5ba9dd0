from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from sheave.checklists.schemas import TemplateResponse
from sheave.jobs.attention import AttentionReason
from sheave.models import (
    Grade,
    JobStatus,
    JobType,
    MailState,
    Severity,
    SignatureMethod,
    SignRequestState,
)
from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, CalendarDate, Name, Note, Timestamp


class JobQuery(SearchQuery):
    assignee: Literal["me"] | UUID | None = None
    status: list[JobStatus] | None = None
    lift_id: UUID | None = None
    plan_id: UUID | None = None
    # An inclusive range of scheduled dates, in the firm's time zone.
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    attention: AttentionReason | None = None


class JobCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    lift_id: UUID
    template_id: UUID
    type: JobType
    assignee_uid: UUID | None = None
    scheduled_at: Timestamp | None = None
    instructions: Note = ""


class JobStart(ApiModel):
    started_at: Timestamp | None = None


class ResultResponse(ApiModel):
    job_id: UUID
    item_id: UUID
    grade: Grade
    severity: Severity | None
    note: str
    photo_ids: list[UUID]
    updated_at: datetime


class PhotoResponse(ApiModel):
    id: UUID
    job_id: UUID
    item_id: UUID | None
    storage_key: str
    width: int
    height: int
    taken_at: datetime
    # `pending` and `failed` exist only on the phone that holds the file.
    upload_state: Literal["uploaded"] = "uploaded"


class SignRequestResponse(ApiModel):
    id: UUID
    job_id: UUID
    contact_id: UUID
    recipient_name: str
    recipient_email: str
    state: SignRequestState
    mail_state: MailState
    decline_reason: str | None
    created_at: datetime
    expires_at: datetime


class SignatureResponse(ApiModel):
    id: UUID
    job_id: UUID
    signer_name: str
    method: SignatureMethod
    image_key: str
    signed_at: datetime


class SheetDefect(ApiModel):
    """A defect from an earlier visit, as a job sheet shows it."""

    id: UUID
    item_id: UUID
    item_text: Name
    severity: Severity
    note: Note
    first_found_at: Timestamp


class SheetOutcome(ApiModel):
    """The state in which a job sheet leaves its lift."""

    left_in_service: bool
    fixed_defects: list[SheetDefect]
    open_defects: list[SheetDefect]


class JobSummary(ApiModel):
    """A job with the names that it refers to."""

    id: UUID
    firm_id: UUID
    job_number: int
    lift_id: UUID
    lift_name: str
    building_id: UUID
    building_name: str
    address_text: str
    plan_id: UUID | None
    defect_id: UUID | None
    type: JobType
    status: JobStatus
    assignee_uid: UUID | None
    assignee_name: str | None
    instructions: str
    template_id: UUID
    template_version: int
    scheduled_at: datetime | None
    started_at: datetime | None
    submitted_at: datetime | None
    signed_at: datetime | None
    closed_at: datetime | None
    labour_minutes: int
    technician_notes: str
    sheet_id: UUID | None
    # Of the latest sheet. It outlives a withdrawal, as the start of the correction.
    sheet_outcome: SheetOutcome | None


class JobListItem(JobSummary):
    assignee_active: bool | None
    sign_request_state: SignRequestState | None
    sign_request_mail_state: MailState | None
    sign_request_expires_at: datetime | None


class JobResponse(JobSummary):
    """A job with its child records, as a phone stores it."""

    results: list[ResultResponse]
    photos: list[PhotoResponse]
    sign_request: SignRequestResponse | None
    signature: SignatureResponse | None


class JobDetailResponse(JobResponse):
    template: TemplateResponse
