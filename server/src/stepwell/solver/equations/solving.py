"""Assembles the whole solution of one equation: domain, steps, rejected roots, graph and check."""

from collections.abc import Sequence
from dataclasses import replace

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.equations import checks, domain, root_graphs, terms
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    Context,
    join_alternatives,
    join_statements,
)
from stepwell.solver.equations.strategy import reduce_equation
from stepwell.solver.equations.structure import get_degree
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.rounding import Rounding
from stepwell.solver.solution import Phrase, Solution, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

# The first prefix that a step's message key starts with decides the topic.
TOPICS_BY_KEY_PREFIX = {
    "exponential.equate_exponents": TopicId.EXPONENTS,
    "exponential.": TopicId.LOGARITHMS,
    "equations.raise_to_power": TopicId.RADICALS,
    "equations.exclude_values": TopicId.RATIONAL_EXPRESSIONS,
    "equations.cross_multiply": TopicId.RATIO,
    "quadratic.": TopicId.QUADRATIC_EQUATIONS,
}


def solve_equation(equation: Relation, context: Context, rounding: Rounding | None) -> Solution:
    """Solve an equation in one letter."""
    variable = context.variable
    degree = get_degree(equation, variable)
    reduction = reduce_equation(equation, replace(context, draws_balance=degree == 1))
    steps = [*domain.list_domain_steps(equation, context), *reduction.steps]
    if ALWAYS_TRUE in reduction.cases:
        return conclude_identity(equation, steps, context)
    candidates = {
        convert_to_sympy(case.sides[1]): case.sides[1] for case in reduction.cases
    }.values()
    roots = [c for c in candidates if is_satisfied(equation, {variable: evaluate_constant(c)})]
    rejected = [candidate for candidate in candidates if candidate not in roots]
    steps += [domain.reject_root(equation, candidate, context) for candidate in rejected]
    check = checks.check_roots(equation, variable, roots, rejected)
    answers = [state_root(variable, root, rounding) for root in roots]
    if rounding and (rounded := [answer for answer in answers if len(answer.sides) > 2]):
        arguments = {"precision": describe_precision(rounding)}
        steps.append(SolverStep("equations.round", arguments, join_statements(rounded)))
    steps += root_graphs.list_graph_steps(equation, roots, context)
    topic_id = choose_topic(steps)
    has_complex_roots = topic_id is TopicId.QUADRATIC_EQUATIONS and not rejected
    no_roots = Phrase(f"equations.no_{'real_' if has_complex_roots else ''}solution")
    return Solution(steps, join_alternatives(answers) if roots else no_roots, check, topic_id)


def describe_precision(rounding: Rounding) -> Phrase:
    unit = "significant_figures" if rounding.counts_significant_figures else "decimal_places"
    return Phrase(f"equations.{unit}", {"count": str(rounding.digit_count)})


def state_root(variable: tree.Variable, root: Node, rounding: Rounding | None) -> Relation:
    rounded = rounding.round_node(root) if rounding else root
    if rounded == root:
        return tree.build_equation(variable, root)
    is_exact = tree.get_number_value(rounded) == tree.get_number_value(root)
    return Relation((variable, root, rounded), ("=", "=" if is_exact else "≈"))


def conclude_identity(equation: Relation, steps: list[SolverStep], context: Context) -> Solution:
    if not domain.is_rational(equation, context):
        raise UnsupportedQuestionError("The solution set of the equation may be an interval")
    excluded = tuple(map(terms.build_value, domain.find_excluded_values(equation, context)))
    answer = Phrase(f"equations.all_reals{'_except' if excluded else ''}", {"values": excluded})
    check = checks.check_identity(equation, context.variable)
    return Solution(steps, answer, check, choose_topic(steps))


def rearrange_formula(equation: Relation, context: Context) -> Solution:
    """Make `context.variable` the subject of an equation in several letters."""
    reduction = reduce_equation(equation, context)
    if not reduction.cases or ALWAYS_TRUE in reduction.cases:
        raise UnsupportedQuestionError("The formula does not determine the named variable")
    roots = [case.sides[1] for case in reduction.cases]
    check = checks.check_formula(equation, context.variable, roots)
    return Solution(
        reduction.steps, join_alternatives(reduction.cases), check, TopicId.LINEAR_EQUATIONS
    )


def choose_topic(steps: Sequence[SolverStep]) -> TopicId:
    for prefix, topic_id in TOPICS_BY_KEY_PREFIX.items():
        if any(step.message_key.startswith(prefix) for step in steps):
            return topic_id
    return TopicId.LINEAR_EQUATIONS
