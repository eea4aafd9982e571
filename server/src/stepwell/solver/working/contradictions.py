"""Checks the false statement, such as 6 = 7, that is left when the unknown cancels."""

from collections.abc import Sequence
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.polynomials import is_polynomial
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

ConstantTerms = tuple[Fraction, Fraction]


def read_constant_terms(statement: Node) -> ConstantTerms | None:
    """2(x + 3) = 2x + 9  ->  (6, 9). Return None unless all the other terms cancel."""
    is_equation = isinstance(statement, Relation) and statement.operators == ("=",)
    sides = tree.get_children(statement)
    if not (is_equation and all(map(is_polynomial, sides))):
        return None
    left, right = (convert_to_sympy(side).expand().as_coeff_Add() for side in sides)
    is_cancelled = left[1] == right[1] and left[0].is_Rational and right[0].is_Rational
    return (Fraction(str(left[0])), Fraction(str(right[0]))) if is_cancelled else None


def may_give_terms(source: Node, written_terms: ConstantTerms) -> bool:
    """True if moving terms, swapping sides or scaling `source` gives `written_terms`."""
    source_terms = read_constant_terms(source)
    if source_terms is None:
        return False
    (left, right), (written_left, written_right) = source_terms, written_terms
    if all(written_terms):
        if any(written_left * b == written_right * a for a, b in ((left, right), (right, left))):
            return True
        if written_left == left or written_right == right:
            return False
    if has_decimals(source) or tree.contains_type(source, tree.Quotient):
        return True
    # Without fractions to clear, an equation is scaled only by a factor of one of its numbers.
    divisor = (left - right) / (written_left - written_right)
    numbers = [node.value for node in tree.walk_tree(source) if isinstance(node, tree.Number)]
    return (
        bool(divisor) and divisor.denominator == 1 and any(x and not x % divisor for x in numbers)
    )


def correct_contradiction(accepted_lines: Sequence[Node], written: Relation) -> Relation | None:
    """Return 6 = 9 if `written` is 6 = 7, 0x = 2 or 0 = 0 after 2x + 6 = 2x + 9; None if valid."""
    expected_terms = read_constant_terms(accepted_lines[-1])
    if expected_terms is None or expected_terms[0] == expected_terms[1]:
        return None
    written_terms = read_constant_terms(written)
    if written_terms is None or written_terms[0] == written_terms[1]:
        is_valid = set(written.sides) != {tree.ZERO}
    else:
        is_valid = any(may_give_terms(line, written_terms) for line in accepted_lines)
    return None if is_valid else tree.build_equation(*map(tree.build_number, expected_terms))
