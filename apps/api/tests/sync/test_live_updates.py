import asyncio
from contextlib import ExitStack
from datetime import timedelta

import pytest
import uvicorn

from sheave import limiters
from sheave.adapters.event_bus import ChangeEvent
from sheave.live_updates import router
from sheave.models import Role
from tests.support.live_sockets import (
    PULL_MESSAGE,
    connect_socket,
    open_authenticated_socket,
    receive_all_messages,
    receive_close_code,
    receive_message,
    send_token,
)
from tests.support.mail import get_link_path
from tests.support.polling import wait_until
from tests.support.server_process import find_free_port


@pytest.fixture(scope="module")
def port(session_client):
    """Serve the app over TCP, because TestClient's sockets have no timeout."""
    config = uvicorn.Config(
        session_client.app, port=find_free_port(), lifespan="off", log_config=None
    )
    server = uvicorn.Server(config)
    server_task = session_client.portal.start_task_soon(server.serve)
    wait_until(lambda: server.started)
    yield config.port
    server.should_exit = True
    server_task.result()


@pytest.fixture
def open_socket(port):
    with ExitStack() as sockets:
        yield lambda user_client: sockets.enter_context(
            open_authenticated_socket(port, user_client.token)
        )


@pytest.fixture
def anonymous_socket(port):
    with connect_socket(port) as socket:
        yield socket


@pytest.fixture
def technician_socket(open_socket, technician_client):
    return open_socket(technician_client)


def publish_firm_wide_events(client, factory, event_count):
    change_event = ChangeEvent(firm_id=factory.firm.id, affects_all_users=True)
    event_bus = client.app.state.services.event_bus

    async def publish_events():
        for _ in range(event_count):
            event_bus.publish_event(change_event)
            await asyncio.sleep(0)

    client.portal.call(publish_events)


def test_valid_token_is_answered_with_one_pull(anonymous_socket, technician_client):
    send_token(anonymous_socket, technician_client.token)

    assert receive_message(anonymous_socket) == {"type": "pull"}
    assert receive_all_messages(anonymous_socket) == []


def test_invalid_token_closes_with_4401(anonymous_socket):
    send_token(anonymous_socket, "not-a-token")

    assert receive_close_code(anonymous_socket) == 4401


@pytest.mark.parametrize("message", ["not json", "[]", '{"token": 1}', b"\x00"])
def test_malformed_first_message_closes_with_1008(anonymous_socket, message):
    anonymous_socket.send(message)

    assert receive_close_code(anonymous_socket) == 1008


def test_token_timeout_closes_with_1008(port, monkeypatch):
    monkeypatch.setattr(router, "TOKEN_TIMEOUT_SECONDS", 0.05)

    with connect_socket(port) as socket:
        assert receive_close_code(socket) == 1008


def test_assignee_is_told_to_pull(factory, scheduled_job, technician_socket):
    factory.update_record(scheduled_job, instructions="Collect the key at reception")

    assert receive_message(technician_socket) == PULL_MESSAGE


def test_admin_is_told_of_every_write(factory, open_socket, admin_client):
    socket = open_socket(admin_client)

    factory.create_invitation()

    assert receive_message(socket) == PULL_MESSAGE


def test_other_technician_is_not_told_to_pull(factory, scheduled_job, open_socket):
    socket = open_socket(factory.create_client())

    factory.update_record(scheduled_job, instructions="Collect the key at reception")

    assert receive_all_messages(socket) == []


def test_other_firm_is_not_told_to_pull(other_firm_factory, open_socket, admin_client):
    socket = open_socket(admin_client)

    other_firm_factory.create_lift()

    assert receive_all_messages(socket) == []


def test_burst_of_events_is_coalesced(client, factory, technician_socket):
    publish_firm_wide_events(client, factory, event_count=50)

    assert receive_message(technician_socket) == PULL_MESSAGE
    assert len(receive_all_messages(technician_socket)) < 10


def test_firm_wide_event_costs_one_query_for_all_sockets(
    client, factory, open_socket, executed_statements
):
    sockets = [open_socket(factory.create_client()) for _ in range(12)]
    receive_all_messages(sockets[-1])
    executed_statements.clear()

    publish_firm_wide_events(client, factory, event_count=1)

    assert [receive_message(socket) for socket in sockets] == [PULL_MESSAGE] * 12
    assert len(executed_statements) == 1


def test_idle_socket_holds_no_database_connection(client, technician_socket):
    assert client.app.state.services.database.engine.pool.checkedout() == 0


def test_logout_closes_with_4401(technician_client, technician_socket):
    technician_client.post("/auth/logout").raise_for_status()

    assert receive_close_code(technician_socket) == 4401


def test_logout_keeps_socket_of_other_session(factory, technician_client, open_socket):
    socket = open_socket(factory.create_client(technician_client.user))

    technician_client.post("/auth/logout").raise_for_status()

    assert receive_message(socket) == PULL_MESSAGE


def test_password_reset_closes_with_4401(
    client, mailer, technician_client, technician_socket
):
    client.post("/auth/forgot", json={"email": technician_client.user.email})
    reset_path = get_link_path(mailer.messages[0])

    client.post(
        reset_path, data={"password": "new password", "confirmation": "new password"}
    ).raise_for_status()

    assert receive_close_code(technician_socket) == 4401


def test_session_expiry_closes_with_4401(clock, technician_client, open_socket):
    clock.time += timedelta(days=30) - timedelta(milliseconds=100)
    socket = open_socket(technician_client)

    clock.time += timedelta(milliseconds=100)

    assert receive_close_code(socket) == 4401


def test_deactivation_closes_with_4403(factory, technician_client, technician_socket):
    factory.update_record(technician_client.user, active=False)

    assert receive_close_code(technician_socket) == 4403


def test_token_of_deactivated_user_closes_with_4403(factory, anonymous_socket):
    send_token(anonymous_socket, factory.create_client(active=False).token)

    assert receive_close_code(anonymous_socket) == 4403


def test_promotion_applies_to_open_socket(
    factory, technician_client, technician_socket
):
    factory.update_record(technician_client.user, role=Role.ADMIN)
    receive_message(technician_socket)

    factory.create_invitation()

    assert receive_message(technician_socket) == PULL_MESSAGE


def test_demotion_applies_to_open_socket(factory, open_socket, admin_client):
    socket = open_socket(admin_client)
    factory.update_record(admin_client.user, role=Role.TECHNICIAN)
    receive_message(socket)

    factory.create_invitation()

    assert receive_all_messages(socket) == []


def test_admission_timeout_closes_with_1013(
    client, technician_client, anonymous_socket, monkeypatch
):
    database = client.app.state.services.database
    monkeypatch.setattr(database, "admission_semaphore", asyncio.Semaphore(0))
    monkeypatch.setattr(limiters, "QUEUE_TIMEOUT_SECONDS", 0.01)

    send_token(anonymous_socket, technician_client.token)

    assert receive_close_code(anonymous_socket) == 1013
