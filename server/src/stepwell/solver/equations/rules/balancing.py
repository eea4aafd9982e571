"""Rules that isolate a kernel (the unknown, or a function of it) by treating every side alike."""

from dataclasses import dataclass, replace
from functools import partial

import sympy

from stepwell.solver import tree
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import (
    Context,
    Rewrite,
    highlight_changes,
    mirror_relation,
    reverse_operators,
    rewrite_sides,
)
from stepwell.solver.equations.operations import (
    Operation,
    build_removal,
    describe_operation,
    draw_balance,
)
from stepwell.solver.equations.structure import get_kernel
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation


@dataclass(frozen=True)
class BalancedMove:
    operation: Operation
    sides: list[Node]
    """The sides after the operation."""
    calculations: tuple[Relation, ...]


def isolate_variable(relation: Relation, context: Context) -> Rewrite | None:
    return isolate_kernel(relation, context.variable, context)


def isolate_kernel(relation: Relation, kernel: Node, context: Context) -> Rewrite | None:
    """Make the next move towards `kernel` = value."""
    groups = [partition_terms(side, kernel, context) for side in relation.sides]
    indices = [index for index, (kernel_terms, _) in enumerate(groups) if kernel_terms]
    if len(indices) != 1:
        return gather_kernel_terms(relation, kernel, context) if indices else None
    kernel_terms, other_terms = groups[indices[0]]
    if other_terms:
        return move_terms("linear.move_constant", relation, other_terms, kernel, context)
    if len(kernel_terms) > 1:
        return factor_out_kernel(relation, indices[0], kernel)
    if kernel_terms != [kernel]:
        return remove_coefficient(relation, indices[0], kernel, context)
    return swap_sides(relation, kernel) if relation.sides[-1] == kernel else None


def partition_terms(side: Node, kernel: Node, context: Context) -> tuple[list[Node], list[Node]]:
    """Return the multiples of `kernel` and the other non-zero terms."""
    side_terms = [term for term in tree.get_terms(side) if side != tree.ZERO]
    multiples = [term for term in side_terms if get_kernel(term, context.variable) == kernel]
    return multiples, [term for term in side_terms if term not in multiples]


def compute_coefficient(multiple: Node, kernel: Node) -> sympy.Expr:
    return convert_to_sympy(tree.substitute_nodes(multiple, {kernel: tree.ONE}))


def gather_kernel_terms(relation: Relation, kernel: Node, context: Context) -> Rewrite:
    """ax + b = cx + d  ->  (a - c)x + b = d, or on the right if that avoids a minus sign"""
    (left, left_others), (right, _) = (
        partition_terms(side, kernel, context) for side in relation.sides
    )
    coefficient = compute_coefficient(tree.Sum((*left, *terms.negate_terms(right))), kernel)
    moved_terms = left if left_others and terms.has_only_negative_terms(coefficient) else right
    return move_terms("linear.gather_unknown", relation, moved_terms, kernel, context)


def move_terms(
    message_key: str, relation: Relation, moved_terms: list[Node], kernel: Node, context: Context
) -> Rewrite:
    """Subtract `moved_terms` from every side."""
    add_terms = partial(terms.add_terms, as_decimal=context.as_decimal)
    extended = [(*tree.get_terms(s), *terms.negate_terms(moved_terms)) for s in relation.sides]
    calculations = tuple(
        tree.build_equation(tree.Sum(group), total)
        for side_terms in extended
        for group in terms.group_like_terms(side_terms).values()
        if len(group) > 1 and tree.ZERO not in (total := add_terms(group), *group)
    )
    sides = [terms.order_for_reading(add_terms(side_terms)) for side_terms in extended]
    move = BalancedMove(build_removal(moved_terms), sides, calculations)
    return record_move(message_key, relation, move, kernel, context)


def factor_out_kernel(relation: Relation, side_index: int, kernel: Node) -> Rewrite:
    """ax + bx  ->  (a + b)x"""
    coefficient = compute_coefficient(relation.sides[side_index], kernel)
    sides = list(relation.sides)
    sides[side_index] = terms.multiply_terms(kernel, terms.build_value(coefficient))
    return rewrite_sides("linear.factor_out_unknown", relation, sides, unknown=kernel)


