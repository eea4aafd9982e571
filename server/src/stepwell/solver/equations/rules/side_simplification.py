"""Rules that tidy the sides of an equation or an inequality."""

import math
from collections import Counter
from functools import partial

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    Context,
    Method,
    Rewrite,
    rewrite_as_cases,
    rewrite_sides,
)
from stepwell.solver.equations.structure import (
    get_degree,
    get_kernel,
    has_decimals,
    has_variable,
    list_terms,
)
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

MAX_EXPANDED_DEGREE = 8


def decide_numeric_statement(relation: Relation, context: Context) -> Rewrite | None:
    """6 = 6  ->  always true, and 1 = -4  ->  no solution"""
    if tree.get_variables(relation):
        return None
    is_true = is_satisfied(relation, {})
    message_key = "linear.always_true" if is_true else "linear.never_true"
    rewrite = rewrite_as_cases(message_key, [], statement=relation, variable=context.variable)
    return Rewrite(rewrite.steps, [ALWAYS_TRUE] if is_true else [])


def simplify_terms(relation: Relation, context: Context) -> Rewrite | None:
    """2 * 3x - (-4)  ->  6x + 4"""
    changes = {
        term: simplified
        for term in list_terms(relation)
        if (simplified := simplify_term(term, context)) is not None
    }
    if not changes:
        return None
    sides = (replace_terms(side, changes) for side in relation.sides)
    equalities = tuple(tree.build_equation(*change) for change in changes.items())
    return rewrite_sides("linear.simplify_terms", relation, sides, equalities=equalities)


def simplify_term(term: Node, context: Context) -> Node | None:
    """Return the simpler form of a constant or a monomial, or None if it has none."""
    if is_plain_term(term):
        return None
    variables = tree.get_variables(term)
    is_monomial = not tree.contains_type(term, tree.Sum) and all(
        get_degree(term, variable) for variable in variables
    )
    if variables and not is_monomial:
        return None
    value = terms.evaluate_exactly(term)
    if tree.contains_type(term, tree.Logarithm, tree.Constant) and not value.is_Rational:
        return None
    forms = [terms.build_value(value, as_decimal=flag) for flag in (context.as_decimal, False)]
    return None if count_symbols(term) in map(count_symbols, forms) else forms[0]


def is_plain_term(term: Node) -> bool:
    match term.operand if isinstance(term, tree.Negation) else term:
        case tree.Number() | tree.Variable():
            return True
        case tree.Product((tree.Number(coefficient), tree.Variable())):
            return coefficient != 0
    return False


def count_symbols(term: Node) -> Counter[Node | type[Node]]:
    """Count numbers, letters, minus signs and powers, on which x/3 and (1/3)x agree."""
    nodes = [node for node in tree.walk_tree(term) if node != tree.ONE]
    operands = (node for node in nodes if isinstance(node, tree.Number | tree.Variable))
    operators = (type(node) for node in nodes if isinstance(node, tree.Negation | tree.Power))
    return Counter([*operands, *operators])


def replace_terms(side: Node, changes: dict[Node, Node]) -> Node:
    return tree.build_sum(
        part
        for term in tree.get_terms(side)
        for part in (tree.get_terms(changes[term]) if term in changes else (term,))
    )


def expand_brackets(relation: Relation, context: Context) -> Rewrite | None:
    """a(x + b)  ->  ax + ab"""
    changes = {
        term: expand_term(term, context)
        for term in list_terms(relation)
        if tree.get_variables(term) and has_brackets(term) and not has_logarithm_of_unknown(term)
    }
    if not changes:
        return None
    sides = (replace_terms(side, changes) for side in relation.sides)
    products = tuple(term for term in changes if not isinstance(term, tree.Sum))
    if not products:
        return rewrite_sides("linear.remove_brackets", relation, sides)
    equalities = tuple(tree.build_equation(term, changes[term]) for term in products)
    return rewrite_sides("linear.expand_brackets", relation, sides, equalities=equalities)


def expand_term(term: Node, context: Context) -> Node:
    """A number times one bracket keeps the order of its terms; inner brackets wait a step."""
    coefficient, core = terms.split_coefficient(term)
    if isinstance(core, tree.Sum):
        return terms.scale_terms(core, coefficient, as_decimal=context.as_decimal)
    if (get_degree(term, context.variable) or 0) > MAX_EXPANDED_DEGREE:
        raise UnsupportedQuestionError(f"Degree of a product exceeds {MAX_EXPANDED_DEGREE}")
    return terms.build_polynomial(convert_to_sympy(term), as_decimal=context.as_decimal)


