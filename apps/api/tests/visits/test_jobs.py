import pytest

from sheave.models import Lift
from tests.support.responses import get_error, get_item_values
from tests.support.visit_steps import get_job, put_result


def test_list_jobs_shows_technician_only_own_jobs(
    factory, technician_client, scheduled_job
):
    factory.create_job(factory.create_user())

    response = technician_client.get("/jobs")

    assert get_item_values(response, "id") == [str(scheduled_job.id)]


def test_list_jobs_hides_other_assignee_from_technician(factory, scheduled_job):
    response = factory.create_client().get(
        f"/jobs?assignee={scheduled_job.assignee_uid}"
    )

    assert get_item_values(response, "id") == []


def test_list_jobs_with_assignee_me_filters_for_admin(
    factory, admin_client, scheduled_job
):
    own_job = factory.create_job(admin_client.user)

    response = admin_client.get("/jobs?assignee=me")

    assert get_item_values(response, "id") == [str(own_job.id)]


def test_get_job_includes_template_items(technician_client, scheduled_job):
    items = get_job(technician_client, scheduled_job.id)["template"]["items"]

    assert [item["text"] for item in items] == ["Alarm works", "Brake holds"]


def test_get_job_returns_404_for_other_technician(factory, scheduled_job):
    assert factory.create_client().get(f"/jobs/{scheduled_job.id}").status_code == 404


@pytest.mark.parametrize("scheduled_at", [None, "2027-01-09T09:00:00Z"])
def test_start_job_sets_status_in_progress(factory, technician_client, scheduled_at):
    job = factory.create_job(technician_client.user, scheduled_at=scheduled_at)

    response = technician_client.post(f"/jobs/{job.id}/start")

    assert response.json()["status"] == "in_progress"


@pytest.mark.parametrize(
    ("device_time", "expected_time"),
    [
        ("2027-01-08T09:30:00+01:00", "2027-01-08T08:30:00Z"),
        ("2027-01-09T10:00:00Z", "2027-01-08T10:00:00Z"),
    ],
)
def test_start_job_caps_device_time_at_server_time(
    technician_client, scheduled_job, device_time, expected_time
):
    response = technician_client.post(
        f"/jobs/{scheduled_job.id}/start", json={"startedAt": device_time}
    )

    assert response.json()["startedAt"] == expected_time


def test_start_job_repeat_succeeds_after_signing(technician_client, signed_job):
    response = technician_client.post(f"/jobs/{signed_job.id}/start")

    assert response.json()["status"] == "signed"


def test_start_job_returns_409_for_non_assignee(admin_client, scheduled_job):
    response = admin_client.post(f"/jobs/{scheduled_job.id}/start")

    assert get_error(response) == (409, "job_not_assigned")


def test_work_from_assignee_restores_archived_job(
    factory, technician_client, started_job, clock
):
    factory.update_record(started_job, archived_at=clock.time)

    put_result(technician_client, started_job.id)

    assert get_job(technician_client, started_job.id)["status"] == "in_progress"


def test_restored_job_restores_archived_lift(
    factory, technician_client, lift, started_job, clock
):
    factory.update_record(started_job, archived_at=clock.time)
    factory.update_record(lift, archived_at=clock.time)

    put_result(technician_client, started_job.id)

    assert [lift.archived_at for lift in factory.list_records(Lift)] == [None]
