"""To-scale drawings. Each function returns the parts of a GeometrySpec."""

import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field, replace

from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import label_quantity
from stepwell.solver.drawing.builders import draw_within_limits, prepare_visual
from stepwell.solver.drawing.graphs import round_coordinate
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.solution import Phrase, VisualBuilder
from stepwell.visuals import Angle, Circle, GeometryPoint, GeometrySpec, Polygon, Segment, Tone

ORIGIN = (0.0, 0.0)
# Where the height meets the base, as a fraction of the base, when the question leaves it open.
FOOT_POSITION = 0.3


@dataclass(frozen=True)
class Length:
    size: float
    label: str


@dataclass(frozen=True)
class Drawing:
    polygons: list[Polygon] = field(default_factory=list)
    circles: list[Circle] = field(default_factory=list)
    segments: list[Segment] = field(default_factory=list)
    angles: list[Angle] = field(default_factory=list)
    points: list[GeometryPoint] = field(default_factory=list)


def measure_length(quantity: Quantity, label: str | None = None) -> Length:
    return Length(
        round_coordinate(evaluate_constant(quantity.amount)), label or label_quantity(quantity)
    )


def prepare_drawing(draw: Callable[[], Drawing], alt: Phrase) -> VisualBuilder | None:
    return draw_within_limits(
        prepare_visual, lambda translate: GeometrySpec(alt=translate(alt), **vars(draw()))
    )


def draw_rectangle(length: Length, width: Length) -> Drawing:
    vertices = [ORIGIN, (length.size, 0), (length.size, width.size), (0, width.size)]
    return Drawing(
        [Polygon(vertices=vertices, tone="green", side_labels=[length.label, width.label])]
    )


def draw_square(side: Length) -> Drawing:
    return draw_rectangle(side, side)


def draw_with_height(
    base: Length, height: Length, top_xs: Sequence[float], top_label: str = ""
) -> Drawing:
    """Draw a polygon on `base` whose upper vertices are at `top_xs`, from right to left."""
    vertices = [ORIGIN, (base.size, 0), *((x, height.size) for x in top_xs)]
    foot, apex = (top_xs[-1], 0), vertices[-1]
    return Drawing(
        [Polygon(vertices=vertices, tone="green", side_labels=[base.label, "", top_label])],
        segments=[Segment(start=foot, end=apex, label=height.label, dashed=True)],
        angles=[Angle(vertex=foot, start=vertices[1], end=apex, right=True)],
    )


def draw_triangle_with_height(base: Length, height: Length) -> Drawing:
    return draw_with_height(base, height, [base.size * FOOT_POSITION])


def draw_parallelogram(base: Length, height: Length) -> Drawing:
    offset = base.size * FOOT_POSITION
    return draw_with_height(base, height, [base.size + offset, offset])


def draw_trapezium(first_base: Length, second_base: Length, height: Length) -> Drawing:
    top, base = sorted([first_base, second_base], key=lambda length: length.size)
    offset = (base.size - top.size) / 2
    return draw_with_height(base, height, [offset + top.size, offset], top.label)


def draw_triangle(*sides: Length) -> Drawing:
    left, right, base = sorted(sides, key=lambda length: length.size)
    x = (base.size**2 + left.size**2 - right.size**2) / (2 * base.size)
    apex = (x, math.sqrt(abs(left.size**2 - x**2)))
    labels = [base.label, right.label, left.label]
    return Drawing(
        [Polygon(vertices=[ORIGIN, (base.size, 0), apex], tone="green", side_labels=labels)]
    )


def draw_circle_with_radius(radius: Length) -> Drawing:
    segment = Segment(start=ORIGIN, end=(radius.size, 0), label=radius.label)
    return Drawing(
        circles=[Circle(center=ORIGIN, radius=radius.size, tone="green")], segments=[segment]
    )


def draw_circle_with_diameter(diameter: Length) -> Drawing:
    radius = diameter.size / 2
    segment = Segment(start=(-radius, 0), end=(radius, 0), label=diameter.label)
    return Drawing(circles=[Circle(center=ORIGIN, radius=radius, tone="green")], segments=[segment])


def draw_right_triangle(
    base: Length, height: Length, hypotenuse_label: str = "", angle_label: str = ""
) -> Drawing:
    """`angle_label` names the angle between `base` and the hypotenuse."""
    corner, apex = (base.size, 0), (0, height.size)
    labels = [base.label, hypotenuse_label, height.label]
    angles = [Angle(vertex=ORIGIN, start=corner, end=apex, right=True)]
    if angle_label:
        angles.append(Angle(vertex=corner, start=apex, end=ORIGIN, label=angle_label))
    return Drawing([Polygon(vertices=[ORIGIN, corner, apex], side_labels=labels)], angles=angles)


def label_vertices(triangle: Drawing, names: Sequence[str]) -> Drawing:
    """`names` is empty, or has one letter for each vertex in drawing order."""
    points = [
        GeometryPoint(position=triangle.polygons[0].vertices[index], label=name)
        for index, name in enumerate(names)
    ]
    return replace(triangle, points=points)


def add_side_squares(triangle: Drawing, area_labels: Sequence[str]) -> Drawing:
    """Add an outward square to each side of an anticlockwise triangle."""
    vertices = triangle.polygons[0].vertices
    tones: tuple[Tone, ...] = ("green", "yellow", "blue")
    squares = []
    for start, end, label, tone in zip(
        vertices, [*vertices[1:], vertices[0]], area_labels, tones, strict=True
    ):
        dx, dy = end[1] - start[1], start[0] - end[0]
        corners = [start, (start[0] + dx, start[1] + dy), (end[0] + dx, end[1] + dy), end]
        has_whole_side = math.dist(start, end).is_integer()
        squares.append(Polygon(vertices=corners, tone=tone, label=label, unit_grid=has_whole_side))
    return Drawing([*squares, *triangle.polygons], angles=triangle.angles)
