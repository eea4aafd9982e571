import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 + 2^3 + 3[6 - 3(4 - 2)]", "13"),
        ("1000 - 347", "653"),
        ("0.1 + 0.2", "0.3"),
        ("Multiply 5.63 by -1.2", "-6.756"),
        ("Work out 2,596 ÷ 0.4", "6490"),
        ("Subtract 24 from -19", "-43"),
        ("What is ¾ of 20?", "15"),
        ("10的3次方是多少", "1000"),
        ("(1/2 + 2/3)/(3/4 - 1/6)", "2"),
        ("2 4/5 × (-1 7/8)", r"-5\frac{1}{4}"),
        ("Convert the mixed number to an improper fraction: 4 2/3", r"\frac{14}{3}"),
        ("把0.125化成分数", r"\frac{1}{8}"),
        ("Write 1/6 as a decimal", r"0.1\overline{6}"),
        ("Write 0.0052 in standard form", r"5.2 \times 10^{-3}"),
        ("(4 × 10^5)(3 × 10^-7)", r"1.2 \times 10^{-1}"),
        ("8 - 2(x + 3)", "-2x + 2"),
        ("(x + 1)/2 - (x - 3)/3", r"\frac{x + 9}{6}"),
        ("Expand (x + 1)(x + 2)(x + 3)", "x^{3} + 6x^{2} + 11x + 6"),
        ("展開 (2a - b)^3", "8a^{3} - 12a^{2}b + 6ab^{2} - b^{3}"),
        ("(2x^-6 y^8)(-5x^5 y^-3)", r"-\frac{10y^{5}}{x}"),
        ("16^(-3/2)", r"\frac{1}{64}"),
        ("Write as a single power: 3^4 × 3^5 ÷ 3^2", "3^{7}"),
        ("sqrt(81c^2)", r"9\left|c\right|"),
        ("Simplify sqrt(81c^2). Assume all variables are positive.", "9c"),
        ("(x^4)^(1/4)", r"\left|x\right|"),
        ("sqrt(18n^3)", r"3n\sqrt{2n}"),
        ("Rationalise the denominator: 5/(2 - √3)", r"10 + 5\sqrt{3}"),
        ("3/cbrt(4x)", r"\frac{3\sqrt[3]{2x^{2}}}{2x}"),
        ("sqrt(-36) × sqrt(-4)", "-12"),
        ("(1 + 2i)/(1 - i)", r"-\frac{1}{2} + \frac{3}{2}i"),
        ("log_3 (1/27)", "-3"),
        ("Expand log(100x^3)", r"2 + 3\log x"),
        ("(x - 7)/(7 - x)", "-1"),
        ("(1/x + 1/y)/(x/y - y/x)", r"\frac{1}{x - y}"),
        ("(x^2 + 1) ÷ (x - 5)", r"x + 5 + \frac{26}{x - 5}"),
        ("Evaluate 2x^2 y when x = 1/4 and y = -2/3", r"-\frac{1}{12}"),
        ("If f(x) = 5x^2 - 8x + 4, find f(-2)", "40"),
        ("If f(x) = 2x + 1 and g(x) = x^2, find f(g(3))", "19"),
        ("If f(x) = 2x + 1 and g(x) = x^2, find (g∘f)(3)", "49"),
        ("已知f(x)=2x+1，求f(f(2))的值", "11"),
        ("先化简，再求值：(a+b)(a-b)+b^2，其中a=2，b=-1", "4"),
    ],
)
def test_final_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == f"${expected}$"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7 ÷ (4 - 4)", "Undefined"),
        ("Evaluate 1/(x - 2) for x = 2", "Undefined"),
        ("(-81)^(1/4)", "Not a real number"),
    ],
)
def test_expression_without_a_value_says_so(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "text",
    [
        "The sum of 3 and what is 10?",
        "The square of a number is 49",
        "Find the sum of the integers 1 to 10",
        "2 + 3 times 4",
        "Solve 2x + 3x",
        "Evaluate x + y when x = 2",
        "Evaluate 2x when x = 2 and x = 3",
        "Evaluate x^x^x when x = 9",
        "Simplify sin(x)^2 + cos(x)^2",
        "Simplify sqrt(x^2 + 2x + 1)",
        "Simplify 2^x × 4^x",
        "Expand (x + 1)^50",
        "sin 30",
        "0^0",
        "5! + 3",
    ],
)
def test_question_beyond_the_rules_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


def test_steps_follow_the_order_of_operations_and_highlight_the_change():
    steps = solve_question("70 ÷ 10 + 4(6 - 2)", Locale.EN).steps

    assert [step.formula for step in steps] == [
        r"70 \div 10 + 4 \times \hl{4}",
        r"\hl{7} + 4 \times 4",
        r"7 + \hl{16}",
        r"\hl{23}",
    ]


def test_cancelled_factor_stays_excluded():
    steps = solve_question("(x^2 - 9)/(x^2 + 3x)", Locale.EN).steps

    assert steps[0].formula == r"x \ne 0,\quad x \ne -3"


def test_signed_sum_has_a_number_line():
    visual = solve_question("7 - 12", Locale.EN).steps[0].visual

    assert visual.spec["jumps"] == [{"start": 7, "end": -5, "label": "−12"}]


def test_diagram_is_omitted_when_the_grid_is_too_large():
    steps = solve_question("2(a + b + c + d + x)", Locale.EN).steps

    assert [step.visual for step in steps] == [None, None]


def test_step_sentence_has_the_numbers_of_the_question_in_the_locale():
    steps = solve_question("約分：6/8", Locale.ZH_HANT).steps

    assert steps[0].body == "分子和分母同時除以 $2$。"
