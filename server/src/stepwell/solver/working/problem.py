"""Reads the question that a piece of working answers."""

from contextlib import suppress
from dataclasses import dataclass, field

from stepwell.solver import tree
from stepwell.solver.applied import percent_family as percentages
from stepwell.solver.applied.units import PERCENT
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.equations.family import EQUATION_FAMILY
from stepwell.solver.equations.reading import asks_for_solutions, list_equations
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.families import evaluation
from stepwell.solver.families.expressions import EXPRESSION_FAMILY
from stepwell.solver.families.factoring import FACTORING_FAMILY, read_polynomial
from stepwell.solver.families.index_forms import INDEX_FORM_FAMILY
from stepwell.solver.families.logarithm_laws import LOGARITHM_FAMILY
from stepwell.solver.inequalities import family as inequalities
from stepwell.solver.question import Question
from stepwell.solver.reading.operations import read_expression
from stepwell.solver.rounding import extract_rounding
from stepwell.solver.rules.shapes import attach_sign
from stepwell.solver.solution import Solution
from stepwell.solver.tree import Node, Variable
from stepwell.solver.working.clauses import join_items

EXPRESSION_CONCEPTS = (
    EXPRESSION_FAMILY.concepts | INDEX_FORM_FAMILY.concepts | LOGARITHM_FAMILY.concepts
)
PERCENT_OF_AMOUNT = "(what( number)? is )?(% of #|# of %)( is( what( number)?)?)?"


@dataclass(frozen=True)
class Problem:
    question: Question
    statement: Node
    unknown: Variable | None = None
    """None if `statement` is an expression."""
    given_values: dict[Variable, Node] = field(default_factory=dict)
    asks_for_factors: bool = False
    percent_base: Node | None = None
    """The amount that is 100%."""


def read_problem(question: Question) -> Problem:
    """Raise UnsupportedQuestionError unless it is one expression, or relations in one unknown."""
    task, _ = extract_rounding(question)
    if relation := read_relation(task):
        return Problem(question, relation, tree.get_variables(relation)[0])
    if task.concepts <= EXPRESSION_CONCEPTS and (expression := read_expression(task)):
        return Problem(question, expression)
    is_factoring = task.concepts & {"factor", "extract_factor"}
    polynomial = read_polynomial(task) if is_factoring else None
    if polynomial and task.concepts <= FACTORING_FAMILY.concepts:
        return Problem(question, polynomial, asks_for_factors=True)
    if task.concepts <= evaluation.EVALUATION_FAMILY.concepts:
        for read_substitution in (evaluation.read_function_value, evaluation.read_assignments):
            if substitution := read_substitution(task.statements):
                return Problem(question, substitution[0], given_values=substitution[1])
    if task.concepts <= percentages.PERCENT_FAMILY.concepts and (terms := read_percentage(task)):
        return Problem(question, terms[0], percent_base=terms[1])
    raise UnsupportedQuestionError("The working of this kind of question cannot be checked")


def read_percentage(task: Question) -> tuple[Node, Node] | None:
    """Return the calculation and the base of "15% of 80" or "increase 80 by 15%"."""
    phrasing = percentages.read_percent_phrasing(task)
    is_change = phrasing.matches_pattern(percentages.APPLIED_CHANGE)
    if not (is_change or phrasing.matches_pattern(PERCENT_OF_AMOUNT)):
        return None
    base, rate = (x.amount for x in sorted(phrasing.quantities, key=lambda x: x.unit == PERCENT))
    part = tree.Product((tree.Percent(rate), base), is_explicit=True)
    change = attach_sign("decrease" in phrasing.tokens, part)
    return (tree.Sum((base, change)) if is_change else part), base


def read_relation(task: Question) -> Node | None:
    if not asks_for_solutions(task):
        return None
    equations = list_equations(task) if task.concepts <= EQUATION_FAMILY.concepts else []
    if len(equations) == len(tree.get_variables(*equations)) == 1:
        return equations[0]
    statements = [item for item in task.statements if not isinstance(item, Variable)]
    is_supported = all(
        isinstance(item, tree.Relation) and inequalities.is_supported(item) for item in statements
    )
    has_one_unknown = len(tree.get_variables(*statements)) == 1
    connective = inequalities.read_connective(task, statements)
    if is_supported and has_one_unknown and connective and task.concepts <= inequalities.CONCEPTS:
        return join_items(statements, connective)
    return None


def find_solution(question: Question) -> Solution | None:
    with suppress(UnsupportedQuestionError):
        return dispatch_question(question)
    return None
