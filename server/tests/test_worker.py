from sqlalchemy import text

from stepwell.broker_tasks import purge_consumed_broker_messages
from stepwell.jobs import PERIODIC_TASKS, create_celery_app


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
