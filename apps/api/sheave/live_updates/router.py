"""The WebSocket that tells an open app when to pull.

The client's first message is `{"token": "..."}`. The server sends `{"type": "pull"}`
once the token is accepted, and again whenever the user's data changes.
"""

import asyncio
import logging
from contextlib import suppress
from enum import IntEnum

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from sheave.auth.sessions import (
    AccountDeactivatedError,
    SessionExpiredError,
    authenticate_token,
)
from sheave.dependencies import ServicesDep, SettingsDep
from sheave.errors import ServiceUnavailableError
from sheave.live_updates.subscription import Subscription
from sheave.services import Services
from sheave.settings import Settings
from sheave.transient_errors import is_transient_error

logger = logging.getLogger(__name__)

TOKEN_TIMEOUT_SECONDS = 5

public_router = APIRouter()


class CloseCode(IntEnum):
    # Not 4401, because a slow network must not sign the user out.
    TOKEN_MISSING = 1008
    INTERNAL_ERROR = 1011
    TRY_AGAIN_LATER = 1013
    SESSION_ENDED = 4401
    ACCOUNT_DEACTIVATED = 4403


class TokenMessage(BaseModel):
    token: str


@public_router.websocket("/live")
async def stream_live_updates(
    websocket: WebSocket, settings: SettingsDep, services: ServicesDep
) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
    except WebSocketDisconnect:
        return
    except (TimeoutError, ValidationError):
        await close_socket(websocket, CloseCode.TOKEN_MISSING)
        return

    sender = asyncio.create_task(send_updates(websocket, settings, services, token))
    try:
        await wait_for_disconnect(websocket)
    finally:
        sender.cancel()


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return TokenMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_updates(
    websocket: WebSocket, settings: Settings, services: Services, token: str
) -> None:
    session_loader = websocket.app.state.session_loader
    try:
        principal = await authenticate_token(services, settings.jwt_secret, token)
        subscription = Subscription(services, session_loader, principal)
        await subscription.relay_changes(lambda: websocket.send_json({"type": "pull"}))
    except WebSocketDisconnect:
        return
    except SessionExpiredError:
        await close_socket(websocket, CloseCode.SESSION_ENDED)
    except AccountDeactivatedError:
        await close_socket(websocket, CloseCode.ACCOUNT_DEACTIVATED)
    except ServiceUnavailableError:
        await close_socket(websocket, CloseCode.TRY_AGAIN_LATER)
    except Exception as error:
        logger.exception("live updates failed")
        if is_transient_error(error):
            await close_socket(websocket, CloseCode.TRY_AGAIN_LATER)
        else:
            await close_socket(websocket, CloseCode.INTERNAL_ERROR)


async def close_socket(websocket: WebSocket, code: CloseCode) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
