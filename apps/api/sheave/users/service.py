from uuid import UUID

from sheave.firm_context import WriteContext
from sheave.models import User
from sheave.users.schemas import ProfileUpdate


async def update_profile(
    context: WriteContext, user_id: UUID, update: ProfileUpdate
) -> User:
    user = await context.get_record(User, user_id)
    user.display_name = update.display_name
    await context.save(user)
    context.notify_user(user.id)
    return user
