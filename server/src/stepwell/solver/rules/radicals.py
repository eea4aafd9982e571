"""Evaluating and simplifying a root."""

import math
from collections.abc import Collection
from fractions import Fraction

from sympy import factorint

from stepwell.solver import tree
from stepwell.solver.limits import check_factorizable
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import build_multiplication
from stepwell.solver.terms import (
    UNIT_TERM,
    Term,
    build_fraction,
    build_power,
    build_term,
    collect_powers,
    find_common_factor,
    find_exact_root,
    read_term,
    read_terms,
    split_fraction,
)
from stepwell.solver.tree import Node


def extract_imaginary_unit(node: tree.Root) -> Moves:
    """√(-a)  ->  √a i"""
    value = tree.get_number_value(node.radicand)
    if node.index != 2 or value is None or value >= 0:
        return None
    root = [] if value == -1 else [tree.Root(tree.negate_term(node.radicand))]
    return [Move("radicals.imaginary_root", tree.build_product([*root, tree.IMAGINARY_UNIT]))]


def evaluate_root(node: tree.Root) -> Moves:
    """ⁿ√(a^n)  ->  a, for a number a"""
    radicand = None if tree.get_number_value(node.radicand) is None else read_term(node.radicand)
    if radicand is None or (root := find_exact_root(radicand, node.index)) is None:
        return None
    result = build_term(root)
    reason = tree.build_equation(build_power(result, node.index), node.radicand)
    return [Move("radicals.evaluate", result, {"reason": reason})]


def raise_root(node: tree.Power) -> Moves:
    """(ⁿ√a)^n  ->  a, and (ⁿ√a)^m  ->  ⁿ√(a^m)"""
    exponent = tree.get_number_value(node.exponent)
    if not isinstance(node.base, tree.Root) or exponent is None or exponent.denominator != 1:
        return None
    radicand, index = node.base.radicand, node.base.index
    if exponent % index == 0:
        return [Move("radicals.undo_root", build_power(radicand, exponent / index))]
    return [Move("radicals.move_power", tree.Root(tree.Power(radicand, node.exponent), index))]


def cancel_root_of_bracket(node: tree.Root) -> Moves:
    """√((a + b)^2)  ->  |a + b|"""
    match node.radicand:
        case tree.Power(tree.Sum() as base, tree.Number(exponent)) if exponent == node.index:
            if node.index % 2 == 0:
                return [Move("radicals.extract_absolute", tree.Absolute(base))]
            return [Move("radicals.undo_root", base)]
    return None


def divide_roots(node: tree.Quotient) -> Moves:
    """√a/√b  ->  √(a/b), if a and b have a common factor"""
    *upper_factors, upper = tree.get_factors(node.numerator)
    *lower_factors, lower = tree.get_factors(node.denominator)
    if not isinstance(upper, tree.Root) or not isinstance(lower, tree.Root) or upper == lower:
        return None
    radicands = read_terms((upper.radicand, lower.radicand))
    if upper.index != lower.index or not radicands or find_common_factor(radicands) == UNIT_TERM:
        return None
    root = tree.Root(tree.Quotient(upper.radicand, lower.radicand), upper.index)
    if lower_factors:
        upper_factors = [tree.Quotient(*map(tree.build_product, (upper_factors, lower_factors)))]
    return [Move("radicals.divide", tree.build_product([*upper_factors, tree.Highlight(root)]))]


def split_root_of_fraction(node: tree.Root) -> Moves:
    """√(a/b)  ->  √a/√b"""
    radicand = read_term(node.radicand)
    if radicand is None or split_fraction(radicand)[1] == UNIT_TERM:
        return None
    if radicand.coefficient < 0 and node.index % 2 == 0:
        return None
    parts = map(build_term, split_fraction(radicand))
    roots = (part if part == tree.ONE else tree.Root(part, node.index) for part in parts)
    moves = [Move("radicals.split_fraction", tree.Quotient(*roots))]
    if not radicand.is_decimal:
        return moves
    return [
        Move("fractions.use_fractions", tree.Root(build_fraction(radicand), node.index)),
        *moves,
    ]


def extract_perfect_power(node: tree.Root, positive_variables: Collection[Node]) -> Moves:
    """ⁿ√(a^n b)  ->  a ⁿ√b; for even n, |a| unless a is known to be positive"""
    radicand, index = read_term(node.radicand), node.index
    if radicand is None or not radicand.coefficient or split_fraction(radicand)[1] != UNIT_TERM:
        return None
    outside = find_largest_root(radicand, index)
    if outside == UNIT_TERM or (radicand.coefficient < 0 and index % 2 == 0):
        return None
    inside = build_term(radicand / outside**index)
    remainder = [] if inside == tree.ONE else [inside]
    perfect_power = build_power(build_term(outside), index)
    split = tree.Root(build_multiplication(tree.Highlight(perfect_power), *remainder), index)
    reason = tree.build_equation(build_term(outside**index), perfect_power)
    magnitude = outside if index % 2 == 1 else add_absolute_values(outside, positive_variables)
    root = Term(Fraction(1), tuple((tree.Root(item, index), Fraction(1)) for item in remainder))
    message_key = "radicals.extract" if magnitude == outside else "radicals.extract_absolute"
    extraction = Move(message_key, build_term(magnitude * root))
    if perfect_power == node.radicand:
        return [extraction]
    return [Move("radicals.find_perfect_power", split, {"reason": reason}), extraction]


def find_largest_root(radicand: Term, index: int) -> Term:
    """Return the largest term whose `index`-th power divides `radicand`, with the same sign."""
    magnitude = abs(radicand.coefficient)
    if exact_root := find_exact_root(Term(magnitude), index):
        coefficient = exact_root.coefficient
    else:
        check_factorizable(int(magnitude))
        prime_powers = factorint(int(magnitude)).items()
        coefficient = Fraction(
            math.prod(prime ** (count // index) for prime, count in prime_powers)
        )
    powers = collect_powers((base, Fraction(count // index)) for base, count in radicand.powers)
    return Term(coefficient if radicand.coefficient > 0 else -coefficient, powers)


def add_absolute_values(term: Term, positive_variables: Collection[Node]) -> Term:
    powers = (
        (base, exponent)
        if exponent % 2 == 0 or base in positive_variables or isinstance(base, tree.Constant)
        else (tree.Absolute(build_power(base, exponent)), Fraction(1))
        for base, exponent in term.powers
    )
    return Term(term.coefficient, tuple(powers))
