"""Graphs of a tangent and of the area under a curve."""

from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.drawing.graphs import (
    build_range,
    draw_graph,
    mark_point,
    round_coordinate,
    sample_branches,
)
from stepwell.solver.equations.truth import evaluate_constant, evaluate_real
from stepwell.solver.solution import VisualBuilder
from stepwell.solver.tree import Node, Variable
from stepwell.visuals import PolynomialCurve, Range, SampledCurve

VERTICAL_AXIS = Variable("y")


def sample_curve(function: Node, variable: Variable, x_range: Range) -> SampledCurve:
    return SampledCurve(
        branches=sample_branches(
            lambda x: evaluate_real(function, {variable: Fraction(x)}), x_range, []
        )
    )


def draw_area(
    function: Node, variable: Variable, limits: tuple[Node, Node]
) -> VisualBuilder | None:
    """Draw the curve only between `limits`, where the check has shown it to have no pole."""
    start, end = sorted(round_coordinate(evaluate_constant(limit)) for limit in limits)
    if start == end or variable == VERTICAL_AXIS:
        return None
    curve = sample_curve(function, variable, Range(min=start, max=end))
    curve.shade = Range(min=start, max=end)
    window = build_range([start, end]), build_range([0, *(y for _, y in curve.branches[0])])
    equation = tree.build_equation(VERTICAL_AXIS, function)
    return draw_graph({equation: curve}, [], window, [variable, VERTICAL_AXIS])


def draw_tangent(
    polynomial: Node, variable: Variable, point: tuple[Node, Node], slope: Node
) -> VisualBuilder:
    x, y, gradient = (round_coordinate(evaluate_constant(node)) for node in (*point, slope))
    x_range = build_range([x - 1, x + 1])
    curve = sample_curve(polynomial, variable, x_range)
    tangent = PolynomialCurve(coefficients=[gradient, y - gradient * x], tone="blue", dashed=True)
    nearby_heights = (height for position, height in curve.branches[0] if abs(position - x) <= 1)
    window = x_range, build_range([y, *nearby_heights])
    equation = tree.build_equation(VERTICAL_AXIS, polynomial)
    return draw_graph(
        {equation: curve}, [mark_point(*point)], window, [variable, VERTICAL_AXIS], [tangent]
    )
