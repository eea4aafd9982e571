import numpy as np

from stepwell.ocr.page.lighting import correct_polarity, extract_ink
from tests.ocr.drawing import Canvas


def test_dark_mode_is_inverted():
    pixels = np.asarray(Canvas().write_text("2x+3=7").image)

    assert np.array_equal(correct_polarity(255 - pixels), pixels)


def test_underexposed_paper_is_not_inverted():
    pixels = np.asarray(Canvas().write_text("2x+3=7").image) // 3

    assert np.array_equal(correct_polarity(pixels), pixels)


def test_shadow_is_not_ink():
    pixels = np.array(Canvas().write_text("2x+3=7").image)
    pixels[:, 400:] //= 2

    assert extract_ink(pixels, max_stroke_width=36)[:, 300:].max() < 0.35


def test_sensor_noise_is_not_ink():
    pixels = np.random.default_rng(0).normal(200, 6, (200, 400)).astype(np.uint8)

    assert extract_ink(pixels, max_stroke_width=36).max() == 0
