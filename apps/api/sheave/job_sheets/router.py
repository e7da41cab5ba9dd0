from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from sheave.dependencies import (
    PrincipalDep,
    ReadContextDep,
    ServicesDep,
    SettingsDep,
    WriteContextDep,
)
from sheave.job_sheets import history, printing, service
from sheave.job_sheets.responses import get_submitted_job
from sheave.job_sheets.safety_alerts import send_due_alerts
from sheave.job_sheets.schemas import HistoryPage, JobSheetDocument, JobSubmission
from sheave.jobs.queries import get_job
from sheave.jobs.schemas import JobResponse
from sheave.pagination import PageQuery

router = APIRouter(tags=["job sheets"])


@router.post("/jobs/{id}/submit")
async def submit_job(
    id: UUID,
    context: WriteContextDep,
    settings: SettingsDep,
    services: ServicesDep,
    principal: PrincipalDep,
    tasks: BackgroundTasks,
    body: JobSubmission | None = None,
) -> JobResponse:
    submission = body or JobSubmission()
    await service.submit_job(context, principal, id, submission)
    tasks.add_task(send_due_alerts, settings, services)
    return await get_submitted_job(context, principal, id, submission.sheet_id)


@router.post("/jobs/{id}/withdraw")
async def withdraw_job_sheet(
    id: UUID, context: WriteContextDep, principal: PrincipalDep
) -> JobResponse:
    await service.withdraw_job_sheet(context, principal, id)
    return await get_job(context, id)


@router.get("/jobs/{id}/sheet")
async def get_job_sheet(
    id: UUID, context: ReadContextDep, services: ServicesDep, principal: PrincipalDep
) -> JobSheetDocument:
    return await printing.render_job_sheet(context, services.storage, principal, id)


@router.get("/lifts/{id}/history")
async def list_lift_history(
    id: UUID, query: Annotated[PageQuery, Query()], context: ReadContextDep
) -> HistoryPage:
    return await history.list_lift_history(context, id, query)
