"""Two server processes on one database."""

import pytest

from dev.server.databases import terminate_connections
from sheave.adapters.postgres_event_bus import APPLICATION_NAME
from tests.support.database_faults import refuse_new_connections, simulate_outage
from tests.support.live_sockets import (
    PULL_MESSAGE,
    connect_socket,
    open_authenticated_socket,
    receive_all_messages,
    receive_close_code,
    receive_message,
    send_token,
)
from tests.support.visit_steps import start_job

pytestmark = pytest.mark.usefixtures("system_time")


@pytest.fixture
def remote_client(other_server, technician_client):
    return other_server.create_client(technician_client)


@pytest.fixture
def socket(server, remote_client, scheduled_job):
    with open_authenticated_socket(server.port, remote_client.token) as socket:
        # Discards the pull from a bus that reconnects after the previous test's fault.
        receive_all_messages(socket)
        yield socket


def test_write_reaches_socket_on_other_worker(socket, remote_client, scheduled_job):
    start_job(remote_client, scheduled_job.id)

    assert receive_message(socket) == PULL_MESSAGE


def test_logout_closes_socket_on_other_worker(socket, remote_client):
    remote_client.post("/auth/logout").raise_for_status()

    assert receive_close_code(socket) == 4401


def test_sockets_are_told_to_pull_after_reconnection(socket, database_url):
    terminate_connections(database_url, APPLICATION_NAME)

    assert receive_message(socket) == PULL_MESSAGE


def test_events_cross_workers_after_outage(
    socket, database_url, remote_client, scheduled_job
):
    with refuse_new_connections(database_url):
        terminate_connections(database_url)
    receive_message(socket)

    start_job(remote_client, scheduled_job.id)

    assert receive_message(socket) == PULL_MESSAGE


def test_outage_closes_new_socket_with_1013(server, database_url, technician_client):
    with simulate_outage(database_url), connect_socket(server.port) as socket:
        send_token(socket, technician_client.token)

        assert receive_close_code(socket) == 1013
