"""Conflicting requests on two server processes, of which exactly one must win."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from sheave.models import Signature, User
from tests.support.admin_steps import get_plan_job
from tests.support.database_faults import hold_firm_locks
from tests.support.database_rows import call_with_connection
from tests.support.firm_factory import PASSWORD
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.retries import send_with_retries
from tests.support.signing_steps import post_approval, post_decline
from tests.support.visit_steps import complete_visit, get_job, post_signature

pytestmark = pytest.mark.usefixtures("system_time")


async def count_blocked_writers(connection):
    return await connection.fetchval(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )


@pytest.fixture(params=[(0, 1), (1, 0)], ids=["in_order", "reversed"])
def race_requests(request, client, database_url):
    """Release two requests once both have passed every check before the firm's lock."""

    def wait_for_writers(writer_count):
        wait_until(
            lambda: call_with_connection(client, count_blocked_writers) >= writer_count
        )

    def send_concurrently(*senders):
        futures = {}
        with ThreadPoolExecutor() as executor, hold_firm_locks(client, database_url):
            for index in request.param:
                futures[index] = executor.submit(send_with_retries, senders[index])
                wait_for_writers(len(futures))
        return futures[0].result(), futures[1].result()

    return send_concurrently


def test_approval_or_decline_wins(
    server, other_server, race_requests, technician_client, submitted_job, signing_path
):
    approval, decline = race_requests(
        lambda: post_approval(server.client, signing_path),
        lambda: post_decline(other_server.client, signing_path),
    )

    job = get_job(technician_client, submitted_job.id)
    state = job["signRequest"]["state"]
    assert (approval.status_code, decline.status_code, state, job["status"]) in [
        (303, 410, "approved", "signed"),
        (410, 303, "declined", "in_progress"),
    ]


def test_link_or_device_signature_wins(
    server,
    other_server,
    race_requests,
    factory,
    technician_client,
    submitted_job,
    signing_path,
):
    phone_client = other_server.create_client(technician_client)

    approval, upload = race_requests(
        lambda: post_approval(server.client, signing_path),
        lambda: post_signature(phone_client, submitted_job.id),
    )

    [signature] = factory.list_records(Signature)
    assert (approval.status_code, upload.status_code, signature.method) in [
        (303, 409, "link"),
        (410, 201, "on_device"),
    ]


def test_two_closes_schedule_one_job(
    server, other_server, race_requests, factory, technician_client, admin_client
):
    plan = factory.create_plan(assignee_uid=technician_client.user.id)
    job_id = get_plan_job(admin_client, plan.id)["id"]
    complete_visit(technician_client, job_id)

    responses = race_requests(
        lambda: server.create_client(admin_client).post(f"/jobs/{job_id}/close"),
        lambda: other_server.create_client(admin_client).post(f"/jobs/{job_id}/close"),
    )

    next_job_ids = [response.json()["nextJob"]["id"] for response in responses]
    assert next_job_ids == [get_plan_job(admin_client, plan.id)["id"]] * 2


def test_two_sign_ups_on_one_code_create_one_user(
    server, other_server, race_requests, factory
):
    _, code = factory.create_invitation()
    body = {"code": code, "password": PASSWORD}

    responses = race_requests(
        lambda: server.client.post("/auth/signup", json=body),
        lambda: other_server.client.post("/auth/signup", json=body),
    )

    assert set(map(get_error, responses)) == {(201, None), (422, "invitation_invalid")}
    assert len(factory.list_records(User)) == 1
