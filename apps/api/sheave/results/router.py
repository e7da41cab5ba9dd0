from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from sheave.dependencies import PrincipalDep, WriteContextDep
from sheave.jobs.schemas import ResultResponse
from sheave.results import service
from sheave.results.schemas import (
    ItemResultUpdate,
    ResultBatchResponse,
    ResultBatchUpdate,
    ResultUpdate,
)

router = APIRouter(tags=["results"])

JobId = Annotated[UUID, Path(alias="jobId")]
ItemId = Annotated[UUID, Path(alias="itemId")]


@router.put("/results/{jobId}/{itemId}")
async def save_result(
    job_id: JobId,
    item_id: ItemId,
    body: ResultUpdate,
    context: WriteContextDep,
    principal: PrincipalDep,
) -> ResultResponse:
    update = ItemResultUpdate(item_id=item_id, **body.model_dump())
    [result] = await service.save_results(context, principal, job_id, [update])
    return result


@router.put("/results/{jobId}")
async def save_results(
    job_id: JobId,
    body: ResultBatchUpdate,
    context: WriteContextDep,
    principal: PrincipalDep,
) -> ResultBatchResponse:
    results = await service.save_results(context, principal, job_id, body.results)
    return ResultBatchResponse(results=results)
