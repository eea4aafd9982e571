"""Rules that undo a power, a root or an absolute value that stands alone on one side."""

import math
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, Rewrite, rewrite_as_cases, rewrite_sides
from stepwell.solver.equations.structure import get_kernel, has_variable, orient_sides
from stepwell.solver.solution import Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

NAMED_INDICES = {2: "square", 3: "cube"}


def describe_index(operation: str, index: int) -> Phrase:
    return Phrase(f"equations.{operation}_{NAMED_INDICES.get(index, 'nth')}", {"index": str(index)})


def reject_negative_value(kernel: Node, value: Node) -> Rewrite:
    return rewrite_as_cases("equations.never_negative", [], kernel=kernel, value=value)


def take_root(equation: Relation, context: Context) -> Rewrite | None:
    """A² = k  ->  A = ±√k, and A³ = k  ->  A = ∛k"""
    power, value = orient_sides(equation, lambda side: has_variable(side, context.variable))
    exponent = get_constant_exponent(power)
    if not isinstance(power, tree.Power) or has_variable(value, context.variable):
        return None
    if exponent is None or exponent.denominator != 1 or exponent < 2:
        return None
    index, radicand = exponent.numerator, convert_to_sympy(value)
    if index % 2 == 0 and radicand.is_negative:
        return reject_negative_value(power, value)
    radical = tree.Root(value, index)
    exact = convert_to_sympy(radical)
    root = (
        radical if exact.free_symbols else terms.build_value(exact, as_decimal=context.as_decimal)
    )
    has_two_signs = index % 2 == 0 and radicand != 0

    def show_root(node: Node) -> Relation:
        signed = tree.PlusMinus(node) if has_two_signs else node
        return tree.build_equation(power.base, tree.Highlight(signed))

    action = describe_index("root", index)
    remark = Phrase(f"equations.{'both_signs' if has_two_signs else 'one_sign'}", {"value": value})
    shown = root if exact.is_Rational else radical
    steps = [
        SolverStep("equations.take_root", {"action": action, "remark": remark}, show_root(shown))
    ]
    if shown != root:
        arguments = {"calculation": tree.build_equation(radical, root)}
        steps.append(SolverStep("equations.simplify_root", arguments, show_root(root)))
    values = [root, tree.negate_term(root)] if has_two_signs else [root]
    return Rewrite(steps, [tree.build_equation(power.base, value) for value in values])


def get_constant_exponent(node: Node | None) -> Fraction | None:
    match node:
        case tree.Root(_, index):
            return Fraction(1, index)
        case tree.Power(_, exponent):
            return tree.get_number_value(exponent)
    return None


def get_root_index(node: Node | None) -> int:
    """Return 3 for ∛x or x^(2/3), and 1 for a node that is not a root."""
    exponent = get_constant_exponent(node)
    return exponent.denominator if exponent else 1


def raise_to_power(equation: Relation, context: Context) -> Rewrite | None:
    """√A = B  ->  A = B². This can add roots, which the final check rejects."""
    variable = context.variable
    radical, other = orient_sides(equation, lambda s: get_root_index(get_kernel(s, variable)) > 1)
    kernel = get_kernel(radical, variable)
    index = get_root_index(kernel)
    if index == 1 or (radical != kernel and not has_variable(other, variable)):
        return None
    other_roots = [
        n for n in tree.walk_tree(other) if get_root_index(n) > 1 and has_variable(n, variable)
    ]
    # Raising a sum leaves as many roots as before, unless it squares a single square root.
    leaves_fewer_roots = not other_roots or [index, *map(get_root_index, other_roots)] == [2, 2]
    if kernel in other_roots or (isinstance(other, tree.Sum) and not leaves_fewer_roots):
        return None
    if index % 2 == 0 and convert_to_sympy(other).is_negative:
        return reject_negative_value(radical, other)
    index = math.lcm(index, get_root_index(get_kernel(other, variable)))
    sides = [
        terms.build_polynomial(convert_to_sympy(side) ** index, as_decimal=context.as_decimal)
        for side in equation.sides
    ]
    powers = (tree.Power(side, tree.build_number(index)) for side in equation.sides)
    return rewrite_sides(
        "equations.raise_to_power",
        equation,
        sides,
        action=describe_index("power", index),
        powers=tree.build_equation(*powers),
    )


def split_absolute_value(equation: Relation, context: Context) -> Rewrite | None:
    """|A| = B  ->  A = B or A = -B. If B contains the unknown, this can add roots."""

    def is_absolute_value(side: Node) -> bool:
        return isinstance(side, tree.Absolute) and has_variable(side, context.variable)

    absolute, other = orient_sides(equation, is_absolute_value)
    if not is_absolute_value(absolute) or absolute in tree.walk_tree(other):
        return None
    (content,) = tree.get_children(absolute)
    if convert_to_sympy(other).is_negative:
        return reject_negative_value(absolute, other)
    if other == tree.ZERO:
        case = tree.build_equation(tree.Highlight(content), other)
        return rewrite_as_cases("equations.absolute_value_zero", [case], content=content)
    value = other.operand if isinstance(other, tree.Absolute) else other
    opposite = tree.negate_term(value)
    cases = [tree.build_equation(content, tree.Highlight(side)) for side in (value, opposite)]
    return rewrite_as_cases(
        "equations.split_absolute_value", cases, content=content, value=value, opposite=opposite
    )
