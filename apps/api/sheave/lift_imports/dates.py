import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, time

from dateutil import parser

from sheave.lift_imports.errors import CellError
from sheave.lift_imports.schemas import DateOrder
from sheave.schemas import validate_year

MAX_DATE_LENGTH = 50
# dateutil takes a missing part from its default, so two defaults expose it.
FIRST_DEFAULT = datetime.combine(date(2000, 1, 1), time.min)
SECOND_DEFAULT = datetime.combine(date(2004, 12, 28), time.min)
YEAR_FIRST_PATTERN = re.compile(r"\D*\d{4}")
MONTH_NAME_PATTERN = re.compile(
    r"jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec", re.IGNORECASE
)

# The date that a text means in each order in which it is valid.
DateCandidates = dict[DateOrder, date]


def parse_complete_date(text: str, *, is_day_first: bool) -> date:
    first_date: date
    first_date, second_date = (
        parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
        for default in (FIRST_DEFAULT, SECOND_DEFAULT)
    )
    if first_date != second_date:
        raise ValueError(f"text must have a day, a month and a year, got {text!r}")
    return validate_year(first_date)


def parse_date_candidates(text: str) -> DateCandidates:
    with suppress(ValueError):
        return dict.fromkeys(DateOrder, validate_year(date.fromisoformat(text)))
    # dateutil would read a number such as 120327 as a date.
    if text.isdigit() or len(text) > MAX_DATE_LENGTH:
        return {}
    # With `dayfirst`, dateutil would read 2027/03/04 as 3 April.
    has_fixed_order = YEAR_FIRST_PATTERN.match(text) or MONTH_NAME_PATTERN.search(text)
    try:
        value = parse_complete_date(text, is_day_first=not has_fixed_order)
    except (ValueError, ArithmeticError):
        return {}
    if has_fixed_order:
        return dict.fromkeys(DateOrder, value)
    if value.day <= 12:
        swapped_value = value.replace(month=value.day, day=value.month)
        return {DateOrder.DAY_FIRST: value, DateOrder.MONTH_FIRST: swapped_value}
    # dateutil silently uses the other order if the requested one is invalid.
    is_day_first = int(re.findall(r"\d+", text)[0]) == value.day
    return {DateOrder.DAY_FIRST if is_day_first else DateOrder.MONTH_FIRST: value}


def is_ambiguous(candidates: DateCandidates) -> bool:
    return len(set(candidates.values())) > 1


def infer_date_order(dates: Iterable[DateCandidates]) -> DateOrder | None:
    """Return the order that dates such as 25/03/2027 prove, if they all agree."""
    orders = {
        order for candidates in dates if len(candidates) == 1 for order in candidates
    }
    return orders.pop() if len(orders) == 1 else None


def select_date(candidates: DateCandidates, order: DateOrder | None) -> date | None:
    """Return None for an ambiguous date while `order` is unknown."""
    if not candidates:
        raise CellError("Enter a date with a day, month and year, such as 25 Mar 2027.")
    if order is None:
        return None if is_ambiguous(candidates) else next(iter(candidates.values()))
    if order not in candidates:
        first_part = "day" if order == DateOrder.DAY_FIRST else "month"
        raise CellError(
            f"Write this date with the {first_part} first, like the others."
        )
    return candidates[order]
