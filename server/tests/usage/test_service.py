import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlmodel import select

from stepwell.billing.models import Tier
from stepwell.usage.models import DailyUsage, Quota
from stepwell.usage.periods import change_timezone
from stepwell.usage.service import (
    QuotaExceededError,
    consume_quota,
    get_usage,
    refund_quota,
    require_remaining_quota,
)
from stepwell.usage.tasks import purge_old_usage
from tests.factories.usage import insert_daily_usage
from tests.factories.users import NOW, insert_user


@pytest.mark.parametrize(
    ("tier", "expected_limits"), [(Tier.FREE, (3, 5, 1)), (Tier.PLUS, (100, 200, 10))]
)
async def test_limits_follow_tier(db_session, tier, expected_limits):
    user = await insert_user(db_session, tier=tier)

    usage = await get_usage(db_session, user, NOW)

    assert (usage.scans.limit, usage.tutor_messages.limit, usage.papers.limit) == expected_limits


async def test_spent_quota_reports_next_local_midnight(db_session):
    user = await insert_user(db_session, timezone="Asia/Taipei")
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    with pytest.raises(QuotaExceededError) as error:
        await consume_quota(db_session, user, Quota.SCANS, NOW)

    assert error.value.reset_at == datetime(2027, 3, 3, 16, tzinfo=UTC)


async def test_counter_resets_at_local_midnight(db_session):
    user = await insert_user(db_session, timezone="Asia/Taipei")
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    usage = await get_usage(db_session, user, datetime(2027, 3, 3, 16, tzinfo=UTC))

    assert usage.scans.used == 0


async def test_refund_returns_consumed_unit(db_session):
    user = await insert_user(db_session)
    usage_date = await consume_quota(db_session, user, Quota.SCANS, NOW)

    await refund_quota(db_session, user.id, Quota.SCANS, usage_date)

    assert (await get_usage(db_session, user, NOW)).scans.used == 0


async def test_requiring_quota_consumes_none(db_session):
    user = await insert_user(db_session)

    await require_remaining_quota(db_session, user, Quota.SCANS, NOW)

    assert (await get_usage(db_session, user, NOW)).scans.used == 0


@pytest.mark.parametrize(
    ("old_timezone", "new_timezone"),
    [("UTC", "Pacific/Kiritimati"), ("Pacific/Kiritimati", "Pacific/Pago_Pago")],
)
async def test_timezone_change_does_not_refill_quota(db_session, old_timezone, new_timezone):
    user = await insert_user(db_session, timezone=old_timezone)
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)

    change_timezone(user, new_timezone, NOW)

    assert (await get_usage(db_session, user, NOW)).scans.used == 3


async def test_quota_refills_at_reported_time_after_westward_travel(db_session):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 3)
    change_timezone(user, "America/New_York", NOW)
    reset_at = (await get_usage(db_session, user, NOW)).reset_at

    usage = await get_usage(db_session, user, reset_at)

    assert usage.scans.used == 0


@pytest.mark.commits
async def test_parallel_consumers_never_exceed_limit(db_session, session_factory):
    user = await insert_user(db_session)

    async def consume_scan():
        async with session_factory.begin() as parallel_session:
            await consume_quota(parallel_session, user, Quota.SCANS, NOW)

    results = await asyncio.gather(*(consume_scan() for _ in range(30)), return_exceptions=True)

    assert results.count(None) == 3


async def test_purge_keeps_only_recent_usage(db_session, task_context):
    user = await insert_user(db_session)
    await insert_daily_usage(db_session, user, Quota.SCANS, 1, now=NOW - timedelta(days=8))
    await insert_daily_usage(db_session, user, Quota.SCANS, 1)

    await purge_old_usage(task_context)

    assert (await db_session.exec(select(DailyUsage.usage_date))).all() == [date(2027, 3, 3)]
