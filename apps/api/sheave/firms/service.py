from pydantic import SecretStr
from sqlmodel import select

from sheave.auth.invitation_codes import issue_invitation
from sheave.checklists.service import create_starter_templates
from sheave.errors import ConflictError
from sheave.firm_context import WriteContext, begin_write
from sheave.firms.schemas import TIME_ZONE_NAMES, FirmCreate, FirmUpdate
from sheave.models import Firm, Role, User
from sheave.services import Services


async def create_firm(
    services: Services, secret: SecretStr, request: FirmCreate
) -> tuple[Firm, str]:
    """Return a new firm, with starter templates, and its admin's invitation code."""
    firm = Firm(
        name=request.name,
        time_zone=request.time_zone,
        created_at=services.clock.get_time(),
    )
    async with services.database.begin_transaction() as session:
        users = await session.exec(
            select(User).where(User.email == request.admin_email)
        )
        if users.first() is not None:
            raise ConflictError(
                "email_taken", f"{request.admin_email} already has an account."
            )
        session.add(firm)

    async with begin_write(services, firm.id) as context:
        await create_starter_templates(context)
        _, code = await issue_invitation(
            context, secret, email=request.admin_email, role=Role.ADMIN
        )
    return firm, code


async def update_firm(context: WriteContext, update: FirmUpdate) -> Firm:
    firm = await context.get_firm()
    firm.sqlmodel_update(update.get_sent_values())
    context.notify_all_users()
    return firm


def list_time_zone_names() -> list[str]:
    """Omit names such as EST and Etc/GMT+5, which ignore daylight saving time."""
    location_names = [
        name for name in TIME_ZONE_NAMES if "/" in name and not name.startswith("Etc/")
    ]
    return [*sorted(location_names), "UTC"]
