from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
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
        self._listeners: defaultdict[UUID, set[ChangeListener]] = defaultdict(set)

    def publish_event(self, event: ChangeEvent) -> None:
        for listener in self._listeners[event.firm_id]:
            listener(event)

    @contextmanager
    def subscribe(self, firm_id: UUID, listener: ChangeListener) -> Iterator[None]:
        self._listeners[firm_id].add(listener)
        try:
            yield
        finally:
            self._listeners[firm_id].discard(listener)
