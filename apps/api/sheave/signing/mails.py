"""Background tasks that mail the building's contact."""

from functools import partial

from sheave.firm_context import begin_read, begin_write
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.images import load_sheet_images
from sheave.job_sheets.view import SheetView
from sheave.mail.composition import Mail
from sheave.mail.delivery import send_mail
from sheave.mail.outbox import send_due_mail
from sheave.models import (
    Job,
    MailState,
    ManagerContact,
    Signature,
    SignedCopy,
    SignRequest,
)
from sheave.services import Services
from sheave.settings import Settings
from sheave.signing.linked_sheets import get_linked_sheet
from sheave.signing.links import build_signing_url
from sheave.transient_errors import retry_transient_errors


async def send_signing_link(
    settings: Settings, services: Services, sign_request: SignRequest
) -> None:
    sheet = await get_linked_sheet(services, sign_request)
    mail = Mail(
        recipient_email=sign_request.recipient_email,
        subject=f"Please sign job sheet {sheet.content.job_number}: {sheet.title}",
        template_name="signing_link",
        variables={
            "sheet": sheet,
            "sign_request": sign_request,
            "signing_url": build_signing_url(settings, sign_request.id),
        },
    )
    mail_state = await send_mail(settings, services, mail)
    await retry_transient_errors(
        partial(store_mail_state, services, sign_request, mail_state)
    )


async def store_mail_state(
    services: Services, sign_request: SignRequest, mail_state: MailState
) -> None:
    async with begin_write(services, sign_request.firm_id) as context:
        sign_request = await context.get_record(SignRequest, sign_request.id)
        job = await context.get_record(Job, sign_request.job_id)
        sign_request.mail_state = mail_state
        await context.save(sign_request, job)


async def send_due_signed_copies(settings: Settings, services: Services) -> None:
    """Run after each signature, and periodically for the retries."""
    await send_due_mail(settings, services, SignedCopy, build_signed_copy_mail)


async def build_signed_copy_mail(services: Services, entry: SignedCopy) -> Mail | None:
    async with begin_read(services, entry.firm_id) as context:
        signature = await context.get_record(Signature, entry.signature_id)
        if signature.contact_id is None:
            return None
        # Read for each attempt, so that a retry goes to a corrected address.
        contact = await context.get_record(ManagerContact, signature.contact_id)
        content = await get_sheet_content(context, signature.sheet_id)
        sheet = SheetView(content, signature)
        images = await load_sheet_images(context, services.storage, sheet)
    image_urls = {id: image.get_content_id_url() for id, image in images.items()}
    return Mail(
        recipient_email=contact.email,
        subject=f"Signed job sheet {content.job_number}: {sheet.title}",
        template_name="signed_copy",
        variables={"sheet": sheet, "image_urls": image_urls},
        images=list(images.values()),
    )
