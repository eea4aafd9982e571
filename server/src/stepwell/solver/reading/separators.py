"""Removes thousands separators, and adds the separators that students leave out."""

import re

from stepwell.solver.errors import UnsupportedQuestionError

GROUPED_DIGITS = re.compile(r"(?<![\d.^_])(?<!\d,)[1-9]\d{0,2}(?:(?:,|\{,\}|\\,)\d{3})+(?!,?\d)")
LIST_WORD = re.compile(
    r"\b(?:mean|average|median|mode|range|deviation|variance|quartile|common|lcm|gcf|gcd|hcf)\b"
    "|平均|中位|众数|眾數|极差|全距|方差|標準差|标准差|變異數|公[倍因约約]",
    re.IGNORECASE,
)
POINT_WORD = re.compile(r"\b(?:points?|line|slope|gradient|midpoint)\b|[点點]|斜率", re.IGNORECASE)

MISSING_SEPARATORS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        # Evaluate 2x + 1 x = 3
        (r"(\bevaluate\b[^=]*[\d)]) (?=[a-z] ?=)", r"\1, "),
        # Solve for x (x + 1)(x + 2) = 0
        (r"(\b(?:solve for|wrt|respect to) [b-z]) (?=[\w(√|\\])", r"\1, "),
        # 2x + 3 = 7 x = ?
        (r"(=[^=]*[\w)]) (?=\d*[a-z]{1,2}(?:[-+^]\w)? ?= ?[?_.]*$)", r"\1, "),
        # Integrate x^2 dx
        (r"^([^∫$\\]*integra[^∫$\\]*[\w)}]) ?d([r-zθ])\b(?! ?/)", r"\1 with respect to \2"),
    )
]


def insert_missing_separators(text: str) -> str:
    """Separate statements that would otherwise be read as one product."""
    for pattern, replacement in MISSING_SEPARATORS:
        text = pattern.sub(replacement, text)
    return text


def remove_thousands_separators(text: str) -> str:
    """12,500 + 3,750  ->  12500 + 3750, but "the mean of 120,150,180" keeps its commas."""
    return GROUPED_DIGITS.sub(
        lambda match: match[0] if is_list(match) else re.sub(r"\D", "", match[0]), text
    )


def is_list(match: re.Match[str]) -> bool:
    before, after = match.string[: match.start()], match.string[match.end() :]
    if re.search(r",0|[{\\]", match[0]):
        return False
    if re.search(r"\(-?$", before) and after.startswith(")") and POINT_WORD.search(match.string):
        return True
    if not LIST_WORD.search(match.string):
        return False
    if not re.search(r"\d", before + re.sub(r"^\.\d+", "", after)):
        return True
    if not re.search(r"\d\$?(?:, |、|;)", match.string):
        raise UnsupportedQuestionError("Ambiguous notation: comma in a list of numbers")
    return False
