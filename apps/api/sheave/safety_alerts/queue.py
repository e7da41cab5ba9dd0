"""The outbox of mails to admins. A row commits with the sheet that causes it."""

from datetime import datetime, timedelta
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.firm_context import WriteContext
from sheave.mail.delivery import MAX_SEND_DURATION
from sheave.models import Role, SafetyAlert, User
from sheave.record_queries import list_records
from sheave.services import Services

MAX_RETRY_DELAY = timedelta(hours=1)


def match_active_admins() -> sa.ColumnElement[bool]:
    return (col(User.role) == Role.ADMIN) & col(User.active).is_(True)


async def enqueue_alerts(context: WriteContext, sheet_id: UUID) -> None:
    alerts = [
        SafetyAlert(
            firm_id=context.firm_id,
            sheet_id=sheet_id,
            recipient_uid=admin.id,
            next_attempt_at=context.now,
        )
        for admin in await list_records(context, User, match_active_admins())
    ]
    await context.save(*alerts)


async def claim_due_alert(
    services: Services, cutoff_time: datetime
) -> SafetyAlert | None:
    """Lease one alert. It becomes due again if this worker stops before it is sent."""
    statement = (
        select(SafetyAlert)
        .where(col(SafetyAlert.next_attempt_at) <= cutoff_time)
        .order_by(col(SafetyAlert.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with services.database.begin_transaction() as session:
        alert = (await session.exec(statement)).first()
        if alert is not None:
            alert.attempt_count += 1
            alert.next_attempt_at = services.clock.get_time() + MAX_SEND_DURATION
    return alert


async def schedule_retry(services: Services, alert: SafetyAlert) -> None:
    delay = min(timedelta(minutes=alert.attempt_count), MAX_RETRY_DELAY)
    async with services.database.begin_transaction() as session:
        await session.exec(
            sa.update(SafetyAlert)
            .where(col(SafetyAlert.id) == alert.id)
            .values(next_attempt_at=services.clock.get_time() + delay)
        )


async def delete_alert(services: Services, alert: SafetyAlert) -> None:
    async with services.database.begin_transaction() as session:
        await session.exec(
            sa.delete(SafetyAlert).where(col(SafetyAlert.id) == alert.id)
        )
