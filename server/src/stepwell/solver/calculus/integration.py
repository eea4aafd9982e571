"""Integrates step by step, trying the methods in the order that a teacher would."""

from collections.abc import Callable
from dataclasses import replace
from functools import partial

import sympy
from sympy import Expr, Symbol
from sympy.integrals import manualintegrate as rules

from stepwell.solver import tree
from stepwell.solver.calculus import integrand_rewrites as rewrites
from stepwell.solver.calculus import substitutions
from stepwell.solver.calculus.integral_problem import (
    ANGLE_LETTERS,
    NEW_LETTERS,
    Integration,
    Problem,
    state_equality,
)
from stepwell.solver.calculus.notation import (
    differentiate_textbook,
    multiply_nodes,
    write_expression,
)
from stepwell.solver.calculus.parts import (
    apply_parts,
    choose_differentiated_factor,
    find_cyclic_factor,
)
from stepwell.solver.calculus.standard_integrals import (
    find_standard_integral,
    is_searchable,
    select_general_rule,
)
from stepwell.solver.calculus.substitutions import Substitution
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.rules.shapes import build_chain
from stepwell.solver.solution import SolverStep

Method = Callable[[Problem], Integration | None]


def integrate_problem(problem: Problem) -> Integration:
    for method in METHODS:
        if integration := method(problem):
            return integration
    raise UnsupportedQuestionError("No method integrates the function")


def integrate_terms(problem: Problem) -> Integration | None:
    """∫(f + g)  ->  ∫f + ∫g"""
    if not problem.core.is_Add:
        return None
    terms = [
        problem.create_subproblem(problem.coefficient * term)
        for term in problem.core.as_ordered_terms()
    ]
    integrations = [integrate_problem(term) for term in terms]
    split = state_equality(
        problem.write_integral(), tree.build_sum(term.write_factored() for term in terms)
    )
    result = sympy.Add(*(integration.antiderivative for integration in integrations))
    steps = [
        SolverStep("integrals.sum_rule", {"count": len(terms)}, split),
        *(step for integration in integrations for step in integration.steps),
    ]
    return Integration(steps, result)


def integrate_standard_form(problem: Problem) -> Integration | None:
    if (standard := find_standard_integral(problem.core, problem.variable)) is None:
        return None
    result = problem.coefficient * standard.antiderivative
    if standard.message_key == "integrals.power_rule":
        return Integration([describe_power_rule(problem, result)], result)
    arguments = {
        "function": write_expression(problem.core),
        "antiderivative": write_expression(standard.antiderivative),
        "constant": write_expression(problem.coefficient),
    }
    step = SolverStep(standard.message_key, arguments, problem.state_result(result))
    return Integration([step], result)


def describe_power_rule(problem: Problem, result: Expr) -> SolverStep:
    """3∫x² dx = 3 × x³/3 = x³"""
    base, exponent = problem.core.as_base_exp()
    raised = write_expression(exponent + 1)
    quotient = tree.Quotient(tree.Power(write_expression(base), raised), raised)
    working = multiply_nodes(write_expression(problem.coefficient), quotient)
    arguments = {
        "function": write_expression(problem.core),
        "exponent": write_expression(exponent),
        "raised": raised,
    }
    formula = build_chain(problem.write_factored(), working, write_expression(result))
    return SolverStep("integrals.power_rule", arguments, formula)


def integrate_linear_inner(problem: Problem) -> Integration | None:
    """∫f(ax + b)  ->  F(ax + b)/a, in one step when it is only a part of the question."""
    u = problem.choose_symbol()
    substitution = substitutions.find_linear_substitution(problem.core, problem.variable, u)
    if substitution is None:
        return None
    scale, outer = substitution.integrand.as_independent(u, as_Add=False)
    standard = find_standard_integral(outer, u) if problem.depth > 0 else None
    if standard is None:
        has_identity = rewrites.apply_identity(problem.core, problem.variable) is not None
        return None if has_identity else apply_substitution(problem, substitution)
    result = problem.coefficient * scale * substitution.restore(standard.antiderivative)
    slope = substitution.definition.diff(problem.variable)
    key = "integrals.shifted_rule" if slope == 1 else "integrals.linear_inner_rule"
    arguments = {
        "inner": write_expression(substitution.definition),
        "slope": write_expression(slope),
    }
    return Integration([SolverStep(key, arguments, problem.state_result(result))], result)


def integrate_rewritten(
    message_key: str, rewrite: Callable[[Expr, Symbol], Expr | None], problem: Problem
) -> Integration | None:
    if (core := rewrite(problem.core, problem.variable)) in (None, problem.core):
        return None
    rewritten = problem.create_subproblem(
        sympy.Add(*(problem.coefficient * term for term in sympy.Add.make_args(core)))
    )
    formula = state_equality(problem.write_integral(), rewritten.write_integral())
    denominator = substitutions.factor_brackets(sympy.denom(problem.core))
    arguments = {
        "function": write_expression(problem.core),
        "denominator": write_expression(denominator),
    }
    step = SolverStep(f"integrals.{message_key}", arguments, formula)
    integration = integrate_problem(rewritten)
    return replace(integration, steps=[step, *integration.steps])


