"""Queries about where and how the unknown occurs in a tree."""

from collections.abc import Callable

from stepwell.solver import tree
from stepwell.solver.tree import Node, Relation, Variable

ALGEBRAIC_TYPES = (
    *(Relation, Variable, tree.Number, tree.MixedNumber, tree.Percent, tree.Sum, tree.Negation),
    *(tree.Product, tree.Quotient, tree.Division, tree.Power, tree.Root),
    *(tree.Absolute, tree.Logarithm),
)


def count_occurrences(node: Node, variable: Variable) -> int:
    return sum(descendant == variable for descendant in tree.walk_tree(node))


def has_variable(node: Node, variable: Variable) -> bool:
    return variable in tree.walk_tree(node)


def has_decimals(*nodes: Node) -> bool:
    return any(
        isinstance(item, tree.Number) and item.value.denominator != 1
        for node in nodes
        for item in tree.walk_tree(node)
    )


def list_terms(relation: Relation) -> list[Node]:
    return [term for side in relation.sides for term in tree.get_terms(side)]


def get_kernel(term: Node, variable: Variable) -> Node | None:
    """Return `term` without its constant factors, such as √x for -2a√x/3; None for a constant."""
    match term:
        case tree.Negation(operand):
            return get_kernel(operand, variable)
        case tree.Product(factors):
            dependent = [factor for factor in factors if has_variable(factor, variable)]
            if len(dependent) == 1:
                return get_kernel(dependent[0], variable)
        case tree.Quotient(top, bottom) | tree.Division(top, bottom):
            if not has_variable(bottom, variable):
                return get_kernel(top, variable)
    return term if has_variable(term, variable) else None


def list_kernels(relation: Relation, variable: Variable) -> list[Node]:
    """Return the distinct kernels of `relation` in reading order."""
    kernels = (get_kernel(term, variable) for term in list_terms(relation))
    return list(dict.fromkeys(kernel for kernel in kernels if kernel))


def get_degree(node: Node, variable: Variable) -> int | None:
    """Return the degree of `node` before any term cancels, or None if it is not a polynomial."""
    if isinstance(node, Variable):
        return int(node == variable)
    child_degrees = [get_degree(child, variable) for child in tree.get_children(node)]
    degrees = [degree for degree in child_degrees if degree is not None]
    if degrees != child_degrees:
        return None
    match node:
        case _ if not any(degrees):
            return 0
        case tree.Sum() | tree.Negation() | tree.Percent() | Relation():
            return max(degrees)
        case tree.Product():
            return sum(degrees)
        case tree.Quotient() | tree.Division() if degrees[1] == 0:
            return degrees[0]
        case tree.Power(_, tree.Number(exponent)) if exponent.denominator == 1 and exponent > 0:
            return degrees[0] * exponent.numerator
    return None


def orient_sides(equation: Relation, matches: Callable[[Node], bool]) -> tuple[Node, Node]:
    """Return the sides of `equation`, swapped if only the right one matches."""
    left, right = equation.sides
    return (right, left) if matches(right) and not matches(left) else (left, right)


def list_variable_exponents(root: Node) -> list[Node]:
    powers = (node for node in tree.walk_tree(root) if isinstance(node, tree.Power))
    return [power.exponent for power in powers if tree.get_variables(power.exponent)]


def has_power_tower(relation: Relation) -> bool:
    """2^(2^x) overflows at the values that the answer check samples."""
    return any(map(list_variable_exponents, list_variable_exponents(relation)))


def is_algebraic(relation: Relation) -> bool:
    """Return whether `relation` uses only the operations that the rules know."""
    return not has_power_tower(relation) and all(
        isinstance(node, ALGEBRAIC_TYPES)
        or node in (tree.EULER_NUMBER, tree.Constant("π"))
        or (isinstance(node, tree.Ratio) and len(node.parts) == 2)
        for node in tree.walk_tree(relation)
    )
