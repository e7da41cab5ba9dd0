from fastapi import APIRouter

from sheave.admin_dashboard import queries
from sheave.admin_dashboard.schemas import DashboardResponse
from sheave.dependencies import ReadContextDep

admin_router = APIRouter(tags=["dashboard"])


@admin_router.get("/dashboard")
async def get_dashboard(context: ReadContextDep) -> DashboardResponse:
    return await queries.get_dashboard(context)
