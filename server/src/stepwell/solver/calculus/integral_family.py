"""Questions that ask for an indefinite or a definite integral."""

import re
from dataclasses import replace

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.calculus import checks
from stepwell.solver.calculus.definite_integrals import evaluate_between
from stepwell.solver.calculus.definitions import (
    Definition,
    choose_variable,
    extract_named_variable,
    is_expression,
    is_indirect_request,
    read_definition,
)
from stepwell.solver.calculus.integral_problem import Problem
from stepwell.solver.calculus.integration import integrate_problem
from stepwell.solver.calculus.notation import (
    convert_assuming_positive,
    write_expression,
)
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.rewriting import MAX_STEP_COUNT, Derivation
from stepwell.solver.solution import (
    Family,
    MessageArgument,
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
NAMED_METHODS = {
    "substitution": "integrals.substitute_back",
    "by_parts": "integrals.apply_parts",
    "partial_fractions": "integrals.partial_fractions",
    "power_rule": "integrals.power_rule",
}


def solve_integral_question(question: Question) -> Solution | None:
    if is_indirect_request(question) or (integral := read_integral(question)) is None:
        return None
    derivation = find_antiderivative(integral)
    checks.check_named_methods(question, NAMED_METHODS, derivation.steps)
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
    outline = " ".join(word for word in question.outline.split() if word in STRUCTURAL_WORDS)
    match question.statements:
        case [Integral(integrand, variable) as integral] if is_expression(integrand):
            return replace(
                integral,
                variable=choose_variable(Definition(None, integrand), variable, named_variable),
            )
        case [tree.Relation((tree.Derivative(name, variable, 1), body), ("=",)), requested]:
            return (
                Integral(body, choose_variable(Definition(None, body), variable))
                if requested == name and is_expression(body) and name not in tree.walk_tree(body)
                else None
            )
        case [statement, *limits] if "integral" in question.concepts:
            definition = read_definition(statement)
            if definition is not None and (not limits or WORDED_LIMITS.fullmatch(outline)):
                return Integral(
                    definition.body, choose_variable(definition, named_variable), *limits
                )
    return None


def find_antiderivative(integral: Integral) -> Derivation:
    constants = [
        item for item in tree.get_variables(integral.integrand) if item != integral.variable
    ]
    integrand = convert_assuming_positive(integral.integrand)
    if (
        CONSTANT_OF_INTEGRATION in constants
        or integrand == 0
        or integrand.has(sympy.zoo, sympy.nan)
    ):
        raise UnsupportedQuestionError("The integrand is zero, is undefined or uses the letter C")
    integration = integrate_problem(
        Problem(integrand, convert_assuming_positive(integral.variable))
    )
    if len(integration.steps) > MAX_STEP_COUNT:
        raise UnsupportedQuestionError(f"Step count exceeds {MAX_STEP_COUNT}")
    arguments: dict[str, MessageArgument] = {
        "constants": tuple(constants),
        "variable": integral.variable,
    }
    assumptions = (
        [SolverStep("integrals.assume_constants", arguments, integral)] if constants else []
    )
    return Derivation(assumptions + integration.steps, write_expression(integration.antiderivative))


INTEGRAL_FAMILY = Family(
    frozenset(
        {
            "integral",
            "with_respect_to",
            "function",
            "calculate",
            "simplify",
            "solve",
            "point",
            *NAMED_METHODS,
        }
    ),
    solve_integral_question,
)
