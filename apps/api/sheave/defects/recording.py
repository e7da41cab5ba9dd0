"""Replaces what a job has stated about defects with what its latest sheet states.

A statement that a corrected sheet repeats keeps its original time, so that it does not
override what other jobs or admins have stated since.
"""

from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col

from sheave.defects.derived_state import refresh_defects
from sheave.defects.severity import is_more_severe
from sheave.firm_context import WriteContext
from sheave.models import Defect, DefectFinding, DefectResolution, Job, Severity
from sheave.record_queries import list_records, match_unarchived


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
    new_resolutions = [
        DefectResolution(
            firm_id=context.firm_id,
            defect_id=defect_id,
            job_id=report.job.id,
            author_uid=report.author_uid,
            resolved_at=report.reported_at,
        )
        for defect_id in report.fixed_defect_ids - recorded_ids
    ]
    await save_and_refresh(context, *new_resolutions)


async def replace_findings(context: WriteContext, report: DefectReport) -> None:
    findings = await list_records(
        context, DefectFinding, col(DefectFinding.job_id) == report.job.id
    )
    unmatched_findings = {finding.item_id: finding for finding in findings}
    corrected_findings = []
    new_failures = []
    for failure in report.failures:
        if finding := unmatched_findings.pop(failure.item_id, None):
            corrected_findings.append(correct_finding(report, failure, finding))
        else:
            new_failures.append(failure)
    await save_and_refresh(context, *corrected_findings)
    if new_failures:
        await add_findings(context, report, new_failures)
    for finding in unmatched_findings.values():
        # A fault that was found and then fixed on one job stays in the history.
        if finding.defect_id not in report.fixed_defect_ids:
            await delete_and_refresh(context, finding)


def correct_finding(
    report: DefectReport, failure: ItemFailure, finding: DefectFinding
) -> DefectFinding:
    # A higher severity is a new statement, which earlier resolutions do not cover.
    if is_more_severe(failure.severity, finding.severity):
        finding.author_uid = report.author_uid
        finding.found_at = report.reported_at
    return finding.sqlmodel_update(asdict(failure))


async def add_findings(
    context: WriteContext, report: DefectReport, failures: list[ItemFailure]
) -> None:
    statement = (
        context.select_records(Defect)
        .where(col(Defect.lift_id) == report.job.lift_id, match_unarchived(Defect))
        .order_by(col(Defect.resolved_at).nulls_last())
    )
    lift_defects = list(await context.session.exec(statement))
    defects = [
        find_continued_defect(lift_defects, report, failure)
        or build_defect(report, failure)
        for failure in failures
    ]
    await context.save(*defects)
    findings = [
        DefectFinding(
            **asdict(failure),
            firm_id=context.firm_id,
            defect_id=defect.id,
            job_id=report.job.id,
            author_uid=report.author_uid,
            found_at=report.reported_at,
        )
        for failure, defect in zip(failures, defects, strict=True)
    ]
    await save_and_refresh(context, *findings)


def find_continued_defect(
    lift_defects: list[Defect], report: DefectReport, failure: ItemFailure
) -> Defect | None:
    """Return the item's open defect or, for a late sheet, the one resolved since.

    `lift_defects` is sorted by `resolved_at`, with open defects last.
    """
    for defect in lift_defects:
        if defect.item_id != failure.item_id:
            continue
        if defect.resolved_at is None:
            return defect
        is_worse = is_more_severe(failure.severity, defect.severity)
        if defect.resolved_at > report.reported_at and not is_worse:
            return defect
    return None


def build_defect(report: DefectReport, failure: ItemFailure) -> Defect:
    return Defect(
        **asdict(failure),
        firm_id=report.job.firm_id,
        lift_id=report.job.lift_id,
        first_job_id=report.job.id,
        first_found_at=report.reported_at,
        last_job_id=report.job.id,
        last_found_at=report.reported_at,
    )


async def save_and_refresh(
    context: WriteContext, *records: DefectFinding | DefectResolution
) -> None:
    await context.save(*records)
    await refresh_defects(context, {record.defect_id for record in records})


async def delete_and_refresh(
    context: WriteContext, record: DefectFinding | DefectResolution
) -> None:
    await context.session.delete(record)
    await refresh_defects(context, {record.defect_id})
