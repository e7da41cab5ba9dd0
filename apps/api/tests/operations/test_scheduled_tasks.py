import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from sheave.firm_context import begin_write
from sheave.main import create_app
from sheave.models import (
    Invitation,
    MailState,
    PasswordReset,
    RateLimitWindow,
    SignRequest,
    UserSession,
)
from sheave.scheduled_tasks import scheduler
from sheave.services import create_services
from tests.support.database_faults import shorten_lock_timeout
from tests.support.polling import wait_until
from tests.support.visit_steps import pull_changes


@pytest.fixture
def sign_request(factory, signing_path):
    [record] = factory.list_records(SignRequest)
    return record


@pytest.fixture
def rows_expiring_in_30_days(factory, clock, technician_client):
    """A password reset and a rate-limit window, besides the technician's session."""
    expires_at = clock.time + timedelta(days=30)
    user_id = technician_client.user.id
    rows = [
        PasswordReset(token_hash="hash", user_id=user_id, expires_at=expires_at),
        RateLimitWindow(key_hash="hash", attempt_count=1, expires_at=expires_at),
    ]

    async def insert_rows(context):
        context.session.add_all(rows)

    factory.run_write(insert_rows)


def run_tasks(client, worker_count=1):
    async def run_concurrently():
        tasks = scheduler.TASKS * worker_count
        await asyncio.gather(*(task(client.app.state.services) for task in tasks))

    client.portal.call(run_concurrently)


def run_tasks_during_long_write(client, firm_id):
    long_write = begin_write(client.app.state.services, firm_id)
    with (
        client.portal.wrap_async_context_manager(long_write),
        shorten_lock_timeout(client),
    ):
        run_tasks(client)


def count_rows(factory, model):
    async def select_rows(context):
        return (await context.session.exec(select(model))).all()

    return len(factory.run_write(select_rows))


def create_invitation(factory, mail_state):
    invitation, _ = factory.create_invitation()
    factory.update_record(invitation, mail_state=mail_state)


def get_invitation_mail_state(factory):
    return factory.list_records(Invitation)[0].mail_state


@pytest.mark.parametrize(
    ("state", "age_hours", "expected_state"),
    [
        ("pending", 71, "pending"),
        ("pending", 72, "expired"),
        ("approved", 73, "approved"),
        ("declined", 73, "declined"),
    ],
)
def test_only_pending_sign_request_expires(
    client, factory, clock, sign_request, state, age_hours, expected_state
):
    factory.update_record(sign_request, state=state)
    clock.time += timedelta(hours=age_hours)

    run_tasks(client)

    assert factory.list_records(SignRequest)[0].state == expected_state


def test_pull_returns_job_of_expired_sign_request(
    client, clock, technician_client, sign_request
):
    cursor = pull_changes(technician_client)["cursor"]
    clock.time += timedelta(hours=73)

    run_tasks(client)

    changes = pull_changes(technician_client, cursor)
    assert [job["id"] for job in changes["jobs"]] == [str(sign_request.job_id)]


def test_run_with_nothing_due_writes_nothing(client, technician_client, sign_request):
    cursor = pull_changes(technician_client)["cursor"]

    run_tasks(client)

    assert pull_changes(technician_client)["cursor"] == cursor


@pytest.mark.parametrize(
    ("age_minutes", "expected_state"), [(9, "sending"), (10, "failed")]
)
def test_interrupted_sign_request_mail_fails(
    client, factory, clock, sign_request, age_minutes, expected_state
):
    factory.update_record(sign_request, mail_state=MailState.SENDING)
    clock.time += timedelta(minutes=age_minutes)

    run_tasks(client)

    assert factory.list_records(SignRequest)[0].mail_state == expected_state


@pytest.mark.parametrize(
    ("mail_state", "age_minutes", "expected_state"),
    [
        ("sending", 9, "sending"),
        ("sending", 10, "failed"),
        ("sent", 10, "sent"),
        (None, 10, None),
    ],
)
def test_interrupted_invitation_mail_fails(
    client, factory, clock, mail_state, age_minutes, expected_state
):
    create_invitation(factory, mail_state)
    clock.time += timedelta(minutes=age_minutes)

    run_tasks(client)

    assert get_invitation_mail_state(factory) == expected_state


@pytest.mark.parametrize("model", [UserSession, PasswordReset, RateLimitWindow])
@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_only_expired_rows_are_deleted(
    client, factory, clock, rows_expiring_in_30_days, model, age_days, expected_count
):
    clock.time += timedelta(days=age_days)

    run_tasks(client)

    assert count_rows(factory, model) == expected_count


def test_concurrent_workers_finish_without_errors(
    client, factory, clock, sign_request, rows_expiring_in_30_days, caplog
):
    clock.time += timedelta(days=30)

    run_tasks(client, worker_count=3)

    assert factory.list_records(SignRequest)[0].state == "expired"
    assert caplog.messages == []


def test_locked_firm_does_not_stop_other_firms(
    client, factory, other_firm_factory, clock
):
    create_invitation(factory, MailState.SENDING)
    create_invitation(other_firm_factory, MailState.SENDING)
    clock.time += timedelta(hours=1)

    run_tasks_during_long_write(client, factory.firm.id)

    assert get_invitation_mail_state(other_firm_factory) == "failed"


def test_locked_firm_is_updated_by_next_run(client, factory, clock):
    create_invitation(factory, MailState.SENDING)
    clock.time += timedelta(hours=1)
    run_tasks_during_long_write(client, factory.firm.id)

    run_tasks(client)

    assert get_invitation_mail_state(factory) == "failed"


def test_app_runs_tasks_on_interval(factory, clock, settings, monkeypatch):
    monkeypatch.setattr(scheduler, "INTERVAL_SECONDS", 0.2)
    create_invitation(factory, MailState.SENDING)
    clock.time += timedelta(hours=1)
    services = replace(create_services(settings), clock=clock)

    with TestClient(create_app(settings, services)):
        wait_until(lambda: get_invitation_mail_state(factory) != "sending")

    assert get_invitation_mail_state(factory) == "failed"
