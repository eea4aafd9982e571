"""High-precision evaluation of a tree. It shares no code with the rules, so it can check them."""

from collections.abc import Mapping
from fractions import Fraction
from typing import Any, TypeAlias

import mpmath

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.tree import Node

# A private context: SymPy changes the precision of the global one.
CONTEXT = mpmath.mp.clone()
CONTEXT.dps = 80
RELATIVE_TOLERANCE = CONTEXT.mpf(10) ** -60
CONSTANT_VALUES = {"π": +CONTEXT.pi, "e": +CONTEXT.e, "i": CONTEXT.j, "∞": CONTEXT.inf}

Numeric: TypeAlias = Any
"""An mpmath real or complex number; mpmath has no type information."""
VariableValues: TypeAlias = Mapping[tree.Variable, Fraction | int]


def evaluate_numerically(node: Node, values: VariableValues) -> Numeric | None:
    """Return the real or complex value of `node`, or None where it is undefined."""
    try:
        value = compute_value(node, values)
    except ZeroDivisionError:
        return None
    return value if CONTEXT.isfinite(value) else None


def are_values_equal(first: Numeric, second: Numeric) -> bool:
    return bool(abs(first - second) <= RELATIVE_TOLERANCE * max(abs(first), abs(second)))


def compute_value(node: Node, values: VariableValues) -> Numeric:
    operands = [compute_value(child, values) for child in tree.get_children(node)]
    match node:
        case tree.Number() | tree.MixedNumber():
            return CONTEXT.convert(tree.get_number_value(node))
        case tree.RecurringDecimal(prefix, period):
            return CONTEXT.mpf(prefix + period * CONTEXT.dps)
        case tree.Variable():
            return CONTEXT.convert(values[node])
        case tree.Constant(name):
            return CONSTANT_VALUES[name]
        case tree.Highlight():
            return operands[0]
        case tree.Sum():
            return add_values(operands)
        case tree.Negation():
            return -operands[0]
        case tree.Product():
            return CONTEXT.fprod(operands)
        case tree.Quotient() | tree.Division() | tree.Ratio((_, _)):
            return operands[0] / operands[1]
        case tree.Power():
            return compute_power(*operands)
        case tree.Root(_, index):
            return compute_power(operands[0], CONTEXT.one / index)
        case tree.Absolute():
            return abs(operands[0])
        case tree.Percent():
            return operands[0] / 100
        case tree.Degrees():
            return CONTEXT.radians(operands[0])
        case tree.Logarithm():
            return CONTEXT.log(*operands) if all(operands) else CONTEXT.nan
        case tree.Function(function_name):
            value = getattr(CONTEXT, function_name.replace("arc", "a"))(operands[0])
            return CONTEXT.chop(value, RELATIVE_TOLERANCE)
    raise UnsupportedQuestionError(f"{type(node).__name__} has no numeric value")


def add_values(operands: list[Numeric]) -> Numeric:
    """Add, treating a total within rounding error as 0 so that division by it is detected."""
    total = CONTEXT.fsum(operands)
    return CONTEXT.zero if abs(total) < RELATIVE_TOLERANCE * max(map(abs, operands)) else total


def compute_power(base: Numeric, exponent: Numeric) -> Numeric:
    """School convention: `0^0` is undefined, and an odd root of a negative number is real."""
    if base == 0 and exponent == 0:
        raise ZeroDivisionError
    if base.imag == 0 and exponent.imag == 0 and base.real < 0 and CONTEXT.isfinite(exponent):
        ratio = Fraction(str(exponent.real)).limit_denominator()
        if ratio.denominator % 2 == 1 and are_values_equal(exponent, CONTEXT.convert(ratio)):
            return (-1 if ratio.numerator % 2 else 1) * CONTEXT.power(-base.real, exponent.real)
    return CONTEXT.power(base, exponent)
