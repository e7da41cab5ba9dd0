"""The outcome of a send is stored even if the first write after it fails."""

from unittest.mock import AsyncMock

import asyncpg
import pytest

from sheave import transient_errors
from sheave.models import Invitation, SafetyAlert, SignRequest
from tests.support.database_faults import listen_to_engine, shorten_lock_timeout
from tests.support.signing_steps import post_sign_request
from tests.support.visit_steps import post_submission


@pytest.fixture(autouse=True)
def immediate_retries(monkeypatch):
    monkeypatch.setattr(transient_errors, "RETRY_DELAY_SECONDS", 0)


@pytest.fixture
def lock_timeout_after_send(client, database_url, mailer):
    """Lock the firm during a send, as an import does, until one write has timed out."""
    connection = client.portal.call(asyncpg.connect, database_url)

    async def lock_firm(_message):
        await connection.execute("BEGIN; UPDATE firm SET name = name")

    mailer.send_message = lock_firm
    with (
        shorten_lock_timeout(client),
        listen_to_engine(client, "handle_error", lambda _: connection.terminate()),
    ):
        yield


@pytest.fixture
def failed_commit_after_send(client, mailer):
    errors = [ConnectionResetError("connection lost during COMMIT")]

    def fail_first_commit(_connection):
        if mailer.messages and errors:
            raise errors.pop()

    with listen_to_engine(client, "commit", fail_first_commit):
        yield


def test_signing_link_is_marked_sent_after_lock_timeout(
    factory, technician_client, submitted_job, contact, lock_timeout_after_send
):
    post_sign_request(technician_client, submitted_job.id, contact.id)

    assert factory.list_records(SignRequest)[0].mail_state == "sent"


def test_invitation_is_marked_sent_after_lock_timeout(
    factory, admin_client, lock_timeout_after_send
):
    body = {"email": "ewa@example.com", "role": "technician"}

    admin_client.post("/invitations", json=body)

    assert factory.list_records(Invitation)[0].mail_state == "sent"


def test_sent_mail_is_dequeued_after_failed_commit(
    factory, admin_client, technician_client, graded_job, failed_commit_after_send
):
    post_submission(technician_client, graded_job.id, leftInService=False)

    assert factory.list_records(SafetyAlert) == []


def test_permanent_error_is_not_retried(client):
    write = AsyncMock(side_effect=[ValueError("invalid state"), None])

    with pytest.raises(ValueError, match="invalid state"):
        client.portal.call(transient_errors.retry_transient_errors, write)
