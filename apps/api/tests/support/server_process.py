"""Runs `python -m sheave serve` on a free loopback port."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2

from tests.support.polling import TIMEOUT_SECONDS, wait_until
from tests.support.user_client import UserClient

API_DIRECTORY = Path(__file__).parents[2]
START_TIMEOUT_SECONDS = 180


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PUBLIC_URL": str(settings.public_url),
        "MAIL_FROM": settings.mail_from,
        # Nothing listens on this port, so no test can reach a real mail server.
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "LOG_LEVEL": "info",
    }


class ServerProcess:
    """One worker, on the system clock. `start` may be called again after `kill`."""

    def __init__(self, settings, log_path):
        self.port = find_free_port()
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        self._environment = os.environ | build_environment(settings)
        self._log_path = log_path
        self._process = None

    def start(self):
        with self._log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                [sys.executable, "-m", "sheave", "serve", "--port", str(self.port)],
                cwd=API_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        wait_until(self._is_healthy, START_TIMEOUT_SECONDS)

    def kill(self):
        self._process.kill()
        self._process.wait()

    def read_log(self):
        return self._log_path.read_text()

    def create_client(self, user_client):
        """Return a client that sends the session of `user_client` to this process."""
        return UserClient(self.client, user_client.user, user_client.token)

    def _is_healthy(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"server exited during startup:\n{self.read_log()}")
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False


@contextmanager
def run_server(settings, log_directory):
    server = ServerProcess(settings, log_directory / "server.log")
    with server.client:
        try:
            server.start()
            yield server
        finally:
            server.kill()
