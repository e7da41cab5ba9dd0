"""Derives whether a lift is in service from its reports, in any order of arrival."""

from uuid import UUID

from sqlmodel import col

from sheave.firm_context import WriteContext
from sheave.models import Lift, ServiceReport


async def refresh_service_state(context: WriteContext, lift: Lift) -> None:
    reports = await context.session.exec(
        context.select_records(ServiceReport)
        .where(col(ServiceReport.lift_id) == lift.id)
        .order_by(col(ServiceReport.reported_at), col(ServiceReport.is_in_service))
    )
    out_of_service_at = None
    for report in reports:
        if report.is_in_service:
            out_of_service_at = None
        elif out_of_service_at is None:
            out_of_service_at = report.reported_at
    if lift.out_of_service_at != out_of_service_at:
        lift.out_of_service_at = out_of_service_at
        await context.save(lift)


async def return_to_service(
    context: WriteContext, author_uid: UUID, lift_id: UUID
) -> None:
    lift = await context.get_unarchived_record(Lift, lift_id)
    if lift.out_of_service_at is None:
        return
    report = ServiceReport(
        firm_id=context.firm_id,
        lift_id=lift.id,
        author_uid=author_uid,
        is_in_service=True,
        reported_at=context.now,
    )
    await context.save(report)
    await refresh_service_state(context, lift)
