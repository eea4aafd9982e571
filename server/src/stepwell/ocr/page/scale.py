"""Measures the size of the text."""

import numpy as np

from stepwell.ocr.geometry import Ink, Mask
from stepwell.ocr.glyphs import find_glyphs

STROKE_THRESHOLD = 0.45
MIN_HEIGHT_PIXELS = 6
# In prose, as few as a quarter of the glyphs reach the height of a capital letter.
CAPITAL_PERCENTILE = 80


def estimate_glyph_height(ink: Ink, border: Mask) -> float | None:
    """Return the height in pixels of a digit or capital letter, or None without glyphs."""
    glyphs = [
        glyph
        for glyph in find_glyphs(ink > STROKE_THRESHOLD, min_area=12)
        if glyph.box.height >= MIN_HEIGHT_PIXELS and 0.05 < glyph.box.width / glyph.box.height < 3
    ]
    # Narrow brackets and sparse radical signs are taller than the text; the border cuts glyphs.
    typical_glyphs = [
        glyph
        for glyph in glyphs
        if glyph.box.height < 2.8 * glyph.box.width
        and glyph.area > 0.16 * glyph.mask.size
        and not glyph.overlaps_mask(border)
    ]
    heights = np.array([glyph.box.height for glyph in typical_glyphs or glyphs])
    if heights.size == 0:
        return None
    # Weighting by height discounts dots and fragments; the cap discounts a figure.
    weights = np.minimum(heights, np.percentile(heights, 80))
    median_height = np.percentile(heights, 50, weights=weights, method="inverted_cdf")
    letter_heights = heights[(heights > 0.55 * median_height) & (heights < 2 * median_height)]
    return float(np.percentile(letter_heights, CAPITAL_PERCENTILE))
