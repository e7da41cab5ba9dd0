"""Sign-up and login. Each opens its own transaction, after hashing the password."""

from datetime import datetime

from pydantic import SecretStr
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave.auth.invitation_codes import hash_invitation_code, match_usable_invitations
from sheave.auth.passwords import hash_password, verify_password
from sheave.auth.rate_limits import RateLimit, count_attempt, discount_attempt
from sheave.auth.schemas import (
    LoginRequest,
    SessionResponse,
    SignUpRequest,
    UserResponse,
)
from sheave.auth.sessions import AccountDeactivatedError, create_session_token
from sheave.errors import ConflictError, InvalidInputError, UnauthorizedError
from sheave.firm_context import WriteContext, begin_write
from sheave.models import Invitation, User
from sheave.services import Services


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "The e-mail or password is not right.")


async def sign_up(
    services: Services, secret: SecretStr, request: SignUpRequest, client_address: str
) -> SessionResponse:
    limits = [RateLimit(f"signup address {client_address}", max_attempts=20)]
    await count_attempt(services, limits)

    code_hash = hash_invitation_code(secret, request.code)
    async with services.database.open_read_session() as session:
        invitation = await get_valid_invitation(
            session, code_hash, services.clock.get_time()
        )
    password_hash = await hash_password(request.password)

    async with begin_write(services, invitation.firm_id) as context:
        # A concurrent sign-up may have used the code before the lock was acquired.
        invitation = await get_valid_invitation(context.session, code_hash, context.now)
        user = await create_invited_user(context, invitation, password_hash)
        await discount_attempt(context.session, limits)
        token = create_session_token(
            context.session, secret, user_id=user.id, now=context.now
        )
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def get_valid_invitation(
    session: AsyncSession, code_hash: str, now: datetime
) -> Invitation:
    statement = select(Invitation).where(
        Invitation.code_hash == code_hash, match_usable_invitations(now)
    )
    invitation = (await session.exec(statement)).first()
    if invitation is None:
        raise InvalidInputError(
            "invitation_invalid", "Invitation invalid – ask your company."
        )
    return invitation


async def create_invited_user(
    context: WriteContext, invitation: Invitation, password_hash: str
) -> User:
    invitation.used_at = context.now
    user = User(
        firm_id=context.firm_id,
        email=invitation.email,
        display_name=invitation.display_name or invitation.email.partition("@")[0],
        role=invitation.role,
        password_hash=password_hash,
    )
    try:
        await context.save(invitation, user)
    except IntegrityError as error:
        raise ConflictError(
            "email_taken",
            "This e-mail address already has an account. Sign in instead.",
        ) from error
    return user


def build_account_login_limits(email: str, client_address: str) -> list[RateLimit]:
    # The first limit stops one user long before a shared address reaches its own.
    return [
        RateLimit(f"login {email} {client_address}", max_attempts=10),
        RateLimit(f"login account {email}", max_attempts=50),
    ]


async def log_in(
    services: Services, secret: SecretStr, request: LoginRequest, client_address: str
) -> SessionResponse:
    limits = [
        *build_account_login_limits(request.email, client_address),
        RateLimit(f"login address {client_address}", max_attempts=200),
    ]
    await count_attempt(services, limits)

    async with services.database.open_read_session() as session:
        user = (
            await session.exec(select(User).where(User.email == request.email))
        ).first()
    password_hash = user.password_hash if user else None
    if not await verify_password(request.password, password_hash) or user is None:
        raise InvalidCredentialsError
    if not user.active:
        raise AccountDeactivatedError

    async with services.database.begin_transaction() as session:
        await discount_attempt(session, limits)
        await require_unchanged_password(session, user)
        token = create_session_token(
            session, secret, user_id=user.id, now=services.clock.get_time()
        )
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def require_unchanged_password(session: AsyncSession, user: User) -> None:
    """Lock `user`, so that a concurrent reset refuses or revokes the new session."""
    statement = (
        select(User.password_hash).where(User.id == user.id).with_for_update(read=True)
    )
    if (await session.exec(statement)).one() != user.password_hash:
        raise InvalidCredentialsError
