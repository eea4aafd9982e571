"""Questions that ask for an indefinite or a definite integral."""

import re
from dataclasses import replace

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.calculus import checks
from stepwell.solver.calculus.definite_integrals import evaluate_between
from stepwell.solver.calculus.definitions import (
    SHARED_CONCEPTS,
    Definition,
    choose_variable,
    extract_named_variable,
    is_expression,
    read_definition,
)
from stepwell.solver.calculus.integral_problem import Problem
from stepwell.solver.calculus.integration import integrate_problem
from stepwell.solver.calculus.notation import (
    convert_assuming_positive,
    write_expression,
)
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.named_methods import check_named_methods
from stepwell.solver.question import Question
from stepwell.solver.rewriting import MAX_STEP_COUNT, Derivation
from stepwell.solver.solution import (
    Family,
    PassedCheck,
    Phrase,
    Solution,
    SolverStep,
)
from stepwell.solver.tree import Integral, Variable

CONSTANT_OF_INTEGRATION = Variable("C")
STRUCTURAL_WORDS = frozenset({"#", "from", "to", "point", "and", "or", "by"})
# "Between" belongs to the concept "point".
WORDED_LIMITS = re.compile("# (from # to|point # and) #")
METHOD_RULE_KEYS = {
    "substitution": {"integrals.substitute_back"},
    "by_parts": {"integrals.apply_parts"},
    "partial_fractions": {"integrals.partial_fractions"},
    "power_rule": {"integrals.power_rule"},
}


def solve_integral_question(question: Question) -> Solution | None:
    if (integral := read_integral(question)) is None:
        return None
    derivation = find_antiderivative(integral)
    check_named_methods(question.concepts, METHOD_RULE_KEYS, derivation.steps)
    if integral.lower is not None and integral.upper is not None:
        return evaluate_between(integral, (integral.lower, integral.upper), derivation)
    checks.check_antiderivative(integral.integrand, derivation.result, integral.variable)
    terms = tree.get_terms(derivation.result)
    formula = tree.build_equation(
        integral, tree.Sum((*terms, tree.Highlight(CONSTANT_OF_INTEGRATION)))
    )
    steps = [*derivation.steps, SolverStep("integrals.add_constant", {}, formula)]
    derivative = tree.build_equation(
        tree.Derivative(derivation.result, integral.variable), integral.integrand
    )
    check = PassedCheck(Phrase("integrals.check_derivative"), [derivative])
    return Solution(steps, tree.Sum((*terms, CONSTANT_OF_INTEGRATION)), check, TopicId.INTEGRALS)


def read_integral(question: Question) -> Integral | None:
    question, named_variable = extract_named_variable(question)
    match question.statements:
        case [Integral(integrand, variable) as integral] if is_expression(integrand):
            variable = choose_variable(Definition(None, integrand), variable, named_variable)
            return replace(integral, variable=variable)
        case [tree.Relation((tree.Derivative(name, variable, 1), body), ("=",)), requested]:
            if requested == name and (slope := read_definition(tree.build_equation(name, body))):
                return Integral(body, choose_variable(slope, variable))
        case [statement, *limits] if "integral" in question.concepts:
            if (function := read_definition(statement)) and (not limits or states_limits(question)):
                return Integral(function.body, choose_variable(function, named_variable), *limits)
    return None


def states_limits(question: Question) -> bool:
    words = (word for word in question.outline.split() if word in STRUCTURAL_WORDS)
    return WORDED_LIMITS.fullmatch(" ".join(words)) is not None


def find_antiderivative(integral: Integral) -> Derivation:
    letters = tree.get_variables(integral.integrand)
    integrand, symbol = map(convert_assuming_positive, (integral.integrand, integral.variable))
    if CONSTANT_OF_INTEGRATION in letters or integrand == 0 or integrand.has(sympy.zoo, sympy.nan):
        raise UnsupportedQuestionError("The integrand is zero, is undefined or uses the letter C")
    integration = integrate_problem(Problem(integrand, symbol))
    if len(steps := integration.steps) > MAX_STEP_COUNT:
        raise UnsupportedQuestionError(f"Step count exceeds {MAX_STEP_COUNT}")
    if constants := tuple(letter for letter in letters if letter != integral.variable):
        arguments = {"constants": constants, "variable": (integral.variable,)}
        steps = [SolverStep("integrals.assume_constants", arguments, integral), *steps]
    return Derivation(steps, write_expression(integration.antiderivative))


INTEGRAL_FAMILY = Family(
    SHARED_CONCEPTS | {"integral", "point", *METHOD_RULE_KEYS}, solve_integral_question
)
