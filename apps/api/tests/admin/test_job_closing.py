from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.support.admin_steps import close_job, get_lift, list_unclosed_jobs
from tests.support.responses import get_error
from tests.support.visit_steps import complete_visit, get_job


@pytest.fixture
def signed_plan_job_id(technician_client, plan_job_id, clock):
    """A job signed on 2027-01-08, with the clock advanced to 2027-01-10."""
    complete_visit(technician_client, plan_job_id)
    clock.time += timedelta(days=2)
    return plan_job_id


def test_close_unsigned_job_returns_409(admin_client, submitted_job):
    response = admin_client.post(f"/jobs/{submitted_job.id}/close")

    assert get_error(response) == (409, "job_not_signed")


def test_repeated_close_schedules_no_second_job(admin_client, plan, signed_plan_job_id):
    for _ in range(2):
        close_job(admin_client, signed_plan_job_id)

    assert len(list_unclosed_jobs(admin_client, plan.id)) == 1


def test_close_sets_lift_due_date_to_earliest_active_plan(
    factory, admin_client, lift, signed_plan_job_id
):
    factory.create_plan(lift.id, interval_days=31)

    close_job(admin_client, signed_plan_job_id)

    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-02-08"


def test_entered_due_date_overrides_computed_date(
    admin_client, lift, signed_plan_job_id
):
    close_job(admin_client, signed_plan_job_id, nextDueAt="2027-07-01")

    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-07-01"


def test_close_job_without_plan_keeps_lift_due_date(
    factory, admin_client, lift, plan, signed_job
):
    factory.update_record(lift, next_due_at=date(2027, 1, 2))

    close_job(admin_client, signed_job.id)

    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-01-02"


def test_close_job_of_deleted_plan_schedules_no_job(
    admin_client, plan, signed_plan_job_id
):
    admin_client.delete(f"/plans/{plan.id}")

    assert close_job(admin_client, signed_plan_job_id)["nextJob"] is None


@pytest.mark.parametrize(
    ("is_active", "expected_name"), [(True, "Ewa"), (False, "Tom Okafor")]
)
def test_next_job_prefers_active_plan_assignee(
    factory, admin_client, plan, signed_plan_job_id, is_active, expected_name
):
    plan_assignee = factory.create_user(display_name="Ewa", active=is_active)
    factory.update_record(plan, assignee_uid=plan_assignee.id)

    next_job = close_job(admin_client, signed_plan_job_id)["nextJob"]

    assert next_job["assigneeName"] == expected_name


def test_next_job_is_open_without_active_assignee(
    factory, admin_client, technician_client, signed_plan_job_id
):
    factory.update_record(technician_client.user, active=False)

    assert close_job(admin_client, signed_plan_job_id)["nextJob"]["status"] == "open"


@pytest.mark.parametrize(
    ("job_type", "expected_date"),
    [
        ("routine", "2027-01-08"),
        ("inspection", "2027-01-08"),
        ("repair", None),
        ("callout", None),
    ],
)
def test_last_inspection_is_signing_date_of_inspecting_job(
    factory, admin_client, technician_client, lift, clock, job_type, expected_date
):
    job = factory.create_job(technician_client.user, lift.id, type=job_type)
    complete_visit(technician_client, job.id)
    clock.time += timedelta(days=2)

    close_job(admin_client, job.id)

    assert get_lift(admin_client, lift.id)["lastInspectionAt"] == expected_date


def test_close_keeps_later_inspection_date(
    factory, admin_client, lift, signed_plan_job_id
):
    factory.update_record(lift, last_inspection_at=date(2027, 1, 9))

    close_job(admin_client, signed_plan_job_id)

    assert get_lift(admin_client, lift.id)["lastInspectionAt"] == "2027-01-09"


def test_bulk_close_returns_result_per_job(
    factory, other_firm_factory, admin_client, signed_job
):
    jobs = [factory.create_job(), signed_job, other_firm_factory.create_job()]

    response = admin_client.post(
        "/jobs/bulk-close", json={"jobIds": [str(job.id) for job in jobs]}
    )

    errors = [result["error"] for result in response.json()["results"]]
    assert [error and error["code"] for error in errors] == [
        "job_not_signed",
        None,
        "not_found",
    ]


def test_bulk_close_commits_despite_refused_job(admin_client, signed_job):
    admin_client.post(
        "/jobs/bulk-close", json={"jobIds": [str(signed_job.id), str(uuid4())]}
    )

    assert get_job(admin_client, signed_job.id)["status"] == "closed"
