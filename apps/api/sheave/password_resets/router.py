from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse

from sheave.auth.schemas import MIN_PASSWORD_LENGTH
from sheave.dependencies import ClientAddressDep, ServicesDep, SettingsDep
from sheave.password_resets import service
from sheave.password_resets.schemas import PasswordResetRequest, PasswordResetResponse
from sheave.rendering.pages import PageRoute, render_page

public_router = APIRouter(tags=["auth"], route_class=PageRoute)


@public_router.post("/auth/forgot", status_code=202)
async def request_password_reset(
    body: PasswordResetRequest,
    settings: SettingsDep,
    services: ServicesDep,
    client_address: ClientAddressDep,
    tasks: BackgroundTasks,
) -> PasswordResetResponse:
    await service.count_reset_request(services, body.email, client_address)
    # The task looks up the account, so that the response time cannot reveal it.
    tasks.add_task(service.send_reset_link, settings, services, body.email)
    return PasswordResetResponse(email=body.email)


@public_router.api_route(
    "/reset/{token}", methods=["GET", "HEAD"], include_in_schema=False
)
async def show_reset_page(token: str, services: ServicesDep) -> HTMLResponse:
    user = await service.authenticate_reset_token(services, token)
    return render_reset_form(user.email, errors={})


@public_router.post("/reset/{token}", include_in_schema=False)
async def reset_password(
    token: str,
    services: ServicesDep,
    client_address: ClientAddressDep,
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = await service.authenticate_reset_token(services, token)
    if errors := service.find_password_errors(password, confirmation):
        return render_reset_form(user.email, errors)
    await service.reset_password(
        services, user, token=token, password=password, client_address=client_address
    )
    return render_page("reset_done")


def render_reset_form(email: str, errors: dict[str, str]) -> HTMLResponse:
    return render_page(
        "reset_form",
        422 if errors else 200,
        email=email,
        errors=errors,
        min_password_length=MIN_PASSWORD_LENGTH,
    )
