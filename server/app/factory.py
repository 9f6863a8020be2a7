"""Builds the API from its settings and gateways."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from weakref import WeakValueDictionary

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from app.core.body_limit import BodyLimitMiddleware
from app.core.database import create_database_engine
from app.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from app.core.logs import RequestLogMiddleware
from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.idempotency.errors import register_replay_handler
from app.live.hub import ChangeHub
from app.routers import ROUTERS


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.change_hub.listen():
        yield
    app.state.engine.dispose()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Thaan API",
        lifespan=manage_resources,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.engine = create_database_engine(settings.database_url)
    app.state.change_hub = ChangeHub(settings.database_url)
    app.state.write_semaphores = WeakValueDictionary()
    app.add_middleware(GZipMiddleware, minimum_size=8192, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    register_replay_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
