"""Reads a question about one equation: the unknown, given values, the method and the rounding."""

import re
from dataclasses import replace
from itertools import takewhile

from stepwell.solver import tree
from stepwell.solver.equations.engine import Context, Method, substitute_sides
from stepwell.solver.equations.reading import (
    SOLVING_CONCEPTS,
    asks_for_solutions,
    list_equations,
    prefers_decimals,
    read_assignment,
)
from stepwell.solver.equations.solving import rearrange_formula, solve_equation
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.named_methods import check_named_methods
from stepwell.solver.question import Question
from stepwell.solver.rewriting import substitute_values
from stepwell.solver.rounding import ROUNDING_CONCEPTS, Rounding, extract_rounding
from stepwell.solver.solution import Family, Phrase, Solution
from stepwell.solver.tree import Node, Relation, Variable

DEFAULT_ROUNDING = Rounding(5, counts_significant_figures=True)
METHODS = {
    "completing_the_square": Method.COMPLETING_THE_SQUARE,
    "quadratic_formula": Method.QUADRATIC_FORMULA,
    "formula": Method.QUADRATIC_FORMULA,
    "square_root_method": Method.SQUARE_ROOT,
    "factor": Method.FACTORING,
    "trial_and_error": Method.FACTORING,
    "zero_product": Method.FACTORING,
}
METHOD_RULE_KEYS = {
    Method.COMPLETING_THE_SQUARE: {"equations.take_root", "equations.never_negative"},
    Method.SQUARE_ROOT: {"equations.take_root", "equations.never_negative"},
    Method.QUADRATIC_FORMULA: {"quadratic.compute_discriminant"},
    Method.FACTORING: {"quadratic.split_zero_product", "quadratic.use_repeated_factor"},
}
REWRITING_CONCEPTS = {"subject", "completing_the_square", "balance_property", "formula"}
CONCEPTS = (
    SOLVING_CONCEPTS
    | ROUNDING_CONCEPTS
    | {"zeros", "classify", "proportion", "function", "subject", "in_terms_of", *METHODS}
)


def solve_equation_question(question: Question) -> Solution | None:
    has_relation = any(isinstance(statement, Relation) for statement in question.statements)
    if not asks_for_solutions(question) or not (has_relation or "zeros" in question.concepts):
        return None
    if asks_only_for_rewrite(question):
        return None
    question, rounding = extract_rounding(question)
    if rounding is None and re.search("as decimal|#.* decimal$", question.outline):
        rounding = DEFAULT_ROUNDING
    equations = list_equations(question)
    values = dict(filter(None, map(read_assignment, equations))) if len(equations) > 1 else {}
    unsolved = [item for item in equations if not values or not read_assignment(item)]
    if len(unsolved) != 1 or len(equations) != len(values) + 1:
        return None
    variable = choose_variable(question, unsolved[0], values)
    if variable is None:
        return None
    steps = (
        substitute_values(unsolved[0], values, "equations.substitute_values").steps
        if values
        else []
    )
    equation = substitute_sides(unsolved[0], values)
    context = build_context(question, equation, variable)
    if tree.get_variables(equation) == [variable]:
        solution = solve_equation(equation, context, rounding)
    else:
        solution = rearrange_formula(equation, context)
    check_named_methods(
        [context.method] if context.method else [], METHOD_RULE_KEYS, solution.steps
    )
    if "classify" in question.concepts:
        solution = classify_equation(solution)
    return replace(solution, steps=[*steps, *solution.steps]) if steps or solution.steps else None


def asks_only_for_rewrite(question: Question) -> bool:
    """True for "rearrange x² = 3x + 4", which names neither the roots nor a subject."""
    names_subject = any(isinstance(statement, Variable) for statement in question.statements)
    has_goal = names_subject or not question.concepts.isdisjoint({"solve", "zeros"})
    return not has_goal and not question.concepts.isdisjoint(REWRITING_CONCEPTS)


def choose_variable(
    question: Question, equation: Relation, values: dict[Node, Node]
) -> Variable | None:
    """Return the letter that `question` names, or else the only one without a value."""
    letters = tree.get_variables(equation)
    parts = takewhile(lambda part: part != "in_terms_of", question.parts)
    named = list(dict.fromkeys(part for part in parts if isinstance(part, Variable)))
    unknowns = [letter for letter in letters if letter not in values]
    is_system = values and not named and "when" not in question.parts
    candidates = named or unknowns
    if is_system or len(candidates) != 1 or not set(values) <= set(letters):
        return None
    return candidates[0] if candidates[0] in unknowns else None


def build_context(question: Question, equation: Relation, variable: Variable) -> Context:
    # "Solve the formula … for r" names the equation, not the quadratic formula.
    concepts = question.concepts - ({"formula"} if variable in question.statements else set())
    if "clearing" in concepts:
        clearing = Method.CLEARING_DECIMALS if "decimal" in concepts else Method.CLEARING_FRACTIONS
        return Context(variable, has_decimals(equation), clearing)
    method = next((method for concept, method in METHODS.items() if concept in concepts), None)
    return Context(variable, prefers_decimals(question, equation), method)


def classify_equation(solution: Solution) -> Solution:
    answer = solution.final_answer
    kind = "conditional"
    if isinstance(answer, Phrase) and answer.key != "equations.either":
        kind = "identity" if answer.key.startswith("equations.all_reals") else "contradiction"
    return replace(solution, final_answer=Phrase(f"equations.{kind}", {"answer": answer}))


EQUATION_FAMILY = Family(CONCEPTS, solve_equation_question)
