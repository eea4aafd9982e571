"""Checks slopes and equations of lines with points and vectors, without the rules."""

from collections.abc import Sequence

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import checks, terms
from stepwell.solver.equations.engine import substitute_sides
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.errors import require_check
from stepwell.solver.lines.reading import X, Y, get_coefficients
from stepwell.solver.solution import PassedCheck, Phrase
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Point, Relation


def find_two_points(line: Relation) -> list[Point]:
    a, b, c = get_coefficients(line)
    abscissas = (0, sympy.denom(a / b)) if b else ()
    pairs = [(x, -(a * x + c) / b) for x in abscissas] or [(-c / a, y) for y in (0, 1)]
    points = [Point(tuple(terms.build_value(sympy.Rational(v)) for v in pair)) for pair in pairs]
    check_points(line, points)
    return points


def rotate_points(points: Sequence[Point]) -> list[Point]:
    """Turn `points` through 90° about the origin, onto a perpendicular line."""
    pairs = (map(convert_to_sympy, point.coordinates) for point in points)
    return [Point((terms.build_value(-y), terms.build_value(x))) for x, y in pairs]


def check_points(line: Relation, points: Sequence[Point]) -> PassedCheck:
    formulas = []
    for point in points:
        values: dict[Node, Node] = dict(zip((X, Y), point.coordinates, strict=True))
        require_check(is_satisfied(substitute_sides(line, values), {}), "point off the line")
        formulas += checks.show_substitution(line, values)
    return PassedCheck(Phrase("lines.check_points", {"points": tuple(points)}), formulas)


def check_slope(slope: Node | None, points: Sequence[Point]) -> PassedCheck:
    """Require `slope` to lead from the first of two distinct points to the second."""
    first, second = points
    (x1, y1), (x2, y2) = first.coordinates, second.coordinates
    arguments = {"first": first, "second": second}
    if slope is None:
        statement, description = (
            tree.build_equation(x1, x2),
            Phrase("lines.check_vertical", arguments),
        )
    else:
        run = terms.build_value(convert_to_sympy(x2) - convert_to_sympy(x1))
        statement = tree.build_equation(tree.Sum((y1, tree.Product((slope, run), True))), y2)
        description = Phrase("lines.check_slope", arguments)
    require_check(is_satisfied(statement, {}), "false slope")
    return PassedCheck(description, [statement] if slope else [])
