from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.dependencies import ReadContextDep, WriteContextDep
from sheave.pagination import Page
from sheave.plans import bulk, creation, queries, service
from sheave.plans.schemas import (
    BulkPlanCreate,
    BulkPlanResponse,
    PlanCreate,
    PlanQuery,
    PlanSummary,
    PlanUpdate,
)
from sheave.schemas import DeletionResponse

admin_router = APIRouter(tags=["plans"])


@admin_router.get("/plans")
async def list_plans(
    query: Annotated[PlanQuery, Query()], context: ReadContextDep
) -> Page[PlanSummary]:
    return await queries.list_plans(context, query)


@admin_router.get("/plans/{id}")
async def get_plan(id: UUID, context: ReadContextDep) -> PlanSummary:
    return await queries.get_plan(context, id)


@admin_router.post("/plans", status_code=201)
async def create_plan(body: PlanCreate, context: WriteContextDep) -> PlanSummary:
    await creation.create_plan(context, body)
    return await queries.get_plan(context, body.id)


@admin_router.post("/plans/bulk")
async def create_plans(
    body: BulkPlanCreate, context: WriteContextDep
) -> BulkPlanResponse:
    return await bulk.create_missing_plans(context, body)


@admin_router.patch("/plans/{id}")
async def update_plan(
    id: UUID, body: PlanUpdate, context: WriteContextDep
) -> PlanSummary:
    await service.update_plan(context, id, body)
    return await queries.get_plan(context, id)


@admin_router.delete("/plans/{id}")
async def delete_plan(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await service.delete_plan(context, id)
    return DeletionResponse(id=id)
