from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.dependencies import WriteContextDep
from sheave.job_lifecycle import bulk, closing, service
from sheave.job_lifecycle.schemas import (
    BulkAssignment,
    BulkJobResponse,
    ClosedJobResponse,
    JobClosure,
    JobDeletionQuery,
    JobSelection,
    JobUpdate,
)
from sheave.jobs.queries import get_job
from sheave.jobs.schemas import JobCreate, JobResponse
from sheave.schemas import DeletionResponse

admin_router = APIRouter(tags=["jobs"])


@admin_router.post("/jobs", status_code=201)
async def create_job(body: JobCreate, context: WriteContextDep) -> JobResponse:
    await service.create_job(context, body)
    return await get_job(context, body.id)


@admin_router.patch("/jobs/{id}")
async def update_job(
    id: UUID, body: JobUpdate, context: WriteContextDep
) -> JobResponse:
    await service.update_job(context, id, body)
    return await get_job(context, id)


@admin_router.delete("/jobs/{id}")
async def delete_job(
    id: UUID, query: Annotated[JobDeletionQuery, Query()], context: WriteContextDep
) -> DeletionResponse:
    await service.delete_job(context, id, query.replacement_date)
    return DeletionResponse(id=id)


@admin_router.post("/jobs/{id}/close")
async def close_job(
    id: UUID, context: WriteContextDep, body: JobClosure | None = None
) -> ClosedJobResponse:
    await closing.close_job(context, id, body.next_due_at if body else None)
    return await closing.get_closed_job(context, id)


@admin_router.post("/jobs/bulk-assign")
async def assign_jobs(
    body: BulkAssignment, context: WriteContextDep
) -> BulkJobResponse:
    return await bulk.assign_jobs(context, body)


@admin_router.post("/jobs/bulk-close")
async def close_jobs(body: JobSelection, context: WriteContextDep) -> BulkJobResponse:
    return await bulk.close_jobs(context, body)
