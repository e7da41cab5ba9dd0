from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.errors import ConflictError
from sheave.firm_context import WriteContext
from sheave.job_conditions import match_unclosed_jobs
from sheave.models import Job, User, UserSession
from sheave.record_queries import count_records
from sheave.users.queries import match_active_admins
from sheave.users.schemas import ProfileUpdate, UserUpdate


async def update_profile(
    context: WriteContext, user_id: UUID, update: ProfileUpdate
) -> User:
    user = await context.get_record(User, user_id)
    user.display_name = update.display_name
    await context.save(user)
    # A job on a phone carries its assignee's name, so the next pull must resend it.
    await context.session.exec(
        sa.update(Job)
        .where(col(Job.assignee_uid) == user.id, match_unclosed_jobs())
        .values(sync_version=context.sync_version)
    )
    return user


async def update_user(context: WriteContext, user_id: UUID, update: UserUpdate) -> None:
    user = await context.get_record(User, user_id)
    if update.active and not user.active:
        # Sessions outlive a deactivation so that their requests get 403, not 401.
        await context.session.exec(
            sa.delete(UserSession).where(col(UserSession.user_id) == user.id)
        )
    await context.save(user.sqlmodel_update(update.get_sent_values()))
    if await count_records(context, User, match_active_admins()) == 0:
        raise ConflictError(
            "last_admin",
            f"{user.display_name} is the only active administrator. "
            "Make someone else an administrator first.",
        )
