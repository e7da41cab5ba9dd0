from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form

from sheave.dependencies import (
    PrincipalDep,
    ReadContextDep,
    ServicesDep,
    SettingsDep,
    WriteContextDep,
)
from sheave.jobs.access import get_readable_job
from sheave.jobs.schemas import SignatureResponse, SignRequestResponse
from sheave.media.responses import ImageResponse, create_image_response
from sheave.models import Signature
from sheave.signing import sign_requests, signatures
from sheave.signing.links import build_signing_url
from sheave.signing.mails import send_due_signed_copies, send_signing_link
from sheave.signing.schemas import IssuedSignRequest, SignatureUpload, SignRequestCreate

router = APIRouter(tags=["signing"])


@router.post("/signatures", status_code=201)
async def upload_signature(
    body: Annotated[SignatureUpload, Form(media_type="multipart/form-data")],
    settings: SettingsDep,
    services: ServicesDep,
    principal: PrincipalDep,
    tasks: BackgroundTasks,
) -> SignatureResponse:
    signature = await signatures.upload_signature(services, principal, body)
    tasks.add_task(send_due_signed_copies, settings, services)
    return SignatureResponse.model_validate(signature)


@router.get("/signatures/{id}/image", response_class=ImageResponse)
async def download_signature(
    id: UUID, context: ReadContextDep, services: ServicesDep, principal: PrincipalDep
) -> ImageResponse:
    signature = await context.get_record(Signature, id)
    await get_readable_job(context, principal, signature.job_id)
    return await create_image_response(context, services.storage, signature.image_key)


@router.post("/sign-requests", status_code=201)
async def create_sign_request(
    body: SignRequestCreate,
    context: WriteContextDep,
    settings: SettingsDep,
    services: ServicesDep,
    principal: PrincipalDep,
    tasks: BackgroundTasks,
) -> IssuedSignRequest:
    """Mail a signing link. A repeated `id` returns the same link and sends no mail."""
    sign_request, is_repeat = await sign_requests.create_sign_request(
        context, settings.jwt_secret, principal, body
    )
    if not is_repeat:
        tasks.add_task(send_signing_link, settings, services, sign_request)
    return IssuedSignRequest(
        **dict(SignRequestResponse.model_validate(sign_request)),
        signing_url=build_signing_url(settings, sign_request.id),
    )
