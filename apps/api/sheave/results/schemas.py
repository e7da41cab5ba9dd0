from uuid import UUID

from pydantic import Field

from sheave.jobs.schemas import ResultResponse
from sheave.limits import MAX_TEMPLATE_ITEMS
from sheave.models import Grade
from sheave.schemas import ApiModel, Note, Timestamp


class ResultUpdate(ApiModel):
    grade: Grade
    note: Note = ""
    updated_at: Timestamp


class ItemResultUpdate(ResultUpdate):
    item_id: UUID


class ResultBatchUpdate(ApiModel):
    results: list[ItemResultUpdate] = Field(min_length=1, max_length=MAX_TEMPLATE_ITEMS)


class ResultBatchResponse(ApiModel):
    results: list[ResultResponse]
