"""Classifies the symbols that are told apart more reliably by shape than by the recogniser."""

import cv2
import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.glyphs import Glyph, find_glyphs
from stepwell.ocr.layout.nodes import Node, is_bar

MIN_OPERATOR_WIDTH = 0.25 * GLYPH_HEIGHT
# Keys list the components of a glyph from top to bottom.
OPERATORS = {
    ("-",): "-",
    ("+",): "+",
    ("<",): "<",
    (">",): ">",
    ("-", "-"): "=",
    (".", "-", "."): "÷",
    ("<", "-"): "≤",
    (">", "-"): "≥",
}


def classify_operator(node: Node) -> str | None:
    if not isinstance(node, Glyph) or node.box.width < MIN_OPERATOR_WIDTH:
        return None
    components = sorted(find_glyphs(node.mask, min_area=1), key=lambda part: part.box.centre_y)
    return OPERATORS.get(tuple(_classify_component(part, node.box.width) for part in components))


def is_ring(glyph: Glyph) -> bool:
    """Return whether `glyph` is a circle. The digit 0 is narrower."""
    height, width = glyph.mask.shape
    if width < 0.82 * height or glyph.mask[height // 2, width // 2]:
        return False
    mask = glyph.mask.astype(np.uint8)
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return bool(cv2.contourArea(contours[0]) > 0.72 * (width - 1) * (height - 1))


def classify_comma(glyph: Glyph) -> str | None:
    """Return "、" for a stroke that falls to the right, "," for an upright one, or else None."""
    if min(glyph.mask.shape) < 3 or len(find_glyphs(glyph.mask, min_area=1)) > 1:
        return None
    rows, columns = np.nonzero(glyph.mask)
    if np.corrcoef(rows, columns)[0, 1] > 0.4:
        return "、"
    return "," if glyph.box.height > 1.15 * glyph.box.width else None


def has_accent(glyph: Glyph) -> bool:
    """Return whether a blank row parts the top of `glyph` from the rest."""
    return not glyph.mask[: glyph.box.height // 3].any(axis=1).all()


def is_angle_sign(glyph: Glyph) -> bool:
    """Return whether `glyph` is ∠: a full base, and an upper third with ink only on the right."""
    height, width = glyph.mask.shape
    has_base = glyph.mask[-max(2, height // 6) :].any(axis=0).mean() > 0.9
    return bool(has_base and not glyph.mask[: height // 3, : width // 3].any())


def is_letter_x(glyph: Glyph) -> bool:
    """Return whether `glyph` has a narrow, central waist and reaches all four corners."""
    height, width = glyph.mask.shape
    middle_rows = glyph.mask[int(0.42 * height) : int(0.58 * height) + 1]
    has_waist = any(
        row.any() and not row[: round(0.2 * width)].any() and not row[round(0.78 * width) :].any()
        for row in middle_rows
    )
    if not has_waist or not 0.8 < width / height < 1.6:
        return False
    row_count, column_count = max(1, height // 3), max(1, int(0.3 * width))
    return all(
        glyph.mask[::row_step, ::column_step][:row_count, :column_count].any()
        for row_step in (1, -1)
        for column_step in (1, -1)
    )


def is_vertical_stroke(glyph: Glyph) -> bool:
    """Return whether `glyph` is one straight stroke without a flag or serifs."""
    height, width = glyph.mask.shape
    if height < 4 * width or not glyph.mask.any(axis=1).all():
        return False
    rows, columns = np.nonzero(glyph.mask)
    offsets = columns - np.polyval(np.polyfit(rows, columns, 1), rows)
    return bool(np.ptp(offsets) < glyph.area / height + 2)


def _classify_component(component: Glyph, glyph_width: int) -> str:
    if max(component.box.width, component.box.height) < 0.6 * glyph_width:
        return "."
    if is_bar(component):
        return "-"
    if _is_cross(component):
        return "+"
    return _classify_chevron(component)


def _is_cross(glyph: Glyph) -> bool:
    height, width = glyph.mask.shape
    if not 0.8 < width / height < 1.25:
        return False
    rows, columns = np.nonzero(glyph.mask)
    row_offsets, column_offsets = (rows + 0.5) / height - 0.5, (columns + 0.5) / width - 0.5
    is_on_axis = np.minimum(np.abs(row_offsets), np.abs(column_offsets)) < 0.17
    # Blur can join the dots of ÷ to its bar, but leaves a neck in the stem.
    stem_widths = glyph.mask[: height // 2].sum(axis=1)
    neck_depth = np.max(np.maximum.accumulate(stem_widths) - stem_widths, initial=0)
    return bool(is_on_axis.mean() > 0.97 and neck_depth <= 1)


def _classify_chevron(glyph: Glyph) -> str:
    """Return "<" or ">" if the ink follows two straight arms, or else an empty string."""
    height, width = glyph.mask.shape
    if not 0.75 < width / height < 2:
        return ""
    rows, columns = np.nonzero(glyph.mask)
    spread = np.abs(2 * (rows + 0.5) / height - 1)
    correlation = np.corrcoef(columns, spread)[0, 1] if min(height, width) > 4 else 0
    if abs(correlation) < 0.86:
        return ""
    return "<" if correlation > 0 else ">"
