from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.auth.sessions import Principal
from sheave.checklists.queries import get_job_template
from sheave.firm_context import FirmContext
from sheave.jobs.access import get_readable_job
from sheave.jobs.child_records import attach_child_records
from sheave.jobs.schemas import JobDetailResponse, JobQuery, JobResponse, JobSummary
from sheave.models import Building, Job, Lift, User
from sheave.pagination import Page, fetch_page


def select_job_summaries(context: FirmContext) -> sa.Select[Any]:
    return (
        context.select_columns(Job, JobSummary)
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


async def list_jobs(
    context: FirmContext, principal: Principal, query: JobQuery
) -> Page[JobSummary]:
    statement = (
        select_job_summaries(context)
        .where(col(Job.archived_at).is_(None))
        .order_by(col(Job.scheduled_at).nulls_last(), col(Job.job_number))
    )
    if query.assignee == "me" or not principal.is_admin:
        statement = statement.where(col(Job.assignee_uid) == principal.user_id)
    if isinstance(query.assignee, UUID):
        statement = statement.where(col(Job.assignee_uid) == query.assignee)
    if query.status:
        statement = statement.where(col(Job.status).in_(query.status))
    if query.lift_id is not None:
        statement = statement.where(col(Job.lift_id) == query.lift_id)
    return await fetch_page(context, JobSummary, statement, query)


async def get_job(context: FirmContext, job_id: UUID) -> JobResponse:
    """Load a job whose access the caller has already checked."""
    statement = select_job_summaries(context).where(col(Job.id) == job_id)
    summaries = await context.fetch_all(JobSummary, statement)
    [job] = await attach_child_records(context, summaries)
    return job


async def get_job_detail(
    context: FirmContext, principal: Principal, job_id: UUID
) -> JobDetailResponse:
    job = await get_readable_job(context, principal, job_id)
    return JobDetailResponse(
        **dict(await get_job(context, job.id)),
        template=await get_job_template(context, job),
    )
