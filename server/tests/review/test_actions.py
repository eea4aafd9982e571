from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from stepwell.review.models import CardReview
from tests.factories.review import (
    build_grade_action,
    build_schedule_payload,
    build_undo_action,
    insert_card,
)
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import NOW, build_auth_headers, insert_user

EARLIER = NOW - timedelta(hours=1)


@pytest.fixture
async def user(db_session):
    return await insert_user(db_session)


@pytest.fixture
async def card(db_session, user):
    return await insert_card(db_session, user)


def build_creation_entry(card_id, front="Front"):
    return build_sync_entry(
        {
            "kind": "card.create",
            "cardId": str(card_id),
            "front": front,
            "back": "Back",
            "sourceQuestionId": None,
            "schedule": build_schedule_payload(),
        }
    )


def build_deletion_entry(card_id):
    return build_sync_entry({"kind": "card.delete", "cardId": str(card_id)})


async def fetch_changes(client, user, cursor=0):
    response = await client.get(f"/cards?cursor={cursor}", headers=build_auth_headers(user))
    return response.json()


async def fetch_card_values(client, user, field_name):
    return [card[field_name] for card in (await fetch_changes(client, user))["items"]]


async def list_grades(db_session):
    return sorted(await db_session.exec(select(CardReview.grade)))


async def test_card_created_on_two_devices_is_stored_once(client, user):
    card_id = uuid4()

    await send_sync_entries(client, user, build_creation_entry(card_id, "First"))
    statuses = await send_sync_entries(client, user, build_creation_entry(card_id, "Second"))

    assert statuses == ["applied"]
    assert await fetch_card_values(client, user, "front") == ["First"]


async def test_two_users_each_get_a_card_from_the_same_item(client, db_session, user, card):
    other_user = await insert_user(db_session)

    await send_sync_entries(client, other_user, build_creation_entry(card.id, "Other"))

    assert await fetch_card_values(client, user, "front") == ["$2x = 6$"]
    assert await fetch_card_values(client, other_user, "front") == ["Other"]


async def test_edit_appears_after_the_previous_cursor(client, user, card):
    cursor = (await fetch_changes(client, user))["cursor"]
    action = {"kind": "card.edit", "cardId": str(card.id), "front": "Q", "back": "A"}

    await send_sync_entries(client, user, build_sync_entry(action))

    [changed_card] = (await fetch_changes(client, user, cursor))["items"]
    assert (changed_card["front"], changed_card["back"]) == ("Q", "A")


async def test_deleted_card_is_listed_as_deleted(client, user, card):
    await send_sync_entries(client, user, build_deletion_entry(card.id))

    assert (await fetch_changes(client, user))["deletedIds"] == [str(card.id)]


async def test_card_made_again_after_deletion_starts_as_new(client, user, card):
    await send_sync_entries(
        client,
        user,
        build_sync_entry(build_grade_action(card.id)),
        build_deletion_entry(card.id),
        build_creation_entry(card.id),
    )

    assert await fetch_card_values(client, user, "intervalDays") == [1]


async def test_repeated_grade_entry_is_logged_once(client, db_session, user, card):
    entry = build_sync_entry(build_grade_action(card.id))

    await send_sync_entries(client, user, entry, entry)

    assert await list_grades(db_session) == ["good"]


@pytest.mark.parametrize("arrival_order", [1, -1])
async def test_later_grade_wins_and_both_are_kept(client, db_session, user, card, arrival_order):
    entries = [
        build_sync_entry(build_grade_action(card.id, "easy", 3.25), occurred_at=EARLIER),
        build_sync_entry(build_grade_action(card.id, "hard", 1.2)),
    ]

    await send_sync_entries(client, user, *entries[::arrival_order])

    assert await fetch_card_values(client, user, "intervalDays") == [1.2]
    assert await list_grades(db_session) == ["easy", "hard"]


async def test_undo_restores_the_previous_schedule(client, db_session, user, card):
    grade = build_sync_entry(build_grade_action(card.id))

    await send_sync_entries(client, user, grade, build_sync_entry(build_undo_action(grade)))

    assert await fetch_card_values(client, user, "intervalDays") == [1]
    assert await list_grades(db_session) == []


async def test_undo_keeps_the_grade_from_another_device(client, user, card):
    other_grade = build_sync_entry(build_grade_action(card.id, "easy", 3.25), occurred_at=EARLIER)
    grade = build_sync_entry(build_grade_action(card.id))

    await send_sync_entries(
        client, user, other_grade, grade, build_sync_entry(build_undo_action(grade))
    )

    assert await fetch_card_values(client, user, "intervalDays") == [3.25]


async def test_another_user_cannot_change_a_card(client, db_session, card):
    entries = [build_sync_entry(build_grade_action(card.id)), build_deletion_entry(card.id)]

    statuses = await send_sync_entries(client, await insert_user(db_session), *entries)

    assert statuses == ["rejected", "rejected"]


async def test_interval_below_one_day_is_rejected(client, user, card):
    entry = build_sync_entry(build_grade_action(card.id, interval_days=0))

    assert await send_sync_entries(client, user, entry) == ["rejected"]
