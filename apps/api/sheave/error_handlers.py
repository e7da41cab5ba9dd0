"""Maps every exception to the API's error body."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from sheave.errors import ApiError, ServiceUnavailableError
from sheave.limits import MAX_IMAGE_BYTES, MAX_IMPORT_BYTES, MEGABYTE
from sheave.request_logging.middleware import REQUEST_ID_HEADER, current_request_id
from sheave.schemas import ErrorResponse
from sheave.transient_errors import INFRASTRUCTURE_ERRORS, is_transient_error

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int,
    code: str,
    message: str,
    details: Mapping[str, object] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, details=dict(details or {}))
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def create_large_body_response() -> JSONResponse:
    message = (
        f"An image can be at most {MAX_IMAGE_BYTES // MEGABYTE} MB, "
        f"and a file to import {MAX_IMPORT_BYTES // MEGABYTE} MB."
    )
    return create_error_response(413, "content_too_large", message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.message, error.details, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = {}
        for issue in error.errors():
            source, *path = issue["loc"]
            field_name = ".".join(map(str, path)) or source
            field_errors[field_name] = issue["msg"].removeprefix("Value error, ")
        field_name, reason = next(iter(field_errors.items()))
        return create_error_response(
            422, "invalid_input", f"{field_name}: {reason}", {"fields": field_errors}
        )

    @app.exception_handler(413)
    async def handle_large_body(_: Request, error: Exception) -> JSONResponse:
        return create_large_body_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(
            error.status_code, code, error.detail, headers=error.headers
        )

    async def handle_infrastructure_error(
        request: Request, error: Exception
    ) -> JSONResponse:
        if not is_transient_error(error):
            raise error
        logger.error("database or storage operation failed", exc_info=error)
        return await handle_api_error(request, ServiceUnavailableError())

    for error_class in INFRASTRUCTURE_ERRORS:
        app.add_exception_handler(error_class, handle_infrastructure_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        message = "Something went wrong on the server. Try again in a moment."
        # Starlette sends this response from outside every middleware.
        headers = {REQUEST_ID_HEADER: current_request_id.get()}
        return create_error_response(500, "internal_error", message, headers=headers)
