"""Questions that ask for a polynomial's factors."""

from functools import partial

from sympy import divisors

from stepwell.curriculum import TopicId
from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.catalog import render_text
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.factorization import (
    COMMON_FACTOR_RULES,
    FACTORING_RULES,
    TRIAL_RULES,
    factor_expression,
    factor_quadratic_form,
)
from stepwell.solver.linear_text import format_label
from stepwell.solver.named_methods import check_named_methods
from stepwell.solver.polynomials import (
    expand_polynomial,
    find_irreducible_factors,
    is_rational_function,
    list_divisors,
    read_factored_form,
)
from stepwell.solver.question import Question
from stepwell.solver.rewriting import Derivation
from stepwell.solver.rules.trinomials import describe_product, is_quadratic_trinomial
from stepwell.solver.solution import Family, PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.tree import Node
from stepwell.steps import Visual
from stepwell.visuals import MAX_TABLE_ROWS, TableRow, TableSpec, build_visual

MAX_TABULATED_PRODUCT = 10_000
METHOD_RULE_KEYS = {
    "substitution": {"factoring.substitute"},
    "trial_and_error": {"factoring.test_brackets"},
}


def solve_factoring(question: Question) -> Solution | None:
    is_requested = question.concepts & {"factor", "extract_factor"}
    if not is_requested or (polynomial := read_polynomial(question)) is None:
        return None
    irreducible = find_irreducible_factors(polynomial)
    is_common_factor_only = "common_factor" in question.concepts
    derivation = factor_by_named_method(polynomial, question.concepts)
    if expand_polynomial(tree.build_difference(polynomial, derivation.result)):
        raise UnsupportedQuestionError("The factors do not multiply out to the question")
    bracket_count = read_factored_form(derivation.result).brackets.total()
    is_unfactored = isinstance(derivation.result, tree.Sum)
    if bracket_count != irreducible.brackets.total() and (
        is_unfactored or not is_common_factor_only
    ):
        raise UnsupportedQuestionError("The rules stopped before the factorisation was complete")
    if is_unfactored:
        return explain_prime(derivation)
    if not derivation.steps:
        return None
    check_named_methods(question.concepts, METHOD_RULE_KEYS, derivation.steps)
    formulas = [tree.build_equation(derivation.result, polynomial)]
    check = PassedCheck(Phrase("checks.multiplied_out"), formulas)
    return Solution(derivation.steps, derivation.result, check, TopicId.FACTORING)


def factor_by_named_method(polynomial: Node, concepts: frozenset[str]) -> Derivation:
    if "common_factor" in concepts:
        return factor_expression(polynomial, COMMON_FACTOR_RULES)
    rules = TRIAL_RULES if "trial_and_error" in concepts else FACTORING_RULES
    derivation = Derivation([], polynomial)
    if "substitution" in concepts:
        derivation = factor_quadratic_form(polynomial, rules)
    return derivation.extend(partial(factor_expression, rules=rules))


def read_polynomial(question: Question) -> Node | None:
    """Return the only statement, apart from a general form such as "of the form x² + bx + c"."""
    match question.statements:
        case (_, statement) if "general_form #" in question.outline.removesuffix("#"):
            pass
        case (statement,):
            pass
        case _:
            return None
    has_variable_divisor = tree.get_variables(*list_divisors(statement))
    is_supported = is_rational_function(statement) and not has_variable_divisor
    return statement if is_supported and tree.get_variables(statement) else None


def explain_prime(derivation: Derivation) -> Solution:
    polynomial = derivation.result
    terms = expand_polynomial(polynomial)
    if any(term.coefficient.denominator != 1 for term in terms):
        raise UnsupportedQuestionError("Only a polynomial with integer coefficients can be prime")
    steps = [*derivation.steps, SolverStep("factoring.no_common_factor", {}, polynomial)]
    if is_quadratic_trinomial(terms):
        first, middle, last = (term.coefficient for term in terms)
        arguments = {"product": describe_product(first, last), "sum": middle}
        draw_table = partial(draw_factor_pairs, int(first * last))
        steps.append(SolverStep("factoring.no_factor_pair", arguments, polynomial, draw_table))
    else:
        steps.append(SolverStep("factoring.no_pattern", {}, polynomial))
    check = PassedCheck(Phrase("checks.irreducible"), [polynomial])
    return Solution(steps, Phrase("checks.prime"), check, TopicId.FACTORING)


def draw_factor_pairs(product: int, locale: Locale) -> Visual | None:
    """Tabulate the integer pairs with `product`; return None if there are too many."""
    if abs(product) > MAX_TABULATED_PRODUCT:
        return None
    factors = [
        sign * item for item in divisors(product) if item**2 <= abs(product) for sign in (1, -1)
    ]
    if len(factors) > MAX_TABLE_ROWS:
        return None
    rows = []
    for factor in factors:
        values = (factor, product // factor, factor + product // factor)
        first, second, total = (format_label(tree.build_number(value)) for value in values)
        rows.append(TableRow(cells=[f"{first}, {second}", total], mark="cross"))
    alt, *headers = (
        render_text(Phrase(key), locale)
        for key in ("factoring.pairs_alt", "factoring.pair_header", "factoring.sum_header")
    )
    return build_visual(TableSpec(alt=alt, headers=headers, rows=rows))


FACTORING_FAMILY = Family(
    frozenset(
        {"factor", "extract_factor", "common_factor", "general_form", "simplify", *METHOD_RULE_KEYS}
    ),
    solve_factoring,
)
