import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sheave.adapters.storage import MediaStorage
from sheave.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass
class StagedFiles:
    """Files stored before the transaction that will refer to them."""

    storage: MediaStorage
    firm_id: UUID
    keys: list[str] = field(default_factory=list)

    async def add_file(self, content: bytes, extension: str) -> str:
        # A random key, so that a repeated upload never overwrites a signed image.
        key = f"{self.firm_id}/{uuid4()}.{extension}"
        await self.storage.write_file(key, content)
        self.keys.append(key)
        return key

    async def discard_files(self) -> None:
        for key in self.keys:
            try:
                await self.storage.delete_file(key)
            except OSError:
                # The request's outcome is settled, and a 503 would hide it.
                logger.exception("unused file with key %s was not deleted", key)


@asynccontextmanager
async def stage_files(
    storage: MediaStorage, firm_id: UUID
) -> AsyncIterator[StagedFiles]:
    """Delete the staged files if the request is refused.

    Any other exception keeps them, because an interrupted commit may have succeeded.
    """
    staged_files = StagedFiles(storage, firm_id)
    try:
        yield staged_files
    except ApiError:
        await staged_files.discard_files()
        raise
