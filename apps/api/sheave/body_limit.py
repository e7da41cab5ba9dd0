from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from sheave.error_handlers import create_large_body_response


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Answers with an API error that names the limit, instead of plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = Headers(scope=scope).get("content-length", "")
            if content_length.isdecimal() and int(content_length) > self.max_body_size:
                await create_large_body_response()(scope, receive, send)
                return
        await super().__call__(scope, receive, send)
