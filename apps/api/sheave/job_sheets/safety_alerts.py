"""Mails the admins about a sheet that reports an outage or an unsafe defect."""

from uuid import UUID

from sqlmodel import col

from sheave.firm_context import WriteContext, begin_read
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.view import SheetView
from sheave.mail.composition import Mail
from sheave.mail.outbox import send_due_mail
from sheave.models import SafetyAlert, User
from sheave.record_queries import list_records
from sheave.services import Services
from sheave.settings import Settings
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


async def send_due_alerts(settings: Settings, services: Services) -> None:
    """Run after each submission, and periodically for the retries."""
    await send_due_mail(settings, services, SafetyAlert, build_alert_mail)


async def build_alert_mail(services: Services, alert: SafetyAlert) -> Mail | None:
    """Return None if the recipient is no longer an active admin."""
    async with begin_read(services, alert.firm_id) as context:
        sheet = SheetView(await get_sheet_content(context, alert.sheet_id))
        statement = context.select_records(User).where(
            col(User.id) == alert.recipient_uid, match_active_admins()
        )
        recipient = (await context.session.exec(statement)).first()
    if recipient is None:
        return None
    reason = "Out of service" if sheet.content.is_out_of_service else "Unsafe defect"
    return Mail(
        recipient_email=recipient.email,
        subject=f"{reason}: {sheet.title}",
        template_name="safety_alert",
        variables={"sheet": sheet, "reason": reason},
    )
