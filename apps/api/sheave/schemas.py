"""Base classes and field types shared by every request and response schema."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar, get_args
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from sheave.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH

MIN_YEAR = 1900
MAX_YEAR = 2200

DateT = TypeVar("DateT", bound=date)
ValueT = TypeVar("ValueT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True
    )


class PatchModel(ApiModel):
    """A PATCH body. An omitted field keeps its value, and null clears it."""

    def get_sent_values(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)

    def get_changes(self, record: BaseModel) -> dict[str, Any]:
        """Return the sent values that differ from those of `record`."""
        return {
            field_name: value
            for field_name, value in self.get_sent_values().items()
            if value != getattr(record, field_name)
        }


def reject_null_character(value: str) -> str:
    # PostgreSQL cannot store U+0000 in text.
    if "\x00" in value:
        raise ValueError("text must not contain the null character")
    return value


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(
            f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}"
        )
    return value


def convert_to_utc(value: datetime) -> datetime:
    # The offset can change the year, and stored values are validated again.
    return validate_year(value.astimezone(UTC))


StorableText = AfterValidator(reject_null_character)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    StorableText,
]
ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    StorableText,
]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), StorableText]
RequiredNote = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH),
    StorableText,
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)
]

# A PATCH field that is None when omitted. It is validated and documented as ValueT
# alone, so an explicit null is refused.
Omittable = Annotated[
    ValueT | None,
    GetPydanticSchema(lambda union, handler: handler(get_args(union)[0])),
]


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, object]


class DeletionResponse(ApiModel):
    """A body instead of 204, so that a captive portal's reply cannot pass for it."""

    id: UUID
