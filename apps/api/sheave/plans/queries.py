from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col, func, select

from sheave.checklists.queries import match_current_version
from sheave.firm_context import FirmContext
from sheave.job_conditions import match_unclosed_jobs
from sheave.lifts.queries import LIFT_SORT_KEYS
from sheave.models import (
    Building,
    ChecklistTemplate,
    Job,
    JobStatus,
    Lift,
    MaintenancePlan,
    TemplateVersion,
    User,
)
from sheave.pagination import Page, fetch_page
from sheave.plans.schemas import PlanQuery, PlanSummary
from sheave.record_queries import fetch_one, match_unarchived
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_user_word, match_word

PLAN_ORDER = SortOrder(*LIFT_SORT_KEYS, SortKey(col(MaintenancePlan.id), UUID))


def select_plans(context: FirmContext) -> sa.Select[Any]:
    is_plan_job = col(Job.plan_id) == MaintenancePlan.id
    # The test of closed_at is redundant, but lets the index skip the closed jobs.
    is_current_job = is_plan_job & match_unclosed_jobs() & col(Job.closed_at).is_(None)
    last_closed_at = (
        select(func.max(Job.closed_at)).where(is_plan_job).correlate(MaintenancePlan)
    )
    # As two more joins, this would take PostgreSQL longer to plan than to run.
    template_name = (
        select(TemplateVersion.name)
        .join(ChecklistTemplate, match_current_version())
        .where(col(ChecklistTemplate.id) == MaintenancePlan.template_id)
        .correlate(MaintenancePlan)
    )
    return (
        context.select_columns(MaintenancePlan, PlanSummary)
        .add_columns(
            col(Lift.name).label("lift_name"),
            col(Lift.building_id),
            col(Building.name).label("building_name"),
            template_name.label("template_name"),
            col(User.display_name).label("assignee_name"),
            col(User.active).label("assignee_active"),
            col(Job.id).label("current_job_id"),
            col(Job.status).label("current_job_status"),
            col(Job.scheduled_at).label("current_job_scheduled_at"),
            last_closed_at.label("last_closed_at"),
        )
        .select_from(MaintenancePlan)
        .join(Lift, col(Lift.id) == MaintenancePlan.lift_id)
        .join(Building, col(Building.id) == Lift.building_id)
        .outerjoin(User, col(User.id) == MaintenancePlan.assignee_uid)
        .outerjoin(Job, is_current_job)
        .where(context.match_firm(Building), match_unarchived(MaintenancePlan))
    )


def match_plan_word(context: FirmContext, word: str) -> sa.ColumnElement[bool]:
    template_ids = (
        select(ChecklistTemplate.id)
        .join(TemplateVersion, match_current_version())
        .where(
            context.match_firm(ChecklistTemplate),
            match_word(word, col(TemplateVersion.name)),
        )
    )
    return (
        match_word(word, col(Lift.name), col(Building.name))
        | match_user_word(context, word, col(MaintenancePlan.assignee_uid))
        | col(MaintenancePlan.template_id).in_(template_ids)
    )


async def list_plans(context: FirmContext, query: PlanQuery) -> Page[PlanSummary]:
    statement = select_plans(context).where(
        *(match_plan_word(context, word) for word in query.search.split())
    )
    if query.lift_id is not None:
        statement = statement.where(col(MaintenancePlan.lift_id) == query.lift_id)
    if query.template_id is not None:
        statement = statement.where(
            col(MaintenancePlan.template_id) == query.template_id
        )
    if query.active is not None:
        statement = statement.where(col(MaintenancePlan.active) == query.active)
    return await fetch_page(context, PlanSummary, statement, PLAN_ORDER, query)


async def get_plan(context: FirmContext, plan_id: UUID) -> PlanSummary:
    statement = select_plans(context).where(col(MaintenancePlan.id) == plan_id)
    return await fetch_one(context, MaintenancePlan, PlanSummary, statement)


async def find_unclosed_job(context: FirmContext, plan_id: UUID) -> Job | None:
    statement = context.select_records(Job).where(
        Job.plan_id == plan_id, match_unclosed_jobs()
    )
    return (await context.session.exec(statement)).one_or_none()


async def find_last_closed_job(context: FirmContext, plan_id: UUID) -> Job | None:
    statement = (
        context.select_records(Job)
        .where(Job.plan_id == plan_id, Job.status == JobStatus.CLOSED)
        .order_by(col(Job.closed_at).desc())
        .limit(1)
    )
    return (await context.session.exec(statement)).first()
