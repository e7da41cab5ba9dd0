"""Attempt counters, kept in the database so that all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave.errors import RateLimitError
from sheave.models import RateLimitWindow
from sheave.services import Services

WINDOW_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int

    @property
    def key_hash(self) -> str:
        return hashlib.sha256(self.key.encode()).hexdigest()


async def count_attempt(services: Services, limits: list[RateLimit]) -> None:
    """Count an attempt, or raise 429 and count nothing.

    It commits before the attempt runs, so that parallel attempts are all counted.
    """
    now = services.clock.get_time()
    attempt_count = col(RateLimitWindow.attempt_count)
    expires_at = col(RateLimitWindow.expires_at)
    is_expired = expires_at <= now

    async with services.database.begin_transaction() as session:
        for limit in limits:
            statement = insert(RateLimitWindow).values(
                key_hash=limit.key_hash,
                attempt_count=1,
                expires_at=now + WINDOW_DURATION,
            )
            upsert = statement.on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "attempt_count": sa.case((is_expired, 1), else_=attempt_count + 1),
                    "expires_at": sa.case(
                        (is_expired, statement.excluded.expires_at), else_=expires_at
                    ),
                },
            )
            result = await session.exec(upsert.returning(attempt_count, expires_at))
            window = result.one()
            if window.attempt_count > limit.max_attempts:
                remaining_seconds = (window.expires_at - now).total_seconds()
                raise RateLimitError(math.ceil(remaining_seconds))


async def discount_attempt(session: AsyncSession, limits: list[RateLimit]) -> None:
    """Undo `count_attempt` for an attempt that succeeded."""
    for limit in limits:
        await session.exec(
            sa.update(RateLimitWindow)
            .where(col(RateLimitWindow.key_hash) == limit.key_hash)
            .values(attempt_count=RateLimitWindow.attempt_count - 1)
        )


async def clear_attempts(session: AsyncSession, limits: list[RateLimit]) -> None:
    # One row at a time, in the lock order of `count_attempt`.
    for limit in limits:
        await session.exec(
            sa.delete(RateLimitWindow).where(
                col(RateLimitWindow.key_hash) == limit.key_hash
            )
        )
