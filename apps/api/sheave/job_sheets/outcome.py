"""Builds the part of a sheet that describes the lift: its state and earlier defects."""

from uuid import UUID

from sqlmodel import col, select

from sheave.defects.queries import match_open_defects
from sheave.errors import NotFoundError
from sheave.firm_context import FirmContext
from sheave.job_sheets.schemas import JobSubmission, SheetItem
from sheave.jobs.schemas import SheetDefect, SheetOutcome
from sheave.models import Defect, Grade, Job, Lift


async def build_sheet_outcome(
    context: FirmContext, job: Job, items: list[SheetItem], submission: JobSubmission
) -> SheetOutcome:
    left_in_service = submission.left_in_service
    if left_in_service is None:
        lift = await context.get_record(Lift, job.lift_id)
        left_in_service = lift.out_of_service_at is None
    displayed_defects = submission.displayed_defects
    if displayed_defects is None:
        displayed_defects = await list_earlier_defects(context, job)

    # The displayed copy of a fixed defect wins, because the signer saw that copy.
    open_defects = {defect.id: defect for defect in displayed_defects}
    fixed_ids = get_fixed_defect_ids(job, submission)
    fixed_defects = [
        open_defects.pop(defect.id, defect)
        for defect in await list_fixed_defects(context, job, fixed_ids)
    ]
    # A failed item continues its defect, which the sheet lists as found.
    failed_ids = {item.item_id for item in items if item.grade == Grade.FAIL}
    return SheetOutcome(
        left_in_service=left_in_service,
        fixed_defects=[
            defect for defect in fixed_defects if defect.item_id not in failed_ids
        ],
        open_defects=[
            defect
            for defect in open_defects.values()
            if defect.item_id not in failed_ids
        ],
    )


def get_fixed_defect_ids(job: Job, submission: JobSubmission) -> list[UUID]:
    if submission.fixed_defect_ids is not None:
        return submission.fixed_defect_ids
    if job.sheet_outcome is None:
        return []
    previous_outcome = SheetOutcome.model_validate(job.sheet_outcome)
    return [defect.id for defect in previous_outcome.fixed_defects]


async def list_earlier_defects(context: FirmContext, job: Job) -> list[SheetDefect]:
    """List the lift's open defects, except those that only `job` has reported."""
    defects = await context.session.exec(
        context.select_records(Defect)
        .where(
            col(Defect.lift_id) == job.lift_id,
            match_open_defects(),
            (col(Defect.first_job_id) != job.id) | (col(Defect.finding_count) > 1),
        )
        .order_by(col(Defect.first_found_at), col(Defect.id))
    )
    return [SheetDefect.model_validate(defect) for defect in defects]


async def list_fixed_defects(
    context: FirmContext, job: Job, defect_ids: list[UUID]
) -> list[SheetDefect]:
    """Skip an unknown id, which a phone may hold after the server was restored."""
    if not defect_ids:
        return []
    statement = (
        select(Defect)
        .where(col(Defect.id).in_(defect_ids))
        .order_by(col(Defect.first_found_at), col(Defect.id))
    )
    defects = (await context.session.exec(statement)).all()
    if any(defect.lift_id != job.lift_id for defect in defects):
        raise NotFoundError("A defect marked as fixed is not on this lift.")
    return [SheetDefect.model_validate(defect) for defect in defects]
