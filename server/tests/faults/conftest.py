"""Here `client` calls a real process of the release entry, whose model and SMTP start stopped."""

from datetime import UTC, datetime
from functools import partial

import psutil
import pytest
from httpx import AsyncClient, Limits

from dev.processes import HOST, RELEASE_ENTRY, UvicornProcess, find_unused_port
from tests.factories.environment import build_environment
from tests.factories.users import build_auth_headers, insert_user
from tests.faults.injection import APPLICATION_NAME, is_running, restart_api
from tests.polling import TIMEOUT_SECONDS
from tests.scripted_model import run_model_server


@pytest.fixture(scope="session")
def model_port():
    return find_unused_port()


@pytest.fixture(scope="session")
def smtp_port():
    return find_unused_port()


@pytest.fixture(scope="session")
def environment(settings, model_port, smtp_port):
    return build_environment(settings) | {
        "MODEL_BASE_URL": f"http://{HOST}:{model_port}/v1",
        "SMTP_URL": f"smtp://{HOST}:{smtp_port}",
        "PGAPPNAME": APPLICATION_NAME,
    }


@pytest.fixture(scope="module")
def api(environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("api") / "api.log"
    with UvicornProcess(RELEASE_ENTRY, environment, log_path) as api:
        yield api


@pytest.fixture
async def user(db_session):
    return await insert_user(db_session, now=datetime.now(UTC), timezone=choose_daytime_zone())


def choose_daytime_zone():
    """Return a zone whose midnight is hours away, so that no quota resets during a test."""
    return "UTC" if 6 <= datetime.now(UTC).hour < 18 else "Etc/GMT-12"


@pytest.fixture
async def client(api, user):
    if not is_running(psutil.Process(api.process.pid)):
        restart_api(api)
    async with AsyncClient(
        base_url=api.base_url,
        headers=build_auth_headers(user),
        timeout=TIMEOUT_SECONDS,
        limits=Limits(max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
def run_model(settings, monkeypatch, model_port):
    return partial(run_model_server, settings, monkeypatch, model_port)
