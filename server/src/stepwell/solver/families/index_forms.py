"""Questions that ask for a power or a root as the answer, not for its value."""

from fractions import Fraction

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.assumptions import find_positive_variables, state_assumption
from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.question import Question
from stepwell.solver.reading.operations import read_expression
from stepwell.solver.rewriting import Move, Moves, Rule, apply_rules
from stepwell.solver.rules import arithmetic, fractions, monomials, powers
from stepwell.solver.solution import Family, Solution
from stepwell.solver.terms import build_power


def write_root_as_power(node: tree.Root) -> Moves:
    """ⁿ√a  ->  a^(1/n)"""
    return [Move("powers.write_as_power", build_power(node.radicand, Fraction(1, node.index)))]


def write_power_as_root(node: tree.Power) -> Moves:
    """a^(m/n)  ->  ⁿ√(a^m)"""
    exponent = tree.get_number_value(node.exponent)
    if exponent is None or exponent.denominator == 1:
        return None
    root = tree.Root(build_power(node.base, exponent.numerator), exponent.denominator)
    return [Move("powers.write_as_root", root)]


RADICAL_FORM_RULES: list[Rule] = [
    (tree.Power, powers.invert_base),
    (tree.Power, write_power_as_root),
]
INDEX_FORM_RULES: list[Rule] = [
    (tree.Root, write_root_as_power),
    (tree.Power, powers.multiply_exponents),
    ((tree.Product, tree.Quotient, tree.Division), powers.combine_same_base),
    (tree.Product, monomials.multiply_terms),
    (tree.Quotient, monomials.divide_terms),
    (tree.Division, fractions.write_division_as_fraction),
    (tree.Sum, arithmetic.simplify_signs),
    (tree.Sum, fractions.add_numeric_fractions),
    (tree.Sum, arithmetic.add_numbers),
]


def solve_index_form(question: Question) -> Solution | None:
    forms = question.concepts & {"radical_form", "index_form"}
    if len(forms) != 1 or (expression := read_expression(question)) is None:
        return None
    is_radical = "radical_form" in forms
    derivation = apply_rules(expression, RADICAL_FORM_RULES if is_radical else INDEX_FORM_RULES)
    last_factor = tree.get_factors(derivation.result)[-1]
    if not derivation.steps or not (is_radical or isinstance(last_factor, tree.Power)):
        return None
    positive_variables = find_positive_variables(tree.Sum((expression, derivation.result)))
    check = check_equivalence(expression, derivation.result, positive_variables)
    steps = state_assumption(derivation, positive_variables).steps
    return Solution(steps, derivation.result, check, TopicId.EXPONENTS)


INDEX_FORM_FAMILY = Family(
    frozenset({"radical_form", "index_form", "simplify", "convert", "calculate"}), solve_index_form
)
