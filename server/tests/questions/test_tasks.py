from dataclasses import replace

from sqlmodel import select

from stepwell.questions.attempts import ATTEMPT_LIFETIME
from stepwell.questions.models import Solution
from stepwell.questions.tasks import fail_crashed_solves, purge_deleted_questions
from stepwell.usage.models import Quota
from tests.factories.questions import insert_pending_question, insert_solved_question
from tests.factories.usage import fetch_used_count
from tests.factories.users import NOW, insert_user


async def test_crashed_solve_is_refunded_once(client, db_session, task_context):
    user = await insert_user(db_session)
    await insert_solved_question(db_session, user)
    await insert_pending_question(db_session, user)
    context = replace(task_context, now=NOW + ATTEMPT_LIFETIME)

    await fail_crashed_solves(context)
    await fail_crashed_solves(context)

    assert await fetch_used_count(client, user, Quota.SCANS) == 1


async def test_final_charge_is_not_refunded(client, db_session, task_context):
    user = await insert_user(db_session)
    await insert_pending_question(db_session, user, is_charge_final=True)

    await fail_crashed_solves(replace(task_context, now=NOW + ATTEMPT_LIFETIME))

    assert await fetch_used_count(client, user, Quota.SCANS) == 1


async def test_purge_removes_only_deleted_questions_that_are_not_pending(db_session, task_context):
    user = await insert_user(db_session)
    await insert_solved_question(db_session, user, deleted_at=NOW)
    active_question = await insert_solved_question(db_session, user)
    pending_question, _ = await insert_pending_question(db_session, user, deleted_at=NOW)

    await purge_deleted_questions(task_context)

    question_ids = set(await db_session.exec(select(Solution.question_id)))
    assert question_ids == {active_question.id, pending_question.id}
