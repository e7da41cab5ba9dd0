from uuid import UUID

from sheave.buildings.schemas import ContactCreate, ContactUpdate
from sheave.firm_context import WriteContext
from sheave.models import Building, ManagerContact


async def create_contact(
    context: WriteContext, request: ContactCreate
) -> ManagerContact:
    if existing_contact := await context.find_record(ManagerContact, request.id):
        if existing_contact.archived_at is not None:
            # The phone stores the response, so its next pull must remove it again.
            await context.save(existing_contact)
        return existing_contact
    # An archived building is accepted: the contact may have been queued offline.
    await context.get_record(Building, request.building_id)
    contact = ManagerContact(firm_id=context.firm_id, **request.model_dump())
    await context.save(contact)
    return contact


async def update_contact(
    context: WriteContext, contact_id: UUID, update: ContactUpdate
) -> ManagerContact:
    contact = await context.get_unarchived_record(ManagerContact, contact_id)
    await context.save(contact.sqlmodel_update(update.get_sent_values()))
    return contact


async def delete_contact(context: WriteContext, contact_id: UUID) -> None:
    contact = await context.get_record(ManagerContact, contact_id)
    if contact.archived_at is None:
        contact.archived_at = context.now
        await context.save(contact)
