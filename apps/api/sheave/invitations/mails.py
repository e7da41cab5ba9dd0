from functools import partial

from sheave.auth.invitation_codes import hash_invitation_code
from sheave.firm_context import begin_write
from sheave.invitations.schemas import IssuedInvitation
from sheave.mail.composition import Mail
from sheave.mail.delivery import send_mail
from sheave.models import Firm, Invitation, MailState
from sheave.services import Services
from sheave.settings import Settings
from sheave.transient_errors import retry_transient_errors


async def send_invitation(
    settings: Settings, services: Services, issued: IssuedInvitation
) -> None:
    async with services.database.open_read_session() as session:
        firm = await session.get_one(Firm, issued.firm_id)
    mail = Mail(
        recipient_email=issued.email,
        subject=f"Join {firm.name} on Sheave",
        template_name="invitation",
        variables={"firm": firm, "invitation": issued},
    )
    mail_state = await send_mail(settings, services, mail)
    await retry_transient_errors(
        partial(store_mail_state, settings, services, issued, mail_state)
    )


async def store_mail_state(
    settings: Settings,
    services: Services,
    issued: IssuedInvitation,
    mail_state: MailState,
) -> None:
    code_hash = hash_invitation_code(settings.jwt_secret, issued.code)
    async with begin_write(services, issued.firm_id) as context:
        invitation = await context.get_record(Invitation, issued.id)
        # After a resend, `mail_state` describes the mail with the newer code.
        if invitation.code_hash == code_hash:
            invitation.mail_state = mail_state
            await context.save(invitation)
