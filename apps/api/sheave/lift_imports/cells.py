"""Validates cells by the same rules as the forms for lifts, buildings and contacts."""

import re
from typing import Any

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
ROUNDED_NUMBER_PATTERN = re.compile(r"\d[.,]\d+E\+\d+")

# A validator, and the message for a cell that it refuses.
CellRule = tuple[TypeAdapter[Any], str]

TEXT_RULE: CellRule = (TypeAdapter(Name), f"Use at most {MAX_NAME_LENGTH} characters.")
FIELD_RULES: dict[ImportField, CellRule] = {
    ImportField.FLOORS: (
        TypeAdapter(FloorCount),
        f"Enter a whole number from 1 to {MAX_FLOORS_SERVED}.",
    ),
    ImportField.CONTACT_EMAIL: (TypeAdapter(Email), "Enter one valid e-mail address."),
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
    adapter, message = FIELD_RULES.get(field, TEXT_RULE)
    try:
        return adapter.validate_python(unescape_text(text))
    except ValidationError as error:
        raise CellError(message) from error
