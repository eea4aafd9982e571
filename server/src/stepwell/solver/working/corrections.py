"""Explains a wrong line and rewrites it, keeping the student's own form where possible."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from functools import partial
from itertools import chain, product

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import VariableValues
from stepwell.solver.question import Question
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import MessageArgument
from stepwell.solver.tree import Node, Relation, RelationOperator
from stepwell.solver.variants import (
    BLANK,
    list_blanked,
    list_variants,
    replace_children,
    solve_for_blank,
)
from stepwell.solver.working.clauses import get_sides, list_comparisons, list_items
from stepwell.solver.working.diagnosis import find_faulty_rule, is_same_claim
from stepwell.solver.working.problem import Problem, find_solution
from stepwell.solver.working.values import subtract_sides
from stepwell.solver.working.verdicts import ErrorKind, Mistake

REVERSED: dict[RelationOperator, RelationOperator] = {"<": ">", ">": "<", "≤": "≥", "≥": "≤"}


@dataclass(frozen=True)
class WrongStep:
    previous: Node
    written: Node
    is_valid: Callable[[Node], bool]
    """Whether a replacement for `written` follows from `previous`."""
    samples: Sequence[VariableValues]
    """Values of the letters at which a valid replacement may have equal sides."""


def explain_mistake(problem: Problem, line_index: int, step: WrongStep) -> Mistake:
    if reversal := find_valid(step, [reverse_inequalities(step.written)]):
        return Mistake(line_index, ErrorKind.INEQUALITY_NOT_REVERSED, reversal)
    kind = find_faulty_rule(step.previous, step.written)
    if kind in (None, ErrorKind.SIGN_LOST):
        correction = find_valid(step, list_sign_changes(step.written))
        recalculations = sorted(list_number_changes(step), key=partial(is_rescaled, step.previous))
        if not correction and (correction := find_valid(step, recalculations)):
            kind = kind or ErrorKind.ARITHMETIC
    else:
        correction = find_valid(step, list_simplifications(step.previous))
    if not tree.get_variables(step.previous) and tree.get_number_value(step.written) is not None:
        kind = kind or ErrorKind.ARITHMETIC
    correction = correction or find_valid(step, list_solver_lines(problem, step.previous))
    return Mistake(line_index, kind, correction or find_answer(problem))


def find_answer(problem: Problem) -> "MessageArgument | None":
    solution = find_solution(problem.question)
    return solution.final_answer if solution else None


def find_valid(step: WrongStep, candidates: Iterable[Node]) -> Node | None:
    with suppress(UnsupportedQuestionError):
        return next((x for x in candidates if x != step.written and step.is_valid(x)), None)
    return None


def reverse_inequalities(node: Node) -> Node:
    if not isinstance(node, Relation):
        return node
    return replace(node, operators=tuple(REVERSED.get(item, item) for item in node.operators))


def list_sign_changes(written: Node) -> Iterator[Node]:
    def negate_child(node: Node) -> Iterator[Node]:
        children = tree.get_children(node) if isinstance(node, tree.Sum | Relation) else []
        for index, child in reversed(list(enumerate(children))):
            if not isinstance(child, tree.Sum):
                negated = [*children[:index], tree.negate_term(child), *children[index + 1 :]]
                yield replace_children(node, negated)

    is_term = not isinstance(written, tree.Sum | Relation | tree.Compound)
    return chain([tree.negate_term(written)] * is_term, list_variants(written, negate_child))


def list_number_changes(step: WrongStep) -> Iterator[Node]:
    """Recalculate one number that the student has worked out in this line."""
    copied_nodes = set(tree.walk_tree(step.previous))
    as_decimal = has_decimals(step.previous, step.written)
    for number, blanked in list_blanked(step.written):
        sides = [side for item in list_items(blanked) for side in get_sides(item)]
        is_whole_side = BLANK in sides or tree.Negation(BLANK) in sides
        if number in copied_nodes and not is_whole_side:
            continue
        pairs = [item.sides for item in list_comparisons(blanked)] or [(step.previous, blanked)]
        for (left, right), values in product(pairs, step.samples):
            value = solve_for_blank(left, right, values)
            if value is None or (number == tree.ZERO and number in copied_nodes):
                continue
            if is_whole_side or (value > 0 and (as_decimal or value.denominator == 1)):
                replacements: dict[Node, Node] = {
                    tree.Negation(BLANK): tree.build_number(-value, as_decimal=as_decimal),
                    BLANK: tree.build_number(value, as_decimal=as_decimal),
                }
                yield tree.substitute_nodes(blanked, replacements)


def is_rescaled(previous: Node, line: Node) -> bool:
    """After 5x = 2x + 9, both 3x = 9 and 7x = 21 are valid, but only the first is the step."""
    pairs = zip(list_comparisons(previous), list_comparisons(line), strict=False)
    return not all(is_same_claim(*map(subtract_sides, pair)) for pair in pairs)


def list_simplifications(previous: Node) -> Iterator[Node]:
    if isinstance(previous, Relation):
        yield simplify_expression(previous).result


def list_solver_lines(problem: Problem, previous: Node) -> Iterator[Node]:
    """Yield the lines that the solver would write after `previous`."""
    if tree.contains_type(previous, tree.Compound, tree.PlusMinus):
        return
    is_relation = isinstance(previous, Relation)
    task = "solve" if is_relation else "factor" if problem.asks_for_factors else "simplify"
    solution = find_solution(Question((task, previous)))
    for step in solution.steps if solution else ():
        if isinstance(step.formula, Node):
            line = tree.remove_highlights(step.formula)
            has_new_letter = tree.get_variables(line, previous) != tree.get_variables(previous)
            is_same_kind = bool(list_comparisons(line)) == is_relation
            if line != previous and is_same_kind and not has_new_letter:
                yield line
    if solution and isinstance(solution.final_answer, Node):
        yield solution.final_answer
