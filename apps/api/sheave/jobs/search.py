"""Finds jobs by their lift's or building's name, or by the start of their number."""

import re
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.firm_context import FirmContext
from sheave.models import Job, Lift
from sheave.text_search import match_lift_or_building_name, match_lift_word

MAX_NUMBER_DIGITS = 9
NUMBER_PATTERN = re.compile(rf"#?([1-9][0-9]{{0,{MAX_NUMBER_DIGITS - 1}}})")
MAX_LISTED_LIFTS = 100


async def match_job_search(context: FirmContext, search: str) -> sa.ColumnElement[bool]:
    # A lone "#" is the start of every number.
    words = [word for word in search.split() if word != "#"]
    if not words:
        return sa.true()
    condition = sa.and_(
        *(
            match_lift_word(context, word, col(Job.lift_id)) | match_number(word)
            for word in words
        )
    )
    lift_ids = await list_matching_lift_ids(context, words)
    if len(lift_ids) > MAX_LISTED_LIFTS:
        # A scan in list order soon fills a page.
        return condition
    # This is equivalent to `condition`, but indexes can answer it.
    matches_any_number = sa.or_(*(match_number(word) for word in words))
    return col(Job.lift_id).in_(lift_ids) | (matches_any_number & condition)


def match_number(word: str) -> sa.ColumnElement[bool]:
    """For "12" or "#12", match 12, 120 to 129, 1200 to 1299 and so on."""
    number_match = NUMBER_PATTERN.fullmatch(word)
    if number_match is None:
        return sa.false()
    digits = number_match[1]
    ranges = [
        col(Job.job_number).between(
            int(digits.ljust(width, "0")), int(digits.ljust(width, "9"))
        )
        for width in range(len(digits), MAX_NUMBER_DIGITS + 1)
    ]
    return sa.or_(*ranges)


async def list_matching_lift_ids(context: FirmContext, words: list[str]) -> list[UUID]:
    conditions = [match_lift_or_building_name(context, word) for word in words]
    statement = select(Lift.id).where(context.match_firm(Lift), *conditions)
    return list(await context.session.exec(statement.limit(MAX_LISTED_LIFTS + 1)))
