from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.checklists.schemas import TemplateDetailResponse, TemplateResponse
from sheave.firm_context import FirmContext
from sheave.models import ChecklistTemplate, Job, MaintenancePlan, TemplateVersion
from sheave.pagination import Page, PageQuery, SearchQuery, fetch_page
from sheave.record_queries import fetch_one, match_unarchived, select_count
from sheave.sort_order import SortKey, SortOrder
from sheave.text_search import match_words

TEMPLATE_ORDER = SortOrder(
    SortKey(col(TemplateVersion.name), str), SortKey(col(ChecklistTemplate.id), UUID)
)
VERSION_ORDER = SortOrder(
    SortKey(col(TemplateVersion.version), int, is_descending=True)
)


def select_template_versions(context: FirmContext) -> sa.Select[Any]:
    return sa.select(
        col(TemplateVersion.template_id).label("id"),
        col(TemplateVersion.firm_id),
        col(TemplateVersion.version),
        col(TemplateVersion.name),
        col(TemplateVersion.items),
    ).where(context.match_firm(TemplateVersion))


async def get_job_template(context: FirmContext, job: Job) -> TemplateResponse:
    statement = select_template_versions(context).where(
        col(TemplateVersion.template_id) == job.template_id,
        col(TemplateVersion.version) == job.template_version,
    )
    [template] = await context.fetch_all(TemplateResponse, statement)
    return template


def match_current_version() -> sa.ColumnElement[bool]:
    return sa.and_(
        col(TemplateVersion.template_id) == ChecklistTemplate.id,
        col(TemplateVersion.version) == ChecklistTemplate.version,
    )


def select_templates(context: FirmContext) -> sa.Select[Any]:
    active_plan_count = select_count(
        context,
        MaintenancePlan,
        col(MaintenancePlan.template_id) == ChecklistTemplate.id,
        col(MaintenancePlan.active).is_(True),
    )
    return (
        select_template_versions(context)
        .add_columns(active_plan_count.label("active_plan_count"))
        .join_from(TemplateVersion, ChecklistTemplate, match_current_version())
        .where(match_unarchived(ChecklistTemplate))
    )


async def list_templates(
    context: FirmContext, query: SearchQuery
) -> Page[TemplateDetailResponse]:
    statement = select_templates(context).where(
        match_words(query.search, col(TemplateVersion.name))
    )
    return await fetch_page(
        context, TemplateDetailResponse, statement, TEMPLATE_ORDER, query
    )


async def get_template(
    context: FirmContext, template_id: UUID
) -> TemplateDetailResponse:
    statement = select_templates(context).where(
        col(ChecklistTemplate.id) == template_id
    )
    return await fetch_one(
        context, ChecklistTemplate, TemplateDetailResponse, statement
    )


async def list_template_versions(
    context: FirmContext, template_id: UUID, query: PageQuery
) -> Page[TemplateResponse]:
    template = await context.get_unarchived_record(ChecklistTemplate, template_id)
    statement = select_template_versions(context).where(
        col(TemplateVersion.template_id) == template.id
    )
    return await fetch_page(context, TemplateResponse, statement, VERSION_ORDER, query)


async def get_template_version(
    context: FirmContext, template_id: UUID, version: int
) -> TemplateResponse:
    statement = select_template_versions(context).where(
        col(TemplateVersion.template_id) == template_id,
        col(TemplateVersion.version) == version,
    )
    return await fetch_one(context, ChecklistTemplate, TemplateResponse, statement)
