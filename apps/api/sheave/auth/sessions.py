from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from typing import Any, Protocol, TypeVar
from uuid import UUID

import jwt
import sqlalchemy as sa
from pydantic import SecretStr
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave.errors import ForbiddenError, UnauthorizedError
from sheave.limiters import acquire_with_timeout
from sheave.models import Firm, Role, User, UserSession
from sheave.services import Services

SESSION_LIFETIME = timedelta(days=30)
JWT_ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
PRINCIPAL_QUERY: sa.Select[Any] = (
    sa.select(
        col(User.id),
        col(User.firm_id),
        col(User.role),
        col(User.active).label("is_user_active"),
        col(Firm.time_zone),
        col(UserSession.expires_at),
    )
    .select_from(sa.join(UserSession, User).join(Firm))
    .where(col(UserSession.id) == sa.bindparam("session_id"))
)


@dataclass(frozen=True)
class Principal:
    """The authenticated user of a request."""

    session_id: UUID
    user_id: UUID
    firm_id: UUID
    is_admin: bool
    time_zone: str


class SessionExpiredError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_expired", "Your session has ended. Sign in again.")
        self.headers = {"WWW-Authenticate": "Bearer"}


class AccountDeactivatedError(ForbiddenError):
    def __init__(self) -> None:
        super().__init__(
            "account_deactivated", "Your account is deactivated. Ask your company."
        )


class SessionValidity(Protocol):
    @property
    def is_user_active(self) -> bool: ...

    @property
    def expires_at(self) -> datetime: ...


SessionT = TypeVar("SessionT", bound=SessionValidity)


def require_valid_session(state: SessionT | None, now: datetime) -> SessionT:
    """Return `state`, which is None for a revoked session, or raise 401 or 403."""
    if state is not None and not state.is_user_active:
        raise AccountDeactivatedError
    if state is None or state.expires_at <= now:
        raise SessionExpiredError
    return state


def create_session_token(
    session: AsyncSession, secret: SecretStr, *, user_id: UUID, now: datetime
) -> str:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, secret.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=4096)
def decode_session_id(secret: SecretStr, token: str) -> UUID:
    """The result can be cached, because only the database holds a session's state."""
    try:
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            [JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error
    return UUID(claims["sid"])


async def authenticate_token(
    services: Services, secret: SecretStr, token: str
) -> Principal:
    session_id = decode_session_id(secret, token)
    async with (
        acquire_with_timeout(services.database.admission_semaphore),
        services.database.read_engine.connect() as connection,
    ):
        result = await connection.execute(PRINCIPAL_QUERY, {"session_id": session_id})
    row = require_valid_session(result.first(), services.clock.get_time())
    return Principal(
        session_id=session_id,
        user_id=row.id,
        firm_id=row.firm_id,
        is_admin=row.role == Role.ADMIN,
        time_zone=row.time_zone,
    )


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(sa.delete(UserSession).where(col(UserSession.id) == session_id))
