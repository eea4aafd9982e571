import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from stepwell.tutor.tasks import refund_crashed_messages
from tests.factories.tutor import build_model_reply
from tests.factories.users import NOW

MESSAGE_ID = str(uuid4())
AFTER_EXPIRY = NOW + timedelta(minutes=1)


async def start_paused_send(thread, model_server):
    model_server.enqueue_reply(build_model_reply(), count=2)
    model_server.pause_responses()
    task = asyncio.create_task(thread.send_message(id=MESSAGE_ID))
    await model_server.wait_for_requests(1)
    return task


async def crash_during_reply(thread, model_server):
    task = await start_paused_send(thread, model_server)
    task.cancel()
    await asyncio.wait([task])
    model_server.resume_responses()


@pytest.mark.commits
async def test_twenty_parallel_sends_on_free_tier_charge_five(thread, model_server):
    model_server.enqueue_reply(build_model_reply(), count=20)

    responses = await asyncio.gather(*(thread.send_message() for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}
    assert await thread.fetch_used_count() == 5
    assert len(model_server.requests) == 5


@pytest.mark.commits
async def test_parallel_sends_of_one_id_share_one_reply_and_charge(thread, model_server):
    model_server.enqueue_reply(build_model_reply())

    responses = await asyncio.gather(*(thread.send_message(id=MESSAGE_ID) for _ in range(8)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await thread.fetch_used_count() == 1


@pytest.mark.parametrize(
    ("script_name", "expected_status"), [("enqueue_error", 502), ("enqueue_stall", 504)]
)
async def test_failed_send_is_free(thread, model_server, script_name, expected_status):
    getattr(model_server, script_name)()

    response = await thread.send_message()

    assert response.status_code == expected_status
    assert await thread.fetch_used_count() == 0


@pytest.mark.commits
@pytest.mark.parametrize(("now", "expected_count"), [(NOW, 1), (AFTER_EXPIRY, 0)])
async def test_crashed_send_is_refunded_once_expired(
    thread, model_server, task_context, now, expected_count
):
    await crash_during_reply(thread, model_server)

    await refund_crashed_messages(replace(task_context, now=now))
    await task_context.db_session.commit()

    assert await thread.fetch_used_count() == expected_count


@pytest.mark.commits
async def test_retry_after_crash_is_charged_once(thread, model_server, clock):
    await crash_during_reply(thread, model_server)
    clock.now = AFTER_EXPIRY

    response = await thread.send_message(id=MESSAGE_ID)

    assert response.status_code == 200
    assert await thread.fetch_used_count() == 1


@pytest.mark.commits
async def test_reply_that_outlives_its_refund_is_discarded(thread, model_server, task_context):
    task = await start_paused_send(thread, model_server)
    await refund_crashed_messages(replace(task_context, now=AFTER_EXPIRY))

    model_server.resume_responses()

    assert (await task).status_code == 504
    assert (await thread.list_replies()).json()["replies"] == []


@pytest.mark.commits
async def test_waiting_send_holds_no_connection(thread, model_server, engine):
    idle_connection_count = engine.pool.checkedout()
    task = await start_paused_send(thread, model_server)

    waiting_connection_count = engine.pool.checkedout()
    model_server.resume_responses()
    await task

    assert waiting_connection_count == idle_connection_count
