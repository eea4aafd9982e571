import pytest
import sympy

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.equations.engine import Context
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.inequalities.family import check_solution_set
from stepwell.solver.question import parse_maths
from stepwell.solver.tree import Variable


def find_spec(text, kind):
    visuals = (step.visual for step in solve_question(text, Locale.EN).steps)
    return next(visual.spec for visual in visuals if visual and visual.kind == kind)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Solve 5 - 3x > 11", "$x < -2$"),
        ("Solve 12 ≤ 4x", r"$x \ge 3$"),
        ("Solve -5 ≤ 1 - 2x < 7", r"$-3 < x \le 3$"),
        ("Solve 2x > 8 or x + 1 < 0", "$x < -1$ or $x > 4$"),
        ("Solve 2x > 8 and x + 1 < 0", "No solution"),
        ("解不等式组：2x>2，x-1≤4", r"$1 < x \le 5$"),
        ("Solve |x - 1| < 3", "$-2 < x < 4$"),
        ("Solve |x - 1| ≥ -3", "All real numbers"),
        ("Solve |x - 1| ≤ 0", "$x = 1$"),
        ("Solve x^2 > 3x", "$x < 0$ or $x > 3$"),
        ("Solve x^2 + 1 < 0", "No solution"),
        ("Solve (x - 1)/(x + 2) ≤ 0", r"$-2 < x \le 1$"),
        ("Solve (x^2 - 1)/(x - 1) > 0", "$-1 < x < 1$ or $x > 1$"),
        ("Solve |x| ≥ 2. Use interval notation.", r"$(-\infty, -2] \cup [2, \infty)$"),
    ],
)
def test_inequality_has_expected_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


def test_dividing_by_negative_number_has_its_own_explanation():
    assert solve_question("-2x < 6", Locale.EN).steps[0].title == "Reverse the inequality sign"


def test_number_line_marks_included_and_excluded_end_points():
    assert find_spec("Solve -1 ≤ 2x + 3 < 9", "numberline")["points"] == [
        {"value": -2, "label": "−2", "note": "included"},
        {"value": 3, "label": "3", "included": False, "note": "not included"},
    ]


def test_sign_table_tests_each_interval():
    assert [row["cells"] for row in find_spec("(x - 1)(x + 2) > 0", "table")["rows"]] == [
        ["x < −2", "−3", "4", "Yes"],
        ["−2 < x < 1", "0", "−2", "No"],
        ["x > 1", "2", "4", "Yes"],
    ]


def test_wrongly_included_end_point_fails_check():
    answer = sympy.Interval(3, sympy.oo)

    with pytest.raises(UnsupportedQuestionError):
        check_solution_set([parse_maths("2x > 6")], "and", answer, Context(Variable("x")))


@pytest.mark.parametrize(
    "text",
    [
        "Solve x > 1 and x < 5 or x > 9",
        "Solve x + y < 3",
        "Solve 1 < x > 3",
        "Solve sqrt(x) < 3",
        "Find the integers -2 < 2x ≤ 6",
    ],
)
def test_unsupported_inequality_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)
