import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected_rule_key", "expected_answer"),
    [
        ("Expand using FOIL: (x - 3)(x + 5)", "polynomials.use_foil", "$x^{2} + 2x - 15$"),
        ("Use the vertical method: (x + 1)(x^2 - x + 1)", "written.add_rows", "$x^{3} + 1$"),
        ("用十字交乘法因式分解 6x^2-x-2", "factoring.test_brackets", "$(2x + 1)(3x - 2)$"),
        (
            "Factor by substitution: x^4 + 5x^2 + 6",
            "factoring.substitute",
            "$(x^{2} + 2)(x^{2} + 3)$",
        ),
        ("Simplify using the LCD: (1/3 + 1/6)/(1/2 - 1/3)", "rational.multiply_by_lcd", "$3$"),
    ],
)
def test_named_method_is_shown(text, expected_rule_key, expected_answer):
    explanation = solve_question(text, Locale.EN)

    assert expected_rule_key in [step.rule_key for step in explanation.steps]
    assert explanation.final_answer == expected_answer


@pytest.mark.parametrize(
    "text", ["Multiply using FOIL: (x + 1)(x^2 + x + 1)", "Factor by substitution: x^2 + 5x + 6"]
)
def test_method_that_does_not_apply_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


def test_trial_table_ends_with_the_correct_brackets():
    steps = solve_question("Factor by trial and error: x^2 - 4x + 3", Locale.EN).steps

    assert steps[-1].visual.spec["rows"] == [
        {"cells": ["(x + 1)(x + 3)", "4x"], "mark": "cross"},
        {"cells": ["(x − 1)(x − 3)", "−4x"], "mark": "tick"},
    ]
