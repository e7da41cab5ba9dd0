"""Replaces what a job has stated about defects with what its latest sheet states.

A statement that a corrected sheet repeats keeps its original time, so that it does not
override what other jobs or admins have stated since.
"""

from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col

from sheave.defects.derived_state import refresh_defect
from sheave.defects.queries import match_item_defects
from sheave.defects.severity import is_more_severe
from sheave.firm_context import FirmContext, WriteContext
from sheave.models import Defect, DefectFinding, DefectResolution, Job, Severity
from sheave.record_queries import list_records


@dataclass(frozen=True)
class ItemFailure:
    item_id: UUID
    item_text: str
    severity: Severity
    note: str
    photo_ids: list[str]


@dataclass(frozen=True)
class DefectReport:
    job: Job
    author_uid: UUID
    reported_at: datetime
    failures: list[ItemFailure]
    fixed_defect_ids: set[UUID]


async def record_defects(context: WriteContext, report: DefectReport) -> None:
    # Fixes go first, so that a failure continues a defect whose fix is retracted.
    await replace_fixes(context, report)
    await replace_findings(context, report)


async def replace_fixes(context: WriteContext, report: DefectReport) -> None:
    resolutions = await list_records(
        context, DefectResolution, col(DefectResolution.job_id) == report.job.id
    )
    for resolution in resolutions:
        if resolution.defect_id not in report.fixed_defect_ids:
            await delete_and_refresh(context, resolution)
    recorded_ids = {resolution.defect_id for resolution in resolutions}
    for defect_id in report.fixed_defect_ids - recorded_ids:
        resolution = DefectResolution(
            firm_id=context.firm_id,
            defect_id=defect_id,
            job_id=report.job.id,
            author_uid=report.author_uid,
            resolved_at=report.reported_at,
        )
        await save_and_refresh(context, resolution)


async def replace_findings(context: WriteContext, report: DefectReport) -> None:
    findings = await list_records(
        context, DefectFinding, col(DefectFinding.job_id) == report.job.id
    )
    unmatched_findings = {finding.item_id: finding for finding in findings}
    for failure in report.failures:
        if finding := unmatched_findings.pop(failure.item_id, None):
            await correct_finding(context, report, failure, finding)
        else:
            await add_finding(context, report, failure)
    for finding in unmatched_findings.values():
        # A fault that was found and then fixed on one job stays in the history.
        if finding.defect_id not in report.fixed_defect_ids:
            await delete_and_refresh(context, finding)


async def correct_finding(
    context: WriteContext,
    report: DefectReport,
    failure: ItemFailure,
    finding: DefectFinding,
) -> None:
    # A higher severity is a new statement, which earlier resolutions do not cover.
    if is_more_severe(failure.severity, finding.severity):
        finding.author_uid = report.author_uid
        finding.found_at = report.reported_at
    await save_and_refresh(context, finding.sqlmodel_update(asdict(failure)))


async def add_finding(
    context: WriteContext, report: DefectReport, failure: ItemFailure
) -> None:
    defect = await find_continued_defect(context, report, failure)
    if defect is None:
        defect = Defect(
            **asdict(failure),
            firm_id=context.firm_id,
            lift_id=report.job.lift_id,
            first_job_id=report.job.id,
            first_found_at=report.reported_at,
            last_job_id=report.job.id,
            last_found_at=report.reported_at,
        )
        await context.save(defect)
    finding = DefectFinding(
        **asdict(failure),
        firm_id=context.firm_id,
        defect_id=defect.id,
        job_id=report.job.id,
        author_uid=report.author_uid,
        found_at=report.reported_at,
    )
    await save_and_refresh(context, finding)


async def find_continued_defect(
    context: FirmContext, report: DefectReport, failure: ItemFailure
) -> Defect | None:
    """Return the item's open defect or, for a late sheet, the one resolved since."""
    statement = (
        context.select_records(Defect)
        .where(match_item_defects(report.job.lift_id, failure.item_id))
        .order_by(col(Defect.resolved_at).nulls_last())
    )
    for defect in await context.session.exec(statement):
        if defect.resolved_at is None:
            return defect
        is_worse = is_more_severe(failure.severity, defect.severity)
        if defect.resolved_at > report.reported_at and not is_worse:
            return defect
    return None


async def save_and_refresh(
    context: WriteContext, record: DefectFinding | DefectResolution
) -> None:
    await context.save(record)
    await refresh_defect(context, await context.get_record(Defect, record.defect_id))


async def delete_and_refresh(
    context: WriteContext, record: DefectFinding | DefectResolution
) -> None:
    await context.session.delete(record)
    await refresh_defect(context, await context.get_record(Defect, record.defect_id))
