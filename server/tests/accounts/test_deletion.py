from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlmodel import SQLModel, func, select

from stepwell.accounts.models import User
from stepwell.accounts.tasks import purge_deleted_accounts
from tests.factories.auth import build_bearer_headers, sign_in_by_email
from tests.factories.rows import insert_row
from tests.factories.users import NOW, build_auth_headers, insert_user

# A new table must either cascade from `users` or be listed here.
TABLES_WITHOUT_OWNER = {"bank_items", "provider_grants", "rate_limit_windows", "sign_in_codes"}


@pytest.fixture
def task_context(task_context):
    return replace(task_context, now=NOW + timedelta(minutes=5))


@pytest.fixture
async def deleted_user(db_session, task_context):
    user = await insert_user(db_session, deletion_requested_at=NOW)
    await task_context.media_store.write_object(f"{user.id}/scans/photo.jpg", b"photo")
    return user


async def list_populated_tables(db_session):
    return {
        table.name
        for table in SQLModel.metadata.sorted_tables
        if await db_session.scalar(select(func.count()).select_from(table))
    }


async def list_user_ids(db_session):
    return (await db_session.exec(select(User.id))).all()


async def test_deletion_revokes_every_token(client, db_session):
    user = await insert_user(db_session)
    other_session = await sign_in_by_email(client, db_session, user.email)

    deletion = await client.delete("/account", headers=build_auth_headers(user))

    response = await client.get("/account", headers=build_bearer_headers(other_session["token"]))
    assert (deletion.status_code, response.status_code) == (202, 401)


async def test_same_email_starts_new_account_that_survives_the_purge(
    client, db_session, task_context
):
    user = await insert_user(db_session)
    await client.delete("/account", headers=build_auth_headers(user))
    session = await sign_in_by_email(client, db_session, user.email)

    await purge_deleted_accounts(task_context)

    assert session["account"]["id"] != str(user.id)
    assert list(map(str, await list_user_ids(db_session))) == [session["account"]["id"]]


async def test_purge_empties_every_table_with_an_owner(db_session, task_context, deleted_user):
    rows_by_table = {"users": deleted_user.model_dump()}
    for table in SQLModel.metadata.sorted_tables:
        if table.name not in rows_by_table:
            rows_by_table[table.name] = await insert_row(db_session, table, rows_by_table)

    await purge_deleted_accounts(task_context)

    assert await list_populated_tables(db_session) == TABLES_WITHOUT_OWNER


@pytest.mark.usefixtures("deleted_user")
async def test_purge_removes_only_the_deleted_accounts_images(db_session, task_context, tmp_path):
    other_user = await insert_user(db_session)
    await task_context.media_store.write_object(f"{other_user.id}/other.jpg", b"photo")

    await purge_deleted_accounts(task_context)

    assert [path.name for path in tmp_path.rglob("*.jpg")] == ["other.jpg"]


async def test_purge_waits_for_requests_in_flight(db_session, task_context, deleted_user):
    await purge_deleted_accounts(replace(task_context, now=NOW + timedelta(seconds=45)))

    assert await list_user_ids(db_session) == [deleted_user.id]


@pytest.mark.usefixtures("deleted_user")
async def test_interrupted_purge_is_completed_by_next_run(db_session, task_context, tmp_path):
    interruption = patch.object(
        task_context.media_store, "delete_prefix", side_effect=OSError("IO")
    )
    with interruption, pytest.raises(OSError, match="IO"):
        await purge_deleted_accounts(task_context)

    await purge_deleted_accounts(task_context)

    assert await list_user_ids(db_session) == []
    assert list(tmp_path.rglob("*.jpg")) == []
