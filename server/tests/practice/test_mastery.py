import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from stepwell.practice.mastery import (
    compute_mastery,
    get_mastery_by_topic,
    refresh_mastery_for_items,
)
from stepwell.sync.schemas import SyncEntry
from stepwell.sync.service import apply_entries
from tests.factories.bank import insert_bank_item, insert_bank_items
from tests.factories.practice import build_attempt_action, fetch_topic
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import NOW, insert_user
from tests.polling import wait_until_blocked


def build_attempt_entry(item_id, *, correct=True, age_minutes=0):
    action = build_attempt_action(item_id, correct=correct)
    return build_sync_entry(action, occurred_at=NOW - timedelta(minutes=age_minutes))


@pytest.mark.parametrize(
    ("newest_first_results", "expected"),
    [
        ([], None),
        ([False], 0),
        ([True], 0.2),
        ([False, True], 0.18),
        ([True] * 5, 0.81902),
        ([True] * 7, 1),
        ([False] + [True] * 19, 0.88616),
        ([True] * 20 + [False] * 10, 1),
    ],
)
def test_compute_mastery(newest_first_results, expected):
    assert compute_mastery(newest_first_results) == pytest.approx(expected, abs=1e-5)


async def test_only_the_latest_attempt_at_an_item_counts_whatever_the_arrival_order(
    client, db_session
):
    user = await insert_user(db_session)
    first_item, second_item = await insert_bank_items(db_session, 2)

    await send_sync_entries(
        client,
        user,
        build_attempt_entry(first_item.id, correct=False),
        build_attempt_entry(second_item.id, age_minutes=1),
        build_attempt_entry(first_item.id, age_minutes=2),
    )

    assert await get_mastery_by_topic(db_session, user.id) == {"linear-equations": 0.18}


async def test_mastery_is_private_to_each_user(client, db_session):
    user, other_user = await insert_user(db_session), await insert_user(db_session)
    item = await insert_bank_item(db_session)

    await send_sync_entries(client, user, build_attempt_entry(item.id))

    assert (await fetch_topic(client, user))["mastery"] == 0.2
    assert (await fetch_topic(client, other_user))["mastery"] is None


async def test_retired_item_stops_counting(client, db_session):
    user = await insert_user(db_session)
    item = await insert_bank_item(db_session)
    await send_sync_entries(client, user, build_attempt_entry(item.id))

    item.retired_at = NOW
    await refresh_mastery_for_items(db_session, [item.id])

    assert await get_mastery_by_topic(db_session, user.id) == {}


async def test_attempt_at_an_unknown_item_is_rejected(client, db_session):
    user = await insert_user(db_session)

    assert await send_sync_entries(client, user, build_attempt_entry(uuid4())) == ["rejected"]


@pytest.mark.commits
async def test_bank_change_waits_for_a_sync_and_keeps_its_attempt(
    client, db_session, session_factory, engine
):
    user = await insert_user(db_session)
    retired_item, kept_item = await insert_bank_items(db_session, 2)
    await send_sync_entries(client, user, build_attempt_entry(retired_item.id))
    entry = SyncEntry.model_validate(build_attempt_entry(kept_item.id))

    async with session_factory.begin() as sync_session:
        await apply_entries(sync_session, user, [entry], NOW)
        retired_item.retired_at = NOW
        refresh = asyncio.create_task(refresh_mastery_for_items(db_session, [retired_item.id]))
        await wait_until_blocked(engine)
    await refresh

    assert (await fetch_topic(client, user))["mastery"] == 0.2
