import asyncio
import logging

from sheave.mail.composition import Mail, compose_message
from sheave.models import MailState
from sheave.services import Services
from sheave.settings import Settings

logger = logging.getLogger(__name__)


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
