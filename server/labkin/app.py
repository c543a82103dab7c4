"""Assembles the API from its packages."""

from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from labkin.account.router import router as account_router
from labkin.ai.router import router as ai_router
from labkin.analytics.router import router as analytics_router
from labkin.auth.router import router as auth_router
from labkin.body_limit import BodyLimitMiddleware
from labkin.cache_control import NoStoreMiddleware
from labkin.database import create_database_engine
from labkin.error_handling import register_error_handler
from labkin.errors import ErrorResponse
from labkin.extraction.router import router as extraction_router
from labkin.health import router as health_router
from labkin.linking.router import router as linking_router
from labkin.nudges.router import router as nudges_router
from labkin.redis_client import create_redis_client
from labkin.settings import Settings
from labkin.sync.live import router as live_router
from labkin.sync.router import router as sync_router

Dependency = Callable[..., object]

ROUTERS = (
    health_router,
    auth_router,
    account_router,
    sync_router,
    live_router,
    linking_router,
    nudges_router,
    analytics_router,
    extraction_router,
    ai_router,
)


@asynccontextmanager
async def open_backends(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(app.state.settings)
    app.state.redis = create_redis_client(app.state.settings)
    yield
    await app.state.redis.aclose(close_connection_pool=True)
    await app.state.engine.dispose()


def _generate_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings, overrides: Mapping[Dependency, Dependency] | None = None) -> FastAPI:
    """Returns the API. `overrides` maps a dependency to the stand-in that replaces it."""
    app = FastAPI(
        title="Labkin API",
        version="1.0.0",
        lifespan=open_backends,
        generate_unique_id_function=_generate_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        # Telemetry logs would export exception messages, which can quote request data.
        telemetry={"logs": False},
    )
    app.state.settings = settings
    app.dependency_overrides.update(overrides or {})
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
