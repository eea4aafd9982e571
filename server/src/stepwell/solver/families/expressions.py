"""Questions that ask for the value or the simplest form of one expression."""

from stepwell.solver import tree
from stepwell.solver.assumptions import find_positive_variables, state_assumption
from stepwell.solver.families.answer_forms import (
    FORM_CONCEPTS,
    apply_answer_form,
    find_answer_form,
)
from stepwell.solver.families.results import build_solution, classify_topic, find_non_real_root
from stepwell.solver.methods.columns import add_written
from stepwell.solver.methods.long_arithmetic import multiply_or_divide_written
from stepwell.solver.methods.polynomial_division import divide_polynomials
from stepwell.solver.methods.polynomial_multiplication import MULTIPLICATION_METHODS
from stepwell.solver.methods.rational_expressions import simplify_rational_expression
from stepwell.solver.methods.scientific_notation import calculate_scientific, read_scientific
from stepwell.solver.question import Question
from stepwell.solver.reading.operations import OPERATION_CONCEPTS, read_expression
from stepwell.solver.rewriting import Derivation, Move, apply_moves, apply_rules, has_zero_divisor
from stepwell.solver.rules.denominators import split_numerator
from stepwell.solver.rules.powers import convert_typed_root
from stepwell.solver.rules.rational import clear_inner_fractions
from stepwell.solver.rules.shapes import get_fraction_parts
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import Family, Solution
from stepwell.solver.terms import add_like_terms, build_term_sum, read_terms
from stepwell.solver.tree import Node

TASK_CONCEPTS = frozenset(
    {"calculate", "simplify", "expand", "convert", "solve", "absolute_signs", "assume_positive"}
    | {"number", "integers", "complex_numbers", "dollar"}
    | {"product_rule", "quotient_rule", "power_rule", "lcd_method", *MULTIPLICATION_METHODS}
)


def solve_expression(question: Question) -> Solution | None:
    if (expression := read_expression(question)) is None:
        return None
    # "Solve 2x + 3" has lost its equals sign.
    if tree.get_variables(expression) and "solve" in question.concepts:
        return None
    # "Rewrite 3 + 4 using the commutative property" asks for another form, not for the value.
    if question.concepts == {"convert"}:
        return None
    roots = apply_rules(expression, [(tree.Power, convert_typed_root)])
    if "assume_positive" in question.concepts:
        positive_variables = tree.get_variables(expression)
    else:
        positive_variables = find_positive_variables(roots.result)
    derivation = roots.extend(lambda node: derive_answer(question, node, positive_variables))
    derivation = state_assumption(derivation, positive_variables)
    may_be_unchanged = question.concepts & {"simplify", "add", "subtract"}
    has_no_value = has_zero_divisor(expression) or find_non_real_root(expression)
    if not (derivation.steps or may_be_unchanged or has_no_value):
        return None
    if tree.contains_type(derivation.result, tree.Logarithm):
        return None
    # An amount of money that is not whole cents needs rounding, which the question leaves unsaid.
    if "dollar" in question.concepts and not is_whole_cents(derivation.result):
        return None
    topic_id = classify_topic(expression, derivation.steps)
    return build_solution(expression, derivation, topic_id, positive_variables)


def is_whole_cents(amount: Node) -> bool:
    value = tree.get_number_value(amount)
    return value is not None and (value * 100).denominator == 1


def derive_answer(
    question: Question, expression: Node, positive_variables: list[tree.Variable]
) -> Derivation:
    form = find_answer_form(question, expression)
    if scientific := calculate_scientific(expression):
        return apply_answer_form(scientific, form or "scientific_notation")
    if form in ("decimal", "scientific_notation") and read_scientific(expression):
        return apply_answer_form(Derivation([], expression), form)
    is_division = "divide" in question.concepts or isinstance(expression, tree.Division)
    opening_moves = clear_inner_fractions(expression) if "lcd_method" in question.concepts else None
    derivation = (
        multiply_by_named_methods(question, expression)
        or add_written(expression)
        or multiply_or_divide_written(expression)
        or (divide_polynomials(expression) if is_division else None)
        or simplify_rational_expression(expression, opening_moves)
        or apply_moves(expression, opening_moves)
        .extend(lambda node: simplify_expression(node, positive_variables))
        .extend(write_complex_number)
    )
    return apply_answer_form(derivation, form)


def multiply_by_named_methods(question: Question, expression: Node) -> Derivation | None:
    """A question that compares methods gets the distributive law, then each one that it names."""
    methods = [item for name, item in MULTIPLICATION_METHODS.items() if name in question.concepts]
    derivations = [multiply(expression) for multiply in methods]
    if len(derivations) > 1:
        derivations.insert(0, simplify_expression(expression))
    steps = [step for derivation in derivations for step in derivation.steps]
    return Derivation(steps, derivations[0].result) if derivations else None


def write_complex_number(node: Node) -> Derivation:
    """(bi + a)/c  ->  a/c + (b/c)i"""
    numerator, denominator = get_fraction_parts(node)
    if tree.IMAGINARY_UNIT not in tree.walk_tree(numerator) or tree.get_variables(node):
        return Derivation([], node)
    if (terms := read_terms(tree.get_terms(simplify_expression(numerator).result))) is None:
        return Derivation([], node)
    ordered = build_term_sum(add_like_terms(terms))
    if denominator != tree.ONE:
        return apply_moves(node, split_numerator(tree.Quotient(ordered, denominator)))
    return apply_moves(node, None if ordered == node else [Move("radicals.order_complex", ordered)])


EXPRESSION_FAMILY = Family(TASK_CONCEPTS | OPERATION_CONCEPTS | FORM_CONCEPTS, solve_expression)
