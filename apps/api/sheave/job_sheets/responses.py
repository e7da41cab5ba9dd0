from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.firm_context import FirmContext
from sheave.job_sheets.content import get_sheet_content
from sheave.job_sheets.service import get_compared_values
from sheave.job_sheets.view import SheetView
from sheave.jobs.queries import get_job
from sheave.jobs.schemas import JobResponse


async def get_submitted_job(
    context: FirmContext, principal: Principal, job_id: UUID, sheet_id: UUID
) -> JobResponse:
    """Return the job as the author of `sheet_id` may see it.

    A repeated submission succeeds after a reassignment, so its response must omit
    the work of later assignees.
    """
    job = await get_job(context, job_id)
    if principal.is_admin or job.assignee_uid == principal.user_id:
        return job

    content = await get_sheet_content(context, sheet_id)
    sheet_values = {item.item_id: get_compared_values(item) for item in content.items}
    sheet_photo_ids = SheetView(content).photo_ids
    job.results = [
        result
        for result in job.results
        if get_compared_values(result) == sheet_values[result.item_id]
    ]
    job.photos = [photo for photo in job.photos if photo.id in sheet_photo_ids]
    job.labour_minutes = content.labour_minutes
    job.technician_notes = content.technician_notes
    job.sheet_outcome = content.outcome
    job.sign_request = job.signature = None
    return job
