"""Sends queued mail at least once. A row commits with the write that causes it."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import replace
from datetime import datetime, timedelta
from functools import partial
from typing import TypeVar

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.mail.composition import Mail
from sheave.mail.delivery import MAX_SEND_DURATION, send_mail
from sheave.models import MailState, QueuedMail
from sheave.services import Services
from sheave.settings import Settings
from sheave.transient_errors import retry_transient_errors

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY = timedelta(hours=1)
# Seven days of retries. Without a limit, a mistyped address would be tried forever.
MAX_ATTEMPTS = 200

EntryT = TypeVar("EntryT", bound=QueuedMail)
# Returns None if the mail is no longer needed.
MailBuilder = Callable[[Services, EntryT], Awaitable[Mail | None]]


async def send_due_mail(
    settings: Settings,
    services: Services,
    model: type[EntryT],
    build_mail: MailBuilder[EntryT],
) -> None:
    # A fixed cutoff ends the loop even if retries fall due while it runs.
    started_at = services.clock.get_time()
    while entry := await claim_due_entry(services, model, started_at):
        if await attempt_delivery(settings, services, entry, build_mail):
            # An entry that stays would be sent again.
            await retry_transient_errors(partial(delete_entry, services, entry))
        elif entry.attempt_count < MAX_ATTEMPTS:
            await schedule_retry(services, entry)
        else:
            logger.error("mail dropped after %d attempts: %r", MAX_ATTEMPTS, entry)
            await delete_entry(services, entry)


async def claim_due_entry(
    services: Services, model: type[EntryT], cutoff_time: datetime
) -> EntryT | None:
    """Lease one entry. It becomes due again if this worker stops before it is sent."""
    statement = (
        select(model)
        .where(col(model.next_attempt_at) <= cutoff_time)
        .order_by(col(model.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with services.database.begin_transaction() as session:
        entry = (await session.exec(statement)).first()
        if entry is not None:
            entry.attempt_count += 1
            entry.next_attempt_at = services.clock.get_time() + MAX_SEND_DURATION
    return entry


async def attempt_delivery(
    settings: Settings,
    services: Services,
    entry: EntryT,
    build_mail: MailBuilder[EntryT],
) -> bool:
    """Return False if `entry` needs another attempt."""
    try:
        mail = await build_mail(services, entry)
    except Exception:
        # One entry must not block those behind it.
        logger.exception("building the mail for %r failed", entry)
        return False
    if mail is None:
        return True
    # Every attempt has the same Message-ID, so a mailbox can discard a duplicate.
    mail_state = await send_mail(settings, services, replace(mail, id=entry.id))
    return mail_state == MailState.SENT


async def schedule_retry(services: Services, entry: QueuedMail) -> None:
    model = type(entry)
    delay = min(timedelta(minutes=entry.attempt_count), MAX_RETRY_DELAY)
    async with services.database.begin_transaction() as session:
        await session.exec(
            sa.update(model)
            .where(col(model.id) == entry.id)
            .values(next_attempt_at=services.clock.get_time() + delay)
        )


async def delete_entry(services: Services, entry: QueuedMail) -> None:
    model = type(entry)
    async with services.database.begin_transaction() as session:
        await session.exec(sa.delete(model).where(col(model.id) == entry.id))
