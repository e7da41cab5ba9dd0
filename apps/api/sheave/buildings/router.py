from fastapi import APIRouter

from sheave.buildings import contacts
from sheave.buildings.schemas import ContactCreate, ContactResponse
from sheave.dependencies import WriteContextDep

router = APIRouter(tags=["buildings"])


@router.post("/contacts", status_code=201)
async def create_contact(
    body: ContactCreate, context: WriteContextDep
) -> ContactResponse:
    return ContactResponse.model_validate(await contacts.create_contact(context, body))
