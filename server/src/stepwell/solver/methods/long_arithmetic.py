"""Long multiplication and long division of two integers or decimals."""

from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.rewriting import Derivation
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_decimal,
    build_multiplication,
    get_decimal_values,
    list_changes,
    split_sign,
)
from stepwell.solver.solution import MessageArgument, SolverStep
from stepwell.solver.tree import Node

MAX_TIMES_TABLE = 12
MAX_PART_COUNT = 6


def multiply_or_divide_written(node: Node) -> Derivation | None:
    """Return None unless `node` is a product or an exact division of two non-zero numbers."""
    is_negative, operation = split_sign(node)
    if not isinstance(operation, tree.Product | tree.Division):
        return None
    first, *others = tree.get_children(operation)
    values = get_decimal_values([attach_sign(is_negative, first), *others])
    if values is None or len(values) != 2 or 0 in values:
        return None
    left, right = values
    is_product = isinstance(operation, tree.Product)
    value = left * right if is_product else left / right
    steps = (list_product_steps if is_product else list_division_steps)(abs(left), abs(right))
    if steps and min(values) < 0:
        formula = tree.build_equation(node, tree.Highlight(build_decimal(value)))
        message_key = "written.negative_result" if value < 0 else "written.positive_result"
        steps.append(SolverStep(message_key, {}, formula))
    return Derivation(steps, build_decimal(value)) if steps else None


def split_place_values(value: Fraction) -> list[Fraction]:
    """305.2  ->  [300, 5, 0.2]"""
    scale = 10 ** (tree.count_decimal_places(value) or 0)
    digits = reversed(str(int(value * scale)))
    parts = [Fraction(int(digit) * 10**index, scale) for index, digit in enumerate(digits)]
    return [part for part in reversed(parts) if part]


def build_times(*values: Fraction) -> Node:
    return build_multiplication(*map(build_decimal, values))


def build_result_step(message_key: str, operation: Node, value: Fraction) -> SolverStep:
    formula = tree.build_equation(operation, tree.Highlight(build_decimal(value)))
    return SolverStep(message_key, {"working": tree.remove_highlights(formula)}, formula)


def list_product_steps(left: Fraction, right: Fraction) -> list[SolverStep]:
    product = tree.Highlight(build_decimal(left * right))
    formula = tree.build_equation(build_times(left, right), product)
    for factor in (left, right):
        if factor > 1 and str(factor).rstrip("0") == "1":
            return [SolverStep("written.multiply_by_ten", {"factor": factor}, formula)]
    left_count, right_count = (tree.count_decimal_places(value) or 0 for value in (left, right))
    integers = (left * 10**left_count, right * 10**right_count)
    steps = list_partial_product_steps(max(integers), min(integers))
    if left_count + right_count == 0:
        return steps
    return [
        SolverStep("written.ignore_points", {}, build_times(*integers)),
        *steps,
        SolverStep("written.place_point", {"count": left_count + right_count}, formula),
    ]


def list_partial_product_steps(larger: Fraction, smaller: Fraction) -> list[SolverStep]:
    kept, split = (larger, smaller) if len(split_place_values(smaller)) > 1 else (smaller, larger)
    parts = split_place_values(split)
    if larger <= MAX_TIMES_TABLE or smaller == 1 or not 1 < len(parts) <= MAX_PART_COUNT:
        return [build_result_step("arithmetic.multiply", build_times(kept, split), kept * split)]
    partition = tree.build_equation(build_decimal(split), tree.build_sum(map(build_decimal, parts)))
    products = tree.build_sum(build_times(kept, part) for part in parts)
    results = [build_decimal(kept * part) for part in parts]
    working = list_changes(tree.get_terms(products), results)
    arguments: dict[str, MessageArgument] = {"partition": partition, "factor": kept}
    return [
        SolverStep("written.partition", arguments, products),
        SolverStep(
            "polynomials.multiply_each",
            {"working": working},
            tree.build_sum(map(tree.Highlight, results)),
        ),
        build_result_step("arithmetic.add", tree.build_sum(results), kept * split),
    ]


def list_division_steps(dividend: Fraction, divisor: Fraction) -> list[SolverStep]:
    """Return no steps if the quotient recurs or is too long."""
    quotient = dividend / divisor
    if tree.count_decimal_places(quotient) is None:
        return []
    if len(parts := split_place_values(quotient)) > MAX_PART_COUNT:
        return []
    scale = 10 ** (tree.count_decimal_places(divisor) or 0)
    remainder, divisor = dividend * scale, divisor * scale
    division = tree.Division(build_decimal(remainder), build_decimal(divisor))
    steps = (
        [SolverStep("arithmetic.scale_division", {"scale": scale}, division)] if scale > 1 else []
    )
    if len(parts) < 2 or divisor == 1 or quotient in range(MAX_TIMES_TABLE + 1):
        return [*steps, build_result_step("arithmetic.divide", division, quotient)]
    for part in parts:
        arguments = {
            "part": build_decimal(part),
            "working": tree.build_equation(
                build_times(divisor, part), build_decimal(divisor * part)
            ),
            "remainder": build_decimal(remainder),
        }
        difference = tree.Sum((build_decimal(remainder), build_decimal(-divisor * part)))
        remainder -= divisor * part
        formula = tree.build_equation(difference, tree.Highlight(build_decimal(remainder)))
        steps.append(SolverStep("written.divide_part", arguments, formula))
    total = tree.build_sum(map(build_decimal, parts))
    return [*steps, build_result_step("written.add_quotient_parts", total, quotient)]
