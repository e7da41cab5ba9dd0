"""Builds and reads the immutable content of a job sheet."""

from datetime import timedelta
from uuid import UUID

from sheave.checklists.queries import get_job_template
from sheave.checklists.schemas import ChecklistItem
from sheave.firm_context import FirmContext
from sheave.job_sheets.outcome import build_sheet_outcome
from sheave.job_sheets.schemas import JobSheetContent, JobSubmission, SheetItem
from sheave.jobs.child_records import list_photos, list_results
from sheave.jobs.queries import get_job_summary
from sheave.jobs.schemas import ResultResponse
from sheave.limits import MAX_LABOUR_MINUTES
from sheave.models import Grade, Job, JobSheet, Lift


async def get_sheet_content(context: FirmContext, sheet_id: UUID) -> JobSheetContent:
    sheet = await context.get_record(JobSheet, sheet_id)
    return JobSheetContent.model_validate(sheet.content)


async def build_sheet_content(
    context: FirmContext, job: Job, lift: Lift, submission: JobSubmission
) -> JobSheetContent:
    firm = await context.get_firm()
    template = await get_job_template(context, job)
    summary = await get_job_summary(context, job.id)
    photos = await list_photos(context, [job.id])
    results = await list_results(context, [job.id], photos)
    items = build_sheet_items(template.items, results)

    started_at = job.started_at or context.now
    submitted_at = max(context.cap_device_time(submission.submitted_at), started_at)
    labour_minutes = submission.labour_minutes
    if labour_minutes is None:
        elapsed_minutes = (submitted_at - started_at) // timedelta(minutes=1)
        labour_minutes = min(elapsed_minutes, MAX_LABOUR_MINUTES)
    technician_notes = submission.technician_notes
    if technician_notes is None:
        technician_notes = job.technician_notes

    return JobSheetContent(
        firm_name=firm.name,
        firm_phone=firm.phone,
        time_zone=firm.time_zone,
        job_number=job.job_number,
        job_type=job.type,
        lift_name=lift.name,
        lift_short_code=lift.short_code,
        lift_type=lift.type,
        registration_number=lift.registration_number,
        manufacturer=lift.manufacturer,
        building_name=summary.building_name,
        address_text=summary.address_text,
        technician_name=summary.assignee_name or "",
        template_name=template.name,
        started_at=started_at,
        submitted_at=submitted_at,
        labour_minutes=labour_minutes,
        technician_notes=technician_notes,
        items=items,
        general_photo_ids=[photo.id for photo in photos if photo.item_id is None],
        outcome=await build_sheet_outcome(context, job, items, submission),
    )


def build_sheet_items(
    items: list[ChecklistItem], results: list[ResultResponse]
) -> list[SheetItem]:
    results_by_item = {result.item_id: result for result in results}
    sheet_items = []
    for item in items:
        result = results_by_item.get(item.item_id)
        sheet_items.append(
            SheetItem(
                **item.model_dump(),
                grade=result.grade if result else Grade.UNSET,
                severity=result.severity if result else None,
                note=result.note if result else "",
                photo_ids=result.photo_ids if result else [],
            )
        )
    return sheet_items
