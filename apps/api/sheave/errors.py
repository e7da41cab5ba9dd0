import math
from typing import ClassVar

from pydantic import JsonValue


class ApiError(Exception):
    """A refused request. Clients branch on `code` and show `message` to the user."""

    status_code: ClassVar[int]

    def __init__(
        self, code: str, message: str, details: dict[str, JsonValue] | None = None
    ) -> None:
        super().__init__(f"request refused with status {self.status_code}, code {code}")
        self.code = code
        self.message = message
        self.details = details or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class IdConflictError(ConflictError):
    """A client-generated id is in use, but the request is not a repeat."""

    def __init__(self, record_name: str) -> None:
        super().__init__("id_conflict", f"Another {record_name} already has this id.")


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        minute_count = math.ceil(retry_after_seconds / 60)
        super().__init__(
            "rate_limited", f"Too many attempts. Try again in {minute_count} min."
        )
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__(
            "service_unavailable",
            "The server is busy or unavailable. Try again in a moment.",
        )
        self.headers = {"Retry-After": "1"}
