from collections.abc import Awaitable, Callable
from uuid import UUID

from sheave.errors import ApiError
from sheave.firm_context import WriteContext
from sheave.job_lifecycle.closing import close_job
from sheave.job_lifecycle.schemas import (
    BulkAssignment,
    BulkJobResponse,
    BulkJobResult,
    JobSelection,
    JobUpdate,
)
from sheave.job_lifecycle.service import update_job
from sheave.schemas import ErrorResponse
from sheave.users.assignees import require_assignable_user


async def assign_jobs(
    context: WriteContext, request: BulkAssignment
) -> BulkJobResponse:
    await require_assignable_user(context, request.assignee_uid)
    update = JobUpdate(assignee_uid=request.assignee_uid)
    return await apply_to_jobs(
        request, lambda job_id: update_job(context, job_id, update)
    )


async def close_jobs(context: WriteContext, request: JobSelection) -> BulkJobResponse:
    return await apply_to_jobs(request, lambda job_id: close_job(context, job_id))


async def apply_to_jobs(
    selection: JobSelection, operation: Callable[[UUID], Awaitable[None]]
) -> BulkJobResponse:
    """Collect a result per job. `operation` must not write before it refuses."""
    results = []
    for job_id in selection.job_ids:
        result = BulkJobResult(job_id=job_id, error=None)
        try:
            await operation(job_id)
        except ApiError as error:
            result.error = ErrorResponse.model_validate(error)
        results.append(result)
    return BulkJobResponse(results=results)
