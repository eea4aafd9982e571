import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


def solve(text, locale=Locale.EN):
    return solve_question(text, locale)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2x+5=7", "$x = 1$"),
        ("Solve 5[2 - 3(x - 1)] = 10", "$x = 1$"),
        ("Solve (x + 1)/2 = x/3 + 2", "$x = 9$"),
        ("Solve 0.4x + 1 = 2", "$x = 2.5$"),
        ("Solve 3(x + 1) = 3x + 3", "All real numbers"),
        ("Solve x + 1 = x", "No solution"),
        ("Solve x^2 = 5x", "$x = 0$ or $x = 5$"),
        ("Solve x^2 = 12", r"$x = 2\sqrt{3}$ or $x = -2\sqrt{3}$"),
        ("Solve x^2 + x + 1 = 0", "No real solution"),
        ("Solve x^3 = -8", "$x = -2$"),
        ("Solve x^4 + 3x^2 - 4 = 0", "$x = 1$ or $x = -1$"),
        ("Solve 2|x - 1| + 3 = 9", "$x = 4$ or $x = -2$"),
        ("Solve x/(x - 1) = 1/(x - 1)", "No solution"),
        ("Solve (2x + 2)/(x + 1) = 2", "All real numbers except $-1$"),
        ("Solve 4:x = 2:5", "$x = 10$"),
        ("Solve sqrt(x + 12) = x", "$x = 4$"),
        ("Solve x^(2/3) = 9", "$x = 27$ or $x = -27$"),
        ("Solve 4^x = 8", r"$x = \frac{3}{2}$"),
        ("Solve 5^x = 7", r"$x = \frac{\ln 7}{\ln 5}$"),
        ("Solve log(x) + log(x - 3) = 1", "$x = 5$"),
        ("Solve log_x 36 = 2", "$x = 6$"),
        ("Make t the subject of v = u + at", r"$t = \frac{v - u}{a}$"),
        ("Solve a = b/(1 - b) for b", r"$b = \frac{a}{a + 1}$"),
        ("Solve d = rt for t when d = 90 and r = 30", "$t = 3$"),
        ("Find the zeros of f(x) = 2x - 6", "$x = 3$"),
        ("For the function f(x) = 2x + 1, find x when f(x) = 7", "$x = 3$"),
        ("Solve 2^x = 3^(x - 1)", r"$x = \frac{\ln 3}{\ln 3 - \ln 2}$"),
        ("Solve e^x = 5 to 2 decimal places", r"$x = \ln 5 \approx 1.61$"),
        ("Solve 8x = -1 to two decimal places", r"$x = -\frac{1}{8} \approx -0.13$"),
        ("Solve 3x = 2000 to 2 significant figures", r"$x = \frac{2000}{3} \approx 670$"),
        ("Classify the equation x + 2 = x", "No solution (a contradiction)"),
    ],
)
def test_equation_has_expected_answer(text, expected):
    assert solve(text).final_answer == expected


def test_factorising_takes_one_move_per_step():
    steps = solve("Solve by factorising.\nx^2 - 2x = 3").steps

    assert [(step.title, step.formula, step.visual and step.visual.kind) for step in steps] == [
        ("Make one side zero", r"x^{2} - 2x - \hl{3} = 0", None),
        ("Factorise", r"\hl{(x - 3)(x + 1)} = 0", "whiteboard"),
        ("Set each factor to zero", r"x = \hl{3} \quad\text{or}\quad x = \hl{-1}", None),
        ("See it on the graph", None, "graph"),
    ]


def test_parabola_labels_roots_and_vertex():
    graph = solve("x^2 - 2x = 3").steps[-1].visual.spec

    assert [point["label"] for point in graph["points"]] == ["(3, 0)", "(−1, 0)", "(1, −4)"]


def test_graph_outside_coordinate_limit_is_left_out():
    assert solve("x^2 = 10^20").steps[-1].rule_key == "equations.take_root"


@pytest.mark.parametrize(
    ("instruction", "expected_rule_key"),
    [
        ("Solve by factoring:", "quadratic.factorise"),
        ("Solve by completing the square:", "quadratic.complete_square"),
        ("Use the quadratic formula to solve", "quadratic.apply_formula"),
        ("用配方法解方程：", "quadratic.complete_square"),
        ("利用公式解求解", "quadratic.apply_formula"),
    ],
)
def test_named_method_is_shown(instruction, expected_rule_key):
    steps = solve(f"{instruction} x^2 + 6x + 5 = 0").steps

    assert expected_rule_key in [step.rule_key for step in steps]


def test_rational_equation_states_excluded_values_first():
    assert solve("1/x = 2/(x + 1)").steps[0].formula == r"x \ne -1,\quad x \ne 0"


def test_extraneous_root_is_rejected_with_reason():
    steps = solve("sqrt(x + 12) = x", Locale.ZH_HANT).steps

    assert steps[-2].body == "把 $x = -3$ 代入原方程式：左邊是 $3$，右邊卻是 $-3$，所以不合。"


def test_check_evaluates_both_sides():
    assert solve("3x = x + 4").check.formulas == [r"3 \times 2 = 6", "2 + 4 = 6"]


@pytest.mark.parametrize(
    "text",
    [
        "Solve by factorising: x^2 + x - 1 = 0",
        "Find the positive root of x^2 = 4",
        "Find the sum of the roots of x^2 - 5x + 6 = 0",
        "If 2x + 3 = 11, what is x + 1?",
        "Solve 2x + 3 = 11 for y",
        "Solve x + y = 3",
        "Is 2x + 3 = 7 a quadratic equation?",
        "Solve x^2 = 2 and round your answer",
        "Solve |x| = x",
        "Solve x^3 + x + 1 = 0",
        "Solve 2^x = x + 2",
        "Solve sin(x) = 1",
        "Solve (x + 1)^300 = x",
        "Solve 2^(2^(2^x)) = 16",
        "Solve sqrt(x) + cbrt(x) = x",
        "Solve log_2(x) = 100000000",
        "Solve x/0 = 3",
    ],
)
def test_question_that_is_not_fully_understood_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve(text)
