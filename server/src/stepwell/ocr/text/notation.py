"""Writes a row of the layout in linear notation: x^2, (x+1)/3, sqrt(2)."""

import re

from stepwell.ocr.characters import Character, CharactersByGlyph, build_characters, join_text
from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.layout.nodes import Group, Node, Structure
from stepwell.ocr.text.homoglyphs import resolve_homoglyphs
from stepwell.ocr.text.patterns import PLACEHOLDERS
from stepwell.ocr.text.punctuation import close_label_bracket
from stepwell.ocr.text.spacing import insert_spaces
from stepwell.ocr.text.subscripts import insert_subscript_marks

ATOM = r"(?:[\d.]+|[^\W\d])"
FACTOR = rf"(?:{ATOM}|(?:sqrt|cbrt)?\([^()]*\))(?:\^{ATOM})?"
PRODUCT = rf"(?>{FACTOR})+"
ROOT_NAMES = {"": "sqrt", "2": "sqrt", "3": "cbrt"}


def write_row(nodes: list[Node], by_glyph: CharactersByGlyph) -> list[Character]:
    line, groups = _build_line(nodes, by_glyph)
    line = insert_subscript_marks(line)
    resolve_homoglyphs(line)
    line = insert_spaces(close_label_bracket(line))
    text = join_text(line)
    result = []
    for index, character in enumerate(line):
        if group := groups.get(character):
            parts = [write_row(part, by_glyph) for part in group.parts]
            result += _write_group(group.structure, parts, text[:index], text[index + 1 :])
        else:
            result.append(character)
    return result


def _build_line(
    nodes: list[Node], by_glyph: CharactersByGlyph
) -> tuple[list[Character], dict[Character, Group]]:
    """Return the characters of `nodes` with one placeholder per group, and those groups."""
    line: list[Character] = []
    groups = {}
    for previous, node in zip([None, *nodes], nodes, strict=False):
        if isinstance(node, Group):
            characters = build_characters(PLACEHOLDERS[node.structure])
            groups[characters[0]] = node
        else:
            characters = by_glyph[node]
        # A strip has a fixed gap beside each group, so the real gap comes from the page.
        if characters and previous and Group in (type(node), type(previous)):
            characters[0].gap_before = (node.box.left - previous.box.right) / GLYPH_HEIGHT
            characters[0].follows_space = False
        line += characters
    return line, groups


def _write_group(
    structure: Structure, parts: list[list[Character]], text_before: str, text_after: str
) -> list[Character]:
    match structure:
        case Structure.EXPONENT:
            is_percent_ring = text_after.startswith("%")
            return [] if is_percent_ring else _write_exponent(parts[0])
        case Structure.RADICAL:
            return _write_radical(*parts)
        case Structure.FRACTION:
            return _write_fraction(parts[0], parts[1], text_before, text_after)
        case Structure.SYSTEM:
            return [item for part in parts for item in (*build_characters("\n"), *part)][1:]


def _write_exponent(exponent: list[Character]) -> list[Character]:
    if re.fullmatch("[o°。]", join_text(exponent)):
        return [Character({"°": exponent[0].confidence})]
    return [*build_characters("^"), *_bracket_unless(ATOM, exponent)] if exponent else []


def _write_radical(index: list[Character], radicand: list[Character]) -> list[Character]:
    if name := ROOT_NAMES.get(join_text(index)):
        confidence = min((character.confidence for character in index), default=1.0)
        return [*(Character({letter: confidence}) for letter in name), *_add_brackets(radicand)]
    power = _add_brackets([*build_characters("1/"), *_bracket_unless(ATOM, index)])
    return [*_add_brackets(radicand), *build_characters("^"), *power]


def _write_fraction(
    numerator: list[Character], denominator: list[Character], text_before: str, text_after: str
) -> list[Character]:
    is_derivative = re.fullmatch(
        "d[a-z]?/d[a-z]", f"{join_text(numerator)}/{join_text(denominator)}"
    )
    fraction = [
        *_bracket_unless(PRODUCT, numerator),
        *build_characters("/"),
        *_bracket_unless(PRODUCT if is_derivative else FACTOR, denominator),
    ]
    if re.search(r"\d$", text_before) and re.fullmatch(r"\d+/\d+", join_text(fraction)):
        return [*build_characters(" "), *fraction]
    operand = rf"[A-Za-z\dπθ{''.join(PLACEHOLDERS.values())}]"
    is_factor = re.search(rf"(?:{operand}|[)/])$", text_before) or re.match(
        rf"{operand}|\(", text_after
    )
    return _add_brackets(fraction) if is_factor else fraction


def _bracket_unless(pattern: str, characters: list[Character]) -> list[Character]:
    return characters if re.fullmatch(pattern, join_text(characters)) else _add_brackets(characters)


def _add_brackets(characters: list[Character]) -> list[Character]:
    return [*build_characters("("), *characters, *build_characters(")")]
