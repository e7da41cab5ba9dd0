from functools import lru_cache
from typing import Any, Generic, TypeVar

from pydantic import Field
from sqlalchemy import Select, bindparam

from sheave.firm_context import FirmContext
from sheave.schemas import ApiModel, ShortText

ItemT = TypeVar("ItemT", bound=ApiModel)


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}$")
    limit: int = Field(default=50, ge=1, le=200)


class SearchQuery(PageQuery):
    search: ShortText = ""


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def fetch_page(
    context: FirmContext, schema: type[ItemT], statement: Select[Any], query: PageQuery
) -> Page[ItemT]:
    """Return one page of `statement`, whose ORDER BY must end in a unique column."""
    offset = int(query.cursor or 0)
    items = await context.fetch_all(
        schema, add_page_parameters(statement), offset=offset, limit=query.limit + 1
    )
    next_cursor = str(offset + query.limit) if len(items) > query.limit else None
    return Page(items=items[: query.limit], next_cursor=next_cursor)


# Cached, so that the result is built once for a `statement` that requests share.
@lru_cache(maxsize=64)
def add_page_parameters(statement: Select[Any]) -> Select[Any]:
    return statement.offset(bindparam("offset")).limit(bindparam("limit"))
