"""Compares stated numbers, which may be rounded, with exact values."""

from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.equations.truth import evaluate_real
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import CONTEXT, Numeric, VariableValues, are_values_equal
from stepwell.solver.question import parse_maths
from stepwell.solver.tree import Node


def try_parse(text: str) -> Node | None:
    try:
        return parse_maths(text)
    except UnsupportedQuestionError:
        return None


def try_evaluate(node: Node, values: VariableValues) -> Numeric | None:
    """Return the real value of `node`, or None if it has none or a letter has no value."""
    if not set(tree.get_variables(node)) <= values.keys():
        return None
    try:
        return evaluate_real(node, values)
    except UnsupportedQuestionError:
        return None


def get_rounding_error(node: Node) -> Fraction | None:
    """Return half a unit in the last digit of a written number; None for any other expression."""
    match node:
        case tree.Number(value, min_place_count):
            return Fraction(
                1, 2 * 10 ** max(min_place_count, tree.count_decimal_places(value) or 0)
            )
        case tree.Negation(operand):
            return get_rounding_error(operand)
        case tree.Percent(operand) if error := get_rounding_error(operand):
            return error / 100
        case tree.Product((mantissa, tree.Power(tree.TEN, exponent))):
            error, scale = get_rounding_error(mantissa), tree.get_number_value(exponent)
            return error * Fraction(10) ** int(scale) if error and scale else None
    return None


def is_written_number(node: Node) -> bool:
    return get_rounding_error(node) is not None


def has_decimal_point(node: Node) -> bool:
    numbers = (item for item in tree.walk_tree(node) if isinstance(item, tree.Number))
    return any(number.min_decimal_places for number in numbers)


def get_tolerance(node: Node, *, is_approximate: bool = False) -> Fraction:
    """A decimal may be rounded. A whole number is exact unless it `is_approximate`."""
    error = get_rounding_error(node)
    if error is None or not (is_approximate or has_decimal_point(node)):
        return Fraction(0)
    # The trailing zeros of an approximate whole number need not be significant.
    digits = "" if has_decimal_point(node) else str(tree.get_number_value(node) or "")
    return error * Fraction(10) ** (len(digits) - len(digits.rstrip("0")))


def is_within(first: Numeric, second: Numeric, tolerance: Fraction) -> bool:
    gap, limit = abs(first - second), CONTEXT.convert(tolerance)
    return are_values_equal(first, second) or gap < limit or are_values_equal(gap, limit)


def states_value(stated: Node, value: Numeric) -> bool:
    """Return whether `stated` is `value`, exactly or as a correctly rounded decimal."""
    stated_value = try_evaluate(stated, {})
    return stated_value is not None and is_within(stated_value, value, get_tolerance(stated))


def list_readings(stated: Node) -> list[Node]:
    """25% and 30° may stand for their value or, as in "3/4 × 100 = 75%", for the bare number."""
    return [stated, stated.operand] if isinstance(stated, tree.Percent | tree.Degrees) else [stated]
