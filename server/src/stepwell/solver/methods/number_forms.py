"""Conversion of a number to the notation that a question asks for."""

from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.methods.long_arithmetic import list_division_steps
from stepwell.solver.rewriting import Derivation, Move, apply_moves
from stepwell.solver.rules.shapes import attach_sign, build_decimal, split_sign
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import SolverStep
from stepwell.solver.terms import is_decimal_number
from stepwell.solver.tree import Node

MAX_DECIMAL_PLACES = 24


def convert_to_fraction(node: Node) -> Derivation:
    """0.75  ->  75/100  ->  3/4"""
    is_negative, magnitude = split_sign(node)
    if not isinstance(magnitude, tree.Number) or magnitude.value.denominator == 1:
        return Derivation([], node)
    scale = 10 ** (tree.count_decimal_places(magnitude.value) or 0)
    fraction = tree.Quotient(tree.build_number(magnitude.value * scale), tree.build_number(scale))
    arguments = {"decimal": magnitude, "denominator": fraction.denominator}
    move = Move("numbers.decimal_to_fraction", attach_sign(is_negative, fraction), arguments)
    return apply_moves(node, [move]).extend(simplify_expression)


def convert_to_mixed_number(node: Node) -> Derivation:
    """7/3  ->  2 1/3"""
    value = tree.get_number_value(node)
    if value is None or value.denominator == 1 or abs(value) < 1:
        return convert_to_fraction(node)
    whole, remainder = divmod(abs(value.numerator), value.denominator)
    result = attach_sign(value < 0, tree.MixedNumber(whole, remainder, value.denominator))
    if is_decimal_number(node):
        return convert_decimal_part(value, result)
    division = tree.Division(*map(tree.build_number, abs(value).as_integer_ratio()))
    move = Move(
        "numbers.write_mixed_number",
        result,
        {"division": division, "whole": whole, "remainder": remainder},
    )
    return convert_to_fraction(node).extend(lambda fraction: apply_moves(fraction, [move]))


def convert_decimal_part(value: Fraction, mixed_number: Node) -> Derivation:
    """2.75  ->  2 + 75/100  ->  2 + 3/4  ->  2 3/4"""
    whole, part = build_decimal(abs(value) // 1), build_decimal(abs(value) % 1)
    conversion = convert_to_fraction(part)
    steps = conversion.embed_steps(
        lambda fraction: attach_sign(value < 0, tree.Sum((whole, fraction)))
    )
    arguments = {"whole": whole, "fraction": conversion.result}
    step = SolverStep("numbers.attach_whole_part", arguments, tree.Highlight(mixed_number))
    return Derivation([*steps, step], mixed_number)


def convert_to_decimal(node: Node) -> Derivation:
    """3/8  ->  3 ÷ 8  ->  0.375"""
    if (value := tree.get_number_value(node)) is None:
        raise UnsupportedQuestionError("The result has no exact decimal form")
    if isinstance(split_sign(node)[1], tree.Number):
        return Derivation([], node)
    parts = [Fraction(part) for part in abs(value).as_integer_ratio()]
    steps = [
        SolverStep("numbers.fraction_as_division", {}, tree.Division(*map(tree.Number, parts)))
    ]
    if tree.count_decimal_places(value) is None:
        message_key = "numbers.recurring_decimal"
        result = attach_sign(value < 0, build_recurring_decimal(abs(value)))
    else:
        message_key, result = "numbers.write_decimal", build_decimal(value)
        steps += list_division_steps(*parts)[:-1]
    steps.append(SolverStep(message_key, {}, tree.build_equation(node, tree.Highlight(result))))
    return Derivation(steps, result)


def build_recurring_decimal(value: Fraction) -> tree.RecurringDecimal:
    whole, remainder = divmod(value.numerator, value.denominator)
    digits = ""
    remainders: list[int] = []
    while remainder not in remainders:
        if len(digits) == MAX_DECIMAL_PLACES:
            raise UnsupportedQuestionError(f"Decimal period exceeds {MAX_DECIMAL_PLACES} digits")
        remainders.append(remainder)
        digit, remainder = divmod(remainder * 10, value.denominator)
        digits += str(digit)
    start = remainders.index(remainder)
    return tree.RecurringDecimal(f"{whole}.{digits[:start]}", digits[start:])
