from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from sheave.models import JobStatus, Severity
from sheave.pagination import SearchQuery
from sheave.schemas import ApiModel, Note, RequiredNote, Timestamp


class DefectQuery(SearchQuery):
    status: Literal["open", "resolved"] = "open"
    severity: Severity | None = None
    lift_id: UUID | None = None
    building_id: UUID | None = None


class ResolutionCreate(ApiModel):
    note: RequiredNote


class RepairJobCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    template_id: UUID | None = Field(
        default=None,
        description='Defaults to the shortest template, preferring "repair" in a name.',
    )
    assignee_uid: UUID | None = None
    scheduled_at: Timestamp | None = None
    instructions: Note | None = Field(
        default=None, description="Defaults to the defect's item text and note."
    )


class DefectResponse(ApiModel):
    """`severity` is the highest of the findings, and `note` the latest."""

    id: UUID
    lift_id: UUID
    item_id: UUID
    item_text: str
    severity: Severity
    note: str
    photo_ids: list[UUID]
    finding_count: int
    first_job_id: UUID
    first_found_at: datetime
    last_job_id: UUID
    last_found_at: datetime


class DefectSummary(DefectResponse):
    """A defect with its resolution and the names that it refers to."""

    lift_name: str
    lift_out_of_service_at: datetime | None
    building_id: UUID
    building_name: str
    resolved_at: datetime | None
    resolved_by_uid: UUID | None
    resolved_by_name: str | None
    resolved_job_id: UUID | None
    resolved_job_number: int | None
    resolution_note: str


class RepairJobSummary(ApiModel):
    """What every user of the firm may see of a defect's unclosed repair job."""

    id: UUID
    defect_id: UUID
    job_number: int
    status: JobStatus
    assignee_uid: UUID | None
    assignee_name: str | None
    scheduled_at: datetime | None


class DefectListItem(DefectSummary):
    repair_job: RepairJobSummary | None


class FindingResponse(ApiModel):
    id: UUID
    job_id: UUID
    job_number: int
    author_uid: UUID
    author_name: str
    severity: Severity
    note: str
    photo_ids: list[UUID]
    found_at: datetime


class DefectDetailResponse(DefectListItem):
    findings: list[FindingResponse] = Field(description="Newest first.")
