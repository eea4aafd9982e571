import pytest

from stepwell.ocr.characters import join_text
from stepwell.ocr.text.homoglyphs import resolve_homoglyphs
from tests.ocr.drawing import build_cell, build_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 x 6", "5×6"),
        ("3a x 2b", "3a×2b"),
        ("2× + 1", "2x+1"),
        ("2x(x + 1)", "2x(x+1)"),
        ("3 × -4", "3×-4"),
        ("2O + l", "20+1"),
        ("Work 0ut", "Workout"),
        ("So1ve", "Solve"),
    ],
)
def test_neighbours_decide_between_homoglyphs(text, expected):
    line = build_line(text)

    resolve_homoglyphs(line)

    assert join_text(line) == expected


@pytest.mark.parametrize(
    ("text", "shape", "expected"), [("2c", "x", "2x"), ("2c", "c", "2c"), ("2Z", "z", "2z")]
)
def test_shape_and_height_decide_between_letters(text, shape, expected):
    line = build_line(text)
    line[1].cell = build_cell(top=0.7, shape=shape)

    resolve_homoglyphs(line)

    assert join_text(line) == expected
