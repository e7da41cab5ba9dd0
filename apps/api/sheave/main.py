from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from sheave.body_limit import BodyLimitMiddleware
from sheave.error_handlers import register_error_handlers
from sheave.limits import MAX_REQUEST_BYTES
from sheave.routes import create_root_router
from sheave.services import Services, create_services
from sheave.settings import Settings


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    yield
    await services.database.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Return the routes without settings or services, which suffices for OpenAPI."""
    app = FastAPI(
        title="Sheave",
        version="1.0.0",
        lifespan=manage_lifespan,
        # The generated client names each function after its route's function.
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.include_router(create_root_router())
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.services = services
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_REQUEST_BYTES)
    return app


def create_production_app() -> FastAPI:
    settings = Settings.load_from_environment()
    return create_app(settings, create_services(settings))
