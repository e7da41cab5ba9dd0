"""What the holder of a signing link may read."""

from uuid import UUID

from sheave.errors import NotFoundError
from sheave.firm_context import begin_read
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.view import SheetView
from sheave.models import Photo, SignRequest
from sheave.services import Services


async def get_linked_sheet(services: Services, sign_request: SignRequest) -> SheetView:
    async with begin_read(services, sign_request.firm_id) as context:
        return SheetView(await get_sheet_content(context, sign_request.sheet_id))


async def get_linked_photo(
    services: Services, sign_request: SignRequest, photo_id: UUID
) -> Photo:
    sheet = await get_linked_sheet(services, sign_request)
    if photo_id not in sheet.photo_ids:
        raise NotFoundError(Photo.not_found_message)
    async with begin_read(services, sign_request.firm_id) as context:
        return await context.get_record(Photo, photo_id)
