"""The composition function that the release entry, the dev entry and tests share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from stepwell.api import include_routers
from stepwell.body_limit import BodyLimitMiddleware
from stepwell.cache_control import NoStoreMiddleware
from stepwell.config import Settings
from stepwell.database import create_engine, create_session_factory
from stepwell.error_handlers import register_error_handlers
from stepwell.live.broker import EventBroker
from stepwell.logs import RequestLogMiddleware
from stepwell.providers.container import Providers

MIN_COMPRESSED_BYTES = 4096


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    engine = create_engine(settings)
    event_broker = EventBroker(settings.database_url)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            relay_task = task_group.create_task(event_broker.relay_notifications())
            yield
            relay_task.cancel()
        await providers.close()
        await engine.dispose()

    app = FastAPI(title="Stepwell API", lifespan=lifespan, docs_url=None, redoc_url=None)
    app.state.settings = settings
    app.state.providers = providers
    app.state.session_factory = create_session_factory(engine)
    app.state.event_broker = event_broker

    include_routers(app)
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
