from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.auth.sessions import Principal
from sheave.errors import NotFoundError
from sheave.firm_context import FirmContext
from sheave.models import Building, Lift, SupportTicket, TicketMessage, User
from sheave.pagination import Page, fetch_page
from sheave.record_queries import select_count
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_lift_word, match_user_word, match_word
from sheave.tickets.schemas import (
    TicketMessageResponse,
    TicketQuery,
    TicketResponse,
    TicketSummary,
)

TICKET_ORDER = SortOrder(
    SortKey(col(SupportTicket.updated_at), datetime, is_descending=True),
    SortKey(col(SupportTicket.id), UUID),
)


def select_tickets(context: FirmContext) -> sa.Select[Any]:
    message_count = select_count(
        context, TicketMessage, col(TicketMessage.ticket_id) == SupportTicket.id
    )
    return (
        context.select_columns(SupportTicket, TicketSummary)
        .add_columns(
            col(User.display_name).label("author_name"),
            col(Lift.name).label("lift_name"),
            col(Building.name).label("building_name"),
            col(SupportTicket.screenshot_key).is_not(None).label("has_screenshot"),
            message_count.label("message_count"),
        )
        .select_from(SupportTicket)
        .join(User, col(User.id) == SupportTicket.author_uid)
        .outerjoin(Lift, col(Lift.id) == SupportTicket.lift_id)
        .outerjoin(Building, col(Building.id) == Lift.building_id)
    )


async def list_tickets(
    context: FirmContext, principal: Principal, query: TicketQuery
) -> Page[TicketSummary]:
    statement = select_tickets(context)
    for word in query.search.split():
        statement = statement.where(
            match_user_word(context, word, col(SupportTicket.author_uid))
            | match_lift_word(context, word, col(SupportTicket.lift_id))
            | match_word(word, col(SupportTicket.subject))
        )
    if query.author == "me" or not principal.is_admin:
        statement = statement.where(col(SupportTicket.author_uid) == principal.user_id)
    if query.status:
        statement = statement.where(col(SupportTicket.status).in_(query.status))
    return await fetch_page(context, TicketSummary, statement, TICKET_ORDER, query)


async def get_readable_ticket(
    context: FirmContext, principal: Principal, ticket_id: UUID
) -> SupportTicket:
    ticket = await context.get_record(SupportTicket, ticket_id)
    if not principal.is_admin and ticket.author_uid != principal.user_id:
        raise NotFoundError(SupportTicket.not_found_message)
    return ticket


async def get_ticket(
    context: FirmContext, principal: Principal, ticket_id: UUID
) -> TicketResponse:
    ticket = await get_readable_ticket(context, principal, ticket_id)
    [summary] = await context.fetch_all(
        TicketSummary, select_tickets(context).where(col(SupportTicket.id) == ticket.id)
    )
    statement = (
        context.select_columns(TicketMessage, TicketMessageResponse)
        .add_columns(
            col(TicketMessage.author_uid).label("uid"),
            col(TicketMessage.created_at).label("at"),
            col(User.display_name).label("author_name"),
        )
        .join_from(TicketMessage, User)
        .where(col(TicketMessage.ticket_id) == ticket.id)
        .order_by(col(TicketMessage.sequence_number))
    )
    messages = await context.fetch_all(TicketMessageResponse, statement)
    return TicketResponse(**dict(summary), messages=messages)
