import pytest

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.linear_text import format_label, format_text
from stepwell.solver.printing import format_latex
from stepwell.solver.question import parse_maths
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy

NOTATIONS = [
    ("２ｘ＋５＝７", "2x + 5 = 7"),
    ("6x\xa0+\xa01\u200b = 19", "6x + 1 = 19"),
    ("x¹² · x⁻⁵", r"x^{12} \times x^{-5}"),
    ("−3x − (−4)", "-3x - (-4)"),
    ("5 + (-3)", "5 + (-3)"),
    ("1½ × ⅔", r"1\frac{1}{2} \times \frac{2}{3}"),
    (r"3\frac{1}{4} - 1 1/2", r"3\frac{1}{4} - 1\frac{1}{2}"),
    ("12,500 + 0.10", "12500 + 0.10"),
    ("12 x 15", r"12 \times 15"),
    ("3/4 ÷ 9/10", r"\frac{3}{4} \div \frac{9}{10}"),
    ("1/2x", r"\frac{1}{2}x"),
    ("6x^2/3x", r"\frac{6x^{2}}{3x}"),
    ("3a(4)", r"3(a \times 4)"),
    (r"\dfrac{x}{3}\left(x-3\right)^{2}", r"\frac{x}{3}(x - 3)^{2}"),
    ("2|x - 1| + |x|", r"2\left|x - 1\right| + \left|x\right|"),
    ("log_2 8 + ln(x + 1)", r"\log_{2} 8 + \ln(x + 1)"),
    ("log₂8", r"\log_{2} 8"),
    ("b₁ + b_2", "b_1 + b_2"),
    (r"\sqrt[n]{x}", r"x^{\frac{1}{n}}"),
    (r"$\text{−}(x + 2)$", "-(x + 2)"),
    ("ln cos x", r"\ln(\cos x)"),
    ("sin^2 3x", r"\sin^{2}(3x)"),
    ("sin^-1(x)", r"\arcsin x"),
    (r"³√8 + \sqrt[5]{x}", r"\sqrt[3]{8} + \sqrt[5]{x}"),
    ("-1 <= 2x < 9", r"-1 \le 2x < 9"),
    ("6:x = 3:5", "6 : x = 3 : 5"),
    ("(2, -1)", "(2, -1)"),
    (r"\int_0^2 \frac{dx}{x + 1}", r"\int_{0}^{2} \frac{1}{x + 1}\,dx"),
    ("d/dx (x^2)", r"\frac{d}{dx}(x^{2})"),
    ("g'(2)", "g'(2)"),
]


@pytest.mark.parametrize(("text", "expected"), NOTATIONS)
def test_notation_is_read_without_evaluation(text, expected):
    assert format_latex(parse_maths(text)) == expected


@pytest.mark.parametrize("text", [text for text, _ in NOTATIONS])
def test_keyboard_text_parses_back_to_the_same_tree(text):
    node = parse_maths(text)

    assert parse_maths(format_text(node)) == node


@pytest.mark.parametrize(
    "text",
    [
        "6 ÷ 2(1 + 2)",
        "x/2(x + 1)",
        "e^2x",
        "2x + 3 = 7 (3)",
        "x^1/2",
        "√4x",
        "3x2 + 5x2",
        "1 000 + 2",
        "3 7/2",
        "1/2/3",
    ],
)
def test_ambiguous_notation_is_declined(text):
    with pytest.raises(UnsupportedQuestionError, match="Ambiguous notation"):
        parse_maths(text)


@pytest.mark.parametrize(
    "text",
    [
        "9^9^9^9",
        "(x+1)^99999",
        "(" * 900 + "1" + ")" * 900,
        "(" * 21 + "1" + ")" * 21,
        "-" * 99 + "1",
    ],
    ids=["tower", "degree", "length", "brackets", "depth"],
)
def test_oversized_maths_is_declined(text):
    with pytest.raises(UnsupportedQuestionError, match="exceeds"):
        parse_maths(text)


def test_function_name_is_never_read_as_letters():
    with pytest.raises(UnsupportedQuestionError):
        parse_maths("e^sin x")


def test_diagram_label_uses_unicode_symbols():
    assert format_label(parse_maths("x^2 y - 3sqrt(2)")) == "x²y − 3√2"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("1 + x·x - 3x", "x^2 - 3x + 1"), ("cbrt(-8)", "-2"), ("-2x^(-1/2)/3", "-2/(3sqrt(x))")],
)
def test_sympy_result_is_written_in_textbook_form(text, expected):
    assert format_text(convert_from_sympy(convert_to_sympy(parse_maths(text)))) == expected
