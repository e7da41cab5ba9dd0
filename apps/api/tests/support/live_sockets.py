"""A real WebSocket client for /live."""

import json
from contextlib import contextmanager, suppress

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

PULL_MESSAGE = {"type": "pull"}
CONNECT_TIMEOUT_SECONDS = 10
# The latency that the server promises between a write and its effect on a socket.
DELIVERY_TIMEOUT_SECONDS = 1


def connect_socket(port, path="/live"):
    return connect(f"ws://127.0.0.1:{port}{path}", proxy=None)


def send_token(socket, token):
    socket.send(json.dumps({"token": token}))


@contextmanager
def open_authenticated_socket(port, token):
    """Yield a socket whose first pull message has been consumed."""
    with connect_socket(port) as socket:
        send_token(socket, token)
        receive_message(socket, CONNECT_TIMEOUT_SECONDS)
        yield socket


def receive_message(socket, timeout_seconds=DELIVERY_TIMEOUT_SECONDS):
    return json.loads(socket.recv(timeout_seconds))


def receive_all_messages(socket):
    """Return the messages received until none arrives within the delivery timeout."""
    messages = []
    with suppress(TimeoutError):
        while True:
            messages.append(receive_message(socket))
    return messages


def receive_close_code(socket, timeout_seconds=DELIVERY_TIMEOUT_SECONDS):
    try:
        while True:
            socket.recv(timeout_seconds)
    except ConnectionClosed as error:
        return error.rcvd.code
