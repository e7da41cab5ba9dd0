import re
from uuid import UUID

from sheave.adapters.storage import MediaStorage
from sheave.auth.sessions import Principal
from sheave.firm_context import FirmContext
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.images import load_sheet_images
from sheave.job_sheets.schemas import JobSheetDocument
from sheave.job_sheets.service import JobNotSubmittedError
from sheave.job_sheets.view import SheetView
from sheave.jobs.access import get_readable_job
from sheave.media.embedding import encode_data_url
from sheave.models import Signature
from sheave.rendering.templates import STATIC_DIRECTORY, render_template

# At four bytes a character, the name stays within a file system's 255 bytes.
MAX_FILE_TITLE_LENGTH = 56

FONT_URLS_BY_WEIGHT = {
    weight: encode_data_url(
        "font/ttf", (STATIC_DIRECTORY / f"fonts/figtree-{weight}.ttf").read_bytes()
    )
    for weight in (400, 600, 700)
}


async def render_job_sheet(
    context: FirmContext, storage: MediaStorage, principal: Principal, job_id: UUID
) -> JobSheetDocument:
    job = await get_readable_job(context, principal, job_id)
    if job.sheet_id is None:
        raise JobNotSubmittedError(job)
    signatures = await context.session.exec(
        context.select_records(Signature).where(
            Signature.job_id == job.id, Signature.sheet_id == job.sheet_id
        )
    )
    sheet = SheetView(
        await get_sheet_content(context, job.sheet_id), signatures.first()
    )
    images = await load_sheet_images(context, storage, sheet)
    html = render_template(
        "sheet/print.html",
        sheet=sheet,
        image_urls={id: image.get_data_url() for id, image in images.items()},
        font_urls=FONT_URLS_BY_WEIGHT,
    )
    return JobSheetDocument(html=html, file_name=build_file_name(sheet))


def build_file_name(sheet: SheetView) -> str:
    """Omit the characters that a file system or a file URI treats specially."""
    name = f"Job sheet {sheet.content.job_number} {sheet.title[:MAX_FILE_TITLE_LENGTH]}"
    words = re.findall(r"[0-9A-Za-z\u00c0-\U0010ffff]+", name)
    return "-".join(words) + ".pdf"
