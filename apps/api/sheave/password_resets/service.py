import secrets
from datetime import datetime, timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sheave.auth.links import UnusableLinkError, build_public_url, hash_link_token
from sheave.auth.password_changes import replace_password
from sheave.auth.passwords import hash_password
from sheave.auth.rate_limits import RateLimit, clear_attempts, count_attempt
from sheave.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from sheave.auth.service import build_account_login_limits
from sheave.firm_context import begin_write
from sheave.mail.composition import Mail
from sheave.mail.delivery import send_mail
from sheave.models import PasswordReset, User
from sheave.services import Services
from sheave.settings import Settings

RESET_LINK_LIFETIME = timedelta(hours=1)
TOKEN_BYTES = 32


async def count_reset_request(
    services: Services, email: str, client_address: str
) -> None:
    limits = [
        RateLimit(f"reset {email} {client_address}", max_attempts=5),
        RateLimit(f"reset account {email}", max_attempts=10),
        RateLimit(f"reset address {client_address}", max_attempts=50),
    ]
    await count_attempt(services, limits)


async def send_reset_link(settings: Settings, services: Services, email: str) -> None:
    """Mail a new link if `email` belongs to an active user."""
    token = secrets.token_urlsafe(TOKEN_BYTES)
    async with services.database.begin_transaction() as session:
        statement = select(User).where(User.email == email, col(User.active))
        user = (await session.exec(statement)).first()
        if user is None:
            return
        session.add(
            PasswordReset(
                token_hash=hash_link_token(token),
                user_id=user.id,
                expires_at=services.clock.get_time() + RESET_LINK_LIFETIME,
            )
        )
    reset_url = build_public_url(settings, f"/reset/{token}")
    mail = Mail(
        recipient_email=user.email,
        subject="Reset your Sheave password",
        template_name="password_reset",
        variables={"display_name": user.display_name, "reset_url": reset_url},
    )
    await send_mail(settings, services, mail)


async def get_link_user(session: AsyncSession, token: str, now: datetime) -> User:
    """Return the user whose password `token` may reset, or raise 410."""
    statement = (
        select(User)
        .join(PasswordReset)
        .where(
            PasswordReset.token_hash == hash_link_token(token),
            PasswordReset.expires_at > now,
            col(User.active),
        )
    )
    user = (await session.exec(statement)).first()
    if user is None:
        raise UnusableLinkError("reset_link_expired")
    return user


async def authenticate_reset_token(services: Services, token: str) -> User:
    async with services.database.open_read_session() as session:
        return await get_link_user(session, token, services.clock.get_time())


def find_password_errors(password: str, confirmation: str) -> dict[str, str]:
    """Return the form's error messages by field name."""
    if len(password) < MIN_PASSWORD_LENGTH:
        return {"password": f"Use at least {MIN_PASSWORD_LENGTH} characters."}
    if len(password) > MAX_PASSWORD_LENGTH:
        return {"password": f"Use at most {MAX_PASSWORD_LENGTH} characters."}
    if confirmation != password:
        return {"confirmation": "The two passwords are not the same."}
    return {}


async def reset_password(
    services: Services, user: User, *, token: str, password: str, client_address: str
) -> None:
    password_hash = await hash_password(password)
    async with begin_write(services, user.firm_id) as context:
        # A concurrent request may have used the link before the lock was acquired.
        user = await get_link_user(context.session, token, context.now)
        # The failed logins that led to the reset must not block the new password.
        await clear_attempts(
            context.session, build_account_login_limits(user.email, client_address)
        )
        await replace_password(context, user, password_hash)
