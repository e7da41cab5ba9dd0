import sqlalchemy as sa
from sqlmodel import col

from sheave.models import PasswordReset, RateLimitWindow, UserSession
from sheave.services import Services


async def delete_expired_rows(services: Services) -> None:
    now = services.clock.get_time()
    for model in (UserSession, PasswordReset, RateLimitWindow):
        (primary_key,) = sa.inspect(model, raiseerr=True).primary_key
        # Skipping locked rows avoids deadlocks with requests and with other workers.
        expired_keys = (
            sa.select(primary_key)
            .where(col(model.expires_at) <= now)
            .with_for_update(skip_locked=True)
        )
        async with services.database.begin_transaction() as session:
            await session.exec(sa.delete(model).where(primary_key.in_(expired_keys)))
