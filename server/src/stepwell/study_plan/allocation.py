"""Divides the free time of a week between review, one paper and practice. It does no I/O."""

import calendar
import math
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from fractions import Fraction

from stepwell.curriculum import TopicId
from stepwell.study_plan.models import PlanTaskKind

BLOCK_MINUTES = 5
CARDS_PER_BLOCK = 10
MAX_PRACTICE_TASK_BLOCKS = 3
MIN_PAPER_BLOCKS = 3
MAX_PAPER_BLOCKS = 6
MAX_PAPER_SHARE = Fraction(1, 3)


@dataclass(frozen=True)
class WeekConstraints:
    daily_minutes: int
    used_minutes_by_day: Mapping[int, int]
    """The minutes of retained tasks. Its keys are the days to fill, in ascending order."""
    due_card_counts_by_day: Mapping[int, int]
    """Its keys are the days that need a review task."""
    mastery_by_topic: Mapping[TopicId, float]
    needs_paper: bool


@dataclass(frozen=True)
class TaskDraft:
    day: int
    kind: PlanTaskKind
    block_count: int
    topic_id: TopicId | None = None


def allocate_week(constraints: WeekConstraints) -> list[TaskDraft]:
    """Return the new tasks. Those of one day are in the order in which they are shown."""
    drafts = [
        build_review_draft(day, due_card_count, constraints.daily_minutes)
        for day, due_card_count in constraints.due_card_counts_by_day.items()
    ]
    if constraints.needs_paper:
        paper_draft = build_paper_draft(count_free_blocks(constraints, drafts))
        if paper_draft is not None:
            drafts.append(paper_draft)
    free_blocks = count_free_blocks(constraints, drafts)
    topic_blocks = apportion_blocks(sum(free_blocks.values()), constraints.mastery_by_topic)
    return drafts + build_practice_drafts(free_blocks, topic_blocks)


def count_free_blocks(constraints: WeekConstraints, drafts: list[TaskDraft]) -> dict[int, int]:
    free_blocks = {}
    for day, used_minutes in constraints.used_minutes_by_day.items():
        available_count = (constraints.daily_minutes - used_minutes) // BLOCK_MINUTES
        drafted_count = sum(draft.block_count for draft in drafts if draft.day == day)
        free_blocks[day] = max(0, available_count - drafted_count)
    return free_blocks


def build_review_draft(day: int, due_card_count: int, daily_minutes: int) -> TaskDraft:
    """Return a review task of at most half of `daily_minutes`."""
    max_block_count = daily_minutes // BLOCK_MINUTES // 2
    block_count = min(math.ceil(due_card_count / CARDS_PER_BLOCK), max_block_count)
    return TaskDraft(day, PlanTaskKind.REVIEW, block_count)


def build_paper_draft(free_blocks: Mapping[int, int]) -> TaskDraft | None:
    """Return a paper on Saturday, or else on the last day with time for one, or None."""
    max_block_count = min(MAX_PAPER_BLOCKS, int(sum(free_blocks.values()) * MAX_PAPER_SHARE))
    days = [day for day, block_count in free_blocks.items() if block_count >= MIN_PAPER_BLOCKS]
    if not days or max_block_count < MIN_PAPER_BLOCKS:
        return None
    day = int(calendar.SATURDAY) if calendar.SATURDAY in days else days[-1]
    return TaskDraft(day, PlanTaskKind.PAPER, min(free_blocks[day], max_block_count))


def apportion_blocks(
    block_count: int, mastery_by_topic: Mapping[TopicId, float]
) -> Counter[TopicId]:
    """Split `block_count` in proportion to 1 - mastery, by the largest remainder method."""
    weights = {topic_id: 1 - Fraction(mastery) for topic_id, mastery in mastery_by_topic.items()}
    if not any(weights.values()):
        weights = dict.fromkeys(weights, Fraction(1))
    total_weight = sum(weights.values())
    shares = {topic_id: block_count * weight / total_weight for topic_id, weight in weights.items()}

    blocks = Counter({topic_id: math.floor(share) for topic_id, share in shares.items()})
    by_remainder = sorted(shares, key=lambda topic_id: shares[topic_id] % 1, reverse=True)
    return blocks + Counter(by_remainder[: block_count - blocks.total()])


def build_practice_drafts(
    free_blocks: Mapping[int, int], topic_blocks: Counter[TopicId]
) -> list[TaskDraft]:
    """Fill each day with the topics that have most blocks left, avoiding repeats within a day."""
    drafts: list[TaskDraft] = []
    remaining_blocks = topic_blocks.copy()
    for day, day_block_count in free_blocks.items():
        free_count = day_block_count
        while free_count > 0:
            topic_id = select_next_topic(remaining_blocks, drafts, day)
            # Equal tasks: four free blocks become 2 + 2, not 3 + 1.
            task_count = math.ceil(free_count / MAX_PRACTICE_TASK_BLOCKS)
            block_count = min(math.ceil(free_count / task_count), remaining_blocks[topic_id])
            drafts.append(TaskDraft(day, PlanTaskKind.PRACTICE, block_count, topic_id))
            remaining_blocks -= Counter({topic_id: block_count})
            free_count -= block_count
    return drafts


def select_next_topic(
    remaining_blocks: Counter[TopicId], drafts: list[TaskDraft], day: int
) -> TopicId:
    task_counts = Counter(draft.topic_id for draft in drafts if draft.day == day)
    return min(
        remaining_blocks, key=lambda topic_id: (task_counts[topic_id], -remaining_blocks[topic_id])
    )
