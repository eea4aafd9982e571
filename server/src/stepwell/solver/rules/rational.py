"""Operations on fractions of polynomials."""

from collections.abc import Iterable
from functools import reduce

from stepwell.solver import tree
from stepwell.solver.polynomials import (
    UNIT_FORM,
    FactoredForm,
    expand_polynomial,
    find_irreducible_factors,
    is_polynomial,
    multiply_forms,
    read_factored_form,
)
from stepwell.solver.rewriting import Move, Moves, has_zero_divisor
from stepwell.solver.rules.fractions import place_over
from stepwell.solver.rules.like_terms import collect_like_terms
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_multiplication,
    flatten_factors,
    get_fraction_parts,
    is_fraction,
    list_changes,
    split_sign,
)
from stepwell.solver.terms import build_term_sum
from stepwell.solver.tree import Node


def simplify_polynomial(node: tree.Sum) -> Moves:
    """a(b + c) - (b - d)  ->  ab + ac - b + d, then collect like terms, in one move each"""
    if not is_polynomial(node):
        return None
    if not any(tree.contains_type(term, tree.Sum) for term in node.terms):
        moves = collect_like_terms(node)
        return moves and moves[-1:]
    groups = [expand_polynomial(item) for item in node.terms]
    expanded = build_term_sum(term for group in groups for term in group)
    if working := list_changes(node.terms, map(build_term_sum, groups)):
        return [Move("polynomials.expand_all", expanded, {"working": working})]
    return [Move("polynomials.remove_brackets", expanded)]


def are_polynomial_fractions(nodes: list[Node]) -> bool:
    parts = (part for node in nodes for part in get_fraction_parts(node))
    return any(map(is_fraction, nodes)) and all(map(is_polynomial, parts))


def build_factored_fraction(numerator: FactoredForm, denominator: FactoredForm) -> Node:
    if denominator == UNIT_FORM:
        return numerator.build_node()
    return place_over(numerator.build_node(), denominator.build_node())


def show_factors(
    message_key: str, result: Node, parts: Iterable[Node], forms: Iterable[FactoredForm]
) -> list[Move]:
    """Return no move if every one of `parts` is its factored form, in any order of terms."""
    pairs = dict.fromkeys(zip(parts, (form.build_node() for form in forms), strict=True))
    working = tuple(
        tree.build_equation(part, factored)
        for part, factored in pairs
        if set(tree.get_terms(part)) != set(tree.get_terms(factored))
    )
    return [Move(message_key, result, {"working": working})] if working else []


def cancel_factors(node: tree.Quotient) -> Moves:
    """(ac)/(bc)  ->  a/b, after factorising both parts"""
    if not are_polynomial_fractions([node]):
        return None
    numerator, denominator = map(find_irreducible_factors, (node.numerator, node.denominator))
    if not numerator.term.coefficient or denominator == UNIT_FORM:
        return [Move("arithmetic.divide", node.numerator)]
    common = numerator.find_common_factor(denominator)
    signed_common = common * FactoredForm(denominator.term / abs(denominator.term))
    if signed_common == UNIT_FORM or (
        common == UNIT_FORM and isinstance(node.denominator, tree.Sum)
    ):
        return None
    factored = tree.Quotient(numerator.build_node(), denominator.build_node())
    moves = show_factors(
        "rational.factor_parts", factored, tree.get_children(node), (numerator, denominator)
    )
    result = build_factored_fraction(numerator / signed_common, denominator / signed_common)
    if common == UNIT_FORM:
        return [*moves, Move("fractions.move_sign", result)]
    return [*moves, Move("rational.cancel", result, {"factor": common.build_node()})]


def multiply_rational(node: tree.Product) -> Moves:
    """a/b × c/d  ->  ac/bd, with every part factorised"""
    factors = flatten_factors(node)
    if not are_polynomial_fractions(factors):
        return None
    parts = [part for factor in factors for part in get_fraction_parts(factor)]
    forms = [find_irreducible_factors(part) for part in parts]
    numerators, denominators = forms[::2], forms[1::2]
    factored = build_multiplication(*map(build_factored_fraction, numerators, denominators))
    product = build_factored_fraction(multiply_forms(numerators), multiply_forms(denominators))
    moves = show_factors("rational.factor_parts", factored, parts, forms)
    return [*moves, Move("rational.multiply", product)]


def add_like_fractions(node: tree.Sum) -> Moves:
    """a/c + b/c  ->  (a + b)/c"""
    numerators, denominators = zip(*map(get_fraction_parts, node.terms), strict=True)
    if len(set(denominators)) > 1 or not are_polynomial_fractions(list(node.terms)):
        return None
    return [Move("fractions.join_numerators", tree.Quotient(tree.Sum(numerators), denominators[0]))]


def use_common_denominator(node: tree.Sum) -> Moves:
    """a/b + c/d  ->  ad/bd + cb/bd, over the lowest common denominator"""
    if not are_polynomial_fractions(list(node.terms)):
        return None
    signs, magnitudes = zip(*map(split_sign, node.terms), strict=True)
    numerators, denominators = zip(*map(get_fraction_parts, magnitudes), strict=True)
    forms = [find_irreducible_factors(denominator) for denominator in denominators]
    common = reduce(FactoredForm.find_common_multiple, forms)
    factored, scaled = [], []
    for is_negative, numerator, form in zip(signs, numerators, forms, strict=True):
        top = read_factored_form(numerator)
        factored.append(attach_sign(is_negative, build_factored_fraction(top, form)))
        scaled.append(
            attach_sign(is_negative, build_factored_fraction(top * (common / form), common))
        )
    arguments = {"denominator": common.build_node()}
    scaling = Move("fractions.common_denominator", tree.build_sum(scaled), arguments)
    moves = show_factors(
        "rational.factor_denominators", tree.build_sum(factored), denominators, forms
    )
    return [*moves, scaling]


def clear_inner_fractions(node: Node) -> Moves:
    """(1/a + 1/b)/(c/a)  ->  (b + a)/(cb), by multiplying both parts by the common denominator"""
    if not isinstance(node, tree.Quotient):
        return None
    parts = tree.get_children(node)
    terms = [term for part in parts for term in tree.get_terms(part)]
    if not are_polynomial_fractions(terms) or has_zero_divisor(node):
        return None
    forms = {term: find_irreducible_factors(get_fraction_parts(term)[1]) for term in terms}
    common = reduce(FactoredForm.find_common_multiple, forms.values())
    multiplier = common.build_node()
    products = {
        term: (read_factored_form(get_fraction_parts(term)[0]) * (common / form)).build_node()
        for term, form in forms.items()
    }
    scaled = (build_multiplication(part, tree.Highlight(multiplier)) for part in parts)
    cleared = (tree.build_sum(products[term] for term in tree.get_terms(part)) for part in parts)
    working = tuple(
        tree.build_equation(build_multiplication(term, multiplier), product)
        for term, product in products.items()
    )
    return [
        Move("rational.multiply_by_lcd", tree.Quotient(*scaled), {"multiplier": multiplier}),
        Move("polynomials.multiply_each", tree.Quotient(*cleared), {"working": working}),
    ]
