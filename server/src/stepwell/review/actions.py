from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stepwell.quests.models import QuestKind
from stepwell.quests.progress import credit_action, refresh_review_quest, revoke_action
from stepwell.review import service
from stepwell.review.models import CardReview, ReviewCard
from stepwell.review.schemas import CardFaces, CardProgress, CardSchedule, Grade
from stepwell.schemas import ApiModel
from stepwell.sync.context import ActionContext, ActionHandlers


class CardAction(ApiModel):
    card_id: Annotated[UUID, Field(description="ID of the source question or practice item.")]


class CreateCardAction(CardAction, CardFaces):
    kind: Literal["card.create"]
    source_question_id: UUID | None
    schedule: CardSchedule


class EditCardAction(CardAction, CardFaces):
    kind: Literal["card.edit"]


class DeleteCardAction(CardAction):
    kind: Literal["card.delete"]


class GradeCardAction(CardAction):
    kind: Literal["card.grade"]
    grade: Grade
    schedule: Annotated[CardSchedule, Field(description="The schedule after this grade.")]


class UndoGradeAction(CardAction):
    kind: Literal["card.undoGrade"]
    review_id: Annotated[UUID, Field(description="ID of the `card.grade` entry.")]
    previous_progress: CardProgress


async def apply_card_creation(context: ActionContext, action: CreateCardAction) -> None:
    card = ReviewCard(
        user_id=context.user.id,
        id=action.card_id,
        front=action.front,
        back=action.back,
        source_question_id=action.source_question_id,
        created_at=context.occurred_at,
        **dict(action.schedule),
    )
    await service.create_card(context.db_session, card)


async def apply_card_edit(context: ActionContext, action: EditCardAction) -> None:
    await service.edit_card(context.db_session, await get_target_card(context, action), action)


async def apply_card_deletion(context: ActionContext, action: DeleteCardAction) -> None:
    await service.delete_card(context.db_session, await get_target_card(context, action))
    await refresh_review_quest(context)


async def apply_grade(context: ActionContext, action: GradeCardAction) -> None:
    card = await get_target_card(context, action)
    review = CardReview(
        user_id=context.user.id,
        id=context.entry_id,
        card_id=card.id,
        grade=action.grade,
        reviewed_at=context.occurred_at,
        **dict(action.schedule),
    )
    await service.record_review(context.db_session, card, review)
    await credit_action(context, QuestKind.REVIEW)


async def apply_grade_undo(context: ActionContext, action: UndoGradeAction) -> None:
    card = await get_target_card(context, action)
    await service.undo_review(context.db_session, card, action.review_id, action.previous_progress)
    await revoke_action(context, action.review_id)


async def get_target_card(context: ActionContext, action: CardAction) -> ReviewCard:
    return await service.get_card(context.db_session, context.user.id, action.card_id)


ACTION_HANDLERS: ActionHandlers = {
    CreateCardAction: apply_card_creation,
    EditCardAction: apply_card_edit,
    DeleteCardAction: apply_card_deletion,
    GradeCardAction: apply_grade,
    UndoGradeAction: apply_grade_undo,
}
