import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import sheave.models  # noqa: F401 (importing it registers the tables)
from sheave.database import create_engine
from sheave.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or DatabaseSettings.load_from_environment().database_url
    )
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
