from calendar import SATURDAY
from datetime import date, timedelta
from uuid import UUID


def list_working_days(first_date: date, day_count: int) -> list[date]:
    days = (first_date + timedelta(days=offset) for offset in range(day_count))
    return [day for day in days if day.weekday() < SATURDAY]


def distribute_visits(
    lift_groups: list[list[UUID]], days: list[date]
) -> dict[UUID, date]:
    """Give each day about as many lifts, in order, without splitting a group."""
    lift_count = sum(map(len, lift_groups))
    visit_dates: dict[UUID, date] = {}
    for lift_ids in lift_groups:
        day_index = len(visit_dates) * len(days) // lift_count
        visit_dates |= dict.fromkeys(lift_ids, days[day_index])
    return visit_dates
