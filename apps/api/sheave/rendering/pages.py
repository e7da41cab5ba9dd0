"""Responses for the web pages that mailed links open.

Every page is at /<feature>/<token> and uses relative URLs, so PUBLIC_URL may
include a path.
"""

import logging
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles

from sheave.auth.links import UnusableLinkError
from sheave.errors import ServiceUnavailableError
from sheave.rendering.templates import STATIC_DIRECTORY, render_template
from sheave.transient_errors import INFRASTRUCTURE_ERRORS, is_transient_error

logger = logging.getLogger(__name__)

# A page's URL is a credential, so it must not reach a cache, an index or a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

static_files = StaticFiles(directory=STATIC_DIRECTORY)
static_router = APIRouter(include_in_schema=False)


@static_router.get("/static/{path:path}")
async def download_static_file(path: str, request: Request) -> Response:
    response = await static_files.get_response(path, request.scope)
    # File names carry no version, so browsers must revalidate after an upgrade.
    response.headers["Cache-Control"] = "no-cache"
    return response


def render_page(
    page_name: str, status_code: int = 200, /, **variables: object
) -> HTMLResponse:
    html = render_template(f"pages/{page_name}.html", **variables)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


class PageRoute(APIRoute):
    """Answers an unusable link or an outage with the page that explains it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await call_endpoint(request)
            except UnusableLinkError as error:
                return render_page(error.code, error.status_code, firm=error.firm)
            except (ServiceUnavailableError, *INFRASTRUCTURE_ERRORS) as error:
                # Scripts and the app expect the API's JSON error instead.
                is_navigation = "text/html" in request.headers.get("Accept", "")
                if not (is_navigation and is_transient_error(error)):
                    raise
                logger.exception("database or storage operation failed")
                return render_page("unavailable", 503)

        return handle_request
