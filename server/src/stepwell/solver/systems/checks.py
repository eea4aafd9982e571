"""Checks the solutions of a system without the rules that found them."""

from collections.abc import Sequence

import sympy

from stepwell.solver.equations import checks, terms
from stepwell.solver.equations.engine import substitute_sides
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.errors import require_check
from stepwell.solver.solution import (
    PassedCheck,
    Phrase,
)
from stepwell.solver.systems.model import Assignment, System, build_augmented_matrix

SHEAR = sympy.Rational(37, 97)


def check_solutions(system: System, solutions: Sequence[Assignment] | None) -> PassedCheck:
    """Require each solution to fit, and another method to find the same number of solutions."""
    require_check(
        count_solutions(system) == (solutions if solutions is None else len(solutions)),
        "solution count",
    )
    if not solutions:
        return PassedCheck(
            Phrase(f"systems.check_{'infinite' if solutions is None else 'none'}"), []
        )
    formulas = []
    for solution in solutions:
        values = {variable: evaluate_constant(solution[variable]) for variable in system.variables}
        for equation in system.equations:
            require_check(is_satisfied(equation, values), "false solution")
            formulas += checks.show_substitution(equation, solution)
    return PassedCheck(Phrase("systems.check_values"), formulas)


def check_general_solution(system: System, solution: Assignment) -> None:
    """Require `solution` to fit for every value of its free unknowns, and to leave enough free."""
    substituted = (substitute_sides(equation, solution) for equation in system.equations)
    residuals = (sympy.expand(terms.compute_difference(equation)) for equation in substituted)
    require_check(all(residual == 0 for residual in residuals), "false general solution")
    require_check(len(solution) == build_augmented_matrix(system).rank(), "free unknown count")


def count_solutions(system: System) -> int | None:
    """Return the number of real solutions, or None if there are infinitely many."""
    if system.is_linear():
        matrix = build_augmented_matrix(system)
        if (rank := matrix[:, :-1].rank()) < matrix.rank():
            return 0
        return 1 if rank == len(system.variables) else None
    # After this shear, distinct solutions have distinct x, so each is one root of the resultant.
    x, y = system.symbols
    first, second = (p.as_expr().subs(x, x + SHEAR * y) for p in system.list_polynomials())
    resultant = sympy.Poly(sympy.resultant(first, second, y), x)
    require_check(not resultant.is_zero, "the curves overlap")
    return len(resultant.intervals())
