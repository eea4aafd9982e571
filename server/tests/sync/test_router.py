import asyncio

import pytest

from stepwell.accounts.actions import UpdateAccountAction
from stepwell.errors import InvalidRequestError
from stepwell.sync.registry import ACTION_HANDLERS
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import build_auth_headers, insert_user


def build_locale_entry(locale):
    return build_sync_entry({"kind": "account.update", "locale": locale})


async def fetch_locale(client, user):
    response = await client.get("/account", headers=build_auth_headers(user))
    return response.json()["locale"]


async def test_entries_are_applied_in_order(client, db_session):
    user = await insert_user(db_session)

    await send_sync_entries(
        client, user, build_locale_entry("zh-Hans"), build_locale_entry("zh-Hant")
    )

    assert await fetch_locale(client, user) == "zh-Hant"


async def test_repeated_entry_does_not_overwrite_later_one(client, db_session):
    user = await insert_user(db_session)
    first_entry = build_locale_entry("zh-Hans")
    await send_sync_entries(client, user, first_entry, build_locale_entry("zh-Hant"))

    await send_sync_entries(client, user, first_entry)

    assert await fetch_locale(client, user) == "zh-Hant"


@pytest.mark.parametrize(
    "invalid_action", [{"kind": "unknown"}, {"kind": "account.update", "locale": "fr"}]
)
async def test_invalid_action_does_not_block_batch(client, db_session, invalid_action):
    user = await insert_user(db_session)

    statuses = await send_sync_entries(
        client, user, build_sync_entry(invalid_action), build_locale_entry("zh-Hant")
    )

    assert statuses == ["rejected", "applied"]


async def test_rejected_entry_leaves_no_partial_write(client, db_session, monkeypatch):
    async def write_then_reject(context, action):
        context.user.locale = action.locale
        await context.db_session.flush()
        raise InvalidRequestError("Rejected after a write")

    monkeypatch.setitem(ACTION_HANDLERS, UpdateAccountAction, write_then_reject)
    user = await insert_user(db_session)

    await send_sync_entries(
        client, user, build_locale_entry("zh-Hans"), build_locale_entry("zh-Hant")
    )

    assert await fetch_locale(client, user) == "en"


@pytest.mark.commits
async def test_parallel_sends_apply_entry_once(client, db_session):
    user = await insert_user(db_session)
    entry = build_locale_entry("zh-Hant")

    batches = await asyncio.gather(*(send_sync_entries(client, user, entry) for _ in range(8)))

    assert batches.count(["applied"]) == 1
