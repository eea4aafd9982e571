from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.billing.models import Entitlement, EntitlementState, SubscriptionPlan


def grant_plus(db_session: AsyncSession, user: User, now: datetime) -> None:
    db_session.add(
        Entitlement(
            user_id=user.id,
            state=EntitlementState.ACTIVE,
            plan=SubscriptionPlan.YEAR,
            expires_at=now + timedelta(days=365),
            store_order_id=uuid4().hex,
        )
    )
