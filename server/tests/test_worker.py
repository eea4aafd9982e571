import asyncio
import json
import sys
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import pytest
from sqlalchemy import text
from sqlmodel import select

from stepwell.accounts.models import User
from stepwell.broker_tasks import purge_consumed_broker_messages
from stepwell.jobs import PERIODIC_TASKS, create_celery_app
from tests.factories.environment import build_environment
from tests.factories.users import insert_user

WORKER_TIMEOUT_SECONDS = 180


@asynccontextmanager
async def run_worker(settings):
    worker = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "celery", "-A", "stepwell.worker", "worker", "--concurrency=1"],
        env=build_environment(settings),
        stderr=asyncio.subprocess.PIPE,
    )
    try:
        yield worker
    finally:
        worker.terminate()
        await worker.communicate()


async def wait_for_task_log(worker):
    async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
        return await anext(json.loads(line) async for line in worker.stderr if b'"task"' in line)


@pytest.mark.commits
async def test_worker_runs_tasks_from_the_database_broker(settings, db_session):
    await insert_user(db_session, deletion_requested_at=datetime(2020, 1, 1, tzinfo=UTC))
    with create_celery_app(settings) as celery_app:
        celery_app.send_task("purge_deleted_accounts")
        celery_app.send_task("purge_consumed_broker_messages")

    async with run_worker(settings) as worker:
        records = [await wait_for_task_log(worker) for _ in range(2)]

    assert [record["event"] for record in records] == ["task_finished", "task_finished"]
    assert (await db_session.exec(select(User))).all() == []
    assert await db_session.scalar(text("SELECT count(*) FROM kombu_message")) == 0


async def test_broker_purge_accepts_a_database_without_broker_tables(db_session, task_context):
    await db_session.exec(text("DROP TABLE IF EXISTS kombu_message"))

    await purge_consumed_broker_messages(task_context)

    assert await db_session.scalar(text("SELECT to_regclass('kombu_message')")) is None


def test_beat_schedules_every_periodic_task(settings):
    schedule = create_celery_app(settings).conf.beat_schedule

    assert len(schedule) == len(PERIODIC_TASKS)


def test_broker_url_replaces_the_database_broker(settings):
    redis_settings = settings.model_copy(update={"broker_url": "redis://broker.invalid/0"})

    assert create_celery_app(redis_settings).conf.broker_url == "redis://broker.invalid/0"
