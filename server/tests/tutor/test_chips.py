import json
from pathlib import Path

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import format_question, solve_question
from stepwell.solver.catalog import get_rule_example
from stepwell.tutor.chips import Chip, answer_chip, parse_chip
from stepwell.tutor.threads import ThreadContext
from tests.factories.questions import (
    WORD_PROBLEM,
    build_model_solution,
    build_solve_payload,
    post_solution,
)
from tests.factories.tutor import build_model_reply

APP_LOCALES_DIRECTORY = Path(__file__).parents[3] / "locales"
RULE_KEYS = [
    "arithmetic.multiply_by_zero",
    "factoring.perfect_square",
    "linear.expand_brackets",
    "polynomials.multiply_conjugates",
    "systems.dependent",
]


@pytest.mark.parametrize("locale", Locale)
def test_apps_chip_labels_are_recognised(locale):
    labels = json.loads((APP_LOCALES_DIRECTORY / locale / "tutor.json").read_bytes())["chips"]

    assert list(map(parse_chip, labels.values())) == [Chip.SIMPLE, Chip.EXAMPLE, Chip.HINT]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  explain it SIMPLY, please!", Chip.SIMPLE),
        ("請簡單解釋一下", Chip.SIMPLE),
        ("Can you give me another example?", Chip.EXAMPLE),
        ("可以舉一個例子嗎？", Chip.EXAMPLE),
        ("Ｈｉｎｔ？", Chip.HINT),
        ("给我一点提示", Chip.HINT),
        ("Give an example with fractions", None),
        ("I don't understand the hint", None),
    ],
)
def test_parse_chip_reads_typed_text(text, expected):
    assert parse_chip(text) is expected


@pytest.mark.parametrize("text", ["Explain it simply", "Give an example", "提示"])
async def test_chip_on_solver_step_is_charged_and_answered_by_solver(thread, text):
    reply = (await thread.send_message(text)).json()

    assert (reply["source"], reply["remainingCount"]) == ("solver", 4)


async def test_second_example_differs_from_first(thread):
    first_reply = (await thread.send_message("Give an example")).json()
    second_reply = (await thread.send_message("Give an example")).json()

    assert first_reply["text"] != second_reply["text"]


async def test_chip_on_model_step_goes_to_model(thread, model_server):
    payload = build_solve_payload(WORD_PROBLEM)
    model_server.enqueue_reply(build_model_solution())
    model_server.enqueue_reply(build_model_reply("Look at the units."))
    await post_solution(thread.client, thread.user, payload)

    response = await thread.send_message("Hint", questionId=payload["questionId"])

    assert response.json()["text"] == "Look at the units."


@pytest.mark.parametrize("rule_key", RULE_KEYS)
async def test_example_differs_when_student_asked_catalogue_example(real_providers, rule_key):
    question = get_rule_example(rule_key)
    steps = solve_question(question, Locale.EN).steps
    step = next(step for step in steps if step.rule_key == rule_key)
    context = ThreadContext(question, steps, step, [])

    example = await answer_chip(real_providers.solver_pool, Chip.EXAMPLE, context, Locale.EN)

    assert f"\n\n{format_question(question)}\n\n" not in example
