import socket
from concurrent.futures import wait
from dataclasses import replace
from email.message import EmailMessage

import pytest
from pydantic import SecretStr

from sheave.adapters.mailer import SmtpMailer
from tests.support.mail import get_inline_images, get_link_path, get_text
from tests.support.signing_steps import post_sign_request
from tests.support.smtp_server import REFUSED_ADDRESS, SMTP_PASSWORD, run_smtp_server
from tests.support.visit_steps import (
    get_job,
    post_photo,
    post_signature,
    post_submission,
)


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server(tmp_path) as server:
        yield server


@pytest.fixture
def connect_mailer(client, settings, smtp_server):
    def replace_mailer(**values):
        defaults = {"smtp_port": smtp_server.port, "smtp_security": "none"}
        mailer = SmtpMailer(settings.model_copy(update=defaults | values))
        client.app.state.services = replace(client.app.state.services, mailer=mailer)

    return replace_mailer


@pytest.fixture
def send_link(technician_client, graded_job, contact):
    """Submit the job and send its link, then return the recorded mail state."""

    def submit_and_send():
        post_submission(technician_client, graded_job.id)
        post_sign_request(technician_client, graded_job.id, contact.id)
        return get_job(technician_client, graded_job.id)["signRequest"]["mailState"]

    return submit_and_send


def test_delivered_link_opens_signing_page(
    client, smtp_server, connect_mailer, send_link
):
    connect_mailer()

    send_link()

    [message] = smtp_server.read_messages()
    assert "Your signature" in client.get(get_link_path(message)).text


def test_non_latin_text_survives_delivery(
    factory, lift, contact, smtp_server, connect_mailer, send_link
):
    factory.update_record(lift, name="House, лифт 二号 Пассажирский")
    factory.update_record(contact, name="王小明")
    connect_mailer()

    send_link()

    [message] = smtp_server.read_messages()
    assert (
        message["Subject"]
        == "Please sign job sheet 1001: House, лифт 二号 Пассажирский, Calder House"
    )
    assert "Hello 王小明," in get_text(message)


def test_signature_image_survives_delivery(
    technician_client, submitted_job, contact, smtp_server, connect_mailer
):
    connect_mailer()

    post_signature(technician_client, submitted_job.id, contactId=str(contact.id))

    [message] = smtp_server.read_messages()
    [image] = get_inline_images(message)
    assert image.get_content().startswith(b"\x89PNG")


def test_refused_recipient_sets_mail_state_failed(
    factory, contact, connect_mailer, send_link
):
    factory.update_record(contact, email=REFUSED_ADDRESS)
    connect_mailer()

    assert send_link() == "failed"


def test_resend_after_refusal_sets_mail_state_sent(
    factory, contact, connect_mailer, send_link
):
    factory.update_record(contact, email=REFUSED_ADDRESS)
    connect_mailer()
    send_link()
    factory.update_record(contact, email="priya.nair@example.com")

    assert send_link() == "sent"


@pytest.mark.parametrize(
    ("password", "expected_state"), [(SMTP_PASSWORD, "sent"), ("wrong", "failed")]
)
def test_mailer_logs_in_with_configured_password(
    connect_mailer, send_link, password, expected_state
):
    connect_mailer(smtp_username="sheave", smtp_password=SecretStr(password))

    assert send_link() == expected_state


def test_starttls_rejects_untrusted_certificate(connect_mailer, send_link, caplog):
    connect_mailer(smtp_security="starttls")

    assert send_link() == "failed"
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


def test_starttls_delivers_with_trusted_certificate(
    smtp_server, connect_mailer, send_link, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(smtp_server.certificate_path))
    connect_mailer(
        smtp_security="starttls",
        smtp_username="sheave",
        smtp_password=SecretStr(SMTP_PASSWORD),
    )

    send_link()

    [message] = smtp_server.read_messages()
    assert message["To"] == "priya.nair@example.com"


def test_stalled_smtp_server_does_not_block_uploads(
    client, settings, technician_client, started_job
):
    with socket.create_server(("127.0.0.1", 0)) as stalled_server:
        _, port = stalled_server.getsockname()
        mailer = SmtpMailer(settings.model_copy(update={"smtp_port": port}))
        # More than the 32 threads that asyncio's default executor can have.
        sends = [
            client.portal.start_task_soon(mailer.send_message, EmailMessage())
            for _ in range(40)
        ]

        post_photo(technician_client, started_job.id).raise_for_status()

        assert not any(send.done() for send in sends)
    wait(sends)
