"""Recognises the false roots that squaring or clearing a denominator may validly add."""

from stepwell.solver import tree
from stepwell.solver.equations.truth import evaluate_real, may_be_complex
from stepwell.solver.numeric import VariableValues, evaluate_numerically
from stepwell.solver.tree import Node, Relation
from stepwell.solver.working.values import subtract_sides

MAX_CONJUGATED_COUNT = 4


def loses_sign_when_squared(node: Node) -> bool:
    is_root = may_be_complex(node) and not isinstance(node, tree.Logarithm)
    return (is_root or isinstance(node, tree.Absolute)) and bool(
        tree.get_variables(tree.get_children(node)[0])
    )


def may_gain_root(equation: Relation, values: VariableValues, *, may_square: bool) -> bool:
    """With `may_square`, both sides may have been squared although neither has a radical."""
    difference = subtract_sides(equation)
    if tree.contains_type(equation, tree.Logarithm) and evaluate_real(difference, values) is None:
        return True
    conjugates = [difference, tree.Sum(equation.sides)] if may_square else [difference]
    radicals = list(filter(loses_sign_when_squared, tree.walk_tree(equation)))
    for radical in radicals[:MAX_CONJUGATED_COUNT]:
        negation: dict[Node, Node] = {radical: tree.Negation(radical)}
        conjugates += [tree.substitute_nodes(item, negation) for item in conjugates]
    return any(evaluate_numerically(item, values) in (None, 0) for item in conjugates)
