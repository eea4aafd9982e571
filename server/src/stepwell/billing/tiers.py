from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.billing.models import OrderStatus, StoreOrder, Tier

PLUS_STATUSES = {OrderStatus.ACTIVE, OrderStatus.GRACE, OrderStatus.CANCELLED}
SELECT_USER_ORDERS = select(StoreOrder).where(StoreOrder.user_id == bindparam("user_id"))


def grants_plus(order: StoreOrder, now: datetime) -> bool:
    return order.status in PLUS_STATUSES and now < order.expires_at


async def find_current_order(
    db_session: AsyncSession, user: User, now: datetime
) -> StoreOrder | None:
    """Return the order that grants Plus for longest, or else the one with the latest expiry."""
    orders = await db_session.exec(SELECT_USER_ORDERS, params={"user_id": user.id})
    return max(orders, key=lambda order: (grants_plus(order, now), order.expires_at), default=None)


async def get_tier(db_session: AsyncSession, user: User, now: datetime) -> Tier:
    order = await find_current_order(db_session, user, now)
    return Tier.PLUS if order and grants_plus(order, now) else Tier.FREE
