from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.auth.invitation_codes import (
    match_outstanding_invitations,
)
from sheave.firm_context import FirmContext
from sheave.invitations.schemas import (
    InvitationResponse,
    InvitationState,
)
from sheave.models import Invitation
from sheave.pagination import Page, PageQuery, fetch_page
from sheave.record_queries import fetch_one
from sheave.sort_order import SortKey, SortOrder

INVITATION_ORDER = SortOrder(
    SortKey(col(Invitation.issued_at), datetime, is_descending=True),
    SortKey(col(Invitation.id), UUID),
)


def select_invitations(context: FirmContext) -> sa.Select[Any]:
    state = sa.case(
        (col(Invitation.used_at).is_not(None), InvitationState.USED.value),
        (col(Invitation.revoked_at).is_not(None), InvitationState.REVOKED.value),
        (col(Invitation.expires_at) > context.now, InvitationState.PENDING.value),
        else_=InvitationState.EXPIRED.value,
    )
    return context.select_columns(Invitation, InvitationResponse).add_columns(
        state.label("state")
    )


async def list_invitations(
    context: FirmContext, query: PageQuery
) -> Page[InvitationResponse]:
    statement = select_invitations(context).where(match_outstanding_invitations())
    return await fetch_page(
        context, InvitationResponse, statement, INVITATION_ORDER, query
    )


async def get_invitation(
    context: FirmContext, invitation_id: UUID
) -> InvitationResponse:
    statement = select_invitations(context).where(col(Invitation.id) == invitation_id)
    return await fetch_one(context, Invitation, InvitationResponse, statement)
