from datetime import timedelta
from uuid import UUID

from sqlmodel import col

from sheave.auth.sessions import Principal
from sheave.errors import IdConflictError
from sheave.firm_context import WriteContext
from sheave.models import Lift, SupportTicket, TicketMessage, TicketStatus
from sheave.record_queries import count_records
from sheave.tickets.queries import get_readable_ticket
from sheave.tickets.schemas import TicketCreate, TicketMessageCreate

# The resolution of a JavaScript date.
MIN_UPDATE_INCREMENT = timedelta(milliseconds=1)


async def create_ticket(
    context: WriteContext, principal: Principal, request: TicketCreate
) -> None:
    if existing_ticket := await context.find_record(SupportTicket, request.id):
        if existing_ticket.author_uid != principal.user_id:
            raise IdConflictError("ticket")
        return
    if request.lift_id is not None:
        # An archived lift is accepted: the ticket may have been queued offline.
        await context.get_record(Lift, request.lift_id)
    ticket = SupportTicket(
        **request.model_dump(),
        firm_id=context.firm_id,
        author_uid=principal.user_id,
        status=TicketStatus.OPEN,
        created_at=context.now,
        updated_at=context.now,
    )
    await context.save(ticket)
    context.notify_user(ticket.author_uid)


async def add_message(
    context: WriteContext,
    principal: Principal,
    ticket_id: UUID,
    request: TicketMessageCreate,
) -> None:
    """Append a reply. It reopens a closed ticket, as it may have been queued."""
    ticket = await get_readable_ticket(context, principal, ticket_id)
    if existing_message := await context.find_record(TicketMessage, request.id):
        if (
            existing_message.ticket_id != ticket.id
            or existing_message.author_uid != principal.user_id
        ):
            raise IdConflictError("reply")
        return
    message_count = await count_records(
        context, TicketMessage, col(TicketMessage.ticket_id) == ticket.id
    )
    await context.save(
        TicketMessage(
            **request.model_dump(),
            firm_id=context.firm_id,
            ticket_id=ticket.id,
            sequence_number=message_count + 1,
            author_uid=principal.user_id,
            created_at=context.now,
        )
    )
    is_author = ticket.author_uid == principal.user_id
    ticket.status = TicketStatus.OPEN if is_author else TicketStatus.ANSWERED
    await save_ticket(context, ticket)


async def close_ticket(
    context: WriteContext, principal: Principal, ticket_id: UUID
) -> None:
    ticket = await get_readable_ticket(context, principal, ticket_id)
    if ticket.status != TicketStatus.CLOSED:
        ticket.status = TicketStatus.CLOSED
        await save_ticket(context, ticket)


async def save_ticket(context: WriteContext, ticket: SupportTicket) -> None:
    # The app picks the newer of two copies by `updated_at`, so it must always increase.
    ticket.updated_at = max(context.now, ticket.updated_at + MIN_UPDATE_INCREMENT)
    await context.save(ticket)
    context.notify_user(ticket.author_uid)
