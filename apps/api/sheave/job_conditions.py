"""SQL conditions on jobs, shared by the features that list or count them."""

from datetime import UTC, date, datetime, time, timedelta

import sqlalchemy as sa
from sqlmodel import col

from sheave.firm_context import FirmContext
from sheave.models import Job, JobStatus
from sheave.record_queries import match_unarchived

UNSTARTED_STATUSES = [JobStatus.OPEN, JobStatus.SCHEDULED]
UNSIGNED_STATUSES = [*UNSTARTED_STATUSES, JobStatus.IN_PROGRESS]
UNCLOSED_STATUSES = [*UNSIGNED_STATUSES, JobStatus.SIGNED]


def match_unclosed_jobs() -> sa.ColumnElement[bool]:
    return col(Job.status).in_(UNCLOSED_STATUSES) & match_unarchived(Job)


def get_day_start(context: FirmContext, day: date) -> datetime:
    return datetime.combine(day, time.min, context.time_zone).astimezone(UTC)


def match_scheduled_dates(
    context: FirmContext, first_date: date | None = None, last_date: date | None = None
) -> sa.ColumnElement[bool]:
    """Match an inclusive range of dates in the firm's zone. None is unbounded."""
    conditions = []
    if first_date is not None:
        conditions.append(col(Job.scheduled_at) >= get_day_start(context, first_date))
    if last_date is not None:
        range_end = get_day_start(context, last_date + timedelta(days=1))
        conditions.append(col(Job.scheduled_at) < range_end)
    return sa.and_(sa.true(), *conditions)
