"""Runs the page stages in order."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink, Mask
from stepwell.ocr.page.clutter import TextDetector, is_cluttered
from stepwell.ocr.page.lighting import correct_polarity, extract_ink, resize_pixels
from stepwell.ocr.page.ruling import remove_ruling
from stepwell.ocr.page.scale import estimate_glyph_height
from stepwell.ocr.page.skew import estimate_skew_degrees, rotate_ink

PREVIEW_EDGE_PIXELS = 1200
# A smaller photo, in square glyph heights, is a close crop and skips the search for clutter.
MAX_CLOSE_CROP_AREA = 250
MAX_PAGE_PIXEL_COUNT = 9_000_000
MAX_PAGE_EDGE_PIXELS = 4500
MARGIN_PIXELS = 8
SCALE_TOLERANCE = 0.12


@dataclass(frozen=True)
class Page:
    """Level ink with glyphs about GLYPH_HEIGHT tall. `border` marks the edge of the photo."""

    ink: Ink
    border: Mask
    has_clutter: bool


def normalise_page(image: Image.Image, detector: TextDetector) -> Page | None:
    """Return None if `image` holds nothing of the shape of a glyph."""
    grey = correct_polarity(np.asarray(image.convert("L")))
    scale = min(1, PREVIEW_EDGE_PIXELS / max(grey.shape))
    glyph_height, text_area = _analyse_preview(resize_pixels(grey, scale), detector)
    if glyph_height is None:
        return None
    scale *= GLYPH_HEIGHT / glyph_height
    max_scale = min(
        math.sqrt(MAX_PAGE_PIXEL_COUNT / grey.size), MAX_PAGE_EDGE_PIXELS / max(grey.shape)
    )
    page = _build_page(resize_pixels(grey, min(scale, max_scale)), text_area)

    # Ruled lines join glyphs in the preview, which can mislead the first estimate.
    glyph_height = estimate_glyph_height(page.ink, page.border)
    if glyph_height is None:
        return None
    if scale >= max_scale or abs(glyph_height / GLYPH_HEIGHT - 1) <= SCALE_TOLERANCE:
        return page
    scale *= GLYPH_HEIGHT / glyph_height
    return _build_page(resize_pixels(grey, min(scale, max_scale)), text_area)


def _analyse_preview(preview: MatLike, detector: TextDetector) -> tuple[float | None, Mask | None]:
    """Return the glyph height, and the area of the text if the rest must be ignored."""
    ink = extract_ink(preview, max_stroke_width=max(21, min(preview.shape) // 6))
    border = np.ones(preview.shape, bool)
    border[1:-1, 1:-1] = False
    glyph_height = estimate_glyph_height(ink, border)
    if glyph_height is None or preview.size <= MAX_CLOSE_CROP_AREA * glyph_height**2:
        return glyph_height, None
    text_area = detector.find_text_area(preview)
    if not is_cluttered(ink, text_area):
        return glyph_height, None
    return estimate_glyph_height(ink * text_area, border), text_area


def _build_page(grey: MatLike, text_area: Mask | None) -> Page:
    ink = extract_ink(grey, max_stroke_width=GLYPH_HEIGHT)
    if text_area is not None:
        ink *= cv2.resize(text_area.astype(np.uint8), ink.shape[::-1])
    degrees = estimate_skew_degrees(ink)
    outside = (rotate_ink(np.ones_like(ink), degrees, MARGIN_PIXELS) < 1).astype(np.uint8)
    border = cv2.dilate(outside, np.ones((5, 5), np.uint8)) > 0
    ink = remove_ruling(rotate_ink(ink, degrees, MARGIN_PIXELS), border)
    return Page(ink, border, has_clutter=text_area is not None)
