"""The midpoint of two points, and the distance between them."""

import math
import re

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import Working, check_relations, conclude_working
from stepwell.solver.drawing import graphs
from stepwell.solver.drawing.builders import draw_within_limits, prepare_visual
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import require_check
from stepwell.solver.linear_text import format_label
from stepwell.solver.lines.reading import ORIGIN, is_rational_number
from stepwell.solver.question import Question
from stepwell.solver.rounding import ROUNDING_CONCEPTS, extract_rounding
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import (
    Family,
    PassedCheck,
    Phrase,
    Solution,
    SolverStep,
    VisualBuilder,
)
from stepwell.solver.tree import Point
from stepwell.visuals import GraphSpec, SampledCurve

MIDPOINT, DISTANCE = tree.Variable("M"), tree.Variable("d")
TASK_CONCEPTS = frozenset({"midpoint", "distance", "length"})
# Any other word between the points may make one of them the midpoint or a point of a line.
POINT_PAIR = re.compile("(#|origin) ((and|to|from|point) )*(#|origin)")


def solve_segment_question(question: Question) -> Solution | None:
    tasks = question.concepts & TASK_CONCEPTS
    if len(tasks) != 1 or {"distance", "line"} <= question.concepts:
        return None
    question, rounding = extract_rounding(question)
    match [*question.statements, *(ORIGIN for part in question.parts if part == "origin")]:
        case [Point((_, _)) as start, Point((_, _)) as end] if POINT_PAIR.search(question.outline):
            if not all(map(is_rational_number, start.coordinates + end.coordinates)):
                return None
            if "midpoint" not in tasks:
                return conclude_working(find_distance(start, end), rounding, TopicId.LINES)
            return None if rounding else find_midpoint(start, end)
    return None


def find_midpoint(start: Point, end: Point) -> Solution:
    """(x₁, y₁), (x₂, y₂)  ->  ((x₁ + x₂)/2, (y₁ + y₂)/2)"""
    pairs = list(zip(start.coordinates, end.coordinates, strict=True))
    means = Point(tuple(tree.Quotient(tree.Sum(pair), tree.TWO) for pair in pairs))
    derivation = simplify_expression(means)
    midpoint = Point(tuple(tree.get_children(derivation.result)))
    equal_halves = (
        tree.build_equation(tree.build_difference(middle, low), tree.build_difference(high, middle))
        for middle, (low, high) in zip(midpoint.coordinates, pairs, strict=True)
    )
    check = check_relations("lines.check_midpoint", *equal_halves)
    step = SolverStep(
        "lines.apply_midpoint_formula",
        {"first": start, "second": end},
        tree.build_equation(MIDPOINT, tree.Highlight(means)),
        draw_within_limits(draw_segment, start, midpoint, end),
    )
    steps = [step, *derivation.embed_steps(lambda node: tree.build_equation(MIDPOINT, node))]
    return Solution(steps, midpoint, check, TopicId.LINES)


def find_distance(start: Point, end: Point) -> Working:
    """(x₁, y₁), (x₂, y₂)  ->  √((x₂ - x₁)² + (y₂ - y₁)²)"""
    differences = map(tree.build_difference, end.coordinates, start.coordinates)
    root = tree.Root(tree.build_sum(tree.Power(item, tree.TWO) for item in differences))
    derivation = simplify_expression(root)
    measured = math.dist(*([*map(evaluate_constant, item.coordinates)] for item in (start, end)))
    require_check(math.isclose(measured, evaluate_constant(derivation.result)), "false distance")
    step = SolverStep(
        "lines.apply_distance_formula",
        {"first": start, "second": end},
        tree.build_equation(DISTANCE, tree.Highlight(root)),
        draw_within_limits(draw_segment, start, end),
    )
    steps = [step, *derivation.embed_steps(lambda node: tree.build_equation(DISTANCE, node))]
    check = PassedCheck(Phrase("checks.recalculated"), [])
    return Working(steps, Quantity(derivation.result), check)


def draw_segment(*points: Point) -> VisualBuilder:
    marks = [graphs.mark_point(*point.coordinates) for point in points]
    positions = [mark.position for mark in marks]
    x_range, y_range = (graphs.build_range([0, *axis]) for axis in zip(*positions, strict=True))
    alt = Phrase("lines.segment_alt", {"points": tuple(map(format_label, points))})
    segment = SampledCurve(branches=[positions])
    return prepare_visual(
        lambda translate: GraphSpec(
            alt=translate(alt), x_range=x_range, y_range=y_range, curves=[segment], points=marks
        )
    )


SEGMENT_FAMILY = Family(
    TASK_CONCEPTS
    | ROUNDING_CONCEPTS
    | {"segment", "line", "point", "origin", "coordinates", "calculate", "has"},
    solve_segment_question,
)
