"""Chooses the next rule for an inequality. Linear moves are shared with equations."""

from collections.abc import Sequence
from typing import Literal

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import strategy
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    REVERSED_OPERATORS,
    Context,
    Rewrite,
    Rule,
    apply_first_rule,
    join_statements,
    reduce_cases,
    rewrite_as_cases,
)
from stepwell.solver.equations.rules import balancing, side_simplification
from stepwell.solver.equations.structure import get_degree, has_variable
from stepwell.solver.inequalities import intervals, sign_analysis
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Relation


def advance_inequality(inequality: Relation, context: Context) -> Rewrite | None:
    if inequality.operators == ("=",):
        return strategy.advance_equation(inequality, context)
    dependent_sides = [side for side in inequality.sides if has_variable(side, context.variable)]
    if dependent_sides != [context.variable] or inequality.sides[-2] != context.variable:
        return apply_first_rule(select_rules(inequality, context), inequality, context)
    if len(inequality.operators) > 1 and inequality.operators[0] in ">≥":
        return balancing.swap_sides(inequality, context.variable)
    tidied = side_simplification.simplify_terms(inequality, context)
    return tidied or side_simplification.collect_like_terms(inequality, context)


def select_rules(inequality: Relation, context: Context) -> Sequence[Rule]:
    degrees = [get_degree(side, context.variable) for side in inequality.sides]
    if all(degree == 0 for degree in degrees):
        return [side_simplification.decide_numeric_statement]
    if len(degrees) > 2:
        return strategy.select_linear_rules(inequality) if degrees == [0, 1, 0] else [split_chain]
    match get_degree(inequality, context.variable):
        case None:
            return NON_POLYNOMIAL_RULES
        case 1:
            return strategy.select_linear_rules(inequality)
    return POLYNOMIAL_RULES


def remove_absolute_value(inequality: Relation, context: Context) -> Rewrite | None:
    """|A| < B  ->  -B < A < B, and |A| > B  ->  A < -B or A > B"""
    (absolute, bound), (operator,) = inequality.sides, inequality.operators
    if not isinstance(absolute, tree.Absolute) or tree.contains_type(bound, tree.Absolute):
        return None
    content, value, is_less = absolute.operand, convert_to_sympy(bound), operator in "<≤"
    if value.is_negative or (value == 0 and operator in "<≥"):
        extent = Phrase(f"inequalities.{'nowhere' if is_less else 'everywhere'}")
        arguments: dict[str, MessageArgument] = {
            "absolute": absolute,
            "statement": inequality,
            "extent": extent,
        }
        step = SolverStep("inequalities.compare_absolute_value", arguments, None)
        return Rewrite([step], [] if is_less else [ALWAYS_TRUE])
    if value == 0 and is_less:
        case = tree.build_equation(tree.Highlight(content), bound)
        return rewrite_as_cases("equations.absolute_value_zero", [case], content=content)
    upper = tree.Highlight(bound)
    lower = upper if value == 0 else tree.Highlight(tree.negate_term(bound))
    if is_less:
        message_key = "inequalities.absolute_value_within"
        cases = [Relation((lower, content, upper), (operator, operator))]
    else:
        message_key = "inequalities.absolute_value_outside"
        below = Relation((content, lower), (REVERSED_OPERATORS[operator],))
        cases = [below, Relation((content, upper), (operator,))]
    return rewrite_as_cases(message_key, cases, content=content, bound=bound)


def split_chain(chain: Relation, context: Context) -> Rewrite:
    """A < B < C  ->  A < B and B < C"""
    parts = [Relation(chain.sides[n : n + 2], (sign,)) for n, sign in enumerate(chain.operators)]
    step = SolverStep("inequalities.split_chain", {"chain": chain}, join_statements(parts, "and"))
    combined = reduce_compound(parts, "and", context)
    return Rewrite([step, *combined.steps], combined.cases)


def reduce_compound(
    inequalities: Sequence[Relation], connective: Literal["and", "or"], context: Context
) -> Rewrite:
    """Solve each inequality, then take the overlap or the union."""
    results = [reduce_cases([item], context, advance_inequality) for item in inequalities]
    if len(results) == 1:
        return results[0]
    steps: list[SolverStep] = []
    for number, (inequality, result) in enumerate(zip(inequalities, results, strict=True), 1):
        heading = SolverStep("inequalities.solve_part", {"number": str(number)}, inequality)
        steps += [heading, *result.steps] if result.steps else []
    combine = sympy.Intersection if connective == "and" else sympy.Union
    solution_set = combine(*(intervals.convert_to_set(result.cases) for result in results))
    cases = intervals.convert_to_cases(solution_set, context)
    extent, formula = intervals.describe_extent(cases)
    message_key = f"inequalities.{'intersect' if connective == 'and' else 'unite'}"
    return Rewrite([*steps, SolverStep(message_key, {"extent": extent}, formula)], cases)


POLYNOMIAL_RULES: list[Rule] = [
    sign_analysis.analyse_product,
    *strategy.STANDARD_FORM_RULES,
    sign_analysis.analyse_polynomial,
]
NON_POLYNOMIAL_RULES: list[Rule] = [
    sign_analysis.analyse_fraction,
    side_simplification.simplify_terms,
    side_simplification.collect_like_terms,
    remove_absolute_value,
    strategy.isolate_function,
]
