from datetime import UTC, datetime

import pytest

from dev.processes import ProcessGroup
from stepwell.jobs import create_celery_app
from stepwell.providers.media import MediaStore
from tests.factories.scans import insert_scan
from tests.factories.users import insert_user
from tests.faults.injection import block_writes, count_rows
from tests.polling import wait_until, wait_until_blocked

WORKER_ARGUMENTS = ["celery", "-A", "stepwell.worker", "worker", "--concurrency=1"]


def send_tasks(settings, *task_names):
    with create_celery_app(settings) as celery_app:
        for task_name in task_names:
            celery_app.send_task(task_name)


@pytest.mark.commits
async def test_purge_cut_off_by_a_killed_worker_is_completed_by_the_next_run(
    settings, environment, engine, db_session, tmp_path
):
    media_store = MediaStore(settings.media_url)
    deletion_time = datetime(2020, 1, 1, tzinfo=UTC)
    users = [await insert_user(db_session, deletion_requested_at=deletion_time) for _ in range(2)]
    for user in users:
        await insert_scan(db_session, media_store, user)
    worker = ProcessGroup(WORKER_ARGUMENTS, environment, tmp_path / "worker.log")
    send_tasks(settings, "purge_deleted_accounts")
    async with block_writes(engine, "scans"):
        with worker:
            await wait_until_blocked(engine)
    assert await count_rows(engine, "users") == 2

    send_tasks(settings, "purge_deleted_accounts", "purge_consumed_broker_messages")
    with worker:
        await wait_until(lambda: worker.log_path.read_text().count('"task"') == 2)

    assert await count_rows(engine, "users") == 0
    assert [await media_store.list_keys(f"{user.id}/") for user in users] == [[], []]
    assert await count_rows(engine, "kombu_message") == 0
