from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from sheave.dependencies import (
    PrincipalDep,
    ReadContextDep,
    ServicesDep,
    WriteContextDep,
)
from sheave.jobs.schemas import PhotoResponse
from sheave.media.responses import ImageResponse, create_image_response
from sheave.photos import service
from sheave.photos.schemas import PhotoSize, PhotoUpload
from sheave.schemas import DeletionResponse

router = APIRouter(tags=["photos"])


@router.post("/photos", status_code=201)
async def upload_photo(
    body: Annotated[PhotoUpload, Form(media_type="multipart/form-data")],
    services: ServicesDep,
    principal: PrincipalDep,
) -> PhotoResponse:
    photo = await service.upload_photo(services, principal, body)
    return PhotoResponse.model_validate(photo)


@router.get("/photos/{id}", response_class=ImageResponse)
async def download_photo(
    id: UUID,
    context: ReadContextDep,
    services: ServicesDep,
    principal: PrincipalDep,
    size: PhotoSize = "full",
) -> ImageResponse:
    photo = await service.get_readable_photo(context, principal, id)
    key = service.get_photo_key(photo, size)
    return await create_image_response(context, services.storage, key)


@router.delete("/photos/{id}")
async def delete_photo(
    id: UUID, context: WriteContextDep, principal: PrincipalDep
) -> DeletionResponse:
    await service.delete_photo(context, principal, id)
    return DeletionResponse(id=id)
