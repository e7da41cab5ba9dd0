import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from sheave.adapters.storage import MediaNotFoundError

ResultT = TypeVar("ResultT")

CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 10
MAX_ATTEMPTS = 2
MAX_CONCURRENT_REQUESTS = 16


class S3Storage:
    """Takes its credentials and region from boto3's usual sources."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        config = Config(
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            read_timeout=READ_TIMEOUT_SECONDS,
            retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPTS},
            max_pool_connections=MAX_CONCURRENT_REQUESTS,
            # Not every S3-compatible server accepts the default checksum trailers.
            request_checksum_calculation="when_required",
        )
        self._client = boto3.Session().client(
            "s3", endpoint_url=endpoint_url, config=config
        )
        # In the default executor, a slow S3 would delay all other threaded work.
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS, "s3")

    async def write_file(self, key: str, content: bytes) -> None:
        await self._run_request(
            key,
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=content),
        )

    async def read_file(self, key: str) -> bytes:
        def download_object() -> bytes:
            response = self._client.get_object(Bucket=self._bucket, Key=key)
            content: bytes = response["Body"].read()
            return content

        return await self._run_request(key, download_object)

    async def delete_file(self, key: str) -> None:
        await self._run_request(
            key, lambda: self._client.delete_object(Bucket=self._bucket, Key=key)
        )

    async def _run_request(self, key: str, request: Callable[[], ResultT]) -> ResultT:
        loop = asyncio.get_running_loop()
        try:
            return await loop.run_in_executor(self._executor, request)
        except self._client.exceptions.NoSuchKey as error:
            raise MediaNotFoundError(key) from error
        except (BotoCoreError, ClientError) as error:
            raise OSError(f"S3 request for key {key} failed: {error}") from error
