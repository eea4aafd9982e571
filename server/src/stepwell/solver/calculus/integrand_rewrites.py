"""Rewrites of an integrand without a constant factor. Each returns None if it does not apply."""

import sympy
from sympy import Expr, Symbol, cos, cot, csc, sec, sin, tan
from sympy.simplify.fu import TR8 as convert_products_to_sums  # noqa: N811

from stepwell.solver.calculus.substitutions import factor_brackets

MAX_EXPANDED_EXPONENT = 6
MAX_DENOMINATOR_DEGREE = 6


def expand_brackets(integrand: Expr, x: Symbol) -> Expr | None:
    """(x + 2)(x - 1)  ->  x² + x - 2, and (x² + 1)/√x  ->  x^(3/2) + x^(-1/2)"""
    powers = (factor.as_base_exp() for factor in sympy.Mul.make_args(integrand))
    exponents = [exponent for base, exponent in powers if base.is_Add and base.has(x)]
    if not exponents or not all(n.is_Integer and 0 < n <= MAX_EXPANDED_EXPONENT for n in exponents):
        return None
    expanded = sympy.expand(integrand, power_exp=False, log=False)
    return sympy.collect(expanded, x) if expanded.is_polynomial(x) else expanded


def expand_into_powers(integrand: Expr, x: Symbol) -> Expr | None:
    """Expand a product that has no power of a bracket, if the terms are then powers of x."""
    has_bracket_power = any(power.base.is_Add for power in integrand.atoms(sympy.Pow))
    expanded = None if has_bracket_power else expand_brackets(integrand, x)
    if expanded is None:
        return None
    coefficients = (term.as_coeff_exponent(x)[0] for term in sympy.Add.make_args(expanded))
    return None if any(coefficient.has(x) for coefficient in coefficients) else expanded


def get_rational_parts(integrand: Expr, x: Symbol) -> tuple[sympy.Poly, sympy.Poly] | None:
    if not integrand.is_rational_function(x):
        return None
    numerator, denominator = (sympy.Poly(part, x) for part in integrand.as_numer_denom())
    return (numerator, denominator) if 0 < denominator.degree() <= MAX_DENOMINATOR_DEGREE else None


def divide_polynomials(integrand: Expr, x: Symbol) -> Expr | None:
    """(x² + 3)/(x + 1)  ->  x - 1 + 4/(x + 1)"""
    parts = get_rational_parts(integrand, x)
    if parts is None or parts[0].degree() < parts[1].degree():
        return None
    quotient, remainder = parts[0].div(parts[1])
    return quotient.as_expr() + remainder.as_expr() / parts[1].as_expr()


def split_partial_fractions(integrand: Expr, x: Symbol) -> Expr | None:
    """2/(x² - 1)  ->  1/(x - 1) - 1/(x + 1)"""
    if get_rational_parts(integrand, x) is None:
        return None
    fractions = sympy.apart(integrand, x)
    return fractions if fractions.is_Add else None


def cancel_factors(integrand: Expr, _x: Symbol) -> Expr | None:
    """(e^(2x) + e^x)/(e^x + 1)  ->  e^x"""
    factored = factor_brackets(integrand)
    return factored if sympy.count_ops(factored) < sympy.count_ops(integrand) else None


def split_numerator(integrand: Expr, x: Symbol) -> Expr | None:
    """(x + 3)/(x² + 1)  ->  x/(x² + 1) + 3/(x² + 1)"""
    numerator, denominator = integrand.as_numer_denom()
    return sympy.Add(*(term / denominator for term in numerator.args)) if numerator.is_Add else None


def apply_identity(integrand: Expr, x: Symbol) -> Expr | None:
    """sin² x  ->  1/2 - cos(2x)/2, and the other trigonometric identities of a school course."""
    powers = dict(factor.as_base_exp() for factor in sympy.Mul.make_args(integrand))
    is_trigonometric = all(isinstance(base, sin | cos | tan | cot | sec | csc) for base in powers)
    if not is_trigonometric or not all(
        n.is_Integer and abs(n) <= MAX_EXPANDED_EXPONENT for n in powers.values()
    ):
        return None
    angle, *other_angles = {base.args[0] for base in powers}
    if (
        not other_angles
        and (rewritten := rewrite_single_angle(integrand, powers, angle)) is not None
    ):
        return rewritten
    is_polynomial = all(isinstance(base, sin | cos) and n > 0 for base, n in powers.items())
    if is_polynomial and sum(powers.values()) > 1:
        return sympy.expand_mul(convert_products_to_sums(integrand))
    return None


def rewrite_single_angle(integrand: Expr, powers: dict[Expr, Expr], angle: Expr) -> Expr | None:
    sine, cosine = sin(angle), cos(angle)
    identities = {
        tan(angle): sine / cosine,
        cot(angle): cosine / sine,
        tan(angle) ** 2: sec(angle) ** 2 - 1,
        cot(angle) ** 2: csc(angle) ** 2 - 1,
        sec(angle) ** 4: sec(angle) ** 2 * (1 + tan(angle) ** 2),
    }
    for function, cofunction, reciprocal in (
        (sine, cosine, csc(angle)),
        (cosine, sine, sec(angle)),
    ):
        exponent = powers.get(function, 0)
        if exponent < 0 and len(powers) == 1:
            return reciprocal**-exponent
        if exponent > 1 and (exponent % 2 == 1 or powers.get(cofunction, 0) < 0):
            return integrand * ((1 - cofunction**2) / function**2) ** (exponent // 2)
    return identities.get(integrand)
