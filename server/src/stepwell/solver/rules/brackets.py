"""Removing and multiplying out brackets."""

import math
from dataclasses import replace
from functools import partial

from stepwell.solver import tree
from stepwell.solver.drawing.area_model import draw_expansion
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_multiplication,
    flatten_factors,
    list_changes,
    split_sign,
)
from stepwell.solver.terms import (
    Term,
    build_multiple,
    build_power,
    build_term,
    build_term_sum,
    merge_roots,
    read_term,
    read_terms,
)
from stepwell.solver.tree import Node

MAX_EXPANDED_EXPONENT = 10
MAX_EXPANDED_TERM_COUNT = 48


def remove_brackets(node: tree.Sum | tree.Negation) -> Moves:
    """a + (b - c)  ->  a + b - c, and a - (b - c)  ->  a - b + c"""
    terms: list[Node] = []
    subtracted: list[Node] = []
    for term in tree.get_terms(node):
        is_negative, content = split_sign(term)
        if is_negative and isinstance(content, tree.Sum):
            negated = tree.Sum(tuple(map(tree.negate_term, content.terms)))
            subtracted.append(tree.build_equation(term, negated))
            terms += map(tree.Highlight, negated.terms)
        else:
            terms += tree.get_terms(term)
    result = tree.build_sum(terms)
    if subtracted:
        return [Move("polynomials.subtract_bracket", result, {"working": tuple(subtracted)})]
    return None if result == node else [Move("polynomials.remove_brackets", result)]


def distribute_term(node: tree.Product | tree.Negation) -> Moves:
    """a(b + c)  ->  ab + ac"""
    is_negative, product = split_sign(node)
    factors = flatten_factors(product)
    brackets = [factor for factor in factors if isinstance(factor, tree.Sum)]
    if len(brackets) != 1 or len(factors) == 1:
        return None
    others = [factor for factor in factors if not isinstance(factor, tree.Sum)]
    multiplier = read_term(attach_sign(is_negative, tree.build_product(others)))
    if multiplier is None or (terms := read_terms(brackets[0].terms)) is None:
        return None
    factor = build_term(multiplier)
    if sum(tree.get_number_value(other) is not None for other in others) > 1:
        leading = [] if factor == tree.ONE else [tree.Highlight(factor)]
        working = tree.build_equation(
            attach_sign(is_negative, build_multiplication(*others)), factor
        )
        result = tree.build_product([*leading, *brackets])
        return [Move("polynomials.multiply_coefficients", result, {"working": working})]
    products = tree.build_sum(build_multiplication(factor, term) for term in brackets[0].terms)
    draw_area_model = partial(draw_expansion, [multiplier], terms)
    return [
        Move("polynomials.distribute", products, {}, draw_area_model),
        evaluate_products(products, [[multiplier * term] for term in terms]),
    ]


def evaluate_products(products: Node, values: list[list[Term]]) -> Move:
    """Replace each term of the sum `products` with the terms at the same index of `values`."""
    groups = [list(map(merge_roots, group)) for group in values]
    working = list_changes(tree.get_terms(products), map(build_term_sum, groups))
    result = build_term_sum(term for group in groups for term in group)
    return Move("polynomials.multiply_each", result, {"working": working} if working else {})


def multiply_brackets(node: tree.Product) -> Moves:
    """(a + b)(c + d)  ->  ac + ad + bc + bd, for the first two brackets of a product"""
    factors = flatten_factors(node)
    indices = [index for index, factor in enumerate(factors) if isinstance(factor, tree.Sum)][:2]
    if len(indices) < 2:
        return None
    left, right = (read_terms(tree.get_terms(factors[index])) for index in indices)
    if left is None or right is None:
        return None
    if len(left) * len(right) > MAX_EXPANDED_TERM_COUNT:
        raise UnsupportedQuestionError(f"Expanded term count exceeds {MAX_EXPANDED_TERM_COUNT}")

    def restore_other_factors(expanded: Node) -> Node:
        others = [factor for index, factor in enumerate(factors) if index not in indices]
        others.insert(indices[0], tree.Highlight(expanded) if others else expanded)
        return tree.build_product(others)

    moves = multiply_conjugates(left, right) or multiply_each_pair(left, right)
    return [replace(move, result=restore_other_factors(move.result)) for move in moves]


def multiply_each_pair(left: list[Term], right: list[Term]) -> list[Move]:
    bracket = build_term_sum(right)
    rows = tree.build_sum(build_multiple(term, bracket) for term in left)
    arguments = {"left": build_term_sum(left), "right": bracket}
    return [
        Move(
            "polynomials.multiply_brackets", rows, arguments, partial(draw_expansion, left, right)
        ),
        evaluate_products(rows, [[first * second for second in right] for first in left]),
    ]


def multiply_conjugates(left: list[Term], right: list[Term]) -> Moves:
    """(a + b)(a - b)  ->  a² - b²"""
    if len(left) != 2 or right != [left[0], -left[1]]:
        return None
    first, second = build_term(left[0]), build_term(abs(left[1]))
    squares = tree.Sum((build_power(first, 2), tree.Negation(build_power(second, 2))))
    evaluation = evaluate_products(squares, [[left[0] ** 2], [-(left[1] ** 2)]])
    draw_area_model = partial(draw_expansion, left, right)
    move = Move(
        "polynomials.multiply_conjugates", squares, {"a": first, "b": second}, draw_area_model
    )
    return [move] if evaluation.result == squares else [move, evaluation]


def expand_power(node: tree.Power) -> Moves:
    """(a + b)^n  ->  a^n + n a^(n - 1) b + … + b^n"""
    exponent = tree.get_number_value(node.exponent)
    if not isinstance(node.base, tree.Sum) or not exponent or exponent.denominator != 1:
        return None
    if exponent < 2 or (terms := read_terms(node.base.terms)) is None:
        return None
    if exponent > MAX_EXPANDED_EXPONENT:
        raise UnsupportedQuestionError(f"Exponent of a bracket exceeds {MAX_EXPANDED_EXPONENT}")
    if len(terms) > 2:
        return [Move("polynomials.write_as_product", tree.Product((node.base,) * int(exponent)))]
    return expand_binomial(terms[0], terms[1], int(exponent))


def expand_binomial(first: Term, second: Term, exponent: int) -> list[Move]:
    coefficients = tuple(math.comb(exponent, index) for index in range(exponent + 1))
    pattern_terms, result_terms = [], []
    for index, coefficient in enumerate(coefficients):
        powers = ((first, exponent - index), (second, index))
        factors = [build_power(build_term(term), count) for term, count in powers if count]
        leading = [] if coefficient == 1 else [tree.build_number(coefficient)]
        pattern_terms.append(build_multiplication(*leading, *factors))
        product = first ** (exponent - index) * second**index
        result_terms.append([product.scale_coefficient(coefficient)])
    pattern = tree.build_sum(pattern_terms)
    if exponent == 2:
        letters = {"a": build_term(first), "b": build_term(second)}
        draw_area_model = partial(draw_expansion, [first, second], [first, second])
        move = Move("polynomials.square_binomial", pattern, letters, draw_area_model)
    else:
        move = Move("polynomials.use_pascal", pattern, {"exponent": exponent, "row": coefficients})
    return [move, evaluate_products(pattern, result_terms)]
