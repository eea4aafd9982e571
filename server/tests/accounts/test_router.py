import pytest

from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import build_auth_headers, insert_user


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"reminderTime": "07:05"}, "07:05"),
        ({"reminderTime": None}, None),
        ({"locale": "zh-Hans"}, "18:30"),
    ],
)
async def test_reminder_time_changes_only_when_sent(client, db_session, fields, expected):
    user = await insert_user(db_session, reminder_time="18:30")

    await send_sync_entries(client, user, build_sync_entry({"kind": "account.update", **fields}))

    response = await client.get("/account", headers=build_auth_headers(user))
    assert response.json()["reminderTime"] == expected


@pytest.mark.parametrize("reminder_time", ["24:00", "7:05", "18:60", "18:30\n"])
async def test_invalid_reminder_time_is_refused(client, db_session, reminder_time):
    user = await insert_user(db_session)

    response = await client.patch(
        "/account", json={"reminderTime": reminder_time}, headers=build_auth_headers(user)
    )

    assert response.status_code == 422
