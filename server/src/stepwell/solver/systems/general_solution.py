"""Writes the solutions of a dependent system in terms of its free unknowns."""

from collections.abc import Sequence
from functools import partial

from stepwell.solver import tree
from stepwell.solver.equations.engine import join_statements, substitute_sides
from stepwell.solver.equations.strategy import reduce_equation
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import MessageArgument, SolverStep
from stepwell.solver.systems.checks import check_general_solution
from stepwell.solver.systems.model import Assignment, System, list_assignments
from stepwell.solver.systems.substitution import isolate_subject
from stepwell.solver.tree import Relation, Variable


def derive_general_solution(
    system: System, pivots: Sequence[tuple[Relation, Variable]]
) -> list[SolverStep]:
    steps: list[SolverStep] = []
    known: Assignment = {}
    for pivot, variable in pivots:
        pivot_steps, solved = solve_pivot(pivot, variable, known, system)
        steps += pivot_steps
        known[variable] = solved.sides[1]
    check_general_solution(system, known)
    free_variables = tuple(variable for variable in system.variables if variable not in known)
    formula = join_statements(list_assignments(known), "list")
    return [*steps, SolverStep("systems.describe_family", {"free": free_variables}, formula)]


def solve_pivot(
    pivot: Relation, variable: Variable, known: Assignment, system: System
) -> tuple[list[SolverStep], Relation]:
    used: Assignment = {
        name: value for name, value in known.items() if name in tree.get_variables(pivot)
    }
    if not used:
        return isolate_subject(pivot, variable, system)
    arguments: dict[str, MessageArgument] = {
        "assignments": list_assignments(used),
        "equation": pivot,
        "variable": variable,
    }
    step = SolverStep(
        "systems.substitute_back", arguments, tree.highlight_substitution(pivot, used)
    )
    solving = reduce_equation(substitute_sides(pivot, used), system.get_context(variable))
    derivation = simplify_expression(solving.cases[0].sides[1])
    state_value = partial(tree.build_equation, variable)
    return [step, *solving.steps, *derivation.embed_steps(state_value)], state_value(
        derivation.result
    )
