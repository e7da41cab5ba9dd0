"""Reads an upload as a table, or names the reason why it is not one."""

import csv
import re
from io import StringIO

import charset_normalizer

from sheave.errors import InvalidInputError
from sheave.lift_imports.errors import UnreadableFileError, UnsupportedFileError
from sheave.lift_imports.tables import Table, build_table, score_best_header
from sheave.lift_imports.workbooks import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
UNSUPPORTED_SIGNATURES = {
    OLE_SIGNATURE: "in an old Office format, such as .xls",
    rb"%PDF": "a PDF",
    rb"\x89PNG|\xff\xd8\xff|GIF8|RIFF....WEBP|....ftyp(heic|mif1|avif)": "a picture",
    rb"(\xef\xbb\xbf)?\s*<(?i:!doctype|html|table|\?xml)": "a web page or XML",
}
# Without this restriction, short Windows-1252 files are taken for other code pages.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The first wins a tie. The comma is last because addresses contain it.
DELIMITERS = "\t;|,"


def read_table(content: bytes, sheet_name: str | None) -> Table:
    if content.startswith(ZIP_SIGNATURE):
        table = read_workbook(content, sheet_name)
    else:
        reject_unsupported_file(content)
        table = read_csv(content)
    # The preview of an empty sheet still lets the admin choose another.
    if not table.rows and len(table.sheet_names) <= 1:
        raise InvalidInputError(
            "import_file_empty",
            "This file has no lifts. It needs a row of headings, then a row per lift.",
        )
    return table


def reject_unsupported_file(content: bytes) -> None:
    if content.startswith(OLE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise InvalidInputError(
            "import_file_encrypted",
            "This workbook has a password. Save a copy without it, and choose that.",
        )
    for signature, description in UNSUPPORTED_SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            raise UnsupportedFileError(description)


def read_csv(content: bytes) -> Table:
    decoded = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if decoded is None:
        raise UnsupportedFileError("not text in UTF-8, UTF-16 or Windows-1252")
    lines = StringIO(str(decoded), newline="")

    def score_delimiter(delimiter: str) -> int:
        lines.seek(0)
        return score_best_header(csv.reader(lines, delimiter=delimiter))

    try:
        delimiter = max(DELIMITERS, key=score_delimiter)
    except csv.Error as error:
        raise UnsupportedFileError("not a table") from error

    lines.seek(0)
    # Without `strict`, an unclosed quotation mark swallows the rows after it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return build_table(reader)
    except csv.Error as error:
        raise UnreadableFileError(
            f"A quotation mark is out of place on or before line {reader.line_num}. "
            "Correct it and choose the file again."
        ) from error
