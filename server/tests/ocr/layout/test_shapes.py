import pytest

from stepwell.ocr.layout.shapes import classify_operator, is_letter_x, is_ring
from tests.ocr.drawing import Canvas, extract_glyph


def draw_glyph(text):
    return extract_glyph(Canvas().write_text(text))


@pytest.mark.parametrize("symbol", "+-=<>")
def test_operator_is_classified_by_shape(symbol):
    assert classify_operator(draw_glyph(symbol)) == symbol


@pytest.mark.parametrize("symbol", "tcx147(")
def test_other_glyph_is_not_an_operator(symbol):
    assert classify_operator(draw_glyph(symbol)) is None


def test_chevron_over_a_bar_is_less_than_or_equal():
    canvas = Canvas()
    canvas.draw.line([(70, 50), (40, 62), (70, 74)], fill=0, width=3)
    canvas.draw.line((40, 82, 70, 82), fill=0, width=3)

    assert classify_operator(extract_glyph(canvas)) == "≤"


@pytest.mark.parametrize(("symbol", "expected"), [("x", True), ("c", False), ("a", False)])
def test_letter_x_is_told_from_round_letters(symbol, expected):
    assert is_letter_x(draw_glyph(symbol)) is expected


@pytest.mark.parametrize(("symbol", "expected"), [("o", True), ("0", False), ("c", False)])
def test_ring_is_closed_and_round(symbol, expected):
    assert is_ring(draw_glyph(symbol)) is expected
