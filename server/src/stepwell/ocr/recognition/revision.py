"""Corrects the exponents of a row once its first reading tells letters from Chinese strokes."""

import re
from dataclasses import replace

from stepwell.ocr.characters import HAN, CharactersByGlyph, join_text
from stepwell.ocr.glyphs import Glyph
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
        text = _get_text([node], by_glyph)
        if not re.fullmatch(BASE_WITH_EXPONENT, text):
            return [node]
        return [*split_touching_exponent(node, max_base_aspect=0.88 if text[0].isdigit() else 1.1)]
    parts = tuple(revise_row(part, by_glyph) for part in node.parts)
    return [node if parts == node.parts else replace(node, parts=parts)]


def _flatten_exponent(node: Node) -> list[Node]:
    if isinstance(node, Group) and node.structure is Structure.EXPONENT:
        return node.parts[0]
    return [node]


def _get_text(nodes: list[Node], by_glyph: CharactersByGlyph) -> str:
    return "".join(join_text(by_glyph[glyph]) for glyph in iterate_glyphs(nodes))
