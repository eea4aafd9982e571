from datetime import timedelta

from sqlmodel import select

from stepwell.periodic import PeriodicTask, TaskContext
from stepwell.tutor.models import MessageReservation
from stepwell.tutor.reservations import refund_expired_reservations


async def refund_crashed_messages(context: TaskContext) -> None:
    is_expired = MessageReservation.expires_at <= context.now
    user_ids = await context.db_session.exec(select(MessageReservation.user_id).where(is_expired))
    for user_id in set(user_ids):
        await refund_expired_reservations(context.db_session, user_id, context.now)
        await context.db_session.commit()


PERIODIC_TASKS = [PeriodicTask(refund_crashed_messages, timedelta(minutes=1))]
