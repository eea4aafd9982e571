"""Finds radical signs and what they enclose."""

import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT, Box
from stepwell.ocr.glyphs import Glyph, find_glyphs
from stepwell.ocr.layout.nodes import Group, Node, Structure, compute_bounds, is_letter_sized

MIN_SIGN_SIZE = 0.85 * GLYPH_HEIGHT
MIN_SECTION_WIDTH = 0.35 * GLYPH_HEIGHT
MIN_INDEX_HEIGHT = 0.3 * GLYPH_HEIGHT
MIN_FRAGMENT_AREA = 25


def group_radicals(glyphs: list[Glyph]) -> list[Node]:
    nodes: list[Node] = list(glyphs)
    for glyph in sorted(glyphs, key=lambda glyph: glyph.box.width):
        bar_start = _find_bar_start(glyph)
        if bar_start is None or glyph not in nodes:
            continue
        sign = glyph.box
        others = [node for node in nodes if node is not glyph]
        radicand_area = Box(sign.left + bar_start - 2, sign.top, sign.right, sign.bottom)
        radicand = [node for node in others if _contains_centre(radicand_area, node)]
        radicand += _detach_radicand(glyph, bar_start)
        # A y that touches its exponent has the outline of a radical with an empty lower half.
        lower_limit = sign.top + 0.6 * sign.height
        if not any(is_letter_sized(node) and node.box.bottom > lower_limit for node in radicand):
            continue
        index_area = Box(sign.left, sign.top - 4, radicand_area.left, int(sign.centre_y))
        index = [node for node in others if _contains_centre(index_area, node)]
        nodes = [node for node in others if node not in radicand and node not in index]
        if index and compute_bounds(index).height < MIN_INDEX_HEIGHT:
            index = []
        box = compute_bounds([glyph, *radicand])
        nodes.append(Group(Structure.RADICAL, box, box.centre_y, (index, radicand)))
    return nodes


def _find_bar_start(glyph: Glyph) -> int | None:
    """Return the column at which the tick of a radical sign meets its bar, or None."""
    height, width = glyph.mask.shape
    if min(height, width) < MIN_SIGN_SIZE:
        return None
    tops = glyph.mask.argmax(axis=0)
    bottoms = height - glyph.mask[::-1].argmax(axis=0)
    is_level = tops <= 3 + 0.035 * width
    bar_start = int(is_level.argmax())
    if min(bar_start, width - bar_start) < MIN_SECTION_WIDTH or is_level[bar_start:].mean() < 0.85:
        return None
    vertex = int(bottoms[:bar_start].argmax())
    has_tick = (
        bottoms[vertex] > 0.85 * height
        and tops[: vertex + 1].min() > 0.3 * height
        and bottoms[0] < bottoms[vertex] - 0.15 * height
        and bar_start - vertex > 0.2 * GLYPH_HEIGHT
        and bottoms[bar_start - 1] < 0.7 * height
    )
    return bar_start if has_tick else None


def _detach_radicand(sign: Glyph, bar_start: int) -> list[Glyph]:
    """Return the glyphs that touch the bar of `sign` and so belong to its component."""
    first_column = bar_start + 3
    mask = sign.mask[:, first_column:]
    rows = np.arange(len(mask))[:, None]
    tops = mask.argmax(axis=0)
    thicknesses = (~mask & (rows > tops)).argmax(axis=0) - tops
    below_bar = mask & (rows > tops + np.percentile(np.abs(thicknesses), 25))
    return find_glyphs(below_bar, MIN_FRAGMENT_AREA, sign.box.left + first_column, sign.box.top)


def _contains_centre(area: Box, node: Node) -> bool:
    box = node.box
    return area.left <= box.centre_x < area.right and area.top <= box.centre_y < area.bottom
