import asyncio
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from sheave.errors import ServiceUnavailableError

# One writer holds the firm's row lock while the next already waits for it.
MAX_WRITERS_PER_FIRM = 2
QUEUE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def acquire_with_timeout(semaphore: asyncio.Semaphore) -> AsyncIterator[None]:
    """Wait for `semaphore` in arrival order. Raise 503 after QUEUE_TIMEOUT_SECONDS."""
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError from error
    try:
        yield
    finally:
        semaphore.release()


class WriteLimiter:
    """Queues a firm's writers in memory, so that they cannot fill the pool."""

    def __init__(self) -> None:
        self._semaphores = WeakValueDictionary[UUID, asyncio.Semaphore]()

    def acquire_slot(self, firm_id: UUID) -> AbstractAsyncContextManager[None]:
        semaphore = self._semaphores.setdefault(
            firm_id, asyncio.Semaphore(MAX_WRITERS_PER_FIRM)
        )
        return acquire_with_timeout(semaphore)
