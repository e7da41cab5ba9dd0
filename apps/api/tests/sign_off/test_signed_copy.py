import re
from dataclasses import replace
from datetime import timedelta
from functools import partial

import pytest
from fastapi.testclient import TestClient

from sheave.mail import outbox
from sheave.main import create_app
from sheave.scheduled_tasks import scheduler
from sheave.services import create_services
from sheave.signing.mails import send_due_signed_copies
from tests.support.mail import get_html, get_inline_images, get_text
from tests.support.polling import wait_until
from tests.support.signing_steps import post_approval
from tests.support.storage_faults import fail_storage
from tests.support.visit_steps import (
    get_job,
    post_photo,
    post_signature,
    post_submission,
)


@pytest.fixture
def sign_on_device(technician_client, graded_job, contact):
    post_photo(technician_client, graded_job.id)
    post_submission(technician_client, graded_job.id)
    return partial(
        post_signature, technician_client, graded_job.id, contactId=str(contact.id)
    )


@pytest.fixture
def unsent_copy(sign_on_device, mailer):
    """A copy whose first attempt met an SMTP outage, which has ended."""
    mailer.error = OSError("connection refused")
    sign_on_device().raise_for_status()
    mailer.error = None


@pytest.fixture
def run_retries(client, clock):
    def advance_clock_and_retry():
        clock.time += timedelta(hours=1)
        state = client.app.state
        client.portal.call(send_due_signed_copies, state.settings, state.services)

    return advance_clock_and_retry


def test_device_signature_mails_copy_to_contact(sign_on_device, mailer):
    sign_on_device()

    [message] = mailer.messages
    assert message["To"] == "priya.nair@example.com"
    assert message["Subject"] == "Signed job sheet 1001: Passenger Lift 2, Calder House"


def test_approval_mails_copy(client, signing_path, mailer):

    post_approval(client, signing_path)

    [_, signed_copy] = mailer.messages
    assert "Signed by link, 8 Jan 2027 at 10:00" in get_html(signed_copy)


def test_repeated_signature_mails_one_copy(sign_on_device, mailer):
    signature = sign_on_device().json()

    sign_on_device(id=signature["id"])

    assert len(mailer.messages) == 1


def test_signature_without_contact_mails_nothing(signed_job, mailer):
    assert mailer.messages == []


def test_copy_shows_thumbnail_and_signature_inline(sign_on_device, mailer):
    sign_on_device()

    [message] = mailer.messages
    content_types = {
        image["Content-ID"]: image.get_content_type()
        for image in get_inline_images(message)
    }
    content_ids = re.findall(r'src="cid:([^"]+)"', get_html(message))
    shown_types = sorted(content_types[f"<{id}>"] for id in content_ids)
    assert shown_types == ["image/jpeg", "image/png"]


def test_plain_text_copy_lists_results_by_section(sign_on_device, mailer):
    sign_on_device()

    assert "Machine room\n- PASS: Brake holds" in get_text(mailer.messages[0])


def test_mail_failure_leaves_job_signed(
    technician_client, graded_job, sign_on_device, mailer
):
    mailer.error = OSError("recipient refused")

    sign_on_device()

    assert get_job(technician_client, graded_job.id)["status"] == "signed"


def test_copy_is_sent_once_after_smtp_outage(unsent_copy, run_retries, mailer):
    run_retries()
    run_retries()

    assert [message["To"] for message in mailer.messages] == ["priya.nair@example.com"]


def test_copy_is_sent_after_storage_outage(client, unsent_copy, run_retries, mailer):
    with fail_storage(client, "read_file"):
        run_retries()

    run_retries()

    [message] = mailer.messages
    assert len(get_inline_images(message)) == 2


def test_retry_uses_corrected_address(
    factory, contact, unsent_copy, run_retries, mailer
):
    factory.update_record(contact, email="priya@example.com")

    run_retries()

    assert mailer.messages[0]["To"] == "priya@example.com"


def test_copy_is_dropped_after_last_attempt(
    unsent_copy, run_retries, mailer, monkeypatch, caplog
):
    monkeypatch.setattr(outbox, "MAX_ATTEMPTS", 2)
    mailer.error = OSError("no such mailbox")
    run_retries()
    mailer.error = None

    run_retries()

    assert mailer.messages == []
    assert "mail dropped after 2 attempts" in caplog.text


def test_restarted_app_sends_copy(
    client, settings, unsent_copy, mailer, clock, monkeypatch
):
    monkeypatch.setattr(scheduler, "INTERVAL_SECONDS", 0.2)
    clock.time += timedelta(minutes=1)
    services = replace(
        create_services(settings),
        clock=clock,
        mailer=mailer,
        storage=client.app.state.services.storage,
    )

    with TestClient(create_app(settings, services)):
        wait_until(lambda: mailer.messages)

    assert len(mailer.messages) == 1
