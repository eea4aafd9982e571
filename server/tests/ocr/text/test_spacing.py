import pytest

from stepwell.ocr.characters import join_text
from stepwell.ocr.text.spacing import insert_spaces
from tests.ocr.drawing import build_line


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        ("1. 5x = 10", "1. 5x=10"),
        ("1.5x = 10", "1.5x=10"),
        ("(a) Solve -3x + 1 = 7", "(a) Solve -3x+1=7"),
        ("x = 0 or x = 2", "x=0 or x=2"),
        ("共有 28 個", "共有28個"),
    ],
)
def test_spaces_separate_words_but_not_operators(printed, expected):
    assert join_text(insert_spaces(build_line(printed))) == expected


def test_gap_between_that_of_a_label_and_a_decimal_is_doubtful():
    line = build_line("1.5x")
    line[2].gap_before = 0.27

    assert [character.confidence for character in insert_spaces(line)] == [1, 0.5, 0.5, 1]
