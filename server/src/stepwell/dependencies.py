"""FastAPI dependencies that every feature uses. They are async to avoid the thread pool."""

from collections.abc import AsyncIterator
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.config import Settings
from stepwell.providers.container import Providers


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_providers(connection: HTTPConnection) -> Providers:
    providers: Providers = connection.app.state.providers
    return providers


async def open_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session that holds a connection only from a statement until the next commit."""
    async with connection.app.state.session_factory() as db_session:
        yield db_session


async def get_current_time() -> datetime:
    return datetime.now(UTC)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppProviders = Annotated[Providers, Depends(get_providers)]
# The default scope would hold the connection until a slow client had received the response.
DbSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
