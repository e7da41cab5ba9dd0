from datetime import timedelta

import pytest

from sheave.models import Role
from tests.support.firm_factory import PASSWORD
from tests.support.responses import get_error


def post_sign_up(client, code, password=PASSWORD):
    return client.post("/auth/signup", json={"code": code, "password": password})


def test_sign_up_creates_user_with_invited_email_and_role(client, factory):
    _, code = factory.create_invitation(email="ruth@example.com", role=Role.ADMIN)

    user = post_sign_up(client, code).json()["user"]

    assert (user["email"], user["role"]) == ("ruth@example.com", "admin")


def test_sign_up_returns_valid_token(client, factory):
    _, code = factory.create_invitation()

    token = post_sign_up(client, code).json()["token"]

    response = client.get("/sync", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 200


@pytest.mark.parametrize(
    ("display_name", "expected_name"), [("Ewa Zielińska", "Ewa Zielińska"), ("", "ewa")]
)
def test_sign_up_sets_display_name(client, factory, display_name, expected_name):
    _, code = factory.create_invitation(
        email="ewa@example.com", display_name=display_name
    )

    assert post_sign_up(client, code).json()["user"]["displayName"] == expected_name


def test_sign_up_ignores_case_spaces_and_hyphens_in_code(client, factory):
    _, code = factory.create_invitation()

    assert post_sign_up(client, f" {code[:4]} - {code[4:]}".lower()).status_code == 201


def test_sign_up_rejects_unknown_code_with_spec_message(client):
    response = post_sign_up(client, "AAAAAAAA")

    assert response.json()["message"] == "Invitation invalid – ask your company."


def test_sign_up_rejects_used_code(client, factory):
    _, code = factory.create_invitation()
    post_sign_up(client, code)

    assert get_error(post_sign_up(client, code)) == (422, "invitation_invalid")


def test_sign_up_rejects_code_after_7_days(client, factory, clock):
    _, code = factory.create_invitation()
    clock.time += timedelta(days=7)

    assert get_error(post_sign_up(client, code)) == (422, "invitation_invalid")


def test_sign_up_rejects_revoked_code(client, factory, clock):
    invitation, code = factory.create_invitation()
    factory.update_record(invitation, revoked_at=clock.time)

    assert get_error(post_sign_up(client, code)) == (422, "invitation_invalid")


def test_sign_up_returns_409_when_email_has_account(
    client, factory, other_firm_factory
):
    _, code = factory.create_invitation(email="ewa@example.com")
    other_firm_factory.create_user(email="ewa@example.com")

    assert get_error(post_sign_up(client, code)) == (409, "email_taken")


@pytest.mark.parametrize(
    ("password_length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
def test_sign_up_limits_password_length(
    client, factory, password_length, expected_status
):
    _, code = factory.create_invitation()

    response = post_sign_up(client, code, "x" * password_length)

    assert response.status_code == expected_status


def test_sign_up_returns_429_after_20_invalid_codes(client):
    for _ in range(20):
        post_sign_up(client, "AAAAAAAA")

    assert get_error(post_sign_up(client, "AAAAAAAA")) == (429, "rate_limited")
