from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stepwell.reports.models import Report, ReportReason, ReportTargetKind
from stepwell.reports.targets import TARGET_LOADERS
from stepwell.schemas import ApiModel
from stepwell.sync.context import ActionContext, ActionHandlers


class CreateReportAction(ApiModel):
    kind: Literal["report.create"]
    target_kind: ReportTargetKind
    target_id: Annotated[UUID, Field(description="For a solution, the ID of its question.")]
    reason: ReportReason


async def apply_report(context: ActionContext, action: CreateReportAction) -> None:
    load_target = TARGET_LOADERS[action.target_kind]
    target = await load_target(context.db_session, context.user, action.target_id)
    await context.db_session.merge(
        Report(
            user_id=context.user.id,
            target_kind=action.target_kind,
            target_id=action.target_id,
            question_id=target.question_id,
            reason=action.reason,
            content="\n".join(target.lines),
            created_at=context.now,
        )
    )


ACTION_HANDLERS: ActionHandlers = {CreateReportAction: apply_report}
