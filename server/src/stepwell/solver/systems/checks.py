"""Checks the solutions of a system without the rules that found them."""

from collections.abc import Callable, Sequence
from functools import partial, reduce

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.equations import checks, terms
from stepwell.solver.equations.drawing import draw_within_limits
from stepwell.solver.equations.engine import join_statements
from stepwell.solver.equations.family import (
    SOLVING_CONCEPTS,
    asks_for_solutions,
    list_equations,
    read_assignment,
)
from stepwell.solver.equations.structure import get_degree, has_decimals
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.question import Question
from stepwell.solver.solution import Family, MessageArgument, PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.systems.back_substitution import solve_by_reduction
from stepwell.solver.systems.elimination import reduce_by_elimination
from stepwell.solver.systems.matrices import solve_with_determinants, solve_with_matrix
from stepwell.solver.systems.model import Assignment, Outcome, Reduction, System, list_assignments
from stepwell.solver.systems.plotting import draw_system
from stepwell.solver.systems.substitution import reduce_by_substitution

SHEAR = sympy.Rational(37, 97)


def find_general_solution(system: System) -> list[tuple[sympy.Expr, ...]]:
    """Solve with SymPy alone. A value that contains a symbol stands for infinitely many."""
    expressions = [polynomial.as_expr() for polynomial in system.list_polynomials()]
    return list(sympy.linsolve(expressions, system.symbols))


def check_solutions(system: System, solutions: Sequence[Assignment] | None) -> PassedCheck:
    """Require each solution to fit, and another method to find the same number of solutions."""
    checks.require(count_solutions(system) == (solutions if solutions is None else len(solutions)), "solution count")
    if not solutions:
        return PassedCheck(Phrase(f"systems.check_{'infinite' if solutions is None else 'none'}"), [])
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


