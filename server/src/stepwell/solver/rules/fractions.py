"""Operations on fractions with numeric or single-term parts."""

import math
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_decimal,
    build_multiplication,
    flatten_factors,
    get_decimal_values,
    get_fraction_parts,
    get_values,
    include_leading_sign,
    is_fraction,
    split_sign,
)
from stepwell.solver.terms import build_term, is_decimal_number, merge_roots, read_term
from stepwell.solver.tree import Node


def convert_mixed_number(node: tree.MixedNumber) -> Moves:
    """a b/c  ->  (a×c + b)/c"""
    whole, numerator, denominator = map(
        tree.build_number, (node.whole, node.numerator, node.denominator)
    )
    total = tree.Sum((build_multiplication(whole, denominator), numerator))
    improper_numerator = tree.build_number(node.whole * node.denominator + node.numerator)
    result = tree.Quotient(improper_numerator, denominator)
    working = tree.build_equation(total, improper_numerator)
    return [Move("fractions.convert_mixed_number", result, {"working": working})]


def unify_notation(node: Node) -> Moves:
    """1/2 + 0.3  ->  0.5 + 0.3, and 1/3 + 0.5  ->  1/3 + 1/2"""
    operands = tree.get_children(node)
    if not any(map(is_fraction, operands)) or not any(map(is_decimal_number, operands)):
        return None
    if (values := get_values(operands)) is None:
        return None
    as_decimal = all(tree.count_decimal_places(value) is not None for value in values)
    converted = [tree.build_number(value, as_decimal=as_decimal) for value in values]
    changes = {old: new for old, new in zip(operands, converted, strict=True) if old != new}
    result = tree.map_children(
        node, lambda operand: tree.Highlight(changes[operand]) if operand in changes else operand
    )
    working = tuple(tree.build_equation(*change) for change in changes.items())
    message_key = "fractions.use_decimals" if as_decimal else "fractions.use_fractions"
    return [Move(message_key, result, {"working": working})]


def reduce_fraction(node: tree.Quotient) -> Moves:
    """ac/bc  ->  a/b, with the sign in front"""
    values = get_decimal_values((node.numerator, node.denominator))
    if values is None or any(value.denominator != 1 for value in values):
        return None
    result = tree.build_number(values[0] / values[1])
    if (common_factor := math.gcd(*map(int, values))) > 1:
        return [Move("fractions.reduce", result, {"factor": common_factor})]
    return None if result == node else [Move("fractions.move_sign", result)]


def multiply_parts(parts: list[Node]) -> Node:
    product = tree.build_product(part for part in parts if part != tree.ONE)
    return build_term(merge_roots(term)) if (term := read_term(product)) else product


@include_leading_sign
def multiply_fractions(node: Node) -> Moves:
    """a/b × c/d  ->  ac/bd"""
    if not isinstance(node, tree.Product):
        return None
    factors = flatten_factors(node)
    fractions = [factor for factor in factors if is_fraction(factor)]
    is_coefficient = get_values(fractions) is not None and get_values(factors) is None
    if not fractions or is_coefficient:
        return None
    numerators, denominators = map(list, zip(*map(get_fraction_parts, factors), strict=True))
    is_negative, numerator = split_sign(multiply_parts(numerators))
    result = attach_sign(is_negative, tree.Quotient(numerator, multiply_parts(denominators)))
    products = tree.Quotient(build_multiplication(*numerators), build_multiplication(*denominators))
    return [Move("fractions.multiply", result, {"working": tree.build_equation(products, result)})]


@include_leading_sign
def multiply_by_reciprocal(node: Node) -> Moves:
    """a ÷ b/c  ->  a × c/b"""
    if not isinstance(node, tree.Division) or not any(map(is_fraction, tree.get_children(node))):
        return None
    is_negative, divisor = split_sign(node.divisor)
    numerator, denominator = get_fraction_parts(divisor)
    inverted = denominator if numerator == tree.ONE else tree.Quotient(denominator, numerator)
    reciprocal = attach_sign(is_negative, inverted)
    result = build_multiplication(node.dividend, tree.Highlight(reciprocal))
    arguments = {"divisor": node.divisor, "reciprocal": reciprocal}
    return [Move("fractions.multiply_by_reciprocal", result, arguments)]


def rewrite_complex_fraction(node: tree.Quotient) -> Moves:
    """(a/b)/(c/d)  ->  a/b ÷ c/d"""
    if not is_fraction(node.numerator) and not is_fraction(node.denominator):
        return None
    return [Move("fractions.rewrite_complex", tree.Division(node.numerator, node.denominator))]


def write_division_as_fraction(node: tree.Division) -> Moves:
    """a ÷ b  ->  a/b"""
    return [Move("fractions.write_division", tree.Quotient(node.dividend, node.divisor))]


def add_numeric_fractions(node: tree.Sum) -> Moves:
    """1/2 + 1/3  ->  5/6"""
    is_applicable = any(map(is_fraction, node.terms)) and get_values(node.terms)
    return add_fractions(node) if is_applicable else None


def add_algebraic_fractions(node: tree.Sum) -> Moves:
    """x/2 + (x + 1)/3  ->  (3x + 2(x + 1))/6"""
    fractions = [split_sign(term)[1] for term in node.terms if is_fraction(term)]
    has_bracket = any(isinstance(get_fraction_parts(item)[0], tree.Sum) for item in fractions)
    return add_fractions(node) if has_bracket or len(fractions) == len(node.terms) else None


def add_fractions(node: tree.Sum) -> Moves:
    """a/b + c/d  ->  (ad + cb)/bd, over the lowest common denominator of integers b and d"""
    denominators = get_decimal_values(get_fraction_parts(term)[1] for term in node.terms)
    if denominators is None or any(value.denominator != 1 or value < 0 for value in denominators):
        return None
    common = math.lcm(*map(int, denominators))
    denominator = tree.build_number(common)
    numerators = [
        scale_numerator(term, common / own)
        for term, own in zip(node.terms, denominators, strict=True)
    ]
    moves = []
    if len(set(denominators)) > 1:
        scaled = tree.build_sum(place_over(numerator, denominator) for numerator in numerators)
        moves.append(Move("fractions.common_denominator", scaled, {"denominator": common}))
    total = tree.build_sum(numerators)
    if (values := get_values(node.terms)) is None:
        return [*moves, Move("fractions.join_numerators", tree.Quotient(total, denominator))]
    numerator = build_decimal(sum(values) * common)
    arguments = {"working": tree.build_equation(total, numerator), "denominator": denominator}
    return [*moves, Move("fractions.add_numerators", place_over(numerator, denominator), arguments)]


def scale_numerator(fraction: Node, multiplier: Fraction) -> Node:
    is_negative, magnitude = split_sign(fraction)
    numerator = multiply_parts([tree.build_number(multiplier), get_fraction_parts(magnitude)[0]])
    return attach_sign(is_negative, numerator)


def place_over(numerator: Node, denominator: Node) -> Node:
    is_negative, magnitude = split_sign(numerator)
    return attach_sign(is_negative, tree.Quotient(magnitude, denominator))
