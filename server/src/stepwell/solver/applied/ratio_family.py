"""Simplifying a ratio, writing it as a fraction, sharing in a ratio, and rates."""

from collections.abc import Sequence
from dataclasses import replace

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.phrasing import (
    Quantity,
    read_phrasing,
    require_positive,
)
from stepwell.solver.applied.ratio_forms import (
    check_proportional,
    reduce_parts,
    reduce_to_fraction,
    unify_units,
    write_ratio,
)
from stepwell.solver.applied.ratio_shares import share_total
from stepwell.solver.applied.results import (
    Working,
    check_relations,
    conclude_working,
    divide_fraction,
    format_quantity,
)
from stepwell.solver.applied.units import UNITS
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.rounding import ROUNDING_CONCEPTS, Rounding, extract_rounding
from stepwell.solver.rules.shapes import build_decimal, build_multiplication
from stepwell.solver.solution import (
    Family,
    PassedCheck,
    Phrase,
    Solution,
    SolverStep,
)

IGNORED_CONCEPTS = frozenset({"calculate", "simplify", "convert", "number"})
IGNORED_WORDS = IGNORED_CONCEPTS | {"what", "is", "of", "as"}
# The colon in "50 cm : 2 m" is outside the maths, so it leaves no token.
PAIR = "#( :| to| ratio)? #"
PARTS = "(# #|#( (:|to|ratio) #)+)"


def solve_ratio_question(question: Question) -> Solution | None:
    outline = read_phrasing(question, ()).outline.split()
    if {":", "ratio", "ratio_value", "rate", "unit_rate"}.isdisjoint(outline):
        return None
    question, rounding = extract_rounding(question)
    phrasing = read_phrasing(question, IGNORED_WORDS)
    if any(tree.get_number_value(quantity.amount) is None for quantity in phrasing.quantities):
        return None
    require_positive(quantities := phrasing.quantities)
    if phrasing.matches_pattern("unit_rate( for)? #( per| for)? #|#( per| for)? # unit_rate"):
        return find_unit_rate(quantities, rounding)
    if rounding is not None:
        return None
    if phrasing.matches_pattern("rate fraction #( per| for)? #"):
        return write_rate_as_fraction(quantities)
    if phrasing.matches_pattern(
        f"(ratio( to)? fraction|ratio_value) {PAIR}|(ratio )?{PAIR}( to)? (fraction|ratio_value)"
    ):
        return write_as_fraction(*unify_units(quantities))
    if phrasing.matches_pattern(
        "(share|divide) #( to)?( ratio)? #( : #)+|# ratio #( : #)+( ratio| proportion)? share"
    ):
        return share_total(quantities[0], quantities[1:])
    # In "calculate 12 : 4", the colon may be a division sign.
    if question.concepts == {"calculate"}:
        return None
    if phrasing.matches_pattern(f"(ratio )?(to )?{PARTS}( to)?( ratio)?|# and # ratio"):
        return simplify_ratio(*unify_units(quantities))
    return None


def simplify_ratio(earlier_steps: list[SolverStep], parts: Sequence[Quantity]) -> Solution:
    steps, reduced = reduce_parts(parts, write_ratio)
    check = check_proportional(parts, reduced)
    return Solution(earlier_steps + steps, write_ratio(reduced), check, TopicId.RATIO)


def state_fraction(parts: Sequence[Quantity]) -> tuple[SolverStep, tree.Quotient]:
    first, second = parts
    fraction = tree.Quotient(first.amount, second.amount)
    arguments = {"first": format_quantity(first), "second": format_quantity(second)}
    return SolverStep("ratios.write_fraction", arguments, tree.Highlight(fraction)), fraction


def check_quotient(fraction: tree.Quotient, quotient: tree.Node) -> PassedCheck:
    product = build_multiplication(quotient, fraction.denominator)
    return check_relations(
        "checks.inverse_operation", tree.build_equation(product, fraction.numerator)
    )


def write_as_fraction(earlier_steps: list[SolverStep], parts: Sequence[Quantity]) -> Solution:
    step, fraction = state_fraction(parts)
    reduction = reduce_to_fraction(*parts)
    steps = [*earlier_steps, step, *reduction.steps]
    return Solution(
        steps, reduction.result, check_quotient(fraction, reduction.result), TopicId.RATIO
    )


def write_rate_as_fraction(parts: Sequence[Quantity]) -> Solution:
    fraction = Quantity(tree.build_number(parts[0].value / parts[1].value), parts[0].unit)
    solution = replace(write_as_fraction([], parts), final_answer=format_quantity(fraction))
    return attach_second_unit(solution, parts)


def find_unit_rate(parts: Sequence[Quantity], rounding: Rounding | None) -> Solution:
    step, fraction = state_fraction(parts)
    rate = Quantity(build_decimal(parts[0].value / parts[1].value), parts[0].unit)
    steps = [step, divide_fraction(fraction, rate.amount)]
    working = Working(steps, rate, check_quotient(fraction, rate.amount))
    return attach_second_unit(conclude_working(working, rounding, TopicId.RATIO), parts)


def attach_second_unit(solution: Solution, parts: Sequence[Quantity]) -> Solution:
    first, second = (part.unit for part in parts)
    # "5 kg for $10" and "2 hours for 90 km" ask for the inverse of the written order.
    if (
        first is None
        or second is None
        or second.is_prefix
        or first.dimension in ("time", second.dimension)
    ):
        raise UnsupportedQuestionError("The units do not determine the rate")
    answer = Phrase("ratios.rate_answer", {"amount": solution.final_answer, "unit": second.symbol})
    return replace(solution, final_answer=answer)


RATIO_FAMILY = Family(
    IGNORED_CONCEPTS
    | ROUNDING_CONCEPTS
    | {"ratio", "ratio_value", "proportion", "fraction", "share", "divide"}
    | {"rate", "unit_rate", "per", *UNITS},
    solve_ratio_question,
)
