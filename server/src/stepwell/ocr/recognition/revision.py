"""Corrects the layout of a row once a first reading tells what its glyphs are."""

import re
from dataclasses import replace

import numpy as np

from stepwell.ocr.characters import HAN, CharactersByGlyph, is_han, join_text
from stepwell.ocr.glyphs import Glyph, find_glyphs, merge_glyphs
from stepwell.ocr.layout.exponents import group_exponents, split_touching_exponent
from stepwell.ocr.layout.nodes import Group, Node, Structure, iterate_glyphs

# A base, and its exponent unless the recogniser skipped it. Capitals, r, v and w overhang anyway.
BASE_WITH_EXPONENT = rf"[^{HAN}%][\d°*'\"”?>nxmkab]|[^{HAN}%A-Zrvw]|\d[A-Za-z×]\d?"
IMPOSSIBLE_POWER = rf"[{HAN}%]|[(,.:≠±]\^|\^[÷=<>/o°。、,.·'\"]|\^.*="


def revise_row(row: list[Node], by_glyph: CharactersByGlyph) -> list[Node]:
    """Return a list equal to `row` if nothing needs correcting."""
    nodes = [part for node in row for part in _revise_node(node, by_glyph)]
    if len(nodes) > len(row):
        nodes = group_exponents([part for node in nodes for part in _flatten_exponent(node)])
    revised: list[Node] = []
    for node in nodes:
        power = f"{_get_text(revised[-1:], by_glyph)}^{_get_text([node], by_glyph)}"
        revised += _flatten_exponent(node) if re.search(IMPOSSIBLE_POWER, power) else [node]
    return revised


def _revise_node(node: Node, by_glyph: CharactersByGlyph) -> list[Node]:
    if isinstance(node, Glyph):
        return [*_split_glyph(node, _get_text([node], by_glyph))]
    parts = tuple(revise_row(part, by_glyph) for part in node.parts)
    return [node if parts == node.parts else replace(node, parts=parts)]


def _split_glyph(glyph: Glyph, text: str) -> list[Glyph]:
    if re.fullmatch(rf"[{HAN}][a-zA-Z\dα]|[a-zA-Z\dα][{HAN}]", text):
        return _detach_han_character(glyph, is_han_first=is_han(text[0]))
    if re.fullmatch(BASE_WITH_EXPONENT, text):
        is_one_letter = len(text) == 1 and not text.isdigit()
        return split_touching_exponent(glyph, max_base_aspect=1.1 if is_one_letter else 0.85)
    return [glyph]


def _detach_han_character(glyph: Glyph, is_han_first: bool) -> list[Glyph]:
    """Cut a letter from the Chinese character that it touches, near the edge of its square."""
    height, width = glyph.mask.shape
    if width < 1.25 * height:
        return [glyph]
    edge = height if is_han_first else width - height
    columns = range(edge - height // 10, edge + height // 10 + 1)
    cut = min(columns, key=lambda column: np.count_nonzero(glyph.mask[:, column]))
    is_left = np.arange(width) < cut
    return [
        merge_glyphs(find_glyphs(glyph.mask & side, 1, glyph.box.left, glyph.box.top))
        for side in (is_left, ~is_left)
    ]


def _flatten_exponent(node: Node) -> list[Node]:
    if isinstance(node, Group) and node.structure is Structure.EXPONENT:
        return node.parts[0]
    return [node]


def _get_text(nodes: list[Node], by_glyph: CharactersByGlyph) -> str:
    return "".join(join_text(by_glyph[glyph]) for glyph in iterate_glyphs(nodes))
