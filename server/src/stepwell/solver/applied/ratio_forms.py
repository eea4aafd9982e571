"""Reduces a ratio to whole numbers in lowest terms, written with colons or as a fraction."""

import math
from collections.abc import Callable, Sequence
from fractions import Fraction
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import check_relations, format_quantity
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.rewriting import Derivation
from stepwell.solver.rules.shapes import build_chain, build_decimal, build_multiplication
from stepwell.solver.solution import PassedCheck, Phrase, SolverStep
from stepwell.solver.tree import Node

Notation = Callable[[Sequence[Quantity]], Node]


def write_ratio(parts: Sequence[Quantity]) -> Node:
    return tree.Ratio(tuple(part.amount for part in parts))


def write_fraction(parts: Sequence[Quantity]) -> Node:
    return tree.Quotient(*(part.amount for part in parts))


def scale_parts(parts: Sequence[Quantity], factor: Fraction | int) -> list[Quantity]:
    return [Quantity(build_decimal(part.value * factor), part.unit) for part in parts]


def unify_units(parts: Sequence[Quantity]) -> tuple[list[SolverStep], Sequence[Quantity]]:
    """50 cm : 2 m  ->  50 : 200"""
    if len({part.unit for part in parts}) == 1:
        return [], parts
    units = [part.unit for part in parts if part.unit is not None]
    if len(units) < len(parts) or len({unit.dimension for unit in units}) > 1:
        raise UnsupportedQuestionError("The units of the ratio do not convert into each other")
    smallest = min(units, key=lambda unit: unit.size)
    converted = [
        Quantity(build_decimal(part.value * unit.size / smallest.size), smallest)
        for part, unit in zip(parts, units, strict=True)
    ]
    conversions = tuple(
        Phrase("ratios.conversion", {"old": format_quantity(old), "new": format_quantity(new)})
        for old, new in zip(parts, converted, strict=True)
        if old.unit != smallest
    )
    formula = tree.Highlight(write_ratio(converted))
    return [SolverStep("ratios.unify_units", {"conversions": conversions}, formula)], converted


def find_clearing_factor(parts: Sequence[Quantity]) -> int:
    """Return a power of ten for decimals, and the lowest common denominator otherwise."""
    if all(isinstance(part.amount, tree.Number) for part in parts):
        return int(10 ** max(tree.count_decimal_places(part.value) or 0 for part in parts))
    return math.lcm(*(part.value.denominator for part in parts))


def reduce_parts(
    parts: Sequence[Quantity], write: Notation
) -> tuple[list[SolverStep], list[Quantity]]:
    """1.2 : 1.8  ->  12 : 18  ->  2 : 3"""
    noun = Phrase("ratios.every_part" if write is write_ratio else "ratios.top_and_bottom")
    multiplier = find_clearing_factor(parts)
    integers = scale_parts(parts, multiplier)
    divisor = math.gcd(*(part.value.numerator for part in integers))
    reduced = scale_parts(integers, Fraction(1, divisor))
    moves = [
        ("ratios.make_whole", multiplier, parts, integers),
        ("ratios.divide_by_common_factor", divisor, integers, reduced),
    ]
    steps = [
        SolverStep(key, {"parts": noun, "number": number}, build_chain(write(old), write(new)))
        for key, number, old, new in moves
        if number != 1
    ]
    unchanged = SolverStep("ratios.already_simplest", {}, write(reduced))
    return steps or [unchanged], reduced


def reduce_to_fraction(numerator: Quantity, denominator: Quantity) -> Derivation:
    steps, (top, bottom) = reduce_parts([numerator, denominator], write_fraction)
    return Derivation(steps, top.amount if bottom.value == 1 else write_fraction([top, bottom]))


def check_proportional(given: Sequence[Quantity], result: Sequence[Quantity]) -> PassedCheck:
    cross_products = [
        tree.build_equation(
            build_multiplication(first.amount, fourth.amount),
            build_multiplication(second.amount, third.amount),
        )
        for (first, second), (third, fourth) in zip(pairwise(given), pairwise(result), strict=True)
    ]
    return check_relations("ratios.check_cross_products", *cross_products)
