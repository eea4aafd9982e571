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
BRACED_LIST = re.compile(r"(?<![\w}^])\\?\{(-?[\d.]+(?:, ?-?[\d.]+)+)\\?\}")
SPACED_LIST = re.compile(
    r"(?:(?<=[a-z:.]\s)|(?<=[:\u4e00-\u9fff]))\d+(?:\.\d+)?(?: \d+(?:\.\d+)?){2,}"
    r"(?=[.?]?(?:$|\s[A-Z][a-z])|[。\u4e00-\u9fff])"
)
# In "the mean of 3 scores: 7, 8, 9", the first number is not part of the data.
ITEM_COUNT = re.compile(
    r"\d\$? ?(?:[个個:]|(?:value|number|data|result|answer|score|test|mark|age)s?\b)", re.IGNORECASE
)
# "1, 2, 3 and 4, 5, 6" is two data sets.
SECOND_LIST = re.compile(
    r"\d\$? ?(?:[;\n。和与與]|\. |and (?:of )?)\D{0,3}[\d.]+\$? ?(?:[,、和与與]|and)\D{0,3}\d"
)

MISSING_SEPARATORS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        # Evaluate 2x + 1 x = 3
        (r"(\bevaluate\b[^=]*[\d)]) (?=[a-z] ?=)", r"\1, "),
        # Evaluate when y = 3:2y + 1
        (r"((?<![-+*/:)a-z\d])[a-z] ?= ?-?[\d./]+):(?=[-\d(|√]*[a-z])", r"\1, "),
        # Solve for x (x + 1)(x + 2) = 0
        (r"(\b(?:solve for|wrt|respect to) [b-z]) (?=[\w(√|\\])", r"\1, "),
        # 2x + 3 = 7 x = ?
        (r"(=[^=]*[\w)]) (?=\d*[a-z]{1,2}(?:[-+^]\w)? ?= ?[?_.]*$)", r"\1, "),
        # 1又1/2
        (r"(?<=\d) ?又 ?(?=\d+/\d|\\frac)", " "),
        # (f∘g)(2)
        (r"\(([fg]) ?(?:∘|\\circ) ?([fg])\)(\(-?[\d./]+\))", r"\1(\2\3)"),
        # $2(x + 1)$ $= 8$
        (r"(?<=[^$\s])\$ ?\$(?==)", " "),
        # 3 in by 6 in, where "in" would be dropped as a filler
        (r"(?<=[\d$]) in\b(?=$|[.,?]| (?:by|and|to|long|wide|high)\b)", " inches"),
        # Integrate x^2 dx
        (r"^([^∫$\\]*integra[^∫$\\]*[\w)}]) ?d([r-zθ])\b(?! ?/)", r"\1 with respect to \2"),
    )
]


def insert_missing_separators(text: str) -> str:
    """Separate what reads as one product, and join what reads as two statements."""
    for pattern, replacement in MISSING_SEPARATORS:
        text = pattern.sub(replacement, text)
    if LIST_WORD.search(text):
        return SPACED_LIST.sub(separate_items, BRACED_LIST.sub(r" \1", text))
    return text


def separate_items(match: re.Match[str]) -> str:
    """3 8 2  ->  3, 8, 2, but the spaces in "1 200 1 500" may separate thousands."""
    may_group_digits = re.search(r"(?<![\d.])\d\d? \d{3}\b| 0\d", match[0])
    return match[0] if may_group_digits else match[0].replace(" ", ", ")


def is_single_list(text: str) -> bool:
    """Return whether the punctuation lets all the numbers in `text` be items of one list."""
    return not (ITEM_COUNT.search(text) or SECOND_LIST.search(text))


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
