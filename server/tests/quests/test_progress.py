from datetime import date, timedelta

import pytest

from tests.factories.bank import insert_bank_item
from tests.factories.practice import build_attempt_action
from tests.factories.questions import build_solve_payload, post_solution
from tests.factories.review import build_grade_action, build_undo_action, insert_card
from tests.factories.study import fetch_home
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import NOW, insert_user


@pytest.fixture
async def user(db_session):
    return await insert_user(db_session)


async def fetch_progress(client, user, kind):
    """Return the quest's progress, target and completion."""
    [quest] = [
        quest for quest in (await fetch_home(client, user))["quests"] if quest["kind"] == kind
    ]
    return quest["progress"], quest["target"], quest["completed"]


async def grade_card(client, user, card, **entry_fields):
    entry = build_sync_entry(build_grade_action(card.id), **entry_fields)
    await send_sync_entries(client, user, entry)
    return entry


async def test_typed_question_completes_the_scan_quest(client, user):
    await post_solution(client, user, build_solve_payload())

    assert await fetch_progress(client, user, "scan1") == (1, 1, True)


@pytest.mark.parametrize(
    ("attempt_count", "expected"), [(4, (4, 5, False)), (5, (5, 5, True)), (7, (5, 5, True))]
)
async def test_attempts_advance_the_practice_quest(
    client, db_session, user, attempt_count, expected
):
    action = build_attempt_action((await insert_bank_item(db_session)).id, correct=False)

    await send_sync_entries(client, user, *(build_sync_entry(action) for _ in range(attempt_count)))

    assert await fetch_progress(client, user, "practice5") == expected


async def test_progress_restarts_at_local_midnight(client, db_session, user, clock):
    action = build_attempt_action((await insert_bank_item(db_session)).id)
    await send_sync_entries(client, user, build_sync_entry(action))

    clock.now = NOW + timedelta(hours=12)

    assert await fetch_progress(client, user, "practice5") == (0, 5, False)


@pytest.mark.parametrize(("card_count", "expected"), [(3, (1, 3, False)), (12, (1, 10, False))])
async def test_review_target_is_the_due_count_up_to_ten(
    client, db_session, user, card_count, expected
):
    cards = [await insert_card(db_session, user) for _ in range(card_count)]
    await insert_card(db_session, user, due_at=NOW + timedelta(days=1))

    await grade_card(client, user, cards[0])

    assert await fetch_progress(client, user, "review10") == expected


async def test_new_card_does_not_reopen_the_review_quest(client, db_session, user):
    await grade_card(client, user, await insert_card(db_session, user))

    await insert_card(db_session, user)

    assert await fetch_progress(client, user, "review10") == (1, 1, True)


async def test_undoing_a_grade_reopens_the_quest_and_shortens_the_streak(client, db_session, user):
    undo_action = build_undo_action(
        await grade_card(client, user, await insert_card(db_session, user))
    )
    undo_action["previousProgress"]["dueAt"] = NOW.isoformat()

    await send_sync_entries(client, user, build_sync_entry(undo_action))

    assert await fetch_progress(client, user, "review10") == (0, 1, False)
    assert (await fetch_home(client, user))["streak"]["current"] == 0


async def test_deleting_the_last_due_card_completes_the_review_quest(client, db_session, user):
    graded_card, deleted_card = [await insert_card(db_session, user) for _ in range(2)]
    await grade_card(client, user, graded_card)

    action = {"kind": "card.delete", "cardId": str(deleted_card.id)}
    await send_sync_entries(client, user, build_sync_entry(action))

    assert await fetch_progress(client, user, "review10") == (1, 1, True)


@pytest.mark.parametrize(
    ("local_date", "expected_dates"),
    [
        pytest.param(date(2027, 2, 24), ["2027-02-24"], id="seven days ago"),
        pytest.param(date(2027, 2, 23), [], id="eight days ago"),
        pytest.param(date(2027, 3, 9), ["2027-03-03"], id="future"),
    ],
)
async def test_credit_date_is_within_the_last_seven_days(
    client, db_session, user, local_date, expected_dates
):
    await grade_card(client, user, await insert_card(db_session, user), local_date=local_date)

    assert (await fetch_home(client, user))["streak"]["recentDates"] == expected_dates
