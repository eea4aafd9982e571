"""Removes one unknown by substitution."""

from dataclasses import replace

import sympy

from stepwell.solver import tree
from stepwell.solver.equations.engine import join_statements, map_sides, substitute_sides
from stepwell.solver.equations.strategy import reduce_equation
from stepwell.solver.solution import MessageArgument, SolverStep
from stepwell.solver.systems.model import Reduction, System, write_in_standard_form
from stepwell.solver.tree import Relation, Variable


def choose_subject(system: System) -> tuple[int, Variable] | None:
    """Return the index of an equation and the unknown that is easiest to isolate in it."""
    costs = {}
    for index, polynomial in enumerate(system.list_polynomials()):
        for variable, symbol in zip(system.variables, system.symbols, strict=True):
            coefficient = polynomial.diff(symbol).as_expr()
            if coefficient.is_Rational and coefficient != 0:
                is_isolated = variable in system.equations[index].sides
                denominator = sympy.ilcm(
                    1, *((item / coefficient).q for item in polynomial.coeffs())
                )
                degree = polynomial.total_degree()
                costs[index, variable] = (degree, not is_isolated, denominator, coefficient != 1)
    return min(costs, key=costs.__getitem__, default=None)


def reduce_by_substitution(system: System) -> Reduction | None:
    """y = 2x and x + y = 9  ->  x + 2x = 9"""
    subject = choose_subject(system)
    if subject is None:
        return None
    index, variable = subject
    others = list(system.equations)
    steps, pivot = isolate_subject(others.pop(index), variable, system)
    value = pivot.sides[1]
    shown = [substitute_sides(item, {variable: tree.Highlight(value)}) for item in others]
    arguments: dict[str, MessageArgument] = {
        "variable": variable,
        "value": value,
        "equations": tuple(others),
    }
    steps.append(SolverStep("systems.substitute", arguments, join_statements(shown, "system")))
    remaining = replace(
        system, equations=[map_sides(item, tree.remove_highlights) for item in shown]
    )
    if len(system.variables) > 2:
        simplification_steps, remaining = write_in_standard_form(remaining)
        steps += simplification_steps
    return Reduction(steps, remaining.equations, pivot, variable)


def isolate_subject(
    equation: Relation, variable: Variable, system: System
) -> tuple[list[SolverStep], Relation]:
    isolation = reduce_equation(equation, system.get_context(variable))
    heading = SolverStep("systems.choose_subject", {"variable": variable}, equation)
    return [heading, *isolation.steps] if isolation.steps else [], isolation.cases[0]
