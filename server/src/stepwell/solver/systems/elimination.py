"""Removes one unknown by adding or subtracting multiples of the equations."""

from collections.abc import Sequence

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import join_statements
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.systems.model import (
    Reduction,
    System,
    build_standard_equation,
    write_in_standard_form,
)


def reduce_by_elimination(system: System) -> Reduction | None:
    """x + y = 9 and x - y = 1  ->  2x = 10"""
    steps, system = write_in_standard_form(system)
    polynomials = system.list_polynomials()
    choices = [
        (monomial, index)
        for symbol in system.symbols
        if (monomial := find_only_monomial(symbol, polynomials)) is not None
        for index, polynomial in enumerate(polynomials)
        if polynomial.coeff_monomial(monomial)
    ]
    if not choices:
        return None
    monomial, pivot_index = min(choices, key=lambda choice: estimate_work(polynomials, *choice))
    pivot = polynomials.pop(pivot_index)
    remaining = []
    for polynomial in polynomials:
        pair_steps, result = eliminate_from_pair(pivot, polynomial, monomial)
        steps += pair_steps
        remaining.append(build_standard_equation(result))
    (variable,) = tree.get_variables(terms.build_polynomial(monomial))
    return Reduction(steps, remaining, system.equations[pivot_index], variable)


def find_only_monomial(
    symbol: sympy.Symbol, polynomials: Sequence[sympy.Poly]
) -> sympy.Expr | None:
    """Return the power of `symbol` if it is the only form in which `symbol` occurs."""
    monomials = {
        term.as_coeff_Mul()[1]
        for polynomial in polynomials
        for term in sympy.Add.make_args(polynomial.as_expr())
        if term.has(symbol)
    }
    is_single_power = [monomial.free_symbols for monomial in monomials] == [{symbol}]
    return monomials.pop() if is_single_power else None


def compute_multipliers(first: sympy.Integer, second: sympy.Integer) -> tuple[int, int]:
    multiple = sympy.ilcm(abs(first), abs(second))
    return int(multiple // abs(first)), int(multiple // abs(second))


def estimate_work(
    polynomials: Sequence[sympy.Poly], monomial: sympy.Expr, pivot_index: int
) -> tuple[int, ...]:
    """Prefer few equations to change, few and small multipliers, and adding to subtracting."""
    coefficients = [polynomial.coeff_monomial(monomial) for polynomial in polynomials]
    pivot = coefficients.pop(pivot_index)
    others = [coefficient for coefficient in coefficients if coefficient]
    multipliers = [
        item for other in others for item in compute_multipliers(pivot, other) if item > 1
    ]
    subtraction_count = sum(bool(pivot * other > 0) for other in others)
    return len(others), len(multipliers), subtraction_count, sum(multipliers)


def eliminate_from_pair(
    first: sympy.Poly, second: sympy.Poly, monomial: sympy.Expr
) -> tuple[list[SolverStep], sympy.Poly]:
    first_coefficient, second_coefficient = (p.coeff_monomial(monomial) for p in (first, second))
    if second_coefficient == 0:
        return [], second
    multipliers = compute_multipliers(first_coefficient, second_coefficient)
    steps = list_scaling_steps(list(zip((first, second), multipliers, strict=True)), monomial)
    first, second = first * multipliers[0], second * multipliers[1]
    if first_coefficient * second_coefficient < 0:
        message_key, result = "systems.add_equations", first + second
    else:
        first, second = (second, first) if (first - second).LC() < 0 else (first, second)
        message_key, result = "systems.subtract_equations", first - second
    arguments = {
        "first": build_standard_equation(first),
        "second": build_standard_equation(second),
        "unknown": terms.build_polynomial(monomial),
    }
    step = SolverStep(message_key, arguments, tree.Highlight(build_standard_equation(result)))
    return [*steps, step], result


def list_scaling_steps(
    scalings: Sequence[tuple[sympy.Poly, int]], monomial: sympy.Expr
) -> list[SolverStep]:
    actions = tuple(
        Phrase("systems.scaling", {"equation": build_standard_equation(item), "factor": factor})
        for item, factor in scalings
        if factor > 1
    )
    equations = ((build_standard_equation(item * factor), factor) for item, factor in scalings)
    shown = (tree.Highlight(equation) if factor > 1 else equation for equation, factor in equations)
    arguments: dict[str, MessageArgument] = {
        "actions": actions,
        "unknown": terms.build_polynomial(monomial),
    }
    step = SolverStep("systems.match_coefficients", arguments, join_statements(shown, "system"))
    return [step] if actions else []
