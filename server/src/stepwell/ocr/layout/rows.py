"""Groups nodes into rows of text, and rows behind a brace into systems."""

from statistics import median

from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.glyphs import Glyph, merge_glyphs
from stepwell.ocr.layout.nodes import (
    Group,
    Node,
    Structure,
    compute_bounds,
    get_axis_y,
    is_letter_sized,
)

MAX_AXIS_DISTANCE = 0.95 * GLYPH_HEIGHT
MAX_MARK_DISTANCE = 2 * GLYPH_HEIGHT
MIN_BRACE_HEIGHT = 2.2 * GLYPH_HEIGHT
MIN_EQUATION_LENGTH = 3
COLUMN_GAP = 3 * GLYPH_HEIGHT
# The axis of a row is measured on this many nearby nodes, so that it follows a curved page.
NEIGHBOUR_COUNT = 5


def group_rows(nodes: list[Node]) -> list[list[Node]]:
    """Return rows from top to bottom, each from left to right. Stray specks are dropped."""
    rows: list[list[Node]] = []
    for node in sorted(filter(is_letter_sized, nodes), key=_get_left):
        distances = [_measure_axis_distance(node, row[-NEIGHBOUR_COUNT:]) for row in rows]
        if distances and min(distances) <= MAX_AXIS_DISTANCE:
            rows[distances.index(min(distances))].append(node)
        else:
            rows.append([node])
    rows.sort(key=lambda row: median(map(get_axis_y, row)))

    complete_rows = [list(row) for row in rows]
    for mark in (node for node in nodes if not is_letter_sized(node)):
        distances = [_measure_mark_distance(mark, row) for row in rows]
        if distances and min(distances) <= MAX_AXIS_DISTANCE:
            complete_rows[distances.index(min(distances))].append(mark)
    return [sorted(row, key=_get_left) for row in complete_rows]


def group_systems(nodes: list[Node]) -> list[Node]:
    for brace in sorted(filter(is_tall_delimiter, nodes), key=lambda node: -node.box.height):
        if brace not in nodes:
            continue
        enclosed = [
            node
            for node in nodes
            if node.box.left > brace.box.centre_x
            and brace.box.top < get_axis_y(node) < brace.box.bottom
        ]
        members = split_columns([brace, *sorted(enclosed, key=_get_left)])[0]
        rows = group_rows(members[1:])
        if sum(len(row) >= MIN_EQUATION_LENGTH for row in rows) > 1:
            box = compute_bounds(members)
            system = Group(Structure.SYSTEM, box, brace.box.centre_y, tuple(rows))
            nodes = [*(node for node in nodes if node not in members), system]
    return nodes


def split_columns(row: list[Node]) -> list[list[Node]]:
    """Split `row`, sorted from left to right, at each gap wider than COLUMN_GAP."""
    columns: list[list[Node]] = []
    right = 0
    for node in row:
        if not columns or node.box.left - right > COLUMN_GAP:
            columns.append([])
        columns[-1].append(node)
        right = max(right, node.box.right)
    return columns


def merge_stacked_glyphs(row: list[Node]) -> list[Node]:
    """Return `row` from left to right, with the components of i, =, ÷ or ≤ as one glyph."""
    merged: list[Node] = []
    for node in sorted(row, key=_get_left):
        previous = merged[-1] if merged else None
        if isinstance(node, Glyph) and isinstance(previous, Glyph):
            overlap = -node.box.measure_horizontal_gap(previous.box)
            if overlap > 0.5 * min(node.box.width, previous.box.width):
                merged[-1] = merge_glyphs([previous, node])
                continue
        merged.append(node)
    return merged


def _get_left(node: Node) -> int:
    return node.box.left


def is_tall_delimiter(node: Node) -> bool:
    box = node.box
    return isinstance(node, Glyph) and box.height >= max(MIN_BRACE_HEIGHT, 2.5 * box.width)


def _measure_axis_distance(node: Node, neighbours: list[Node]) -> float:
    distance = abs(get_axis_y(node) - median(map(get_axis_y, neighbours)))
    last = neighbours[-1]
    is_exponent_of_tall_bracket = (
        is_tall_delimiter(last)
        and last.box.top < node.box.bottom < last.box.bottom
        and node.box.measure_horizontal_gap(last.box) < GLYPH_HEIGHT
    )
    return min(distance, MAX_AXIS_DISTANCE) if is_exponent_of_tall_bracket else distance


def _measure_mark_distance(mark: Node, row: list[Node]) -> float:
    neighbours = [
        node for node in row if node.box.measure_horizontal_gap(mark.box) < MAX_MARK_DISTANCE
    ]
    if not neighbours:
        return float("inf")
    distance = abs(mark.box.centre_y - median(map(get_axis_y, neighbours)))
    is_beside_node = any(node.box.top < mark.box.centre_y < node.box.bottom for node in neighbours)
    return min(distance, MAX_AXIS_DISTANCE) if is_beside_node else distance
