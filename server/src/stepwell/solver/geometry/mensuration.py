"""Area and perimeter from a formula."""

import math
from collections.abc import Callable
from dataclasses import dataclass, replace
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import Working, divide_fraction
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.geometry import diagrams
from stepwell.solver.geometry.diagrams import Drawing, Length
from stepwell.solver.geometry.figures import PI, Figure, get_answer_unit
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.rewriting import Derivation, substitute_values
from stepwell.solver.rules.shapes import build_chain, build_decimal
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import PassedCheck, Phrase, SolverStep
from stepwell.solver.tree import Node

# A regular polygon with this many vertices measures a circle to within CHECK_TOLERANCE.
CIRCLE_VERTEX_COUNT = 1000
CHECK_TOLERANCE = 1e-5


@dataclass(frozen=True)
class Formula:
    name: str
    """The rule under `rules:` in messages/mensuration.yaml."""
    subject: str
    expression: str
    letters: str
    """One letter for each given measurement, in their order."""
    draw: Callable[..., Drawing]


RECTANGLE_AREA = Formula("rectangle_area", "A", "l * w", "lw", diagrams.draw_rectangle)
RECTANGLE_PERIMETER = Formula("perimeter", "P", "2 * (l + w)", "lw", diagrams.draw_rectangle)
TRIANGLE_AREA = Formula("triangle_area", "A", "(b * h)/2", "bh", diagrams.draw_triangle_with_height)
RIGHT_TRIANGLE_AREA = replace(TRIANGLE_AREA, draw=diagrams.draw_right_triangle)

# Keyed by the shape, the target and the given measurements in alphabetical order.
FORMULAS = {
    "rectangle area length width": RECTANGLE_AREA,
    "rectangle area side side": RECTANGLE_AREA,
    "rectangle perimeter length width": RECTANGLE_PERIMETER,
    "rectangle perimeter side side": RECTANGLE_PERIMETER,
    "square area side": Formula("square_area", "A", "s^2", "s", diagrams.draw_square),
    "square perimeter side": Formula("perimeter", "P", "4 * s", "s", diagrams.draw_square),
    "triangle area base height": TRIANGLE_AREA,
    "right_triangle area base height": RIGHT_TRIANGLE_AREA,
    "right_triangle area leg leg": RIGHT_TRIANGLE_AREA,
    "triangle perimeter side side side": Formula(
        "perimeter", "P", "a + b + c", "abc", diagrams.draw_triangle
    ),
    "parallelogram area base height": Formula(
        "parallelogram_area", "A", "b * h", "bh", diagrams.draw_parallelogram
    ),
    "trapezium area base base height": Formula(
        "trapezium_area", "A", "((a + b) * h)/2", "abh", diagrams.draw_trapezium
    ),
    "circle area radius": Formula(
        "circle_area", "A", "π * r^2", "r", diagrams.draw_circle_with_radius
    ),
    "circle perimeter radius": Formula(
        "circumference", "C", "2 * π * r", "r", diagrams.draw_circle_with_radius
    ),
    "circle perimeter diameter": Formula(
        "circumference", "C", "π * d", "d", diagrams.draw_circle_with_diameter
    ),
}


def apply_formula(figure: Figure) -> Working | None:
    key = " ".join([figure.shape, figure.target, *figure.given_names])
    if key == "circle area diameter":
        return find_area_from_diameter(figure)
    if (formula := FORMULAS.get(key)) is None:
        return None
    subject, expression = tree.Variable(formula.subject), parse_statement(formula.expression)
    values: dict[Node, Node] = dict(
        zip(map(tree.Variable, formula.letters), figure.amounts, strict=True)
    )
    if figure.pi_value != PI:
        values[PI] = figure.pi_value
    derivation = (
        substitute_values(expression, values, "mensuration.substitute_lengths")
        .extend(simplify_expression)
        .extend(lambda result: write_as_decimal(result, figure))
    )
    steps = [
        state_formula(figure, formula, tree.build_equation(subject, expression)),
        *derivation.embed_steps(lambda node: tree.build_equation(subject, node)),
    ]
    unit = figure.unit and get_answer_unit(figure.target, figure.unit)
    return Working(
        steps,
        Quantity(derivation.result, unit),
        check_by_coordinates(figure, formula, derivation.result),
    )


def state_formula(figure: Figure, formula: Formula, equation: Node) -> SolverStep:
    lengths = [diagrams.measure_length(quantity) for _, quantity in figure.givens]
    shape = Phrase(f"mensuration.{figure.shape}")
    alt = Phrase(
        "mensuration.figure_alt", {"shape": shape, "lengths": tuple(item.label for item in lengths)}
    )
    vertex_names = figure.order_vertices(figure.labels[0]) if figure.labels else []
    visual = diagrams.prepare_drawing(
        lambda: diagrams.label_vertices(formula.draw(*lengths), vertex_names), alt
    )
    return SolverStep(f"mensuration.{formula.name}", {"shape": shape}, equation, visual)


def write_as_decimal(result: Node, figure: Figure) -> Derivation:
    """35/2  ->  17.5, unless the question itself uses fractions."""
    value = tree.get_number_value(result)
    has_only_decimals = all(isinstance(amount, tree.Number) for amount in figure.amounts)
    if not isinstance(result, tree.Quotient) or value is None or not has_only_decimals:
        return Derivation([], result)
    decimal = build_decimal(value)
    return Derivation([] if decimal == result else [divide_fraction(result, decimal)], decimal)


def find_area_from_diameter(figure: Figure) -> Working | None:
    [(_, diameter)] = figure.givens
    radius = Quantity(build_decimal(diameter.value / 2), diameter.unit)
    formula = build_chain(
        tree.Variable("r"), tree.Division(diameter.amount, tree.TWO), radius.amount
    )
    step = SolverStep("mensuration.halve_diameter", {"diameter": diameter.amount}, formula)
    working = apply_formula(replace(figure, givens=(("radius", radius),)))
    return working and replace(working, steps=[step, *working.steps])


def check_by_coordinates(figure: Figure, formula: Formula, answer: Node) -> PassedCheck:
    """Measure the figure from its coordinates, which does not use `formula.expression`."""
    drawing = formula.draw(
        *(Length(float(evaluate_constant(amount)), "") for amount in figure.amounts)
    )
    if drawing.circles:
        vertices = list_circle_vertices(drawing.circles[0].radius)
        scale = float(evaluate_constant(figure.pi_value)) / math.pi
    else:
        vertices, scale = drawing.polygons[0].vertices, 1
    edges = list(pairwise([*vertices, vertices[0]]))
    area = abs(sum(x1 * y2 - x2 * y1 for (x1, y1), (x2, y2) in edges)) / 2
    measured = area if figure.target == "area" else sum(math.dist(*edge) for edge in edges)
    if area == 0 or not math.isclose(
        measured * scale, evaluate_constant(answer), rel_tol=CHECK_TOLERANCE
    ):
        raise UnsupportedQuestionError("No figure has the given lengths and the computed answer")
    return PassedCheck(Phrase("mensuration.check_coordinates"), [])


def list_circle_vertices(radius: float) -> list[tuple[float, float]]:
    angles = (math.tau * index / CIRCLE_VERTEX_COUNT for index in range(CIRCLE_VERTEX_COUNT))
    return [(radius * math.cos(angle), radius * math.sin(angle)) for angle in angles]
