from datetime import date
from enum import StrEnum
from typing import Literal

from fastapi import UploadFile
from pydantic import ConfigDict, Field, Json, NonNegativeInt

from sheave.models import LiftType
from sheave.schemas import ApiModel


class ImportField(StrEnum):
    LIFT_NAME = "lift_name"
    BUILDING_NAME = "building_name"
    ADDRESS = "address"
    LIFT_TYPE = "lift_type"
    MANUFACTURER = "manufacturer"
    FLOORS = "floors"
    REGISTRATION_NUMBER = "registration_number"
    LAST_INSPECTION = "last_inspection"
    NEXT_DUE = "next_due"
    CERTIFICATE_EXPIRY = "certificate_expiry"
    CONTACT_NAME = "contact_name"
    CONTACT_EMAIL = "contact_email"
    CONTACT_PHONE = "contact_phone"


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class ImportQuestion(StrEnum):
    COLUMNS = "columns"
    LIFT_TYPES = "lift_types"
    DATE_ORDER = "date_order"


LiftTypeMapping = LiftType | Literal["skip"]


class ImportOptions(ApiModel):
    """The admin's answers. Whatever is omitted is matched automatically."""

    model_config = ConfigDict(extra="forbid")

    sheet_name: str | None = None
    columns: dict[ImportField, NonNegativeInt | None] = Field(
        default_factory=dict,
        description="A column index per ImportField. Null leaves the field out.",
    )
    lift_types: dict[str, LiftTypeMapping] = Field(
        default_factory=dict, description="Keyed by the `text` of an ImportLiftType."
    )
    date_order: DateOrder | None = None
    skip_problems: bool = Field(
        default=False,
        description="Leave out rows and contacts with problems, instead of refusing.",
    )


class ImportUpload(ApiModel):
    file: UploadFile
    import_options: Json[ImportOptions] | None = None


class ImportColumn(ApiModel):
    index: int
    letter: str
    header: str
    sample_values: list[str]


class ImportFieldMatch(ApiModel):
    """`suggestedColumnIndex` applies only once the options name it."""

    field: ImportField
    label: str
    required: bool
    column_index: int | None
    suggested_column_index: int | None


class ImportLiftType(ApiModel):
    """A lift type as the file spells it. `suggestion` is never applied unasked."""

    text: str
    row_count: int
    mapping: LiftTypeMapping | None
    suggestion: LiftType | None


class AmbiguousDate(ApiModel):
    row_number: int
    column_index: int
    text: str
    day_first_date: date
    month_first_date: date


class ImportProblem(ApiModel):
    """`scope` is what `skipProblems` leaves out: the row, or only its contact."""

    row_number: int
    column_index: int | None
    field: ImportField | None
    text: str
    message: str
    scope: Literal["row", "contact"]


class ChangeCounts(ApiModel):
    new_count: int
    updated_count: int
    unchanged_count: int


class ImportSummary(ApiModel):
    """`skippedRowCount` is the rows of skipped lift types."""

    row_count: int
    skipped_row_count: int
    invalid_row_count: int
    lifts: ChangeCounts
    buildings: ChangeCounts
    contacts: ChangeCounts
    problem_count: int
    problems: list[ImportProblem]


class ImportPreview(ImportSummary):
    """Counts and problems are incomplete until `openQuestions` is empty."""

    open_questions: list[ImportQuestion]
    sheet_names: list[str]
    sheet_name: str | None
    header_row_number: int
    columns: list[ImportColumn]
    fields: list[ImportFieldMatch]
    lift_types: list[ImportLiftType]
    date_order: DateOrder | None
    ambiguous_date: AmbiguousDate | None = Field(
        description="Set if the file does not show its date order, even once answered."
    )