def has_logarithm_of_unknown(term: Node) -> bool:
    logarithms = (node for node in tree.walk_tree(term) if isinstance(node, tree.Logarithm))
    return bool(tree.get_variables(*logarithms))


def has_brackets(term: Node) -> bool:
    match term:
        case tree.Negation(operand) | tree.Quotient(operand) | tree.Division(operand):
            return has_brackets(operand)
        case tree.Power(base, tree.Number(exponent)):
            return exponent.denominator == 1 and has_brackets(base)
        case tree.Product(factors):
            return any(map(has_brackets, factors))
    return isinstance(term, tree.Sum)


def collect_like_terms(relation: Relation, context: Context) -> Rewrite | None:
    """ax + bx  ->  (a + b)x"""
    add_terms = partial(terms.add_terms, as_decimal=context.as_decimal)
    groups = [group for side in relation.sides for group in list_combinable_groups(side)]
    if not groups:
        return None
    sides = (add_terms(tree.get_terms(side)) for side in relation.sides)
    equalities = tuple(tree.build_equation(tree.Sum(group), add_terms(group)) for group in groups)
    # "s = 6 + 6" is a calculation, with no other term to tell the like terms from.
    is_calculation = not any(
        tree.get_variables(side) for side in relation.sides if list_combinable_groups(side)
    )
    message_key = "linear.simplify_terms" if is_calculation else "linear.collect_like_terms"
    return rewrite_sides(message_key, relation, sides, equalities=equalities)


def list_combinable_groups(side: Node) -> list[tuple[Node, ...]]:
    """Return each group of like terms, or the whole of `side` if it only has a 0 to drop."""
    if not isinstance(side, tree.Sum):
        return []
    groups = [group for group in terms.group_like_terms(side.terms).values() if len(group) > 1]
    has_zero = any(terms.split_coefficient(term)[0] == 0 for term in side.terms)
    return groups or ([side.terms] if has_zero else [])


def clear_fractions(relation: Relation, context: Context) -> Rewrite | None:
    """x/2 + x/3 = 5  ->  3x + 2x = 30"""
    fractions = [term for term in list_terms(relation) if get_denominator(term) > 1]
    if not fractions or not should_clear_fractions(fractions, relation, context):
        return None
    multiplier = math.lcm(*map(get_denominator, fractions))
    sides = (
        terms.scale_terms(s, multiplier, as_decimal=context.as_decimal) for s in relation.sides
    )
    return rewrite_sides("linear.clear_fractions", relation, sides, multiplier=multiplier)


def get_denominator(term: Node) -> int:
    """Return the denominator of the coefficient, or 1 if it is written as a decimal."""
    _, bottom = terms.split_quotient(term)
    is_decimal = bottom == tree.ONE and has_decimals(term)
    return 1 if is_decimal else terms.split_coefficient(term)[0].denominator


def should_clear_fractions(fractions: list[Node], relation: Relation, context: Context) -> bool:
    """A single unknown term, as in x/3 + 2 = 5, is quicker to isolate directly."""
    variable = context.variable
    if context.method is Method.CLEARING_FRACTIONS or get_degree(relation, variable) != 1:
        return True
    kernels = [kernel for term in fractions if (kernel := get_kernel(term, variable))]
    unknown_count = sum(has_variable(term, variable) for term in list_terms(relation))
    has_other_terms = len(list_terms(relation)) > len(relation.sides)
    return bool(kernels) and (
        kernels != [variable] or unknown_count > 1 or (len(fractions) > 1 and has_other_terms)
    )


def clear_decimals(relation: Relation, context: Context) -> Rewrite | None:
    """0.6y + 3 = 9  ->  6y + 30 = 90"""
    is_linear = get_degree(relation, context.variable) == 1
    if is_linear and context.method is not Method.CLEARING_DECIMALS:
        return None
    place_count = max(
        tree.count_decimal_places(terms.split_coefficient(term)[0]) or 0
        for term in list_terms(relation)
    )
    if place_count == 0:
        return None
    multiplier = 10**place_count
    sides = (terms.scale_terms(side, multiplier) for side in relation.sides)
    return rewrite_sides("linear.clear_decimals", relation, sides, multiplier=multiplier)
