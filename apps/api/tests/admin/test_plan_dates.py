from datetime import date, datetime

import pytest

from sheave.models import Role
from sheave.plans.due_dates import compute_due_date
from tests.support.admin_steps import close_job, get_lift, get_plan_job
from tests.support.firm_factory import FirmFactory
from tests.support.visit_steps import complete_visit


@pytest.mark.parametrize(
    ("start_date", "interval_days", "closing_date", "expected_date"),
    [
        (date(2027, 1, 31), 30, None, date(2027, 3, 2)),
        (date(2028, 1, 31), 29, None, date(2028, 2, 29)),
        (date(2027, 12, 31), 7, None, date(2028, 1, 7)),
        (date(2027, 3, 1), 365, None, date(2028, 2, 29)),
        (date(2027, 1, 1), 30, date(2027, 3, 31), date(2027, 4, 30)),
        (date(2027, 6, 1), 30, date(2027, 3, 31), date(2027, 7, 1)),
    ],
)
def test_compute_due_date(start_date, interval_days, closing_date, expected_date):
    assert compute_due_date(start_date, interval_days, closing_date) == expected_date


@pytest.mark.parametrize(
    ("time_zone", "closed_at", "expected_local_time"),
    [
        ("Europe/London", "2027-10-05T00:30+01:00", "2027-11-04T09:00+00:00"),
        ("Europe/London", "2027-02-26T23:30+00:00", "2027-03-28T09:00+01:00"),
        ("Europe/London", "2027-01-31T12:00+00:00", "2027-03-02T09:00+00:00"),
        ("Pacific/Auckland", "2027-04-01T00:30+13:00", "2027-05-01T09:00+12:00"),
        ("Pacific/Honolulu", "2027-01-31T23:30-10:00", "2027-03-02T09:00-10:00"),
    ],
)
def test_next_job_is_30_local_days_after_closing(
    client, clock, time_zone, closed_at, expected_local_time
):
    clock.time = datetime.fromisoformat(closed_at)
    factory = FirmFactory(client, time_zone=time_zone)
    admin_client = factory.create_client(role=Role.ADMIN)
    plan = factory.create_plan(assignee_uid=admin_client.user.id)
    job_id = get_plan_job(admin_client, plan.id)["id"]
    complete_visit(admin_client, job_id)

    next_job = close_job(admin_client, job_id)["nextJob"]

    expected_time = datetime.fromisoformat(expected_local_time)
    assert datetime.fromisoformat(next_job["scheduledAt"]) == expected_time
    lift = get_lift(admin_client, plan.lift_id)
    assert lift["nextDueAt"] == str(expected_time.date())
