import pytest

from sheave.models import Role
from tests.support.admin_steps import close_job
from tests.support.responses import get_error, get_item_values


def patch_user(client, user, **body):
    return client.patch(f"/users/{user.id}", json=body)


def test_list_users_searches_by_name(admin_client, technician_client):
    response = admin_client.get("/users?search=okaf")

    assert get_item_values(response, "displayName") == ["Tom Okafor"]


def test_day_job_count_uses_firm_time_zone(factory, admin_client, technician_client):
    for scheduled_at in (
        "2027-06-30T23:00:00Z",
        "2027-06-30T23:30:00Z",
        "2027-07-01T23:00:00Z",
    ):
        factory.create_job(technician_client.user, scheduled_at=scheduled_at)

    response = admin_client.get("/users?date=2027-07-01")

    assert get_item_values(response, "dayJobCount") == [0, 2]


def test_unclosed_job_count_excludes_closed_jobs(
    factory, admin_client, technician_client, signed_job
):
    factory.create_job(technician_client.user)
    close_job(admin_client, signed_job.id)

    assert get_item_values(admin_client.get("/users"), "unclosedJobCount") == [0, 1]


def test_promotion_applies_to_existing_session(admin_client, technician_client):
    patch_user(admin_client, technician_client.user, role="admin")

    assert technician_client.get("/users").status_code == 200


def test_deactivated_user_gets_403(admin_client, technician_client):
    patch_user(admin_client, technician_client.user, active=False)

    assert get_error(technician_client.get("/jobs")) == (403, "account_deactivated")


def test_deactivated_user_keeps_jobs(admin_client, technician_client, scheduled_job):
    response = patch_user(admin_client, technician_client.user, active=False)

    assert response.json()["unclosedJobCount"] == 1


def test_reactivation_revokes_earlier_sessions(admin_client, technician_client):
    patch_user(admin_client, technician_client.user, active=False)

    patch_user(admin_client, technician_client.user, active=True)

    assert get_error(technician_client.get("/jobs")) == (401, "session_expired")


def test_activating_active_user_keeps_sessions(admin_client, technician_client):
    patch_user(admin_client, technician_client.user, active=True).raise_for_status()

    assert technician_client.get("/jobs").status_code == 200


@pytest.mark.parametrize("body", [{"active": False}, {"role": "technician"}])
def test_last_active_admin_cannot_be_removed(factory, admin_client, body):
    factory.create_user(role=Role.ADMIN, active=False)

    response = patch_user(admin_client, admin_client.user, **body)

    assert get_error(response) == (409, "last_admin")
    assert admin_client.get("/users").status_code == 200


def test_admin_can_be_demoted_when_another_is_active(factory, admin_client):
    factory.create_user(role=Role.ADMIN)

    response = patch_user(admin_client, admin_client.user, role="technician")

    assert response.json()["role"] == "technician"
