from functools import cache
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from sheave.auth.sessions import Principal
from sheave.firm_context import WriteContext
from sheave.jobs.access import (
    require_assignee,
    require_checklist_items,
    require_editable,
)
from sheave.jobs.child_records import list_photos, list_results
from sheave.jobs.schemas import ResultResponse
from sheave.jobs.service import save_job_work
from sheave.models import ChecklistResult, Job
from sheave.results.schemas import ItemResultUpdate, ResultUpdate


async def save_results(
    context: WriteContext,
    principal: Principal,
    job_id: UUID,
    updates: list[ItemResultUpdate],
) -> list[ResultResponse]:
    """Merge `updates` per item, and return the stored results of those items.

    The latest `updated_at` wins, and a tie keeps the stored result.
    """
    job = await context.get_record(Job, job_id)
    latest_updates = get_latest_updates(updates)
    is_updated_item = col(ChecklistResult.item_id).in_(latest_updates)
    statement = select(
        ChecklistResult.item_id, ChecklistResult.updated_at, ChecklistResult.author_uid
    ).where(ChecklistResult.job_id == job.id, is_updated_item)
    stored_rows = set(await context.session.exec(statement))
    stored_times = {item_id: updated_at for item_id, updated_at, _ in stored_rows}

    # A repeat succeeds even if the job has been reassigned since the first request.
    is_repeat = all(
        (item_id, update.updated_at, principal.user_id) in stored_rows
        for item_id, update in latest_updates.items()
    )
    if not is_repeat:
        require_assignee(job, principal)

    newer_updates = [
        update
        for item_id, update in latest_updates.items()
        if item_id not in stored_times or update.updated_at > stored_times[item_id]
    ]
    if newer_updates:
        require_editable(job)
        await require_checklist_items(context, job, latest_updates)
        await upsert_results(context, job, newer_updates)
        await save_job_work(context, job)
    photos = await list_photos(context, [job.id])
    return await list_results(context, [job.id], photos, is_updated_item)


def get_latest_updates(updates: list[ItemResultUpdate]) -> dict[UUID, ItemResultUpdate]:
    oldest_first = sorted(updates, key=lambda update: update.updated_at)
    return {update.item_id: update for update in oldest_first}


@cache
def build_upsert_statement() -> sa.Insert:
    statement = insert(ChecklistResult)
    column_names = [*ResultUpdate.model_fields, "author_uid"]
    return statement.on_conflict_do_update(
        index_elements=["job_id", "item_id"],
        set_={name: statement.excluded[name] for name in column_names},
    )


async def upsert_results(
    context: WriteContext, job: Job, updates: list[ItemResultUpdate]
) -> None:
    rows = [
        {"job_id": job.id, "author_uid": job.assignee_uid, **update.model_dump()}
        for update in updates
    ]
    connection = await context.session.connection()
    await connection.execute(build_upsert_statement(), rows)
