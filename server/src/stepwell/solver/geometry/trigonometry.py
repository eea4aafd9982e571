"""A side or an acute angle of a right-angled triangle, from sine, cosine or tangent."""

import math

import sympy

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import Working, attach_unit, check_relations, label_quantity
from stepwell.solver.applied.units import DEGREE
from stepwell.solver.drawing.graphs import round_coordinate
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.geometry import diagrams
from stepwell.solver.geometry.figures import Figure
from stepwell.solver.linear_text import format_label
from stepwell.solver.rewriting import Derivation
from stepwell.solver.rules.shapes import build_chain, build_decimal
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep, VisualBuilder
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy
from stepwell.solver.tree import Node

RATIOS = {
    "sin": ("opposite_side", "hypotenuse"),
    "cos": ("adjacent_side", "hypotenuse"),
    "tan": ("opposite_side", "adjacent_side"),
}
RIGHT_ANGLE_DEGREES = 90
SPECIAL_ANGLE_DEGREES = (30, 45, 60)
UNKNOWN_SIDE = tree.Variable("x")
UNKNOWN_ANGLE = tree.Variable("θ")


def apply_ratio(figure: Figure) -> Working | None:
    names = sorted([*figure.given_names, figure.target])
    for ratio_name, sides in RATIOS.items():
        if names == sorted(["angle", *sides]):
            return solve_with_ratio(figure, ratio_name)
    return None


def solve_with_ratio(figure: Figure, ratio_name: str) -> Working:
    side = tree.Variable(figure.labels[-1]) if figure.labels else UNKNOWN_SIDE
    unknown = UNKNOWN_ANGLE if figure.target == "angle" else side
    terms = {name: attach_unit(item.amount, item.unit) for name, item in figure.givens}
    terms[figure.target] = unknown
    function = tree.Function(ratio_name, terms["angle"])
    fraction = tree.Quotient(*(terms[name] for name in RATIOS[ratio_name]))
    if figure.target == "angle":
        derivation = find_angle(ratio_name, fraction)
        answer = Quantity(derivation.result, DEGREE)
    else:
        derivation = find_side(figure, unknown, function, fraction)
        answer = Quantity(derivation.result, figure.unit)
    solved: dict[Node, Node] = {unknown: attach_unit(answer.amount, answer.unit)}
    solved_sides = (tree.substitute_nodes(side, solved) for side in (function, fraction))
    check = check_relations("right_triangles.check_ratio", tree.build_equation(*solved_sides))
    visual = draw_triangle(figure, unknown, tree.substitute_nodes(function.argument, solved))
    return Working(
        [*list_opening_steps(function, fraction, visual), *derivation.steps], answer, check
    )


def list_opening_steps(
    function: tree.Function, fraction: Node, visual: VisualBuilder | None
) -> list[SolverStep]:
    first, second = (Phrase(f"right_triangles.{name}") for name in RATIOS[function.name])
    arguments: dict[str, MessageArgument] = {
        "angle": function.argument,
        "first": first,
        "second": second,
        "ratio": Phrase(f"right_triangles.{function.name}"),
    }
    return [
        SolverStep("right_triangles.name_sides", arguments, None, visual),
        SolverStep(
            "right_triangles.choose_ratio", arguments, tree.build_equation(function, fraction)
        ),
    ]


def find_side(
    figure: Figure, unknown: Node, function: tree.Function, fraction: tree.Quotient
) -> Derivation:
    """sin θ = x/h  ->  x = h sin θ, and sin θ = a/x  ->  x = a/sin θ"""
    angle = dict(figure.givens)["angle"]
    if angle.unit != DEGREE or not 0 < angle.value < RIGHT_ANGLE_DEGREES:
        raise UnsupportedQuestionError("The angle is not an acute angle in degrees")
    if fraction.numerator == unknown:
        key, result = (
            "multiply_by_side",
            tree.build_product([fraction.denominator, function], is_explicit=True),
        )
    else:
        key, result = "divide_by_ratio", tree.Quotient(fraction.numerator, function)
    arguments = {"side": fraction.denominator, "ratio": function, "unknown": unknown}
    derivation = Derivation(
        [SolverStep(f"right_triangles.{key}", arguments, build_chain(unknown, result))], result
    )
    if angle.value not in SPECIAL_ANGLE_DEGREES:
        return derivation
    return derivation.extend(lambda expression: use_exact_value(unknown, expression, function))


def use_exact_value(unknown: Node, expression: Node, function: tree.Function) -> Derivation:
    """10 × sin 60°  ->  10 × √3/2  ->  5√3"""
    ratio, exact = (convert_from_sympy(convert_to_sympy(node)) for node in (function, expression))
    value = tree.get_number_value(exact)
    result = exact if value is None else build_decimal(value)
    formula = build_chain(unknown, tree.substitute_nodes(expression, {function: ratio}), result)
    arguments = {"equality": tree.build_equation(function, ratio)}
    return Derivation([SolverStep("right_triangles.use_exact_value", arguments, formula)], result)


def find_angle(ratio_name: str, fraction: tree.Quotient) -> Derivation:
    """sin θ = a/h  ->  θ = arcsin(a/h)"""
    if ratio_name != "tan" and evaluate_constant(fraction) >= 1:
        raise UnsupportedQuestionError("The hypotenuse is not the longest side")
    inverse = tree.Function(f"arc{ratio_name}", fraction)
    degrees = sympy.deg(convert_to_sympy(inverse))
    result = convert_from_sympy(degrees) if degrees.is_Integer else inverse
    formula = build_chain(UNKNOWN_ANGLE, inverse, attach_unit(result, DEGREE))
    arguments: dict[str, MessageArgument] = {
        "ratio": Phrase(f"right_triangles.{ratio_name}"),
        "value": fraction,
        "key": rf"$\{ratio_name}^{{-1}}$",
    }
    return Derivation([SolverStep("right_triangles.invert_ratio", arguments, formula)], result)


def draw_triangle(figure: Figure, unknown: Node, angle: Node) -> VisualBuilder | None:
    """The hypotenuse has length 1: the app scales the figure, so only its shape matters."""
    labels = {name: label_quantity(item) for name, item in figure.givens} | {
        figure.target: format_label(unknown)
    }
    radians = float(evaluate_constant(angle))
    base = diagrams.Length(round_coordinate(math.cos(radians)), labels.get("adjacent_side", ""))
    height = diagrams.Length(round_coordinate(math.sin(radians)), labels.get("opposite_side", ""))
    parts = tuple(
        Phrase(
            "right_triangles.labelled_part",
            {"name": Phrase(f"right_triangles.{name}"), "label": label},
        )
        for name, label in labels.items()
    )
    angle_name = next((label for label in figure.labels if len(label) == 1), "")
    return diagrams.prepare_drawing(
        lambda: diagrams.label_vertices(
            diagrams.draw_right_triangle(
                base, height, labels.get("hypotenuse", ""), labels["angle"]
            ),
            figure.order_vertices(angle_name),
        ),
        Phrase("right_triangles.triangle_alt", {"parts": parts}),
    )
