from uuid import UUID

from sheave.errors import ConflictError
from sheave.firm_context import FirmContext
from sheave.models import User


async def require_assignable_user(context: FirmContext, user_id: UUID | None) -> None:
    """Accept an active user of the firm, or None for no assignee."""
    if user_id is None:
        return
    user = await context.get_record(User, user_id)
    if not user.active:
        raise ConflictError(
            "assignee_deactivated",
            f"{user.display_name} is deactivated. Choose someone else.",
        )
