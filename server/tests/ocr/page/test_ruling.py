import numpy as np

from stepwell.ocr.page.ruling import remove_ruling
from tests.ocr.drawing import Canvas


def clean_canvas(canvas):
    border = np.ones(canvas.ink.shape, bool)
    border[2:-2, 2:-2] = False
    return remove_ruling(canvas.ink, border)


def test_horizontal_ruling_is_removed():
    assert clean_canvas(Canvas().draw_ruling(50, 110)).max() < 0.1


def test_vertical_ruling_is_removed():
    canvas = Canvas()
    canvas.draw.line((90, 0, 90, 220), fill=150, width=2)

    assert clean_canvas(canvas).max() < 0.1


def test_stroke_across_ruling_is_kept():
    canvas = Canvas()
    canvas.draw.line((90, 90, 90, 126), fill=0, width=4)

    assert clean_canvas(canvas.draw_ruling(110))[90:126, 90].min() > 0.9


def test_fraction_bar_is_kept():
    canvas = Canvas().write_fraction("2x+3y+45", "7")

    assert np.array_equal(clean_canvas(canvas), canvas.ink)
