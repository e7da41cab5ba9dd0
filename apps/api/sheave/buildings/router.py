from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.buildings import contacts, queries, service
from sheave.buildings.schemas import (
    BuildingCreate,
    BuildingDetailResponse,
    BuildingSummary,
    BuildingUpdate,
    ContactCreate,
    ContactQuery,
    ContactResponse,
    ContactSummary,
    ContactUpdate,
)
from sheave.dependencies import ReadContextDep, WriteContextDep
from sheave.pagination import Page, SearchQuery
from sheave.schemas import DeletionResponse

router = APIRouter(tags=["buildings"])
admin_router = APIRouter(tags=["buildings"])


@router.get("/buildings")
async def list_buildings(
    query: Annotated[SearchQuery, Query()], context: ReadContextDep
) -> Page[BuildingSummary]:
    return await queries.list_buildings(context, query)


@router.get("/buildings/{id}")
async def get_building(id: UUID, context: ReadContextDep) -> BuildingDetailResponse:
    return await queries.get_building(context, id)


@admin_router.post("/buildings", status_code=201)
async def create_building(
    body: BuildingCreate, context: WriteContextDep
) -> BuildingDetailResponse:
    await service.create_building(context, body)
    return await queries.get_building(context, body.id)


@admin_router.patch("/buildings/{id}")
async def update_building(
    id: UUID, body: BuildingUpdate, context: WriteContextDep
) -> BuildingDetailResponse:
    await service.update_building(context, id, body)
    return await queries.get_building(context, id)


@admin_router.delete("/buildings/{id}")
async def delete_building(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await service.delete_building(context, id)
    return DeletionResponse(id=id)


@router.get("/contacts")
async def list_contacts(
    query: Annotated[ContactQuery, Query()], context: ReadContextDep
) -> Page[ContactSummary]:
    return await queries.list_contacts(context, query)


@router.get("/contacts/{id}")
async def get_contact(id: UUID, context: ReadContextDep) -> ContactSummary:
    return await queries.get_contact(context, id)


@router.post("/contacts", status_code=201)
async def create_contact(
    body: ContactCreate, context: WriteContextDep
) -> ContactResponse:
    return ContactResponse.model_validate(await contacts.create_contact(context, body))


@admin_router.patch("/contacts/{id}")
async def update_contact(
    id: UUID, body: ContactUpdate, context: WriteContextDep
) -> ContactResponse:
    contact = await contacts.update_contact(context, id, body)
    return ContactResponse.model_validate(contact)


@admin_router.delete("/contacts/{id}")
async def delete_contact(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await contacts.delete_contact(context, id)
    return DeletionResponse(id=id)
