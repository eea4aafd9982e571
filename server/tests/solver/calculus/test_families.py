import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Differentiate x^3 - 4x + 7", "$3x^{2} - 4$"),
        ("If w = at - bt^2, find dw/dt.", r"$\frac{dw}{dt} = a - 2bt$"),
        ("Find the derivative: f(t) = 1.5t^2.2", "$f'(t) = 3.3t^{1.2}$"),
        ("For each function, find the derivative: 5x", "$5$"),
        ("d/dx (tan(3x))", r"$3\sec^{2}(3x)$"),
        ("Differentiate (2x + 3)/(3x + 2)", r"$-\frac{5}{(3x + 2)^{2}}$"),
        ("Differentiate ax^2 with respect to a", "$x^{2}$"),
        ("Find the second derivative of x^4 - 2x", "$12x^{2}$"),
        ("已知f(x)=x³+2x，求f'(1)", "$f'(1) = 5$"),
        ("求 (2x+1)^5 的導函數", "$10(2x + 1)^{4}$"),
        ("Integrate 3x^2 - 4x + 5", "$x^{3} - 2x^{2} + 5x + C$"),
        ("∫ 3/x dx", r"$3\ln \left|x\right| + C$"),
        ("∫ 2x/(x^2 + 1) dx", r"$\ln(x^{2} + 1) + C$"),
        ("∫ ln x dx", r"$x\ln x - x + C$"),
        ("If dy/dx = 2x, find y.", "$x^{2} + C$"),
        ("Integrate 3x^2 from 1 to 2", "$7$"),
        ("∫_(-3)^(-1) 1/x dx", r"$-\ln 3$"),
        ("∫_1^∞ 1/x^2 dx", "$1$"),
        ("計算定積分 ∫_0^1 (x^2+1) dx", r"$\frac{4}{3}$"),
    ],
)
def test_final_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "text",
    [
        "Differentiate x^2 + y^2 = 4",
        "d/dx (xy)",
        "y = u^2. Find dy/dx.",
        "Differentiate st^2",
        "Differentiate sqrt(x^2)",
        "Differentiate y^5 with respect to y^2",
        "y = x^2. Find x when dy/dx = 4",
        "f(x) = x^2. Find g'(x).",
        "f(x) = 1/x. Find f'(0).",
        "Find the first and second derivative of x^4",
        "Use the quotient rule to differentiate x^2",
        "Use the definition of the derivative to differentiate x^2",
        "The derivative of a function is 2x. Find the function.",
        "Find the function with derivative 2x",
        "Find the derivative of the derivative of x^3",
        "∫ x^∞ dx",
        "∫ e^(x^2) dx",
        "∫_(-1)^1 1/x dx",
        "∫_(-2)^2 1/x^2 dx",
        "∫_0^π tan x dx",
        "∫_(-1)^2 |x| dx",
        "∫_1^∞ 1/x dx",
        "Find ∫ x^2 dx by parts",
        "If dy/dx = 2x and y = 3 when x = 1, find y.",
    ],
)
def test_other_task_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("∫ (x + 2)(x - 1) dx", "integrals.expand"),
        ("∫ e^x sin(e^x) dx", "integrals.substitute"),
        ("∫ x ln x dx", "integrals.choose_parts"),
        ("∫ (x + 7)/(x^2 - x - 6) dx", "integrals.partial_fractions"),
    ],
)
def test_integral_starts_with_the_textbook_method(text, expected):
    assert solve_question(text, Locale.EN).steps[0].rule_key == expected


def test_definite_integral_shades_its_interval():
    steps = solve_question("∫_1^3 x^2 dx", Locale.EN).steps

    [graph] = [step.visual.spec for step in steps if step.visual]
    assert graph["curves"][0]["shade"] == {"min": 1, "max": 3}
