"""Gives each request an id, and writes the access log."""

import logging
import secrets
import time
from contextvars import ContextVar

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("sheave.access")

REQUEST_ID_HEADER = "X-Request-ID"

# Neither is reset: each request has its own task, and uvicorn logs an unhandled
# exception in that task after the middleware has returned.
current_request_id = ContextVar("current_request_id", default="-")
current_scope = ContextVar[Scope | None]("current_scope", default=None)


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        current_scope.set(scope)
        start_time = time.perf_counter()
        has_responded = False

        async def send_and_log(message: Message) -> None:
            nonlocal has_responded
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            if not has_responded:
                has_responded = True
                log_request(scope, get_status_code(message), start_time)
            await send(message)

        try:
            await self._app(scope, receive, send_and_log)
        finally:
            if not has_responded:
                log_request(scope, 500, start_time)


def get_status_code(first_message: Message) -> int:
    match first_message["type"]:
        case "websocket.accept":
            return 101
        case "websocket.close":
            return 403
        case _:
            return int(first_message["status"])


def log_request(scope: Scope, status_code: int, start_time: float) -> None:
    # The route's template stands in for the path, which may hold a token.
    route = scope.get("route")
    client = scope.get("client")
    logger.info(
        "%s %s %s %d %.1fms",
        client[0] if client else "-",
        scope.get("method", "WEBSOCKET"),
        route.path if route else "<unmatched>",
        status_code,
        (time.perf_counter() - start_time) * 1000,
    )
