import asyncio
import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Annotated, Any, NoReturn, TypeVar

import typer
import uvicorn
from pydantic import ValidationError

from sheave.errors import ApiError
from sheave.firms import service as firms
from sheave.firms.schemas import FirmCreate
from sheave.main import create_unconfigured_app
from sheave.migration import upgrade_database
from sheave.request_logging.config import create_log_config
from sheave.restore import replace_sync_epochs
from sheave.services import create_services
from sheave.settings import DatabaseSettings, Settings
from sheave.transient_errors import INFRASTRUCTURE_ERRORS

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

# Longer than a reverse proxy's usual 60 s, so the proxy never reuses a closed socket.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 25
# A client sends only its session token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def format_validation_error(
    error: ValidationError, format_name: Callable[[str], str]
) -> str:
    return "\n".join(
        ": ".join([*(format_name(str(part)) for part in issue["loc"]), issue["msg"]])
        for issue in error.errors()
    )


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class.load_from_environment()
    except ValidationError as error:
        exit_with_error(
            f"Invalid settings:\n{format_validation_error(error, str.upper)}"
        )


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        exit_with_error(error.message)
    except INFRASTRUCTURE_ERRORS as error:
        exit_with_error(f"The database at DATABASE_URL failed: {error}")


def create_uvicorn_options(log_level: str) -> dict[str, Any]:
    return {
        "log_config": create_log_config(log_level),
        # It prints tokens in paths. RequestLoggingMiddleware replaces it.
        "access_log": False,
        "timeout_keep_alive": KEEP_ALIVE_SECONDS,
        "timeout_graceful_shutdown": SHUTDOWN_TIMEOUT_SECONDS,
        "ws_max_size": MAX_WEBSOCKET_MESSAGE_BYTES,
        # Compression would allocate buffers per socket for 15-byte messages.
        "ws_per_message_deflate": False,
    }


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database up to the latest schema."""
    with report_errors():
        upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command("create-firm")
def create_firm(
    name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as Europe/London")],
) -> None:
    """Create a firm and print its first admin's invitation code."""
    settings = load_settings(Settings)
    try:
        request = FirmCreate(name=name, admin_email=admin_email, time_zone=time_zone)
    except ValidationError as error:
        exit_with_error(
            format_validation_error(error, lambda field: f"--{field.replace('_', '-')}")
        )

    async def create_firm_and_disconnect() -> str:
        services = create_services(settings)
        try:
            _, code = await firms.create_firm(services, settings.jwt_secret, request)
            return code
        finally:
            await services.database.engine.dispose()

    with report_errors():
        code = asyncio.run(create_firm_and_disconnect())
    typer.echo(
        f"Created {request.name}. Invitation code for {request.admin_email}: {code}"
    )


@cli.command("reset-sync")
def reset_sync() -> None:
    """Make every phone pull a full snapshot. Run it after restoring a backup."""
    database_url = load_settings(DatabaseSettings).database_url
    with report_errors():
        firm_count = asyncio.run(replace_sync_epochs(database_url))
    typer.echo(f"Firms with a new sync epoch: {firm_count}")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API."""
    settings = load_settings(Settings)
    uvicorn.run(
        "sheave.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **create_uvicorn_options(settings.log_level),
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_unconfigured_app().openapi(), indent=2))
