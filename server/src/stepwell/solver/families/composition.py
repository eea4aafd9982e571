"""The value of one function applied to another, such as f(g(2))."""

import re

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.families.evaluation import Substitution, read_function_value
from stepwell.solver.families.results import build_solution
from stepwell.solver.limits import check_magnitude
from stepwell.solver.question import Question
from stepwell.solver.rewriting import Derivation, substitute_values
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import Family, Solution, SolverStep
from stepwell.solver.tree import Node


def solve_composition(question: Question) -> Solution | None:
    if re.search("# (or|to|from|by|of|is) #", question.outline):
        return None
    match [item for item in question.statements if not isinstance(item, tree.Relation)]:
        case [tree.Application(_, tree.Application() as inner_call, 0) as outer_call]:
            inner, outer = (find_definition(call, question) for call in (inner_call, outer_call))
            return explain_composition(inner_call, inner, outer) if inner and outer else None
    return None


def find_definition(call: Node, question: Question) -> Substitution | None:
    """Return None unless exactly one statement defines the function of `call`."""
    matches = list(
        filter(None, (read_function_value((call, item)) for item in question.statements))
    )
    return matches[0] if len(matches) == 1 else None


def explain_composition(
    inner_call: Node, inner: Substitution, outer: Substitution
) -> Solution | None:
    (inner_body, inner_values), (outer_body, (outer_variable,)) = inner, outer
    [(inner_variable, argument)] = inner_values.items()
    inner_value = tree.substitute_nodes(inner_body, {inner_variable: argument})
    composed = tree.substitute_nodes(outer_body, {outer_variable: inner_value})
    if tree.get_variables(inner_value, composed) or tree.contains_type(composed, tree.Logarithm):
        return None
    for expression in (inner_value, composed):
        check_magnitude(expression)
    step = SolverStep("polynomials.apply_inner_function", {"inner": inner_call}, inner_body)
    inner_derivation = evaluate_body(inner_body, {inner_variable: argument})
    # An undefined or non-real inner value leaves the composition undefined, even if it cancels.
    if tree.get_number_value(inner_derivation.result) is None:
        return None
    derivation = Derivation([step, *inner_derivation.steps], inner_derivation.result).extend(
        lambda value: evaluate_body(outer_body, {outer_variable: value})
    )
    return build_solution(composed, derivation, TopicId.SUBSTITUTION)


def evaluate_body(body: Node, values: dict[Node, Node]) -> Derivation:
    return substitute_values(body, values, "polynomials.substitute").extend(simplify_expression)


COMPOSITION_FAMILY = Family(frozenset({"calculate", "function", "composition"}), solve_composition)
