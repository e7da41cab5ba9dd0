"""A lift's history, read from the signed sheets of its closed jobs."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col

from sheave.firm_context import FirmContext
from sheave.job_sheets.schemas import FailedItem, HistoryEntry, HistoryPage, SheetItem
from sheave.models import Grade, Job, JobSheet, JobStatus, JobType, Lift
from sheave.pagination import PageQuery, fetch_page
from sheave.record_queries import count_records
from sheave.schemas import ApiModel
from sheave.sort_order import SortKey, SortOrder

HISTORY_ORDER = SortOrder(
    SortKey(col(Job.signed_at), datetime, is_descending=True),
    SortKey(col(Job.job_number), int, is_descending=True),
)


class SheetSummary(ApiModel):
    """The part of `JobSheetContent` that the history shows."""

    job_number: int
    job_type: JobType
    technician_name: str
    # Stored `SheetItem` objects. Only the few failed ones are worth validating.
    items: list[Any]


class ClosedJobRow(ApiModel):
    id: UUID
    assignee_uid: UUID | None
    signed_at: datetime
    closed_at: datetime
    content: SheetSummary


async def list_lift_history(
    context: FirmContext, lift_id: UUID, query: PageQuery
) -> HistoryPage:
    lift = await context.get_record(Lift, lift_id)
    conditions = (col(Job.lift_id) == lift.id, col(Job.status) == JobStatus.CLOSED)
    statement = (
        context.select_columns(Job, ClosedJobRow)
        .add_columns(col(JobSheet.content))
        .join_from(Job, JobSheet, col(JobSheet.id) == Job.sheet_id)
        .where(*conditions)
    )
    page = await fetch_page(context, ClosedJobRow, statement, HISTORY_ORDER, query)
    return HistoryPage(
        items=[build_history_entry(row) for row in page.items],
        next_cursor=page.next_cursor,
        total_count=await count_records(context, Job, *conditions),
    )


def build_history_entry(row: ClosedJobRow) -> HistoryEntry:
    return HistoryEntry(
        id=row.id,
        job_number=row.content.job_number,
        type=row.content.job_type,
        assignee_uid=row.assignee_uid,
        technician_name=row.content.technician_name,
        signed_at=row.signed_at,
        closed_at=row.closed_at,
        failed_items=[
            FailedItem.model_validate(SheetItem.model_validate(item))
            for item in row.content.items
            if item["grade"] == Grade.FAIL
        ],
    )
