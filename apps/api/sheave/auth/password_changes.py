from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.auth.passwords import hash_password, verify_password
from sheave.auth.rate_limits import RateLimit, count_attempt, discount_attempt
from sheave.auth.schemas import PasswordChange
from sheave.auth.sessions import Principal, SessionExpiredError
from sheave.errors import InvalidInputError
from sheave.firm_context import WriteContext, begin_write
from sheave.models import PasswordReset, User, UserSession
from sheave.services import Services


async def change_password(
    services: Services, principal: Principal, request: PasswordChange
) -> User:
    limits = [RateLimit(f"change password {principal.user_id}", max_attempts=10)]
    await count_attempt(services, limits)

    async with services.database.open_read_session() as session:
        user = await session.get_one(User, principal.user_id)
    if not await verify_password(request.current_password, user.password_hash):
        # Not a 401, which the app treats as the end of its session.
        raise InvalidInputError(
            "password_incorrect", "Your current password is not right."
        )
    password_hash = await hash_password(request.new_password)

    async with begin_write(services, principal.firm_id) as context:
        # A reset may have revoked the session while the passwords were hashed.
        if await context.session.get(UserSession, principal.session_id) is None:
            raise SessionExpiredError
        await discount_attempt(context.session, limits)
        user = await context.get_record(User, principal.user_id)
        await replace_password(
            context, user, password_hash, kept_session_id=principal.session_id
        )
    return user


async def replace_password(
    context: WriteContext,
    user: User,
    password_hash: str,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Also revoke the user's reset links, and every session but `kept_session_id`."""
    user.password_hash = password_hash
    await context.save(user)
    await context.session.exec(
        sa.delete(PasswordReset).where(col(PasswordReset.user_id) == user.id)
    )
    await context.session.exec(
        sa.delete(UserSession).where(
            col(UserSession.user_id) == user.id, col(UserSession.id) != kept_session_id
        )
    )
