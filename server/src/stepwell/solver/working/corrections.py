"""Explains a wrong line and rewrites it, keeping the student's own form where possible."""

from collections import Counter
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from functools import partial
from itertools import chain, filterfalse, product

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
from stepwell.solver.working.results import ErrorKind, Mistake
from stepwell.solver.working.values import subtract_sides

REVERSED: dict[RelationOperator, RelationOperator] = {"<": ">", ">": "<", "≤": "≥", "≥": "≤"}


@dataclass(frozen=True)
class WrongStep:
    previous: Node
    written: Node
    is_valid: Callable[[Node], bool]
    """Whether a replacement for `written` follows from `previous`."""
    samples: Sequence[VariableValues]
    """Values of the letters at which a valid replacement may have equal sides.

    Empty if `is_valid` cannot tell a repair of `written` from an unrelated line.
    """


def explain_mistake(problem: Problem, line_index: int, step: WrongStep) -> Mistake:
    if reversal := find_valid(step, [reverse_inequalities(step.written)]):
        return Mistake(line_index, ErrorKind.INEQUALITY_NOT_REVERSED, reversal)
    kind = find_faulty_rule(step.previous, step.written)
    solver_lines = list(list_solver_lines(problem, step))
    known_nodes = {node for line in (step.previous, *solver_lines) for node in tree.walk_tree(line)}
    correction = None
    if step.samples and kind not in (ErrorKind.SQUARE_OF_SUM, ErrorKind.DENOMINATORS_ADDED):
        correction = find_repair(step, list_sign_changes(step.written), known_nodes)
        recalculations = list_number_changes(step, known_nodes)
        if not correction and (correction := find_repair(step, recalculations, known_nodes)):
            kind = kind or ErrorKind.ARITHMETIC
    if not tree.get_variables(step.previous) and tree.get_number_value(step.written) is not None:
        kind = kind or ErrorKind.ARITHMETIC
    solver_lines.sort(key=partial(measure_shape_distance, step.written))
    correction = correction or find_valid(step, solver_lines)
    return Mistake(line_index, kind, correction or find_answer(problem))


def find_repair(step: WrongStep, candidates: Iterable[Node], known_nodes: set[Node]) -> Node | None:
    """Prefer 12/14 + 63/14 to 15/14 + 60/14 after 6/7 + 9/2: the solver also writes its terms."""

    def rank_line(line: Node) -> tuple[bool, int]:
        new_node_count = sum(node not in known_nodes for node in tree.walk_tree(line))
        return is_rescaled(step.previous, line), new_node_count

    def is_coincidence(line: Node) -> bool:
        """Some b makes any f(x) = b valid, even if the mistake is in f."""
        sides = (side for item in list_items(line) for side in get_sides(item))
        has_new_side = any(side not in known_nodes and tree.get_variables(side) for side in sides)
        return has_new_side and is_rescaled(step.previous, line)

    return find_valid(step, sorted(filterfalse(is_coincidence, candidates), key=rank_line))


def measure_shape_distance(first: Node, second: Node) -> int:
    first_types, second_types = (Counter(map(type, tree.walk_tree(x))) for x in (first, second))
    return (first_types - second_types).total() + (second_types - first_types).total()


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
            is_subject = isinstance(node, Relation) and isinstance(child, tree.Variable)
            if not (is_subject or isinstance(child, tree.Sum)):
                negated = [*children[:index], tree.negate_term(child), *children[index + 1 :]]
                yield replace_children(node, negated)

    is_term = not isinstance(written, tree.Sum | Relation | tree.Compound)
    return chain([tree.negate_term(written)] * is_term, list_variants(written, negate_child))


def list_number_changes(step: WrongStep, known_nodes: set[Node]) -> Iterator[Node]:
    """Change one number of `step.written`: a whole side to any value, another to a known one."""
    copied_nodes = set(tree.walk_tree(step.previous))
    as_decimal = has_decimals(step.previous, step.written)
    for number, blanked in list_blanked(step.written):
        sides = [side for item in list_items(blanked) for side in get_sides(item)]
        is_whole_side = BLANK in sides or tree.Negation(BLANK) in sides
        pairs = [item.sides for item in list_comparisons(blanked)] or [(step.previous, blanked)]
        for (left, right), values in product(pairs, step.samples):
            value = solve_for_blank(left, right, values)
            if value is None or (number == tree.ZERO and number in copied_nodes):
                continue
            if is_whole_side or (value and tree.Number(value) in known_nodes):
                replacements: dict[Node, Node] = {
                    tree.Negation(BLANK): tree.build_number(-value, as_decimal=as_decimal),
                    BLANK: tree.build_number(value, as_decimal=as_decimal),
                }
                yield tree.substitute_nodes(blanked, replacements)


def is_rescaled(previous: Node, line: Node) -> bool:
    """After 5x = 2x + 9, both 3x = 9 and 7x = 21 are valid, but only the first is the step."""
    pairs = zip(list_comparisons(previous), list_comparisons(line), strict=False)
    return not all(is_same_claim(*map(subtract_sides, pair)) for pair in pairs)


def list_solver_lines(problem: Problem, step: WrongStep) -> Iterator[Node]:
    """Yield the lines that the solver would write after `step.previous`."""
    previous = step.previous
    if tree.contains_type(previous, tree.Compound, tree.PlusMinus):
        return
    is_relation = isinstance(previous, Relation)
    is_factored = isinstance(step.written, tree.Product) and tree.contains_type(
        step.written, tree.Sum
    )
    is_factoring = problem.asks_for_factors or (is_factored and isinstance(previous, tree.Sum))
    task = "solve" if is_relation else "factor" if is_factoring else "simplify"
    solution = find_solution(Question((task, previous)))
    formulas = [*(x.formula for x in solution.steps), solution.final_answer] if solution else []
    if is_factoring and is_factored:
        formulas = formulas[-1:]
    if is_relation:
        with suppress(UnsupportedQuestionError):
            formulas.insert(0, simplify_expression(previous).result)
    letters = tree.get_variables(previous)
    for line in (tree.remove_highlights(x) for x in formulas if isinstance(x, Node)):
        has_letters = not is_relation or tree.get_variables(line) == letters
        if line != previous and has_letters and bool(list_comparisons(line)) == is_relation:
            yield line
