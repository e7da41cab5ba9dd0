import asyncio
from functools import partial

import asyncpg
from pydantic_core import from_json
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave.limiters import WriteLimiter

POOL_SIZE = 10
# Leaves most of the pool to the later queries of requests that are already admitted.
ADMISSION_LIMIT = 4
POOL_TIMEOUT_SECONDS = 15
CONNECT_TIMEOUT_SECONDS = 5
# Frees a connection that the network dropped silently.
QUERY_TIMEOUT_SECONDS = 30
# Bounds how long a writer holds a connection while it waits for the firm's row lock.
LOCK_TIMEOUT = "2s"
# Releases that lock if its holder freezes, or its host disappears from the network.
IDLE_TRANSACTION_TIMEOUT = "60s"


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace `connection`, without the round trip of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def create_engine(
    database_url: str, query_timeout_seconds: float | None = None
) -> AsyncEngine:
    # asyncpg parses database_url itself because SQLAlchemy's URL rejects `sslmode`.
    connect = partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=query_timeout_seconds,
        server_settings={
            "lock_timeout": LOCK_TIMEOUT,
            "idle_in_transaction_session_timeout": IDLE_TRANSACTION_TIMEOUT,
        },
    )
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        json_deserializer=from_json,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


class Database:
    """Session factories. Never nest two sessions: that can deadlock the pool."""

    def __init__(self, engine: AsyncEngine) -> None:
        self.engine = engine
        self.write_limiter = WriteLimiter()
        # A request's first query waits here, in arrival order. The pool's own queue
        # lets new arrivals overtake, which starves some requests under heavy load.
        self.admission_semaphore = asyncio.Semaphore(ADMISSION_LIMIT)
        # Autocommit saves a read the BEGIN and ROLLBACK round trips.
        self.read_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self.open_read_session = async_sessionmaker(
            self.read_engine, class_=AsyncSession, autoflush=False
        )
        self.begin_transaction = async_sessionmaker(
            engine, class_=AsyncSession, expire_on_commit=False
        ).begin
