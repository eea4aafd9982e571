"""States a measured answer with its unit and rounding, and checks it."""

from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.units import DEGREE, PERCENT, Unit
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.errors import require_check
from stepwell.solver.linear_text import format_label
from stepwell.solver.printing import format_latex
from stepwell.solver.rounding import Rounding
from stepwell.solver.rules.shapes import attach_sign, build_chain, build_decimal, split_sign
from stepwell.solver.solution import PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.tree import Node

DEFAULT_DIGIT_COUNT = 2
CURRENCY_PLACE_COUNT = 2
ATTACHED_UNITS = {PERCENT: tree.Percent, DEGREE: tree.Degrees}


@dataclass(frozen=True)
class Working:
    """The steps up to an exact answer, and the check of that answer."""

    steps: Sequence[SolverStep]
    answer: Quantity
    check: PassedCheck


def conclude_working(working: Working, rounding: Rounding | None, topic_id: TopicId) -> Solution:
    """Add a rounded value if `rounding` asks for one or the exact value is not a plain decimal."""
    exact, unit = working.answer.amount, working.answer.unit
    rounded = round_quantity(working.answer, rounding)
    if tree.get_number_value(rounded) == tree.get_number_value(exact):
        return Solution(working.steps, format_quantity(working.answer), working.check, topic_id)
    sides = attach_unit(exact, unit), tree.Highlight(attach_unit(rounded, unit))
    arguments = {"value": attach_unit(rounded, unit)}
    step = SolverStep("measures.round", arguments, tree.Relation(sides, ("≈",)))
    answer = format_amounts([exact, rounded], unit)
    return Solution([*working.steps, step], answer, working.check, topic_id)


def round_quantity(quantity: Quantity, rounding: Rounding | None) -> Node:
    amount = quantity.amount
    if rounding is None and isinstance(split_sign(amount)[1], tree.Number):
        return amount
    # An inverse trigonometric ratio evaluates in radians.
    if quantity.unit == DEGREE and isinstance(amount, tree.Function):
        amount = tree.Quotient(amount, tree.Degrees(tree.ONE))
    is_below_one = abs(evaluate_constant(amount)) < 1
    default = Rounding(DEFAULT_DIGIT_COUNT, counts_significant_figures=is_below_one)
    return (rounding or default).round_node(amount)


def attach_unit(amount: Node, unit: Unit | None) -> Node:
    """Add a unit that is written inside a formula. An inverse ratio is already an angle."""
    if unit is None or unit not in ATTACHED_UNITS or isinstance(amount, tree.Function):
        return amount
    return ATTACHED_UNITS[unit](amount)


def format_quantity(quantity: Quantity) -> str:
    return format_amounts([quantity.amount], quantity.unit)


def format_amounts(amounts: Sequence[Node], unit: Unit | None) -> str:
    """Return rich text for approximately equal `amounts`."""
    latex = r" \approx ".join(format_amount(amount, unit) for amount in amounts)
    if unit is None or unit.is_prefix or unit in ATTACHED_UNITS:
        return f"${latex}$"
    return f"${latex}$ {unit.symbol}"


def format_amount(amount: Node, unit: Unit | None) -> str:
    if unit is None or not unit.is_prefix:
        return format_latex(attach_unit(amount, unit))
    if isinstance(amount, tree.Number) and amount.value.denominator != 1:
        amount = tree.Number(amount.value, CURRENCY_PLACE_COUNT)
    return unit.symbol.replace("$", r"\$") + format_latex(amount)


def label_quantity(quantity: Quantity) -> str:
    """Return plain text for a diagram."""
    label, unit = format_label(attach_unit(quantity.amount, quantity.unit)), quantity.unit
    if unit is None or unit in ATTACHED_UNITS:
        return label
    return f"{unit.symbol}{label}" if unit.is_prefix else f"{label} {unit.symbol}"


def build_percentage(value: Fraction) -> Quantity:
    """1/8  ->  12.5%, and 1/3  ->  33 1/3%"""
    hundredths = abs(value) * 100
    whole, remainder = divmod(hundredths.numerator, hundredths.denominator)
    is_mixed = whole > 0 and tree.count_decimal_places(hundredths) is None
    mixed_number = tree.MixedNumber(whole, remainder, hundredths.denominator)
    amount = mixed_number if is_mixed else build_decimal(hundredths)
    return Quantity(attach_sign(value < 0, amount), PERCENT)


def divide_fraction(fraction: tree.Quotient, quotient: Node) -> SolverStep:
    arguments = {"dividend": fraction.numerator, "divisor": fraction.denominator}
    return SolverStep("measures.divide", arguments, build_chain(fraction, quotient))


def check_relations(phrase_key: str, *relations: tree.Relation) -> PassedCheck:
    """Evaluate `relations` numerically, and decline the question unless all of them hold."""
    require_check(all(is_satisfied(relation, {}) for relation in relations), phrase_key)
    return PassedCheck(Phrase(phrase_key), relations)
