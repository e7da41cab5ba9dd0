"""Finds out, in one query, whether a pull has anything to send."""

from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, func, select

from sheave.firm_context import FirmContext
from sheave.models import (
    Building,
    Defect,
    Job,
    JobUnassignment,
    Lift,
    MaintenancePlan,
    ManagerContact,
    SyncedRecord,
    TemplateVersion,
)

# Every user of the firm pulls these.
FIRM_WIDE_MODELS: list[type[SyncedRecord]] = [
    Building,
    Defect,
    Lift,
    MaintenancePlan,
    ManagerContact,
    TemplateVersion,
]
# Only their assignee pulls these.
ASSIGNED_MODELS = (Job, JobUnassignment)

TABLE_VERSIONS = sa.union_all(
    *(
        select(func.max(model.sync_version).label("version")).where(
            col(model.firm_id) == sa.bindparam("firm_id")
        )
        for model in FIRM_WIDE_MODELS
    ),
    *(
        select(func.max(model.sync_version)).where(
            col(model.assignee_uid) == sa.bindparam("user_id")
        )
        for model in ASSIGNED_MODELS
    ),
).subquery()
LATEST_VERSION_QUERY = select(func.coalesce(func.max(TABLE_VERSIONS.c.version), 0))


async def get_latest_version(context: FirmContext, user_id: UUID) -> int:
    """Return the highest `sync_version` among the records that `user_id` pulls."""
    result = await context.session.exec(
        LATEST_VERSION_QUERY, params={"firm_id": context.firm_id, "user_id": user_id}
    )
    return int(result.one())
