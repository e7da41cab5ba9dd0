from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from sheave.schemas import ApiModel, Name, Timestamp


class SignatureUpload(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    job_id: UUID
    # The sheet that the signer saw. Defaults to the job's submitted sheet.
    sheet_id: UUID | None = None
    contact_id: UUID | None = None
    signer_name: Name
    signed_at: Timestamp | None = None
    image: UploadFile
