"""Finds the substitution that turns an equation into a quadratic or a linear one."""

from dataclasses import dataclass
from fractions import Fraction

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context
from stepwell.solver.equations.rules.exponential import (
    as_exponential,
    find_exponent,
    find_smallest_base,
)
from stepwell.solver.equations.rules.inversion import get_constant_exponent
from stepwell.solver.equations.structure import get_degree, has_variable, list_kernels
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation, Variable


@dataclass(frozen=True)
class Substitution:
    value: Node
    """The expression that the new variable stands for."""
    replacements: dict[Node, Node]
    """Each kernel of the equation in terms of the new variable."""


def find_substitution(equation: Relation, new: Variable, context: Context) -> Substitution | None:
    kernels = list_kernels(equation, context.variable)
    if len(kernels) < 2 or len(tree.get_variables(equation)) > 1:
        return None
    # An equation such as √x = x - 2 is quicker to square.
    is_on_both_sides = all(has_variable(side, context.variable) for side in equation.sides)
    if is_on_both_sides and any(isinstance(kernel, tree.Root) for kernel in kernels):
        return None
    return match_powers(kernels, new, context) or match_exponentials(kernels, new, context)


def match_powers(kernels: list[Node], new: Variable, context: Context) -> Substitution | None:
    """x⁴ and x²  ->  u² and u"""
    if len(kernels) != 2:
        return None
    exponents = {kernel: get_constant_exponent(kernel) or Fraction(1) for kernel in kernels}
    low, high = sorted(kernels, key=lambda kernel: abs(exponents[kernel]))
    if low == context.variable or get_base(low) != get_base(high):
        return None
    if exponents[high] != 2 * exponents[low]:
        return None
    return Substitution(low, {high: tree.Power(new, tree.TWO), low: new})


def get_base(kernel: Node) -> Node:
    return kernel if get_constant_exponent(kernel) is None else tree.get_children(kernel)[0]


def match_exponentials(kernels: list[Node], new: Variable, context: Context) -> Substitution | None:
    """4^x and 2^(x + 1)  ->  u² and 2u"""
    powers = [
        power
        for kernel in kernels
        if (power := as_exponential(kernel, context))
        and get_degree(power.exponent, context.variable) == 1
    ]
    if len(powers) < len(kernels):
        return None
    base = find_smallest_base(convert_to_sympy(powers[0].base))
    exponents = [sympy.expand(find_exponent(power, base)) for power in powers]
    rates = [exponent.coeff(context.symbol) for exponent in exponents]
    if not all(rate.is_Rational and rate != 0 for rate in rates):
        return None
    unit = abs(sympy.gcd_list(rates))
    replacements: dict[Node, Node] = {
        power: terms.build_polynomial(
            base ** exponent.coeff(context.symbol, 0) * sympy.Symbol(new.name) ** (rate / unit)
        )
        for power, exponent, rate in zip(powers, exponents, rates, strict=True)
    }
    value = tree.Power(terms.build_value(base), terms.build_polynomial(unit * context.symbol))
    return Substitution(value, replacements)
