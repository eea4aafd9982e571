"""Recognises a line that is a final answer."""

from collections import Counter

from stepwell.solver import tree
from stepwell.solver.polynomials import read_factored_form
from stepwell.solver.question import Question
from stepwell.solver.rules.shapes import split_sign
from stepwell.solver.tree import Node, Variable
from stepwell.solver.working.clauses import CONCLUSIONS, expand_signs, get_sides, list_items
from stepwell.solver.working.problem import Problem, find_solution
from stepwell.solver.working.solution_sets import is_equation


def count_leaves(node: Node) -> Counter[Node]:
    """Count the numbers and letters, which reordering and writing x/2 as ½x leave unchanged."""
    leaves = (item for item in tree.walk_tree(node) if not tree.get_children(item))
    return Counter(leaf for leaf in leaves if leaf != tree.ONE)


def has_same_form(first: Node, second: object) -> bool:
    return isinstance(second, Node) and count_leaves(first) == count_leaves(second)


def is_simplest(expression: Node) -> bool:
    value = tree.get_number_value(expression)
    if value is not None:
        is_fraction = isinstance(split_sign(expression)[1], tree.Quotient)
        return not is_fraction or expression == tree.build_number(value)
    solution = find_solution(Question(("simplify", "assume_positive", expression)))
    if solution is None:
        return True
    answer = solution.final_answer
    # 5/2 + √61/2 is as final as (5 + √61)/2.
    if isinstance(answer, tree.Quotient) and isinstance(answer.numerator, tree.Sum):
        terms = tree.get_terms(expression)
        if len(terms) == len(answer.numerator.terms) and not tree.get_variables(answer.denominator):
            return all(map(is_simplest, terms))
    return has_same_form(expression, answer)


def is_final_expression(problem: Problem, expression: Node) -> bool:
    solution = find_solution(problem.question)
    answer = solution.final_answer if solution else None
    if not problem.asks_for_factors:
        is_rewritten = expression != problem.statement
        is_same_type = type(expression) is type(answer)
        return (is_same_type and has_same_form(expression, answer)) or (
            is_rewritten and is_simplest(expression)
        )
    if not isinstance(answer, Node):
        return True
    written, expected = read_factored_form(expression), read_factored_form(answer)
    has_every_bracket = written.brackets.total() >= expected.brackets.total()
    return has_every_bracket and abs(written.term) == abs(expected.term)


def is_isolated(statement: Node, unknown: Variable) -> bool:
    """True if `unknown` occurs only as a whole side, as in x = 6/2."""
    return statement in CONCLUSIONS.values() or all(
        {side for side in get_sides(item) if tree.get_variables(side)} == {unknown}
        for item in list_items(statement)
    )


def is_solved(statement: Node, unknown: Variable) -> bool:
    def has_simplest_values(case: Node) -> bool:
        values = [side for side in get_sides(case) if side != unknown]
        return all(map(is_simplest, values[-1:] if is_equation(case) else values))

    cases = (case for item in list_items(statement) for case in expand_signs(item))
    return is_isolated(statement, unknown) and all(map(has_simplest_values, cases))
