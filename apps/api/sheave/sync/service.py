from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, select

from sheave.auth.schemas import UserResponse
from sheave.buildings.schemas import BuildingResponse, ContactResponse
from sheave.checklists.queries import TEMPLATE_VERSIONS_QUERY
from sheave.checklists.schemas import TemplateResponse
from sheave.firm_context import FirmContext, SchemaT
from sheave.firms.schemas import FirmResponse
from sheave.job_conditions import match_unclosed_jobs
from sheave.jobs.child_records import attach_child_records
from sheave.jobs.queries import JOB_SUMMARY_QUERY
from sheave.jobs.schemas import JobResponse, JobSummary
from sheave.lifts.queries import select_lifts
from sheave.lifts.schemas import LiftResponse
from sheave.models import (
    ArchivableRecord,
    Building,
    Firm,
    Job,
    JobUnassignment,
    Lift,
    MaintenancePlan,
    ManagerContact,
    TemplateVersion,
    User,
)
from sheave.plans.schemas import PlanResponse
from sheave.record_queries import match_unarchived
from sheave.sync.cursor import SNAPSHOT_VERSION, format_cursor, parse_cursor
from sheave.sync.defects import list_changed_defects, list_removed_defect_ids
from sheave.sync.latest_version import get_latest_version
from sheave.sync.schemas import RemovedIds, SyncResponse

FIRM_AND_USER_QUERY = (
    select(Firm, User).join(User).where(col(User.id) == sa.bindparam("user_id"))
)


async def pull_changes(
    context: FirmContext, user_id: UUID, cursor: str | None
) -> SyncResponse:
    # The counter is read first: a write that commits later is sent again next time.
    result = await context.session.exec(
        FIRM_AND_USER_QUERY, params={"user_id": user_id}
    )
    firm, user = result.one()
    version = parse_cursor(cursor, firm)
    response = SyncResponse(
        cursor=format_cursor(firm),
        server_time=context.now,
        is_snapshot=version == SNAPSHOT_VERSION,
        firm=FirmResponse.model_validate(firm),
        user=UserResponse.model_validate(user),
        buildings=[],
        contacts=[],
        lifts=[],
        plans=[],
        templates=[],
        jobs=[],
        defects=[],
        removed=RemovedIds(
            buildings=[], contacts=[], lifts=[], plans=[], jobs=[], defects=[]
        ),
    )
    if version == firm.sync_version:
        return response
    # Most writes change only a colleague's job.
    if version >= await get_latest_version(context, user_id):
        return response

    # Children are read before parents, so every reference in the response resolves.
    response.jobs = await list_changed_jobs(context, user_id, version)
    response.defects = await list_changed_defects(context, version)
    response.plans = await list_changed_records(
        context, MaintenancePlan, PlanResponse, version
    )
    response.templates = await context.fetch_all(
        TemplateResponse,
        TEMPLATE_VERSIONS_QUERY.where(col(TemplateVersion.sync_version) > version),
    )
    response.lifts = await context.fetch_all(
        LiftResponse,
        select_lifts(context.today).where(col(Lift.sync_version) > version),
    )
    response.contacts = await list_changed_records(
        context, ManagerContact, ContactResponse, version
    )
    response.buildings = await list_changed_records(
        context, Building, BuildingResponse, version
    )
    if not response.is_snapshot:
        response.removed = RemovedIds(
            buildings=await list_archived_ids(context, Building, version),
            contacts=await list_archived_ids(context, ManagerContact, version),
            lifts=await list_archived_ids(context, Lift, version),
            plans=await list_archived_ids(context, MaintenancePlan, version),
            jobs=await list_removed_job_ids(context, user_id, version),
            defects=await list_removed_defect_ids(context, version),
        )
    return response


async def list_changed_records(
    context: FirmContext,
    model: type[ArchivableRecord],
    schema: type[SchemaT],
    version: int,
) -> list[SchemaT]:
    statement = context.select_columns(model, schema).where(
        col(model.sync_version) > version, match_unarchived(model)
    )
    return await context.fetch_all(schema, statement)


async def list_archived_ids(
    context: FirmContext, model: type[ArchivableRecord], version: int
) -> list[UUID]:
    statement = select(model.id).where(
        context.match_firm(model),
        col(model.sync_version) > version,
        ~match_unarchived(model),
    )
    return list(await context.session.exec(statement))


def match_jobs_on_phone(user_id: UUID) -> sa.ColumnElement[bool]:
    return (col(Job.assignee_uid) == user_id) & match_unclosed_jobs()


async def list_changed_jobs(
    context: FirmContext, user_id: UUID, version: int
) -> list[JobResponse]:
    # A job carries the names of its lift and building, so their edits resend it.
    statement = JOB_SUMMARY_QUERY.where(
        match_jobs_on_phone(user_id),
        sa.or_(
            col(Job.sync_version) > version,
            col(Lift.sync_version) > version,
            col(Building.sync_version) > version,
        ),
    )
    return await attach_child_records(
        context, await context.fetch_all(JobSummary, statement)
    )


async def list_removed_job_ids(
    context: FirmContext, user_id: UUID, version: int
) -> list[UUID]:
    """Return the ids of jobs closed, archived or reassigned since `version`."""
    changed_ids = select(Job.id).where(
        Job.assignee_uid == user_id, Job.sync_version > version
    )
    unassigned_ids = select(JobUnassignment.job_id).where(
        JobUnassignment.assignee_uid == user_id, JobUnassignment.sync_version > version
    )
    statement = select(Job.id).where(
        context.match_firm(Job),
        col(Job.id).in_(sa.union(changed_ids, unassigned_ids)),
        match_jobs_on_phone(user_id).is_not(True),
    )
    return list(await context.session.exec(statement))
