"""part = rate × whole, with any one of the three unknown."""

from dataclasses import dataclass, replace
from typing import Literal

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity, get_shared_unit
from stepwell.solver.applied.results import (
    Working,
    build_percentage,
    check_relations,
    divide_fraction,
    label_quantity,
)
from stepwell.solver.drawing.builders import draw_within_limits, prepare_visual
from stepwell.solver.rules.shapes import build_chain, build_decimal, build_multiplication
from stepwell.solver.solution import Phrase, SolverStep, VisualBuilder
from stepwell.solver.tree import Node
from stepwell.visuals import NumberLineInterval, NumberLinePoint, NumberLineSpec, Range

HUNDRED = tree.build_number(100)
UNKNOWN = tree.Variable("x")
BAR_MARGIN_RATIO = 0.1


@dataclass(frozen=True)
class PercentFact:
    part: Quantity
    rate: Quantity
    whole: Quantity
    unknown: Literal["part", "rate", "whole"]

    @property
    def answer(self) -> Quantity:
        return {"part": self.part, "rate": self.rate, "whole": self.whole}[self.unknown]

    def list_terms(self) -> list[Node]:
        """Return the part, the rate and the whole, with a letter for the unknown one."""
        quantities = (self.part, self.rate, self.whole)
        return [UNKNOWN if item is self.answer else item.amount for item in quantities]


def find_part(rate: Quantity, whole: Quantity) -> PercentFact:
    part = Quantity(build_decimal(rate.value * whole.value / 100), whole.unit)
    return PercentFact(part, rate, whole, "part")


def find_whole(part: Quantity, rate: Quantity) -> PercentFact:
    whole = Quantity(build_decimal(part.value * 100 / rate.value), part.unit)
    return PercentFact(part, rate, whole, "whole")


def find_rate(part: Quantity, whole: Quantity) -> PercentFact:
    get_shared_unit([part, whole])
    return PercentFact(part, build_percentage(part.value / whole.value), whole, "rate")


def explain_fact(fact: PercentFact, *, uses_proportion: bool) -> Working:
    methods = {"part": list_part_steps, "rate": list_rate_steps, "whole": list_whole_steps}
    *steps, last_step = (list_proportion_steps if uses_proportion else methods[fact.unknown])(fact)
    last_step = replace(last_step, build_visual=draw_within_limits(draw_percent_bar, fact))
    share = tree.Division(fact.part.amount, fact.whole.amount)
    check = check_relations(
        "percentages.check_share", tree.build_equation(share, tree.Percent(fact.rate.amount))
    )
    return Working([*steps, last_step], fact.answer, check)


def write_rate_as_number(rate: Quantity) -> tuple[SolverStep, Node]:
    """15%  ->  15/100  ->  0.15"""
    percentage, number = tree.Percent(rate.amount), build_decimal(rate.value / 100)
    formula = build_chain(percentage, tree.Quotient(rate.amount, HUNDRED), number)
    return SolverStep("percentages.write_as_number", {"rate": percentage}, formula), number


def write_number_as_rate(number: Node, rate: Quantity) -> SolverStep:
    """0.15  ->  0.15 × 100%  ->  15%"""
    product = build_multiplication(number, tree.Percent(HUNDRED))
    formula = build_chain(product, tree.Percent(rate.amount))
    return SolverStep("percentages.write_as_percentage", {"number": number}, formula)


def list_part_steps(fact: PercentFact) -> list[SolverStep]:
    conversion, number = write_rate_as_number(fact.rate)
    formula = build_chain(build_multiplication(number, fact.whole.amount), fact.part.amount)
    arguments = {"number": number, "whole": fact.whole.amount}
    return [conversion, SolverStep("percentages.multiply_whole", arguments, formula)]


def list_whole_steps(fact: PercentFact) -> list[SolverStep]:
    conversion, number = write_rate_as_number(fact.rate)
    equation = tree.build_equation(
        tree.Product((number, tree.Highlight(UNKNOWN))), fact.part.amount
    )
    arguments = {"rate": tree.Percent(fact.rate.amount), "part": fact.part.amount}
    return [
        conversion,
        SolverStep("percentages.write_equation", arguments, equation),
        divide_both_sides(fact.part.amount, number, fact.whole.amount),
    ]


def list_rate_steps(fact: PercentFact) -> list[SolverStep]:
    fraction = tree.Quotient(fact.part.amount, fact.whole.amount)
    arguments = {"part": fact.part.amount, "whole": fact.whole.amount}
    first_step = SolverStep("percentages.write_share", arguments, tree.Highlight(fraction))
    return [first_step, *list_fraction_to_rate_steps(fraction, fact.rate)]


def list_fraction_to_rate_steps(fraction: tree.Quotient, rate: Quantity) -> list[SolverStep]:
    """Divide first if the quotient is a terminating decimal."""
    if tree.count_decimal_places(rate.value) is None:
        return [write_number_as_rate(fraction, rate)]
    quotient = build_decimal(rate.value / 100)
    return [divide_fraction(fraction, quotient), write_number_as_rate(quotient, rate)]


def list_proportion_steps(fact: PercentFact) -> list[SolverStep]:
    part, rate, whole = fact.list_terms()
    proportion = tree.build_equation(tree.Quotient(part, whole), tree.Quotient(rate, HUNDRED))
    coefficient = {"part": HUNDRED, "rate": whole, "whole": rate}[fact.unknown]
    factors = (whole, rate) if fact.unknown == "part" else (part, HUNDRED)
    product = build_decimal(fact.part.value * 100)
    crossed = build_chain(
        tree.Product((coefficient, UNKNOWN)), build_multiplication(*factors), product
    )
    return [
        SolverStep("percentages.write_proportion", {}, proportion),
        SolverStep("percentages.cross_multiply", {"product": product}, crossed),
        divide_both_sides(product, coefficient, fact.answer.amount),
    ]


def divide_both_sides(dividend: Node, divisor: Node, result: Node) -> SolverStep:
    formula = build_chain(UNKNOWN, tree.Division(dividend, divisor), result)
    return SolverStep("percentages.divide_both_sides", {"divisor": divisor}, formula)


def draw_percent_bar(fact: PercentFact) -> VisualBuilder:
    labels = {name: label_quantity(getattr(fact, name)) for name in ("part", "rate", "whole")}
    part, whole = float(fact.part.value), float(fact.whole.value)
    points = {
        0.0: NumberLinePoint(value=0, label="0"),
        part: NumberLinePoint(value=part, label=labels["part"], note=labels["rate"]),
        whole: NumberLinePoint(value=whole, label=labels["whole"], note="100%"),
    }
    margin = max(part, whole) * BAR_MARGIN_RATIO
    return prepare_visual(
        lambda translate: NumberLineSpec(
            alt=translate(Phrase("percentages.bar_alt", labels)),
            range=Range(min=-margin, max=max(part, whole) + margin),
            intervals=[NumberLineInterval(start=0, end=part)],
            points=list(points.values()),
        )
    )
