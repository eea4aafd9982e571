"""Reads a question about inequalities and assembles its solution and check."""

from collections.abc import Sequence
from itertools import pairwise
from typing import Literal

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.equations import checks, domain
from stepwell.solver.equations.engine import ALWAYS_TRUE, Context, Method, join_alternatives
from stepwell.solver.equations.reading import (
    SOLVING_CONCEPTS,
    asks_for_solutions,
    list_words_between,
    prefers_decimals,
)
from stepwell.solver.equations.structure import get_degree, is_algebraic
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.errors import require_check
from stepwell.solver.inequalities import diagrams, intervals
from stepwell.solver.inequalities.strategy import reduce_compound
from stepwell.solver.question import Question
from stepwell.solver.solution import (
    Family,
    MessageArgument,
    PassedCheck,
    Phrase,
    Solution,
    SolverStep,
)
from stepwell.solver.tree import Node, Relation

MAX_CHAIN_LENGTH = 2
CONCEPTS = SOLVING_CONCEPTS | {
    "inequality",
    "system",
    "interval_notation",
    "number_line",
    "graph",
    "graphing",
}


def solve_inequality_question(question: Question) -> Solution | None:
    letters = tree.get_variables(*question.statements)
    statements = [item for item in question.statements if item not in letters]
    inequalities = [
        item for item in statements if isinstance(item, Relation) and is_supported(item)
    ]
    if not inequalities or inequalities != statements or len(letters) != 1:
        return None
    connective = read_connective(question, inequalities)
    if connective is None or not asks_for_solutions(question):
        return None
    method = Method.GRAPHING if "graphing" in question.concepts else None
    context = Context(letters[0], prefers_decimals(question, *inequalities), method)
    if not all(domain.is_piecewise_rational(item, context) for item in inequalities):
        return None
    reduction = reduce_compound(inequalities, connective, context)
    solution_set = intervals.convert_to_set(reduction.cases)
    check = check_solution_set(inequalities, connective, solution_set, context)
    as_intervals = "interval_notation" in question.concepts
    steps = [
        *reduction.steps,
        *list_closing_steps(inequalities, solution_set, context, as_intervals),
    ]
    answer = state_answer(solution_set, context, as_intervals)
    return Solution(steps, answer, check, TopicId.INEQUALITIES) if steps else None


def is_supported(relation: Relation) -> bool:
    operators = set(relation.operators)
    is_monotonic = operators <= {"<", "≤"} or operators <= {">", "≥"}
    return is_monotonic and len(relation.operators) <= MAX_CHAIN_LENGTH and is_algebraic(relation)


def read_connective(
    question: Question, inequalities: Sequence[Node]
) -> Literal["and", "or"] | None:
    """Return None for a mixture of "and" and "or", and for a list of separate exercises."""
    words = list_words_between(question, inequalities)
    if "or" in words:
        return "or" if words.count("or") == len(inequalities) - 1 else None
    is_system = "system" in question.concepts or r"\begin" in question.text
    is_joined = "and" in words and "solve" not in words
    return "and" if len(inequalities) == 1 or is_system or is_joined else None


def list_closing_steps(
    inequalities: Sequence[Relation], solution_set: sympy.Set, context: Context, as_intervals: bool
) -> list[SolverStep]:
    if solution_set.is_empty:
        return []
    notation = intervals.format_interval_notation(solution_set, context) if as_intervals else None
    number_line = draw_within_limits(diagrams.draw_number_line, solution_set, context)
    bounds = intervals.list_bounds(solution_set)
    remarks = tuple(
        Phrase(
            f"inequalities.{'filled' if bound in solution_set else 'hollow'}_point",
            {"value": intervals.build_bound(bound, context)},
        )
        for bound in bounds
    )
    arguments: dict[str, MessageArgument] = {
        "remarks": remarks or Phrase("inequalities.whole_line"),
        "caption": Phrase("inequalities.interval_caption") if as_intervals else "",
    }
    steps = [SolverStep("inequalities.show_number_line", arguments, notation, number_line)]
    match inequalities:
        case [inequality] if bounds and needs_value_table(inequality, context):
            steps += list_value_table_steps(inequality, bounds, context)
    return [step for step in steps if step.build_visual]


def needs_value_table(inequality: Relation, context: Context) -> bool:
    """A sign analysis has its own table, and an inequality such as x > 3 needs none."""
    if tree.contains_type(inequality, tree.Absolute):
        return not domain.list_denominators(inequality, context)
    return (
        get_degree(inequality, context.variable) == 1 and context.variable not in inequality.sides
    )


def list_value_table_steps(
    inequality: Relation, bounds: Sequence[sympy.Expr], context: Context
) -> list[SolverStep]:
    # Each bound is repeated so that it is tested as well as the intervals beside it.
    limits = [-sympy.oo, *sorted([*bounds, *bounds]), sympy.oo]
    tests = [intervals.run_test(inequality, *pair, context) for pair in pairwise(limits)]
    table = draw_within_limits(diagrams.draw_value_table, inequality, tests, context)
    return [SolverStep("inequalities.test_values", {"inequality": inequality}, None, table)]


def check_solution_set(
    inequalities: Sequence[Relation], connective: str, solution_set: sympy.Set, context: Context
) -> PassedCheck:
    """Require the question and the answer to agree at, beside and far from every end point."""
    variable = context.variable
    cases = intervals.convert_to_cases(solution_set, context)
    poles = (pole for item in inequalities for pole in domain.find_excluded_values(item, context))
    bounds = {*intervals.list_bounds(solution_set), *poles}
    critical_points = [evaluate_constant(intervals.build_bound(bound, context)) for bound in bounds]
    combine = all if connective == "and" else any
    for point in (*critical_points, *checks.list_sample_points(critical_points)):
        is_solution = combine(is_satisfied(item, {variable: point}) for item in inequalities)
        is_in_answer = any(is_satisfied(case, {variable: point}) for case in cases)
        require_check(is_solution == is_in_answer, "solution set")
    if solution_set.is_empty:
        return PassedCheck(Phrase("inequalities.check_none"), [])
    piece = intervals.list_pieces(solution_set)[0]
    example = intervals.build_bound(intervals.choose_test_value(piece.inf, piece.sup), context)
    formulas = [
        tree.substitute_nodes(item, {variable: example})
        for item in inequalities
        if is_satisfied(item, {variable: evaluate_constant(example)})
    ]
    description = Phrase(
        "inequalities.check_values", {"example": tree.build_equation(variable, example)}
    )
    return PassedCheck(description, formulas)


def state_answer(solution_set: sympy.Set, context: Context, as_intervals: bool) -> MessageArgument:
    cases = intervals.convert_to_cases(solution_set, context)
    if not cases:
        return Phrase("equations.no_solution")
    if as_intervals:
        return f"${intervals.format_interval_notation(solution_set, context)}$"
    return Phrase("equations.all_reals") if ALWAYS_TRUE in cases else join_alternatives(cases)


INEQUALITY_FAMILY = Family(CONCEPTS, solve_inequality_question)
