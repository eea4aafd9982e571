import pytest

from stepwell.ocr.layout.exponents import group_exponents
from stepwell.ocr.layout.rows import merge_stacked_glyphs
from stepwell.ocr.layout.segmentation import segment_glyphs
from stepwell.ocr.recognition.strips import compose_strip
from tests.ocr.drawing import Canvas


def test_exponent_stands_on_the_baseline_at_full_size():
    ink = Canvas().write_text("5").write_exponent("3").ink
    row = group_exponents(merge_stacked_glyphs(segment_glyphs(ink)))

    _, exponent = compose_strip(ink, row).cells

    assert (exponent.bottom, exponent.top) == pytest.approx((0, 1), abs=0.1)
