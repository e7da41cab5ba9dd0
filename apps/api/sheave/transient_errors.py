"""Separates the failures that a retry can resolve from defects."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

import asyncpg
from sqlalchemy import exc as database_errors

from sheave.adapters.storage import MediaNotFoundError
from sheave.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 2

# Everything that the database or the media storage raises. SQLAlchemy wraps the
# errors of statements, so a bare asyncpg error is a failure to connect.
INFRASTRUCTURE_ERRORS = (
    database_errors.DBAPIError,
    database_errors.TimeoutError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    OSError,
)

TRANSIENT_STATEMENT_ERRORS = (
    asyncpg.InsufficientResourcesError,
    # A migration changed a table under a prepared statement.
    asyncpg.InvalidCachedStatementError,
    asyncpg.LockNotAvailableError,
    # A shutdown or a cancelled statement.
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.PostgresSystemError,
    # A standby during a failover.
    asyncpg.ReadOnlySQLTransactionError,
    # A deadlock or a serialization failure.
    asyncpg.TransactionRollbackError,
)


def is_transient_error(error: Exception) -> bool:
    if isinstance(error, database_errors.DBAPIError):
        driver_error = error.orig.__cause__ if error.orig else None
        return error.connection_invalidated or isinstance(
            driver_error, TRANSIENT_STATEMENT_ERRORS
        )
    if isinstance(error, MediaNotFoundError):
        return False
    return isinstance(error, (ServiceUnavailableError, *INFRASTRUCTURE_ERRORS))


async def retry_transient_errors(write: Callable[[], Awaitable[None]]) -> None:
    """Repeat an idempotent `write` until it succeeds, where no client would repeat it.

    There is no limit, because an import or an outage can outlast any timeout.
    """
    while True:
        try:
            return await write()
        except Exception as error:
            if not is_transient_error(error):
                raise
            logger.warning("background write failed and will be retried: %r", error)
        await asyncio.sleep(RETRY_DELAY_SECONDS)
