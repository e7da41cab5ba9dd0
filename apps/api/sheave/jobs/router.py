from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.dependencies import PrincipalDep, ReadContextDep, WriteContextDep
from sheave.jobs import queries, service
from sheave.jobs.schemas import (
    JobDetailResponse,
    JobListItem,
    JobQuery,
    JobResponse,
    JobStart,
)
from sheave.pagination import Page

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def list_jobs(
    query: Annotated[JobQuery, Query()],
    context: ReadContextDep,
    principal: PrincipalDep,
) -> Page[JobListItem]:
    return await queries.list_jobs(context, principal, query)


@router.get("/jobs/{id}")
async def get_job(
    id: UUID, context: ReadContextDep, principal: PrincipalDep
) -> JobDetailResponse:
    return await queries.get_job_detail(context, principal, id)


@router.post("/jobs/{id}/start")
async def start_job(
    id: UUID,
    context: WriteContextDep,
    principal: PrincipalDep,
    body: JobStart | None = None,
) -> JobResponse:
    await service.start_job(context, principal, id, body or JobStart())
    return await queries.get_job(context, id)
