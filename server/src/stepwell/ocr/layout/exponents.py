"""Finds raised glyphs."""

from statistics import median_high

import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT, Box, Mask
from stepwell.ocr.glyphs import Glyph, find_glyphs, merge_glyphs
from stepwell.ocr.layout.nodes import (
    Group,
    Node,
    Structure,
    compute_bounds,
    is_bar,
    is_letter_sized,
)
from stepwell.ocr.layout.shapes import classify_operator, is_ring

BASELINE_REACH = 4 * GLYPH_HEIGHT
MAX_DESCENT = 0.42 * GLYPH_HEIGHT
MAX_GAP = 0.55 * GLYPH_HEIGHT


def group_exponents(row: list[Node]) -> list[Node]:
    """Replace each raised sequence in `row`, sorted from left to right, by a group."""
    result: list[Node] = []
    index = 0
    while index < len(row):
        exponent = _take_exponent(result[-1], row[index:], row) if result else []
        if exponent:
            box = compute_bounds(exponent)
            result.append(Group(Structure.EXPONENT, box, box.centre_y, (exponent,)))
        else:
            result.append(row[index])
        index += max(1, len(exponent))
    return result


def split_touching_exponent(glyph: Glyph, max_base_aspect: float) -> list[Glyph]:
    """Return the base and the raised part of a glyph shaped like a step, or else `glyph` alone.

    `max_base_aspect` is the greatest ratio of width to height that the base has on its own.
    """
    height, width = glyph.mask.shape
    if not _has_overhang(glyph):
        return [glyph]
    is_right = _find_weakest_cut(glyph)
    left_parts, right_parts = (
        find_glyphs(glyph.mask & side, 1, glyph.box.left, glyph.box.top)
        for side in (~is_right, is_right)
    )
    if not left_parts or not right_parts:
        return [glyph]
    *fragments, raised = sorted(right_parts, key=lambda part: part.area)
    base = merge_glyphs(left_parts + fragments)
    is_step = min(base.box.bottom - raised.box.bottom, raised.box.height) > 0.28 * height
    exceeds_base = width > max_base_aspect * height or base.box.top - raised.box.top > 0.12 * height
    return [base, raised] if is_step and exceeds_base else [glyph]


def _has_overhang(glyph: Glyph) -> bool:
    """Return whether the top of `glyph` reaches well to the right of its bottom."""
    height, width = glyph.mask.shape
    if width < 0.7 * height or height < 0.7 * GLYPH_HEIGHT:
        return False
    base_right = int(np.flatnonzero(glyph.mask[int(0.72 * height) :].any(axis=0))[-1]) + 1
    top_right_corner = glyph.mask[: height // 10 + 1, (base_right + width) // 2 :]
    return width - base_right >= 0.25 * height and bool(top_right_corner.any())


def _find_weakest_cut(glyph: Glyph) -> Mask:
    """Return the area to the right of the straight cut that crosses the least ink."""
    height, width = glyph.mask.shape
    rows, columns = np.indices(glyph.mask.shape)
    cuts = (
        columns - slant * (rows - 0.5 * height) - column
        for slant in (0, 0.3, 0.6)
        for column in range(
            int(max(0.42 * width, width - 0.65 * height)), int(width - 0.2 * height)
        )
    )
    offsets = min(cuts, key=lambda offsets: np.count_nonzero(glyph.mask & (np.abs(offsets) < 1)))
    return np.asarray(offsets >= 0)


def _take_exponent(base: Node, following: list[Node], row: list[Node]) -> list[Node]:
    """Return the prefix of `following` that is the exponent of `base`."""
    if not _can_be_base(base) or following[0].box.left - base.box.right > MAX_GAP:
        return []
    if _is_raised_fraction(following[0], base.box):
        return following[:1]
    has_sign = is_bar(following[0]) and len(following) > 1
    exponent = following[: 1 + has_sign]
    first = exponent[-1].box
    if not _is_raised(first, base.box, row) or _is_raised_punctuation(exponent[-1]):
        return []
    if classify_operator(exponent[-1]) or not first.top < exponent[0].box.centre_y < first.bottom:
        return []
    for node in following[len(exponent) :]:
        is_level = (
            node.box.centre_y < first.centre_y + 0.2 * GLYPH_HEIGHT
            and node.box.bottom < first.bottom + 0.27 * GLYPH_HEIGHT
        )
        is_fragment = node.box.bottom <= first.bottom + 2 and not classify_operator(node)
        if not (is_level or is_fragment) or node.box.left - exponent[-1].box.right > MAX_GAP:
            break
        exponent.append(node)
    while exponent and classify_operator(exponent[-1]):
        exponent.pop()
    return exponent


def _can_be_base(node: Node) -> bool:
    if isinstance(node, Group):
        return node.structure is Structure.RADICAL
    return is_letter_sized(node) and classify_operator(node) is None


def _is_raised(box: Box, base: Box, row: list[Node]) -> bool:
    # The base may have a descender, so its neighbours locate the baseline.
    bottoms = [
        node.box.bottom
        for node in row
        if node.box not in (base, box)
        and node.box.measure_horizontal_gap(base) < BASELINE_REACH
        and abs(node.box.bottom - base.bottom) < MAX_DESCENT
        and is_letter_sized(node)
    ]
    elevation = min(base.bottom, median_high(bottoms or [base.bottom])) - box.bottom
    is_full_size = box.height > 0.9 * GLYPH_HEIGHT
    return (
        elevation >= 0.22 * GLYPH_HEIGHT
        and elevation + box.height / 2 >= 0.52 * GLYPH_HEIGHT
        and base.bottom - box.bottom >= (0.6 if is_full_size else 0.45) * box.height
        and box.top < base.top + 0.15 * GLYPH_HEIGHT
    )


def _is_raised_fraction(node: Node, base: Box) -> bool:
    return (
        isinstance(node, Group)
        and node.structure is Structure.FRACTION
        and node.box.bottom < base.bottom
        and node.axis_y < base.centre_y - 0.25 * GLYPH_HEIGHT
    )


def _is_raised_punctuation(node: Node) -> bool:
    """Return whether `node` is a quotation mark, an apostrophe or a degree sign."""
    if not isinstance(node, Glyph):
        return False
    is_comma_shaped = node.box.width < 0.7 * node.box.height and node.area > 0.5 * node.mask.size
    min_height = (0.5 if is_comma_shaped else 0.3) * GLYPH_HEIGHT
    return node.box.height < min_height or is_ring(node)
