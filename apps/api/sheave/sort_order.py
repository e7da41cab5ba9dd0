"""Keyset cursors. Unlike an offset, one stays valid when earlier rows come and go."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import AwareDatetime, Field, JsonValue, TypeAdapter
from pydantic_core import to_json

from sheave.errors import InvalidInputError
from sheave.schemas import StorableText

MIN_TIMESTAMP = datetime(1000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

CURSOR_ADAPTER = TypeAdapter(list[JsonValue])
# A cursor comes from the client, so each value must fit its column's SQL type.
VALUE_ADAPTERS: dict[type, TypeAdapter[object]] = {
    bool: TypeAdapter(bool),
    datetime: TypeAdapter(
        Annotated[AwareDatetime, Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)]
    ),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    str: TypeAdapter(Annotated[str, StorableText]),
    UUID: TypeAdapter(UUID),
}


@dataclass(frozen=True)
class SortKey:
    column: sa.SQLColumnExpression[Any]
    value_type: type
    is_descending: bool = False
    # Null values sort last.
    is_nullable: bool = False


class SortOrder:
    """The order of a list. Together, `keys` must be unique."""

    def __init__(self, *keys: SortKey) -> None:
        # Each name labels a selected column, and the parameter for its cursor value.
        self._keys = {f"sort_key_{index}": key for index, key in enumerate(keys)}

    def sort_rows(self, statement: sa.Select[Any]) -> sa.Select[Any]:
        for name, key in self._keys.items():
            column: sa.Label[object] = key.column.label(name)
            order = column.desc() if key.is_descending else column.asc()
            statement = statement.add_columns(column).order_by(
                order.nulls_last() if key.is_nullable else order
            )
        return statement

    def match_rows_after_cursor(self) -> sa.ColumnElement[bool]:
        """The first key that differs from the cursor decides.

        With AND and OR instead of CASE, PostgreSQL underestimates the future unclosed
        jobs, and sorts them all instead of reading the index in order.
        """
        condition: sa.ColumnElement[bool] = sa.false()
        for name, key in reversed(self._keys.items()):
            column: sa.Label[object] = key.column.label(name)
            value = sa.bindparam(name, type_=column.type)
            is_after = column < value if key.is_descending else column > value
            if key.is_nullable:
                is_after |= column.is_(None)
            is_equal = column.is_not_distinct_from(value)
            condition = sa.case((is_equal, condition), else_=is_after)
        return condition

    def format_cursor(self, row: Mapping[str, object]) -> str:
        return urlsafe_b64encode(to_json([row[name] for name in self._keys])).decode()

    def parse_cursor(self, cursor: str) -> dict[str, object]:
        """Return the parameters of `match_rows_after_cursor`, or raise 422."""
        parameters: dict[str, object] = dict.fromkeys(self._keys)
        try:
            values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
            for (name, key), value in zip(self._keys.items(), values, strict=True):
                if value is not None:
                    adapter = VALUE_ADAPTERS[key.value_type]
                    parameters[name] = adapter.validate_python(value)
        except ValueError as error:
            raise InvalidInputError(
                "cursor_invalid", "This list is out of date. Load it again."
            ) from error
        return parameters
