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


MAINTENANCE_URL = build_database_url("postgres")


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def execute_statement(database_url: str, statement: str) -> None:
    async def connect_and_execute() -> None:
        connection = await asyncpg.connect(database_url, timeout=5)
        try:
            await connection.execute(statement)
        finally:
            await connection.close()

    asyncio.run(connect_and_execute())


def create_database(database_name: str) -> None:
    execute_statement(MAINTENANCE_URL, f'CREATE DATABASE "{database_name}"')


def terminate_connections(database_url: str, application_name: str = "%") -> None:
    """Return after the backends have exited. `application_name` is a LIKE pattern."""
    execute_statement(
        MAINTENANCE_URL,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{get_database_name(database_url)}'"
        f" AND application_name LIKE '{application_name}'"
        " AND backend_type = 'client backend'",
    )


def drop_database(database_name: str) -> None:
    # WITH (FORCE) fails for an ordinary role while autovacuum runs in the database.
    terminate_connections(build_database_url(database_name))
    execute_statement(MAINTENANCE_URL, f'DROP DATABASE "{database_name}"')


def create_dev_database_if_missing() -> None:
    try:
        execute_statement(DATABASE_URL, "SELECT 1")
    except asyncpg.InvalidCatalogNameError:
        create_database(get_database_name(DATABASE_URL))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it on exit."""
    database_name = f"sheave_test_{uuid4().hex}"
    create_database(database_name)
    try:
        yield build_database_url(database_name)
    finally:
        drop_database(database_name)
