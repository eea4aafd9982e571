"""Word orders in which known concepts ask for something that no family computes."""

import re

from stepwell.solver.errors import UnsupportedQuestionError

CALCULUS = r"\b(?:\w*derivative|integral)\b"
# These concepts name what a family computes, never one of its inputs.
RESULT = (
    rf"(?:{CALCULUS}|\b(?:mean|median|mode|range|midpoint|distance|factor|prime_factors"
    r"|common_(?:factor|multiple|denominator))\b)"
)
METHOD = (
    r"\b(?:factor|completing_the_square|(?:quadratic_)?formula|square_root_method"
    r"|substitution|elimination|graphing|matrix|cramers_rule)\b"
)

UNSUPPORTED_ORDERS = {
    cause: re.compile(pattern)
    for cause, pattern in {
        "the result is given, as in the LCM is 12": (
            rf"{RESULT}(?: of (?:function|segment|line|number|data))? is #"
            rf"|# is (?:what of )?{RESULT}|is # {RESULT} of$"
            rf"|(?<!for )function {CALCULUS} #|midpoint # (?:and )?(?:point|segment) #"
        ),
        "an input is unknown, as in the mean of 4, 6 and a number": (
            rf"^(?=.*{RESULT}).*# (?:and |is )?(?:number|data #)|number (?:for|has) {RESULT}"
        ),
        "nested tasks, as in the mean of the median and mode": (
            rf"({RESULT}) of (?!\1){RESULT}|{CALCULUS} of {CALCULUS}"
        ),
        "several methods, as in by substitution and by elimination": (
            rf"({METHOD}) and (?:by )?(?!\1){METHOD}"
        ),
    }.items()
}


def reject_unsupported_order(outline: str) -> None:
    """`outline` is a Question.outline."""
    for cause, pattern in UNSUPPORTED_ORDERS.items():
        if pattern.search(outline):
            raise UnsupportedQuestionError(f"Unsupported word order: {cause}")
