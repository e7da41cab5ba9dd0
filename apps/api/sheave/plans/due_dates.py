"""The date rules of a maintenance plan. Every date is in the firm's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

JOB_TIME_OF_DAY = time(9)


def compute_due_date(
    start_date: date, interval_days: int, last_closing_date: date | None = None
) -> date:
    base_date = max(start_date, last_closing_date or start_date)
    return base_date + timedelta(days=interval_days)


def compute_scheduled_at(job_date: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(job_date, JOB_TIME_OF_DAY, time_zone).astimezone(UTC)
