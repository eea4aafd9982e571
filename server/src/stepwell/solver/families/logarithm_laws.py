"""Questions that ask to expand a logarithm or to combine several into one."""

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.assumptions import find_positive_variables, state_assumption
from stepwell.solver.families.results import build_solution
from stepwell.solver.question import Question
from stepwell.solver.reading.operations import read_expression
from stepwell.solver.rewriting import Rule, apply_rules
from stepwell.solver.rules import arithmetic, brackets, fractions, logarithms, monomials, powers
from stepwell.solver.rules.like_terms import collect_like_terms
from stepwell.solver.rules.radicals import evaluate_root
from stepwell.solver.rules.rational import cancel_factors
from stepwell.solver.solution import Family, Solution

EXPANSION_RULES: list[Rule] = [
    (tree.Logarithm, logarithms.evaluate_logarithm),
    (tree.Logarithm, logarithms.expand_logarithm),
    ((tree.Negation, tree.Product), monomials.multiply_terms),
    ((tree.Negation, tree.Product), brackets.distribute_term),
    ((tree.Sum, tree.Negation), arithmetic.simplify_signs),
    ((tree.Sum, tree.Negation), brackets.remove_brackets),
    (tree.Product, monomials.normalize_product),
    (tree.Sum, collect_like_terms),
]
COMBINATION_RULES: list[Rule] = [
    (tree.Product, logarithms.raise_coefficient),
    (tree.Power, logarithms.undo_logarithm),
    (tree.Power, powers.evaluate_power),
    (tree.Power, powers.multiply_exponents),
    (tree.Power, powers.distribute_exponent),
    (tree.Root, evaluate_root),
    (tree.Sum, logarithms.combine_logarithms),
    (tree.Quotient, fractions.reduce_fraction),
    (tree.Quotient, cancel_factors),
    (tree.Logarithm, logarithms.evaluate_logarithm),
]


def solve_logarithm_laws(question: Question) -> Solution | None:
    expression = read_expression(question)
    if expression is None or not tree.contains_type(expression, tree.Logarithm):
        return None
    is_expansion = "condense" not in question.concepts and (
        "expand" in question.concepts
        or ("logarithm_laws" in question.concepts and isinstance(expression, tree.Logarithm))
    )
    derivation = apply_rules(expression, EXPANSION_RULES if is_expansion else COMBINATION_RULES)
    is_combined = (
        isinstance(derivation.result, tree.Logarithm) and "calculate" not in question.concepts
    )
    is_evaluated = tree.get_number_value(derivation.result) is not None
    if not derivation.steps or not (is_expansion or is_combined or is_evaluated):
        return None
    positive_variables = find_positive_variables(expression)
    derivation = state_assumption(derivation, positive_variables)
    return build_solution(expression, derivation, TopicId.LOGARITHMS, positive_variables)


LOGARITHM_FAMILY = Family(
    frozenset({"calculate", "simplify", "expand", "condense", "logarithm_laws", "convert"}),
    solve_logarithm_laws,
)
