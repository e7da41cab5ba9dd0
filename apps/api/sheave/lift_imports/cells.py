"""Validates cells by the same rules as the forms for lifts, buildings and contacts."""

import re
from collections.abc import Callable
from functools import lru_cache

from pydantic import TypeAdapter, ValidationError

from sheave.lift_imports.columns import REQUIRED_FIELDS
from sheave.lift_imports.errors import CellError
from sheave.lift_imports.escaping import unescape_text
from sheave.lift_imports.schemas import ImportField
from sheave.lifts.schemas import FloorCount
from sheave.limits import MAX_FLOORS_SERVED, MAX_NAME_LENGTH
from sheave.schemas import Email, Name

PLACEHOLDERS = {"-", "–", "—", "?", "n/a", "#n/a", "na", "none", "null", "tbc", "tbd"}
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}
# Excel saves a long number to CSV as displayed, without its last digits.
ROUNDED_NUMBER_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+")

PLAIN_EMAIL_PATTERN = re.compile(r"(?=.{,64}$)(\w+(?:[.+-]\w+)*)@([\w.-]+)", re.ASCII)

text_adapter: TypeAdapter[str] = TypeAdapter(Name)
floor_count_adapter: TypeAdapter[int] = TypeAdapter(FloorCount)
email_adapter: TypeAdapter[str] = TypeAdapter(Email)


@lru_cache(maxsize=4096)
def validate_email_domain(domain: str) -> str:
    return email_adapter.validate_python(f"user@{domain}").removeprefix("user@")


def validate_email(text: str) -> str:
    """Equivalent to `Email`, but validates a domain once, which is 90% of the work."""
    if match := PLAIN_EMAIL_PATTERN.fullmatch(text):
        local_part, domain = match.groups()
        return f"{local_part.lower()}@{validate_email_domain(domain)}"
    return email_adapter.validate_python(text)


# A validator, and the message for a cell that it refuses.
CellRule = tuple[Callable[[str], object], str]

TEXT_RULE: CellRule = (
    text_adapter.validate_python,
    f"Use at most {MAX_NAME_LENGTH} characters.",
)
FIELD_RULES: dict[ImportField, CellRule] = {
    ImportField.FLOORS: (
        floor_count_adapter.validate_python,
        f"Enter a whole number from 1 to {MAX_FLOORS_SERVED}.",
    ),
    ImportField.CONTACT_EMAIL: (validate_email, "Enter one valid e-mail address."),
}


def is_empty_cell(field: ImportField, text: str) -> bool:
    return not text or (
        text.casefold() in PLACEHOLDERS and field not in REQUIRED_FIELDS
    )


def validate_cell(field: ImportField, text: str) -> object:
    if text in FORMULA_ERRORS:
        raise CellError("This cell holds a formula error.")
    if ROUNDED_NUMBER_PATTERN.fullmatch(text):
        raise CellError("Excel has rounded this number. Enter it again as text.")
    validate_text, message = FIELD_RULES.get(field, TEXT_RULE)
    try:
        return validate_text(unescape_text(text))
    except ValidationError as error:
        raise CellError(message) from error
