"""Checks a discriminant that a student calculates without listing a, b and c."""

from collections.abc import Sequence
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.polynomials import get_ring, is_polynomial, read_polynomial
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation, Variable
from stepwell.solver.working.values import subtract_sides

DISCRIMINANT = parse_statement("b^2 - 4ac")


def find_false_discriminant(comparisons: Sequence[Relation], written: Node) -> Relation | None:
    """Return "expected = written" for the last quadratic, unless a multiple of it has `written`."""
    differences = filter(is_polynomial, map(subtract_sides, reversed(comparisons)))
    polynomials = (read_polynomial(item, get_ring(item)) for item in differences)
    quadratic = next((item for item in polynomials if item.degree() >= 2), None)
    if quadratic is None or quadratic.degree() > 2:
        return None
    values: dict[Node, Node] = {
        Variable(name): tree.build_number(Fraction(int(item.numerator), int(item.denominator)))
        for name, item in zip("abc", quadratic.to_dense(), strict=True)
    }
    expected = tree.substitute_nodes(DISCRIMINANT, values)
    first, second = convert_to_sympy(expected), convert_to_sympy(written)
    is_square_multiple = convert_to_sympy(tree.Root(tree.Quotient(expected, written))).is_Rational
    is_valid = first == second or (first != 0 and is_square_multiple)
    return None if is_valid else tree.build_equation(expected, written)
