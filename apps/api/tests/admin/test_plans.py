from datetime import date, timedelta

import pytest

from sheave.plans.creation import create_plans
from sheave.plans.schemas import PlanCreate
from tests.support.admin_steps import (
    close_job,
    get_lift,
    get_plan_job,
    list_unclosed_jobs,
)
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import complete_visit, start_job


def update_plan(client, plan, **body):
    return client.patch(f"/plans/{plan.id}", json=body).raise_for_status().json()


def test_first_job_is_one_interval_after_start_date(admin_client, plan):
    job = get_plan_job(admin_client, plan.id)

    assert (job["status"], job["scheduledAt"]) == ("scheduled", "2027-02-07T09:00:00Z")


def test_job_of_plan_without_assignee_is_open(factory, admin_client):
    assert get_plan_job(admin_client, factory.create_plan().id)["status"] == "open"


def test_inactive_plan_has_no_job(factory, admin_client):
    assert list_unclosed_jobs(admin_client, factory.create_plan(active=False).id) == []


@pytest.mark.parametrize(
    ("next_due_at", "expected_date"),
    [
        (None, "2027-02-07"),
        (date(2027, 6, 1), "2027-02-07"),
        (date(2027, 1, 2), "2027-01-02"),
    ],
)
def test_new_plan_only_brings_lift_due_date_forward(
    factory, admin_client, next_due_at, expected_date
):
    lift = factory.create_lift(next_due_at=next_due_at)

    factory.create_plan(lift.id)

    assert get_lift(admin_client, lift.id)["nextDueAt"] == expected_date


def test_list_plans_includes_names(admin_client, plan):
    [item] = admin_client.get("/plans").json()["items"]

    assert item["liftName"] == "Passenger Lift 2"
    assert item["buildingName"] == "Calder House"
    assert item["templateName"] == "Routine visit"
    assert item["assigneeName"] == "Tom Okafor"


@pytest.mark.parametrize(
    "query", ["search=goods calder", "liftId={lift_id}", "active=false"]
)
def test_list_plans_applies_filter(factory, admin_client, plan, query):
    lift = factory.create_lift(name="Goods Lift")
    factory.create_plan(lift.id, active=False)

    response = admin_client.get(f"/plans?{query.format(lift_id=lift.id)}")

    assert get_item_values(response, "liftName") == ["Goods Lift"]


@pytest.mark.parametrize("search", ["hydraulic", "zielinska"])
def test_list_plans_searches_template_and_assignee(factory, admin_client, plan, search):
    expected_plan = factory.create_plan(
        template_id=factory.create_template(name="Hydraulic visit").id,
        assignee_uid=factory.create_user(display_name="Ewa Zielinska").id,
    )

    response = admin_client.get(f"/plans?search={search}")

    assert get_item_values(response, "id") == [str(expected_plan.id)]


@pytest.mark.parametrize("body", [{"intervalDays": 40}, {"startDate": "2027-01-18"}])
def test_new_dates_move_unstarted_job(admin_client, plan, body):
    update_plan(admin_client, plan, **body)

    assert get_plan_job(admin_client, plan.id)["scheduledAt"] == "2027-02-17T09:00:00Z"


def test_new_dates_do_not_move_started_job(
    admin_client, technician_client, plan, plan_job_id
):
    start_job(technician_client, plan_job_id)

    update_plan(admin_client, plan, intervalDays=40)

    assert get_plan_job(admin_client, plan.id)["scheduledAt"] == "2027-02-07T09:00:00Z"


def test_unchanged_dates_do_not_move_rescheduled_job(admin_client, plan, plan_job_id):
    admin_client.patch(
        f"/jobs/{plan_job_id}", json={"scheduledAt": "2027-02-09T14:00:00Z"}
    )

    update_plan(admin_client, plan, intervalDays=30, jobType="inspection")

    assert get_plan_job(admin_client, plan.id)["scheduledAt"] == "2027-02-09T14:00:00Z"


def test_new_interval_counts_from_last_closing_date(
    admin_client, technician_client, plan, plan_job_id, clock
):
    clock.time += timedelta(days=10)
    complete_visit(technician_client, plan_job_id)
    close_job(admin_client, plan_job_id)

    assert update_plan(admin_client, plan, intervalDays=7)["dueDate"] == "2027-01-25"


def test_latest_start_date_is_accepted(factory, admin_client):
    plan = factory.create_plan(start_date="2200-12-31")

    assert get_plan_job(admin_client, plan.id)["scheduledAt"] == "2201-01-30T09:00:00Z"


@pytest.mark.parametrize("body", [{"intervalDays": 365}, {"active": False}])
def test_update_sets_lift_due_date_to_earliest_active_plan(
    factory, admin_client, lift, plan, body
):
    factory.create_plan(lift.id, interval_days=90)

    update_plan(admin_client, plan, **body)

    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-04-08"


def test_deactivating_only_plan_keeps_lift_due_date(admin_client, lift, plan):
    update_plan(admin_client, plan, active=False)

    assert get_lift(admin_client, lift.id)["nextDueAt"] == "2027-02-07"


def test_deactivation_archives_unstarted_job(admin_client, plan):
    update_plan(admin_client, plan, active=False)

    assert list_unclosed_jobs(admin_client, plan.id) == []


def test_deletion_archives_unstarted_job(admin_client, plan):
    admin_client.delete(f"/plans/{plan.id}")

    assert list_unclosed_jobs(admin_client, plan.id) == []


def test_reactivation_creates_job(admin_client, plan):
    update_plan(admin_client, plan, active=False)

    assert (
        update_plan(admin_client, plan, active=True)["currentJobStatus"] == "scheduled"
    )


def test_started_job_remains_only_job_after_reactivation(
    admin_client, technician_client, plan, plan_job_id
):
    start_job(technician_client, plan_job_id)
    update_plan(admin_client, plan, active=False)

    update_plan(admin_client, plan, active=True)

    assert get_plan_job(admin_client, plan.id)["id"] == plan_job_id


def test_reactivation_with_deleted_template_returns_409(factory, admin_client):
    plan = factory.create_plan(active=False)
    admin_client.delete(f"/templates/{plan.template_id}")

    response = admin_client.patch(f"/plans/{plan.id}", json={"active": True})

    assert get_error(response) == (409, "template_deleted")


def test_new_assignee_receives_unassigned_job(factory, admin_client):
    plan = factory.create_plan()

    update_plan(admin_client, plan, assigneeUid=str(admin_client.user.id))

    job = get_plan_job(admin_client, plan.id)
    assert (job["assigneeName"], job["status"]) == ("Ruth Adeyemi", "scheduled")


def test_new_assignee_does_not_receive_assigned_job(admin_client, plan):
    update_plan(admin_client, plan, assigneeUid=str(admin_client.user.id))

    assert get_plan_job(admin_client, plan.id)["assigneeName"] == "Tom Okafor"


def test_create_plans_statement_count_is_constant(factory, count_statements):
    template = factory.create_template()

    def count_creation_statements(plan_count):
        # Only every second lift gets a new due date.
        due_dates = [None, date(2027, 1, 1)] * (plan_count // 2)
        requests = [
            PlanCreate(
                lift_id=factory.create_lift(next_due_at=next_due_at).id,
                template_id=template.id,
                interval_days=30,
                start_date="2027-01-08",
            )
            for next_due_at in due_dates
        ]
        return count_statements(
            lambda: factory.run_write(lambda context: create_plans(context, requests))
        )

    assert count_creation_statements(20) == count_creation_statements(2) > 0
