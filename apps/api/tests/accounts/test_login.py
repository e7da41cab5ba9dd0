import asyncio
from datetime import timedelta

import jwt
import pytest

from sheave.auth import service
from tests.support.firm_factory import PASSWORD
from tests.support.responses import get_error
from tests.support.visit_steps import pull_changes


@pytest.fixture
def user(factory):
    return factory.create_user(email="tom@example.com")


def post_login(client, email="tom@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def exhaust_login_attempts(client):
    for _ in range(10):
        post_login(client, password="incorrect password")


def test_login_ignores_case_and_whitespace_in_email(client, user):
    response = post_login(client, email=" Tom@Example.com ")

    assert response.json()["user"]["uid"] == str(user.id)


@pytest.mark.parametrize(
    "values", [{"password": "incorrect"}, {"email": "unknown@example.com"}]
)
def test_login_returns_401_for_invalid_credentials(client, user, values):
    assert get_error(post_login(client, **values)) == (401, "invalid_credentials")


def test_login_returns_403_for_deactivated_user(client, factory, user):
    factory.update_record(user, active=False)

    assert get_error(post_login(client)) == (403, "account_deactivated")


def test_login_returns_429_with_retry_after_after_10_failures(client, user):
    exhaust_login_attempts(client)

    response = post_login(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_login_rate_limit_ends_after_15_minutes(client, user, clock):
    exhaust_login_attempts(client)
    clock.time += timedelta(minutes=15)

    assert post_login(client).status_code == 200


def test_login_rate_limit_does_not_block_other_user_at_same_address(
    client, factory, user
):
    factory.create_user(email="ewa@example.com")
    exhaust_login_attempts(client)

    assert post_login(client, email="ewa@example.com").status_code == 200


def test_successful_logins_do_not_count_towards_rate_limit(client, user):
    assert {post_login(client).status_code for _ in range(11)} == {200}


def test_token_signed_with_other_secret_returns_401(technician_client):
    claims = jwt.decode(technician_client.token, options={"verify_signature": False})
    technician_client.token = jwt.encode(claims, "x" * 32)

    assert get_error(technician_client.get("/sync")) == (401, "session_expired")


def test_session_expires_after_30_days(technician_client, clock):
    clock.time += timedelta(days=30)

    assert get_error(technician_client.get("/sync")) == (401, "session_expired")


def test_logout_revokes_session(technician_client):
    technician_client.post("/auth/logout")

    assert technician_client.get("/sync").status_code == 401


def test_logout_keeps_other_sessions_of_user(factory, technician_client):
    second_client = factory.create_client(technician_client.user)

    technician_client.post("/auth/logout")

    assert second_client.get("/sync").status_code == 200


def test_update_profile_changes_display_name(technician_client):
    technician_client.patch("/users/me", json={"displayName": " Thomas Okafor "})

    assert pull_changes(technician_client)["user"]["displayName"] == "Thomas Okafor"


def test_login_fails_when_password_is_reset_during_verification(
    client, factory, user, monkeypatch
):
    async def verify_during_reset(password, password_hash):
        await asyncio.to_thread(factory.update_record, user, password_hash="new hash")
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_reset)

    response = client.post(
        "/auth/login", json={"email": user.email, "password": PASSWORD}
    )

    assert get_error(response) == (401, "invalid_credentials")
