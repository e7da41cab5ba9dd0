import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from sheave.job_sheets.safety_alerts import send_due_alerts
from sheave.mail import outbox
from sheave.main import create_app
from sheave.models import Role, SafetyAlert
from sheave.scheduled_tasks import scheduler
from sheave.services import create_services
from tests.support.mail import get_html, get_text
from tests.support.polling import wait_until
from tests.support.visit_steps import post_submission


@pytest.fixture
def unsent_alert(visits, mailer, clock):
    """An alert whose first attempt met an SMTP outage, and whose retry is due."""
    mailer.error = OSError("connection refused")
    visits.submit_visit(leftInService=False)
    mailer.error = None
    clock.time += timedelta(minutes=1)


def run_retries(client, worker_count=1):
    state = client.app.state

    async def run_concurrently():
        await asyncio.gather(
            *(
                send_due_alerts(state.settings, state.services)
                for _ in range(worker_count)
            )
        )

    client.portal.call(run_concurrently)


@pytest.mark.parametrize(
    ("severity", "left_in_service", "expected_subjects"),
    [
        ("unsafe", False, ["Out of service: Passenger Lift 2, Calder House"]),
        (None, False, ["Out of service: Passenger Lift 2, Calder House"]),
        ("unsafe", True, ["Unsafe defect: Passenger Lift 2, Calder House"]),
        ("repair_soon", True, []),
    ],
)
def test_alert_names_reason(
    visits, mailer, severity, left_in_service, expected_subjects
):
    visits.submit_visit(severity, leftInService=left_in_service)

    assert [message["Subject"] for message in mailer.messages] == expected_subjects


def test_only_active_admins_of_firm_are_mailed(
    visits, mailer, factory, other_firm_factory, admin_client
):
    second_admin = factory.create_user(role=Role.ADMIN)
    factory.create_user(role=Role.ADMIN, active=False)
    other_firm_factory.create_user(role=Role.ADMIN)

    visits.submit_visit(leftInService=False)

    recipients = sorted(message["To"] for message in mailer.messages)
    assert recipients == sorted([admin_client.user.email, second_admin.email])


def test_alert_describes_defect(mailer, unsafe_defect):
    assert "- Unsafe: Alarm works\n  Silent\n" in get_text(mailer.messages[0])


def test_alert_escapes_note(visits, mailer):
    visits.submit_visit("unsafe", note="<b>Dead</b>", leftInService=False)

    assert "&lt;b&gt;Dead&lt;/b&gt;" in get_html(mailer.messages[0])


def test_defect_that_becomes_unsafe_is_mailed(visits, mailer, defect):
    visits.submit_visit("unsafe", leftInService=True)

    assert len(mailer.messages) == 1


def test_second_outage_is_mailed(visits, mailer, unsafe_defect):
    visits.return_to_service()

    visits.submit_visit(leftInService=False)

    assert len(mailer.messages) == 2


def test_repeated_request_is_not_mailed(visits, mailer, technician_client):
    body = {"sheetId": str(uuid4()), "leftInService": False}
    job_id = visits.submit_visit("unsafe", **body)

    post_submission(technician_client, job_id, **body).raise_for_status()

    assert len(mailer.messages) == 1


def test_continued_defect_is_not_mailed(visits, mailer, unsafe_defect):
    visits.submit_visit("unsafe", leftInService=False)

    assert len(mailer.messages) == 1


def test_resubmitted_sheets_are_not_mailed(visits, mailer, unsafe_defect):
    visits.submit_sheet(unsafe_defect["firstJobId"], leftInService=True)
    visits.submit_sheet(unsafe_defect["firstJobId"], "unsafe", leftInService=False)

    assert len(mailer.messages) == 1


def test_concurrent_workers_retry_once(client, mailer, unsent_alert):
    run_retries(client, worker_count=4)

    assert len(mailer.messages) == 1


def test_sent_alert_is_not_retried(client, mailer, clock, unsafe_defect):
    clock.time += timedelta(days=1)

    run_retries(client)

    assert len(mailer.messages) == 1


def test_alert_of_stopped_worker_is_retried(client, mailer, clock, unsent_alert):
    client.portal.call(
        outbox.claim_due_entry, client.app.state.services, SafetyAlert, clock.time
    )
    clock.time += timedelta(minutes=10)

    run_retries(client)

    assert len(mailer.messages) == 1


def test_duplicate_of_stopped_worker_has_same_message_id(
    client, mailer, clock, monkeypatch, unsent_alert
):
    # The worker stops between sending the alert and deleting its entry.
    monkeypatch.setattr(outbox, "delete_entry", AsyncMock())
    run_retries(client)
    clock.time += timedelta(minutes=10)

    run_retries(client)

    [original, duplicate] = mailer.messages
    assert duplicate["Message-ID"] == original["Message-ID"]


def test_alerts_have_distinct_message_ids(visits, mailer, factory):
    factory.create_user(role=Role.ADMIN)

    visits.submit_visit(leftInService=False)

    assert len({message["Message-ID"] for message in mailer.messages}) == 2


def test_retry_skips_deactivated_admin(
    client, mailer, factory, admin_client, unsent_alert
):
    factory.update_record(admin_client.user, active=False)

    run_retries(client)

    assert mailer.messages == []


def test_restarted_app_sends_alert(settings, mailer, clock, monkeypatch, unsent_alert):
    monkeypatch.setattr(scheduler, "INTERVAL_SECONDS", 0.2)
    services = replace(create_services(settings), clock=clock, mailer=mailer)

    with TestClient(create_app(settings, services)):
        wait_until(lambda: mailer.messages)

    assert len(mailer.messages) == 1
