import io
import json
import logging
from contextlib import redirect_stderr
from dataclasses import replace
from datetime import timedelta

import pytest
import structlog
from celery import Celery

from dev.mail_sink import run_mail_sink
from stepwell.dependencies import open_db_session
from stepwell.jobs import schedule_task
from stepwell.logs import configure_logging
from stepwell.periodic import PeriodicTask
from stepwell.providers.mail import SmtpMailer
from tests.factories.auth import EMAIL, build_bearer_headers, verify_code
from tests.factories.users import build_auth_headers, insert_user

PRIVATE_TEXT = "271x+828=1370"


@pytest.fixture
def log_stream(monkeypatch):
    """The output of the release logging configuration, which is undone after the test."""
    for name in (None, "uvicorn", "uvicorn.access"):
        monkeypatch.setattr(logging.getLogger(name), "handlers", [])
    with redirect_stderr(io.StringIO()) as stream:
        configure_logging()
    yield stream
    structlog.reset_defaults()


def parse_records(log_stream):
    return [json.loads(line) for line in log_stream.getvalue().splitlines()]


async def test_request_is_logged_with_its_id(client, log_stream):
    response = await client.get("/health")

    [record] = parse_records(log_stream)
    assert (record["route"], record["status_code"]) == ("/health", 200)
    assert record["request_id"] == response.headers["X-Request-ID"]


async def test_sign_in_logs_no_email_code_or_token(
    app, client, settings, log_stream, unused_tcp_port
):
    smtp_settings = settings.model_copy(update={"smtp_url": f"smtp://127.0.0.1:{unused_tcp_port}"})
    app.state.providers = replace(app.state.providers, mailer=SmtpMailer(smtp_settings))
    with run_mail_sink(unused_tcp_port) as mail_sink:
        await client.post("/auth/code", json={"email": EMAIL})
    code = mail_sink.get_code(EMAIL)
    token = (await verify_code(client, code)).json()["token"]
    await client.get("/account", headers=build_bearer_headers(token))

    # Random digits in these two fields could equal the code.
    records = [record | {"request_id": "", "timestamp": ""} for record in parse_records(log_stream)]
    assert len(records) == 3
    assert [value for value in (EMAIL, code, token) if value in str(records)] == []


async def test_body_path_and_query_are_not_logged(client, db_session, log_stream):
    headers = build_auth_headers(await insert_user(db_session))

    await client.patch("/account", json={"timezone": PRIVATE_TEXT}, headers=headers)
    await client.get(f"/legal/{PRIVATE_TEXT}?locale={PRIVATE_TEXT}")

    assert len(parse_records(log_stream)) == 2
    assert PRIVATE_TEXT not in log_stream.getvalue()


async def test_request_failure_is_logged_without_its_message(app, client, log_stream):
    def raise_error():
        raise ValueError(PRIVATE_TEXT)

    app.dependency_overrides[open_db_session] = raise_error

    await client.get("/health")

    assert parse_records(log_stream)[0]["exception"].endswith("ValueError")
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_task_failure_is_logged_without_its_message(settings, log_stream):
    async def raise_error(_context):
        raise ValueError(PRIVATE_TEXT)

    celery_app = Celery(broker="memory://", set_as_current=False)
    schedule_task(celery_app, PeriodicTask(raise_error, timedelta(hours=1)), settings)

    celery_app.tasks["raise_error"].apply()

    assert parse_records(log_stream)[0]["event"] == "task_failed"
    assert PRIVATE_TEXT not in log_stream.getvalue()


def test_asyncio_error_details_are_not_logged(log_stream):
    message = f"Task exception was never retrieved\nfuture: ValueError({PRIVATE_TEXT})"

    logging.getLogger("asyncio").error(message)

    assert parse_records(log_stream)[0]["event"] == "Task exception was never retrieved"
