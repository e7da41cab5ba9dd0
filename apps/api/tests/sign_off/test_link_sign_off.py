from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from sheave.models import SignRequest
from sheave.signing.page_router import get_pending_sign_request
from tests.support.images import create_blank_png
from tests.support.responses import get_error
from tests.support.signing_steps import post_approval, post_decline
from tests.support.visit_steps import get_job, post_submission, pull_changes


@pytest.fixture
def fetch_job(technician_client, submitted_job):
    return lambda: get_job(technician_client, submitted_job.id)


def test_approval_signs_job(client, signing_path, fetch_job):
    post_approval(client, signing_path)

    job = fetch_job()
    assert (job["status"], job["signRequest"]["state"]) == ("signed", "approved")


def test_approval_records_signer_and_method(client, signing_path, fetch_job):
    post_approval(client, signing_path, signer_name="王小明")

    signature = fetch_job()["signature"]
    assert (signature["signerName"], signature["method"]) == ("王小明", "link")


def test_approval_redirects_to_confirmation(client, signing_path):
    assert "Job sheet signed" in post_approval(client, signing_path).text


def test_confirmation_expires_with_link(client, signing_path, clock):
    confirmation_url = post_approval(client, signing_path).url
    clock.time += timedelta(hours=73)

    assert client.get(confirmation_url).status_code == 410


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"content": create_blank_png()}, "signature_blank"),
        ({"content": b"not an image"}, "image_invalid"),
        ({"signer_name": "  "}, "invalid_input"),
    ],
)
def test_invalid_approval_is_refused(client, signing_path, values, expected_code):
    response = post_approval(client, signing_path, **values)

    assert get_error(response) == (422, expected_code)


def test_invalid_approval_leaves_link_usable(client, signing_path):
    post_approval(client, signing_path, create_blank_png())

    assert post_approval(client, signing_path).status_code == 200


def test_decline_unlocks_job(client, signing_path, fetch_job):
    post_decline(client, signing_path)

    job = fetch_job()
    assert (job["status"], job["sheetId"], job["submittedAt"]) == (
        "in_progress",
        None,
        None,
    )


def test_decline_reason_reaches_phone_on_next_pull(
    client, technician_client, signing_path
):
    cursor = pull_changes(technician_client)["cursor"]

    post_decline(client, signing_path, "Wrong lift.")

    [job] = pull_changes(technician_client, cursor)["jobs"]
    assert job["signRequest"]["declineReason"] == "Wrong lift."


def test_decline_redirects_to_confirmation(client, signing_path):
    assert "Job sheet declined" in post_decline(client, signing_path).text


def test_declined_request_survives_withdrawal(
    client, technician_client, submitted_job, signing_path
):
    post_decline(client, signing_path)

    job = technician_client.post(f"/jobs/{submitted_job.id}/withdraw").json()

    assert job["signRequest"]["state"] == "declined"


def test_next_submission_clears_declined_request(
    client, technician_client, submitted_job, signing_path
):
    post_decline(client, signing_path)

    job = post_submission(technician_client, submitted_job.id).json()

    assert job["signRequest"] is None


@pytest.mark.parametrize(
    "reason", ["", " \r\n ", "x" * 4001], ids=["empty", "blank", "long"]
)
def test_decline_refuses_invalid_reason(client, signing_path, reason):
    response = post_decline(client, signing_path, reason)

    assert get_error(response) == (422, "invalid_input")


def test_decline_counts_line_break_as_one_character(client, signing_path):
    reason = "x" * 3998 + "\r\nx"

    assert post_decline(client, signing_path, reason).status_code == 200


@pytest.mark.parametrize("post_first", [post_approval, post_decline])
@pytest.mark.parametrize("post_second", [post_approval, post_decline])
def test_link_is_single_use(client, signing_path, post_first, post_second):
    post_first(client, signing_path)

    assert "This link has already been used" in post_second(client, signing_path).text


def test_only_one_concurrent_answer_is_accepted(client, signing_path):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(post_answer, client, signing_path)
            for post_answer in [post_approval, post_decline] * 2
        ]

    status_codes = sorted(future.result().status_code for future in futures)
    assert status_codes == [200, 410, 410, 410]


@pytest.mark.parametrize("post_answer", [post_approval, post_decline])
def test_answer_that_loses_race_for_lock_gets_used_link_page(
    client, factory, signing_path, monkeypatch, post_answer
):
    [stale_request] = factory.list_records(SignRequest)
    post_decline(client, signing_path)
    monkeypatch.setitem(
        client.app.dependency_overrides, get_pending_sign_request, lambda: stale_request
    )

    assert "This link has already been used" in post_answer(client, signing_path).text


@pytest.mark.parametrize("post_answer", [post_approval, post_decline])
def test_answer_on_expired_link_leaves_job_unchanged(
    client, signing_path, fetch_job, clock, post_answer
):
    clock.time += timedelta(hours=73)
    expected_job = fetch_job()

    post_answer(client, signing_path)

    assert fetch_job() == expected_job
