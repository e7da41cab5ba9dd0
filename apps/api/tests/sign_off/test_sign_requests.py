import asyncio
from uuid import uuid4

import pytest

from sheave.models import SignRequest
from tests.support.mail import get_html, get_text
from tests.support.responses import get_error
from tests.support.signing_steps import post_approval, post_sign_request
from tests.support.visit_steps import post_submission, pull_changes, put_result


@pytest.fixture
def send_link(technician_client, graded_job, contact):
    def post_request(client=technician_client, **values):
        return post_sign_request(client, graded_job.id, contact.id, **values)

    return post_request


@pytest.fixture
def sign_request(send_link, submitted_job):
    return send_link().raise_for_status().json()


def test_sign_request_is_pending_for_72_hours(sign_request):
    assert sign_request["state"] == "pending"
    assert sign_request["expiresAt"] == "2027-01-11T10:00:00Z"


def test_mail_goes_to_contact(sign_request, mailer):
    assert [message["To"] for message in mailer.messages] == ["priya.nair@example.com"]


@pytest.mark.parametrize("get_body", [get_text, get_html])
def test_mail_contains_signing_url(sign_request, mailer, get_body):
    assert sign_request["signingUrl"] in get_body(mailer.messages[0])


@pytest.mark.parametrize(
    ("lift_name", "expected_text"),
    [
        ("Lift\r\nBcc: eve@example.com", "Lift Bcc: eve@example.com"),
        ("Lift\u2028A", "Lift A"),
        ("=?utf-8?q?A=0ABcc:_eve?=", "= ?utf-8?q?A=0ABcc:_eve?="),
    ],
)
def test_subject_keeps_lift_name_on_one_line(
    factory,
    lift,
    technician_client,
    graded_job,
    send_link,
    mailer,
    lift_name,
    expected_text,
):
    factory.update_record(lift, name=lift_name)
    post_submission(technician_client, graded_job.id)

    send_link()

    assert (
        mailer.messages[0]["Subject"]
        == f"Please sign job sheet 1001: {expected_text}, Calder House"
    )


def test_token_is_not_stored(sign_request, factory):
    token = sign_request["signingUrl"].rpartition("/")[2]

    [record] = factory.list_records(SignRequest)

    assert token not in record.model_dump_json()


def test_failed_mail_reaches_phone_that_pulled_during_send(
    technician_client, submitted_job, send_link, mailer
):
    cursors = []

    async def pull_then_fail(message):
        response = await asyncio.to_thread(technician_client.get, "/sync")
        cursors.append(response.json()["cursor"])
        raise OSError("recipient refused")

    mailer.send_message = pull_then_fail

    send_link()

    [job] = pull_changes(technician_client, cursors[0])["jobs"]
    assert job["signRequest"]["mailState"] == "failed"


def test_new_request_expires_previous_one(sign_request, send_link, factory):
    send_link()

    states = {
        str(record.id): record.state for record in factory.list_records(SignRequest)
    }
    assert states[sign_request["id"]] == "expired"


def test_repeat_returns_same_signing_url(sign_request, send_link):
    response = send_link(id=sign_request["id"])

    assert response.json()["signingUrl"] == sign_request["signingUrl"]


def test_repeat_sends_no_second_mail(sign_request, send_link, mailer):
    send_link(id=sign_request["id"])

    assert len(mailer.messages) == 1


def test_repeat_succeeds_after_approval(client, sign_request, send_link):
    post_approval(client, sign_request["signingUrl"])

    assert send_link(id=sign_request["id"]).json()["state"] == "approved"


def test_repeat_is_refused_for_other_technician(sign_request, send_link, factory):
    response = send_link(factory.create_client(), id=sign_request["id"])

    assert get_error(response) == (409, "job_not_assigned")


def test_same_id_with_other_contact_is_refused(sign_request, send_link, factory, lift):
    other_contact = factory.create_contact(lift.building_id)

    response = send_link(id=sign_request["id"], contactId=str(other_contact.id))

    assert get_error(response) == (409, "id_conflict")


def test_admin_can_send_link(admin_client, submitted_job, send_link):
    assert send_link(admin_client).status_code == 201


def test_unsubmitted_job_is_refused(send_link):
    assert get_error(send_link()) == (409, "job_not_submitted")


def test_signed_job_is_refused(signed_job, send_link):
    assert get_error(send_link()) == (409, "job_signed")


def test_other_sheet_id_is_refused(submitted_job, send_link):
    assert get_error(send_link(sheetId=str(uuid4()))) == (409, "job_sheet_outdated")


def test_archived_contact_is_refused(submitted_job, send_link, factory, contact, clock):
    factory.update_record(contact, archived_at=clock.time)

    assert send_link().status_code == 404


def test_withdrawal_unlocks_checklist(technician_client, submitted_job):
    technician_client.post(f"/jobs/{submitted_job.id}/withdraw")

    assert put_result(technician_client, submitted_job.id).status_code == 200


def test_withdrawal_clears_submission(technician_client, sign_request):
    job = technician_client.post(f"/jobs/{sign_request['jobId']}/withdraw").json()

    assert (job["sheetId"], job["submittedAt"], job["signRequest"]) == (
        None,
        None,
        None,
    )


def test_repeated_withdrawal_succeeds(technician_client, submitted_job):
    path = f"/jobs/{submitted_job.id}/withdraw"
    technician_client.post(path)

    assert technician_client.post(path).status_code == 200


def test_withdrawal_refuses_signed_job(technician_client, signed_job):
    response = technician_client.post(f"/jobs/{signed_job.id}/withdraw")

    assert get_error(response) == (409, "job_signed")


def test_withdrawal_refuses_non_assignee(admin_client, submitted_job):
    response = admin_client.post(f"/jobs/{submitted_job.id}/withdraw")

    assert get_error(response) == (409, "job_not_assigned")


def test_sign_request_rejects_contact_of_other_building(
    factory, technician_client, submitted_job
):
    contact = factory.create_contact(factory.create_building().id)

    response = post_sign_request(technician_client, submitted_job.id, contact.id)

    assert get_error(response) == (422, "contact_not_in_building")
