from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.dependencies import PrincipalDep, ReadContextDep, WriteContextDep
from sheave.lifts import queries, service, service_state
from sheave.lifts.schemas import LiftCreate, LiftQuery, LiftResponse, LiftUpdate
from sheave.pagination import Page
from sheave.schemas import DeletionResponse, ShortText

router = APIRouter(tags=["lifts"])
admin_router = APIRouter(tags=["lifts"])


@router.get("/lifts")
async def list_lifts(
    query: Annotated[LiftQuery, Query()], context: ReadContextDep
) -> Page[LiftResponse]:
    return await queries.list_lifts(context, query)


@router.get("/lifts/by-qr/{token}")
async def get_lift_by_code(token: ShortText, context: ReadContextDep) -> LiftResponse:
    return await queries.get_lift_by_code(context, token)


@router.get("/lifts/{id}")
async def get_lift(id: UUID, context: ReadContextDep) -> LiftResponse:
    return await queries.get_lift(context, id)


@admin_router.post("/lifts", status_code=201)
async def create_lift(body: LiftCreate, context: WriteContextDep) -> LiftResponse:
    await service.create_lift(context, body)
    return await queries.get_lift(context, body.id)


@admin_router.patch("/lifts/{id}")
async def update_lift(
    id: UUID, body: LiftUpdate, context: WriteContextDep
) -> LiftResponse:
    await service.update_lift(context, id, body)
    return await queries.get_lift(context, id)


@admin_router.post("/lifts/{id}/regenerate-code")
async def regenerate_lift_code(id: UUID, context: WriteContextDep) -> LiftResponse:
    await service.regenerate_code(context, id)
    return await queries.get_lift(context, id)


@admin_router.post("/lifts/{id}/return-to-service")
async def return_lift_to_service(
    id: UUID, context: WriteContextDep, principal: PrincipalDep
) -> LiftResponse:
    await service_state.return_to_service(context, principal.user_id, id)
    return await queries.get_lift(context, id)


@admin_router.delete("/lifts/{id}")
async def delete_lift(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await service.delete_lift(context, id)
    return DeletionResponse(id=id)
