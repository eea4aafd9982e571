"""Conversions between percentages, decimals and fractions."""

from stepwell.solver import tree
from stepwell.solver.applied.percent_parts import (
    HUNDRED,
    list_fraction_to_rate_steps,
    write_number_as_rate,
)
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.ratio_forms import reduce_to_fraction
from stepwell.solver.applied.results import build_percentage
from stepwell.solver.methods.number_forms import convert_to_decimal
from stepwell.solver.rewriting import Derivation, apply_moves
from stepwell.solver.rules.fractions import convert_mixed_number
from stepwell.solver.rules.shapes import build_chain, build_decimal
from stepwell.solver.solution import SolverStep


def convert_to_percentage(number: Quantity) -> Derivation:
    """3 2/5  ->  17/5  ->  3.4  ->  340%"""
    rate, amount = build_percentage(number.value), number.amount
    moves = convert_mixed_number(amount) if isinstance(amount, tree.MixedNumber) else None
    improper = apply_moves(amount, moves)
    if isinstance(improper.result, tree.Quotient):
        steps = list_fraction_to_rate_steps(improper.result, rate)
    else:
        steps = [write_number_as_rate(amount, rate)]
    return Derivation(improper.steps + steps, tree.Percent(rate.amount))


def write_over_hundred(rate: Quantity) -> SolverStep:
    formula = build_chain(tree.Percent(rate.amount), tree.Quotient(rate.amount, HUNDRED))
    return SolverStep("percentages.write_over_hundred", {"number": rate.amount}, formula)


def convert_rate_to_fraction(rate: Quantity) -> Derivation:
    """37.5%  ->  37.5/100  ->  375/1000  ->  3/8"""
    reduction = reduce_to_fraction(Quantity(rate.amount), Quantity(HUNDRED))
    return Derivation([write_over_hundred(rate), *reduction.steps], reduction.result)


def convert_rate_to_decimal(rate: Quantity) -> Derivation:
    """9%  ->  9/100  ->  0.09"""
    if tree.count_decimal_places(rate.value) is None:
        return convert_rate_to_fraction(rate).extend(convert_to_decimal)
    number, result = build_decimal(rate.value), build_decimal(rate.value / 100)
    formula = build_chain(
        tree.Quotient(rate.amount, HUNDRED), tree.Division(number, HUNDRED), result
    )
    step = SolverStep("percentages.divide_by_hundred", {"number": number}, formula)
    return Derivation([write_over_hundred(rate), step], result)
