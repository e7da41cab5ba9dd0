from datetime import date, timedelta

import pytest

from tests.support.admin_steps import post_ticket
from tests.support.responses import get_item_values
from tests.support.visit_steps import complete_visit


def get_dashboard(client):
    return client.get("/dashboard").raise_for_status().json()


@pytest.fixture
def attention_jobs(
    factory, other_firm_factory, technician_client, submitted_job, clock
):
    """Jobs by name, beside others that need no attention."""
    technician = technician_client.user
    factory.create_job(technician, scheduled_at="2027-01-08T00:00:00Z")
    factory.update_record(factory.create_job(), archived_at=clock.time)
    other_firm_factory.create_job()
    jobs = {
        "submitted": submitted_job,
        "signed": factory.create_job(technician, scheduled_at="2027-01-05T09:00:00Z"),
        "missed": factory.create_job(technician, scheduled_at="2027-01-07T23:59:00Z"),
        "no_assignee": factory.create_job(scheduled_at=None),
        "deactivated_assignee": factory.create_job(
            factory.create_user(active=False), scheduled_at="2027-01-11T09:00:00Z"
        ),
    }
    clock.time += timedelta(hours=1)
    complete_visit(technician_client, jobs["signed"].id)
    return jobs


@pytest.mark.parametrize(
    ("metric_name", "expected_count", "expected_time"),
    [
        ("readyToClose", 1, "2027-01-08T11:00:00Z"),
        ("unassigned", 2, "2027-01-11T09:00:00Z"),
        ("missed", 1, "2027-01-07T23:59:00Z"),
        ("awaitingSignOff", 1, "2027-01-08T10:00:00Z"),
    ],
)
def test_job_metric_has_count_and_earliest_time(
    admin_client, attention_jobs, metric_name, expected_count, expected_time
):
    metric = get_dashboard(admin_client)["attention"][metric_name]

    assert metric == {"count": expected_count, "earliestAt": expected_time}


@pytest.mark.parametrize(
    ("reason", "expected_names"),
    [
        ("ready_to_close", ["signed"]),
        ("unassigned", ["deactivated_assignee", "no_assignee"]),
        ("missed", ["missed"]),
        ("awaiting_sign_off", ["submitted"]),
    ],
)
def test_attention_filter_lists_counted_jobs(
    admin_client, attention_jobs, reason, expected_names
):
    job_ids = get_item_values(admin_client.get(f"/jobs?attention={reason}"), "id")

    assert job_ids == [str(attention_jobs[name].id) for name in expected_names]


def test_ticket_metric_counts_only_open_tickets(admin_client, technician_client, clock):
    post_ticket(technician_client)
    clock.time += timedelta(hours=1)
    admin_client.post(f"/tickets/{post_ticket(technician_client).json()['id']}/close")

    metric = get_dashboard(admin_client)["attention"]["openTickets"]

    assert metric == {"count": 1, "latestAt": "2027-01-08T10:00:00Z"}


def test_compliance_counts_cover_unarchived_lifts(factory, admin_client, clock):
    for next_due_at in (None, date(2027, 1, 23), date(2027, 1, 22), date(2027, 1, 7)):
        factory.create_lift(next_due_at=next_due_at)
    factory.create_lift(suspended_at=clock.time)
    factory.create_lift(archived_at=clock.time)

    counts = get_dashboard(admin_client)["compliance"]

    assert counts == {"compliant": 2, "due": 1, "overdue": 1, "suspended": 1}


def test_record_counts_cover_only_own_firm(
    factory, other_firm_factory, admin_client, plan
):
    factory.create_invitation()
    other_firm_factory.create_plan()

    assert get_dashboard(admin_client)["counts"] == {
        "openDefects": 0,
        "unclosedJobs": 1,
        "lifts": 1,
        "buildings": 1,
        "activePlans": 1,
        "templates": 1,
        "activeUsers": 2,
        "pendingInvitations": 1,
    }
