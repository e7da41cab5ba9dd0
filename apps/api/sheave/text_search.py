from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import Mapped


def match_words(
    search: str, *columns: Mapped[str] | ColumnElement[str]
) -> ColumnElement[bool]:
    """Build the condition that each word of `search` occurs in one of `columns`."""
    word_conditions = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    ]
    return and_(true(), *word_conditions)
