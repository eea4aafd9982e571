"""Finds a change of variable for an integrand."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol, cos, cot, csc, sec, sin, tan

from stepwell.solver.calculus.notation import differentiate_textbook
from stepwell.solver.calculus.standard_integrals import is_linear, is_pure_quadratic


@dataclass(frozen=True)
class Substitution:
    message_key: str
    subject: Symbol
    definition: Expr
    """`subject = definition` is the substitution: u = x² + 1, or x = 2 sin θ."""
    variable: Symbol
    integrand: Expr
    """The new integrand, in the new `variable`."""
    restore: Callable[[Expr], Expr]
    """Writes an expression in `variable` in terms of the original variable."""


def build_substitution(inner: Expr, u: Symbol, integrand: Expr) -> Substitution:
    return Substitution(
        "integrals.substitute", u, inner, u, integrand, lambda result: result.xreplace({u: inner})
    )


def list_inner_functions(expression: Expr, x: Symbol) -> Iterator[Expr]:
    """Yield the factors, arguments, bases and exponents that depend on x, outermost first."""
    for part in expression.args:
        if part.has(x) and part != x:
            yield part
            yield from list_inner_functions(part, x)


def find_linear_substitution(integrand: Expr, x: Symbol, u: Symbol) -> Substitution | None:
    """f(ax + b)  ->  f(u)/a"""
    for inner in list_inner_functions(integrand, x):
        replaced = integrand.xreplace({inner: u})
        if not replaced.has(x) and is_linear(inner, x):
            return build_substitution(inner, u, replaced / inner.diff(x))
    return None


def find_derivative_substitution(integrand: Expr, x: Symbol, u: Symbol) -> Substitution | None:
    """f(g(x))·g'(x)  ->  f(u), for the g that leaves the shortest f."""
    factored = factor_brackets(integrand)
    # In x/(1 + x⁴), the inner function x² does not appear.
    raised_powers = [x * item for item in sympy.Mul.make_args(integrand) if item.is_polynomial(x)]
    substitutions = []
    for inner in dict.fromkeys([*list_inner_functions(integrand, x), *raised_powers]):
        derivative = factor_brackets(differentiate_textbook(inner, x))
        if derivative.has(x) and has_factors(
            factored, derivative.as_independent(x, as_Add=False)[1]
        ):
            outer = replace_inner(factored / derivative, inner, x, u)
            substitutions += [] if outer.has(x) else [build_substitution(inner, u, outer)]
    return min(substitutions, key=rank_substitution, default=None)


def factor_brackets(product: Expr) -> Expr:
    """Factorise each bracket of `product`, without the cost of expanding any power."""
    if product.is_Add:
        return product.factor()
    return sympy.Mul(*map(factor_brackets, product.args)) if product.is_Mul else product


def has_factors(product: Expr, divisor: Expr) -> bool:
    """Return whether dividing by `divisor` only cancels factors of `product`."""
    powers = [factor.as_base_exp() for factor in sympy.Mul.make_args(product)]
    return all(
        any(
            base == own_base and (exponent / own_exponent - 1).is_nonnegative
            for base, exponent in powers
        )
        for own_base, own_exponent in (
            factor.as_base_exp() for factor in sympy.Mul.make_args(divisor)
        )
    )


def replace_inner(expression: Expr, inner: Expr, x: Symbol, u: Symbol) -> Expr:
    # For a positive x, SymPy would also turn x³ into u^(3/2) when u = x².
    generic = sympy.Dummy()
    replaced = expression.xreplace({x: generic}).subs(inner.xreplace({x: generic}), u)
    return replaced.xreplace({generic: x})


def rank_substitution(substitution: Substitution) -> tuple[bool, int]:
    """A constant integrand ranks last: u is then already the answer, which explains nothing."""
    _, outer = substitution.integrand.as_independent(substitution.variable, as_Add=False)
    return outer == 1, sympy.count_ops(outer)


def find_inverse_substitution(integrand: Expr, x: Symbol, u: Symbol) -> Substitution | None:
    """Substitute for a linear bracket, √x or a completed square, and replace every other x too."""
    for power in sorted(integrand.atoms(sympy.Pow), key=sympy.default_sort_key, reverse=True):
        base = power.base.as_poly(x) if power.base.is_Add and not power.exp.has(x) else None
        match base.all_coeffs() if base else []:
            case [a, b]:
                inner, inverse = power.base, (u - b) / a
            case [a, b, _] if b != 0:
                inner, inverse = x + b / (2 * a), u - b / (2 * a)
            case _ if power == sympy.sqrt(x):
                inner, inverse = power, u**2
            case _:
                continue
        replaced = integrand.xreplace({x: inverse}).replace(lambda part: part.is_Add, sympy.expand)
        return build_substitution(inner, u, replaced * inverse.diff(u))
    return None


def find_trigonometric_substitution(
    integrand: Expr, x: Symbol, angle: Symbol
) -> Substitution | None:
    """√(a - bx²) takes x = √(a/b) sin θ, and √(a + bx²) takes x = √(a/b) tan θ."""
    radicands = {
        power.base
        for power in integrand.atoms(sympy.Pow)
        if (2 * power.exp).is_odd and is_pure_quadratic(power.base, x)
    }
    if len(radicands) != 1:
        return None
    radicand = radicands.pop()
    a, b = radicand.coeff(x, 0), radicand.coeff(x, 2)
    if not a.is_positive:
        return None
    opposite, root, constant = sympy.sqrt(abs(b)) * x, sympy.sqrt(radicand), sympy.sqrt(a)
    adjacent, hypotenuse = (root, constant) if b.is_negative else (constant, root)
    function, inverse = (sin, sympy.asin) if b.is_negative else (tan, sympy.atan)
    definition = constant / sympy.sqrt(abs(b)) * function(angle)
    # The angle is in (-π/2, π/2), where the cosine is positive.
    cosine = sympy.Dummy(positive=True)
    in_angle = {radicand: a * cosine ** (2 if b.is_negative else -2), x: definition}
    scale = definition / function(angle) * (cosine if b.is_negative else cosine**-2)
    replaced = (integrand.xreplace(in_angle) * scale).xreplace(
        {cosine: cos(angle), tan(angle): sin(angle) / cos(angle)}
    )
    ratios = {
        sin(angle): opposite / hypotenuse,
        cos(angle): adjacent / hypotenuse,
        tan(angle): opposite / adjacent,
        csc(angle): hypotenuse / opposite,
        sec(angle): hypotenuse / adjacent,
        cot(angle): adjacent / opposite,
        angle: inverse(opposite / constant),
    }
    return Substitution(
        "integrals.substitute_trigonometric",
        x,
        definition,
        angle,
        replaced,
        lambda result: sympy.expand_trig(result).xreplace(ratios),
    )
