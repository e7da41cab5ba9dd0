import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import NoReturn

from sheave.adapters.event_bus import ChangeEvent
from sheave.auth.sessions import Principal, require_valid_session
from sheave.live_updates.session_loader import SessionLoader, SessionState
from sheave.services import Services

# The events within this interval are coalesced into one message.
MIN_PULL_INTERVAL_SECONDS = 0.2


class Subscription:
    """Follows the changes that concern one session's user."""

    def __init__(
        self, services: Services, session_loader: SessionLoader, principal: Principal
    ) -> None:
        self._services = services
        self._session_loader = session_loader
        self._principal = principal
        self._is_admin = principal.is_admin
        self._has_changes = asyncio.Event()

    async def relay_changes(self, send_pull: Callable[[], Awaitable[None]]) -> NoReturn:
        """Call `send_pull` now and after changes. Raise when the session ends."""
        firm_id = self._principal.firm_id
        with self._services.event_bus.subscribe(firm_id, self._handle_event):
            while True:
                self._has_changes.clear()
                # A write that ends a session or changes a role names that user.
                state = await self._get_valid_session()
                self._is_admin = state.is_admin
                await send_pull()
                await asyncio.sleep(MIN_PULL_INTERVAL_SECONDS)
                await self._wait_for_change_or_expiry(state)

    def _handle_event(self, event: ChangeEvent) -> None:
        if (
            self._is_admin
            or event.affects_all_users
            or self._principal.user_id in event.user_ids
        ):
            self._has_changes.set()

    async def _get_valid_session(self) -> SessionState:
        state = await self._session_loader.load_session(self._principal.session_id)
        return require_valid_session(state, self._services.clock.get_time())

    async def _wait_for_change_or_expiry(self, state: SessionState) -> None:
        remaining_time = state.expires_at - self._services.clock.get_time()
        with suppress(TimeoutError):
            async with asyncio.timeout(remaining_time.total_seconds()):
                await self._has_changes.wait()
