import pytest

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.linear_text import format_text
from stepwell.solver.question import read_question


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("In the following exercises, simplify.\n$2x + x$", "simplify #"),
        ("Subtract: $(x - 8)$ from $(6x - 1)$.", "subtract # from #"),
        (r"Evaluate $5a\text{ when }a=-2$", "calculate # when #"),
        ("展開並化簡：(x+3)²", "expand and simplify #"),
    ],
)
def test_instruction_words_become_concepts(text, expected):
    assert read_question(text).outline == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3. 2x + 1 = 9", ["2x + 1 = 9"]),
        ("Q7) Simplify x + x [2 marks]", ["x + x"]),
        ("5、計算：4-7（3分）", ["4 - 7"]),
        ("(2)(3) + 1", ["2 * 3 + 1"]),
        ("18 ÷ 3 = ?", ["18 ÷ 3"]),
        ("x + y = 7\r\nx - y = 2", ["x + y = 7", "x - y = 2"]),
        (r"$$\begin{cases} x + y = 9 \\ x - y = 1 \end{cases}$$", ["x + y = 9", "x - y = 1"]),
        ("x + y = 5 (1)\nx - y = 1 ...(2)", ["x + y = 5", "x - y = 1"]),
        ("{x² + y = 5, x - y = 1}", ["x^2 + y = 5", "x - y = 1"]),
        ("{x + y = 5\nx - y = 1", ["x + y = 5", "x - y = 1"]),
        ("A(1, 2) and B(3, 4)", ["(1, 2)", "(3, 4)"]),
        ("Find the LCM of these 2 numbers: 4, 6", ["4", "6"]),
        ("Evaluate 2x + 1 x = 3", ["2x + 1", "x = 3"]),
        ("X + 2x = 21", ["x + 2x = 21"]),
        ("Factorise R^2 - r^2", ["R^2 - r^2"]),
        ("Evaluate ab when a = 2 and b = 3", ["ab", "a = 2", "b = 3"]),
        ("Find the LCM of 120,150", ["120", "150"]),
        ("Find the LCM of 1,200, 1,500", ["1200", "1500"]),
    ],
)
def test_statements_are_separated_from_prose(text, expected):
    assert list(map(format_text, read_question(text).statements)) == expected


@pytest.mark.parametrize(
    "text",
    ["What is twice 3 + 4?", "Do not simplify 2/4", "Find the logarithm of 10^3", "Is √8 a surd?"],
)
def test_word_that_may_change_the_task_declines(text):
    with pytest.raises(UnsupportedQuestionError):
        read_question(text)
