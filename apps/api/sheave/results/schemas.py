from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sheave.jobs.schemas import ResultResponse
from sheave.limits import MAX_TEMPLATE_ITEMS
from sheave.models import Grade, Severity
from sheave.schemas import ApiModel, Note, Timestamp


class ResultValues(ApiModel):
    grade: Grade
    severity: Severity | None = Field(
        default=None,
        description="Defaults to repair_soon for a fail. Ignored for any other grade.",
    )
    note: Note = ""

    @model_validator(mode="after")
    def normalize_severity(self) -> Self:
        if self.grade != Grade.FAIL:
            self.severity = None
        elif self.severity is None:
            self.severity = Severity.REPAIR_SOON
        return self


class ResultUpdate(ResultValues):
    updated_at: Timestamp


class ItemResultUpdate(ResultUpdate):
    item_id: UUID


class ResultBatchUpdate(ApiModel):
    results: list[ItemResultUpdate] = Field(min_length=1, max_length=MAX_TEMPLATE_ITEMS)


class ResultBatchResponse(ApiModel):
    results: list[ResultResponse]
