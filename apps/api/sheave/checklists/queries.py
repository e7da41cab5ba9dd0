from typing import Any

import sqlalchemy as sa
from sqlmodel import col

from sheave.checklists.schemas import TemplateResponse
from sheave.firm_context import FirmContext
from sheave.models import Job, TemplateVersion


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
