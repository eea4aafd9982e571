"""Chooses the next rule for an equation, in the order that a teacher would."""

from collections.abc import Sequence
from dataclasses import replace

from stepwell.solver import tree
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    Context,
    Method,
    Rewrite,
    Rule,
    apply_first_rule,
    reduce_cases,
    rewrite_as_cases,
    rewrite_sides,
)
from stepwell.solver.equations.rules import (
    balancing,
    exponential,
    inversion,
    logarithmic,
    polynomial,
    quadratic,
    rational,
    side_simplification,
)
from stepwell.solver.equations.rules.quadratic_form import find_substitution
from stepwell.solver.equations.structure import (
    count_occurrences,
    get_degree,
    has_variable,
    list_kernels,
    list_terms,
)
from stepwell.solver.tree import Relation


def reduce_equation(equation: Relation, context: Context) -> Rewrite:
    """Return steps that end in cases of the form `x = value`, or in ALWAYS_TRUE.

    The cases contain every root of `equation`, and may contain extraneous ones.
    """
    return reduce_cases([equation], context, advance_equation)


def advance_equation(equation: Relation, context: Context) -> Rewrite | None:
    left, right = equation.sides
    if equation is ALWAYS_TRUE:
        return None
    if left == context.variable and not has_variable(right, context.variable):
        tidied = side_simplification.simplify_terms(equation, context)
        return tidied or side_simplification.collect_like_terms(equation, context)
    return apply_first_rule(select_rules(equation, context), equation, context)


def select_rules(equation: Relation, context: Context) -> Sequence[Rule]:
    match get_degree(equation, context.variable):
        case None:
            return NON_POLYNOMIAL_RULES
        case 0:
            return [side_simplification.decide_numeric_statement]
        case 1:
            return select_linear_rules(equation)
        case 2:
            return QUADRATIC_RULES.get(context.method, QUADRATIC_RULES[None])
    return HIGHER_DEGREE_RULES


def select_linear_rules(relation: Relation) -> Sequence[Rule]:
    """A coefficient such as (a + b) or (1 + π) is divided out, not expanded."""
    is_irrational = tree.contains_type(relation, tree.Constant, tree.Root, tree.Logarithm)
    return FORMULA_RULES if is_irrational or len(tree.get_variables(relation)) > 1 else LINEAR_RULES


def isolate_single_kernel(equation: Relation, context: Context) -> Rewrite | None:
    """3(x - 1)² + 4 = 16  ->  (x - 1)² = 4, one move at a time"""
    match list_kernels(equation, context.variable):
        case [tree.Power() as kernel]:
            return balancing.isolate_kernel(equation, kernel, context)
        case [kernel] if count_occurrences(equation, context.variable) == 1:
            return balancing.isolate_kernel(equation, kernel, context)
    return None


def undo_operations(formula: Relation, context: Context) -> Rewrite | None:
    """P = 2(l + w)  ->  P/2 = l + w, unless a term without the unknown needs expanding first"""
    others = (term for term in list_terms(formula) if not has_variable(term, context.variable))
    products = (term for term in others if isinstance(term, tree.Product))
    if any(
        tree.get_variables(term) and side_simplification.has_brackets(term) for term in products
    ):
        return None
    return isolate_single_kernel(formula, context)


def isolate_function(relation: Relation, context: Context) -> Rewrite | None:
    """2√x + 1 = x  ->  2√x = x - 1, for the first kernel that is not a polynomial"""
    kernels = list_kernels(relation, context.variable)
    kernel = next(item for item in kernels if get_degree(item, context.variable) is None)
    return balancing.isolate_kernel(relation, kernel, context)


def put_highest_power_left(relation: Relation, context: Context) -> Rewrite | None:
    """x + 6 = x²  ->  x² = x + 6"""
    left, right = (get_degree(side, context.variable) or 0 for side in relation.sides)
    return balancing.swap_sides(relation, context.variable) if left < right else None


