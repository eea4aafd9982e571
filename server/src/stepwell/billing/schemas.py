from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.billing.models import EntitlementState, OrderStatus, SubscriptionPlan, Tier
from stepwell.schemas import ApiModel, Timestamp


class EntitlementRead(ApiModel):
    tier: Tier
    state: EntitlementState
    plan: SubscriptionPlan | None = None
    expires_at: Timestamp | None = None
    store_order_id: str | None = None
    is_cancelled: bool = False


class OrderSnapshot(ApiModel):
    """`expiresAt` is when access ends: in grace, the end of the grace period."""

    order_id: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=255)]
    status: OrderStatus
    plan: SubscriptionPlan
    expires_at: Timestamp


class BillingEvent(OrderSnapshot):
    """The whole state of an order at `occurredAt`."""

    account_id: UUID
    occurred_at: Timestamp
