from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sheave.checklists import queries, service
from sheave.checklists.schemas import (
    TemplateCreate,
    TemplateDetailResponse,
    TemplateResponse,
    TemplateUpdate,
)
from sheave.dependencies import ReadContextDep, WriteContextDep
from sheave.pagination import Page, PageQuery, SearchQuery
from sheave.schemas import DeletionResponse

# The upper bound is that of the INTEGER column.
VersionNumber = Annotated[int, Path(ge=1, lt=2**31)]

router = APIRouter(tags=["templates"])
admin_router = APIRouter(tags=["templates"])


@router.get("/templates")
async def list_templates(
    query: Annotated[SearchQuery, Query()], context: ReadContextDep
) -> Page[TemplateDetailResponse]:
    return await queries.list_templates(context, query)


@router.get("/templates/{id}")
async def get_template(id: UUID, context: ReadContextDep) -> TemplateDetailResponse:
    return await queries.get_template(context, id)


@router.get("/templates/{id}/versions")
async def list_template_versions(
    id: UUID, query: Annotated[PageQuery, Query()], context: ReadContextDep
) -> Page[TemplateResponse]:
    return await queries.list_template_versions(context, id, query)


@router.get("/templates/{id}/versions/{version}")
async def get_template_version(
    id: UUID, version: VersionNumber, context: ReadContextDep
) -> TemplateResponse:
    return await queries.get_template_version(context, id, version)


@admin_router.post("/templates", status_code=201)
async def create_template(
    body: TemplateCreate, context: WriteContextDep
) -> TemplateDetailResponse:
    await service.create_template(context, body)
    return await queries.get_template(context, body.id)


@admin_router.patch("/templates/{id}")
async def update_template(
    id: UUID, body: TemplateUpdate, context: WriteContextDep
) -> TemplateDetailResponse:
    await service.update_template(context, id, body)
    return await queries.get_template(context, id)


@admin_router.delete("/templates/{id}")
async def delete_template(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await service.delete_template(context, id)
    return DeletionResponse(id=id)
