from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from sheave.checklists.schemas import ChecklistItem
from sheave.defects.severity import get_severity_rank
from sheave.jobs.schemas import SheetDefect, SheetOutcome
from sheave.limits import MAX_LABOUR_MINUTES, MAX_SHEET_DEFECTS, MAX_TEMPLATE_ITEMS
from sheave.models import Grade, JobType, LiftType, Severity
from sheave.pagination import Page
from sheave.results.schemas import ResultValues
from sheave.schemas import ApiModel, Note, Timestamp


class DisplayedResult(ResultValues):
    item_id: UUID
    photo_ids: list[UUID] = Field(default_factory=list)


class JobSubmission(ApiModel):
    sheet_id: UUID = Field(default_factory=uuid4)
    submitted_at: Timestamp | None = None
    # Defaults to the time since Start.
    labour_minutes: int | None = Field(default=None, ge=0, le=MAX_LABOUR_MINUTES)
    technician_notes: Note | None = None
    # What the phone showed. The submission is refused if the server's results differ.
    results: list[DisplayedResult] | None = Field(
        default=None, max_length=MAX_TEMPLATE_ITEMS
    )
    fixed_defect_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_SHEET_DEFECTS,
        description="Defaults to the fixes of the job's previous sheet.",
    )
    displayed_defects: list[SheetDefect] | None = Field(
        default=None,
        max_length=MAX_SHEET_DEFECTS,
        description="The earlier defects that the phone showed, fixed or still open. "
        "Defaults to the lift's open defects.",
    )
    left_in_service: bool | None = Field(
        default=None,
        description="Required if an item is unsafe. Defaults to the lift's state.",
    )
    was_in_service: bool | None = Field(
        default=None,
        description="The lift's state as the phone knew it. If true, the sheet does "
        "not end an outage that another job reported.",
    )


class SheetItem(ChecklistItem):
    grade: Grade
    severity: Severity | None = None
    note: str
    photo_ids: list[UUID]


class JobSheetContent(ApiModel):
    """Stored as JSON and never migrated, so a new field needs a default."""

    firm_name: str
    firm_phone: str
    time_zone: str
    job_number: int
    job_type: JobType
    lift_name: str
    lift_short_code: str
    lift_type: LiftType
    registration_number: str = ""
    manufacturer: str
    building_name: str
    address_text: str
    technician_name: str
    template_name: str
    started_at: datetime
    submitted_at: datetime
    labour_minutes: int
    technician_notes: str
    items: list[SheetItem]
    # Photos of the job that belong to no checklist item.
    general_photo_ids: list[UUID]
    # None if the signer was shown no service state.
    outcome: SheetOutcome | None = None

    @property
    def is_out_of_service(self) -> bool:
        return self.outcome is not None and not self.outcome.left_in_service

    @property
    def fixed_defects(self) -> list[SheetDefect]:
        return self.outcome.fixed_defects if self.outcome else []

    @property
    def open_defects(self) -> list[SheetDefect]:
        """The defects that are still open, the most severe first."""
        defects = self.outcome.open_defects if self.outcome else []
        return sorted(defects, key=lambda defect: -get_severity_rank(defect.severity))

    @property
    def unsafe_item_ids(self) -> set[UUID]:
        return {item.item_id for item in self.items if item.severity == Severity.UNSAFE}


class JobSheetDocument(ApiModel):
    """Self-contained HTML for A4 pages, and a name for the PDF printed from it."""

    html: str
    file_name: str


class FailedItem(ApiModel):
    item_id: UUID
    text: str
    severity: Severity | None
    note: str


class HistoryEntry(ApiModel):
    """What every user of the firm may see of a closed job."""

    id: UUID
    job_number: int
    type: JobType
    assignee_uid: UUID | None
    technician_name: str
    signed_at: datetime
    closed_at: datetime
    failed_items: list[FailedItem]


class HistoryPage(Page[HistoryEntry]):
    total_count: int
