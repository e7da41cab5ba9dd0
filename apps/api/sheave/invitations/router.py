from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from sheave.dependencies import (
    ReadContextDep,
    ServicesDep,
    SettingsDep,
    WriteContextDep,
)
from sheave.invitations import queries, service
from sheave.invitations.mails import send_invitation
from sheave.invitations.schemas import (
    InvitationCreate,
    InvitationResponse,
    IssuedInvitation,
)
from sheave.pagination import Page, PageQuery
from sheave.schemas import DeletionResponse

admin_router = APIRouter(tags=["invitations"])


@admin_router.get("/invitations")
async def list_invitations(
    query: Annotated[PageQuery, Query()], context: ReadContextDep
) -> Page[InvitationResponse]:
    """List the invitations that are neither used nor revoked, newest first."""
    return await queries.list_invitations(context, query)


@admin_router.get("/invitations/{id}")
async def get_invitation(id: UUID, context: ReadContextDep) -> InvitationResponse:
    return await queries.get_invitation(context, id)


@admin_router.post("/invitations", status_code=201)
async def create_invitation(
    body: InvitationCreate,
    context: WriteContextDep,
    settings: SettingsDep,
    services: ServicesDep,
    tasks: BackgroundTasks,
) -> IssuedInvitation:
    """Mail an invitation. A repeat returns the same code and sends no mail."""
    invitation, is_repeat = await service.create_invitation(
        context, settings.jwt_secret, body
    )
    if not is_repeat:
        tasks.add_task(send_invitation, settings, services, invitation)
    return invitation


@admin_router.post("/invitations/{id}/resend")
async def resend_invitation(
    id: UUID,
    context: WriteContextDep,
    settings: SettingsDep,
    services: ServicesDep,
    tasks: BackgroundTasks,
) -> IssuedInvitation:
    """Mail a new code, which invalidates the previous one."""
    invitation = await service.resend_invitation(context, settings.jwt_secret, id)
    tasks.add_task(send_invitation, settings, services, invitation)
    return invitation


@admin_router.delete("/invitations/{id}")
async def revoke_invitation(id: UUID, context: WriteContextDep) -> DeletionResponse:
    await service.revoke_invitation(context, id)
    return DeletionResponse(id=id)
