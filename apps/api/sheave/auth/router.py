from fastapi import APIRouter

from sheave.auth import password_changes, service
from sheave.auth.schemas import (
    LoginRequest,
    PasswordChange,
    SessionResponse,
    SignUpRequest,
    UserResponse,
)
from sheave.auth.sessions import revoke_session
from sheave.dependencies import (
    ClientAddressDep,
    PrincipalDep,
    ServicesDep,
    SettingsDep,
    WriteContextDep,
)
from sheave.schemas import DeletionResponse

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/signup", status_code=201)
async def sign_up(
    body: SignUpRequest,
    settings: SettingsDep,
    services: ServicesDep,
    client_address: ClientAddressDep,
) -> SessionResponse:
    return await service.sign_up(services, settings.jwt_secret, body, client_address)


@public_router.post("/auth/login")
async def log_in(
    body: LoginRequest,
    settings: SettingsDep,
    services: ServicesDep,
    client_address: ClientAddressDep,
) -> SessionResponse:
    return await service.log_in(services, settings.jwt_secret, body, client_address)


@router.post("/auth/logout")
async def log_out(
    context: WriteContextDep, principal: PrincipalDep
) -> DeletionResponse:
    await revoke_session(context.session, principal.session_id)
    context.notify_user(principal.user_id)
    return DeletionResponse(id=principal.session_id)


@router.post("/auth/change-password")
async def change_password(
    body: PasswordChange, services: ServicesDep, principal: PrincipalDep
) -> UserResponse:
    user = await password_changes.change_password(services, principal, body)
    return UserResponse.model_validate(user)
