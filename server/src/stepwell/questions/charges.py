"""A question costs one scan, once. Callers must hold `lock_user`."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.questions.models import Question
from stepwell.usage.models import Quota
from stepwell.usage.service import consume_quota, refund_quota


async def reserve_charge(
    db_session: AsyncSession, user: User, question: Question, now: datetime
) -> None:
    """Consume a scan unless `question` already has one. Raises QuotaExceededError."""
    if question.charge_date is None:
        question.charge_date = await consume_quota(db_session, user, Quota.SCANS, now)


def finalize_charge(question: Question) -> None:
    question.is_charge_final = True


async def release_charge(db_session: AsyncSession, question: Question) -> None:
    """Refund the reserved scan, unless earlier work on `question` succeeded."""
    if question.charge_date is not None and not question.is_charge_final:
        await refund_quota(db_session, question.user_id, Quota.SCANS, question.charge_date)
        question.charge_date = None
