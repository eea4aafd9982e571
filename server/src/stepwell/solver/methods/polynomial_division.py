"""Division of a polynomial by a single term, or by long division."""

from stepwell.solver import tree
from stepwell.solver.polynomials import expand_polynomial, is_polynomial
from stepwell.solver.rewriting import Derivation, apply_moves
from stepwell.solver.rules.denominators import split_numerator
from stepwell.solver.rules.fractions import place_over
from stepwell.solver.solution import SolverStep
from stepwell.solver.terms import (
    Term,
    add_like_terms,
    build_term,
    build_term_sum,
    read_term,
    read_terms,
)
from stepwell.solver.tree import Node


def divide_polynomials(node: Node) -> Derivation | None:
    """Return None unless `node` divides an expanded polynomial by one of no higher degree."""
    if not isinstance(node, tree.Quotient | tree.Division):
        return None
    dividend, divisor = tree.get_children(node)
    if not is_polynomial(dividend) or not is_polynomial(divisor) or not tree.get_variables(divisor):
        return None
    dividend_terms, divisor_terms = expand_polynomial(dividend), expand_polynomial(divisor)
    if len(read_terms(tree.get_terms(dividend)) or ()) != len(dividend_terms) or not dividend_terms:
        return None
    if read_term(divisor):
        moves = split_numerator(tree.Quotient(dividend, divisor))
        return apply_moves(node, moves) if moves else None
    if len(tree.get_variables(node)) > 1 or len(divisor_terms) < 2:
        return None
    if dividend_terms[0].degree < divisor_terms[0].degree:
        return None
    return apply_long_division(dividend_terms, divisor_terms)


def apply_long_division(remainder: list[Term], divisor: list[Term]) -> Derivation:
    steps, quotient = [], []
    divisor_node = build_term_sum(divisor)
    while remainder and remainder[0].degree >= divisor[0].degree:
        term = remainder[0] / divisor[0]
        quotient.append(term)
        product = [term * item for item in divisor]
        difference = tree.Sum((build_term_sum(remainder), tree.Negation(build_term_sum(product))))
        division = tree.Division(build_term(remainder[0]), build_term(divisor[0]))
        totals = add_like_terms([*remainder, *(-item for item in product)])
        remainder = [total for total in totals if total.coefficient]
        arguments = {
            "working": tree.build_equation(division, build_term(term)),
            "term": build_term(term),
            "divisor": divisor_node,
        }
        formula = tree.build_equation(difference, tree.Highlight(build_term_sum(remainder)))
        steps.append(SolverStep("rational.divide_leading_terms", arguments, formula))
    quotient_node, remainder_node = build_term_sum(quotient), build_term_sum(remainder)
    if not remainder:
        steps.append(SolverStep("rational.write_quotient", {}, tree.Highlight(quotient_node)))
        return Derivation(steps, quotient_node)
    fraction = tree.Highlight(place_over(remainder_node, divisor_node))
    result = tree.Sum((*tree.get_terms(quotient_node), fraction))
    steps.append(SolverStep("rational.write_remainder", {"remainder": remainder_node}, result))
    return Derivation(steps, tree.remove_highlights(result))
