"""Factorising trinomials of the form a·u² + b·uv + c·v²."""

from dataclasses import replace
from fractions import Fraction
from functools import partial

from stepwell.solver import tree
from stepwell.solver.drawing.area_model import draw_factorization
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.factoring import factor_by_grouping, subtract_squares
from stepwell.solver.rules.shapes import attach_sign, build_multiplication
from stepwell.solver.solution import MessageArgument
from stepwell.solver.terms import (
    Term,
    add_like_terms,
    build_power,
    build_term,
    build_term_sum,
    find_common_factor,
    find_exact_root,
)


def is_quadratic_trinomial(terms: list[Term]) -> bool:
    return len(terms) == 3 and (terms[0] * terms[2]).powers == (terms[1] ** 2).powers


def find_square_root(terms: list[Term]) -> list[Term] | None:
    """Return the binomial whose square is the trinomial `terms`."""
    if not is_quadratic_trinomial(terms) or (first := find_exact_root(terms[0], 2)) is None:
        return None
    second = terms[1] / first.scale_coefficient(2)
    return [first, second] if second.coefficient**2 == terms[2].coefficient else None


def factor_perfect_square(terms: list[Term]) -> Moves:
    """a² ± 2ab + b²  ->  (a ± b)²"""
    if (root := find_square_root(terms)) is None:
        return None
    first, second = build_term(root[0]), build_term(abs(root[1]))
    middle = attach_sign(root[1].coefficient < 0, build_multiplication(tree.TWO, first, second))
    pattern = tree.Sum((build_power(first, 2), middle, build_power(second, 2)))
    letters = {"a": first, "b": second}
    draw_area_model = partial(draw_factorization, root, root)
    return [
        Move("factoring.find_perfect_square", pattern, letters),
        Move(
            "factoring.perfect_square",
            build_power(build_term_sum(root), 2),
            letters,
            draw_area_model,
        ),
    ]


def factor_trinomial(terms: list[Term]) -> Moves:
    """ax² + bx + c  ->  (px + q)(rx + s), from two numbers with product ac and sum b"""
    if not is_quadratic_trinomial(terms):
        return None
    first, middle, last = terms
    product, total = first.coefficient * last.coefficient, middle.coefficient
    if (difference := find_exact_root(Term(total**2 - 4 * product), 2)) is None:
        return None
    numbers = [(total + sign * difference.coefficient) / 2 for sign in (-1, 1)]
    parts = [replace(middle, coefficient=number) for number in numbers]
    highlighted = (tree.Highlight(build_term(part)) for part in parts)
    split = tree.Sum((build_term(first), *highlighted, build_term(last)))
    row = find_common_factor([first, parts[0]])
    columns = [first / row, parts[0] / row]
    arguments: dict[str, MessageArgument] = {
        "product": describe_product(first.coefficient, last.coefficient),
        "sum": total,
        "first": numbers[0],
        "second": numbers[1],
        "middle": build_term(middle),
    }
    draw_area_model = partial(draw_factorization, [row, parts[1] / columns[0]], columns)
    grouping = factor_by_grouping([first, *parts, last])
    return grouping and [
        Move("factoring.split_middle", split, arguments, draw_area_model),
        *grouping,
    ]


def describe_product(leading: Fraction, constant: Fraction) -> MessageArgument:
    if leading == 1:
        return constant
    factors = build_multiplication(tree.build_number(leading), tree.build_number(constant))
    return tree.build_equation(factors, tree.build_number(leading * constant))


def group_perfect_square(terms: list[Term]) -> Moves:
    """a² + 2ab + b² - c²  ->  (a + b)² - c²  ->  (a + b - c)(a + b + c)"""
    if len(terms) != 4:
        return None
    for single in terms:
        others = add_like_terms(term for term in terms if term is not single)
        if (root := find_exact_root(abs(single), 2)) is None:
            continue
        if single.coefficient < 0 and (binomial := find_square_root(others)):
            return subtract_squares(binomial, [root])
        if single.coefficient > 0 and (binomial := find_square_root([-term for term in others])):
            return subtract_squares([root], binomial)
    return None
