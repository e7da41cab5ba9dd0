from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.defects import queries, service
from sheave.defects.schemas import (
    DefectDetailResponse,
    DefectListItem,
    DefectQuery,
    RepairJobCreate,
    ResolutionCreate,
)
from sheave.dependencies import PrincipalDep, ReadContextDep, WriteContextDep
from sheave.jobs.queries import get_job
from sheave.jobs.schemas import JobResponse
from sheave.pagination import Page

router = APIRouter(tags=["defects"])
admin_router = APIRouter(tags=["defects"])


@router.get("/defects/{id}")
async def get_defect(id: UUID, context: ReadContextDep) -> DefectDetailResponse:
    return await queries.get_defect(context, id)


@admin_router.get("/defects")
async def list_defects(
    query: Annotated[DefectQuery, Query()], context: ReadContextDep
) -> Page[DefectListItem]:
    """Open defects by severity, then oldest first. Resolved ones, latest first."""
    return await queries.list_defects(context, query)


@admin_router.post("/defects/{id}/resolve")
async def resolve_defect(
    id: UUID, body: ResolutionCreate, context: WriteContextDep, principal: PrincipalDep
) -> DefectDetailResponse:
    await service.resolve_defect(context, principal.user_id, id, body.note)
    return await queries.get_defect(context, id)


@admin_router.post("/defects/{id}/repair-job", status_code=201)
async def create_repair_job(
    id: UUID, context: WriteContextDep, body: RepairJobCreate | None = None
) -> JobResponse:
    """If the defect already has an unclosed repair job, return that job unchanged."""
    job_id = await service.create_repair_job(context, id, body or RepairJobCreate())
    return await get_job(context, job_id)
