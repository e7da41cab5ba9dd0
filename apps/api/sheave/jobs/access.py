"""Who may read a job, and when its assignee may write to it."""

from collections.abc import Iterable
from uuid import UUID

from sheave.auth.sessions import Principal
from sheave.checklists.queries import get_job_template
from sheave.errors import ConflictError, NotFoundError
from sheave.firm_context import FirmContext
from sheave.models import Job, JobStatus


async def get_readable_job(
    context: FirmContext, principal: Principal, job_id: UUID
) -> Job:
    job = await context.get_unarchived_record(Job, job_id)
    if not principal.is_admin and job.assignee_uid != principal.user_id:
        raise NotFoundError(Job.not_found_message)
    return job


def require_assignee(job: Job, principal: Principal) -> None:
    if job.assignee_uid != principal.user_id:
        raise ConflictError(
            "job_not_assigned", f"Job {job.job_number} is not assigned to you."
        )


def require_unsigned(job: Job) -> None:
    if job.status == JobStatus.CLOSED:
        raise ConflictError("job_closed", f"Job {job.job_number} is closed.")
    if job.status == JobStatus.SIGNED:
        raise ConflictError("job_signed", f"Job {job.job_number} is already signed.")


def require_in_progress(job: Job) -> None:
    require_unsigned(job)
    if job.status != JobStatus.IN_PROGRESS:
        raise ConflictError(
            "job_not_started", f"Job {job.job_number} has not been started."
        )


def require_editable(job: Job) -> None:
    require_in_progress(job)
    if job.sheet_id is not None:
        raise ConflictError(
            "job_locked", f"Job {job.job_number} is locked while it awaits sign-off."
        )


async def require_checklist_items(
    context: FirmContext, job: Job, item_ids: Iterable[UUID]
) -> None:
    template = await get_job_template(context, job)
    if not {item.item_id for item in template.items}.issuperset(item_ids):
        raise NotFoundError("This item is not on the job's checklist.")
