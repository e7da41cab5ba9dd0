from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from sheave.dependencies import ServicesDep, SettingsDep
from sheave.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from sheave.models import SignRequest
from sheave.photos.schemas import PhotoSize
from sheave.photos.service import get_photo_key
from sheave.rendering.pages import PAGE_HEADERS, PageRoute, render_page
from sheave.signing import sign_requests
from sheave.signing.linked_sheets import get_linked_photo, get_linked_sheet
from sheave.signing.links import authenticate_signing_token
from sheave.signing.mails import send_due_signed_copies
from sheave.signing.schemas import LinkApproval, LinkDecline

public_router = APIRouter(route_class=PageRoute, include_in_schema=False)


async def get_pending_sign_request(token: str, services: ServicesDep) -> SignRequest:
    link = await authenticate_signing_token(services, token)
    link.require_usable()
    return link.sign_request


PendingSignRequestDep = Annotated[SignRequest, Depends(get_pending_sign_request)]


@public_router.api_route("/sign/{token}", methods=["GET", "HEAD"])
async def show_signing_page(
    token: str, services: ServicesDep, view: str = ""
) -> HTMLResponse:
    link = await authenticate_signing_token(services, token)
    if view == "confirmation" and link.is_used and not link.is_expired:
        return render_page(
            f"sign_link_{link.sign_request.state}",
            firm=link.firm,
            job=link.job,
            sign_request=link.sign_request,
        )
    link.require_usable()
    sheet = await get_linked_sheet(services, link.sign_request)
    photo_urls = {id: f"{token}/photos/{id}" for id in sheet.photo_ids}
    return render_page(
        "signing_form",
        firm=link.firm,
        sheet=sheet,
        photo_urls=photo_urls,
        image_urls={id: f"{url}?size=thumbnail" for id, url in photo_urls.items()},
        token=token,
        signer_name=link.sign_request.recipient_name,
        max_name_length=MAX_NAME_LENGTH,
        max_reason_length=MAX_NOTE_LENGTH,
    )


@public_router.get("/sign/{token}/photos/{id}")
async def download_linked_photo(
    id: UUID,
    sign_request: PendingSignRequestDep,
    services: ServicesDep,
    size: PhotoSize = "full",
) -> Response:
    photo = await get_linked_photo(services, sign_request, id)
    key = get_photo_key(photo, size)
    content = await services.storage.read_file(key)
    return Response(content, media_type="image/jpeg", headers=PAGE_HEADERS)


@public_router.post("/sign/{token}/approve")
async def approve_sign_request(
    token: str,
    body: Annotated[LinkApproval, Form(media_type="multipart/form-data")],
    sign_request: PendingSignRequestDep,
    settings: SettingsDep,
    services: ServicesDep,
    tasks: BackgroundTasks,
) -> RedirectResponse:
    await sign_requests.approve_sign_request(services, sign_request, body)
    tasks.add_task(send_due_signed_copies, settings, services)
    return redirect_to_confirmation(token)


@public_router.post("/sign/{token}/decline")
async def decline_sign_request(
    token: str,
    body: Annotated[LinkDecline, Form()],
    sign_request: PendingSignRequestDep,
    services: ServicesDep,
) -> RedirectResponse:
    await sign_requests.decline_sign_request(services, sign_request, body.reason)
    return redirect_to_confirmation(token)


def redirect_to_confirmation(token: str) -> RedirectResponse:
    return RedirectResponse(f"../{token}?view=confirmation", 303, PAGE_HEADERS)
