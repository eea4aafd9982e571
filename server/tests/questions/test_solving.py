import asyncio
import json
from collections import Counter
from dataclasses import replace

import pytest

from stepwell.locales import Locale
from stepwell.questions.attempts import ATTEMPT_LIFETIME
from stepwell.questions.tasks import fail_crashed_solves
from stepwell.usage.models import Quota
from tests.factories.questions import (
    WORD_PROBLEM,
    build_model_solution,
    build_solve_payload,
    insert_pending_question,
    post_solution,
)
from tests.factories.scans import insert_scan
from tests.factories.usage import fetch_used_count, insert_daily_usage
from tests.factories.users import NOW, insert_user

FAILURE_SCRIPTS = {
    "error": lambda server: server.enqueue_error(),
    "stall": lambda server: server.enqueue_stall(),
    "truncation": lambda server: server.enqueue_reply('{"steps": [', finish_reason="length"),
    "invalid_json": lambda server: server.enqueue_reply("80 km/h"),
    "no_steps": lambda server: server.enqueue_reply(build_model_solution(steps=[])),
}


async def test_solver_answers_with_a_check_and_a_topic_for_one_scan(client, db_session):
    user = await insert_user(db_session)

    solution = (await post_solution(client, user, build_solve_payload("2x+5=7"))).json()

    assert (solution["status"], solution["finalAnswer"]) == ("ready", "$x = 1$")
    assert (solution["modelVersion"], solution["topicId"]) == ("solver", "linear-equations")
    assert solution["check"] is not None
    assert await fetch_used_count(client, user, Quota.SCANS) == 1


async def test_steps_are_in_the_account_locale(client, db_session):
    user = await insert_user(db_session, locale=Locale.ZH_HANT)

    solution = (await post_solution(client, user, build_solve_payload())).json()

    assert "邊" in solution["steps"][0]["body"]


async def test_invisible_characters_and_outer_spaces_are_removed(client, db_session):
    user = await insert_user(db_session)
    payload = build_solve_payload("\ufeff Solve\r\n2x\u200b+5=7\x00 ")

    response = await post_solution(client, user, payload)

    assert response.json()["question"]["finalText"] == "Solve\n2x+5=7"


@pytest.mark.parametrize("final_text", ["1+1", " " * 9, "x" * 2001])
async def test_text_outside_the_length_limits_is_rejected(client, db_session, final_text):
    user = await insert_user(db_session)

    response = await post_solution(client, user, build_solve_payload(final_text))

    assert response.status_code == 422


async def test_fourth_solve_exceeds_the_free_quota(client, db_session):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    response = await post_solution(client, user, build_solve_payload())

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")


async def test_repeated_question_id_returns_the_solution_after_the_last_scan(client, db_session):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 2)
    payload = build_solve_payload()

    first_response = await post_solution(client, user, payload)
    second_response = await post_solution(client, user, payload)

    assert second_response.raise_for_status().json() == first_response.json()


@pytest.mark.parametrize("change", [{"finalText": "2x+5=9"}, {"subject": "physics"}])
async def test_question_id_with_changed_content_conflicts(client, db_session, change):
    user = await insert_user(db_session)
    payload = build_solve_payload()
    await post_solution(client, user, payload)

    response = await post_solution(client, user, payload | change)

    assert response.status_code == 409


async def test_two_users_can_use_the_same_question_id(client, db_session):
    payload = build_solve_payload("2x+5=7")
    await post_solution(client, await insert_user(db_session), payload)

    other_payload = payload | {"finalText": "2x+5=9"}
    response = await post_solution(client, await insert_user(db_session), other_payload)

    assert response.json()["finalAnswer"] == "$x = 2$"


async def test_scan_of_another_user_is_not_found(client, db_session, providers):
    scan = await insert_scan(db_session, providers.media_store, await insert_user(db_session))
    payload = build_solve_payload(scanId=str(scan.id))

    response = await post_solution(client, await insert_user(db_session), payload)

    assert response.status_code == 404


