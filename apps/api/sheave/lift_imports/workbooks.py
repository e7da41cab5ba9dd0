import re
from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from sheave.errors import ApiError, InvalidInputError
from sheave.lift_imports.errors import (
    LimitExceededError,
    UnreadableFileError,
    UnsupportedFileError,
)
from sheave.lift_imports.limits import MAX_EXPANDED_BYTES, MAX_EXPANDED_PART_BYTES
from sheave.lift_imports.tables import Table, build_table, score_best_header
from sheave.limits import MEGABYTE

# openpyxl leaves the escapes of control characters, such as _x000D_, and of surrogates.
ESCAPE_PATTERN = re.compile(r"_x(00[01][0-9A-F]|D[89A-F][0-9A-F]{2})_", re.IGNORECASE)


def read_workbook(content: bytes, sheet_name: str | None) -> Table:
    try:
        validate_archive(content)
        workbook = load_workbook(
            BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        with closing(workbook):
            return read_sheet(workbook, sheet_name)
    except ApiError:
        raise
    except Exception as error:
        # zipfile and openpyxl raise many exception types for a corrupt file.
        raise UnreadableFileError(
            "This workbook is damaged. Open it in Excel, save a copy and choose that."
        ) from error


def validate_archive(content: bytes) -> None:
    # zipfile never reads past a declared size, so the sizes can be trusted.
    with ZipFile(BytesIO(content)) as archive:
        part_sizes = {part.filename: part.file_size for part in archive.infolist()}
    if "content.xml" in part_sizes:
        raise UnsupportedFileError("in an OpenDocument format, such as .ods")
    if "xl/workbook.xml" not in part_sizes:
        raise UnsupportedFileError("another kind of document or a ZIP archive")
    validate_expanded_size(sum(part_sizes.values()), MAX_EXPANDED_BYTES)
    for part_name, max_bytes in MAX_EXPANDED_PART_BYTES.items():
        validate_expanded_size(part_sizes.get(part_name, 0), max_bytes)


def validate_expanded_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise LimitExceededError(
            f"This workbook expands to more than {max_bytes // MEGABYTE} MB when "
            "opened. Save the sheet of lifts as CSV, and choose that file."
        )


def read_sheet(workbook: Workbook, sheet_name: str | None) -> Table:
    """Read `sheet_name`, or else the visible sheet with the most known headers."""
    sheet_names = [
        sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"
    ]
    if sheet_name is None:
        sheet_name = max(
            sheet_names,
            key=lambda name: score_best_header(iterate_rows(workbook[name])),
        )
    elif sheet_name not in sheet_names:
        raise InvalidInputError(
            "import_options_invalid", "The chosen sheet is not in this workbook."
        )
    table = build_table(iterate_rows(workbook[sheet_name]))

    # A row ends at its last cell, so the header omits trailing unnamed columns.
    column_count = max(len(row.cells) for row in [table.header, *table.rows])
    headers = tuple(map(table.header.get_text, range(column_count)))
    header = replace(table.header, cells=headers)
    return Table(header, table.rows, sheet_name, sheet_names)


def iterate_rows(sheet: Worksheet) -> Iterator[list[str]]:
    # Some programs declare too small a range, which would drop rows.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [format_cell(cell) for cell in cells]


def format_cell(cell: ReadOnlyCell) -> str:
    if cell.value is None:
        return ""
    if isinstance(cell.value, datetime):
        return cell.value.date().isoformat()
    # A format such as 00000 displays leading zeros that the value lacks.
    if isinstance(cell.value, int) and set(cell.number_format) == {"0"}:
        return str(cell.value).zfill(len(cell.number_format))
    return ESCAPE_PATTERN.sub(lambda match: unescape(match[0]), str(cell.value))
