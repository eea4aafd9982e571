import numpy as np
import pytest

from stepwell.ocr.page.scale import estimate_glyph_height
from tests.ocr.drawing import Canvas


@pytest.mark.parametrize("text", ["2x+3=7", "(2)(3)", "Find the area of the square."])
def test_glyph_height_is_that_of_a_digit(text):
    ink = Canvas().write_text(text).ink

    assert estimate_glyph_height(ink, np.zeros(ink.shape, bool)) == pytest.approx(36, abs=2)
