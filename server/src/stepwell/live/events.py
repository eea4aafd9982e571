"""Events that tell a user's devices what changed. They carry identifiers, never text."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.schemas import ApiModel

NOTIFICATION_CHANNEL = "stepwell_events"
NOTIFY = select(func.pg_notify(NOTIFICATION_CHANNEL, bindparam("payload")))


class LiveEventKind(StrEnum):
    # Events may have been missed before this one, so the client refetches.
    SUBSCRIBED = "subscribed"
    SOLVE_PROGRESSED = "solveProgressed"
    SOLUTION_FINISHED = "solutionFinished"
    TUTOR_REPLIED = "tutorReplied"
    USAGE_CHANGED = "usageChanged"
    ENTITLEMENT_CHANGED = "entitlementChanged"


class LiveEvent(ApiModel):
    kind: LiveEventKind
    question_id: UUID | None = None


class EventNotification(ApiModel):
    user_id: UUID
    event: LiveEvent


async def publish_event(
    db_session: AsyncSession, user_id: UUID, kind: LiveEventKind, question_id: UUID | None = None
) -> None:
    """Queue an event that PostgreSQL delivers to every API process when `db_session` commits."""
    event = LiveEvent(kind=kind, question_id=question_id)
    payload = EventNotification(user_id=user_id, event=event).model_dump_json()
    await db_session.exec(NOTIFY, params={"payload": payload})
