"""Numbers of the form a × 10^n."""

from decimal import Decimal
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.printing import format_digits
from stepwell.solver.rewriting import Derivation, Move, apply_moves
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_decimal,
    build_multiplication,
    flatten_factors,
    get_decimal_values,
)
from stepwell.solver.tree import Node


def read_scientific(node: Node) -> tuple[Fraction, int] | None:
    """Return (a, n) if `node` is a × 10^n; a may have any size."""
    match flatten_factors(node):
        case [coefficient, tree.Power(tree.TEN, exponent)]:
            values = get_decimal_values((coefficient, exponent))
            if values and values[0] and values[1].denominator == 1:
                return values[0], int(values[1])
    return None


def build_scientific(coefficient: Fraction, exponent: int) -> Node:
    power = tree.Power(tree.TEN, tree.build_number(exponent))
    return attach_sign(
        coefficient < 0, build_multiplication(build_decimal(abs(coefficient)), power)
    )


def calculate_scientific(node: Node) -> Derivation | None:
    """(a × 10^m)(b × 10^n)  ->  ab × 10^(m + n), and likewise for a quotient"""
    if not isinstance(node, tree.Product | tree.Quotient | tree.Division):
        return None
    is_product = isinstance(node, tree.Product)
    factors = flatten_factors(node)
    operands = (
        map(tree.build_product, (factors[:2], factors[2:]))
        if is_product
        else tree.get_children(node)
    )
    first, second = map(read_scientific, operands)
    if first is None or second is None:
        return None
    sign = 1 if is_product else -1
    coefficient = first[0] * second[0] ** sign
    if tree.count_decimal_places(coefficient) is None:
        return None
    coefficients = (build_decimal(first[0]), build_decimal(second[0]))
    left, right = tree.build_number(first[1]), tree.build_number(second[1])
    power = tree.Power(tree.TEN, tree.Sum((left, right if is_product else tree.Negation(right))))
    leading = coefficients if is_product else (tree.Quotient(*coefficients),)
    moves = [
        Move("numbers.group_powers_of_ten", build_multiplication(*leading, power)),
        Move("powers.finish_term", build_scientific(coefficient, first[1] + sign * second[1])),
    ]
    return apply_moves(node, moves)


def convert_to_scientific(node: Node) -> Derivation:
    """45000  ->  4.5 × 10^4"""
    value, exponent = read_scientific(node) or (tree.get_number_value(node), 0)
    if not value or tree.count_decimal_places(value) is None:
        raise UnsupportedQuestionError("The result has no exact scientific notation")
    shift = Decimal(format_digits(tree.Number(abs(value)))).adjusted()
    coefficient = value / Fraction(10) ** shift
    if (result := build_scientific(coefficient, exponent + shift)) == node:
        return Derivation([], node)
    arguments = {
        "coefficient": build_decimal(coefficient),
        "working": tree.build_equation(build_decimal(value), build_scientific(coefficient, shift)),
    }
    return apply_moves(node, [Move("numbers.write_scientific", result, arguments)])


def convert_from_scientific(node: Node) -> Derivation:
    """4.5 × 10^4  ->  45000"""
    if (parts := read_scientific(node)) is None:
        return Derivation([], node)
    coefficient, exponent = parts
    result = build_decimal(coefficient * Fraction(10) ** exponent)
    message_key = "numbers.move_point_left" if exponent < 0 else "numbers.move_point_right"
    return apply_moves(node, [Move(message_key, result, {"exponent": exponent})])
