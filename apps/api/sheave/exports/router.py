from typing import Annotated

from fastapi import APIRouter, Query, Response

from sheave.dependencies import ReadContextDep, ServicesDep
from sheave.exports import queries
from sheave.exports.schemas import CsvExport, JobExportQuery
from sheave.exports.streaming import create_export_response

admin_router = APIRouter(tags=["exports"])


@admin_router.get("/exports/lifts", response_model=CsvExport)
async def export_lifts(services: ServicesDep, context: ReadContextDep) -> Response:
    export = queries.build_lift_export(context)
    return create_export_response(services.database, context, export)


@admin_router.get("/exports/jobs", response_model=CsvExport)
async def export_jobs(
    query: Annotated[JobExportQuery, Query()],
    services: ServicesDep,
    context: ReadContextDep,
) -> Response:
    export = queries.build_job_export(context, query)
    return create_export_response(services.database, context, export)


@admin_router.get("/exports/defects", response_model=CsvExport)
async def export_defects(services: ServicesDep, context: ReadContextDep) -> Response:
    export = queries.build_defect_export(context)
    return create_export_response(services.database, context, export)
