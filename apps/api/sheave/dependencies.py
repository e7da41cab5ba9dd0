"""The FastAPI dependencies that routers use."""

from collections.abc import AsyncIterator
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sheave.auth.sessions import Principal, authenticate_token
from sheave.errors import ForbiddenError
from sheave.firm_context import FirmContext, WriteContext, begin_write
from sheave.services import Services
from sheave.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


# FastAPI resolves a dependency's parameters at each use, even if its value is cached.
# The dependencies that every request uses therefore call the getters directly.
async def get_principal(
    connection: HTTPConnection, credentials: CredentialsDep
) -> Principal:
    settings = await get_settings(connection)
    services = await get_services(connection)
    token = credentials.credentials if credentials else ""
    return await authenticate_token(services, settings.jwt_secret, token)


PrincipalDep = Annotated[Principal, Depends(get_principal)]


async def require_admin(principal: PrincipalDep) -> None:
    if not principal.is_admin:
        raise ForbiddenError("permission_denied", "Only an administrator can do this.")


async def get_read_context(
    connection: HTTPConnection, principal: PrincipalDep
) -> AsyncIterator[FirmContext]:
    services = await get_services(connection)
    async with services.database.open_read_session() as session:
        yield FirmContext(
            session=session,
            firm_id=principal.firm_id,
            time_zone=ZoneInfo(principal.time_zone),
            now=services.clock.get_time(),
        )


async def get_write_context(
    connection: HTTPConnection, principal: PrincipalDep
) -> AsyncIterator[WriteContext]:
    services = await get_services(connection)
    async with begin_write(services, principal.firm_id) as context:
        yield context


# With the default scope, the commit would run after a 200 had been sent.
ReadContextDep = Annotated[FirmContext, Depends(get_read_context, scope="function")]
WriteContextDep = Annotated[WriteContext, Depends(get_write_context, scope="function")]
