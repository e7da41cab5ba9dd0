from typing import Any
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import col

from sheave.checklists.schemas import TemplateDetailResponse, TemplateResponse
from sheave.firm_context import FIRM_ID_PARAMETER, FirmContext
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

TEMPLATE_VERSIONS_QUERY: sa.Select[Any] = sa.select(
    col(TemplateVersion.template_id).label("id"),
    col(TemplateVersion.firm_id),
    col(TemplateVersion.version),
    col(TemplateVersion.name),
    col(TemplateVersion.items),
).where(col(TemplateVersion.firm_id) == FIRM_ID_PARAMETER)
SINGLE_VERSION_QUERY = TEMPLATE_VERSIONS_QUERY.where(
    col(TemplateVersion.template_id) == sa.bindparam("template_id"),
    col(TemplateVersion.version) == sa.bindparam("version"),
)


async def get_template_version(
    context: FirmContext, template_id: UUID, version: int
) -> TemplateResponse:
    return await fetch_one(
        context,
        ChecklistTemplate,
        TemplateResponse,
        SINGLE_VERSION_QUERY,
        template_id=template_id,
        version=version,
    )


async def get_job_template(context: FirmContext, job: Job) -> TemplateResponse:
    return await get_template_version(context, job.template_id, job.template_version)


def match_current_version() -> sa.ColumnElement[bool]:
    return sa.and_(
        col(TemplateVersion.template_id) == ChecklistTemplate.id,
        col(TemplateVersion.version) == ChecklistTemplate.version,
    )


def select_current_versions() -> sa.Select[Any]:
    return TEMPLATE_VERSIONS_QUERY.join_from(
        TemplateVersion, ChecklistTemplate, match_current_version()
    ).where(match_unarchived(ChecklistTemplate))


def select_templates(context: FirmContext) -> sa.Select[Any]:
    active_plan_count = select_count(
        context,
        MaintenancePlan,
        col(MaintenancePlan.template_id) == ChecklistTemplate.id,
        col(MaintenancePlan.active).is_(True),
    )
    return select_current_versions().add_columns(
        active_plan_count.label("active_plan_count")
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
    statement = TEMPLATE_VERSIONS_QUERY.where(
        col(TemplateVersion.template_id) == template.id
    )
    return await fetch_page(context, TemplateResponse, statement, VERSION_ORDER, query)
