from datetime import date
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.firm_context import FirmContext
from sheave.job_conditions import match_scheduled_dates, match_unclosed_jobs
from sheave.models import Job, Role, User
from sheave.pagination import Page, fetch_page
from sheave.record_queries import fetch_one, match_unarchived, select_count
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_words
from sheave.users.schemas import UserQuery, UserSummary

USER_ORDER = SortOrder(
    SortKey(col(User.active), bool, is_descending=True),
    SortKey(col(User.display_name), str),
    SortKey(col(User.id), UUID),
)


def select_users(context: FirmContext, day: date | None = None) -> sa.Select[Any]:
    job_count = select_count(context, Job, col(Job.assignee_uid) == User.id)
    day_job_count = job_count.where(
        match_unarchived(Job), match_scheduled_dates(context, day, day)
    )
    return context.select_columns(User, UserSummary).add_columns(
        col(User.id),
        job_count.where(match_unclosed_jobs()).label("unclosed_job_count"),
        (day_job_count if day else sa.null()).label("day_job_count"),
    )


async def list_users(context: FirmContext, query: UserQuery) -> Page[UserSummary]:
    statement = select_users(context, query.date).where(
        match_words(query.search, col(User.display_name), col(User.email))
    )
    if query.active is not None:
        statement = statement.where(col(User.active) == query.active)
    return await fetch_page(context, UserSummary, statement, USER_ORDER, query)


async def get_user(context: FirmContext, user_id: UUID) -> UserSummary:
    statement = select_users(context).where(col(User.id) == user_id)
    return await fetch_one(context, User, UserSummary, statement)


def match_active_admins() -> sa.ColumnElement[bool]:
    return sa.and_(col(User.active), col(User.role) == Role.ADMIN)
