import random

import pytest
import sympy

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.equations.terms import compute_difference
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import parse_maths


def get_answer(text):
    return solve_question(text, Locale.EN).final_answer


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Find the gradient of the line through (1, 2) and (3, 8)", "$m = 3$"),
        ("Find the slope of the line 4x + 2y = 5", "$m = -2$"),
        ("Find the slope of the line x = 3", "The slope is undefined"),
        ("Find the slope of a line perpendicular to y = 2x", r"$m = -\frac{1}{2}$"),
        ("Find the equation of the line with slope 2 and y-intercept -1", "$y = 2x - 1$"),
        ("Find the equation of the line with m = -3 through (1, 0)", "$y = -3x + 3$"),
        ("Find the equation of the line through (4, 1) and (4, 6)", "$x = 4$"),
        ("Find the equation of the line perpendicular to the x-axis through (2, 5)", "$x = 2$"),
        ("Write 6x + 2y = 4 in the form y = mx + c", "$y = -3x + 2$"),
        ("Find the intercepts of x + 2y = 6", "$x$-intercept $(6, 0)$, $y$-intercept $(0, 3)$"),
        ("求过点(1,2)且与直线y=3x平行的直线方程", "$y = 3x - 1$"),
    ],
)
def test_line_question_has_expected_answer(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize("relationship", ["parallel", "perpendicular"])
def test_related_line_matches_sympy_geometry(relationship):
    generator = random.Random(relationship)
    x, y = sympy.symbols("x y")
    for _ in range(12):
        b, c, *point = (generator.randint(-3, 3) for _ in range(4))
        expression = generator.randint(1, 5) * x + b * y + c
        expected = getattr(sympy.Line(expression), f"{relationship}_line")(point)

        answer = get_answer(
            f"Equation of the line {relationship} to {expression} = 0 through {tuple(point)}"
        )

        assert sympy.Line(compute_difference(parse_maths(answer))).equals(expected)


@pytest.mark.parametrize(
    "text",
    [
        "Find the slope of the line through (1, 2) and (1, 2)",
        "Find the equation of the line through (1, 2)",
        "Find the equation of the line through (1, 2) and (3, 8) in point-slope form",
        "Find the slope and y-intercept of the line through (0, 2) and (3, 8)",
    ],
)
def test_unsupported_line_question_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        get_answer(text)
