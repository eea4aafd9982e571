"""Chooses a paper's items from the published bank."""

from itertools import chain, zip_longest
from math import ceil
from operator import attrgetter

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.bank.schemas import PracticeItem
from stepwell.errors import DomainError
from stepwell.papers.schemas import PaperCreate
from stepwell.practice.item_states import ItemState, list_item_states
from stepwell.practice.items import load_bank_items
from stepwell.practice.mastery import get_mastery_by_topic
from stepwell.practice.schemas import SET_SIZE
from stepwell.practice.selection import select_items


class TooFewItemsError(DomainError):
    status_code = 422
    code = "too_few_items"

    def __init__(self, item_count: int, question_count: int) -> None:
        super().__init__(
            f"topicIds have {item_count} verified items, fewer than questionCount={question_count}"
        )


async def select_paper_items(
    db_session: AsyncSession, user: User, request: PaperCreate
) -> list[PracticeItem]:
    """Return the items from easy to hard. The weakest topics get any uneven remainder."""
    mastery = await get_mastery_by_topic(db_session, user.id)
    topic_ids = sorted(request.topic_ids, key=lambda topic_id: mastery.get(topic_id, 0))
    set_count = ceil(request.question_count / SET_SIZE)
    # Seeded with the paper's ID: a blank item stays unseen, and would otherwise open every paper.
    queues = [
        select_items(await list_item_states(db_session, user.id, topic_id), request.id, set_count)
        for topic_id in topic_ids
    ]
    states = interleave_queues(queues, request.question_count)
    states.sort(key=attrgetter("difficulty"))
    return await load_bank_items(db_session, states, request.locale or user.locale)


def interleave_queues(queues: list[list[ItemState]], question_count: int) -> list[ItemState]:
    """Take `question_count` items round-robin, skipping a queue once it is exhausted."""
    states = [state for state in chain.from_iterable(zip_longest(*queues)) if state is not None]
    if len(states) < question_count:
        raise TooFewItemsError(len(states), question_count)
    return states[:question_count]