def substitute_new_variable(equation: Relation, context: Context) -> Rewrite | None:
    """x⁴ - 5x² + 4 = 0  ->  u² - 5u + 4 = 0  ->  x² = 1 or x² = 4"""
    new = tree.Variable("t" if context.variable.name == "u" else "u")
    substitution = find_substitution(equation, new, context)
    if substitution is None:
        return None
    definition = tree.build_equation(new, substitution.value)
    sides = (tree.substitute_nodes(side, substitution.replacements) for side in equation.sides)
    forward = rewrite_sides("equations.substitute", equation, sides, definition=definition)
    solving = reduce_equation(forward.cases[0], replace(context, variable=new))
    if ALWAYS_TRUE in solving.cases:
        return None
    restored = tree.Highlight(substitution.value)
    cases = [tree.build_equation(restored, case.sides[1]) for case in solving.cases]
    back = rewrite_as_cases("equations.substitute_back", cases, new=new, value=substitution.value)
    return Rewrite([*forward.steps, *solving.steps, *(back.steps if cases else ())], back.cases)


SIMPLIFICATION_RULES: list[Rule] = [
    side_simplification.simplify_terms,
    side_simplification.clear_fractions,
    side_simplification.expand_brackets,
    side_simplification.collect_like_terms,
    side_simplification.clear_decimals,
]
LINEAR_RULES: list[Rule] = [*SIMPLIFICATION_RULES, balancing.isolate_variable]
FORMULA_RULES: list[Rule] = [side_simplification.simplify_terms, undo_operations, *LINEAR_RULES]
ROOT_RULES: list[Rule] = [
    side_simplification.simplify_terms,
    side_simplification.collect_like_terms,
    inversion.take_root,
    isolate_single_kernel,
]
STANDARD_FORM_RULES: list[Rule] = [
    *SIMPLIFICATION_RULES,
    put_highest_power_left,
    polynomial.make_side_zero,
    polynomial.divide_by_common_factor,
]
FACTORING_RULES: list[Rule] = [
    polynomial.split_zero_product,
    *STANDARD_FORM_RULES,
    polynomial.factorise_left_side,
    quadratic.apply_quadratic_formula,
]
SQUARE_RULES: list[Rule] = [
    *ROOT_RULES,
    side_simplification.expand_brackets,
    put_highest_power_left,
    quadratic.write_as_square,
    quadratic.separate_constant,
    quadratic.make_monic,
    quadratic.add_square_of_half,
]
QUADRATIC_RULES: dict[Method | None, list[Rule]] = {
    None: [polynomial.split_zero_product, *ROOT_RULES, *FACTORING_RULES],
    Method.FACTORING: FACTORING_RULES,
    Method.SQUARE_ROOT: SQUARE_RULES,
    Method.COMPLETING_THE_SQUARE: SQUARE_RULES,
    Method.QUADRATIC_FORMULA: [*STANDARD_FORM_RULES, quadratic.apply_quadratic_formula],
}
HIGHER_DEGREE_RULES: list[Rule] = [
    polynomial.split_zero_product,
    *ROOT_RULES,
    substitute_new_variable,
    *STANDARD_FORM_RULES,
    polynomial.factorise_left_side,
]
NON_POLYNOMIAL_RULES: list[Rule] = [
    exponential.equate_exponents,
    exponential.write_with_same_base,
    polynomial.split_zero_product,
    logarithmic.equate_arguments,
    logarithmic.combine_logarithms,
    side_simplification.simplify_terms,
    side_simplification.collect_like_terms,
    logarithmic.convert_to_exponential,
    logarithmic.gather_logarithms,
    exponential.take_logarithms,
    substitute_new_variable,
    inversion.raise_to_power,
    inversion.split_absolute_value,
    rational.cross_multiply,
    rational.factorise_denominators,
    rational.multiply_by_denominator,
    isolate_function,
]
