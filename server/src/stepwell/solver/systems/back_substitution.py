"""Removes unknowns until one is left, then substitutes its values back."""

from collections.abc import Callable
from dataclasses import replace
from typing import TypeAlias

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.domain import find_real_zeros
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    join_statements,
    substitute_sides,
)
from stepwell.solver.equations.strategy import reduce_equation
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.systems.model import Assignment, Outcome, Reduction, System, list_assignments
from stepwell.solver.tree import Node

Reducer: TypeAlias = Callable[[System], Reduction | None]


def solve_by_reduction(system: System, reduce_system: Reducer) -> Outcome:
    # A larger or non-linear system substitutes back several times, so each time takes one step.
    is_detailed = len(system.variables) == 2 and system.is_linear()
    return solve_remaining(system, reduce_system, is_detailed)


def solve_remaining(system: System, reduce_system: Reducer, is_detailed: bool) -> Outcome:
    statements = [item for item in system.equations if not tree.get_variables(item)]
    if false_statements := [item for item in statements if not is_satisfied(item, {})]:
        return Outcome(
            [SolverStep("systems.inconsistent", {"statement": false_statements[0]}, None)], []
        )
    steps = [SolverStep("systems.dependent", {"statement": item}, None) for item in statements[:1]]
    if statements:
        others = (item for item in system.equations if item not in statements)
        return Outcome(steps, None, [(item, tree.get_variables(item)[0]) for item in others])
    if len(system.variables) == 1:
        return solve_last_equation(system)
    reduction = reduce_system(system)
    if reduction is None:
        raise UnsupportedQuestionError("The method cannot remove an unknown from the system")
    variables = [variable for variable in system.variables if variable != reduction.variable]
    smaller = System(reduction.remaining_equations, variables, system.as_decimal)
    outcome = solve_remaining(smaller, reduce_system, is_detailed).prepend_steps(reduction.steps)
    if outcome.solutions is None:
        return replace(outcome, pivots=[*outcome.pivots, (reduction.pivot, reduction.variable)])
    steps, solutions = list(outcome.steps), []
    for known in outcome.solutions:
        back_steps, values = substitute_back(known, reduction, system, is_detailed)
        steps += back_steps
        solutions += [{**known, reduction.variable: value} for value in values]
    return Outcome(steps, solutions)


def solve_last_equation(system: System) -> Outcome:
    (equation,), (variable,) = system.equations, system.variables
    solving = reduce_equation(equation, system.get_context(variable))
    if ALWAYS_TRUE in solving.cases:
        return Outcome(solving.steps, None)
    return Outcome(solving.steps, [{variable: case.sides[1]} for case in solving.cases])


def substitute_back(
    known: Assignment, reduction: Reduction, system: System, is_detailed: bool
) -> tuple[list[SolverStep], list[Node]]:
    """Return the steps that find the removed unknown from `known`, and its values."""
    pivot, variable = reduction.pivot, reduction.variable
    context = system.get_context(variable)
    equation = substitute_sides(pivot, known)
    arguments: dict[str, MessageArgument] = {
        "assignments": list_assignments(known),
        "equation": pivot,
        "variable": variable,
    }
    if is_detailed and variable not in pivot.sides:
        shown = tree.highlight_substitution(pivot, known)
        solving = reduce_equation(equation, context)
        step = SolverStep("systems.substitute_back", arguments, shown)
        return [step, *solving.steps], [case.sides[1] for case in solving.cases]
    roots = sorted(find_real_zeros(terms.compute_difference(equation), context), reverse=True)
    values = [terms.build_value(root, as_decimal=system.as_decimal) for root in roots]
    results = [tree.build_equation(variable, tree.Highlight(value)) for value in values]
    if equation == pivot and variable in pivot.sides:
        return [], values
    remark = Phrase(
        f"systems.{'gives_values' if values else 'gives_no_value'}", {"equation": equation}
    )
    formula = join_statements(results) if results else None
    return [
        SolverStep("systems.find_other_unknown", arguments | {"remark": remark}, formula)
    ], values
