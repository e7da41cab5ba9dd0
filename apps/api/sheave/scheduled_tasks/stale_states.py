"""Updates the states that the passage of time has made wrong."""

import logging

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.errors import ServiceUnavailableError
from sheave.firm_context import WriteContext, begin_write
from sheave.mail.delivery import MAX_SEND_DURATION
from sheave.models import (
    FirmRecord,
    Invitation,
    Job,
    MailState,
    SignRequest,
    SignRequestState,
)
from sheave.services import Services
from sheave.transient_errors import INFRASTRUCTURE_ERRORS

logger = logging.getLogger(__name__)


async def expire_sign_requests(services: Services) -> None:
    is_expired = sa.and_(
        col(SignRequest.state) == SignRequestState.PENDING,
        col(SignRequest.expires_at) <= services.clock.get_time(),
    )
    await update_all_firms(
        services, SignRequest, is_expired, {"state": SignRequestState.EXPIRED}
    )


async def fail_interrupted_mail(services: Services) -> None:
    """Mark as failed the sends whose worker stopped before it stored the outcome."""
    cutoff_time = services.clock.get_time() - MAX_SEND_DURATION
    for model, started_at in (
        (SignRequest, col(SignRequest.created_at)),
        (Invitation, col(Invitation.issued_at)),
    ):
        is_interrupted = sa.and_(
            col(model.mail_state) == MailState.SENDING, started_at <= cutoff_time
        )
        await update_all_firms(
            services, model, is_interrupted, {"mail_state": MailState.FAILED}
        )


async def update_all_firms(
    services: Services,
    model: type[FirmRecord],
    condition: sa.ColumnElement[bool],
    values: dict[str, object],
) -> None:
    """Set `values` on the rows that match `condition`, in one write per firm."""
    async with services.database.open_read_session() as session:
        firm_ids = await session.exec(select(model.firm_id).where(condition).distinct())
    for firm_id in firm_ids:
        try:
            async with begin_write(services, firm_id) as context:
                # Selected under the lock, because another write may have come first.
                statement = context.select_records(model).where(condition)
                for record in await context.session.exec(statement):
                    await save_and_stamp_job(context, record.sqlmodel_update(values))
        except (ServiceUnavailableError, *INFRASTRUCTURE_ERRORS):
            logger.exception("update of firm %s is left to the next run", firm_id)


async def save_and_stamp_job(context: WriteContext, record: FirmRecord) -> None:
    await context.save(record)
    if isinstance(record, SignRequest):
        await context.save(await context.get_record(Job, record.job_id))
