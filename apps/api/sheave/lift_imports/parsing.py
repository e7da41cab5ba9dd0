"""Turns a table into typed rows. Nothing here reads the database."""

from dataclasses import dataclass
from typing import Any

from sheave.lift_imports import dates
from sheave.lift_imports.cells import is_empty_cell, validate_cell
from sheave.lift_imports.columns import REQUIRED_FIELDS, ColumnIndexes, match_columns
from sheave.lift_imports.errors import CellError
from sheave.lift_imports.files import read_table
from sheave.lift_imports.lift_types import map_lift_types
from sheave.lift_imports.limits import MAX_LIFT_TYPES
from sheave.lift_imports.problems import Problem
from sheave.lift_imports.schemas import (
    AmbiguousDate,
    DateOrder,
    ImportField,
    ImportLiftType,
    ImportOptions,
    ImportQuestion,
)
from sheave.lift_imports.tables import Table, TableRow, normalize_key

DATE_FIELDS = [
    ImportField.LAST_INSPECTION,
    ImportField.NEXT_DUE,
    ImportField.CERTIFICATE_EXPIRY,
]


@dataclass(frozen=True, slots=True)
class ParsedRow:
    """`values` omits empty cells, so that they erase nothing."""

    number: int
    values: dict[ImportField, Any]


@dataclass(frozen=True)
class ParsedFile:
    table: Table
    column_indexes: ColumnIndexes
    lift_types: list[ImportLiftType]
    date_order: DateOrder | None
    ambiguous_date: AmbiguousDate | None
    open_questions: list[ImportQuestion]
    rows: list[ParsedRow]
    problems: list[Problem]


def parse_file(content: bytes, options: ImportOptions) -> ParsedFile:
    return TableParser(read_table(content, options.sheet_name), options).parse_table()


class TableParser:
    def __init__(self, table: Table, options: ImportOptions) -> None:
        self._table = table
        self._column_indexes = match_columns(table.header.cells, options)
        self._type_index = self._column_indexes.get(ImportField.LIFT_TYPE)
        self._lift_types = map_lift_types(
            (row.get_text(self._type_index) for row in table.rows), options
        )
        self._date_indexes = [
            index
            for field, index in self._column_indexes.items()
            if field in DATE_FIELDS
        ]
        date_texts = {
            row.get_text(index) for row in table.rows for index in self._date_indexes
        }
        self._dates = {text: dates.parse_date_candidates(text) for text in date_texts}
        self._inferred_date_order = dates.infer_date_order(self._dates.values())
        self._date_order = options.date_order or self._inferred_date_order

    def parse_table(self) -> ParsedFile:
        ambiguous_date = (
            None if self._inferred_date_order else self._find_ambiguous_date()
        )
        open_questions = []
        if not all(field in self._column_indexes for field in REQUIRED_FIELDS):
            open_questions.append(ImportQuestion.COLUMNS)
        if not all(lift_type.mapping for lift_type in self._lift_types.values()):
            open_questions.append(ImportQuestion.LIFT_TYPES)
        if ambiguous_date and self._date_order is None:
            open_questions.append(ImportQuestion.DATE_ORDER)

        rows = []
        problems = []
        if ImportQuestion.COLUMNS not in open_questions:
            for table_row in filter(self._is_included, self._table.rows):
                row, row_problems = self._parse_row(table_row)
                problems += row_problems
                if all(problem.scope == "contact" for problem in row_problems):
                    rows.append(row)
        return ParsedFile(
            table=self._table,
            column_indexes=self._column_indexes,
            lift_types=list(self._lift_types.values()),
            date_order=self._date_order,
            ambiguous_date=ambiguous_date,
            open_questions=open_questions,
            rows=rows,
            problems=problems,
        )

    def _find_ambiguous_date(self) -> AmbiguousDate | None:
        for row in self._table.rows:
            for index in self._date_indexes:
                candidates = self._dates[row.get_text(index)]
                if dates.is_ambiguous(candidates):
                    return AmbiguousDate(
                        row_number=row.number,
                        column_index=index,
                        text=row.get_text(index),
                        day_first_date=candidates[DateOrder.DAY_FIRST],
                        month_first_date=candidates[DateOrder.MONTH_FIRST],
                    )
        return None

    def _is_included(self, row: TableRow) -> bool:
        """Exclude a row whose lift type is skipped or still has to be mapped."""
        lift_type = self._lift_types.get(normalize_key(row.get_text(self._type_index)))
        return lift_type is None or lift_type.mapping not in (None, "skip")

    def _parse_row(self, row: TableRow) -> tuple[ParsedRow, list[Problem]]:
        if any(row.cells[len(self._table.header.cells) :]):
            message = "This row has more cells than there are headings."
            return ParsedRow(row.number, {}), [Problem(row.number, None, message)]
        values = {}
        problems = []
        for field, index in self._column_indexes.items():
            try:
                if value := self._parse_cell(field, row.get_text(index)):
                    values[field] = value
            except CellError as error:
                problems.append(Problem(row.number, field, str(error)))
        return ParsedRow(row.number, values), problems

    def _parse_cell(self, field: ImportField, text: str) -> object:
        if is_empty_cell(field, text):
            return None
        if field in DATE_FIELDS:
            return dates.select_date(self._dates[text], self._date_order)
        if field != ImportField.LIFT_TYPE:
            return validate_cell(field, text)
        if lift_type := self._lift_types.get(normalize_key(text)):
            return lift_type.mapping
        raise CellError(f"A file can have at most {MAX_LIFT_TYPES} different types.")
