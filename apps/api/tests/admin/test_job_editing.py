import pytest

from sheave.models import SignRequest
from tests.support.admin_steps import close_job, get_plan_job
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import get_job, pull_changes, start_job


def update_job(client, job, **body):
    return client.patch(f"/jobs/{job.id}", json=body).raise_for_status().json()


def assign_to_self(client, job):
    return update_job(client, job, assigneeUid=str(client.user.id))


def list_link_states(factory):
    return [sign_request.state for sign_request in factory.list_records(SignRequest)]


def test_assigning_dated_job_schedules_it(factory, admin_client):
    assert assign_to_self(admin_client, factory.create_job())["status"] == "scheduled"


@pytest.mark.parametrize("body", [{"assigneeUid": None}, {"scheduledAt": None}])
def test_clearing_assignee_or_date_reopens_job(admin_client, scheduled_job, body):
    assert update_job(admin_client, scheduled_job, **body)["status"] == "open"


def test_assigning_deactivated_user_returns_409(factory, admin_client, scheduled_job):
    body = {"assigneeUid": str(factory.create_user(active=False).id)}

    response = admin_client.patch(f"/jobs/{scheduled_job.id}", json=body)

    assert get_error(response) == (409, "assignee_deactivated")


def test_reassignment_removes_job_from_former_assignee(
    admin_client, technician_client, scheduled_job
):
    cursor = pull_changes(technician_client)["cursor"]

    assign_to_self(admin_client, scheduled_job)

    changes = pull_changes(technician_client, cursor)
    assert changes["removed"]["jobs"] == [str(scheduled_job.id)]


def test_reassignment_keeps_progress(admin_client, graded_job):
    job = assign_to_self(admin_client, graded_job)

    assert (job["status"], len(job["results"])) == ("in_progress", 2)


def test_reassignment_withdraws_sheet(admin_client, submitted_job):
    job = assign_to_self(admin_client, submitted_job)

    assert (job["sheetId"], job["submittedAt"]) == (None, None)


def test_reassignment_expires_link(factory, admin_client, job_with_link):
    assign_to_self(admin_client, job_with_link)

    assert list_link_states(factory) == ["expired"]


def test_unchanged_assignee_keeps_link(factory, admin_client, job_with_link):
    update_job(admin_client, job_with_link, assigneeUid=str(job_with_link.assignee_uid))

    assert list_link_states(factory) == ["pending"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_signed_job_is_locked(admin_client, signed_job, method):
    response = admin_client.request(method, f"/jobs/{signed_job.id}", json={})

    assert get_error(response) == (409, "job_signed")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_closed_job_is_locked(admin_client, signed_job, method):
    close_job(admin_client, signed_job.id)

    response = admin_client.request(method, f"/jobs/{signed_job.id}", json={})

    assert get_error(response) == (409, "job_closed")


def test_deletion_expires_link(factory, admin_client, job_with_link):
    admin_client.delete(f"/jobs/{job_with_link.id}")

    assert list_link_states(factory) == ["expired"]


def test_deleting_plan_job_requires_replacement_date(admin_client, plan_job_id):
    response = admin_client.delete(f"/jobs/{plan_job_id}")

    assert get_error(response) == (422, "replacement_date_required")


def test_repeated_deletion_creates_one_replacement(admin_client, plan, plan_job_id):
    for _ in range(2):
        admin_client.delete(f"/jobs/{plan_job_id}?replacementDate=2027-02-15")

    assert get_plan_job(admin_client, plan.id)["scheduledAt"] == "2027-02-15T09:00:00Z"


def test_work_restores_deleted_job_without_plan(
    admin_client, technician_client, plan_job_id
):
    admin_client.delete(f"/jobs/{plan_job_id}?replacementDate=2027-02-15")

    start_job(technician_client, plan_job_id)

    assert get_job(admin_client, plan_job_id)["planId"] is None


def test_bulk_assign_skips_only_locked_job(factory, admin_client, signed_job):
    open_job = factory.create_job()
    body = {
        "jobIds": [str(signed_job.id), str(open_job.id)],
        "assigneeUid": str(admin_client.user.id),
    }

    admin_client.post("/jobs/bulk-assign", json=body)

    response = admin_client.get("/jobs?assignee=me")
    assert get_item_values(response, "id") == [str(open_job.id)]
