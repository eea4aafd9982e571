from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.billing.models import OrderStatus, StoreOrder, SubscriptionPlan


def grant_plus(db_session: AsyncSession, user: User, now: datetime) -> None:
    db_session.add(
        StoreOrder(
            id=uuid4().hex,
            user_id=user.id,
            status=OrderStatus.ACTIVE,
            plan=SubscriptionPlan.YEAR,
            expires_at=now + timedelta(days=365),
            last_event_at=now,
        )
    )
