from datetime import timedelta

from sqlmodel import col, delete

from stepwell.billing.models import StoreOrder
from stepwell.periodic import PeriodicTask, TaskContext

# Outlasts a store's redelivery of old events, which would otherwise recreate the order.
RELEASED_ORDER_RETENTION = timedelta(days=90)


async def purge_released_orders(context: TaskContext) -> None:
    await context.db_session.exec(
        delete(StoreOrder).where(
            col(StoreOrder.user_id).is_(None),
            col(StoreOrder.expires_at) <= context.now - RELEASED_ORDER_RETENTION,
        )
    )


PERIODIC_TASKS = [PeriodicTask(purge_released_orders, timedelta(hours=1))]
