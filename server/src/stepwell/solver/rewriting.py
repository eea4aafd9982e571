"""Applies rewrite rules to a tree, one move at a time, until no rule matches."""

from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field, replace
from typing import Any, TypeAlias

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.limits import check_magnitude, check_node_count
from stepwell.solver.solution import MessageArgument, SolverStep, VisualBuilder
from stepwell.solver.tree import Node

MAX_STEP_COUNT = 40
# Message arguments that read well as a list when several matches share a step.
LISTED_ARGUMENTS = ("working", "reason")


@dataclass(frozen=True)
class Move:
    """One step of a rule: `result` replaces the matched node.

    The message argument `working` defaults to the equation "matched node = result".
    """

    message_key: str
    result: Node
    message_arguments: Mapping[str, MessageArgument] = field(default_factory=dict)
    build_visual: VisualBuilder | None = None


Moves: TypeAlias = list[Move] | None
Rule: TypeAlias = tuple[type[Node] | tuple[type[Node], ...], Callable[[Any], Moves]]
"""The node types that a rule function accepts, and the function."""
Match: TypeAlias = tuple[Node, list[Move]]


@dataclass(frozen=True)
class Derivation:
    steps: list[SolverStep]
    result: Node

    def embed_steps(self, wrap: Callable[[Node], Node]) -> list[SolverStep]:
        """Return the steps with each formula placed in a larger statement by `wrap`."""
        return [
            replace(step, formula=wrap(step.formula)) if isinstance(step.formula, Node) else step
            for step in self.steps
        ]

    def extend(self, derive: Callable[[Node], "Derivation"]) -> "Derivation":
        continuation = derive(self.result)
        return Derivation(self.steps + continuation.steps, continuation.result)


def apply_rules(node: Node, rules: Sequence[Rule]) -> Derivation:
    """Rewrite innermost brackets first, then in the order of `rules`. Stop at a zero divisor."""
    steps: list[SolverStep] = []
    while not has_zero_divisor(node) and (matches := find_next_matches(node, rules)):
        derivation = apply_matches(node, matches)
        steps += derivation.steps
        node = derivation.result
        check_node_count(node)
        if len(steps) > MAX_STEP_COUNT:
            raise UnsupportedQuestionError(f"Step count exceeds {MAX_STEP_COUNT}")
    return Derivation(steps, node)


def apply_moves(node: Node, moves: Moves) -> Derivation:
    """Apply `moves`, if there are any, to the whole of `node`."""
    return apply_matches(node, [(node, moves or [])])


def has_zero_divisor(node: Node) -> bool:
    return any(
        isinstance(item, tree.Quotient | tree.Division)
        and tree.get_number_value(tree.get_children(item)[1]) == 0
        for item in tree.walk_tree(node)
    )


def find_next_matches(root: Node, rules: Sequence[Rule]) -> list[Match]:
    for _, nodes in sorted(group_by_bracket_depth(root).items(), reverse=True):
        for node_types, rewrite in rules:
            candidates = [node for node in nodes if isinstance(node, node_types)]
            if candidates and (matches := match_rule(candidates, rewrite)):
                return matches
    return []


def group_by_bracket_depth(root: Node) -> dict[int, list[Node]]:
    """Group nodes, in pre-order, by the number of enclosing sums other than the outermost level."""
    groups: dict[int, list[Node]] = defaultdict(list)

    def visit_node(node: Node, depth: int) -> None:
        groups[depth].append(node)
        is_statement = isinstance(node, tree.Relation | tree.Compound)
        for child in tree.get_children(node):
            visit_node(child, depth + (isinstance(child, tree.Sum) and not is_statement))

    visit_node(root, 0)
    return groups


def match_rule(candidates: list[Node], rewrite: Callable[[Any], Moves]) -> list[Match]:
    """Return the disjoint matches that make the same moves as the first, to share its steps."""
    matches: list[Match] = []
    covered_ids: set[int] = set()
    for node in candidates:
        if id(node) not in covered_ids and (moves := rewrite(node)):
            covered_ids.update(map(id, tree.walk_tree(node)))
            if not matches or list_sentences(moves) == list_sentences(matches[0][1]):
                matches.append((node, moves))
    return matches


def list_sentences(moves: list[Move]) -> list[tuple[str, list[MessageArgument]]]:
    """Return what identifies the wording of `moves`, apart from LISTED_ARGUMENTS."""
    return [
        (
            move.message_key,
            [
                value
                for name, value in move.message_arguments.items()
                if name not in LISTED_ARGUMENTS
            ],
        )
        for move in moves
    ]


def apply_matches(root: Node, matches: list[Match]) -> Derivation:
    steps = []
    formula = root
    previous_forms = [node for node, _ in matches]
    node_ids = list(map(id, previous_forms))
    for moves in zip(*(moves for _, moves in matches), strict=True):
        results = [move.result for move in moves]
        formula = replace_nodes(root, dict(zip(node_ids, map(add_highlight, results), strict=True)))
        arguments = merge_arguments(previous_forms, moves)
        build_visual = moves[0].build_visual if len(moves) == 1 else None
        steps.append(SolverStep(moves[0].message_key, arguments, formula, build_visual))
        previous_forms = results
    return Derivation(steps, tree.remove_highlights(formula))


def merge_arguments(
    previous_forms: list[Node], moves: Sequence[Move]
) -> dict[str, MessageArgument]:
    values: dict[str, list[MessageArgument]] = defaultdict(list)
    for previous, move in zip(previous_forms, moves, strict=True):
        working = tree.remove_highlights(tree.build_equation(previous, move.result))
        for name, value in {"working": working, **move.message_arguments}.items():
            if value not in values[name]:
                values[name].append(value)
    return {name: tuple(items) for name, items in values.items()}


def add_highlight(node: Node) -> Node:
    if tree.contains_type(node, tree.Highlight):
        return node
    if isinstance(node, tree.Sum):
        return tree.Sum(tuple(map(tree.Highlight, node.terms)))
    return tree.Highlight(node)


def replace_nodes(node: Node, replacements: Mapping[int, Node]) -> Node:
    """Replace nodes by identity, without brackets around new terms or new factors."""
    if id(node) in replacements:
        return replacements[id(node)]
    if not isinstance(node, tree.Sum | tree.Product):
        return tree.map_children(node, lambda child: replace_nodes(child, replacements))
    children: list[Node] = []
    for child in tree.get_children(node):
        children += splice_child(node, child, replace_nodes(child, replacements))
    if isinstance(node, tree.Sum):
        return tree.Sum(tuple(children))
    return tree.Product(tuple(children), node.is_explicit)


def splice_child(parent: tree.Sum | tree.Product, child: Node, replacement: Node) -> Sequence[Node]:
    if isinstance(parent, tree.Sum):
        return [replacement] if isinstance(child, tree.Sum) else tree.get_terms(replacement)
    if isinstance(child, tree.Sum | tree.Root) and not parent.is_explicit:
        match replacement:
            case tree.Highlight(tree.Product(factors)):
                return [tree.Highlight(factor) for factor in factors]
            case tree.Product(factors):
                return factors
    return [replacement]


def substitute_values(node: Node, values: Mapping[Node, Node], message_key: str) -> Derivation:
    """Replace letters with `values` in one step."""
    substituted = tree.substitute_nodes(node, values)
    check_magnitude(substituted)
    assignments = tuple(tree.build_equation(*item) for item in values.items())
    arguments: dict[str, MessageArgument] = {"assignments": assignments, "equation": node}
    step = SolverStep(message_key, arguments, tree.highlight_substitution(node, values))
    return Derivation([step], substituted)
