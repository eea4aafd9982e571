from sqlalchemy import bindparam
from sqlmodel import and_, case, col, exists, or_

from stepwell.billing.models import OrderStatus, StoreOrder, Tier

PLUS_STATUSES = [OrderStatus.ACTIVE, OrderStatus.GRACE, OrderStatus.CANCELLED]

# These conditions take the bound parameters `user_id` and `now`.
IS_OWN_ORDER = col(StoreOrder.user_id) == bindparam("user_id")
GRANTS_PLUS = and_(
    or_(*(StoreOrder.status == status for status in PLUS_STATUSES)),
    col(StoreOrder.expires_at) > bindparam("now"),
)
USER_TIER = case(
    (exists().where(IS_OWN_ORDER, GRANTS_PLUS), Tier.PLUS.value), else_=Tier.FREE.value
)
