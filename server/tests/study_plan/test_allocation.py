import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from stepwell.curriculum import TopicId
from stepwell.study_plan.allocation import (
    BLOCK_MINUTES,
    WeekConstraints,
    allocate_week,
    apportion_blocks,
)
from stepwell.study_plan.models import PlanTaskKind


def build_constraints(first_day=0, **fields):
    defaults = {
        "daily_minutes": 20,
        "used_minutes_by_day": dict.fromkeys(range(first_day, 7), 0),
        "due_card_counts_by_day": {},
        "mastery_by_topic": {TopicId.FRACTIONS: 0},
        "needs_paper": True,
    }
    return WeekConstraints(**defaults | fields)


@st.composite
def draw_constraints(draw):
    first_day = draw(st.integers(0, 6))
    return build_constraints(
        first_day,
        daily_minutes=draw(st.sampled_from(range(10, 95, 5))),
        due_card_counts_by_day=draw(
            st.dictionaries(st.integers(first_day, 6), st.integers(1, 500))
        ),
        mastery_by_topic=draw(
            st.dictionaries(st.sampled_from(TopicId), st.floats(0, 1), min_size=1)
        ),
    )


def list_day_minutes(constraints, kind):
    drafts = allocate_week(constraints)
    return [
        (draft.day, draft.block_count * BLOCK_MINUTES) for draft in drafts if draft.kind is kind
    ]


@settings(deadline=None)
@given(draw_constraints())
def test_practice_time_follows_one_minus_mastery_to_within_one_block(constraints):
    total_weight = sum(1 - mastery for mastery in constraints.mastery_by_topic.values())
    assume(total_weight > 0)

    drafts = [draft for draft in allocate_week(constraints) if draft.kind is PlanTaskKind.PRACTICE]

    total_count = sum(draft.block_count for draft in drafts)
    for topic_id, mastery in constraints.mastery_by_topic.items():
        block_count = sum(draft.block_count for draft in drafts if draft.topic_id is topic_id)
        assert abs(block_count - total_count * (1 - mastery) / total_weight) < 1


@settings(deadline=None)
@given(draw_constraints())
def test_each_day_totals_the_daily_minutes(constraints):
    drafts = allocate_week(constraints)

    for day in constraints.used_minutes_by_day:
        block_count = sum(draft.block_count for draft in drafts if draft.day == day)
        assert block_count * BLOCK_MINUTES == constraints.daily_minutes


@pytest.mark.parametrize(
    ("masteries", "expected"),
    [
        pytest.param([0.53, 0.63, 0.84], [5, 4, 1], id="shares of 4.7, 3.7 and 1.6"),
        pytest.param([1, 0.5, 0.5], [0, 5, 5], id="one topic mastered"),
        pytest.param([1, 1], [5, 5], id="every topic mastered"),
    ],
)
def test_spare_blocks_go_to_the_largest_remainders(masteries, expected):
    mastery_by_topic = dict(zip(TopicId, masteries, strict=False))

    blocks = apportion_blocks(10, mastery_by_topic)

    assert [blocks[topic_id] for topic_id in mastery_by_topic] == expected


def test_review_time_follows_the_due_count_up_to_half_of_the_day():
    constraints = build_constraints(daily_minutes=30, due_card_counts_by_day={0: 1, 2: 11, 4: 200})

    assert list_day_minutes(constraints, PlanTaskKind.REVIEW) == [(0, 5), (2, 10), (4, 15)]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        pytest.param({}, [(5, 20)], id="default"),
        pytest.param({"daily_minutes": 60}, [(5, 30)], id="long days"),
        pytest.param({"daily_minutes": 10}, [], id="short days"),
        pytest.param({"first_day": 6}, [], id="one day left"),
        pytest.param({"due_card_counts_by_day": {5: 20}}, [(6, 20)], id="no time on Saturday"),
    ],
)
def test_paper_is_included_when_time_allows(fields, expected):
    assert list_day_minutes(build_constraints(**fields), PlanTaskKind.PAPER) == expected
