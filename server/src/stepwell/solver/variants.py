"""Copies of a tree that differ from it in one node."""

from collections.abc import Callable, Iterable, Iterator
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.numeric import VariableValues, evaluate_numerically
from stepwell.solver.tree import Node

BLANK = tree.Variable("□")
MAX_BLANK_DENOMINATOR = 10_000
MAX_BLANK_VALUE = 1_000_000


def list_variants(node: Node, rewrite: Callable[[Node], Iterable[Node]]) -> Iterator[Node]:
    """Yield `node` with one descendant replaced, for each replacement that `rewrite` gives."""
    yield from rewrite(node)
    children = tree.get_children(node)
    for index, child in enumerate(children):
        for variant in list_variants(child, rewrite):
            yield replace_children(node, [*children[:index], variant, *children[index + 1 :]])


def replace_children(node: Node, children: Iterable[Node]) -> Node:
    remaining = iter(children)
    return tree.map_children(node, lambda _: next(remaining))


def list_blanked(node: Node) -> list[tuple[tree.Number, Node]]:
    """Return each number of `node`, last first, with a copy that has BLANK in its position."""
    numbers = [item for item in tree.walk_tree(node) if isinstance(item, tree.Number)]
    copies = list_variants(node, lambda item: [BLANK] if isinstance(item, tree.Number) else [])
    return list(zip(numbers, copies, strict=True))[::-1]


def solve_for_blank(left: Node, right: Node, values: VariableValues) -> Fraction | None:
    """Return the rational BLANK that makes the sides equal, if they are linear in it."""
    difference = tree.Sum((left, tree.Negation(right)))
    first, second = (evaluate_numerically(difference, {**values, BLANK: x}) for x in (1, 2))
    if first is None or second is None or first == second:
        return None
    estimate = (1 + first / (first - second)).real
    if abs(estimate) > MAX_BLANK_VALUE:
        return None
    result = Fraction(float(estimate)).limit_denominator(MAX_BLANK_DENOMINATOR)
    return result if evaluate_numerically(difference, {**values, BLANK: result}) == 0 else None
