"""Creates the demo firm's support tickets: one in each status."""

from dataclasses import replace
from datetime import timedelta

from dev.server.demo.schedule import SUSPENDED_LIFT_KEY, DemoLift
from dev.server.demo.visits import build_principal
from sheave.firm_context import WriteContext
from sheave.models import User
from sheave.tickets.schemas import TicketCreate, TicketMessageCreate
from sheave.tickets.service import add_message, close_ticket, create_ticket


async def create_tickets(
    context: WriteContext, staff: list[User], lifts: dict[str, DemoLift]
) -> None:
    tom, ewa, _, ruth = [build_principal(context, user) for user in staff]

    def backdate_context(**age: int) -> WriteContext:
        return replace(context, now=context.now - timedelta(**age))

    closed_ticket = TicketCreate(
        subject="Key safe code has changed",
        body="The old code no longer opens the key safe at Corn Mill.",
    )
    reply = TicketMessageCreate(text="Helen Marsh has texted you the new one.")
    await create_ticket(backdate_context(days=9, hours=2), tom, closed_ticket)
    await add_message(backdate_context(days=9, hours=1), ruth, closed_ticket.id, reply)
    await close_ticket(backdate_context(days=9), tom, closed_ticket.id)

    answered_ticket = TicketCreate(
        subject="When does the door operator arrive?",
        body="Siobhán is asking when the lift will be back in service.",
        lift_id=lifts[SUSPENDED_LIFT_KEY].lift.id,
    )
    reply = TicketMessageCreate(
        text="Early next week. I will book you in when it does."
    )
    await create_ticket(backdate_context(days=1), tom, answered_ticket)
    await add_message(backdate_context(hours=22), ruth, answered_ticket.id, reply)

    open_ticket = TicketCreate(
        subject="QR label will not scan",
        body="The label in the motor room is torn. Could you print a new one?",
        lift_id=lifts["Kirkgate Arcade/Goods Lift"].lift.id,
    )
    await create_ticket(backdate_context(minutes=25), ewa, open_ticket)
