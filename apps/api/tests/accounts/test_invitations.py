from datetime import timedelta

import pytest

from tests.support.firm_factory import PASSWORD
from tests.support.mail import get_html, get_text
from tests.support.responses import get_error, get_item_values


def post_invitation(client, **values):
    body = {"email": "ewa@example.com", "role": "technician"} | values
    return client.post("/invitations", json=body)


def redeem_invitation(client, invitation):
    body = {"code": invitation["code"], "password": PASSWORD}
    return client.post("/auth/signup", json=body)


@pytest.fixture
def invitation(admin_client):
    return post_invitation(admin_client).raise_for_status().json()


def test_returned_code_creates_account_with_invited_values(client, admin_client):
    invitation = post_invitation(admin_client, role="admin", displayName="Ewa Z").json()

    user = redeem_invitation(client, invitation).json()["user"]

    assert (user["role"], user["displayName"]) == ("admin", "Ewa Z")


@pytest.mark.parametrize("get_body", [get_text, get_html])
def test_mail_contains_code(invitation, mailer, get_body):
    [message] = mailer.messages

    assert invitation["code"] in get_body(message).replace("-", "")


def test_mail_encodes_international_domain_as_ascii(admin_client, mailer):
    post_invitation(admin_client, email="ewa@bücher.example.com")

    assert mailer.messages[0]["To"] == "ewa@xn--bcher-kva.example.com"


@pytest.mark.parametrize(
    ("error", "expected_state"), [(None, "sent"), (OSError("refused"), "failed")]
)
def test_list_shows_mail_state(admin_client, mailer, error, expected_state):
    mailer.error = error

    post_invitation(admin_client)

    response = admin_client.get("/invitations")

    assert get_item_values(response, "mailState") == [expected_state]


@pytest.mark.parametrize(
    ("day_count", "expected_state"), [(6, "pending"), (7, "expired")]
)
def test_list_computes_state_from_clock(
    admin_client, invitation, clock, day_count, expected_state
):
    clock.time += timedelta(days=day_count)

    response = admin_client.get("/invitations")

    assert get_item_values(response, "state") == [expected_state]


def test_list_omits_code(admin_client, invitation):
    [item] = admin_client.get("/invitations").json()["items"]

    assert "code" not in item


def test_list_omits_used_invitation(client, admin_client, invitation):
    redeem_invitation(client, invitation)

    assert get_item_values(admin_client.get("/invitations"), "id") == []


def test_repeat_returns_same_code(admin_client, invitation):
    response = post_invitation(admin_client, id=invitation["id"])

    assert response.json()["code"] == invitation["code"]


def test_repeat_sends_no_second_mail(admin_client, invitation, mailer):
    post_invitation(admin_client, id=invitation["id"])

    assert len(mailer.messages) == 1


def test_repeat_after_resend_returns_usable_code(client, admin_client, invitation):
    admin_client.post(f"/invitations/{invitation['id']}/resend")

    repeated = post_invitation(admin_client, id=invitation["id"]).json()

    assert redeem_invitation(client, repeated).status_code == 201


def test_retry_with_corrected_email_updates_invitation(admin_client, invitation):
    post_invitation(admin_client, id=invitation["id"], email="eva@example.com")

    response = admin_client.get("/invitations")

    assert get_item_values(response, "email") == ["eva@example.com"]


def test_retry_with_corrected_email_invalidates_first_code(
    client, admin_client, invitation
):
    post_invitation(admin_client, id=invitation["id"], email="eva@example.com")

    assert redeem_invitation(client, invitation).status_code == 422


def test_second_invitation_to_same_address_revokes_first(
    client, admin_client, invitation
):
    post_invitation(admin_client)

    assert redeem_invitation(client, invitation).status_code == 422


def test_address_with_account_in_firm_is_refused(admin_client, factory):
    factory.create_user(email="ewa@example.com")

    response = post_invitation(admin_client, email="EWA@example.com")

    assert get_error(response) == (409, "email_taken")


def test_account_in_other_firm_is_not_revealed(admin_client, other_firm_factory):
    other_firm_factory.create_user(email="ewa@example.com")

    assert post_invitation(admin_client).status_code == 201


def test_resend_invalidates_previous_code(client, admin_client, invitation):
    admin_client.post(f"/invitations/{invitation['id']}/resend")

    assert redeem_invitation(client, invitation).status_code == 422


def test_resend_renews_expired_invitation(client, admin_client, invitation, clock):
    clock.time += timedelta(days=8)

    resent = admin_client.post(f"/invitations/{invitation['id']}/resend").json()

    assert redeem_invitation(client, resent).status_code == 201


def test_resend_refuses_revoked_invitation(admin_client, invitation):
    admin_client.delete(f"/invitations/{invitation['id']}")

    response = admin_client.post(f"/invitations/{invitation['id']}/resend")

    assert get_error(response) == (409, "invitation_revoked")


def test_revoke_invalidates_code(client, admin_client, invitation):
    admin_client.delete(f"/invitations/{invitation['id']}")

    assert redeem_invitation(client, invitation).status_code == 422


def test_repeated_revoke_succeeds(admin_client, invitation):
    admin_client.delete(f"/invitations/{invitation['id']}")

    response = admin_client.delete(f"/invitations/{invitation['id']}")

    assert response.json() == {"id": invitation["id"]}


def test_revoke_refuses_used_invitation(client, admin_client, invitation):
    redeem_invitation(client, invitation)

    response = admin_client.delete(f"/invitations/{invitation['id']}")

    assert get_error(response) == (409, "invitation_used")


def test_get_invitation_reports_use(client, admin_client, invitation):
    redeem_invitation(client, invitation)

    response = admin_client.get(f"/invitations/{invitation['id']}")

    assert response.json()["state"] == "used"


def test_get_invitation_reports_revocation(admin_client, invitation):
    admin_client.delete(f"/invitations/{invitation['id']}")

    response = admin_client.get(f"/invitations/{invitation['id']}")

    assert response.json()["state"] == "revoked"
