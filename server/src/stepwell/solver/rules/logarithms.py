"""Exact values and laws of logarithms."""

import math
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.fractions import multiply_parts
from stepwell.solver.rules.shapes import flatten_factors, get_power_parts, split_sign
from stepwell.solver.terms import build_power
from stepwell.solver.tree import Node

MAX_EXPONENT_DENOMINATOR = 12


def evaluate_logarithm(node: tree.Logarithm) -> Moves:
    """log_b(b^n)  ->  n"""
    if (exponent := find_exponent(node.base, node.argument)) is None:
        return None
    power = tree.Power(node.base, exponent)
    if power == node.argument:
        return [Move("logarithms.undo_power", exponent)]
    return [
        Move("logarithms.evaluate", exponent, {"reason": tree.build_equation(power, node.argument)})
    ]


def find_exponent(base: Node, power: Node) -> Node | None:
    base_value, value = tree.get_number_value(base), tree.get_number_value(power)
    if base_value is not None and (base_value <= 0 or base_value == 1):
        return None
    if value == 1:
        return tree.ZERO
    if get_power_parts(power)[0] == base:
        return get_power_parts(power)[1]
    if isinstance(power, tree.Root) and power.radicand == base:
        return tree.build_number(Fraction(1, power.index))
    if base_value is None or value is None or value <= 0 or not compute_log(base_value):
        return None
    estimate = Fraction(compute_log(value) / compute_log(base_value))
    exponent = estimate.limit_denominator(MAX_EXPONENT_DENOMINATOR)
    # An exact power has at least as many bits as its exponent, which bounds the comparison below.
    if abs(exponent) > max(value.as_integer_ratio()).bit_length():
        return None
    is_exact = base_value**exponent.numerator == value**exponent.denominator
    return tree.build_number(exponent) if is_exact else None


def compute_log(value: Fraction) -> float:
    """`math.log(value)` would overflow when it converts a large Fraction to a float."""
    return math.log(value.numerator) - math.log(value.denominator)


def undo_logarithm(node: tree.Power) -> Moves:
    """b^(log_b a)  ->  a"""
    if isinstance(node.exponent, tree.Logarithm) and node.exponent.base == node.base:
        return [Move("logarithms.undo_power", node.exponent.argument)]
    return None


def expand_logarithm(node: tree.Logarithm) -> Moves:
    """log(ab)  ->  log a + log b, log(a/b)  ->  log a - log b, and log(a^n)  ->  n log a"""

    def build_logarithm(argument: Node) -> Node:
        return tree.Logarithm(argument, node.base)

    match node.argument:
        case tree.Product():
            terms = map(build_logarithm, flatten_factors(node.argument))
            return [Move("logarithms.split_product", tree.build_sum(terms))]
        case tree.Quotient(numerator, denominator):
            difference = (build_logarithm(numerator), tree.Negation(build_logarithm(denominator)))
            return [Move("logarithms.split_quotient", tree.Sum(difference))]
        case tree.Power(base, exponent):
            return [
                Move("logarithms.lower_exponent", tree.Product((exponent, build_logarithm(base))))
            ]
        case tree.Root(radicand, index):
            factors = (tree.build_number(Fraction(1, index)), build_logarithm(radicand))
            return [Move("logarithms.lower_exponent", tree.Product(factors))]
    return None


def raise_coefficient(node: tree.Product) -> Moves:
    """n log a  ->  log(a^n)"""
    match node.factors:
        case (coefficient, tree.Logarithm(argument, base)):
            if value := tree.get_number_value(coefficient):
                is_root = value.numerator == 1 and value.denominator > 1
                power = (
                    tree.Root(argument, value.denominator)
                    if is_root
                    else build_power(argument, value)
                )
                return [Move("logarithms.raise_coefficient", tree.Logarithm(power, base))]
    return None


def combine_logarithms(node: tree.Sum) -> Moves:
    """log a + log b - log c  ->  log(ab/c)"""
    arguments: dict[bool, list[Node]] = {False: [], True: []}
    bases = set()
    for is_negative, term in map(split_sign, node.terms):
        if not isinstance(term, tree.Logarithm):
            return None
        arguments[is_negative].append(term.argument)
        bases.add(term.base)
    if len(bases) > 1:
        return None
    product, divisor = map(multiply_parts, arguments.values())
    argument = tree.Quotient(product, divisor) if arguments[True] else product
    return [Move("logarithms.combine", tree.Logarithm(argument, bases.pop()))]
