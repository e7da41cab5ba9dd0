from sqlmodel import col

from sheave.firm_context import begin_read
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.view import SheetView
from sheave.mail.composition import Mail
from sheave.mail.delivery import send_mail
from sheave.models import MailState, SafetyAlert, User
from sheave.safety_alerts import queue
from sheave.services import Services
from sheave.settings import Settings


async def send_due_alerts(settings: Settings, services: Services) -> None:
    """Run after each submission, and periodically for the retries."""
    # A fixed cutoff ends the loop even if retries fall due while it runs.
    started_at = services.clock.get_time()
    while alert := await queue.claim_due_alert(services, started_at):
        mail = await build_alert_mail(services, alert)
        if mail and await send_mail(settings, services, mail) == MailState.FAILED:
            await queue.schedule_retry(services, alert)
        else:
            await queue.delete_alert(services, alert)


async def build_alert_mail(services: Services, alert: SafetyAlert) -> Mail | None:
    """Return None if the recipient is no longer an active admin."""
    async with begin_read(services, alert.firm_id) as context:
        sheet = SheetView(await get_sheet_content(context, alert.sheet_id))
        statement = context.select_records(User).where(
            col(User.id) == alert.recipient_uid, queue.match_active_admins()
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
