"""Removes the lines of ruled and squared paper, keeping the strokes that cross them."""

import cv2
import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink, Mask
from stepwell.ocr.glyphs import Glyph, find_glyphs

SEGMENT_LENGTH = int(1.6 * GLYPH_HEIGHT) | 1
MAX_THICKNESS = int(0.4 * GLYPH_HEIGHT) | 1
MIN_LINE_LENGTH = 3 * GLYPH_HEIGHT
MIN_DARKNESS = 0.07
# A line this faint is ruling even where it ends inside the photo.
FAINT_DARKNESS = 0.3


def remove_ruling(ink: Ink, border: Mask) -> Ink:
    """`border` marks the edge of the photo, which ruling reaches and a fraction bar does not."""
    ink = _remove_horizontal_lines(ink, border)
    return _remove_horizontal_lines(ink.T.copy(), border.T).T.copy()


def _remove_horizontal_lines(ink: Ink, border: Mask) -> Ink:
    # Thickening first lets a slightly tilted line survive the horizontal opening.
    thickened = cv2.dilate(cv2.blur(ink, (5, 1)), np.ones((3, 1), np.uint8))
    segments = cv2.morphologyEx(thickened, cv2.MORPH_OPEN, np.ones((1, SEGMENT_LENGTH), np.uint8))
    ridges = cv2.morphologyEx(segments, cv2.MORPH_TOPHAT, np.ones((MAX_THICKNESS, 1), np.uint8))
    result = ink.copy()
    for candidate in find_glyphs(ridges > MIN_DARKNESS, min_area=SEGMENT_LENGTH):
        if _is_ruling(candidate, ridges, border):
            _subtract_line(result, candidate, ridges)
    return result


def _is_ruling(candidate: Glyph, ridges: Ink, border: Mask) -> bool:
    is_on_border = candidate.mask & border[candidate.box.slices]
    end_count = int(is_on_border[:, :5].any()) + int(is_on_border[:, -5:].any())
    if end_count == 2:
        return True
    if candidate.box.width < MIN_LINE_LENGTH:
        return False
    darkness = np.median((ridges[candidate.box.slices] * candidate.mask).max(axis=0))
    return end_count == 1 and bool(darkness < FAINT_DARKNESS)


def _subtract_line(ink: Ink, line: Glyph, ridges: Ink) -> None:
    columns = np.arange(line.box.left, line.box.right)
    centres = _fit_centre_line(line, ridges)
    offsets = np.arange(-MAX_THICKNESS // 2, MAX_THICKNESS // 2 + 1)[:, None]
    rows = np.clip(np.round(centres).astype(int) + offsets, 0, len(ink) - 1)
    band = ink[rows, columns]

    # The cross-section of the line comes from the columns that no stroke crosses.
    totals = band.sum(axis=0)
    is_clear = totals <= 1.3 * np.percentile(totals, 30)
    bins = np.round(2 * (rows - centres)).astype(int)
    bins -= bins.min()
    sums = np.bincount(bins[:, is_clear].ravel(), band[:, is_clear].ravel(), bins.max() + 1)
    counts = np.bincount(bins[:, is_clear].ravel(), minlength=bins.max() + 1)
    line_ink = (sums / np.maximum(counts, 1))[bins]

    remainder = np.clip((band - 1.1 * line_ink) / np.maximum(1 - 1.1 * line_ink, 0.5), 0, 1)
    # A stroke that continues on both sides of the line gets its ink back.
    thickness = int(np.median((line_ink > 0.15).sum(axis=0)))
    bridged = cv2.morphologyEx(
        remainder, cv2.MORPH_CLOSE, np.ones((thickness + 1 | 1, 1), np.uint8)
    )
    ink[rows, columns] = np.minimum(band, bridged)


def _fit_centre_line(line: Glyph, ridges: Ink) -> Ink:
    """Return the row of the line in each of its columns, from a parabola that ignores outliers."""
    weights = (ridges[line.box.slices] * line.mask) ** 2
    centres = np.arange(line.box.top, line.box.bottom) @ weights / weights.sum(axis=0)
    positions = np.linspace(-1, 1, line.box.width)
    thicknesses = line.mask.sum(axis=0)
    fit_weights = np.where(thicknesses <= np.percentile(thicknesses, 30) + 1, 1, 0.02)
    for _ in range(4):
        fitted = np.polyval(np.polyfit(positions, centres, 2, w=fit_weights), positions)
        fit_weights = 1 / (1 + (2 * (centres - fitted)) ** 2)
    return fitted
