"""Applies a submitted sheet to its lift: defects, service state and alerts."""

from uuid import UUID

from sqlmodel import col

from sheave.defects.derived_state import list_unsafe_item_ids, refresh_unsafe_flag
from sheave.defects.recording import DefectReport, ItemFailure, record_defects
from sheave.firm_context import FirmContext, WriteContext
from sheave.job_sheets.safety_alerts import enqueue_alerts
from sheave.job_sheets.schemas import JobSheetContent, JobSubmission
from sheave.job_sheets.service_reports import ServiceAnswer, record_service_answer
from sheave.models import Job, JobSheet, Lift
from sheave.record_queries import list_records


async def apply_sheet_to_lift(
    context: WriteContext,
    job: Job,
    lift: Lift,
    sheet: JobSheet,
    submission: JobSubmission,
) -> None:
    content = JobSheetContent.model_validate(sheet.content)
    earlier_sheets = await list_earlier_sheets(context, sheet)
    is_outage_known = lift.out_of_service_at is not None or any(
        earlier.is_out_of_service for earlier in earlier_sheets
    )
    known_unsafe_ids = await list_unsafe_item_ids(context, lift.id)
    known_unsafe_ids.update(*(earlier.unsafe_item_ids for earlier in earlier_sheets))

    await record_defects(context, build_defect_report(job, sheet.author_uid, content))
    lift_unsafe_ids = await refresh_unsafe_flag(context, lift)
    if submission.left_in_service is not None:
        answer = ServiceAnswer(
            job_id=job.id,
            author_uid=sheet.author_uid,
            left_in_service=submission.left_in_service,
            was_in_service=submission.was_in_service,
            submitted_at=content.submitted_at,
            first_submitted_at=min(
                version.submitted_at for version in (*earlier_sheets, content)
            ),
        )
        await record_service_answer(context, lift, answer)

    is_new_outage = lift.out_of_service_at is not None and not is_outage_known
    new_unsafe_ids = (content.unsafe_item_ids & lift_unsafe_ids) - known_unsafe_ids
    if is_new_outage or new_unsafe_ids:
        await enqueue_alerts(context, sheet.id)


async def list_earlier_sheets(
    context: FirmContext, sheet: JobSheet
) -> list[JobSheetContent]:
    """List the sheets that the author of `sheet` submitted for its job before."""
    sheets = await list_records(
        context,
        JobSheet,
        col(JobSheet.job_id) == sheet.job_id,
        col(JobSheet.author_uid) == sheet.author_uid,
        col(JobSheet.id) != sheet.id,
    )
    return [JobSheetContent.model_validate(earlier.content) for earlier in sheets]


def build_defect_report(
    job: Job, author_uid: UUID, content: JobSheetContent
) -> DefectReport:
    failures = [
        ItemFailure(
            item_id=item.item_id,
            item_text=item.text,
            severity=item.severity,
            note=item.note,
            photo_ids=[str(photo_id) for photo_id in item.photo_ids],
        )
        for item in content.items
        if item.severity is not None
    ]
    return DefectReport(
        job=job,
        author_uid=author_uid,
        reported_at=content.submitted_at,
        failures=failures,
        fixed_defect_ids={defect.id for defect in content.fixed_defects},
    )
