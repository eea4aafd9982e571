"""Views of a node's sign, factors and fraction parts that several rule modules match on."""

from collections.abc import Callable, Iterable
from fractions import Fraction
from typing import Any

from stepwell.solver import tree
from stepwell.solver.rewriting import Moves
from stepwell.solver.tree import Node


def split_sign(node: Node) -> tuple[bool, Node]:
    """Return whether `node` has a minus sign, and `node` without it."""
    return (True, node.operand) if isinstance(node, tree.Negation) else (False, node)


def attach_sign(is_negative: bool, node: Node) -> Node:
    return tree.negate_term(node) if is_negative else node


def is_fraction(node: Node) -> bool:
    return isinstance(split_sign(node)[1], tree.Quotient)


def get_fraction_parts(node: Node) -> tuple[Node, Node]:
    """Return the signed numerator and the denominator, which is 1 unless `node` is a fraction."""
    is_negative, magnitude = split_sign(node)
    if isinstance(magnitude, tree.Quotient):
        return attach_sign(is_negative, magnitude.numerator), magnitude.denominator
    return node, tree.ONE


def get_power_parts(node: Node) -> tuple[Node, Node]:
    return (node.base, node.exponent) if isinstance(node, tree.Power) else (node, tree.ONE)


def get_values(nodes: Iterable[Node]) -> list[Fraction] | None:
    values = [tree.get_number_value(node) for node in nodes]
    return None if None in values else [value for value in values if value is not None]


def get_decimal_values(nodes: Iterable[Node]) -> list[Fraction] | None:
    """Return the values of `nodes` if each is a signed integer or decimal."""
    nodes = list(nodes)
    are_decimals = all(isinstance(split_sign(node)[1], tree.Number) for node in nodes)
    return get_values(nodes) if are_decimals else None


def build_decimal(value: Fraction | int) -> Node:
    return tree.build_number(value, as_decimal=True)


def build_multiplication(*factors: Node) -> Node:
    return tree.build_product(factors, is_explicit=True)


def build_chain(*sides: Node) -> Node:
    """Return `a = b = c` without repeated sides, with the last side highlighted."""
    *others, last = dict.fromkeys(sides)
    return tree.build_equation(*others, tree.Highlight(last)) if others else tree.Highlight(last)


def list_changes(originals: Iterable[Node], results: Iterable[Node]) -> tuple[Node, ...]:
    """Return the distinct equations "original = result" whose sides differ."""
    pairs = dict.fromkeys(zip(originals, results, strict=True))
    return tuple(tree.build_equation(old, new) for old, new in pairs if old != new)


def flatten_factors(node: Node) -> list[Node]:
    """Return the factors of nested products; a product's minus sign moves to its first factor."""
    match node:
        case tree.Product(factors):
            return [item for factor in factors for item in flatten_factors(factor)]
        case tree.Negation(tree.Product() as product):
            first, *others = flatten_factors(product)
            return [tree.negate_term(first), *others]
    return [node]


def include_leading_sign(rewrite: Callable[[Any], Moves]) -> Callable[[Node], Moves]:
    """Extend a rule to `-a × (-b)` and `-a ÷ (-b)`, so that both signs are handled in one move."""

    def rewrite_signed(node: Node) -> Moves:
        match node:
            case tree.Negation(tree.Product((first, *others), is_explicit)):
                if any(isinstance(factor, tree.Negation) for factor in others):
                    return rewrite(tree.Product((tree.Negation(first), *others), is_explicit))
            case tree.Negation(tree.Division(dividend, tree.Negation() as divisor)):
                return rewrite(tree.Division(tree.Negation(dividend), divisor))
        return rewrite(node)

    return rewrite_signed
