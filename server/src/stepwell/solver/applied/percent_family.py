"""Recognises the phrasings of percentage questions."""

import re
from collections.abc import Callable
from dataclasses import replace

from stepwell.curriculum import TopicId
from stepwell.solver.applied import percent_conversions
from stepwell.solver.applied.percent_changes import apply_change, measure_change
from stepwell.solver.applied.percent_parts import (
    PercentFact,
    explain_fact,
    find_part,
    find_rate,
    find_whole,
)
from stepwell.solver.applied.phrasing import (
    Phrasing,
    Quantity,
    read_phrasing,
    read_quantity,
    require_positive,
)
from stepwell.solver.applied.results import Working, attach_unit, conclude_working
from stepwell.solver.applied.units import PERCENT, UNITS
from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.question import Question
from stepwell.solver.rounding import ROUNDING_CONCEPTS, Rounding, extract_rounding
from stepwell.solver.solution import Family, Phrase, Solution

IGNORED_CONCEPTS = frozenset({"calculate", "solve", "simplify", "proportion", "equation"})
DIRECTIONS = frozenset({"increase", "decrease"})

# These patterns match Phrasing.outline: concepts, with # for an amount and % for a percentage.
RATE = "percent(age)?"
WHAT_RATE = f"(what {RATE}|what_percent)"
WHAT = "(what( number)?|number)"
FORM = f"({RATE}|decimal|fraction|mixed_number|number)"

# In Chinese, "of" (的) joins its operands in the opposite order.
FACT_PHRASINGS: dict[str, Callable[[Quantity, Quantity], PercentFact]] = {
    f"({WHAT} is )?% of #( is( {WHAT})?)?": find_part,
    "# of %( is( what)?)?": lambda whole, rate: find_part(rate, whole),
    f"(when )?# is (% of {WHAT}|{WHAT} of %)( (what is )?number)?": find_whole,
    f"(when )?(% of {WHAT}|{WHAT} of %) is #( (what is )?number( is( what)?)?)?": (
        lambda rate, part: find_whole(part, rate)
    ),
    f"# is {WHAT_RATE} of #|(what is |convert )?# as {RATE} of #|{WHAT_RATE} is # (of|out_of) #"
    f"|(what is |convert )?# out_of # (as|to|is what) {RATE}|# is # of {WHAT_RATE}": find_rate,
    f"{WHAT_RATE} of # is #": lambda whole, part: find_rate(part, whole),
}
APPLIED_CHANGE = (
    "(increase|decrease) # by %"
    "|(what is )?(# (increase|decrease)( by)? %|% (increase|decrease)( of)? #)( is( what)?)?"
    "|ratio # (increase|decrease) %( of number)?( is( what)?)?"
)
MEASURED_CHANGE = (
    f"(what is )?({RATE} (of )?(increase|decrease|increase or decrease|convert)) (from|when) # "
    "((increase|decrease) )?to #"
    f"|from # ((increase|decrease) )?to # (increase|decrease) {WHAT_RATE}"
)
CONVERSION = re.compile(
    f"(what is |convert )?({FORM} (or {FORM} )?)?(# )?((to|as|convert|is) )*(?P<form>{FORM})"
    "( convert| fraction)?( #)?"
)
RATE_CONVERSIONS = {
    "fraction": percent_conversions.convert_rate_to_fraction,
    "decimal": percent_conversions.convert_rate_to_decimal,
}


def solve_percent_question(question: Question) -> Solution | None:
    if not re.search("%|percent", read_phrasing(question, ()).outline):
        return None
    question, rounding = extract_rounding(question)
    phrasing = read_percent_phrasing(question)
    if phrasing.matches_pattern(MEASURED_CHANGE):
        return solve_measured_change(phrasing, rounding)
    fact_working = solve_fact(phrasing, uses_proportion="proportion" in question.concepts)
    if working := fact_working or solve_applied_change(phrasing):
        return conclude_working(working, rounding, TopicId.PERCENTAGES)
    return solve_conversion(phrasing, rounding)


def read_percent_phrasing(question: Question) -> Phrasing:
    """Drop the "and" of "translate and solve", but not that of "a decimal and a fraction"."""
    following_parts = (*question.parts[1:], None)
    renames: dict[object, str] = {"more_than": "increase", "less_than": "decrease"}
    # "80 increased by 15%" is a change, whereas "80 plus 15%" may be the sum 80.15.
    if "creased by" in question.text.lower():
        renames |= {"plus": "increase", "minus": "decrease"}
    parts = [
        renames.get(part, part)
        for part, following in zip(question.parts, following_parts, strict=True)
        if part != "and" or following not in IGNORED_CONCEPTS
    ]
    return read_phrasing(Question(tuple(parts)), IGNORED_CONCEPTS)


def solve_fact(phrasing: Phrasing, *, uses_proportion: bool) -> Working | None:
    for pattern, complete_fact in FACT_PHRASINGS.items():
        if phrasing.matches_pattern(pattern):
            require_positive(phrasing.quantities)
            return explain_fact(
                complete_fact(*phrasing.quantities), uses_proportion=uses_proportion
            )
    return None


def solve_applied_change(phrasing: Phrasing) -> Working | None:
    if not phrasing.matches_pattern(APPLIED_CHANGE):
        return None
    require_positive(phrasing.quantities)
    original, rate = sorted(phrasing.quantities, key=lambda quantity: quantity.unit == PERCENT)
    return apply_change(original, rate, is_decrease="decrease" in phrasing.tokens)


def solve_measured_change(phrasing: Phrasing, rounding: Rounding | None) -> Solution | None:
    require_positive(phrasing.quantities)
    original, result = phrasing.quantities
    direction = "increase" if result.value > original.value else "decrease"
    if result == original or direction not in (DIRECTIONS & set(phrasing.tokens) or DIRECTIONS):
        return None
    solution = conclude_working(measure_change(original, result), rounding, TopicId.PERCENTAGES)
    answer = Phrase(f"percentages.{direction}_answer", {"rate": solution.final_answer})
    return replace(solution, final_answer=answer)


def solve_conversion(phrasing: Phrasing, rounding: Rounding | None) -> Solution | None:
    match = CONVERSION.fullmatch(phrasing.outline.replace("%", "#"))
    if match is None or len(phrasing.quantities) != 1:
        return None
    require_positive(phrasing.quantities)
    [source] = phrasing.quantities
    if source.unit is None and re.fullmatch(RATE, match["form"]):
        derivation = percent_conversions.convert_to_percentage(source)
    elif source.unit == PERCENT and match["form"] in RATE_CONVERSIONS:
        derivation = RATE_CONVERSIONS[match["form"]](source)
    else:
        return None
    check = check_equivalence(attach_unit(source.amount, source.unit), derivation.result)
    if rounding is None:
        return Solution(derivation.steps, derivation.result, check, TopicId.PERCENTAGES)
    working = Working(derivation.steps, read_quantity(derivation.result), check)
    return conclude_working(working, rounding, TopicId.PERCENTAGES)


PERCENT_FAMILY = Family(
    IGNORED_CONCEPTS
    | DIRECTIONS
    | ROUNDING_CONCEPTS
    | {"percentage", "what_percent", "out_of", "convert", "ratio", "plus", "minus", *UNITS}
    | {"decimal", "fraction", "mixed_number", "number", "more_than", "less_than"},
    solve_percent_question,
)
