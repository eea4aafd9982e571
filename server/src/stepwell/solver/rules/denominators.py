"""Fractions with a sum in the numerator, or a root or `i` in the denominator."""

import math
from collections.abc import Collection
from fractions import Fraction
from functools import partial

from sympy import factorint

from stepwell.solver import tree
from stepwell.solver.limits import check_factorizable
from stepwell.solver.rewriting import Move, Moves, apply_rules
from stepwell.solver.rules.fractions import multiply_parts, place_over
from stepwell.solver.rules.radicals import extract_perfect_power
from stepwell.solver.rules.shapes import build_multiplication, list_changes
from stepwell.solver.terms import (
    UNIT_TERM,
    Term,
    build_fraction,
    build_term,
    build_term_sum,
    collect_powers,
    find_common_factor,
    merge_roots,
    read_term,
    read_terms,
    split_fraction,
)
from stepwell.solver.tree import Node


def split_numerator(node: tree.Quotient) -> Moves:
    """(a + b)/c  ->  a/c + b/c"""
    if not isinstance(node.numerator, tree.Sum):
        return None
    terms, divisor = read_terms(node.numerator.terms), read_term(node.denominator)
    if terms is None or divisor is None or not divisor.coefficient:
        return None
    fractions = [place_over(term, node.denominator) for term in node.numerator.terms]
    quotients = [build_quotient(term / divisor) for term in terms]
    working = list_changes(fractions, quotients)
    arguments = {"divisor": node.denominator}
    split = Move("polynomials.split_numerator", tree.build_sum(fractions), arguments)
    if not working:
        return [split]
    return [split, Move("polynomials.divide_each", tree.build_sum(quotients), {"working": working})]


def build_quotient(term: Term) -> Node:
    is_imaginary = tree.IMAGINARY_UNIT in dict(term.powers)
    return build_term(term) if is_imaginary else build_fraction(term)


def cancel_common_factor(node: tree.Quotient) -> Moves:
    """(ac + bc)/(dc)  ->  (a + b)/d"""
    if not isinstance(node.numerator, tree.Sum):
        return None
    terms, divisor = read_terms(node.numerator.terms), read_term(node.denominator)
    if terms is None or divisor is None or not divisor.coefficient:
        return None
    has_fractions = any(split_fraction(term)[1] != UNIT_TERM for term in (*terms, divisor))
    common = find_common_factor([*terms, divisor]).scale_coefficient(
        1 if divisor.coefficient > 0 else -1
    )
    if common == divisor or has_fractions:
        return split_numerator(node)
    if common == UNIT_TERM:
        return None
    numerator = build_term_sum(term / common for term in terms)
    result = tree.Quotient(numerator, build_term(divisor / common))
    if common == -UNIT_TERM:
        return [Move("polynomials.negate_parts", result)]
    return [Move("polynomials.cancel_in_terms", result, {"factor": build_term(common)})]


def rationalize_single_term(node: tree.Quotient, positive_variables: Collection[Node]) -> Moves:
    """a/√b  ->  a√b/b"""
    divisor = read_term(node.denominator)
    bases = [base for base, _ in divisor.powers] if divisor else []
    multiplier = next(filter(None, map(find_rationalizing_factor, bases)), None)
    if multiplier is None:
        return None
    parts = (node.numerator, node.denominator)
    products = (build_multiplication(part, tree.Highlight(multiplier)) for part in parts)
    numerator, denominator = (multiply_parts([multiplier, part]) for part in parts)
    # The root is taken in the same move, because divide_roots would undo the multiplication.
    extract_root = partial(extract_perfect_power, positive_variables=positive_variables)
    rational = multiply_parts([apply_rules(denominator, [(tree.Root, extract_root)]).result])
    sides = dict.fromkeys(
        (build_multiplication(node.denominator, multiplier), denominator, rational)
    )
    arguments = {"working": tree.build_equation(*sides)}
    return [
        Move("radicals.rationalize", tree.Quotient(*products), {"multiplier": multiplier}),
        Move("radicals.multiply_parts", tree.Quotient(numerator, rational), arguments),
    ]


def find_rationalizing_factor(base: Node) -> Node | None:
    if base == tree.IMAGINARY_UNIT:
        return base
    if not isinstance(base, tree.Root) or (radicand := read_term(base.radicand)) is None:
        return None
    if radicand.coefficient <= 0:
        return None
    check_factorizable(int(radicand.coefficient))
    prime_powers = factorint(int(radicand.coefficient)).items()
    coefficient = math.prod(prime ** (-count % base.index) for prime, count in prime_powers)
    powers = collect_powers((letter, -count % base.index) for letter, count in radicand.powers)
    return tree.Root(build_term(Term(Fraction(coefficient), powers)), base.index)


def multiply_by_conjugate(node: tree.Quotient) -> Moves:
    """c/(a + √b)  ->  c(a - √b)/(a² - b)"""
    terms = read_terms(tree.get_terms(node.denominator))
    if terms is None or len(terms) != 2 or not any(map(has_square_root, terms)):
        return None
    squares = [square_term(term) for term in terms]
    if any(isinstance(base, tree.Root) for square in squares for base, _ in square.powers):
        return None
    conjugate = build_term_sum((terms[0], -terms[1]))
    parts = (node.numerator, node.denominator)
    products = (
        tree.Product((*tree.get_factors(part), tree.Highlight(conjugate))) for part in parts
    )
    first, second = (tree.Power(build_term(abs(term)), tree.TWO) for term in terms)
    if squares[0].powers or squares[1].powers:
        denominator = build_term_sum((squares[0], -squares[1]))
    else:
        denominator = tree.build_number(squares[0].coefficient - squares[1].coefficient)
    working = tree.build_equation(tree.build_difference(first, second), denominator)
    result = tree.Quotient(multiply_parts([node.numerator, conjugate]), tree.Highlight(denominator))
    return [
        Move("radicals.use_conjugate", tree.Quotient(*products), {"conjugate": conjugate}),
        Move("radicals.conjugate_product", result, {"working": working}),
    ]


def has_square_root(term: Term) -> bool:
    return any(
        base == tree.IMAGINARY_UNIT or isinstance(base, tree.Root) for base, _ in term.powers
    )


def square_term(term: Term) -> Term:
    square = merge_roots(term**2)
    real_powers = tuple(power for power in square.powers if power[0] != tree.IMAGINARY_UNIT)
    return square if real_powers == square.powers else Term(-square.coefficient, real_powers)
