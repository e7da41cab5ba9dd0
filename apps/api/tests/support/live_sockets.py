"""A real WebSocket client for /live."""

import json
from contextlib import contextmanager, suppress

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.polling import TIMEOUT_SECONDS

PULL_MESSAGE = {"type": "pull"}
# Longer than the server delays a message. A slow machine cannot fail a test by it.
IDLE_INTERVAL_SECONDS = 0.6


def connect_socket(port, path="/live"):
    return connect(
        f"ws://127.0.0.1:{port}{path}", proxy=None, open_timeout=TIMEOUT_SECONDS
    )


def send_token(socket, token):
    socket.send(json.dumps({"token": token}))


@contextmanager
def open_authenticated_socket(port, token):
    """Yield a socket whose first pull message has been consumed."""
    with connect_socket(port) as socket:
        send_token(socket, token)
        receive_message(socket)
        yield socket


def receive_message(socket, timeout_seconds=TIMEOUT_SECONDS):
    return json.loads(socket.recv(timeout_seconds))


def receive_all_messages(socket):
    """Return the messages received until none arrives for IDLE_INTERVAL_SECONDS."""
    messages = []
    with suppress(TimeoutError):
        while True:
            messages.append(receive_message(socket, IDLE_INTERVAL_SECONDS))
    return messages


def receive_close_code(socket):
    try:
        while True:
            socket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as error:
        return error.rcvd.code
