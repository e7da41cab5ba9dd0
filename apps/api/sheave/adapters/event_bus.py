from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from pydantic import BaseModel


class ChangeEvent(BaseModel):
    """A committed write. It concerns the firm's admins and the users that it names."""

    firm_id: UUID
    user_ids: set[UUID] = set()
    affects_all_users: bool = False


ChangeListener = Callable[[ChangeEvent], None]


class EventBus:
    """Delivers change events to the listeners in this process."""

    def __init__(self) -> None:
        self._listeners: dict[UUID, set[ChangeListener]] = {}

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        """Exchange events with other processes, if the subclass can, until exit."""
        yield

    def publish_event(self, event: ChangeEvent) -> None:
        self._deliver_event(event)

    @contextmanager
    def subscribe(self, firm_id: UUID, listener: ChangeListener) -> Iterator[None]:
        """Call `listener`, which must not block or raise, for each event of a firm."""
        listeners = self._listeners.setdefault(firm_id, set())
        listeners.add(listener)
        try:
            yield
        finally:
            listeners.discard(listener)
            if not listeners:
                del self._listeners[firm_id]

    def _deliver_event(self, event: ChangeEvent) -> None:
        for listener in self._listeners.get(event.firm_id, ()):
            listener(event)
