from functools import partial

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 5
# Bounds the wait for a firm's write lock, so that one firm cannot hold the whole pool.
LOCK_TIMEOUT = "2s"


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses database_url itself because SQLAlchemy's URL rejects `sslmode`.
    connect = partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"lock_timeout": LOCK_TIMEOUT},
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


class Database:
    """Session factories. Never nest two sessions: that can deadlock the pool."""

    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine
        # Autocommit saves a read the BEGIN and ROLLBACK round trips.
        self.open_read_session = async_sessionmaker(
            engine.execution_options(isolation_level="AUTOCOMMIT"),
            class_=AsyncSession,
            autoflush=False,
        )
        self.begin_transaction = async_sessionmaker(
            engine, class_=AsyncSession, expire_on_commit=False
        ).begin
