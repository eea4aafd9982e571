"""Integration by parts: the choice of factor, and one application of the formula."""

from collections.abc import Callable
from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol

from stepwell.solver import tree
from stepwell.solver.calculus.integral_problem import Integration, Problem, state_equality
from stepwell.solver.calculus.notation import write_expression
from stepwell.solver.calculus.standard_integrals import is_linear
from stepwell.solver.solution import SolverStep

SIMPLIFIED_BY_DIFFERENTIATION = (sympy.log, sympy.asin, sympy.acos, sympy.atan)
TRIGONOMETRIC_FUNCTIONS = (sympy.sin, sympy.cos, sympy.sec, sympy.csc, sympy.sinh, sympy.cosh)


@dataclass(frozen=True)
class Parts:
    """The original integral equals `product` plus `remainder`."""

    steps: list[SolverStep]
    product: Expr
    remainder: Problem


def is_linear_exponential(factor: Expr, x: Symbol) -> bool:
    base, exponent = factor.as_base_exp()
    return not base.has(x) and is_linear(exponent, x)


def is_linear_trigonometric(factor: Expr, x: Symbol) -> bool:
    base, exponent = factor.as_base_exp()
    return (
        isinstance(base, TRIGONOMETRIC_FUNCTIONS)
        and exponent in (1, 2)
        and is_linear(base.args[0], x)
    )


def choose_differentiated_factor(integrand: Expr, x: Symbol) -> Expr | None:
    """Prefer a logarithm or an inverse function, then a polynomial."""
    factors = sympy.Mul.make_args(integrand)
    for factor in factors:
        base, exponent = factor.as_base_exp()
        if isinstance(base, SIMPLIFIED_BY_DIFFERENTIATION) and exponent.is_Integer and exponent > 0:
            return factor
    others = [factor for factor in factors if not factor.is_polynomial(x)]
    are_integrable = all(
        is_linear_exponential(item, x) or is_linear_trigonometric(item, x) for item in others
    )
    return (
        integrand / sympy.Mul(*others)
        if are_integrable and 0 < len(others) < len(factors)
        else None
    )


def find_cyclic_factor(integrand: Expr, x: Symbol) -> Expr | None:
    """Return the sine or cosine of e^(ax)·sin(bx), whose integral recurs after two rounds."""
    match sorted(
        sympy.Mul.make_args(integrand), key=lambda factor: is_linear_exponential(factor, x)
    ):
        case [sympy.sin() | sympy.cos() as function, other] if is_linear_exponential(other, x):
            return function if is_linear_trigonometric(function, x) else None
    return None


def apply_parts(
    problem: Problem, factor: Expr, integrate: Callable[[Problem], Integration]
) -> Parts:
    """∫uv'  ->  uv - ∫u'v, where u is `factor` times the coefficient of `problem`."""
    u, v_prime = problem.coefficient * factor, problem.core / factor
    u_prime, v = (
        u.diff(problem.variable),
        integrate(problem.create_subproblem(v_prime)).antiderivative,
    )
    remainder = problem.create_subproblem(sympy.powsimp(-u_prime * v, combine="exp"))
    used_letters = {symbol.name for symbol in problem.integrand.free_symbols}
    first, second = ("f", "g") if used_letters & {"u", "v"} else ("u", "v")
    choice = {"first": name_part(first, 0, u), "second": name_part(second, 1, v_prime)}
    results = tree.Compound((name_part(first, 1, u_prime), name_part(second, 0, v)), "list")
    products = {
        "integrand": f"${first}{second}'$",
        "product": f"${first}{second}$",
        "remainder": f"${first}'{second}$",
    }
    right_side = tree.Sum((write_expression(u * v), remainder.write_factored()))
    formula = state_equality(problem.write_factored(), right_side)
    steps = [
        SolverStep("integrals.choose_parts", choice, results),
        SolverStep("integrals.apply_parts", products, formula),
    ]
    return Parts(steps, u * v, remainder)


def name_part(letter: str, derivative_order: int, value: Expr) -> tree.Relation:
    return tree.build_equation(
        tree.Application(letter, None, derivative_order), write_expression(value)
    )
