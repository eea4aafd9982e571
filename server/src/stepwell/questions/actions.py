from typing import Literal
from uuid import UUID

from stepwell.questions.service import delete_question
from stepwell.schemas import ApiModel
from stepwell.sync.context import ActionContext, ActionHandlers


class DeleteQuestionAction(ApiModel):
    kind: Literal["question.delete"]
    question_id: UUID


async def apply_question_deletion(context: ActionContext, action: DeleteQuestionAction) -> None:
    await delete_question(context.db_session, context.user.id, action.question_id, context.now)


ACTION_HANDLERS: ActionHandlers = {DeleteQuestionAction: apply_question_deletion}
