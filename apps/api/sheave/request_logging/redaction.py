"""Removes secrets from text that the server does not compose, such as tracebacks."""

import re

from starlette.datastructures import QueryParams
from starlette.types import Scope

REDACTED = "<redacted>"
# The length of a lift's short code. Replacing shorter values would garble the text.
MIN_SECRET_LENGTH = 8

# In each pattern, group 1 is kept and the rest of the match is replaced.
SECRET_PATTERNS = [
    # A token in a URL.
    re.compile(r"(/(?:sign|reset|by-qr)/)[\w-]+"),
    # A query string.
    re.compile(r"(\?)[\w%.-]+=[^\s'\"]*"),
    # A session token.
    re.compile(r"(\b)eyJ[\w-]+\.[\w-]+\.[\w-]+"),
    # The row that PostgreSQL quotes for a constraint violation.
    re.compile(r"(DETAIL: +(?:Key|Failing row contains) ).*"),
    # The value that asyncpg or pydantic quotes when it rejects one.
    re.compile(r"(query argument \$\d+: |input_value=).*"),
]


def redact_secrets(text: str, scope: Scope | None) -> str:
    for value in get_url_parameters(scope) if scope else []:
        if len(value) >= MIN_SECRET_LENGTH:
            text = text.replace(value, REDACTED)
    for pattern in SECRET_PATTERNS:
        text = pattern.sub(rf"\1{REDACTED}", text)
    return text


def get_url_parameters(scope: Scope) -> list[str]:
    """Return the request's `token` path parameter and its query values."""
    query_items = QueryParams(scope["query_string"]).multi_items()
    token = scope.get("path_params", {}).get("token", "")
    return [token, *(value for _, value in query_items)]
