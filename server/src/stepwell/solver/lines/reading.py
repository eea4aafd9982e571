"""Collects what a question states about a line: points, a slope and a reference line."""

from dataclasses import dataclass, field

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.structure import get_degree, has_decimals, is_algebraic
from stepwell.solver.question import CONNECTIVES, Question
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Point, Relation, Variable

X, Y, SLOPE = Variable("x"), Variable("y"), Variable("m")
ORIGIN = Point((tree.ZERO, tree.ZERO))
AXES = {"x_axis": tree.build_equation(Y, tree.ZERO), "y_axis": tree.build_equation(X, tree.ZERO)}
SLOPE_INTERCEPT_TEMPLATES = [
    tree.build_equation(Y, tree.Sum((tree.Product((Variable(slope), X)), Variable(intercept))))
    for slope, intercept in ("mb", "mc", "kb", "ab")
]


@dataclass
class Givens:
    as_decimal: bool
    points: list[Point] = field(default_factory=list)
    slopes: list[Node] = field(default_factory=list)
    lines: list[Relation] = field(default_factory=list)

    @property
    def counts(self) -> tuple[int, int, int]:
        return len(self.points), len(self.slopes), len(self.lines)


def read_givens(question: Question) -> Givens | None:
    """Return None if any statement has no known role."""
    givens = Givens(has_decimals(*question.statements))
    label = None
    for part in question.parts:
        if isinstance(part, str):
            label = label if part in CONNECTIVES else part
            givens.points += [ORIGIN] if part == "origin" else []
            givens.lines += [AXES[part]] if part in AXES else []
        elif part in SLOPE_INTERCEPT_TEMPLATES or add_statement(givens, part, label):
            label = None
        else:
            return None
    return givens


def add_statement(givens: Givens, statement: Node, label: str | None) -> bool:
    """Add `statement`, which follows the concept `label`; return whether it has a role."""
    match statement:
        case Point((x, y)) if is_rational_number(x) and is_rational_number(y):
            givens.points.append(statement)
        case Relation((Variable("m" | "k"), value), ("=",)):
            return add_statement(givens, value, "slope")
        case Relation((Variable("b" | "c"), value), ("=",)):
            return add_statement(givens, value, "y_intercept")
        case Relation(_, ("=",)) if is_line(statement):
            givens.lines.append(statement)
        case _ if label == "slope" and is_rational_number(statement):
            givens.slopes.append(statement)
        case _ if label in ("x_intercept", "y_intercept") and is_rational_number(statement):
            on_x_axis = (statement, tree.ZERO)
            givens.points.append(Point(on_x_axis if label == "x_intercept" else on_x_axis[::-1]))
        case _:
            return False
    return True


def is_rational_number(node: Node) -> bool:
    return terms.split_coefficient(node)[1] == tree.ONE


def is_line(equation: Relation) -> bool:
    if not is_algebraic(equation) or not set(tree.get_variables(equation)) <= {X, Y}:
        return False
    if not {get_degree(equation, X), get_degree(equation, Y)} <= {0, 1}:
        return False
    polynomial = convert_to_polynomial(equation)
    return polynomial.total_degree() == 1 and all(item.is_Rational for item in polynomial.coeffs())


def convert_to_polynomial(line: Relation) -> sympy.Poly:
    return sympy.Poly(terms.compute_difference(line), convert_to_sympy(X), convert_to_sympy(Y))


def get_coefficients(line: Relation) -> list[sympy.Rational]:
    """Return a, b and c such that `line` is ax + by + c = 0."""
    polynomial = convert_to_polynomial(line)
    return [polynomial.coeff_monomial(monomial) for monomial in (*polynomial.gens, 1)]
