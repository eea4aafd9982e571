import re
from fractions import Fraction

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.similar.api import create_similar_item

QUESTIONS = [
    "Solve 3(x + 2) = 18",
    "Solve x^2 - 5x + 6 = 0",
    "Factorise 8x^3 - 27",
    "Simplify (x^2 - 9)/(x^2 + 5x + 6)",
    "计算 1/2 + 1/3",
    "Solve x + y = 7, 2x - y = 2",
    "What is 15% of 80?",
    "Differentiate x^3 + 2x",
]


@pytest.mark.parametrize("text", QUESTIONS)
def test_item_is_solved_by_the_same_rules(text):
    item = create_similar_item(text, Locale.EN, seed=1)

    expected_keys = {step.rule_key for step in solve_question(text, Locale.EN).steps}
    assert {step.rule_key for step in item.solution_steps} == expected_keys


@pytest.mark.parametrize("text", QUESTIONS)
def test_answer_is_new_and_belongs_to_the_displayed_prompt(text):
    item = create_similar_item(text, Locale.EN, seed=1)

    assert item.display_answer == solve_question(item.prompt, Locale.EN).final_answer
    assert item.display_answer != solve_question(text, Locale.EN).final_answer


@pytest.mark.parametrize("seed", range(5))
def test_whole_number_answer_stays_whole(seed):
    item = create_similar_item("Solve 4x + 5 = 17", Locale.EN, seed)

    assert item.answer_key.removeprefix("x = ").removeprefix("-").isdigit()


@pytest.mark.parametrize("seed", range(5))
def test_fraction_sum_keeps_a_small_denominator(seed):
    item = create_similar_item("Work out 2/3 + 3/4", Locale.EN, seed)

    assert Fraction(item.answer_key).denominator <= 51


@pytest.mark.parametrize("seed", range(5))
def test_decimals_gain_no_trailing_zero(seed):
    item = create_similar_item("Calculate 3.6 × 0.25", Locale.EN, seed)

    assert re.findall(r"\.\d*0\b", item.prompt) == []


def test_chinese_prompt_keeps_full_width_punctuation():
    item = create_similar_item("80的25%是多少？", Locale.ZH_HANS, seed=1)

    assert item.prompt.endswith("是多少？")


def test_requested_precision_is_kept():
    item = create_similar_item("Solve 3^x = 20 to 2 decimal places", Locale.EN, seed=1)

    assert item.prompt.endswith("to 2 decimal places")


def test_question_that_the_solver_declines_has_no_item():
    with pytest.raises(UnsupportedQuestionError):
        create_similar_item("Why is the sky blue?", Locale.EN, seed=1)
