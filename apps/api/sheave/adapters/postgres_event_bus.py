"""Carries change events between workers with PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg

from sheave.adapters.event_bus import ChangeEvent, EventBus

logger = logging.getLogger(__name__)

CHANNEL = "sheave_changes"
APPLICATION_NAME = "sheave_event_bus"
# PostgreSQL refuses a payload of 8,000 bytes or more.
MAX_PAYLOAD_BYTES = 7999
TIMEOUT_SECONDS = 5
HEARTBEAT_INTERVAL_SECONDS = 15
MIN_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 5.0
SHUTDOWN_TIMEOUT_SECONDS = 1


def serialize_event(event: ChangeEvent) -> str:
    """Return the payload. If `user_ids` does not fit, it addresses the whole firm."""
    payload = event.model_dump_json()
    if len(payload) <= MAX_PAYLOAD_BYTES:
        return payload
    return ChangeEvent(firm_id=event.firm_id, affects_all_users=True).model_dump_json()


class PostgresEventBus(EventBus):
    """Sends and receives in a background task, on a connection outside the pool."""

    def __init__(self, database_url: str) -> None:
        super().__init__()
        self._database_url = database_url
        # One merged event per firm, which bounds the memory used during an outage.
        self._unsent_events: dict[UUID, ChangeEvent] = {}
        self._wakeup = asyncio.Event()
        self._is_stopping = False

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        self._is_stopping = False
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            self._is_stopping = True
            self._wakeup.set()
            with suppress(TimeoutError):
                await asyncio.wait_for(task, SHUTDOWN_TIMEOUT_SECONDS)

    def publish_event(self, event: ChangeEvent) -> None:
        self._deliver_event(event)
        self._enqueue_event(event)

    def _enqueue_event(self, event: ChangeEvent) -> None:
        merged_event = self._unsent_events.setdefault(
            event.firm_id, ChangeEvent(firm_id=event.firm_id)
        )
        merged_event.user_ids |= event.user_ids
        merged_event.affects_all_users |= event.affects_all_users
        self._wakeup.set()

    async def _maintain_connection(self) -> None:
        delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        while True:
            try:
                async with self._open_connection() as connection:
                    delay_seconds = MIN_RECONNECT_DELAY_SECONDS
                    # PostgreSQL keeps no notifications for a disconnected listener.
                    self._notify_all_listeners()
                    await self._send_until_stopped(connection)
                return
            except Exception as error:
                logger.warning(
                    "event bus connection failed, reconnecting in %.1f s: %r",
                    delay_seconds,
                    error,
                )
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def _open_connection(self) -> AsyncIterator[asyncpg.Connection]:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=TIMEOUT_SECONDS,
            command_timeout=TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        try:
            connection.add_termination_listener(lambda _: self._wakeup.set())
            await connection.add_listener(CHANNEL, self._handle_notification)
            yield connection
        finally:
            connection.terminate()

    async def _send_until_stopped(self, connection: asyncpg.Connection) -> None:
        while not connection.is_closed():
            if self._unsent_events:
                await self._send_oldest_event(connection)
            elif self._is_stopping:
                return
            else:
                await self._wait_for_wakeup(connection)
        raise ConnectionResetError("PostgreSQL closed the connection")

    async def _send_oldest_event(self, connection: asyncpg.Connection) -> None:
        event = self._unsent_events.pop(next(iter(self._unsent_events)))
        try:
            await connection.execute(
                "SELECT pg_notify($1, $2)", CHANNEL, serialize_event(event)
            )
        except Exception:
            self._enqueue_event(event)
            raise

    async def _wait_for_wakeup(self, connection: asyncpg.Connection) -> None:
        self._wakeup.clear()
        try:
            await asyncio.wait_for(self._wakeup.wait(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            # Only a query detects a connection that the network dropped silently.
            await connection.execute("SELECT 1")

    def _handle_notification(
        self, connection: asyncpg.Connection, sender_pid: int, _: str, payload: str
    ) -> None:
        # `publish_event` has already delivered this process's own events.
        if sender_pid != connection.get_server_pid():
            self._deliver_event(ChangeEvent.model_validate_json(payload))

    def _notify_all_listeners(self) -> None:
        for firm_id in self._listeners:
            self._deliver_event(ChangeEvent(firm_id=firm_id, affects_all_users=True))
