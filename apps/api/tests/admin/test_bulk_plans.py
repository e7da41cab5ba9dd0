from collections import Counter
from datetime import date

import pytest

from sheave.models import MaintenancePlan
from tests.support.responses import get_error


@pytest.fixture
def template(factory):
    return factory.create_template()


@pytest.fixture
def post_plans(admin_client, template):
    """Return a function that plans lifts weekly. Today is Friday 8 January 2027."""

    def post_lift_plans(lifts, **values):
        body = {
            "liftIds": [str(lift.id) for lift in lifts],
            "templateId": str(template.id),
            "intervalDays": 7,
        }
        return admin_client.post("/plans/bulk", json=body | values)

    return post_lift_plans


def get_due_dates(factory):
    return {
        plan.lift_id: plan.due_date for plan in factory.list_records(MaintenancePlan)
    }


def test_visits_are_spread_evenly_over_working_days(factory, post_plans):
    post_plans([factory.create_lift() for _ in range(10)])

    visit_counts = Counter(due_date.day for due_date in get_due_dates(factory).values())
    assert visit_counts == {11: 2, 12: 2, 13: 2, 14: 2, 15: 2}


def test_lifts_of_one_building_share_a_day(factory, post_plans):
    building = factory.create_building()

    post_plans([factory.create_lift(building.id) for _ in range(3)])

    assert list(get_due_dates(factory).values()) == [date(2027, 1, 11)] * 3


def test_lift_due_soonest_is_visited_first(factory, post_plans, lift):
    overdue_lift = factory.create_lift(name="Z", next_due_at=date(2026, 12, 1))

    post_plans([lift, overdue_lift])

    assert get_due_dates(factory)[overdue_lift.id] == date(2027, 1, 11)


def test_start_date_is_one_interval_before_visit(factory, post_plans, lift):
    post_plans([lift], earliestVisitDate="2027-02-01")

    [plan] = factory.list_records(MaintenancePlan)
    assert plan.start_date == date(2027, 1, 25)


def test_first_job_is_scheduled_for_technician(post_plans, technician_client, lift):
    post_plans([lift], assigneeUid=str(technician_client.user.id), jobType="inspection")

    [job] = technician_client.get("/jobs").json()["items"]
    assert (job["type"], job["scheduledAt"]) == ("inspection", "2027-01-11T09:00:00Z")


def test_response_has_counts_and_visit_range(factory, post_plans, lift):
    post_plans([lift])

    response = post_plans([lift, factory.create_lift(), factory.create_lift()])

    assert response.json() == {
        "createdCount": 2,
        "skippedCount": 1,
        "firstVisitDate": "2027-01-11",
        "lastVisitDate": "2027-01-13",
    }


def test_repeated_request_creates_no_duplicate(factory, post_plans, lift):
    post_plans([lift, lift])
    post_plans([lift, lift]).raise_for_status()

    assert len(factory.list_records(MaintenancePlan)) == 1


def test_plan_with_same_template_is_skipped(factory, post_plans, lift, template):
    factory.create_plan(lift.id, template.id, interval_days=30)

    assert post_plans([lift]).json()["skippedCount"] == 1


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [({}, 0), ({"jobType": "inspection"}, 1), ({"intervalDays": 365}, 1)],
)
def test_other_template_needs_other_job_type_or_interval(
    factory, post_plans, lift, values, expected_count
):
    factory.create_plan(lift.id, interval_days=7)

    assert post_plans([lift], **values).json()["createdCount"] == expected_count


def test_deleted_lift_is_skipped(admin_client, post_plans, lift):
    admin_client.delete(f"/lifts/{lift.id}").raise_for_status()

    assert post_plans([lift]).json()["skippedCount"] == 1


def test_other_firms_lift_returns_404(post_plans, lift, other_firm_factory):
    assert post_plans([lift, other_firm_factory.create_lift()]).status_code == 404


def test_deactivated_technician_is_refused(factory, post_plans, lift):
    response = post_plans([lift], assigneeUid=str(factory.create_user(active=False).id))

    assert get_error(response) == (409, "assignee_deactivated")


def test_past_visit_date_is_refused(post_plans, lift):
    response = post_plans([lift], earliestVisitDate="2027-01-07")

    assert get_error(response) == (422, "visit_date_in_past")
