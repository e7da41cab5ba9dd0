import re
from functools import partial

import pytest

from tests.support.mail import get_html, get_inline_images, get_text
from tests.support.signing_steps import create_signing_path, post_approval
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


def test_device_signature_mails_copy_to_contact(sign_on_device, mailer):
    sign_on_device()

    [message] = mailer.messages
    assert message["To"] == "priya.nair@example.com"
    assert message["Subject"] == "Signed job sheet 1001: Passenger Lift 2, Calder House"


def test_approval_mails_copy(client, technician_client, submitted_job, contact, mailer):
    signing_path = create_signing_path(technician_client, submitted_job.id, contact.id)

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
    assert [content_types[f"<{id}>"] for id in content_ids] == [
        "image/jpeg",
        "image/png",
    ]


def test_plain_text_copy_lists_results_by_section(sign_on_device, mailer):
    sign_on_device()

    assert "Machine room\n- PASS: Brake holds" in get_text(mailer.messages[0])


def test_mail_failure_leaves_job_signed(
    technician_client, graded_job, sign_on_device, mailer
):
    mailer.error = OSError("recipient refused")

    sign_on_device()

    assert get_job(technician_client, graded_job.id)["status"] == "signed"
