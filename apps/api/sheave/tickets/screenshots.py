from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.errors import ForbiddenError, NotFoundError
from sheave.firm_context import FirmContext, begin_write
from sheave.media.images import prepare_photo
from sheave.media.staging import stage_files
from sheave.services import Services
from sheave.tickets.queries import get_readable_ticket, get_ticket
from sheave.tickets.schemas import ScreenshotUpload, TicketResponse
from sheave.tickets.service import save_ticket


async def upload_screenshot(
    services: Services, principal: Principal, ticket_id: UUID, upload: ScreenshotUpload
) -> TicketResponse:
    """Attach the ticket's only screenshot. A later upload counts as a repeat."""
    encoded = await prepare_photo(await upload.image.read())
    async with stage_files(services.storage, principal.firm_id) as staged_files:
        screenshot_key = await staged_files.add_file(encoded.content, "jpg")
        async with begin_write(services, principal.firm_id) as context:
            ticket = await get_readable_ticket(context, principal, ticket_id)
            if ticket.author_uid != principal.user_id:
                raise ForbiddenError(
                    "permission_denied",
                    "Only the ticket's author can add a screenshot.",
                )
            if ticket.screenshot_key is None:
                ticket.screenshot_key = screenshot_key
                await save_ticket(context, ticket)
            response = await get_ticket(context, principal, ticket_id)
        if ticket.screenshot_key != screenshot_key:
            await staged_files.discard_files()
    return response


async def get_screenshot_key(
    context: FirmContext, principal: Principal, ticket_id: UUID
) -> str:
    ticket = await get_readable_ticket(context, principal, ticket_id)
    if ticket.screenshot_key is None:
        raise NotFoundError("This ticket has no screenshot.")
    return ticket.screenshot_key
