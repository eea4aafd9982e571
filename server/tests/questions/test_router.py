from uuid import uuid4

from stepwell.questions.attempts import ATTEMPT_LIFETIME
from stepwell.questions.service import PREVIEW_RATE_LIMIT
from stepwell.rate_limits.service import enforce_rate_limit
from stepwell.usage.models import Quota
from tests.factories.questions import insert_pending_question, insert_solved_question
from tests.factories.scans import insert_scan
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.usage import fetch_used_count, insert_daily_usage
from tests.factories.users import NOW, build_auth_headers, insert_user


async def fetch_question(client, user, question_id):
    return await client.get(f"/questions/{question_id}", headers=build_auth_headers(user))


async def fetch_page(client, user, cursor=0):
    response = await client.get(f"/questions?cursor={cursor}", headers=build_auth_headers(user))
    return response.json()


async def send_deletion(client, user, question_id):
    action = {"kind": "question.delete", "questionId": str(question_id)}
    return await send_sync_entries(client, user, build_sync_entry(action))


async def post_preview(client, user, text):
    headers = build_auth_headers(user)
    return await client.post("/question-previews", json={"text": text}, headers=headers)


async def test_question_has_its_scan_and_solution(client, db_session, providers):
    user = await insert_user(db_session)
    scan = await insert_scan(db_session, providers.media_store, user)
    question = await insert_solved_question(db_session, user, "2x+5=7", scan_id=scan.id)

    body = (await fetch_question(client, user, question.id)).json()

    assert (body["source"], body["ocrText"], body["finalText"]) == ("photo", "2x+3=7", "2x+5=7")
    assert body["solution"]["finalAnswer"] == "$x = 1$"


async def test_question_of_another_user_is_not_found(client, db_session):
    question = await insert_solved_question(db_session, await insert_user(db_session))

    response = await fetch_question(client, await insert_user(db_session), question.id)

    assert response.status_code == 404


async def test_unexpired_attempt_is_pending(client, db_session):
    user = await insert_user(db_session)
    question, _ = await insert_pending_question(db_session, user)

    response = await fetch_question(client, user, question.id)

    assert response.json()["solution"]["status"] == "pending"


async def test_reading_a_crashed_solve_fails_and_refunds_it(client, db_session, clock):
    user = await insert_user(db_session)
    question, _ = await insert_pending_question(db_session, user)
    clock.now += ATTEMPT_LIFETIME

    response = await fetch_question(client, user, question.id)

    assert response.json()["solution"]["status"] == "failed"
    assert await fetch_used_count(client, user, Quota.SCANS) == 0


async def test_listing_a_crashed_solve_fails_it(client, db_session, clock):
    user = await insert_user(db_session)
    await insert_pending_question(db_session, user)
    clock.now += ATTEMPT_LIFETIME

    page = await fetch_page(client, user)

    assert [item["status"] for item in page["items"]] == ["failed"]


async def test_feed_has_only_own_changes_after_the_cursor(client, db_session):
    user = await insert_user(db_session)
    await insert_solved_question(db_session, user, "2x+5=7")
    cursor = (await fetch_page(client, user))["cursor"]
    await insert_solved_question(db_session, user, "2x+5=9")
    await insert_solved_question(db_session, await insert_user(db_session))

    page = await fetch_page(client, user, cursor)

    assert [item["finalText"] for item in page["items"]] == ["2x+5=9"]


async def test_deleted_question_is_hidden_without_a_refund(client, db_session):
    user = await insert_user(db_session)
    question = await insert_solved_question(db_session, user)

    await send_deletion(client, user, question.id)

    assert (await fetch_page(client, user))["deletedIds"] == [str(question.id)]
    assert (await fetch_question(client, user, question.id)).status_code == 404
    assert await fetch_used_count(client, user, Quota.SCANS) == 1


async def test_deleting_an_unknown_question_is_rejected(client, db_session):
    assert await send_deletion(client, await insert_user(db_session), uuid4()) == ["rejected"]


async def test_preview_works_with_no_scan_left(client, db_session):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    response = await post_preview(client, user, "Solve 2x+5=7")

    assert response.json() == {"richText": "Solve $2x + 5 = 7$"}


async def test_preview_is_rate_limited(client, db_session):
    user = await insert_user(db_session)
    for _ in range(PREVIEW_RATE_LIMIT.max_request_count):
        await enforce_rate_limit(db_session, PREVIEW_RATE_LIMIT, user.id, NOW)

    response = await post_preview(client, user, "2x+5=7")

    assert response.json()["code"] == "rate_limited"
