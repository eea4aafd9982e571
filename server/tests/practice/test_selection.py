from datetime import timedelta
from uuid import UUID, uuid4

from stepwell.practice.item_states import ItemState
from stepwell.practice.selection import select_items
from tests.factories.users import NOW

USER_ID = UUID(int=1)


def build_states(item_count, pattern, *, correct=None, difficulty=1, age_days=0):
    answered_at = None if correct is None else NOW - timedelta(days=age_days)
    return [
        ItemState(uuid4(), "v1", pattern, difficulty, correct, answered_at)
        for _ in range(item_count)
    ]


def select_patterns(states):
    return [item.pattern for item in select_items(states, USER_ID, set_count=1)]


def test_set_mixes_two_missed_items_with_unseen_ones():
    states = [
        *build_states(5, "solved", correct=True),
        *build_states(5, "missed", correct=False),
        *build_states(5, "unseen"),
    ]

    assert select_patterns(states) == ["missed"] * 2 + ["unseen"] * 3


def test_solved_items_come_last_and_oldest_first():
    states = [
        *build_states(5, "recent", correct=True),
        *build_states(1, "old", correct=True, age_days=9),
        *build_states(4, "missed", correct=False),
    ]

    assert select_patterns(states) == ["missed"] * 4 + ["old"]


def test_set_uses_different_patterns_from_easy_to_hard():
    states = [
        state
        for difficulty, pattern in enumerate("abcde")
        for state in build_states(8, pattern, difficulty=difficulty)
    ]

    assert select_patterns(states) == ["a", "b", "c", "d", "e"]


def test_consecutive_sets_share_no_item():
    states = build_states(9, "missed", correct=False) + build_states(9, "unseen")

    assert len(set(select_items(states, USER_ID, set_count=3))) == 15