def remove_coefficient(
    relation: Relation, side_index: int, kernel: Node, context: Context
) -> Rewrite | None:
    """ax = b  ->  x = b/a"""
    multiple = relation.sides[side_index]
    coefficient = compute_coefficient(multiple, kernel)
    if coefficient == 0:
        return None
    operation, multiplier = choose_scaling(multiple, kernel, context)
    sides = [multiply_side(side, multiplier, context) for side in relation.sides]
    remainder = terms.build_value(sympy.cancel(coefficient * multiplier))
    sides[side_index] = terms.multiply_terms(remainder, kernel)
    if coefficient == 1:
        return Rewrite([], [replace(relation, sides=tuple(sides))])
    calculations = tuple(
        tree.build_equation(write_scaling(before, operation), after)
        for before, after in zip(relation.sides, sides, strict=True)
        if tree.get_number_value(before) and tree.get_number_value(after)
    )
    message_key = "linear.remove_coefficient"
    if multiplier.is_negative and relation.operators != ("=",):
        message_key, relation = "inequalities.reverse_sign", reverse_operators(relation)
    elif operation.name == "divide" and coefficient.free_symbols:
        message_key = "linear.divide_by_parameter"
    move = BalancedMove(operation, sides, calculations)
    return record_move(message_key, relation, move, kernel, context)


def choose_scaling(multiple: Node, kernel: Node, context: Context) -> tuple[Operation, sympy.Expr]:
    """Return an operation and the factor by which it multiplies.

    A numeric fraction is undone by its reciprocal; h/2 takes two moves, times 2 and then over h.
    """
    written = tree.substitute_nodes(multiple, {kernel: tree.ONE})
    coefficient = convert_to_sympy(written)
    denominator = sympy.denom(sympy.together(coefficient))
    is_fraction = denominator != 1 and tree.contains_type(written, tree.Quotient, tree.Division)
    if coefficient == -1 or is_fraction:
        multiplier = 1 / coefficient if coefficient.is_Rational else denominator
        return Operation(
            "multiply", terms.build_value(multiplier, as_decimal=context.as_decimal)
        ), multiplier
    divisor = terms.build_value(coefficient, as_decimal=context.as_decimal)
    return Operation("divide", divisor), 1 / coefficient


def write_scaling(side: Node, operation: Operation) -> Node:
    if operation.name == "divide":
        return tree.Division(side, operation.operand)
    return tree.Product((side, operation.operand), is_explicit=True)


def multiply_side(side: Node, multiplier: sympy.Expr, context: Context) -> Node:
    # SymPy would rewrite logarithms in base e and negative powers of e as fractions.
    keeps_form = tree.contains_type(side, tree.Logarithm) or bool(
        {tree.EULER_NUMBER, context.variable} & set(tree.walk_tree(side))
    )
    if multiplier.is_Rational and keeps_form:
        factor = terms.convert_to_fraction(multiplier)
        return terms.scale_terms(side, factor, as_decimal=context.as_decimal)
    product = convert_to_sympy(side) * multiplier
    return terms.build_value(product, as_decimal=context.as_decimal)


def swap_sides(relation: Relation, kernel: Node) -> Rewrite:
    """b = x  ->  x = b"""
    swapped = mirror_relation(relation)
    arguments = {"before": relation, "after": swapped, "unknown": kernel}
    return Rewrite([SolverStep("linear.swap_sides", arguments, swapped)], [swapped])


def record_move(
    message_key: str, relation: Relation, move: BalancedMove, kernel: Node, context: Context
) -> Rewrite:
    result = replace(relation, sides=tuple(move.sides))
    whiteboard = None
    if context.draws_balance:
        whiteboard = draw_within_limits(draw_balance, relation, move.operation, result)
    # Turning "9 = x" into "x = 9" is too small to be a step of its own.
    if result.operators == ("=",) and result.sides[1] == kernel:
        relation, result = mirror_relation(relation), mirror_relation(result)
    arguments: dict[str, MessageArgument] = {
        "action": describe_operation(move.operation, relation),
        "operand": move.operation.operand,
        "unknown": kernel,
        "working": Phrase("linear.working", {"equalities": move.calculations})
        if move.calculations
        else "",
    }
    step = SolverStep(message_key, arguments, highlight_changes(relation, result), whiteboard)
    return Rewrite([step], [result])
