import pytest

from stepwell.questions.model_prompt import VISUAL_EXAMPLES
from stepwell.steps import Visual
from stepwell.visuals import VISUAL_SPECS
from tests.factories.questions import (
    WORD_PROBLEM,
    build_model_solution,
    build_solve_payload,
    post_solution,
)
from tests.factories.users import insert_user


@pytest.fixture
def solve_with_reply(client, db_session, model_server):
    async def solve_with_reply(**fields):
        model_server.enqueue_reply(build_model_solution(**fields))
        user = await insert_user(db_session)
        return (await post_solution(client, user, build_solve_payload(WORD_PROBLEM))).json()

    return solve_with_reply


async def test_passed_check_says_that_only_the_calculation_was_checked(solve_with_reply):
    solution = await solve_with_reply()

    assert solution["uncertain"] is False
    assert "calculation, but not how it was set up" in solution["check"]["description"]


@pytest.mark.parametrize(
    "fields",
    [
        {"equations": ["120/1.5=90"], "finalAnswer": "90 km/h"},
        {"equations": ["1.5v=120"], "assignments": ["v=70"], "finalAnswer": "70 km/h"},
        {"finalAnswer": "95 km/h"},
        {"steps": [{"title": "Divide", "body": "", "formula": r"120 \div 1.5 = \hl{90}"}]},
    ],
)
async def test_false_claim_sets_uncertain_with_a_note(solve_with_reply, fields):
    solution = await solve_with_reply(**fields)

    assert (solution["uncertain"], solution["check"]) == (True, None)
    assert "didn’t pass our check" in solution["uncertaintyNote"]


async def test_answer_without_equations_is_neither_checked_nor_uncertain(solve_with_reply):
    solution = await solve_with_reply(equations=[], finalAnswer="Very fast")

    assert (solution["uncertain"], solution["check"]) == (False, None)


async def test_uncertain_reply_is_not_shown_as_checked(solve_with_reply):
    solution = await solve_with_reply(uncertain=True, uncertaintyNote="I assumed no stops.")

    assert (solution["uncertaintyNote"], solution["check"]) == ("I assumed no stops.", None)


@pytest.mark.parametrize(
    ("visual", "expected"),
    [
        ({"kind": "graph", "spec": {"xRange": 1}}, {"kind": "graph", "spec": {"xRange": 1}}),
        ("a picture", {"kind": "invalid", "spec": {}}),
    ],
)
async def test_invalid_visual_is_passed_to_the_app(solve_with_reply, visual, expected):
    solution = await solve_with_reply(steps=[{"title": "Draw", "body": "", "visual": visual}])

    assert solution["steps"][0]["visual"] == expected


async def test_overflowing_number_in_a_visual_does_not_fail_the_solve(
    client, db_session, model_server
):
    model_server.enqueue_reply(
        '{"finalAnswer": "80", "uncertain": false, "steps": [{"title": "Draw", "body": "",'
        '"visual": {"kind": "graph", "spec": {"max": 1e999}}}]}'
    )
    user = await insert_user(db_session)

    response = await post_solution(client, user, build_solve_payload(WORD_PROBLEM))

    assert response.json()["status"] == "ready"


@pytest.mark.parametrize(("topic_id", "expected"), [("motion", "motion"), ("cycling", None)])
async def test_known_topic_is_assigned(solve_with_reply, topic_id, expected):
    solution = await solve_with_reply(topicId=topic_id)

    assert solution["question"]["topicId"] == expected


def test_prompt_has_a_valid_example_of_each_visual_kind():
    visuals = [Visual.model_validate_json(example) for example in VISUAL_EXAMPLES]

    specs = [VISUAL_SPECS[item.kind].model_validate(item.spec, extra="forbid") for item in visuals]

    assert [spec.kind for spec in specs] == list(VISUAL_SPECS)
