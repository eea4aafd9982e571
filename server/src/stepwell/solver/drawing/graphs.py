"""Builds graph specs: a window around the points of interest, with curves split at asymptotes."""

import math
from collections.abc import Callable, Iterable, Sequence
from functools import reduce
from itertools import pairwise
from typing import SupportsFloat, TypeAlias

from stepwell.solver import tree
from stepwell.solver.drawing.builders import prepare_visual
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.linear_text import format_label
from stepwell.solver.solution import Phrase, VisualBuilder
from stepwell.solver.tree import Node
from stepwell.visuals import (
    MAX_COORDINATE,
    MAX_LABEL_LENGTH,
    GraphPoint,
    GraphSpec,
    PolynomialCurve,
    Range,
    SampledCurve,
    Tone,
)

MARGIN_RATIO = 0.35
MIN_MARGIN = 1.0
BRANCH_SEGMENT_COUNT = 24
SIGNIFICANT_DIGITS = 5
# A branch stops short of its ends, where it may be undefined, by this fraction of its width.
END_OFFSET = 1e-6
CURVE_TONES: tuple[Tone, Tone] = ("green", "blue")

Curve: TypeAlias = PolynomialCurve | SampledCurve
Branch: TypeAlias = list[tuple[float, float]]


def round_coordinate(value: SupportsFloat) -> float:
    return float(f"{float(value):.{SIGNIFICANT_DIGITS}g}")


def fit_label(node: Node) -> str | None:
    label = format_label(node)
    return label if len(label) <= MAX_LABEL_LENGTH else None


def build_range(values: Iterable[SupportsFloat]) -> Range:
    """Return a range that has `values` inside it, with a margin."""
    numbers = [float(value) for value in values]
    margin = max(MIN_MARGIN, MARGIN_RATIO * (max(numbers) - min(numbers)))
    return Range(min=math.floor(min(numbers) - margin), max=math.ceil(max(numbers) + margin))


def mark_point(x: Node, y: Node, *, highlighted: bool = True) -> GraphPoint:
    position = round_coordinate(evaluate_constant(x)), round_coordinate(evaluate_constant(y))
    return GraphPoint(
        position=position, label=fit_label(tree.Point((x, y))), highlighted=highlighted
    )


def evaluate_polynomial(coefficients: Iterable[SupportsFloat], x: float) -> float:
    return reduce(lambda total, coefficient: total * x + float(coefficient), coefficients, 0.0)


def sample_branches(
    function: Callable[[float], SupportsFloat | None], x_range: Range, breaks: Iterable[float]
) -> list[Branch]:
    """Sample `function`, which returns None where it is undefined, between each pair of breaks."""
    inner_breaks = sorted(value for value in set(breaks) if x_range.min < value < x_range.max)
    branches = (
        [
            (round_coordinate(x), round_coordinate(y))
            for x in list_abscissas(start, end)
            if (y := function(x)) is not None and abs(float(y)) < MAX_COORDINATE
        ]
        for start, end in pairwise([x_range.min, *inner_breaks, x_range.max])
    )
    return [branch for branch in branches if len(branch) > 1]


def list_abscissas(start: float, end: float) -> list[float]:
    """Cosine spacing puts more points near the ends, where a branch is steepest."""
    middle, radius = (start + end) / 2, (end - start) * (0.5 - END_OFFSET)
    angles = (math.pi * index / BRANCH_SEGMENT_COUNT for index in range(BRANCH_SEGMENT_COUNT + 1))
    return [middle - radius * math.cos(angle) for angle in angles]


def draw_graph(
    curves: dict[Node, Curve],
    points: list[GraphPoint],
    window: tuple[Range, Range],
    axes: Sequence[tree.Variable],
    guides: Sequence[Curve] = (),
) -> VisualBuilder:
    """Draw `curves`, which are keyed by their equations, over unnamed `guides`."""
    arguments = {
        "curves": tuple(map(format_label, curves)),
        "points": tuple(point.label for point in points if point.label),
    }
    alt = Phrase(f"equations.graph_alt{'_with_points' if arguments['points'] else ''}", arguments)
    return prepare_visual(
        lambda translate: GraphSpec(
            alt=translate(alt),
            x_range=window[0],
            y_range=window[1],
            x_label=axes[0].name,
            y_label=axes[1].name,
            curves=[*guides, *curves.values()],
            points=points,
        )
    )
