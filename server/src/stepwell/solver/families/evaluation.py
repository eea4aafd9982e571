"""Questions that give values for the letters of an expression or a function."""

import re

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.families.answer_forms import (
    FORM_CONCEPTS,
    apply_answer_form,
    find_answer_form,
)
from stepwell.solver.families.results import build_solution
from stepwell.solver.limits import check_magnitude
from stepwell.solver.methods.rational_expressions import simplify_rational_expression
from stepwell.solver.question import Question
from stepwell.solver.rewriting import Derivation, substitute_values
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import Family, Solution
from stepwell.solver.tree import Node

Substitution = tuple[Node, dict[tree.Variable, Node]]


def solve_evaluation(question: Question) -> Solution | None:
    if re.search(r"# (or|to|from|by|of) #", question.outline):
        return None
    substitution = read_function_value(question.statements) or read_assignments(question.statements)
    if substitution is None:
        return None
    expression, values = substitution
    replacements: dict[Node, Node] = dict(values.items())
    substituted = tree.substitute_nodes(expression, replacements)
    check_magnitude(substituted)
    derivation = Derivation([], expression)
    if {"simplify", "calculate"} <= question.concepts and question.outline.startswith("simplify"):
        derivation = simplify_rational_expression(expression) or simplify_expression(expression)
    derivation = derivation.extend(
        lambda node: substitute_values(node, replacements, "polynomials.substitute")
    ).extend(simplify_expression)
    if tree.contains_type(derivation.result, tree.Logarithm):
        return None
    derivation = apply_answer_form(derivation, find_answer_form(question, substituted))
    return build_solution(substituted, derivation, TopicId.SUBSTITUTION)


def read_function_value(statements: tuple[Node, ...]) -> Substitution | None:
    """Read "f(x) = …" and "f(2)", in either order."""
    match sorted(statements, key=lambda statement: isinstance(statement, tree.Relation)):
        case [
            tree.Application(name, Node() as argument, 0),
            tree.Relation(
                (tree.Application(defined, tree.Variable() as variable, 0), body), ("=",)
            ),
        ] if name == defined and argument != variable:
            return body, {variable: argument}
    return None


def read_assignments(statements: tuple[Node, ...]) -> Substitution | None:
    """Read an expression or a formula, and one number for each of its letters."""
    values: dict[tree.Variable, Node] = {}
    others: list[Node] = []
    for statement in statements:
        match statement:
            case tree.Relation((tree.Variable() as variable, value), ("=",)) if (
                not tree.get_variables(value) and variable not in values
            ):
                values[variable] = value
            case _:
                others.append(statement)
    if (expression := find_evaluated_expression(others, values)) is None:
        return None
    variables = tree.get_variables(expression)
    if not variables or not values.keys() >= set(variables) or expression in values:
        return None
    return expression, {variable: values[variable] for variable in variables}


def find_evaluated_expression(
    statements: list[Node], values: dict[tree.Variable, Node]
) -> Node | None:
    match sorted(statements, key=lambda statement: not isinstance(statement, tree.Relation)):
        case [tree.Relation((subject, body), ("=",)), *requested]:
            is_formula = isinstance(subject, tree.Variable | tree.Application)
            is_requested = requested in ([], [subject]) and subject not in values
            return body if is_formula and is_requested else None
        case [expression] if not isinstance(expression, tree.Relation):
            return expression
    return None


EVALUATION_FAMILY = Family(
    frozenset({"calculate", "simplify", "number", "function", "substitute"}) | FORM_CONCEPTS,
    solve_evaluation,
)
