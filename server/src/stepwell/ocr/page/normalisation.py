"""Runs the page stages in order."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink, Mask
from stepwell.ocr.page.lighting import correct_polarity, extract_ink, resize_pixels
from stepwell.ocr.page.ruling import remove_ruling
from stepwell.ocr.page.scale import estimate_glyph_height
from stepwell.ocr.page.skew import estimate_skew_degrees, rotate_ink

PREVIEW_EDGE_PIXELS = 1200
MAX_PAGE_PIXEL_COUNT = 9_000_000
MARGIN_PIXELS = 8
SCALE_TOLERANCE = 0.12


@dataclass(frozen=True)
class Page:
    """Level ink with glyphs about GLYPH_HEIGHT tall. `border` marks the edge of the photo."""

    ink: Ink
    border: Mask


def normalise_page(image: Image.Image) -> Page | None:
    """Return None if `image` holds nothing of the shape of a glyph."""
    grey = correct_polarity(np.asarray(image.convert("L")))
    scale = min(1, PREVIEW_EDGE_PIXELS / max(grey.shape))
    preview = resize_pixels(grey, scale)
    preview_ink = extract_ink(preview, max(21, min(preview.shape) // 6))
    preview_border = np.ones(preview.shape, bool)
    preview_border[1:-1, 1:-1] = False
    glyph_height = estimate_glyph_height(preview_ink, preview_border)
    if glyph_height is None:
        return None
    scale *= GLYPH_HEIGHT / glyph_height
    max_scale = math.sqrt(MAX_PAGE_PIXEL_COUNT / grey.size)
    page = _build_page(grey, min(scale, max_scale))

    # Ruled lines join glyphs in the preview, which can mislead the first estimate.
    glyph_height = estimate_glyph_height(page.ink, page.border)
    if glyph_height is None:
        return None
    if scale >= max_scale or abs(glyph_height / GLYPH_HEIGHT - 1) <= SCALE_TOLERANCE:
        return page
    return _build_page(grey, min(scale * GLYPH_HEIGHT / glyph_height, max_scale))


def _build_page(grey: MatLike, scale: float) -> Page:
    ink = extract_ink(resize_pixels(grey, scale), max_stroke_width=GLYPH_HEIGHT)
    degrees = estimate_skew_degrees(ink)
    outside = (rotate_ink(np.ones_like(ink), degrees, MARGIN_PIXELS) < 1).astype(np.uint8)
    border = cv2.dilate(outside, np.ones((5, 5), np.uint8)) > 0
    return Page(remove_ruling(rotate_ink(ink, degrees, MARGIN_PIXELS), border), border)
