from typing import Literal
from uuid import UUID

from stepwell.practice.models import PracticeAttempt
from stepwell.practice.schemas import AnswerText
from stepwell.practice.service import record_attempts
from stepwell.quests.models import QuestKind
from stepwell.quests.progress import credit_action
from stepwell.schemas import ApiModel
from stepwell.sync.context import ActionContext, ActionHandlers


class CreateAttemptAction(ApiModel):
    kind: Literal["attempt.create"]
    set_id: UUID
    item_id: UUID
    answer: AnswerText
    correct: bool


async def apply_attempt(context: ActionContext, action: CreateAttemptAction) -> None:
    attempt = PracticeAttempt(
        user_id=context.user.id,
        id=context.entry_id,
        item_id=action.item_id,
        answer=action.answer,
        correct=action.correct,
        answered_at=context.occurred_at,
        set_id=action.set_id,
    )
    await record_attempts(context.db_session, context.user.id, [attempt])
    await credit_action(context, QuestKind.PRACTICE)


ACTION_HANDLERS: ActionHandlers = {CreateAttemptAction: apply_attempt}
