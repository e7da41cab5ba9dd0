import asyncio
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from sheave.database import Database
from sheave.models import Role, User, UserSession

BATCH_DELAY_SECONDS = 0.05


@dataclass(frozen=True)
class SessionState:
    expires_at: datetime
    is_admin: bool
    is_user_active: bool


class SessionLoader:
    """Serves all the calls made within BATCH_DELAY_SECONDS with one query."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._session_ids: set[UUID] = set()
        self._batch: asyncio.Task[dict[UUID, SessionState]] | None = None

    async def load_session(self, session_id: UUID) -> SessionState | None:
        """Return state that was read after this call, or None if it was revoked."""
        self._session_ids.add(session_id)
        if self._batch is None:
            self._batch = asyncio.create_task(self._load_batch())
        # A socket that closes must not cancel the query that others are awaiting.
        states = await asyncio.shield(self._batch)
        return states.get(session_id)

    async def _load_batch(self) -> dict[UUID, SessionState]:
        await asyncio.sleep(BATCH_DELAY_SECONDS)
        session_ids = self._session_ids
        self._session_ids = set()
        self._batch = None

        statement = (
            select(UserSession.id, UserSession.expires_at, User.role, User.active)
            .join(User)
            .where(col(UserSession.id).in_(session_ids))
        )
        async with self._database.open_read_session() as session:
            rows = await session.exec(statement)
        return {
            session_id: SessionState(expires_at, role == Role.ADMIN, active)
            for session_id, expires_at, role, active in rows
        }
