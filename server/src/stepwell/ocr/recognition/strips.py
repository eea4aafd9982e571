"""Typesets a row again on one baseline.

The recogniser reads only plain lines, and reads an isolated glyph badly. In a strip, exponents
and the parts of fractions and radicals stand in reading order at full size, with context.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

import cv2
import numpy as np

from stepwell.ocr.characters import Cell
from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink
from stepwell.ocr.glyphs import Glyph, merge_glyphs
from stepwell.ocr.layout.nodes import Group, Node, Structure, compute_bounds, is_letter_sized

STRIP_HEIGHT = 3 * GLYPH_HEIGHT
BASELINE_Y = 2 * GLYPH_HEIGHT
RUN_GAP = 0.4 * GLYPH_HEIGHT
HALO_PIXELS = 3
SCRIPT_SCALE = 1.4
INLINE_FRACTION_HEIGHT = 2 * GLYPH_HEIGHT
MIN_SCALE_SAMPLE_COUNT = 5
TALL_BRACKET_HEIGHT = 1.9 * GLYPH_HEIGHT
MIN_SLOPE_SAMPLE_COUNT = 12


@dataclass(frozen=True)
class Strip:
    ink: Ink
    cells: list[Cell]


@dataclass(frozen=True)
class Run:
    """Adjacent glyphs on the page line y = intercept + slope * x, to be enlarged by `scale`."""

    glyphs: list[Glyph]
    intercept: float
    slope: float
    scale: float


def compose_strip(page_ink: Ink, row: list[Node]) -> Strip:
    patches: list[Ink] = []
    cells: list[Cell] = []
    for run in _iterate_runs(row, _choose_row_scale(row)):
        merged = merge_glyphs(run.glyphs)
        offset_x = sum(patch.shape[1] for patch in patches) + RUN_GAP / 2
        for glyph in run.glyphs:
            left = offset_x + (glyph.box.left - merged.box.left) * run.scale
            cells.append(_build_cell(run, glyph, left, cells[-1].right if cells else 0))
        patches.append(_draw_run(page_ink, run, merged))
    return Strip(np.hstack(patches), cells)


def _choose_row_scale(row: list[Node]) -> float:
    """Return the factor that brings a heading or small print to GLYPH_HEIGHT."""
    intercept, slope = _fit_baseline(row)
    ascents = [
        intercept + slope * node.box.centre_x - node.box.top for node in row if _is_letter(node)
    ]
    if len(ascents) < MIN_SCALE_SAMPLE_COUNT:
        return 1.0
    return GLYPH_HEIGHT / max(float(np.percentile(ascents, 85)), GLYPH_HEIGHT / SCRIPT_SCALE)


def _iterate_runs(row: list[Node], scale: float) -> Iterator[Run]:
    intercept, slope = _fit_baseline(row)
    for is_plain, nodes in groupby(row, key=_is_plain_glyph):
        if is_plain:
            yield Run([node for node in nodes if isinstance(node, Glyph)], intercept, slope, scale)
            continue
        for node in nodes:
            if isinstance(node, Glyph):
                baseline = node.box.bottom - 0.22 * node.box.height
                yield Run([node], baseline, 0, 1.35 * GLYPH_HEIGHT / node.box.height)
            else:
                yield from _iterate_group_runs(node, scale)


def _iterate_group_runs(group: Group, scale: float) -> Iterator[Run]:
    for index, part in enumerate(group.parts):
        is_small_print = {
            Structure.EXPONENT: True,
            Structure.FRACTION: group.box.height < INLINE_FRACTION_HEIGHT,
            Structure.RADICAL: index == 0,
        }.get(group.structure)
        if part:
            enlarged = min(scale * SCRIPT_SCALE, 1.1 * GLYPH_HEIGHT / compute_bounds(part).height)
            yield from _iterate_runs(part, max(scale, enlarged) if is_small_print else scale)


def _is_plain_glyph(node: Node) -> bool:
    is_tall_bracket = node.box.height > max(TALL_BRACKET_HEIGHT, 2.8 * node.box.width)
    return isinstance(node, Glyph) and not is_tall_bracket


def _is_letter(node: Node) -> bool:
    return _is_plain_glyph(node) and is_letter_sized(node)


def _fit_baseline(row: list[Node]) -> tuple[float, float]:
    """Return the intercept and slope of a Theil-Sen fit, which ignores descenders."""
    points = [(node.box.centre_x, float(node.box.bottom)) for node in row if _is_letter(node)]
    points += [
        (node.box.centre_x, node.axis_y + 0.38 * GLYPH_HEIGHT)
        for node in row
        if isinstance(node, Group) and node.structure is not Structure.EXPONENT
    ]
    xs, ys = np.array(points or [(0, row[0].box.bottom)]).T
    slope = 0.0
    if len(xs) >= MIN_SLOPE_SAMPLE_COUNT:
        distances, rises = xs[:, None] - xs, ys[:, None] - ys
        is_distant = distances > np.ptp(xs) / 4
        slope = float(np.median(rises[is_distant] / distances[is_distant]))
    return float(np.percentile(ys - slope * xs, 40)), slope


def _build_cell(run: Run, glyph: Glyph, left_pixels: float, previous_right: float) -> Cell:
    unit = run.scale / GLYPH_HEIGHT
    baseline = run.intercept + run.slope * glyph.box.centre_x
    left = left_pixels / GLYPH_HEIGHT
    return Cell(
        glyph,
        left=left,
        right=left + glyph.box.width * unit,
        bottom=(baseline - glyph.box.bottom) * unit,
        top=(baseline - glyph.box.top) * unit,
        gap_before=left - previous_right,
    )


def _draw_run(page_ink: Ink, run: Run, merged: Glyph) -> Ink:
    """Return the grey ink of `merged` alone, levelled and scaled onto the strip's baseline."""
    kernel = np.ones((2 * HALO_PIXELS - 1,) * 2, np.uint8)
    mask = cv2.dilate(np.pad(merged.mask, HALO_PIXELS).astype(np.uint8), kernel)
    box = merged.box.add_margin(HALO_PIXELS)
    patch = page_ink[box.slices] * mask
    baseline = run.intercept + run.slope * box.left - box.top
    matrix = run.scale * np.array([[1, 0, -HALO_PIXELS], [-run.slope, 1, -baseline]])
    matrix[:, 2] += (RUN_GAP / 2, BASELINE_Y)
    width = round(merged.box.width * run.scale + RUN_GAP)
    return cv2.warpAffine(patch, matrix, (width, STRIP_HEIGHT))
