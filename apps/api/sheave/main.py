import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from sheave.body_limit import BodyLimitMiddleware
from sheave.cache_control import NoStoreMiddleware
from sheave.error_handlers import register_error_handlers
from sheave.limits import MAX_REQUEST_BYTES
from sheave.live_updates.session_loader import SessionLoader
from sheave.request_logging.middleware import RequestLoggingMiddleware
from sheave.routes import include_routers
from sheave.scheduled_tasks.scheduler import run_scheduler
from sheave.schemas import ErrorResponse
from sheave.services import Services, create_services
from sheave.settings import Settings

# One list response allocates more objects than the default of 700.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with AsyncExitStack() as resources:
        resources.push_async_callback(services.database.engine.dispose)
        await resources.enter_async_context(services.event_bus.connect())
        if app.state.is_scheduler_enabled:
            resources.enter_context(run_scheduler(app.state.settings, services))
        yield


def create_unconfigured_app() -> FastAPI:
    """Return the routes without settings or services, which suffices for OpenAPI."""
    app = FastAPI(
        title="Sheave",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse}},
        # The generated client names each function after its route's function.
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    include_routers(app)
    return app


def create_app(
    settings: Settings, services: Services, *, is_scheduler_enabled: bool = True
) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.services = services
    app.state.session_loader = SessionLoader(services.database)
    app.state.is_scheduler_enabled = is_scheduler_enabled
    register_error_handlers(app)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    app.add_middleware(RequestLoggingMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = Settings.load_from_environment()
    app = create_app(settings, create_services(settings))
    tune_garbage_collector()
    return app


def tune_garbage_collector() -> None:
    # Otherwise each full collection pauses the worker to scan every imported object.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