def integrate_by_substitution(
    find: Callable[[Expr, Symbol, Symbol], Substitution | None], letters: str, problem: Problem
) -> Integration | None:
    substitution = find(problem.core, problem.variable, problem.choose_symbol(letters))
    return apply_substitution(problem, substitution) if substitution else None


def apply_substitution(problem: Problem, substitution: Substitution) -> Integration:
    inner = problem.create_subproblem(
        problem.coefficient * substitution.integrand, substitution.variable
    )
    integration = integrate_problem(inner)
    result = substitution.restore(integration.antiderivative)
    subject = tree.Variable(substitution.subject.name)
    [source] = {problem.variable, substitution.variable} - {substitution.subject}
    slope = write_expression(differentiate_textbook(substitution.definition, source))
    arguments = {
        "substitution": tree.build_equation(subject, write_expression(substitution.definition)),
        "derivative": tree.build_equation(
            tree.Derivative(subject, tree.Variable(source.name)), slope
        ),
        "variable": tree.Variable(problem.variable.name),
    }
    restored = state_equality(
        write_expression(integration.antiderivative), write_expression(result)
    )
    steps = [
        SolverStep(
            substitution.message_key,
            arguments,
            state_equality(problem.write_integral(), inner.write_factored()),
        ),
        *integration.steps,
        SolverStep("integrals.substitute_back", arguments, restored),
    ]
    return Integration(steps, result)


def integrate_by_parts(problem: Problem) -> Integration | None:
    if (factor := choose_differentiated_factor(problem.core, problem.variable)) is None:
        return None
    parts = apply_parts(problem, factor, integrate_problem)
    integration = integrate_problem(parts.remainder)
    return Integration(parts.steps + integration.steps, parts.product + integration.antiderivative)


def integrate_cyclic_parts(problem: Problem) -> Integration | None:
    """I = A + kI  ->  I = A/(1 - k)"""
    if (factor := find_cyclic_factor(problem.core, problem.variable)) is None:
        return None
    first = apply_parts(problem, factor, integrate_problem)
    second = apply_parts(
        first.remainder,
        find_cyclic_factor(first.remainder.core, problem.variable),
        integrate_problem,
    )
    known = first.product + second.product
    divisor = 1 - second.remainder.integrand / problem.integrand
    result = sympy.factor_terms(known / divisor)
    right_side = tree.Sum(
        (*tree.get_terms(write_expression(known)), second.remainder.write_factored())
    )
    steps = [
        SolverStep(
            "integrals.notice_repeat", {}, state_equality(problem.write_integral(), right_side)
        ),
        SolverStep(
            "integrals.solve_for_integral",
            {"divisor": write_expression(divisor)},
            problem.state_result(result),
        ),
    ]
    return Integration(first.steps + second.steps + steps, result)


def follow_sympy(problem: Problem) -> Integration | None:
    """Take the first move of `integral_steps`, for an integrand that no earlier method fits."""
    if not is_searchable(problem.core, problem.variable):
        return None
    match select_general_rule(rules.integral_steps(problem.core, problem.variable)):
        case rule if rule.contains_dont_know():
            return None
        case rules.URule(u_var=dummy, u_func=inner, substep=substep):
            u = problem.choose_symbol()
            integrand = substep.eval().diff(dummy).xreplace({dummy: u})
            return apply_substitution(
                problem, substitutions.build_substitution(inner, u, sympy.factor(integrand))
            )
        case rules.RewriteRule(rewritten=rewritten):
            return integrate_rewritten("rewrite", lambda *_: rewritten, problem)
    return None


METHODS: list[Method] = [
    integrate_terms,
    integrate_standard_form,
    integrate_linear_inner,
    partial(integrate_rewritten, "expand", rewrites.expand_into_powers),
    partial(integrate_by_substitution, substitutions.find_derivative_substitution, NEW_LETTERS),
    partial(integrate_rewritten, "divide", rewrites.divide_polynomials),
    partial(integrate_rewritten, "partial_fractions", rewrites.split_partial_fractions),
    partial(integrate_rewritten, "rewrite", rewrites.cancel_factors),
    partial(integrate_rewritten, "use_identity", rewrites.apply_identity),
    integrate_by_parts,
    integrate_cyclic_parts,
    partial(integrate_rewritten, "expand", rewrites.expand_brackets),
    partial(integrate_by_substitution, substitutions.find_inverse_substitution, NEW_LETTERS),
    partial(integrate_rewritten, "expand", rewrites.split_numerator),
    partial(
        integrate_by_substitution, substitutions.find_trigonometric_substitution, ANGLE_LETTERS
    ),
    follow_sympy,
]
