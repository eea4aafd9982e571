from dataclasses import dataclass, replace
from datetime import datetime

import hypothesis
import pytest
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database
from stepwell.app import create_app
from stepwell.config import Settings
from stepwell.database import create_engine, create_session_factory
from stepwell.dependencies import get_current_time
from stepwell.periodic import TaskContext
from stepwell.providers.container import create_providers
from stepwell.providers.media import MediaStore
from tests.factories.rows import truncate_tables
from tests.factories.users import NOW, SESSION_SECRET

hypothesis.settings.register_profile("thorough", max_examples=300)


@dataclass
class Clock:
    now: datetime


@pytest.fixture
def clock():
    """The server's current time. Assign `clock.now` to move it."""
    return Clock(NOW)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            session_secret=SESSION_SECRET,
            smtp_url="smtp://mail.invalid:25",
            mail_from="Stepwell <hello@example.com>",
            media_url=tmp_path_factory.mktemp("media").as_uri(),
            model_base_url="http://model.invalid/v1",
            model_name="test-model",
        )


@pytest.fixture(scope="session")
async def engine(settings):
    engine = create_engine(settings)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(request, engine):
    """Sessions inside one rolled-back transaction, or independent ones for a `commits` test."""
    session_factory = create_session_factory(engine)
    if request.node.get_closest_marker("commits"):
        yield session_factory
        await truncate_tables(engine)
        return
    async with engine.connect() as connection:
        await connection.begin()
        session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        yield session_factory
        await connection.rollback()


@pytest.fixture
async def db_session(session_factory):
    async with session_factory() as db_session:
        yield db_session


@pytest.fixture(scope="session")
async def real_providers(settings):
    providers = create_providers(settings)
    yield providers
    await providers.close()


@pytest.fixture
def providers(real_providers, tmp_path):
    return replace(real_providers, media_store=MediaStore((tmp_path / "media").as_uri()))


@pytest.fixture
def app(settings, providers, session_factory, clock):
    app = create_app(settings, providers)
    app.state.session_factory = session_factory
    app.dependency_overrides[get_current_time] = lambda: clock.now
    return app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
def task_context(db_session, providers):
    return TaskContext(db_session, providers.media_store, NOW)
