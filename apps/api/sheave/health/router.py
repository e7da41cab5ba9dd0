import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from sheave.dependencies import ServicesDep
from sheave.models import Firm
from sheave.schemas import ApiModel

TIMEOUT_SECONDS = 3

public_router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@public_router.get("/health")
async def check_health(services: ServicesDep) -> HealthResponse:
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        services.database.open_read_session() as session,
    ):
        # Unlike SELECT 1, this fails on a database that was never migrated.
        await session.exec(select(Firm.id).limit(1))
    return HealthResponse(status="ok")
