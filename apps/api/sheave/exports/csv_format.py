import csv
from collections.abc import Iterable
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from sheave.lift_imports.escaping import escape_text

# Without it, Excel reads the file in the computer's legacy code page.
BYTE_ORDER_MARK = "\ufeff"


def format_cell(value: object, time_zone: ZoneInfo) -> object:
    if isinstance(value, str):
        return escape_text(value)
    if isinstance(value, datetime):
        return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M}"
    return value


def format_rows(rows: Iterable[Iterable[object]], time_zone: ZoneInfo) -> str:
    buffer = StringIO()
    # Unquoted, "a;=b" would yield a formula in a program that also splits on ";".
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(
        [format_cell(value, time_zone) for value in row] for row in rows
    )
    return buffer.getvalue()
