import logging
from typing import Any

from sheave.request_logging.middleware import current_request_id, current_scope
from sheave.request_logging.middleware import logger as access_logger
from sheave.request_logging.redaction import redact_secrets

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"
TIME_FORMAT = "%Y-%m-%dT%H:%M:%S%z"


class RequestFormatter(logging.Formatter):
    """Adds the request id to each record, and removes secrets from it."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT, TIME_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        text = super().format(record)
        # An access line holds no part of the URL, so it skips the cost of redaction.
        if record.name == access_logger.name:
            return text
        return redact_secrets(text, current_scope.get())


class WebSocketLineFilter(logging.Filter):
    """Drops uvicorn's lines per socket, which hold the URL and ignore `access_log`."""

    def filter(self, record: logging.LogRecord) -> bool:
        return record.levelno > logging.INFO or not str(record.msg).startswith(
            ('%s - "WebSocket', "connection ")
        )


def create_log_config(level: str) -> dict[str, Any]:
    """Return a `logging.config` dictionary, which uvicorn applies in each worker."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"request": {"()": RequestFormatter}},
        "filters": {"websocket_lines": {"()": WebSocketLineFilter}},
        "handlers": {
            "stderr": {"class": "logging.StreamHandler", "formatter": "request"}
        },
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "sheave": {"level": level.upper()},
            "uvicorn.error": {"level": level.upper(), "filters": ["websocket_lines"]},
        },
    }
