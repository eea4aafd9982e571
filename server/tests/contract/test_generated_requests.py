"""Schemathesis sends valid and invalid requests to a real process of the release entry.

For a long, unseeded run, add `--hypothesis-profile=thorough`.
"""

from dataclasses import asdict
from datetime import UTC, datetime

import psycopg
import pytest
import requests
import schemathesis
from httpx import AsyncClient
from hypothesis import settings as hypothesis_settings
from pydantic.alias_generators import to_camel
from schemathesis.checks import not_a_server_error

from dev.api_samples.operations import OPENAPI_DOCUMENT
from dev.api_samples.resources import create_resources
from dev.fake_services import run_fake_services
from dev.processes import RELEASE_ENTRY, UvicornProcess
from stepwell.billing.models import Tier
from stepwell.database import create_session_factory
from tests.factories.bank import insert_bank_items
from tests.factories.environment import build_environment
from tests.factories.rows import truncate_tables
from tests.factories.users import build_auth_headers, insert_user
from tests.polling import TIMEOUT_SECONDS

IS_THOROUGH = hypothesis_settings.get_current_profile_name() == "thorough"
QUICK_SETTINGS = {"max_examples": 10, "derandomize": True}
SIGN_OUT_OPERATIONS = {"DELETE /auth/session", "DELETE /account"}

schema = schemathesis.openapi.from_dict(
    OPENAPI_DOCUMENT,
    config=schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": IS_THOROUGH}}}),
)


@pytest.fixture(scope="module")
def base_url(settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("api") / "api.log"
    with run_fake_services() as services:
        environment = build_environment(settings) | services.environment
        with UvicornProcess(RELEASE_ENTRY, environment, log_path) as api:
            yield api.base_url


@pytest.fixture(scope="module")
async def users(engine):
    """The user under None sends every operation that does not end a session."""
    async with create_session_factory(engine)() as db_session:
        await insert_bank_items(db_session, 30)
        yield {
            operation: await insert_user(db_session, tier=Tier.PLUS, now=datetime.now(UTC))
            for operation in [None, *SIGN_OUT_OPERATIONS]
        }
    await truncate_tables(engine)


@pytest.fixture(scope="module")
async def own_ids(base_url, users):
    headers = build_auth_headers(users[None])
    async with AsyncClient(
        base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        resources = await create_resources(client)
    ids = {to_camel(name): value for name, value in asdict(resources).items()}
    return ids | {"itemId": resources.ai_item_id, "targetId": resources.question_id}


@pytest.fixture(scope="module")
def send_case(settings, base_url, users):
    with (
        psycopg.connect(settings.database_url, autocommit=True) as connection,
        requests.Session() as session,
    ):
        session.trust_env = False

        def send_case(case):
            # A spent quota or rate limit would hide the code behind it.
            connection.execute("DELETE FROM daily_usage; DELETE FROM rate_limit_windows")
            headers = build_auth_headers(users.get(case.operation.label, users[None]))
            case.call_and_validate(
                base_url,
                session,
                headers,
                checks=[not_a_server_error],
                allow_redirects=False,
                timeout=TIMEOUT_SECONDS,
            )

        yield send_case


def replace_ids(value, ids):
    if isinstance(value, dict):
        return {key: ids.get(key) or replace_ids(child, ids) for key, child in value.items()}
    if isinstance(value, list):
        return [replace_ids(child, ids) for child in value]
    return value


@schema.parametrize()
@hypothesis_settings(**{} if IS_THOROUGH else QUICK_SETTINGS)
def test_no_request_causes_a_server_error(case, send_case, own_ids):
    send_case(case)

    # A generated ID names nothing, so the request is repeated with the user's own.
    parts = [case.path_parameters, case.query, case.body]
    if (own_parts := replace_ids(parts, own_ids)) != parts:
        case.path_parameters, case.query, case.body = own_parts
        send_case(case)
