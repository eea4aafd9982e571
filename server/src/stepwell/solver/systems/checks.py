"""Checks the solutions of a system without the rules that found them."""

from collections.abc import Sequence

import sympy

from stepwell.solver.equations import checks
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.solution import (
    PassedCheck,
    Phrase,
)
from stepwell.solver.systems.model import Assignment, System

SHEAR = sympy.Rational(37, 97)


def find_general_solution(system: System) -> list[tuple[sympy.Expr, ...]]:
    """Solve with SymPy alone. A value that contains a symbol stands for infinitely many."""
    expressions = [polynomial.as_expr() for polynomial in system.list_polynomials()]
    return list(sympy.linsolve(expressions, system.symbols))


def check_solutions(system: System, solutions: Sequence[Assignment] | None) -> PassedCheck:
    """Require each solution to fit, and another method to find the same number of solutions."""
    checks.require(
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
            checks.require(is_satisfied(equation, values), "false solution")
            formulas += checks.show_substitution(equation, solution)
    return PassedCheck(Phrase("systems.check_values"), formulas)


def count_solutions(system: System) -> int | None:
    """Return the number of real solutions, or None if there are infinitely many."""
    if system.is_linear():
        general = find_general_solution(system)
        return None if general and sympy.Tuple(*general[0]).free_symbols else len(general)
    # After this shear, distinct solutions have distinct x, so each is one root of the resultant.
    x, y = system.symbols
    first, second = (p.as_expr().subs(x, x + SHEAR * y) for p in system.list_polynomials())
    resultant = sympy.Poly(sympy.resultant(first, second, y), x)
    checks.require(not resultant.is_zero, "the curves overlap")
    return len(resultant.intervals())
