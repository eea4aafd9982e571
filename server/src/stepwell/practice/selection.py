"""Chooses the order in which a student meets a topic's items."""

from collections import Counter
from hashlib import sha256
from operator import attrgetter
from uuid import UUID

from stepwell.practice.item_states import ItemState
from stepwell.practice.schemas import SET_SIZE

# While unseen items remain, a bad set is not simply repeated.
MISSED_ITEMS_PER_SET = 2


def select_items(items: list[ItemState], seed: UUID, set_count: int) -> list[ItemState]:
    """Return the items of the next `set_count` sets, each set ordered from easy to hard."""
    seen = sorted((item for item in items if item.answered_at), key=attrgetter("answered_at"))
    missed = [item for item in seen if not item.correct]
    solved = [item for item in seen if item.correct]
    remaining = [*order_unseen_items(items, seed), *missed, *solved]

    selected: list[ItemState] = []
    for _ in range(set_count):
        retries = [item for item in missed if item in remaining][:MISSED_ITEMS_PER_SET]
        candidates = [*retries, *(item for item in remaining if item not in retries)]
        selected += sorted(candidates[:SET_SIZE], key=attrgetter("difficulty"))
        remaining = candidates[SET_SIZE:]
    return selected


def order_unseen_items(items: list[ItemState], seed: UUID) -> list[ItemState]:
    """Rotate through the patterns, least practised and easiest first, shuffled by `seed`."""
    unseen = sorted(
        (item for item in items if item.answered_at is None),
        key=lambda item: sha256(seed.bytes + item.id.bytes).digest(),
    )
    pattern_counts = Counter(item.pattern for item in items if item.answered_at)
    round_numbers: dict[UUID, int] = {}
    for item in unseen:
        round_numbers[item.id] = pattern_counts[item.pattern]
        pattern_counts[item.pattern] += 1
    return sorted(unseen, key=lambda item: (round_numbers[item.id], item.difficulty))
