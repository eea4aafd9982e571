"""Integrals that take one step: those that SymPy's `integral_steps` solves with one atomic rule."""

from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol, cos, cosh, cot, csc, sec, sin, sinh, tan
from sympy.functions.elementary.trigonometric import TrigonometricFunction
from sympy.integrals import manualintegrate as rules

from stepwell.solver.calculus.notation import LOG_ABSOLUTE

MESSAGE_KEYS = {
    rules.ConstantRule: "integrals.constant_rule",
    rules.PowerRule: "integrals.power_rule",
    rules.ReciprocalRule: "integrals.reciprocal_rule",
    rules.ExpRule: "integrals.exponential_rule",
    rules.TrigRule: "integrals.trigonometric_rule",
}
MAX_SEARCHED_OPERATION_COUNT = 8
TABLE_MESSAGE_KEY = "integrals.standard_result"


@dataclass(frozen=True)
class StandardIntegral:
    message_key: str
    antiderivative: Expr


def find_standard_integral(integrand: Expr, x: Symbol) -> StandardIntegral | None:
    """`integrand` must have no constant factor."""
    if integrand.has(sec, csc) and (tabulated := list_secant_integrals(x).get(integrand)):
        return StandardIntegral(TABLE_MESSAGE_KEY, tabulated)
    if not is_standard_form(integrand, x):
        return None
    rule = select_general_rule(rules.integral_steps(integrand, x))
    if rule.contains_dont_know():
        return None
    keys = (key for rule_type, key in MESSAGE_KEYS.items() if isinstance(rule, rule_type))
    return StandardIntegral(next(keys, TABLE_MESSAGE_KEY), evaluate_rule(rule))


def is_standard_form(integrand: Expr, x: Symbol) -> bool:
    """`integral_steps` explores every method, which can take seconds on any other form."""
    base, exponent = integrand.as_base_exp()
    if exponent.has(x):
        return bool(exponent == x and not base.has(x))
    if base in (x, 1):
        return True
    if is_pure_quadratic(base, x):
        return bool(abs(exponent) == sympy.S.Half or (exponent == -1 and base.is_positive))
    derivatives = (sec(x) ** 2, csc(x) ** 2, sec(x) * tan(x), csc(x) * cot(x))
    return integrand in (sin(x), cos(x), sinh(x), cosh(x), *derivatives)


def is_searchable(integrand: Expr, x: Symbol) -> bool:
    """Return whether `integrand` is a short function of e^x or ln x, or a trigonometric monomial.

    `integral_steps` has no time limit, and ends its search quickly only on these.
    """
    if sympy.count_ops(integrand) > MAX_SEARCHED_OPERATION_COUNT:
        return False
    if not integrand.has(sympy.Add) and depends_only_on(integrand, TrigonometricFunction, x):
        return len({function.args for function in integrand.atoms(TrigonometricFunction)}) == 1
    return depends_only_on(integrand, sympy.exp, x) or depends_only_on(integrand, sympy.log, x)


def depends_only_on(integrand: Expr, function_type: type, x: Symbol) -> bool:
    """Return whether x occurs only in linear arguments of `function_type`."""
    functions = (item for item in integrand.atoms(function_type) if is_linear(item.args[0], x))
    return not integrand.xreplace({function: sympy.Dummy() for function in functions}).has(x)


def is_linear(expression: Expr, x: Symbol) -> bool:
    return not expression.diff(x).has(x)


def is_pure_quadratic(expression: Expr, x: Symbol) -> bool:
    """Return whether `expression` is a + bx²."""
    constant, varying = expression.as_independent(x, as_Add=True)
    return bool(constant != 0 and varying.as_independent(x, as_Add=False)[1] == x**2)


def list_secant_integrals(x: Symbol) -> dict[Expr, Expr]:
    logarithm = LOG_ABSOLUTE(sec(x) + tan(x))
    return {
        sec(x): logarithm,
        sec(x) ** 3: (sec(x) * tan(x) + logarithm) / 2,
        csc(x): -LOG_ABSOLUTE(csc(x) + cot(x)),
    }


def select_general_rule(rule: rules.Rule) -> rules.Rule:
    """Take the first method that works, and skip special cases such as n = -1 in x^n."""
    if isinstance(rule, rules.PiecewiseRule):
        return select_general_rule(rule.subfunctions[0][0])
    if isinstance(rule, rules.AlternativeRule):
        return select_general_rule(
            min(rule.alternatives, key=lambda item: item.contains_dont_know())
        )
    return rule


def evaluate_rule(rule: rules.Rule) -> Expr:
    def write_logarithm(argument: Expr) -> Expr:
        """A constant factor of the argument only changes the constant of integration."""
        _, varying = sympy.factor_terms(argument, clear=True).as_independent(
            rule.variable, as_Add=False
        )
        return sympy.log(argument) if varying == 1 else LOG_ABSOLUTE(varying)

    return (
        rule.eval()
        .replace(sympy.Piecewise, lambda *cases: cases[0][0])
        .replace(sympy.asinh, lambda u: sympy.log(sympy.together(u + sympy.sqrt(u**2 + 1))))
        .replace(sympy.log, write_logarithm)
    )
