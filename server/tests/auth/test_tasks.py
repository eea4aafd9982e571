from dataclasses import replace
from datetime import timedelta

import pytest
from sqlmodel import select

from stepwell.auth.codes import store_code
from stepwell.auth.models import AuthSession, SignInCode
from stepwell.auth.tasks import purge_expired_credentials
from tests.factories.users import NOW, SESSION_SECRET, insert_user


@pytest.mark.parametrize(
    ("model", "elapsed", "expected_row_count"),
    [
        (SignInCode, timedelta(minutes=9), 1),
        (SignInCode, timedelta(minutes=10), 0),
        (AuthSession, timedelta(days=29), 1),
        (AuthSession, timedelta(days=30), 0),
    ],
)
async def test_only_expired_credentials_are_purged(
    db_session, task_context, model, elapsed, expected_row_count
):
    user = await insert_user(db_session)
    await store_code(db_session, user.email, "123456", SESSION_SECRET, NOW)

    await purge_expired_credentials(replace(task_context, now=NOW + elapsed))

    assert len((await db_session.exec(select(model))).all()) == expected_row_count
