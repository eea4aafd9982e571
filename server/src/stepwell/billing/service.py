from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.billing.models import EntitlementState, OrderStatus, StoreOrder, Tier
from stepwell.billing.schemas import BillingEvent, EntitlementRead
from stepwell.billing.tiers import GRANTS_PLUS, IS_OWN_ORDER
from stepwell.errors import DomainError
from stepwell.live.events import LiveEventKind, publish_event

STATUS_PRECEDENCE = {status: index for index, status in enumerate(OrderStatus)}
# The order that grants Plus for longest, or else the one with the latest expiry.
SELECT_CURRENT_ORDER = (
    select(StoreOrder, GRANTS_PLUS)
    .where(IS_OWN_ORDER)
    .order_by(GRANTS_PLUS.desc(), col(StoreOrder.expires_at).desc())
    .limit(1)
)


class OrderConflictError(DomainError):
    status_code = 409
    code = "order_conflict"


async def get_entitlement(db_session: AsyncSession, user: User, now: datetime) -> EntitlementRead:
    rows = await db_session.exec(SELECT_CURRENT_ORDER, params={"user_id": user.id, "now": now})
    row = rows.first()
    if row is None:
        return EntitlementRead(tier=Tier.FREE, state=EntitlementState.NONE)
    order, grants_plus = row
    return EntitlementRead(
        tier=Tier.PLUS if grants_plus else Tier.FREE,
        state=get_plus_state(order) if grants_plus else EntitlementState.EXPIRED,
        plan=order.plan,
        expires_at=order.expires_at,
        store_order_id=order.id,
        is_cancelled=order.status is OrderStatus.CANCELLED,
    )


def get_plus_state(order: StoreOrder) -> EntitlementState:
    return EntitlementState.GRACE if order.status is OrderStatus.GRACE else EntitlementState.ACTIVE


async def apply_event(db_session: AsyncSession, event: BillingEvent) -> None:
    """Store `event` unless a later one is stored, and attach an unowned order to its account.

    A store keeps naming the buyer after that account's deletion. Such an event still updates the
    order, for whichever account has restored it.
    """
    account_id = await lock_active_account(db_session, event.account_id)
    order = await lock_or_create_order(db_session, event)
    if account_id and order.user_id not in (None, account_id):
        raise OrderConflictError(f"Order belongs to another account: order_id={order.id}")

    order.user_id = order.user_id or account_id
    event_version = (event.occurred_at, STATUS_PRECEDENCE[event.status])
    if event_version > (order.last_event_at, STATUS_PRECEDENCE[order.status]):
        order.sqlmodel_update(build_order_fields(event))

    if order.user_id:
        await publish_event(db_session, order.user_id, LiveEventKind.ENTITLEMENT_CHANGED)


def build_order_fields(event: BillingEvent) -> dict[str, object]:
    return {
        "status": event.status,
        "plan": event.plan,
        "expires_at": event.expires_at,
        "last_event_at": event.occurred_at,
    }


async def lock_active_account(db_session: AsyncSession, account_id: UUID) -> UUID | None:
    """Return `account_id` if that account is not deleted, and delay its deletion until commit."""
    account_ids = await db_session.exec(
        select(User.id)
        .where(User.id == account_id, col(User.deletion_requested_at).is_(None))
        .with_for_update(read=True)
    )
    return account_ids.first()


async def lock_or_create_order(db_session: AsyncSession, event: BillingEvent) -> StoreOrder:
    await db_session.exec(
        insert(StoreOrder)
        .values(id=event.order_id, **build_order_fields(event))
        .on_conflict_do_nothing()
    )
    return await db_session.get_one(StoreOrder, event.order_id, with_for_update=True)


async def release_orders(db_session: AsyncSession, user: User) -> None:
    await db_session.exec(
        update(StoreOrder).where(col(StoreOrder.user_id) == user.id).values(user_id=None)
    )
