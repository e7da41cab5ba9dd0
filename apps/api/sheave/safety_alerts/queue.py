from uuid import UUID

from sheave.firm_context import WriteContext
from sheave.models import SafetyAlert, User
from sheave.record_queries import list_records
from sheave.users.queries import match_active_admins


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
