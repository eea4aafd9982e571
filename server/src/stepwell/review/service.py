"""Stores review cards and their grades. The phone computes every schedule."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.errors import NotFoundError
from stepwell.local_time import compute_day_end, compute_local_date
from stepwell.review.models import CardReview, ReviewCard, ScheduleColumns
from stepwell.review.schemas import CardFaces, CardProgress, CardRead
from stepwell.sync.changes import ChangeFeed, ChangePage, record_change
from stepwell.sync.models import Collection

CARD_FEED = ChangeFeed(Collection.CARDS, ChangePage[CardRead], select(ReviewCard))


async def count_due_cards_by_date(
    db_session: AsyncSession, user: User, first_date: date, last_date: date
) -> Counter[date]:
    """Count cards by local due date, up to `last_date`. Overdue cards count on `first_date`."""
    due_times = await db_session.exec(
        select(ReviewCard.due_at).where(
            ReviewCard.user_id == user.id,
            ReviewCard.due_at < compute_day_end(last_date, user.timezone),
        )
    )
    return Counter(
        max(first_date, compute_local_date(due_at, user.timezone)) for due_at in due_times
    )


async def get_card(db_session: AsyncSession, user_id: UUID, card_id: UUID) -> ReviewCard:
    card = await db_session.get(ReviewCard, {"user_id": user_id, "id": card_id})
    if card is None:
        raise NotFoundError("Card", card_id)
    return card


async def create_card(db_session: AsyncSession, card: ReviewCard) -> None:
    """Insert `card`, unless another device has already made a card from the same source."""
    if await db_session.get(ReviewCard, {"user_id": card.user_id, "id": card.id}) is None:
        db_session.add(card)
        await record_card_change(db_session, card)


async def edit_card(db_session: AsyncSession, card: ReviewCard, faces: CardFaces) -> None:
    card.front = faces.front
    card.back = faces.back
    await record_card_change(db_session, card)


async def delete_card(db_session: AsyncSession, card: ReviewCard) -> None:
    await db_session.delete(card)
    await record_card_change(db_session, card)


async def record_review(db_session: AsyncSession, card: ReviewCard, review: CardReview) -> None:
    """Log `review`. It sets the card's schedule unless a later review has arrived first."""
    db_session.add(review)
    if card.last_reviewed_at is None or review.reviewed_at >= card.last_reviewed_at:
        apply_review(card, review)
    await record_card_change(db_session, card)


async def undo_review(
    db_session: AsyncSession, card: ReviewCard, review_id: UUID, previous_progress: CardProgress
) -> None:
    """Delete a review. The card follows its latest other review, or else `previous_progress`."""
    review = await db_session.get(CardReview, {"user_id": card.user_id, "id": review_id})
    if review is None or review.card_id != card.id:
        raise NotFoundError("Review", review_id)
    await db_session.delete(review)

    latest_review = await db_session.scalar(
        select(CardReview)
        .where(CardReview.user_id == card.user_id, CardReview.card_id == card.id)
        .order_by(col(CardReview.reviewed_at).desc())
        .limit(1)
    )
    if latest_review is None:
        card.sqlmodel_update(dict(previous_progress))
    else:
        apply_review(card, latest_review)
    await record_card_change(db_session, card)


def apply_review(card: ReviewCard, review: CardReview) -> None:
    card.sqlmodel_update(review.model_dump(include=set(ScheduleColumns.model_fields)))
    card.last_review_id = review.id
    card.last_reviewed_at = review.reviewed_at


async def record_card_change(db_session: AsyncSession, card: ReviewCard) -> None:
    await record_change(db_session, card.user_id, Collection.CARDS, card.id)
