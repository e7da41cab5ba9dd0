"""Derives a defect from its findings and resolutions, and a lift's flag from those."""

from collections import defaultdict
from typing import TypeVar
from uuid import UUID

from sqlmodel import col

from sheave.defects.queries import match_item_defects, match_open_defects
from sheave.defects.severity import get_severity_rank
from sheave.firm_context import FirmContext, WriteContext
from sheave.limits import MAX_PHOTOS_PER_ITEM
from sheave.models import Defect, DefectFinding, DefectResolution, Job, Lift, Severity
from sheave.record_queries import list_records

EventT = TypeVar("EventT", DefectFinding, DefectResolution)


async def refresh_defects(context: WriteContext, defect_ids: set[UUID]) -> None:
    """Recompute the defects, without a query per defect unless it reopens."""
    if not defect_ids:
        return
    defects = await list_records(context, Defect, col(Defect.id).in_(defect_ids))
    findings = await group_by_defect(context, DefectFinding, defect_ids)
    resolutions = await group_by_defect(context, DefectResolution, defect_ids)
    formerly_resolved = [defect for defect in defects if defect.resolved_at is not None]
    for defect in defects:
        if findings[defect.id]:
            apply_findings(defect, findings[defect.id])
            apply_resolutions(defect, resolutions[defect.id])
        else:
            defect.archived_at = context.now
    await context.save(*defects)
    for defect in formerly_resolved:
        if defect.resolved_at is None:
            await merge_into_successor(context, defect)


async def group_by_defect(
    context: FirmContext, model: type[EventT], defect_ids: set[UUID]
) -> defaultdict[UUID, list[EventT]]:
    groups = defaultdict(list)
    for record in await list_records(
        context, model, col(model.defect_id).in_(defect_ids)
    ):
        groups[record.defect_id].append(record)
    return groups


def apply_findings(defect: Defect, findings: list[DefectFinding]) -> None:
    newest_first = sorted(findings, key=lambda finding: finding.found_at, reverse=True)
    last, first = newest_first[0], newest_first[-1]
    notes = [finding.note for finding in newest_first if finding.note.strip()]
    photo_ids = [id for finding in newest_first for id in finding.photo_ids]
    severities = [finding.severity for finding in findings]

    defect.item_text = last.item_text
    # Not the latest: a Fail with the preselected severity must not clear "unsafe".
    defect.severity = max(severities, key=get_severity_rank)
    defect.note = notes[0] if notes else ""
    defect.photo_ids = photo_ids[:MAX_PHOTOS_PER_ITEM]
    defect.finding_count = len(findings)
    defect.first_job_id, defect.first_found_at = first.job_id, first.found_at
    defect.last_job_id, defect.last_found_at = last.job_id, last.found_at


def apply_resolutions(defect: Defect, resolutions: list[DefectResolution]) -> None:
    """Apply the first resolution that no later finding contradicts, if there is one."""
    resolution = min(
        (entry for entry in resolutions if entry.resolved_at >= defect.last_found_at),
        key=lambda entry: entry.resolved_at,
        default=None,
    )
    defect.resolved_at = resolution.resolved_at if resolution else None
    defect.resolved_by_uid = resolution.author_uid if resolution else None
    defect.resolved_job_id = resolution.job_id if resolution else None
    defect.resolution_note = resolution.note if resolution else ""


async def merge_into_successor(context: WriteContext, reopened: Defect) -> None:
    """Merge `reopened` into any defect that its item got while it was resolved."""
    successors = await list_records(
        context,
        Defect,
        match_item_defects(reopened.lift_id, reopened.item_id),
        col(Defect.id) != reopened.id,
        match_open_defects() | (col(Defect.first_found_at) > reopened.first_found_at),
    )
    if not successors:
        return
    successor = min(successors, key=lambda defect: defect.first_found_at)
    findings = await list_records(
        context, DefectFinding, col(DefectFinding.defect_id) == reopened.id
    )
    repair_jobs = await list_records(context, Job, col(Job.defect_id) == reopened.id)
    for record in (*findings, *repair_jobs):
        record.sqlmodel_update({"defect_id": successor.id})
    reopened.archived_at = context.now
    await context.save(reopened, *findings, *repair_jobs)
    await refresh_defects(context, {successor.id})


async def list_unsafe_item_ids(context: FirmContext, lift_id: UUID) -> set[UUID]:
    defects = await list_records(
        context,
        Defect,
        col(Defect.lift_id) == lift_id,
        col(Defect.severity) == Severity.UNSAFE,
        match_open_defects(),
    )
    return {defect.item_id for defect in defects}


async def refresh_unsafe_flag(context: WriteContext, lift: Lift) -> set[UUID]:
    """Return the ids of the items that have an open unsafe defect."""
    item_ids = await list_unsafe_item_ids(context, lift.id)
    if lift.has_unsafe_defect != bool(item_ids):
        lift.has_unsafe_defect = bool(item_ids)
        await context.save(lift)
    return item_ids
