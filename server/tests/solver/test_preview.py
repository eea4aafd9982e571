import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stepwell.solver.api import format_question

FRAGMENTS = [*"12x+-*/^=()[]{}|$\\ \n.,:_'%√∫½²求", r"\frac", r"\text{", "sin", "dx", " and "]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2x+3=7", "$$2x + 3 = 7$$"),
        ("Solve x²=4", "Solve $x^{2} = 4$"),
        ("Solve:\nx+y=3\nx-y=1", "Solve:\n$$x + y = 3$$\n$$x - y = 1$$"),
        ("A pen costs $5 and a book $12.", r"A pen costs \$5 and a book \$12."),
        ("Explain <b>bold</b> and [link](url)", r"Explain \<b\>bold\</b\> and \[link\](url)"),
        ("What caused World War I in 1914-1918?", "What caused World War I in 1914-1918?"),
        ("Why is vitamin C needed?", "Why is vitamin C needed?"),
        ("Balance H₂ + O₂ → H₂O", "Balance H₂ + O₂ → H₂O"),
        ("The area is 12 cm².", "The area is 12 cm²."),
        ("当x=-2时，求x²的值。", "当$x = -2$时，求$x^{2}$的值。"),
        ("9^9^9^9", "9^9^9^9"),
    ],
)
def test_question_is_formatted_as_rich_text(text, expected):
    assert format_question(text) == expected


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.text() | st.lists(st.sampled_from(FRAGMENTS), max_size=20).map("".join))
def test_any_text_gives_balanced_maths_delimiters(text):
    without_escapes = re.sub(r"\\.", "", format_question(text))

    assert without_escapes.count("$") % 2 == 0


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("解方程组2x+y=7，x-y=2？", "解方程组$2x + y = 7$，$x - y = 2$？"),
        ("ｘ＋ｙ＝３，ｘ－ｙ＝１", "$x + y = 3$, $x - y = 1$"),
        ("Bus 4 leaves at 9:15", "Bus 4 leaves at 9:15"),
    ],
)
def test_punctuation_between_formulas_suits_the_prose(text, expected):
    assert format_question(text) == expected