async def test_vision_model_gets_the_crop_and_the_corrected_text(
    client, db_session, providers, model_server
):
    user = await insert_user(db_session)
    scan = await insert_scan(db_session, providers.media_store, user)
    model_server.enable_vision()
    model_server.enqueue_reply(build_model_solution())

    await post_solution(client, user, build_solve_payload(WORD_PROBLEM, scanId=str(scan.id)))

    text_part, image_part = model_server.requests[0]["messages"][1]["content"]
    assert json.loads(text_part["text"]) == {"subject": "math", "question": WORD_PROBLEM}
    assert image_part["image_url"]["url"] == "data:image/jpeg;base64,YWJj"


@pytest.mark.parametrize("script_name", FAILURE_SCRIPTS)
async def test_model_failure_is_a_failed_solve_that_uses_no_scan(
    client, db_session, model_server, script_name
):
    user = await insert_user(db_session)
    FAILURE_SCRIPTS[script_name](model_server)

    response = await post_solution(client, user, build_solve_payload(WORD_PROBLEM))

    assert (response.status_code, response.json()["status"]) == (200, "failed")
    assert await fetch_used_count(client, user, Quota.SCANS) == 0


async def test_retry_reruns_a_failed_solve(client, db_session, model_server):
    user = await insert_user(db_session)
    payload = build_solve_payload(WORD_PROBLEM)
    model_server.enqueue_error()
    model_server.enqueue_reply(build_model_solution())
    await post_solution(client, user, payload)

    solution = (await post_solution(client, user, payload)).json()

    assert (solution["status"], solution["failureReason"]) == ("ready", None)
    assert await fetch_used_count(client, user, Quota.SCANS) == 1


async def test_new_solve_can_use_the_scan_of_a_crashed_one(client, db_session, clock):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 2)
    await insert_pending_question(db_session, user)
    clock.now += ATTEMPT_LIFETIME

    response = await post_solution(client, user, build_solve_payload())

    assert response.json()["status"] == "ready"


@pytest.mark.commits
async def test_parallel_solves_never_exceed_the_quota(client, db_session):
    user = await insert_user(db_session)

    responses = await asyncio.gather(
        *(post_solution(client, user, build_solve_payload()) for _ in range(20))
    )

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 17}


@pytest.mark.commits
async def test_parallel_repeats_share_one_attempt(client, db_session, model_server):
    user = await insert_user(db_session)
    payload = build_solve_payload(WORD_PROBLEM)
    model_server.enqueue_reply(build_model_solution())

    responses = await asyncio.gather(*(post_solution(client, user, payload) for _ in range(20)))

    assert {response.json()["status"] for response in responses} == {"ready"}
    assert len(model_server.requests) == 1
    assert await fetch_used_count(client, user, Quota.SCANS) == 1


@pytest.mark.commits
async def test_no_connection_is_held_during_a_model_call(client, db_session, engine, model_server):
    user = await insert_user(db_session)
    idle_connection_count = engine.pool.checkedout()
    model_server.pause_responses()

    request = asyncio.create_task(post_solution(client, user, build_solve_payload(WORD_PROBLEM)))
    await model_server.wait_for_requests(1)
    connection_count = engine.pool.checkedout()
    model_server.resume_responses()
    await request

    assert connection_count == idle_connection_count


@pytest.mark.commits
async def test_result_after_expiry_is_discarded(client, db_session, task_context, model_server):
    user = await insert_user(db_session)
    model_server.pause_responses()
    model_server.enqueue_reply(build_model_solution())
    request = asyncio.create_task(post_solution(client, user, build_solve_payload(WORD_PROBLEM)))
    await model_server.wait_for_requests(1)

    await fail_crashed_solves(replace(task_context, now=NOW + ATTEMPT_LIFETIME))
    model_server.resume_responses()

    assert (await request).json()["status"] == "failed"
    assert await fetch_used_count(client, user, Quota.SCANS) == 0
