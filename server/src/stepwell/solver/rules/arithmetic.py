"""Signs, absolute values and the four operations on integers and decimals."""

import math

from stepwell.solver import tree
from stepwell.solver.numeric import evaluate_numerically
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import build_decimal, get_decimal_values, include_leading_sign
from stepwell.solver.tree import Node


def simplify_signs(node: Node) -> Moves:
    """a - (-b)  ->  a + b, and a + (-b)  ->  a - b"""
    terms = list(tree.get_terms(node))
    message_keys = set()
    for index, term in enumerate(terms):
        match term:
            case tree.Negation(tree.Negation(operand)):
                terms[index] = tree.Highlight(operand)
                message_keys.add("arithmetic.subtract_negative")
            case tree.Negation(operand, is_bracketed=True) if index > 0:
                terms[index] = tree.Highlight(tree.Negation(operand))
                message_keys.add("arithmetic.add_negative")
    if not message_keys:
        return None
    message_key = message_keys.pop() if len(message_keys) == 1 else "arithmetic.combine_signs"
    return [Move(message_key, tree.build_sum(terms))]


def evaluate_absolute_value(node: tree.Absolute) -> Moves:
    """|-a|  ->  a, for a number or a sum with surds"""
    operand = node.operand
    is_simplified = isinstance(operand, tree.Sum) or tree.get_number_value(operand) is not None
    if not is_simplified or tree.get_variables(operand):
        return None
    value = evaluate_numerically(operand, {})
    if value is None or value.imag != 0:
        return None
    result = tree.negate_term(operand) if value.real < 0 else operand
    return [Move("arithmetic.absolute_value", result)]


def convert_percentage(node: tree.Product) -> Moves:
    """a% × b  ->  (a/100) × b"""
    for factor in node.factors:
        if isinstance(factor, tree.Percent) and (value := tree.get_number_value(factor.operand)):
            decimal = build_decimal(value / 100)
            result = tree.substitute_nodes(node, {factor: tree.Highlight(decimal)})
            working = tree.build_equation(factor, decimal)
            return [Move("arithmetic.convert_percentage", result, {"working": working})]
    return None


def add_numbers(node: tree.Sum) -> Moves:
    """a + b  ->  c"""
    if (values := get_decimal_values(node.terms)) is None:
        return None
    total = build_decimal(sum(values))
    is_subtracted = [isinstance(term, tree.Negation) for term in node.terms]
    if not any(is_subtracted):
        return [Move("arithmetic.add", total)]
    if len(values) > 2:
        working = tuple(
            tree.build_equation(
                tree.Sum((build_decimal(sum(values[:index])), node.terms[index])),
                build_decimal(sum(values[: index + 1])),
            )
            for index in range(1, len(values))
        )
        return [Move("arithmetic.add_in_order", total, {"working": working})]
    if not is_subtracted[0] and sum(values) >= 0:
        return [Move("arithmetic.subtract", total)]
    message_key = "arithmetic.move_left" if is_subtracted[1] else "arithmetic.move_right"
    arguments = {"start": node.terms[0], "distance": build_decimal(abs(values[1]))}
    return [Move(message_key, total, arguments)]


@include_leading_sign
def multiply_numbers(node: Node) -> Moves:
    """a × b  ->  c"""
    if not isinstance(node, tree.Product) or (values := get_decimal_values(node.factors)) is None:
        return None
    value = math.prod(values)
    if value == 0:
        message_key = "arithmetic.multiply_by_zero"
    elif value < 0:
        message_key = "arithmetic.multiply_unlike_signs"
    else:
        message_key = "arithmetic.multiply_negatives" if min(values) < 0 else "arithmetic.multiply"
    working = tree.build_equation(tree.Product(node.factors, True), build_decimal(value))
    return [Move(message_key, build_decimal(value), {"working": working})]


@include_leading_sign
def divide_numbers(node: Node) -> Moves:
    """a ÷ b  ->  c, after making a decimal divisor an integer"""
    if not isinstance(node, tree.Division | tree.Quotient):
        return None
    if (values := get_decimal_values(tree.get_children(node))) is None:
        return None
    dividend, divisor = values
    quotient = dividend / divisor
    place_counts = [tree.count_decimal_places(value) or 0 for value in values]
    if isinstance(node, tree.Quotient) and not any(place_counts) and quotient.denominator != 1:
        return None
    is_recurring = tree.count_decimal_places(quotient) is None
    if shift := max(place_counts) if is_recurring else place_counts[1]:
        scaled = type(node)(*(build_decimal(value * 10**shift) for value in values))
        return [Move("arithmetic.scale_division", scaled, {"scale": 10**shift})]
    if is_recurring:
        return [Move("fractions.write_division", tree.Quotient(*tree.get_children(node)))]
    if quotient < 0:
        return [Move("arithmetic.divide_unlike_signs", build_decimal(quotient))]
    message_key = "arithmetic.divide_negatives" if dividend < 0 else "arithmetic.divide"
    return [Move(message_key, build_decimal(quotient))]
