from uuid import uuid4

import pytest
from sqlmodel import select

from stepwell.questions.tasks import purge_deleted_questions
from stepwell.tutor.models import TutorExchange
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.tutor import build_model_reply
from tests.factories.users import insert_user


async def delete_question(thread):
    action = {"kind": "question.delete", "questionId": str(thread.question.id)}
    await send_sync_entries(thread.client, thread.user, build_sync_entry(action))


async def test_message_without_id_gets_reply_and_remaining_count(thread, model_server):
    model_server.enqueue_reply(build_model_reply("To undo the addition."))

    reply = (await thread.send_message(id=None)).json()

    assert (reply["role"], reply["text"]) == ("tutor", "To undo the addition.")
    assert reply["remainingCount"] == 4


async def test_each_step_has_its_own_ordered_thread(thread):
    await thread.send_message("Hint")
    await thread.send_message("Give an example", stepIndex=1)
    await thread.send_message("Explain it simply")

    replies = (await thread.list_replies()).json()["replies"]

    assert [reply["userMessage"]["text"] for reply in replies] == ["Hint", "Explain it simply"]


async def test_offset_skips_earlier_replies(thread):
    await thread.send_message("Hint")
    await thread.send_message("Explain it simply")

    replies = (await thread.list_replies(offset=1)).json()["replies"]

    assert [reply["userMessage"]["text"] for reply in replies] == ["Explain it simply"]


@pytest.mark.parametrize("text", ["", " \u200b\n", "x" * 1001], ids=["empty", "blank", "long"])
async def test_text_outside_length_limits_is_rejected(thread, text):
    assert (await thread.send_message(text)).status_code == 422


async def test_missing_step_is_not_found(thread):
    assert (await thread.send_message(stepIndex=50)).status_code == 404


async def test_id_reused_with_other_text_conflicts(thread):
    message_id = str(uuid4())
    await thread.send_message("Hint", id=message_id)

    assert (await thread.send_message("Why?", id=message_id)).status_code == 409


async def test_another_users_thread_is_not_found(thread, db_session):
    thread.user = await insert_user(db_session)

    assert (await thread.send_message("Hint")).status_code == 404
    assert (await thread.list_replies()).status_code == 404


async def test_deleted_questions_thread_is_not_found(thread):
    await delete_question(thread)

    assert (await thread.send_message("Hint")).status_code == 404
    assert (await thread.list_replies()).status_code == 404


async def test_thread_is_purged_with_its_question(thread, db_session, task_context):
    await thread.send_message("Hint")
    await delete_question(thread)

    await purge_deleted_questions(task_context)

    assert (await db_session.exec(select(TutorExchange))).all() == []


async def test_model_servers_keep_alive_timeout_does_not_fail_a_message(thread, model_server):
    model_server.enqueue_reply(build_model_reply(), count=2)
    await thread.send_message()

    assert (await thread.send_message()).status_code == 200
