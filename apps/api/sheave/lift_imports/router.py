from typing import Annotated

from fastapi import APIRouter, Form

from sheave.dependencies import PrincipalDep, ReadContextDep, ServicesDep
from sheave.lift_imports import service
from sheave.lift_imports.schemas import (
    ImportOptions,
    ImportPreview,
    ImportSummary,
    ImportUpload,
)

admin_router = APIRouter(tags=["lift-imports"])

UploadForm = Annotated[ImportUpload, Form(media_type="multipart/form-data")]


@admin_router.post("/lift-imports/preview")
async def preview_lift_import(
    body: UploadForm, context: ReadContextDep
) -> ImportPreview:
    content = await body.file.read()
    options = body.import_options or ImportOptions()
    return await service.preview_import(context, content, options)


@admin_router.post("/lift-imports")
async def import_lifts(
    body: UploadForm, services: ServicesDep, principal: PrincipalDep
) -> ImportSummary:
    content = await body.file.read()
    options = body.import_options or ImportOptions()
    return await service.import_lifts(services, principal.firm_id, content, options)
