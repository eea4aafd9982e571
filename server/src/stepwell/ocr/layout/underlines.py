"""Separates long horizontal strokes from the letters that touch them."""

import cv2
import numpy as np

from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.glyphs import Glyph, find_glyphs
from stepwell.ocr.layout.nodes import Node, is_bar, is_letter_sized

# Longer than any dash, minus sign or stroke of a Chinese character.
LONG_BAR_WIDTH = int(1.9 * GLYPH_HEIGHT) | 1
MIN_FRAGMENT_AREA = 30


def detach_long_bars(nodes: list[Node]) -> list[Node]:
    return [part for node in nodes for part in _split_node(node)]


def remove_underlines(nodes: list[Node]) -> list[Node]:
    """Drop underlines and answer lines. Fraction bars must have been grouped already."""
    return [node for node in nodes if not (is_bar(node) and _is_underline(node, nodes))]


def _split_node(node: Node) -> list[Node]:
    if not isinstance(node, Glyph) or node.box.width < LONG_BAR_WIDTH or is_bar(node):
        return [node]
    kernel = np.ones((1, LONG_BAR_WIDTH), np.uint8)
    core = cv2.morphologyEx(node.mask.astype(np.uint8), cv2.MORPH_OPEN, kernel, borderValue=0)
    bar_mask = node.mask & (cv2.dilate(core, np.ones((3, LONG_BAR_WIDTH), np.uint8)) > 0)
    bars = find_glyphs(bar_mask, MIN_FRAGMENT_AREA, node.box.left, node.box.top)
    # A descender keeps the part of the bar that it runs into, or y would become v.
    remainder = (node.mask & ~bar_mask).astype(np.uint8)
    extended = cv2.dilate(remainder, np.ones((7, 1), np.uint8)) > 0
    letters = find_glyphs(node.mask & extended, MIN_FRAGMENT_AREA, node.box.left, node.box.top)
    return [*bars, *filter(is_letter_sized, letters)]


def _is_underline(bar: Node, nodes: list[Node]) -> bool:
    if bar.box.width >= LONG_BAR_WIDTH:
        return True
    letters_above = [
        node
        for node in nodes
        if bar.box.left < node.box.centre_x < bar.box.right
        and 0 <= bar.box.top - node.box.bottom < 0.3 * GLYPH_HEIGHT
        and is_letter_sized(node)
    ]
    # A bar under one glyph is part of that glyph, as in ≤.
    return len(letters_above) > 1 and bar.box.width > 1.2 * GLYPH_HEIGHT
