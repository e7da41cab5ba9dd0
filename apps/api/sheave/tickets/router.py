from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query

from sheave.dependencies import (
    PrincipalDep,
    ReadContextDep,
    ServicesDep,
    WriteContextDep,
)
from sheave.media.responses import ImageResponse, create_image_response
from sheave.pagination import Page
from sheave.tickets import queries, screenshots, service
from sheave.tickets.schemas import (
    ScreenshotUpload,
    TicketCreate,
    TicketMessageCreate,
    TicketQuery,
    TicketResponse,
    TicketSummary,
)

router = APIRouter(tags=["tickets"])


@router.get("/tickets")
async def list_tickets(
    query: Annotated[TicketQuery, Query()],
    context: ReadContextDep,
    principal: PrincipalDep,
) -> Page[TicketSummary]:
    return await queries.list_tickets(context, principal, query)


@router.get("/tickets/{id}")
async def get_ticket(
    id: UUID, context: ReadContextDep, principal: PrincipalDep
) -> TicketResponse:
    return await queries.get_ticket(context, principal, id)


@router.post("/tickets", status_code=201)
async def create_ticket(
    body: TicketCreate, context: WriteContextDep, principal: PrincipalDep
) -> TicketResponse:
    await service.create_ticket(context, principal, body)
    return await queries.get_ticket(context, principal, body.id)


@router.post("/tickets/{id}/messages", status_code=201)
async def create_ticket_message(
    id: UUID,
    body: TicketMessageCreate,
    context: WriteContextDep,
    principal: PrincipalDep,
) -> TicketResponse:
    await service.add_message(context, principal, id, body)
    return await queries.get_ticket(context, principal, id)


@router.post("/tickets/{id}/close")
async def close_ticket(
    id: UUID, context: WriteContextDep, principal: PrincipalDep
) -> TicketResponse:
    await service.close_ticket(context, principal, id)
    return await queries.get_ticket(context, principal, id)


@router.post("/tickets/{id}/screenshot", status_code=201)
async def upload_ticket_screenshot(
    id: UUID,
    body: Annotated[ScreenshotUpload, Form(media_type="multipart/form-data")],
    services: ServicesDep,
    principal: PrincipalDep,
) -> TicketResponse:
    return await screenshots.upload_screenshot(services, principal, id, body)


@router.get("/tickets/{id}/screenshot", response_class=ImageResponse)
async def download_ticket_screenshot(
    id: UUID, context: ReadContextDep, services: ServicesDep, principal: PrincipalDep
) -> ImageResponse:
    key = await screenshots.get_screenshot_key(context, principal, id)
    return await create_image_response(context, services.storage, key)
