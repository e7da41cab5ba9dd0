from sheave.buildings.schemas import ContactCreate
from sheave.firm_context import WriteContext
from sheave.models import Building, ManagerContact


async def create_contact(
    context: WriteContext, request: ContactCreate
) -> ManagerContact:
    if existing_contact := await context.find_record(ManagerContact, request.id):
        return existing_contact
    # An archived building is accepted: the contact may have been queued offline.
    await context.get_record(Building, request.building_id)
    contact = ManagerContact(firm_id=context.firm_id, **request.model_dump())
    await context.save(contact)
    return contact
