from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field, field_validator

from sheave.jobs.schemas import SignRequestResponse
from sheave.schemas import ApiModel, Name, RequiredNote, Timestamp


class SignatureUpload(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    job_id: UUID
    # The sheet that the signer saw. Defaults to the job's submitted sheet.
    sheet_id: UUID | None = None
    contact_id: UUID | None = None
    signer_name: Name
    signed_at: Timestamp | None = None
    image: UploadFile


class SignRequestCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    job_id: UUID
    contact_id: UUID
    # The sheet that the sender saw. Defaults to the job's submitted sheet.
    sheet_id: UUID | None = None


class IssuedSignRequest(SignRequestResponse):
    signing_url: str


class LinkApproval(ApiModel):
    signer_name: Name
    image: UploadFile


class LinkDecline(ApiModel):
    reason: RequiredNote

    @field_validator("reason", mode="before")
    @classmethod
    def normalize_line_breaks(cls, value: object) -> object:
        # A browser counts a line break as one character, but submits it as two.
        return value.replace("\r\n", "\n") if isinstance(value, str) else value
