"""Matches a file's columns to fields."""

import re
from collections.abc import Sequence

from sheave.errors import InvalidInputError
from sheave.lift_imports.schemas import ImportField, ImportFieldMatch, ImportOptions
from sheave.lift_imports.vocabulary import (
    HEADER_KEYWORDS,
    HEADER_SYNONYMS,
    HEADERS,
    normalize_term,
)

REQUIRED_FIELDS = [
    ImportField.LIFT_NAME,
    ImportField.BUILDING_NAME,
    ImportField.ADDRESS,
    ImportField.LIFT_TYPE,
]
FIELDS_BY_TERM = {normalize_term(header): field for field, header in HEADERS.items()}

ColumnIndexes = dict[ImportField, int]


def find_header_field(header: str) -> ImportField | None:
    term = normalize_term(header)
    for field, pattern in HEADER_SYNONYMS.items():
        if re.fullmatch(pattern, term):
            return field
    return FIELDS_BY_TERM.get(term)


def list_candidate_columns(headers: Sequence[str], field: ImportField) -> list[int]:
    """Return the columns with our own header for `field`, or else with a synonym."""
    indexes = [
        index
        for index, header in enumerate(headers)
        if find_header_field(header) == field
    ]
    exact_indexes = [
        index for index in indexes if normalize_term(headers[index]) in FIELDS_BY_TERM
    ]
    return exact_indexes or indexes


def match_columns(headers: Sequence[str], options: ImportOptions) -> ColumnIndexes:
    """Match a field only if `options` name its column or exactly one header does."""
    column_indexes = {}
    for field in ImportField:
        candidates = list_candidate_columns(headers, field)
        default_index = candidates[0] if len(candidates) == 1 else None
        index = options.columns.get(field, default_index)
        if index is None:
            continue
        if index >= len(headers):
            raise InvalidInputError(
                "import_options_invalid",
                f"The column chosen for {HEADERS[field]} is not in this sheet.",
            )
        column_indexes[field] = index
    return column_indexes


def suggest_column(
    headers: Sequence[str], column_indexes: ColumnIndexes, field: ImportField
) -> int | None:
    if field in column_indexes:
        return None
    if candidates := list_candidate_columns(headers, field):
        return candidates[0]
    for index, header in enumerate(headers):
        has_keyword = re.search(HEADER_KEYWORDS[field], normalize_term(header))
        if has_keyword and find_header_field(header) is None:
            return index
    if field == ImportField.LIFT_NAME:
        return column_indexes.get(ImportField.REGISTRATION_NUMBER)
    return None


def list_field_matches(
    headers: Sequence[str], column_indexes: ColumnIndexes
) -> list[ImportFieldMatch]:
    return [
        ImportFieldMatch(
            field=field,
            label=HEADERS[field],
            required=field in REQUIRED_FIELDS,
            column_index=column_indexes.get(field),
            suggested_column_index=suggest_column(headers, column_indexes, field),
        )
        for field in ImportField
    ]
