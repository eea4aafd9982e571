import pytest
from PIL import Image

from stepwell.ocr.page.skew import estimate_skew_degrees
from tests.ocr.drawing import Canvas, convert_to_ink


@pytest.mark.parametrize("degrees", [-9, -2, 0, 5])
def test_skew_is_measured(degrees):
    image = Canvas().write_text("Find the value of 2x+3=7").image
    rotated = image.rotate(-degrees, Image.Resampling.BICUBIC, fillcolor=255)

    assert estimate_skew_degrees(convert_to_ink(rotated)) == pytest.approx(degrees, abs=0.4)
