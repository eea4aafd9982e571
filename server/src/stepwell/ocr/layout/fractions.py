"""Finds stacked fractions."""

from statistics import median

import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT, Box
from stepwell.ocr.glyphs import Glyph, find_glyphs
from stepwell.ocr.layout.nodes import (
    Group,
    Node,
    Structure,
    compute_bounds,
    is_bar,
    is_letter_sized,
    map_parts,
)

MAX_OVERHANG = 0.25 * GLYPH_HEIGHT
MAX_OPERAND_GAP = 1.15 * GLYPH_HEIGHT
# A minus sign between two lines of text has more space than this above and below it.
MAX_TOTAL_GAP = 1.8 * GLYPH_HEIGHT
MIN_ISOLATION = 0.7 * GLYPH_HEIGHT


def group_fractions(nodes: list[Node]) -> list[Node]:
    """Replace each bar and its operands by a group, innermost fraction first."""
    nodes = [
        part for node in nodes for part in _split_small_fraction(map_parts(node, group_fractions))
    ]
    for bar in sorted(filter(is_bar, nodes), key=lambda bar: bar.box.width):
        if bar in nodes and (fraction := _build_fraction(bar, nodes)):
            members = {bar, *fraction.parts[0], *fraction.parts[1]}
            nodes = [*(node for node in nodes if node not in members), fraction]
    return nodes


def _split_small_fraction(node: Node) -> list[Node]:
    """Cut a fraction in small print whose digits touch the bar, or else return `node` alone."""
    width, height = node.box.width, node.box.height
    is_tall = height > max(1.15 * GLYPH_HEIGHT, 1.8 * width) and width > 0.3 * GLYPH_HEIGHT
    if not isinstance(node, Glyph) or not is_tall:
        return [node]
    is_central = np.abs(np.arange(height) - height / 2) < 0.1 * height
    is_bar_row = (is_central & (node.mask.mean(axis=1) > 0.85))[:, None]
    bars, operands = (
        find_glyphs(node.mask & rows, width // 2, node.box.left, node.box.top)
        for rows in (is_bar_row, ~is_bar_row)
    )
    is_fraction = len(bars) == 1 and len(operands) == 2 and is_bar(bars[0])
    return [*bars, *operands] if is_fraction else [node]


def _build_fraction(bar: Node, nodes: list[Node]) -> Group | None:
    nearby = [
        node
        for node in nodes
        if node is not bar and node.box.measure_horizontal_gap(bar.box) < GLYPH_HEIGHT
    ]
    above = [node for node in nearby if node.box.bottom <= bar.box.bottom + 1]
    below = [node for node in nearby if node.box.top >= bar.box.top - 1]
    numerator, denominator = _find_operand(bar.box, above), _find_operand(bar.box, below)
    if not numerator or not denominator:
        return None
    if not _has_fraction_spacing(compute_bounds(numerator), bar.box, compute_bounds(denominator)):
        return None
    if _is_underlined_word(numerator, bar.box, denominator):
        return None
    box = compute_bounds([bar, *numerator, *denominator])
    return Group(Structure.FRACTION, box, bar.box.centre_y, (numerator, denominator))


def _find_operand(bar: Box, side_nodes: list[Node]) -> list[Node]:
    """Return the nodes on one side of `bar` that form its operand, or an empty list."""
    spanned = [
        node
        for node in side_nodes
        if bar.left - MAX_OVERHANG <= node.box.left
        and node.box.right <= bar.right + MAX_OVERHANG
        and bar.left <= node.box.centre_x <= bar.right
    ]
    operand = _collect_adjacent_nodes(bar, spanned)
    if not any(map(is_letter_sized, operand)):
        return []
    box = compute_bounds(operand)
    is_part_of_text_line = any(
        box.top < node.box.centre_y < box.bottom
        and node.box.measure_horizontal_gap(box) < MIN_ISOLATION
        and is_letter_sized(node)
        for node in side_nodes
        if node not in operand
    )
    is_centred = abs(box.centre_x - bar.centre_x) <= 0.25 * bar.width
    return operand if is_centred and not is_part_of_text_line else []


def _collect_adjacent_nodes(bar: Box, spanned: list[Node]) -> list[Node]:
    """Return the row of `spanned` nearest to `bar`."""
    operand: list[Node] = []
    reach = MAX_OPERAND_GAP
    for node in sorted(spanned, key=lambda node: node.box.measure_vertical_gap(bar)):
        if node.box.measure_vertical_gap(bar) > reach:
            break
        operand.append(node)
        box = compute_bounds(operand)
        reach = box.measure_vertical_gap(bar) + box.height + 1
    return operand


def _has_fraction_spacing(numerator: Box, bar: Box, denominator: Box) -> bool:
    total_gap = denominator.top - numerator.bottom - bar.height
    # The strokes of one Chinese character, such as 量, are closer and lower in total.
    height = denominator.bottom - numerator.top
    is_compact_square = total_gap < 0.25 * GLYPH_HEIGHT and height < 1.7 * bar.width
    min_height = (1.5 if is_compact_square else 1.15) * GLYPH_HEIGHT
    # The top stroke of a character such as 元 is far from the line above it.
    is_top_stroke = (
        denominator.bottom - bar.top < 1.15 * GLYPH_HEIGHT
        and bar.top - numerator.bottom > 0.3 * GLYPH_HEIGHT
        and denominator.width > bar.width
    )
    return total_gap <= MAX_TOTAL_GAP and height >= min_height and not is_top_stroke


def _is_underlined_word(numerator: list[Node], bar: Box, denominator: list[Node]) -> bool:
    gap_above = bar.top - median(node.box.bottom for node in numerator)
    gap_below = compute_bounds(denominator).top - bar.bottom
    return len(numerator) > 2 and gap_above < 0.2 * GLYPH_HEIGHT < gap_below / 2.5
