from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.auth.sessions import Principal
from sheave.checklists.queries import get_job_template
from sheave.firm_context import FirmContext, select_firm_columns
from sheave.job_conditions import match_scheduled_dates
from sheave.jobs.access import get_readable_job
from sheave.jobs.attention import (
    ATTENTION_TIMESTAMPS,
    AttentionReason,
    match_attention_reason,
)
from sheave.jobs.child_records import attach_child_records
from sheave.jobs.schemas import (
    JobDetailResponse,
    JobListItem,
    JobQuery,
    JobResponse,
    JobSummary,
)
from sheave.jobs.search import match_job_search
from sheave.models import Building, Job, JobStatus, Lift, SignRequest, User
from sheave.pagination import Page, fetch_page
from sheave.record_queries import match_unarchived
from sheave.sort_order import SortKey, SortOrder

CLOSED_JOB_ORDER = SortOrder(
    SortKey(col(Job.closed_at), datetime, is_descending=True),
    SortKey(col(Job.job_number), int, is_descending=True),
)


JOB_SUMMARY_QUERY = (
    select_firm_columns(Job, JobSummary)
    .add_columns(
        col(Lift.name).label("lift_name"),
        col(Lift.building_id),
        col(Building.name).label("building_name"),
        col(Building.address_text),
        col(User.display_name).label("assignee_name"),
    )
    .select_from(Job)
    .join(Lift, col(Lift.id) == Job.lift_id)
    .join(Building, col(Building.id) == Lift.building_id)
    .outerjoin(User, col(User.id) == Job.assignee_uid)
)
SINGLE_JOB_QUERY = JOB_SUMMARY_QUERY.where(col(Job.id) == sa.bindparam("job_id"))


@cache
def select_job_list(statuses: frozenset[JobStatus]) -> sa.Select[Any]:
    return (
        JOB_SUMMARY_QUERY.add_columns(
            col(User.active).label("assignee_active"),
            col(SignRequest.state).label("sign_request_state"),
            col(SignRequest.mail_state).label("sign_request_mail_state"),
            col(SignRequest.expires_at).label("sign_request_expires_at"),
        )
        .outerjoin(
            SignRequest,
            sa.and_(col(SignRequest.job_id) == Job.id, col(SignRequest.is_current)),
        )
        .where(match_unarchived(Job), col(Job.status).in_(statuses))
    )


@cache
def get_job_order(
    statuses: frozenset[JobStatus], attention: AttentionReason | None
) -> SortOrder:
    if statuses == {JobStatus.CLOSED}:
        return CLOSED_JOB_ORDER
    timestamp = ATTENTION_TIMESTAMPS[attention] if attention else col(Job.scheduled_at)
    return SortOrder(
        SortKey(timestamp, datetime, is_nullable=True),
        SortKey(col(Job.job_number), int),
    )


async def list_jobs(
    context: FirmContext, principal: Principal, query: JobQuery
) -> Page[JobListItem]:
    statuses = frozenset(query.status or JobStatus)
    statement = select_job_list(statuses)
    if query.search:
        statement = statement.where(await match_job_search(context, query.search))
    if query.date_from or query.date_to:
        statement = statement.where(
            match_scheduled_dates(context, query.date_from, query.date_to)
        )
    if query.assignee == "me" or not principal.is_admin:
        statement = statement.where(col(Job.assignee_uid) == principal.user_id)
    if isinstance(query.assignee, UUID):
        statement = statement.where(col(Job.assignee_uid) == query.assignee)
    if query.lift_id is not None:
        statement = statement.where(col(Job.lift_id) == query.lift_id)
    if query.plan_id is not None:
        statement = statement.where(col(Job.plan_id) == query.plan_id)
    if query.attention is not None:
        statement = statement.where(match_attention_reason(context, query.attention))
    order = get_job_order(statuses, query.attention)
    return await fetch_page(context, JobListItem, statement, order, query)


async def get_job_summary(context: FirmContext, job_id: UUID) -> JobSummary:
    [summary] = await context.fetch_all(JobSummary, SINGLE_JOB_QUERY, job_id=job_id)
    return summary


async def get_job(context: FirmContext, job_id: UUID) -> JobResponse:
    """Load a job whose access the caller has already checked."""
    summary = await get_job_summary(context, job_id)
    [job] = await attach_child_records(context, [summary])
    return job


async def get_job_detail(
    context: FirmContext, principal: Principal, job_id: UUID
) -> JobDetailResponse:
    job = await get_readable_job(context, principal, job_id)
    return JobDetailResponse(
        **dict(await get_job(context, job.id)),
        template=await get_job_template(context, job),
    )
