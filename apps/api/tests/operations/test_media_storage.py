"""Runs on disk, and also on S3 when TEST_S3_ENDPOINT_URL is set."""

import asyncio
import os
import socket
from uuid import uuid4

import boto3
import pytest

from sheave.adapters import s3_storage
from sheave.adapters.storage import DiskStorage, MediaNotFoundError
from sheave.services import create_media_storage

S3_ENDPOINT_URL = os.environ.get("TEST_S3_ENDPOINT_URL")
KEY = "firm/photo.jpg"


@pytest.fixture(autouse=True)
def s3_credentials(monkeypatch):
    for name in [name for name in os.environ if name.startswith("AWS_")]:
        monkeypatch.delenv(name)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "sheave-test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "sheave-test-secret")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_CONFIG_FILE", os.devnull)
    monkeypatch.setenv("AWS_SHARED_CREDENTIALS_FILE", os.devnull)


@pytest.fixture
def bucket():
    if not S3_ENDPOINT_URL:
        pytest.skip("TEST_S3_ENDPOINT_URL is not set")
    resource = boto3.Session().resource("s3", endpoint_url=S3_ENDPOINT_URL)
    bucket = resource.create_bucket(Bucket=f"sheave-test-{uuid4().hex}")
    yield bucket
    for stored_object in bucket.objects.all():
        stored_object.delete()


def create_s3_storage(settings, bucket_name, endpoint_url=S3_ENDPOINT_URL):
    values = {
        "media_directory": None,
        "s3_bucket": bucket_name,
        "s3_endpoint_url": endpoint_url,
    }
    return create_media_storage(settings.model_copy(update=values))


@pytest.fixture(params=["disk", "s3"])
def storage(request, settings, media_directory):
    if request.param == "disk":
        return DiskStorage(media_directory)
    return create_s3_storage(settings, request.getfixturevalue("bucket").name)


@pytest.mark.parametrize("byte_count", [1, 15 * 1024 * 1024])
def test_read_returns_written_content(storage, byte_count):
    content = os.urandom(byte_count)

    asyncio.run(storage.write_file(KEY, content))

    assert asyncio.run(storage.read_file(KEY)) == content


def test_concurrent_writes_keep_their_own_content(storage):
    keys = [f"firm/{index}.jpg" for index in range(20)]

    async def write_files():
        await asyncio.gather(*(storage.write_file(key, key.encode()) for key in keys))

    asyncio.run(write_files())

    assert [asyncio.run(storage.read_file(key)).decode() for key in keys] == keys


def test_read_of_deleted_file_raises_media_not_found(storage):
    asyncio.run(storage.write_file(KEY, b"photo"))

    asyncio.run(storage.delete_file(KEY))

    with pytest.raises(MediaNotFoundError):
        asyncio.run(storage.read_file(KEY))


def test_delete_of_unknown_key_changes_nothing(storage):
    asyncio.run(storage.write_file(KEY, b"photo"))

    asyncio.run(storage.delete_file("firm/unknown.jpg"))

    assert asyncio.run(storage.read_file(KEY)) == b"photo"


def test_s3_refusal_raises_os_error(settings, bucket, monkeypatch):
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "incorrect-secret")
    storage = create_s3_storage(settings, bucket.name)

    with pytest.raises(OSError, match="SignatureDoesNotMatch"):
        asyncio.run(storage.write_file(KEY, b"photo"))


def test_s3_timeout_raises_os_error(settings, monkeypatch):
    monkeypatch.setattr(s3_storage, "READ_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        port = unresponsive_server.getsockname()[1]
        storage = create_s3_storage(settings, "media", f"http://127.0.0.1:{port}")

        with pytest.raises(OSError, match="Read timeout"):
            asyncio.run(storage.read_file(KEY))


def test_disk_write_syncs_file_and_its_directories(media_directory, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.stat(descriptor).st_ino)
    )

    asyncio.run(DiskStorage(media_directory).write_file(KEY, b"photo"))

    paths = [media_directory / KEY, media_directory / "firm", media_directory]
    assert synced_inodes == [path.stat().st_ino for path in paths]
