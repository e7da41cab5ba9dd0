from functools import lru_cache
from typing import Any, Generic, TypeVar

import sqlalchemy as sa
from pydantic import Field

from sheave.firm_context import FirmContext
from sheave.schemas import ApiModel, ShortText
from sheave.sort_order import SortOrder

MAX_CURSOR_LENGTH = 4000

ItemT = TypeVar("ItemT", bound=ApiModel)


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=50, ge=1, le=200)


class SearchQuery(PageQuery):
    search: ShortText = ""


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    context: FirmContext,
    schema: type[ItemT],
    statement: sa.Select[Any],
    order: SortOrder,
    query: PageQuery,
) -> Page[ItemT]:
    cursor_values = order.parse_cursor(query.cursor) if query.cursor else {}
    rows = await context.fetch_rows(
        select_page(statement, order, has_cursor=bool(query.cursor)),
        limit=query.limit + 1,
        **cursor_values,
    )
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    return Page(
        items=[schema.model_validate(row) for row in page_rows],
        next_cursor=order.format_cursor(page_rows[-1]) if has_next_page else None,
    )


# Cached, so that the result is built once for a `statement` that requests share.
@lru_cache(maxsize=64)
def select_page(
    statement: sa.Select[Any], order: SortOrder, *, has_cursor: bool
) -> sa.Select[Any]:
    if has_cursor:
        statement = statement.where(order.match_rows_after_cursor())
    return order.sort_rows(statement).limit(sa.bindparam("limit"))
