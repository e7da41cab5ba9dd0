from datetime import timedelta

import pytest

from tests.support.firm_factory import PASSWORD
from tests.support.mail import get_link_path
from tests.support.responses import get_error

EMAIL = "tom@example.com"
NEW_PASSWORD = "a new long password"


def request_reset(client, email=EMAIL):
    return client.post("/auth/forgot", json={"email": email})


def post_reset(client, reset_path, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    return client.post(
        reset_path, data={"password": password, "confirmation": confirmation}
    )


def post_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", json=body)


def get_login_status(client, password):
    body = {"email": EMAIL, "password": password}
    return client.post("/auth/login", json=body).status_code


@pytest.fixture
def user_client(factory):
    return factory.create_client(email=EMAIL)


@pytest.fixture
def reset_path(client, user_client, mailer):
    request_reset(client)
    return get_link_path(mailer.messages[0])


def test_reset_request_answers_alike_for_unknown_address(client, factory):
    unknown = request_reset(client)
    factory.create_user(email=EMAIL)

    known = request_reset(client)

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_reset_request_mails_nothing_to_deactivated_user(client, factory, mailer):
    factory.create_user(email=EMAIL, active=False)

    request_reset(client).raise_for_status()

    assert mailer.messages == []


@pytest.mark.parametrize(
    ("email", "expected_status"), [(EMAIL, 429), ("ewa@example.com", 202)]
)
def test_reset_requests_are_limited_per_account(client, email, expected_status):
    for _ in range(5):
        request_reset(client)

    assert request_reset(client, email).status_code == expected_status


@pytest.mark.parametrize(
    ("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)]
)
def test_reset_replaces_password(client, reset_path, password, expected_status):
    post_reset(client, reset_path)

    assert get_login_status(client, password) == expected_status


def test_reset_revokes_sessions(client, user_client, reset_path):
    post_reset(client, reset_path)

    assert get_error(user_client.get("/sync")) == (401, "session_expired")


def test_reset_publishes_event_for_user(client, user_client, reset_path):
    user = user_client.user
    events = []

    with client.app.state.services.event_bus.subscribe(user.firm_id, events.append):
        post_reset(client, reset_path)

    assert [event.user_ids for event in events] == [{user.id}]


def test_reset_clears_login_rate_limit(client, reset_path):
    for _ in range(10):
        get_login_status(client, "wrong password")

    post_reset(client, reset_path)

    assert get_login_status(client, NEW_PASSWORD) == 200


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_opening_reset_link_leaves_it_usable(client, reset_path, method):
    client.request(method, reset_path).raise_for_status()

    assert "Password changed" in post_reset(client, reset_path).text


def test_reset_link_is_single_use(client, reset_path):
    post_reset(client, reset_path)

    assert post_reset(client, reset_path).status_code == 410


@pytest.mark.parametrize(("minute_count", "expected_status"), [(59, 200), (60, 410)])
def test_reset_link_expires_after_one_hour(
    client, reset_path, clock, minute_count, expected_status
):
    clock.time += timedelta(minutes=minute_count)

    assert post_reset(client, reset_path).status_code == expected_status


def test_reset_link_is_refused_after_deactivation(
    client, factory, user_client, reset_path
):
    factory.update_record(user_client.user, active=False)

    assert post_reset(client, reset_path).status_code == 410


@pytest.mark.parametrize(
    ("password_length", "expected_text"),
    [
        (7, "Use at least 8 characters."),
        (129, "Use at most 128 characters."),
        (8, "The two passwords are not the same."),
    ],
)
def test_reset_form_explains_invalid_password(
    client, reset_path, password_length, expected_text
):
    assert expected_text in post_reset(client, reset_path, "x" * password_length).text


def test_change_replaces_password(client, user_client):
    post_change(user_client)

    assert get_login_status(client, NEW_PASSWORD) == 200


def test_change_keeps_current_session(user_client):
    post_change(user_client).raise_for_status()

    assert user_client.get("/sync").status_code == 200


def test_change_revokes_other_sessions(factory, user_client):
    other_client = factory.create_client(user_client.user)

    post_change(user_client)

    assert other_client.get("/sync").status_code == 401


def test_change_revokes_reset_links(client, user_client, reset_path):
    post_change(user_client)

    assert client.get(reset_path).status_code == 410


def test_change_returns_422_for_wrong_current_password(user_client):
    assert get_error(post_change(user_client, "wrong")) == (422, "password_incorrect")


def test_change_refuses_short_password(user_client):
    response = post_change(user_client, new_password="short")

    assert get_error(response) == (422, "invalid_input")


def test_change_returns_429_after_10_wrong_passwords(user_client):
    for _ in range(10):
        post_change(user_client, "wrong")

    assert get_error(post_change(user_client)) == (429, "rate_limited")
