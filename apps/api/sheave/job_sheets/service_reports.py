"""Turns a sheet's "left in service" answer into the job's service report."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sheave.firm_context import WriteContext
from sheave.lifts.service_state import refresh_service_state
from sheave.models import Lift, ServiceReport


@dataclass(frozen=True)
class ServiceAnswer:
    job_id: UUID
    author_uid: UUID
    left_in_service: bool
    was_in_service: bool | None
    submitted_at: datetime
    # Of the author's first sheet for the job, which later sheets correct.
    first_submitted_at: datetime


async def record_service_answer(
    context: WriteContext, lift: Lift, answer: ServiceAnswer
) -> None:
    statement = context.select_records(ServiceReport).where(
        ServiceReport.job_id == answer.job_id
    )
    previous = (await context.session.exec(statement)).first()
    is_reportable = not answer.left_in_service or is_outage_known(lift, answer)
    if previous is not None:
        # A repeat keeps its original time, so it does not undo what happened since.
        is_repeat = previous.author_uid == answer.author_uid or not is_reportable
        if previous.is_in_service == answer.left_in_service and is_repeat:
            return
        await context.session.delete(previous)
        await context.session.flush()
    if is_reportable:
        await context.save(build_report(lift, answer))
    if is_reportable or previous is not None:
        await refresh_service_state(context, lift)


def is_outage_known(lift: Lift, answer: ServiceAnswer) -> bool:
    """Unless the author knew of an outage, "in service" is only the phone's default."""
    if answer.was_in_service is None:
        return lift.out_of_service_at is not None
    return not answer.was_in_service


def build_report(lift: Lift, answer: ServiceAnswer) -> ServiceReport:
    # A correction can start an outage, but not end one that began after the visit.
    reported_at = (
        answer.first_submitted_at if answer.left_in_service else answer.submitted_at
    )
    return ServiceReport(
        firm_id=lift.firm_id,
        lift_id=lift.id,
        job_id=answer.job_id,
        author_uid=answer.author_uid,
        is_in_service=answer.left_in_service,
        reported_at=reported_at,
    )
