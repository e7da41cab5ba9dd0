from datetime import datetime
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.defects.schemas import (
    DefectDetailResponse,
    DefectListItem,
    DefectQuery,
    DefectSummary,
    FindingResponse,
    RepairJobSummary,
)
from sheave.defects.severity import SEVERITY_RANKS
from sheave.firm_context import FirmContext
from sheave.job_conditions import match_unclosed_jobs
from sheave.models import Building, Defect, DefectFinding, Job, Lift, User
from sheave.pagination import Page, fetch_page
from sheave.record_queries import fetch_one, match_unarchived
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_lift_word, match_word

OPEN_DEFECT_ORDER = SortOrder(
    SortKey(
        sa.case(SEVERITY_RANKS, value=col(Defect.severity)), int, is_descending=True
    ),
    SortKey(col(Defect.first_found_at), datetime),
    SortKey(col(Defect.id), UUID),
)
RESOLVED_DEFECT_ORDER = SortOrder(
    SortKey(col(Defect.resolved_at), datetime, is_descending=True),
    SortKey(col(Defect.id), UUID),
)


def match_open_defects() -> sa.ColumnElement[bool]:
    return col(Defect.resolved_at).is_(None) & match_unarchived(Defect)


def match_item_defects(lift_id: UUID, item_id: UUID) -> sa.ColumnElement[bool]:
    return sa.and_(
        col(Defect.lift_id) == lift_id,
        col(Defect.item_id) == item_id,
        match_unarchived(Defect),
    )


def select_defect_summaries(context: FirmContext) -> sa.Select[Any]:
    return (
        context.select_columns(Defect, DefectSummary)
        .add_columns(
            col(Lift.name).label("lift_name"),
            col(Lift.out_of_service_at).label("lift_out_of_service_at"),
            col(Lift.building_id),
            col(Building.name).label("building_name"),
            col(User.display_name).label("resolved_by_name"),
            col(Job.job_number).label("resolved_job_number"),
        )
        .select_from(Defect)
        .join(Lift, col(Lift.id) == Defect.lift_id)
        .join(Building, col(Building.id) == Lift.building_id)
        .outerjoin(User, col(User.id) == Defect.resolved_by_uid)
        .outerjoin(Job, col(Job.id) == Defect.resolved_job_id)
        .where(match_unarchived(Defect), match_unarchived(Lift))
    )


async def list_defects(
    context: FirmContext, query: DefectQuery
) -> Page[DefectListItem]:
    statement = select_defect_summaries(context)
    for word in query.search.split():
        statement = statement.where(
            match_lift_word(context, word, col(Defect.lift_id))
            | match_word(word, col(Defect.item_text), col(Defect.note))
        )
    if query.status == "open":
        statement = statement.where(match_open_defects())
        order = OPEN_DEFECT_ORDER
    else:
        statement = statement.where(col(Defect.resolved_at).is_not(None))
        order = RESOLVED_DEFECT_ORDER
    if query.severity is not None:
        statement = statement.where(col(Defect.severity) == query.severity)
    if query.lift_id is not None:
        statement = statement.where(col(Defect.lift_id) == query.lift_id)
    if query.building_id is not None:
        statement = statement.where(col(Lift.building_id) == query.building_id)

    page = await fetch_page(context, DefectSummary, statement, order, query)
    repair_jobs = await get_repair_jobs(context, [defect.id for defect in page.items])
    items = [
        DefectListItem(**dict(defect), repair_job=repair_jobs.get(defect.id))
        for defect in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def get_defect(context: FirmContext, defect_id: UUID) -> DefectDetailResponse:
    statement = select_defect_summaries(context).where(col(Defect.id) == defect_id)
    defect = await fetch_one(context, Defect, DefectSummary, statement)
    repair_jobs = await get_repair_jobs(context, [defect.id])
    return DefectDetailResponse(
        **dict(defect),
        repair_job=repair_jobs.get(defect.id),
        findings=await list_findings(context, defect.id),
    )


async def list_findings(context: FirmContext, defect_id: UUID) -> list[FindingResponse]:
    statement = (
        context.select_columns(DefectFinding, FindingResponse)
        .add_columns(col(Job.job_number), col(User.display_name).label("author_name"))
        .select_from(DefectFinding)
        .join(Job, col(Job.id) == DefectFinding.job_id)
        .join(User, col(User.id) == DefectFinding.author_uid)
        .where(col(DefectFinding.defect_id) == defect_id)
        .order_by(col(DefectFinding.found_at).desc(), col(Job.job_number).desc())
    )
    return await context.fetch_all(FindingResponse, statement)


async def get_repair_jobs(
    context: FirmContext, defect_ids: list[UUID]
) -> dict[UUID, RepairJobSummary]:
    """Return the newest unclosed repair job of each defect that has one."""
    statement = (
        context.select_columns(Job, RepairJobSummary)
        .add_columns(col(User.display_name).label("assignee_name"))
        .outerjoin_from(Job, User, col(User.id) == Job.assignee_uid)
        .where(col(Job.defect_id).in_(defect_ids), match_unclosed_jobs())
        .order_by(col(Job.job_number))
    )
    jobs = await context.fetch_all(RepairJobSummary, statement)
    return {job.defect_id: job for job in jobs}
