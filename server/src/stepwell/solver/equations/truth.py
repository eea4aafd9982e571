"""Numeric evaluation over the real numbers, on which every check of an answer rests."""

import operator
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import Numeric, VariableValues, are_values_equal, evaluate_numerically
from stepwell.solver.tree import Node, Relation

COMPARISONS = {
    "=": operator.eq,
    "≠": operator.ne,
    "<": operator.lt,
    "≤": operator.le,
    ">": operator.gt,
    "≥": operator.ge,
}


def evaluate_real(node: Node, values: VariableValues) -> Numeric | None:
    """Return the value of `node`, or None if it or any part of it is undefined or not real."""
    parts = [part for part in tree.walk_tree(node) if may_be_complex(part) and part is not node]
    results = [evaluate_numerically(part, values) for part in (node, *parts)]
    real_results = [result.real for result in results if result is not None and result.imag == 0]
    return real_results[0] if len(real_results) == len(results) else None


def may_be_complex(node: Node) -> bool:
    match node:
        case tree.Power(_, tree.Number(exponent)):
            return exponent.denominator != 1
    return isinstance(node, tree.Power | tree.Root | tree.Logarithm)


def evaluate_constant(node: Node) -> Numeric:
    value = evaluate_real(node, {})
    if value is None:
        raise UnsupportedQuestionError("A constant is undefined or not real")
    return value


def compare_sides(relation: Relation, values: VariableValues) -> list[Numeric] | None:
    """Return each side minus the next, exactly 0 where they agree; None if one is undefined."""
    sides = [value for side in relation.sides if (value := evaluate_real(side, values)) is not None]
    if len(sides) < len(relation.sides):
        return None
    return [0 if are_values_equal(left, right) else left - right for left, right in pairwise(sides)]


def is_satisfied(relation: Relation, values: VariableValues) -> bool:
    differences = compare_sides(relation, values)
    return differences is not None and all(
        COMPARISONS[sign](difference, 0)
        for sign, difference in zip(relation.operators, differences, strict=True)
    )
