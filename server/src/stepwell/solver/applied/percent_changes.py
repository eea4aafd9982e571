"""Percentage increase and decrease."""

from stepwell.solver import tree
from stepwell.solver.applied.percent_parts import (
    HUNDRED,
    find_part,
    list_fraction_to_rate_steps,
    list_part_steps,
)
from stepwell.solver.applied.phrasing import Quantity, get_shared_unit
from stepwell.solver.applied.results import Working, build_percentage, check_relations
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_chain,
    build_decimal,
    build_multiplication,
)
from stepwell.solver.solution import PassedCheck, SolverStep


def apply_change(original: Quantity, rate: Quantity, *, is_decrease: bool) -> Working:
    if is_decrease and rate.value > 100:
        raise UnsupportedQuestionError("A decrease exceeds 100%")
    fact = find_part(rate, original)
    change = -fact.part.value if is_decrease else fact.part.value
    result = Quantity(build_decimal(original.value + change), original.unit)
    total = tree.Sum((original.amount, attach_sign(is_decrease, fact.part.amount)))
    step = SolverStep(
        "percentages.subtract_decrease" if is_decrease else "percentages.add_increase",
        {"change": fact.part.amount, "original": original.amount},
        build_chain(total, result.amount),
    )
    return Working([*list_part_steps(fact), step], result, check_change(original, rate, result))


def measure_change(original: Quantity, result: Quantity) -> Working:
    """Return the size of the change, without its direction."""
    get_shared_unit([original, result])
    smaller, larger = sorted([original, result], key=lambda quantity: quantity.value)
    change = build_decimal(larger.value - smaller.value)
    rate = build_percentage((larger.value - smaller.value) / original.value)
    difference = tree.Sum((larger.amount, tree.Negation(smaller.amount)))
    fraction = tree.Quotient(change, original.amount)
    arguments = {"original": original.amount, "result": result.amount, "change": change}
    steps = [
        SolverStep("percentages.find_change", arguments, build_chain(difference, change)),
        SolverStep("percentages.compare_with_original", arguments, tree.Highlight(fraction)),
        *list_fraction_to_rate_steps(fraction, rate),
    ]
    return Working(steps, rate, check_change(original, rate, result))


def check_change(original: Quantity, rate: Quantity, result: Quantity) -> PassedCheck:
    signed_rate = attach_sign(result.value < original.value, tree.Percent(rate.amount))
    product = build_multiplication(original.amount, tree.Sum((tree.Percent(HUNDRED), signed_rate)))
    return check_relations("percentages.check_change", tree.build_equation(product, result.amount))
