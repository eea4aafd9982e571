"""Cuts the ink of a page into glyphs."""

import cv2
import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink
from stepwell.ocr.glyphs import Glyph, find_glyphs
from stepwell.ocr.layout.nodes import is_bar

SHARPENING_RADIUS = 2.5
MIN_GLYPH_AREA = 8
MIN_STROKE_DARKNESS = 0.2
MIN_PEAK_RATIO = 0.38
MIN_PEAK_DARKNESS = 0.39


def segment_glyphs(ink: Ink) -> list[Glyph]:
    ink = 1.8 * ink - 0.8 * cv2.GaussianBlur(ink, (0, 0), SHARPENING_RADIUS)
    # A threshold relative to the nearest stroke keeps hairlines and still parts blurred letters.
    local_peak = cv2.dilate(ink, np.ones((5, 5), np.uint8))
    mask = ink > np.maximum(MIN_STROKE_DARKNESS, MIN_PEAK_RATIO * local_peak)
    return [
        glyph
        for glyph in find_glyphs(mask, MIN_GLYPH_AREA)
        if ink[glyph.box.slices][glyph.mask].max() >= MIN_PEAK_DARKNESS
        or (is_bar(glyph) and glyph.box.width > 0.4 * GLYPH_HEIGHT)
    ]
