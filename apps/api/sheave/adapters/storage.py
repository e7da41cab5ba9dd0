import asyncio
import os
from pathlib import Path
from typing import Protocol


class MediaNotFoundError(FileNotFoundError):
    """The storage is reachable, but holds no file for the key."""

    def __init__(self, key: str) -> None:
        super().__init__(f"media storage has no file with key {key}")


class MediaStorage(Protocol):
    """Files by key. A key is written once. Every method raises OSError on failure."""

    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes: ...

    async def delete_file(self, key: str) -> None: ...


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(write_durably, self._root_directory / key, content)

    async def read_file(self, key: str) -> bytes:
        try:
            return await asyncio.to_thread((self._root_directory / key).read_bytes)
        except FileNotFoundError as error:
            raise MediaNotFoundError(key) from error

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread((self._root_directory / key).unlink, missing_ok=True)


def write_durably(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        # The phone may delete its copy as soon as the upload is acknowledged.
        os.fsync(file.fileno())
    # A new name survives a power failure only once its directory is synced. The
    # firm's directory may be new too. Windows cannot open a directory.
    if os.name == "posix":
        sync_directory(path.parent)
        sync_directory(path.parent.parent)


def sync_directory(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
