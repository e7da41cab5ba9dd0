from collections.abc import Callable

from sheave.errors import ApiError, NotFoundError
from sheave.firm_context import WriteContext
from sheave.job_lifecycle.closing import close_signed_jobs, require_signed
from sheave.job_lifecycle.schemas import (
    BulkAssignment,
    BulkJobResponse,
    BulkJobResult,
    JobSelection,
    JobUpdate,
)
from sheave.job_lifecycle.service import update_unsigned_jobs
from sheave.jobs.access import require_unsigned
from sheave.models import Job
from sheave.record_queries import find_records, match_unarchived
from sheave.schemas import ErrorResponse
from sheave.users.assignees import require_assignable_user


async def assign_jobs(
    context: WriteContext, request: BulkAssignment
) -> BulkJobResponse:
    await require_assignable_user(context, request.assignee_uid)
    jobs, response = await validate_selection(context, request, require_unsigned)
    update = JobUpdate(assignee_uid=request.assignee_uid)
    await update_unsigned_jobs(context, jobs, update)
    return response


async def close_jobs(context: WriteContext, request: JobSelection) -> BulkJobResponse:
    jobs, response = await validate_selection(context, request, require_signed)
    await close_signed_jobs(context, jobs)
    return response


async def validate_selection(
    context: WriteContext, selection: JobSelection, validate_job: Callable[[Job], None]
) -> tuple[list[Job], BulkJobResponse]:
    """Return the jobs that `validate_job` accepts, and a result per selected id."""
    jobs = await find_records(context, Job, selection.job_ids, match_unarchived(Job))
    accepted_jobs = {}
    results = []
    for job_id in selection.job_ids:
        result = BulkJobResult(job_id=job_id, error=None)
        try:
            if job_id not in jobs:
                raise NotFoundError(Job.not_found_message)
            validate_job(jobs[job_id])
            accepted_jobs[job_id] = jobs[job_id]
        except ApiError as error:
            result.error = ErrorResponse.model_validate(error)
        results.append(result)
    return list(accepted_jobs.values()), BulkJobResponse(results=results)
