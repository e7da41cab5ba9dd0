from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.codes import normalize_code
from sheave.firm_context import FIRM_ID_PARAMETER, FirmContext, select_firm_columns
from sheave.lifts.compliance import build_compliance_expression, match_compliance_status
from sheave.lifts.flags import match_lift_flag
from sheave.lifts.schemas import LiftQuery, LiftResponse
from sheave.models import Building, Lift
from sheave.pagination import Page, fetch_page
from sheave.record_queries import fetch_one, match_unarchived
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_words

LIFT_SORT_KEYS = [
    SortKey(col(Building.name), str),
    SortKey(col(Building.id), UUID),
    SortKey(col(Lift.name), str),
]
LIFT_ORDER = SortOrder(*LIFT_SORT_KEYS, SortKey(col(Lift.id), UUID))


# Firms in different time zones span at most three dates.
@lru_cache(maxsize=3)
def select_lifts(today: date) -> sa.Select[Any]:
    return (
        select_firm_columns(Lift, LiftResponse)
        .add_columns(build_compliance_expression(today).label("compliance_status"))
        .where(match_unarchived(Lift))
    )


@lru_cache(maxsize=3)
def select_lift_list(today: date) -> sa.Select[Any]:
    return (
        select_lifts(today)
        .join(Building, col(Building.id) == Lift.building_id)
        .where(col(Building.firm_id) == FIRM_ID_PARAMETER)
    )


async def list_lifts(context: FirmContext, query: LiftQuery) -> Page[LiftResponse]:
    statement = select_lift_list(context.today)
    if query.search:
        statement = statement.where(
            match_words(query.search, col(Lift.name), col(Building.name))
        )
    if query.building_id is not None:
        statement = statement.where(col(Lift.building_id) == query.building_id)
    if query.compliance_status is not None:
        statement = statement.where(
            match_compliance_status(query.compliance_status, context.today)
        )
    if query.flag is not None:
        statement = statement.where(match_lift_flag(query.flag, context.today))
    return await fetch_page(context, LiftResponse, statement, LIFT_ORDER, query)


async def get_lift(context: FirmContext, lift_id: UUID) -> LiftResponse:
    return await get_matching_lift(context, col(Lift.id) == lift_id)


async def get_lift_by_code(context: FirmContext, code: str) -> LiftResponse:
    """Look up a lift by its `qr_token`, or by its `short_code` as a person types it."""
    condition = sa.or_(
        col(Lift.qr_token) == code, col(Lift.short_code) == normalize_code(code)
    )
    return await get_matching_lift(context, condition)


async def get_matching_lift(
    context: FirmContext, condition: sa.ColumnElement[bool]
) -> LiftResponse:
    statement = select_lifts(context.today).where(condition)
    return await fetch_one(context, Lift, LiftResponse, statement)
