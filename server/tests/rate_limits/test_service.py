from datetime import timedelta

import pytest
from sqlmodel import select

from stepwell.rate_limits.models import RateLimitWindow
from stepwell.rate_limits.service import RateLimit, RateLimitedError, enforce_rate_limit
from stepwell.rate_limits.tasks import purge_expired_rate_limits
from tests.factories.users import NOW

ONE_PER_MINUTE = RateLimit("test", max_request_count=1, window=timedelta(minutes=1))


async def get_request_counts(db_session):
    return (await db_session.exec(select(RateLimitWindow.request_count))).all()


async def test_request_over_limit_reports_window_end(db_session):
    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW)

    with pytest.raises(RateLimitedError) as error:
        await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW + timedelta(seconds=30))

    assert error.value.reset_at == NOW + timedelta(minutes=1)


async def test_count_restarts_after_window(db_session):
    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW)

    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW + timedelta(minutes=1))

    assert await get_request_counts(db_session) == [1]


async def test_subjects_are_counted_separately(db_session):
    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW)

    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "b", NOW)

    assert await get_request_counts(db_session) == [1, 1]


async def test_purge_keeps_only_open_windows(db_session, task_context):
    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "a", NOW - timedelta(minutes=2))
    await enforce_rate_limit(db_session, ONE_PER_MINUTE, "b", NOW)

    await purge_expired_rate_limits(task_context)

    assert await get_request_counts(db_session) == [1]
