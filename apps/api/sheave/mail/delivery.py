import asyncio
import logging
from datetime import timedelta

from sheave.mail.composition import Mail, compose_message
from sheave.models import MailState
from sheave.services import Services
from sheave.settings import Settings

logger = logging.getLogger(__name__)

# A send is about a dozen SMTP round trips, each limited by SMTP_TIMEOUT_SECONDS.
MAX_SEND_DURATION = timedelta(minutes=10)


async def send_mail(settings: Settings, services: Services, mail: Mail) -> MailState:
    """Return SENT or FAILED. Call it in a background task, outside any transaction."""
    try:
        message = await asyncio.to_thread(
            compose_message, settings, mail, services.clock.get_time()
        )
        await services.mailer.send_message(message)
    except Exception:
        # The response has been sent, so only the returned state can reach the user.
        logger.exception("sending mail with template %s failed", mail.template_name)
        return MailState.FAILED
    return MailState.SENT
