"""Case-insensitive search, in which every word must occur somewhere."""

from typing import Any

from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select

from sheave.firm_context import FirmContext
from sheave.models import Building, FirmRecord, Lift, User

TextColumn = Mapped[str] | ColumnElement[str]

LIKE_ESCAPES = str.maketrans({"/": "//", "%": "/%", "_": "/_"})


def match_word(word: str, *columns: TextColumn) -> ColumnElement[bool]:
    # ILIKE is slower, because it lowercases the pattern again for each row.
    pattern = func.lower(f"%{word.translate(LIKE_ESCAPES)}%")
    return or_(*(func.lower(column).like(pattern, escape="/") for column in columns))


def match_words(search: str, *columns: TextColumn) -> ColumnElement[bool]:
    """Build the condition that each word of `search` occurs in one of `columns`."""
    return and_(true(), *(match_word(word, *columns) for word in search.split()))


def match_referenced_record(
    context: FirmContext,
    foreign_key: Mapped[Any],
    model: type[FirmRecord],
    condition: ColumnElement[bool],
) -> ColumnElement[bool]:
    """Test `condition` once per record of `model`, instead of once per joined row."""
    ids = select(model.id).where(context.match_firm(model), condition).correlate(None)
    # IS TRUE makes PostgreSQL hash the ids, instead of planning a nested loop.
    return foreign_key.in_(ids).is_(True)


def match_lift_word(
    context: FirmContext, word: str, lift_id: Mapped[Any]
) -> ColumnElement[bool]:
    return match_referenced_record(
        context, lift_id, Lift, match_lift_or_building_name(context, word)
    )


def match_lift_or_building_name(context: FirmContext, word: str) -> ColumnElement[bool]:
    return match_word(word, col(Lift.name)) | match_referenced_record(
        context, col(Lift.building_id), Building, match_word(word, col(Building.name))
    )


def match_user_word(
    context: FirmContext, word: str, user_id: Mapped[Any]
) -> ColumnElement[bool]:
    return match_referenced_record(
        context, user_id, User, match_word(word, col(User.display_name))
    )
