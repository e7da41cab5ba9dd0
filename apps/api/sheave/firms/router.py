from fastapi import APIRouter

from sheave.dependencies import ReadContextDep, WriteContextDep
from sheave.firms import service
from sheave.firms.schemas import FirmResponse, FirmUpdate, TimeZoneList

router = APIRouter(tags=["firm"])
admin_router = APIRouter(tags=["firm"])


@router.get("/firm")
async def get_firm(context: ReadContextDep) -> FirmResponse:
    return FirmResponse.model_validate(await context.get_firm())


@admin_router.patch("/firm")
async def update_firm(body: FirmUpdate, context: WriteContextDep) -> FirmResponse:
    return FirmResponse.model_validate(await service.update_firm(context, body))


@admin_router.get("/time-zones")
async def list_time_zones() -> TimeZoneList:
    """List the zones to choose from, which Hermes cannot enumerate."""
    return TimeZoneList(names=service.list_time_zone_names())
