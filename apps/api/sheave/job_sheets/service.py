from uuid import UUID

from pydantic import JsonValue
from sqlmodel import col

from sheave.auth.sessions import Principal
from sheave.batching import mark_modified
from sheave.errors import ConflictError, IdConflictError, InvalidInputError
from sheave.firm_context import WriteContext
from sheave.job_sheets.content import build_sheet_content
from sheave.job_sheets.lift_updates import apply_sheet_to_lift
from sheave.job_sheets.schemas import DisplayedResult, JobSubmission, SheetItem
from sheave.job_sheets.submission_rule import SubmissionProblem, find_submission_problem
from sheave.jobs.access import require_assignee, require_editable, require_in_progress
from sheave.jobs.schemas import ResultResponse
from sheave.jobs.service import save_job_work
from sheave.models import Job, JobSheet, Lift, SignRequest, SignRequestState

PROBLEM_MESSAGES = {
    SubmissionProblem.GRADE_MISSING: "has no grade",
    SubmissionProblem.EVIDENCE_MISSING: "failed and needs a note or a photo",
    SubmissionProblem.PHOTO_MISSING: "failed and needs a photo",
}


class JobSheetOutdatedError(ConflictError):
    def __init__(self, changed_item_ids: list[UUID]) -> None:
        super().__init__(
            "job_sheet_outdated",
            "The job sheet changed on another device. Check it and sign off again.",
            {"itemIds": [str(item_id) for item_id in changed_item_ids]},
        )


class JobNotSubmittedError(ConflictError):
    def __init__(self, job: Job) -> None:
        super().__init__(
            "job_not_submitted", f"Job {job.job_number} has no submitted job sheet."
        )


async def submit_job(
    context: WriteContext, principal: Principal, job_id: UUID, submission: JobSubmission
) -> None:
    job = await context.get_record(Job, job_id)
    if existing := await context.find_record(JobSheet, submission.sheet_id):
        if existing.job_id != job.id or existing.author_uid != principal.user_id:
            raise IdConflictError("job sheet")
        return

    require_assignee(job, principal)
    require_editable(job)
    lift = await context.get_record(Lift, job.lift_id)
    content = await build_sheet_content(context, job, lift, submission)
    if submission.results is not None:
        require_same_results(content.items, submission.results)
    require_complete_items(content.items)
    if content.unsafe_item_ids and submission.left_in_service is None:
        raise InvalidInputError(
            "service_state_required",
            "A defect is unsafe. Say whether the lift was left in service.",
        )

    serialized_content = content.model_dump(mode="json")
    sheet = JobSheet(
        id=submission.sheet_id,
        firm_id=context.firm_id,
        job_id=job.id,
        author_uid=principal.user_id,
        content=serialized_content,
    )
    job.sheet_id = sheet.id
    job.submitted_at = content.submitted_at
    job.labour_minutes = content.labour_minutes
    job.technician_notes = content.technician_notes
    job.sheet_outcome = serialized_content["outcome"]
    await save_job_work(context, job)
    await context.save(sheet)
    await apply_sheet_to_lift(context, job, lift, sheet, submission)
    await supersede_sign_requests(context, job)


async def withdraw_job_sheet(
    context: WriteContext, principal: Principal, job_id: UUID
) -> None:
    """Unlock the job and expire its link. A job that is not locked stays as it is."""
    job = await context.get_unarchived_record(Job, job_id)
    require_assignee(job, principal)
    require_in_progress(job)
    if job.sheet_id is not None:
        await supersede_sign_requests(context, job)
        await unlock_jobs(context, job)


async def unlock_jobs(context: WriteContext, *jobs: Job) -> None:
    for job in jobs:
        job.sheet_id = None
        job.submitted_at = None
    await context.save(*jobs)


def get_compared_values(
    result: SheetItem | DisplayedResult | ResultResponse,
) -> tuple[object, ...]:
    return result.grade, result.severity, result.note, set(result.photo_ids)


def require_same_results(
    items: list[SheetItem], displayed_results: list[DisplayedResult]
) -> None:
    displayed_values = {
        result.item_id: get_compared_values(result) for result in displayed_results
    }
    changed_item_ids = [
        item.item_id
        for item in items
        if displayed_values.get(item.item_id) != get_compared_values(item)
    ]
    if changed_item_ids:
        raise JobSheetOutdatedError(changed_item_ids)


def require_complete_items(items: list[SheetItem]) -> None:
    problems: dict[str, JsonValue] = {}
    messages = []
    for item in items:
        problem = find_submission_problem(
            grade=item.grade,
            note=item.note,
            photo_count=len(item.photo_ids),
            requires_photo_on_fail=item.requires_photo_on_fail,
        )
        if problem is not None:
            problems[str(item.item_id)] = problem
            messages.append(f'"{item.text}" {PROBLEM_MESSAGES[problem]}.')
    if problems:
        raise InvalidInputError(
            "checklist_incomplete", messages[0], {"problems": problems}
        )


async def supersede_sign_requests(context: WriteContext, *jobs: Job) -> None:
    """Detach each job's current sign request, and expire its link if it is pending."""
    statement = context.select_records(SignRequest).where(
        col(SignRequest.job_id).in_([job.id for job in jobs]),
        col(SignRequest.is_current),
    )
    sign_requests = (await context.session.exec(statement)).all()
    for sign_request in sign_requests:
        sign_request.is_current = False
        if sign_request.state == SignRequestState.PENDING:
            sign_request.state = SignRequestState.EXPIRED
    mark_modified(sign_requests, "state")
    await context.save(*sign_requests)
