"""The types that the methods for simultaneous equations share, and their standard form."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import TypeAlias

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, highlight_changes, join_statements
from stepwell.solver.solution import SolverStep
from stepwell.solver.tree import Node, Relation, Variable

Assignment: TypeAlias = dict[Node, Node]


@dataclass(frozen=True)
class System:
    equations: Sequence[Relation]
    variables: Sequence[Variable]
    as_decimal: bool

    @property
    def symbols(self) -> list[sympy.Symbol]:
        return [sympy.Symbol(variable.name) for variable in self.variables]

    def get_context(self, variable: Variable) -> Context:
        return Context(variable, self.as_decimal)

    def list_polynomials(self) -> list[sympy.Poly]:
        """Return left minus right for each equation."""
        return [
            sympy.Poly(terms.compute_difference(item), *self.symbols) for item in self.equations
        ]

    def is_linear(self) -> bool:
        return all(polynomial.is_linear for polynomial in self.list_polynomials())


@dataclass(frozen=True)
class Reduction:
    """The removal of `variable` from a system; `pivot` gives its value afterwards."""

    steps: Sequence[SolverStep]
    remaining_equations: Sequence[Relation]
    pivot: Relation
    variable: Variable


@dataclass(frozen=True)
class Outcome:
    steps: Sequence[SolverStep]
    solutions: Sequence[Assignment] | None
    """None when there are infinitely many."""
    pivots: Sequence[tuple[Relation, Variable]] = ()
    """For infinitely many solutions: each independent equation and the unknown that it gives."""

    def prepend_steps(self, steps: Sequence[SolverStep]) -> "Outcome":
        return replace(self, steps=[*steps, *self.steps])


def build_standard_equation(polynomial: sympy.Poly) -> Relation:
    """ax + by - c  ->  ax + by = c"""
    constant = polynomial.coeff_monomial(1)
    left = terms.build_polynomial(polynomial.as_expr() - constant)
    return tree.build_equation(left, terms.build_value(-constant))


def write_in_standard_form(system: System) -> tuple[list[SolverStep], System]:
    """Put the unknowns on the left and a number on the right, with integer coefficients."""
    polynomials = (polynomial.clear_denoms()[1] for polynomial in system.list_polynomials())
    equations = list(map(build_standard_equation, polynomials))
    if equations == list(system.equations):
        return [], system
    pairs = list(zip(system.equations, equations, strict=True))
    shown = (
        after if before == after else highlight_changes(before, after) for before, after in pairs
    )
    arguments = {"equations": tuple(before for before, after in pairs if before != after)}
    step = SolverStep("systems.write_in_standard_form", arguments, join_statements(shown, "system"))
    return [step], replace(system, equations=equations)


def list_assignments(solution: Assignment) -> tuple[Relation, ...]:
    return tuple(
        tree.build_equation(name, solution[name]) for name in tree.get_variables(*solution)
    )


def build_augmented_matrix(system: System) -> sympy.Matrix:
    return sympy.Matrix(
        [
            [*map(polynomial.coeff_monomial, system.symbols), -polynomial.coeff_monomial(1)]
            for polynomial in system.list_polynomials()
        ]
    )
