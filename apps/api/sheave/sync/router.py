from typing import Annotated

from fastapi import APIRouter, Query

from sheave.dependencies import PrincipalDep, ReadContextDep
from sheave.sync import service
from sheave.sync.cursor import CURSOR_PATTERN
from sheave.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_changes(
    context: ReadContextDep,
    principal: PrincipalDep,
    cursor: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> SyncResponse:
    return await service.pull_changes(context, principal.user_id, cursor)
