"""Products and quotients of single terms."""

from collections import defaultdict
from dataclasses import replace
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import (
    build_multiplication,
    flatten_factors,
    include_leading_sign,
)
from stepwell.solver.terms import (
    Term,
    build_fraction,
    build_power,
    build_term,
    find_common_factor,
    merge_roots,
    read_power,
    read_term,
    read_terms,
)
from stepwell.solver.tree import Node


@include_leading_sign
def multiply_terms(node: Node) -> Moves:
    """ax^m × bx^n  ->  ab x^(m + n), and a√m × b√n  ->  ab√(mn)"""
    if not isinstance(node, tree.Product) or is_normalized_product(node):
        return None
    product, factors = read_term(node), read_terms(flatten_factors(node))
    if product is None or factors is None:
        return None
    result = build_term(merge_roots(product))
    numbers = [build_coefficient(factor) for factor in factors if factor.coefficient != 1]
    if product.coefficient == 0:
        return [Move("arithmetic.multiply_by_zero", result)]
    if merge_roots(product).powers != product.powers:
        return [Move("radicals.multiply", result)]
    exponents: dict[Node, list[Fraction]] = defaultdict(list)
    for base, exponent in (power for factor in factors for power in factor.powers):
        exponents[base].append(exponent)
    if any(len(items) > 1 for items in exponents.values()):
        powers = (build_exponent_sum(base, items) for base, items in exponents.items())
        grouped = build_multiplication(*numbers, *powers)
        return [Move("powers.add_exponents", grouped), Move("powers.finish_term", result)]
    if len(numbers) < 2:
        return None
    working = tree.build_equation(build_multiplication(*numbers), build_coefficient(product))
    return [Move("polynomials.multiply_coefficients", result, {"working": working})]


def is_normalized_product(node: tree.Product) -> bool:
    """Return whether `node` is an optional coefficient followed by powers that cannot merge."""
    has_coefficient = (value := tree.get_number_value(node.factors[0])) and 0 < value != 1
    powers = [read_power(factor) for factor in node.factors[bool(has_coefficient) :]]
    bases = {
        power[0].index if isinstance(power[0], tree.Root) else power[0] for power in powers if power
    }
    return not node.is_explicit and len(bases) == len(powers)


def normalize_product(node: tree.Product) -> Moves:
    """x × 3  ->  3x"""
    if is_normalized_product(node) or (term := read_term(node)) is None:
        return None
    result = build_term(term)
    return [Move("polynomials.tidy_term", result)] if node.is_explicit or result != node else None


def build_coefficient(term: Term) -> Node:
    return build_term(replace(term, powers=()))


def build_exponent_sum(base: Node, exponents: list[Fraction]) -> Node:
    if len(exponents) == 1:
        return build_power(base, exponents[0])
    return tree.Power(base, tree.Highlight(tree.build_sum(map(tree.build_number, exponents))))


def divide_terms(node: tree.Quotient) -> Moves:
    """ax^m/(bx^n)  ->  (a/b) x^(m - n)"""
    terms = read_terms((node.numerator, node.denominator))
    if terms is None or not any(term.powers for term in terms) or not terms[1].coefficient:
        return None
    numerator, denominator = terms
    quotient = numerator / denominator
    result = build_fraction(quotient)
    if quotient.coefficient == 0 or node.denominator == tree.ONE or quotient.is_decimal:
        return [Move("arithmetic.divide", result)]
    upper, lower = dict(numerator.powers), dict(denominator.powers)
    if any(upper[base] != lower[base] for base in upper.keys() & lower.keys()):
        moves = [Move("powers.subtract_exponents", build_exponent_differences(*terms))]
        if all(exponent > 0 for _, exponent in quotient.powers):
            return [*moves, Move("powers.finish_term", result)]
        return [*moves, Move("powers.finish_term", build_term(quotient))]
    common_factor = build_term(find_common_factor(terms))
    if common_factor != tree.ONE:
        return [Move("fractions.reduce", result, {"factor": common_factor})]
    if any(exponent < 0 for exponent in (*upper.values(), *lower.values())):
        return [Move("powers.make_exponents_positive", result)]
    has_sign = numerator.coefficient < 0 or denominator.coefficient < 0
    return [Move("fractions.move_sign", result)] if has_sign else None


def build_exponent_differences(numerator: Term, denominator: Term) -> Node:
    upper, lower = dict(numerator.powers), dict(denominator.powers)
    coefficient = build_coefficient(numerator)
    if denominator.coefficient != 1:
        coefficient = tree.Quotient(coefficient, build_coefficient(denominator))
    factors = [] if coefficient == tree.ONE else [coefficient]
    for base in upper | lower:
        if base in upper and base in lower:
            minuend, subtrahend = map(tree.build_number, (upper[base], lower[base]))
            difference = tree.build_difference(minuend, subtrahend)
            factors.append(tree.Power(base, tree.Highlight(difference)))
        elif base in upper:
            factors.append(build_power(base, upper[base]))
        else:
            factors.append(tree.Quotient(tree.ONE, build_power(base, lower[base])))
    return build_multiplication(*factors)


def make_exponents_positive(node: tree.Product | tree.Power) -> Moves:
    """ax^-n  ->  a/x^n"""
    term = read_term(node)
    if term is None or all(exponent > 0 for _, exponent in term.powers):
        return None
    return [Move("powers.make_exponents_positive", build_fraction(term))]


def reduce_imaginary_power(node: tree.Negation | tree.Product | tree.Power) -> Moves:
    """i^2  ->  -1"""
    factors = flatten_factors(node.operand if isinstance(node, tree.Negation) else node)
    bases = [factor.base for factor in factors if isinstance(factor, tree.Power)]
    if tree.IMAGINARY_UNIT not in bases or (term := read_term(node)) is None:
        return None
    exponent = dict(term.powers).get(tree.IMAGINARY_UNIT, Fraction(0))
    if exponent.denominator != 1:
        return None
    minus_i_squared = Term(Fraction(-1), ((tree.IMAGINARY_UNIT, Fraction(2)),))
    return [Move("radicals.imaginary_power", build_term(term / minus_i_squared ** (exponent // 2)))]
