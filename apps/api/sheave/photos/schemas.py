from typing import Literal
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from sheave.schemas import ApiModel, Timestamp

PhotoSize = Literal["full", "thumbnail"]


class PhotoUpload(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    job_id: UUID
    item_id: UUID | None = None
    taken_at: Timestamp | None = None
    image: UploadFile
