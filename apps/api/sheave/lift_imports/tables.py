"""Finds the header and the data among the rows of a CSV file or a worksheet."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice

from sheave.lift_imports.columns import find_header_field
from sheave.lift_imports.errors import LimitExceededError
from sheave.lift_imports.limits import MAX_COLUMNS, MAX_ROWS, MAX_SCANNED_CELLS

HEADER_SEARCH_ROWS = 30
# A title or a data row may contain one word that is also a header.
MIN_KNOWN_HEADERS = 2
MIN_HEADER_CELLS = 3
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00\u00ad\u200b\u200e\u200f\u202a-\u202e\ud800-\udfff\ufeff]"
)
# Phone keyboards and word processors substitute these as the user types.
PLAIN_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014", "''\"\"--")


@dataclass(frozen=True, slots=True)
class TableRow:
    """`number` is the row's number in a spreadsheet program."""

    number: int
    cells: tuple[str, ...]

    def get_text(self, column_index: int | None) -> str:
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]


@dataclass(frozen=True)
class Table:
    header: TableRow
    rows: list[TableRow]
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)


def clean_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    return " ".join(visible_text.split())


def normalize_key(text: str) -> str:
    key = clean_text(text).casefold()
    # `translate` is slow, and most text has nothing to replace.
    return key if key.isascii() else key.translate(PLAIN_PUNCTUATION)


def score_header(cells: Sequence[str]) -> int:
    """Rank rows with known headers first, then any row that is wider than a title."""
    filled_cells = [cell for cell in cells[:MAX_COLUMNS] if cell]
    known_count = len({find_header_field(cell) for cell in filled_cells} - {None})
    if known_count >= MIN_KNOWN_HEADERS:
        return MIN_HEADER_CELLS + known_count
    return min(len(filled_cells), MIN_HEADER_CELLS)


def score_best_header(raw_rows: Iterable[list[str]]) -> int:
    return max(map(score_header, islice(raw_rows, HEADER_SEARCH_ROWS)), default=0)


def iterate_filled_rows(raw_rows: Iterable[list[str]]) -> Iterator[TableRow]:
    cell_count = 0
    for number, raw_cells in enumerate(raw_rows, start=1):
        cell_count += len(raw_cells) or 1
        if cell_count > MAX_SCANNED_CELLS:
            raise LimitExceededError(
                f"This sheet has more than {MAX_SCANNED_CELLS:,} cells, counting "
                "empty ones. Copy the list into a new file."
            )
        if not any(raw_cells):
            continue
        if any(raw_cells[MAX_COLUMNS:]):
            raise LimitExceededError(
                f"A file can have at most {MAX_COLUMNS} columns, and row {number} "
                "has more. Delete the columns that you don’t need."
            )
        cells = tuple(map(clean_text, raw_cells[:MAX_COLUMNS]))
        if any(cells):
            yield TableRow(number, cells)


def build_table(raw_rows: Iterable[list[str]]) -> Table:
    row_limit = HEADER_SEARCH_ROWS + MAX_ROWS + 1
    rows = list(islice(iterate_filled_rows(raw_rows), row_limit))
    header = max(
        rows[:HEADER_SEARCH_ROWS],
        key=lambda row: score_header(row.cells),
        default=TableRow(1, ()),
    )
    data_rows = [row for row in rows if row.number > header.number]
    if len(data_rows) > MAX_ROWS:
        raise LimitExceededError(
            f"A file can have at most {MAX_ROWS:,} rows. Split it and import each part."
        )
    # A printed report repeats its header on every page.
    return Table(header, [row for row in data_rows if row.cells != header.cells])
