from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from sheave.dependencies import PrincipalDep, ReadContextDep, ServicesDep
from sheave.jobs.access import get_readable_job
from sheave.jobs.schemas import SignatureResponse
from sheave.media.responses import ImageResponse, create_image_response
from sheave.models import Signature
from sheave.signing import signatures
from sheave.signing.schemas import SignatureUpload

router = APIRouter(tags=["signing"])


@router.post("/signatures", status_code=201)
async def upload_signature(
    body: Annotated[SignatureUpload, Form(media_type="multipart/form-data")],
    services: ServicesDep,
    principal: PrincipalDep,
) -> SignatureResponse:
    signature = await signatures.upload_signature(services, principal, body)
    return SignatureResponse.model_validate(signature)


@router.get("/signatures/{id}/image", response_class=ImageResponse)
async def download_signature(
    id: UUID, context: ReadContextDep, services: ServicesDep, principal: PrincipalDep
) -> ImageResponse:
    signature = await context.get_record(Signature, id)
    await get_readable_job(context, principal, signature.job_id)
    return await create_image_response(context, services.storage, signature.image_key)
