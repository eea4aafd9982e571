from typing import Literal

from stepwell.papers.schemas import PaperSubmission
from stepwell.papers.submissions import submit_paper
from stepwell.quests.models import QuestKind
from stepwell.quests.progress import credit_action
from stepwell.sync.context import ActionContext, ActionHandlers


class SubmitPaperAction(PaperSubmission):
    kind: Literal["paper.submit"]


async def apply_submission(context: ActionContext, action: SubmitPaperAction) -> None:
    attempt_count = await submit_paper(context.db_session, context.user.id, action, context.now)
    if attempt_count > 0:
        await credit_action(context, QuestKind.PAPER)


ACTION_HANDLERS: ActionHandlers = {SubmitPaperAction: apply_submission}
