"""Removes a student's comment from a line that cannot be judged with it."""

import re

from stepwell.solver.working.prose import PROSE, RELATION, match_words
from stepwell.solver.working.wording import ANSWER_WORDS

NON_RELATION = f"(?:(?!{RELATION}).)"
OPERATION_STEMS = "(?i:add|subtract|multipl|divi[ds]|plus|minus|times|away)|[加减減乘除]"
REASON_WORDS = match_words("because|since", "因[为為]")
CONSEQUENCE_WORDS = match_words("so|therefore|hence", "所以|因此|得到?")
# A note of the operation, a reason after the maths, and a reason before it.
INLINE_COMMENT = re.compile(
    rf"[(\[][^()]*(?:{OPERATION_STEMS})(?:[^()]|\([^()]*\))*[)\]]$"
    rf"|(?<=.)(?:{REASON_WORDS}){NON_RELATION}*$"
    rf"|^{NON_RELATION}+(?:{CONSEQUENCE_WORDS})(?=.*{RELATION})"
)
# These words approximate a value or widen it to several, so they are part of the maths.
QUALIFIER_WORDS = re.compile(
    match_words(
        r"about|approx\w*|roughly|nearest|a?round\w*|estimat\w*|or minus|below|above|between",
        "[约約](?!分)|近似|估|以[上下]|之[间間]",
    )
)
LONE_RESULT = re.compile(r"= ?-?[\d.]+")


def remove_comment(line: str, *, is_last: bool) -> str:
    """Return "" if all of `line` is a comment, unless `is_last`: it may be the answer in words."""
    if QUALIFIER_WORDS.search(line):
        return line
    remainder = INLINE_COMMENT.sub("", line).strip()
    if re.search(RELATION, remainder) or (remainder and not PROSE.search(remainder)):
        return remainder
    return line if is_last else ""


def may_be_side_calculation(line: str, *, follows_comment: bool) -> bool:
    """True for a line that "find a tenth" could explain: "240 ÷ 10", or "= 24" directly after."""
    is_claim = re.search(RELATION, line) or ANSWER_WORDS.search(line)
    return not is_claim or (follows_comment and bool(LONE_RESULT.fullmatch(line)))
