"""The dev entry point: hands stand-ins to the same `create_app` as production."""

import asyncio
import signal
import sys
from contextlib import ExitStack
from dataclasses import replace
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.server import databases
from dev.server.demo.seed import print_test_logins, seed_demo_data
from dev.server.routes import create_dev_router
from dev.server.stand_ins import (
    AdjustableClock,
    CapturingMailer,
    create_memory_database,
)
from sheave.adapters.event_bus import EventBus
from sheave.auth.passwords import password_context
from sheave.cli import create_uvicorn_options, exit_with_error
from sheave.main import create_app
from sheave.migration import upgrade_database
from sheave.services import create_services
from sheave.settings import Settings

DEV_MEDIA_DIRECTORY = Path(__file__).parent.parent / ".data" / "media"


class DatabaseMode(StrEnum):
    # The database at DATABASE_URL.
    PERSISTENT = "persistent"
    # A new database on the same server, dropped on exit.
    TEMPORARY = "temporary"
    # In-memory SQLite.
    MEMORY = "memory"


def run_dev_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    public_url: str | None = None,
    database: DatabaseMode = DatabaseMode.PERSISTENT,
    seed: bool = True,
) -> None:
    # uvicorn raises SIGTERM again after shutdown, which would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as resources:
        media_directory = DEV_MEDIA_DIRECTORY
        if database != DatabaseMode.PERSISTENT:
            media_directory = Path(resources.enter_context(TemporaryDirectory()))
            # Each test signs up new users, and this database is discarded.
            password_context.update(argon2__memory_cost=8, argon2__rounds=1)
        settings = Settings.model_validate(
            {
                "database_url": prepare_database(database, resources),
                "jwt_secret": "dev-secret-that-is-never-used-in-production",
                "public_url": public_url or f"http://127.0.0.1:{port}",
                "mail_from": "Sheave <sheave@example.com>",
                "smtp_host": "127.0.0.1",
                "media_directory": media_directory,
            }
        )
        asyncio.run(serve_app(settings, host, port, database, seed))


def prepare_database(mode: DatabaseMode, resources: ExitStack) -> str:
    """Create and migrate the database that `mode` needs, and return its URL."""
    database_url = databases.DATABASE_URL
    if mode == DatabaseMode.MEMORY:
        return database_url
    try:
        if mode == DatabaseMode.TEMPORARY:
            database_url = resources.enter_context(
                databases.create_temporary_database()
            )
        else:
            databases.create_dev_database_if_missing()
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        exit_with_error(
            f"Cannot use PostgreSQL ({error}). Start it, and set DATABASE_URL "
            "for a role that may create databases, such as "
            "postgresql://user:password@localhost/sheave_dev."
        )
    upgrade_database(database_url)
    return database_url


async def serve_app(
    settings: Settings, host: str, port: int, mode: DatabaseMode, seed: bool
) -> None:
    clock = AdjustableClock()
    mailer = CapturingMailer()
    services = replace(create_services(settings), clock=clock, mailer=mailer)
    if mode == DatabaseMode.MEMORY:
        services = replace(
            services, database=await create_memory_database(), event_bus=EventBus()
        )
    if seed:
        await seed_demo_data(services, settings.jwt_secret)
        print_test_logins()

    app = create_app(settings, services)
    app.include_router(create_dev_router(clock, mailer))
    # The preview is served from another port.
    app_with_cors = CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    options = create_uvicorn_options("warning")
    # Jest cannot notice that an idle connection was closed while it compiles the app.
    options["timeout_keep_alive"] = 3600
    config = uvicorn.Config(app_with_cors, host, port, **options)
    await uvicorn.Server(config).serve()


typer.run(run_dev_server)
