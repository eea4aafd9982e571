"""Runs the layout stages in order."""

from dataclasses import dataclass
from itertools import pairwise
from statistics import median

from stepwell.ocr.geometry import GLYPH_HEIGHT, Mask
from stepwell.ocr.glyphs import Glyph
from stepwell.ocr.layout.exponents import group_exponents
from stepwell.ocr.layout.fractions import group_fractions
from stepwell.ocr.layout.nodes import Node, get_axis_y, is_letter_sized, iterate_glyphs, map_parts
from stepwell.ocr.layout.radicals import group_radicals
from stepwell.ocr.layout.rows import (
    group_rows,
    group_systems,
    is_tall_delimiter,
    merge_stacked_glyphs,
    split_columns,
)
from stepwell.ocr.layout.segmentation import segment_glyphs
from stepwell.ocr.layout.underlines import detach_long_bars, remove_underlines
from stepwell.ocr.page.normalisation import Page

# More than a dense page of text holds; such an image shows a texture.
MAX_GLYPH_COUNT = 5000
MIN_FIGURE_SIZE = 2.6 * GLYPH_HEIGHT
MIN_LINE_PITCH = 1.2 * GLYPH_HEIGHT
MAX_CUT_GLYPH_RATIO = 0.5


@dataclass(frozen=True)
class Segment:
    """A row of text, or the part of one between wide gaps."""

    nodes: list[Node]
    row_index: int


@dataclass(frozen=True)
class Layout:
    """`is_doubtful` is set by a figure, or by stacked notation that no group accounts for."""

    segments: list[Segment]
    is_doubtful: bool


def analyse_layout(page: Page) -> Layout:
    glyphs = segment_glyphs(page.ink)
    if len(glyphs) > MAX_GLYPH_COUNT:
        return Layout(segments=[], is_doubtful=True)
    nodes = group_radicals(glyphs)
    drawings = [
        node for node in nodes if isinstance(node, Glyph) and _is_drawing(node, page.border)
    ]
    nodes = detach_long_bars([node for node in nodes if node not in drawings])
    rows = group_rows(group_systems(remove_underlines(group_fractions(nodes))))
    whole_rows = [row for row in rows if not _is_cut_row(row, page.border)]
    has_figure = any(not drawing.overlaps_mask(page.border) for drawing in drawings)
    return Layout(
        segments=[
            Segment(_arrange_row(column), row_index)
            for row_index, row in enumerate(whole_rows or rows)
            for column in split_columns(row)
        ],
        is_doubtful=has_figure
        or _has_interleaved_rows(whole_rows)
        or any(map(_has_matrix, whole_rows)),
    )


def _is_drawing(glyph: Glyph, border: Mask) -> bool:
    """Return whether `glyph` is a figure, a frame or the edge of the paper."""
    is_wide = glyph.box.width >= MIN_FIGURE_SIZE
    return glyph.box.height >= MIN_FIGURE_SIZE and (is_wide or glyph.overlaps_mask(border))


def _is_cut_row(row: list[Node], border: Mask) -> bool:
    glyphs = [
        glyph
        for glyph in iterate_glyphs(row)
        if is_letter_sized(glyph) or glyph.overlaps_mask(border)
    ]
    return sum(glyph.overlaps_mask(border) for glyph in glyphs) > MAX_CUT_GLYPH_RATIO * len(glyphs)


def _has_interleaved_rows(rows: list[list[Node]]) -> bool:
    axes = [median(map(get_axis_y, row)) for row in rows]
    return any(lower - upper < MIN_LINE_PITCH for upper, lower in pairwise(axes))


def _has_matrix(row: list[Node]) -> bool:
    """Return whether `row` has a tall bracket and no group that would explain its height."""
    return any(map(is_tall_delimiter, row)) and all(isinstance(node, Glyph) for node in row)


def _arrange_row(row: list[Node]) -> list[Node]:
    return [map_parts(node, _arrange_row) for node in group_exponents(merge_stacked_glyphs(row))]
