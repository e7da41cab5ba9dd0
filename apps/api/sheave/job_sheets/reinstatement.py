"""Keeps a signature valid across a reassignment that the admin has undone."""

from uuid import UUID

from sqlmodel import col

from sheave.checklists.queries import get_job_template
from sheave.firm_context import WriteContext
from sheave.job_sheets.content import build_sheet_items
from sheave.job_sheets.schemas import JobSheetContent
from sheave.job_sheets.service import JobSheetOutdatedError, get_compared_values
from sheave.jobs.queries import get_job
from sheave.models import Job, JobSheet, JobUnassignment
from sheave.record_queries import count_records


async def reinstate_sheet(context: WriteContext, job: Job, sheet_id: UUID) -> None:
    """Lock `job` with the sheet that its assignee lost to a reassignment.

    Raise 409 if the work has changed since. Do nothing for any other `sheet_id`.
    """
    sheet = await context.find_record(JobSheet, sheet_id)
    if sheet is None or (sheet.job_id, sheet.author_uid) != (job.id, job.assignee_uid):
        return
    unassignment_count = await count_records(
        context,
        JobUnassignment,
        col(JobUnassignment.job_id) == job.id,
        col(JobUnassignment.assignee_uid) == sheet.author_uid,
    )
    if unassignment_count == 0:
        return

    content = JobSheetContent.model_validate(sheet.content)
    template = await get_job_template(context, job)
    current_job = await get_job(context, job.id)
    current_items = build_sheet_items(template.items, current_job.results)
    changed_item_ids = [
        item.item_id
        for item, current_item in zip(content.items, current_items, strict=True)
        if get_compared_values(item) != get_compared_values(current_item)
    ]
    # An unlocked job keeps these values of its latest sheet.
    is_latest_sheet = (job.labour_minutes, job.technician_notes, job.sheet_outcome) == (
        content.labour_minutes,
        content.technician_notes,
        sheet.content.get("outcome"),
    )
    if changed_item_ids or not is_latest_sheet:
        raise JobSheetOutdatedError(changed_item_ids)

    job.sheet_id = sheet.id
    job.submitted_at = content.submitted_at
    await context.save(job)
