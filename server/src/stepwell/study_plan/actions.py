from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stepwell.schemas import ApiModel
from stepwell.study_plan import service
from stepwell.study_plan.schemas import DayIndex
from stepwell.sync.context import ActionContext, ActionHandlers

MAX_REORDERED_TASK_COUNT = 200


class SetTaskDoneAction(ApiModel):
    kind: Literal["task.setDone"]
    task_id: UUID
    done: bool


class ReorderTasksAction(ApiModel):
    kind: Literal["task.reorder"]
    day: DayIndex
    task_ids: Annotated[
        list[UUID],
        Field(max_length=MAX_REORDERED_TASK_COUNT, description="The tasks of `day` after a move."),
    ]


async def apply_task_done(context: ActionContext, action: SetTaskDoneAction) -> None:
    await service.set_task_done(
        context.db_session, context.user.id, action.task_id, done=action.done
    )


async def apply_task_order(context: ActionContext, action: ReorderTasksAction) -> None:
    await service.reorder_tasks(context.db_session, context.user.id, action.day, action.task_ids)


ACTION_HANDLERS: ActionHandlers = {
    SetTaskDoneAction: apply_task_done,
    ReorderTasksAction: apply_task_order,
}
