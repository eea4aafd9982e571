"""The layout tree."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, replace
from enum import Enum, auto

from stepwell.ocr.geometry import GLYPH_HEIGHT, Box, merge_boxes
from stepwell.ocr.glyphs import Glyph

MIN_LETTER_HEIGHT = 0.4 * GLYPH_HEIGHT


class Structure(Enum):
    FRACTION = auto()  # parts: numerator, denominator
    RADICAL = auto()  # parts: index (empty for a square root), radicand
    EXPONENT = auto()  # parts: the exponent
    SYSTEM = auto()  # parts: one per equation


@dataclass(frozen=True, eq=False)
class Group:
    """`axis_y` is the height at which the group lines up with the middle of its row."""

    structure: Structure
    box: Box
    axis_y: float
    parts: tuple[list["Node"], ...]


Node = Glyph | Group


def get_axis_y(node: Node) -> float:
    return node.axis_y if isinstance(node, Group) else node.box.centre_y


def compute_bounds(nodes: Iterable[Node]) -> Box:
    return merge_boxes(node.box for node in nodes)


def map_parts(node: Node, transform: Callable[[list[Node]], list[Node]]) -> Node:
    if isinstance(node, Glyph):
        return node
    return replace(node, parts=tuple(map(transform, node.parts)))


def iterate_glyphs(nodes: Iterable[Node]) -> Iterator[Glyph]:
    for node in nodes:
        if isinstance(node, Glyph):
            yield node
        else:
            for part in node.parts:
                yield from iterate_glyphs(part)


def is_bar(node: Node) -> bool:
    """Return whether `node` is a single horizontal stroke."""
    if not isinstance(node, Glyph):
        return False
    thickness = node.area / node.box.width
    return (
        node.box.width >= 2 * node.box.height
        and thickness <= 0.25 * GLYPH_HEIGHT
        and node.box.height <= thickness + 3 + 0.06 * node.box.width
    )


def is_letter_sized(node: Node) -> bool:
    """Return False for dots, commas and bars, whose position says little about their row."""
    return node.box.height >= MIN_LETTER_HEIGHT and not is_bar(node)
