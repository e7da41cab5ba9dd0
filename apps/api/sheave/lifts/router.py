from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sheave.dependencies import ReadContextDep
from sheave.lifts import queries
from sheave.lifts.schemas import LiftQuery, LiftResponse
from sheave.pagination import Page
from sheave.schemas import ShortText

router = APIRouter(tags=["lifts"])


@router.get("/lifts")
async def list_lifts(
    query: Annotated[LiftQuery, Query()], context: ReadContextDep
) -> Page[LiftResponse]:
    return await queries.list_lifts(context, query)


@router.get("/lifts/by-qr/{token}")
async def get_lift_by_code(token: ShortText, context: ReadContextDep) -> LiftResponse:
    return await queries.get_lift_by_code(context, token)


@router.get("/lifts/{id}")
async def get_lift(id: UUID, context: ReadContextDep) -> LiftResponse:
    return await queries.get_lift(context, id)
