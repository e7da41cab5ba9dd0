"""Creates databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///sheave_dev"


def build_database_url(database_name: str) -> str:
    parts = urlsplit(DATABASE_URL)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def execute_statement(database_url: str, statement: str) -> None:
    async def connect_and_execute() -> None:
        connection = await asyncpg.connect(database_url, timeout=5)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()

    asyncio.run(connect_and_execute())


def create_database(database_name: str) -> None:
    execute_statement(
        build_database_url("postgres"), f'CREATE DATABASE "{database_name}"'
    )


def create_dev_database_if_missing() -> None:
    try:
        execute_statement(DATABASE_URL, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        create_database(urlsplit(DATABASE_URL).path.removeprefix("/"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it on exit."""
    database_name = f"sheave_test_{uuid4().hex}"
    create_database(database_name)
    try:
        yield build_database_url(database_name)
    finally:
        execute_statement(
            build_database_url("postgres"),
            f"DROP DATABASE {database_name} WITH (FORCE)",
        )
