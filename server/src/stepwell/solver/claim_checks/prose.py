"""Finds the numbers and the purely numeric equalities in rich text."""

import re
from collections.abc import Iterator
from itertools import pairwise

from stepwell.solver.claim_checks.numbers import try_evaluate, try_parse
from stepwell.solver.reading.normalization import normalize_text
from stepwell.solver.reading.notation import FUNCTION_PATTERN
from stepwell.solver.tree import Node

MARKUP_REWRITES = [
    (re.compile(pattern, re.MULTILINE), replacement)
    for pattern, replacement in (
        (r"^ *(?:[-*+]|\d+[.)]) ", ""),
        (r"\\[()\[\]]|\\\\|\\q?quad", "$"),
        (r"(?<![\d)])\*\*|\*\*(?![\d(])|\\left|\\right|\\hl|\\boxed|\\\$|[£€¥&`]", ""),
        (r"(?<=\d)(?:\{,\}|\\,)(?=\d{3})", ","),
        (r"\\[,;:! ]|~", " "),
        (r"\\(?:text|mathrm|textbf)\{([^{}]*)\}", r" \1"),
        (r"(?<=[\d)]) x (?=[\d(])", " × "),
    )
]
NUMERIC_RUN = re.compile(
    r"(?:[-+*/×·÷^=(){}√π%\d ]|\.(?=\d)|(?<=\d),(?=\d{3}(?!\d))|sqrt|\\%"
    r"|\\(?:[dt]?frac|sqrt(?:\[\d\])?|times|cdot|div|pi)(?![a-z]))+"
)
# A word next to an equality that takes part in the calculation, as in "20% of 50 = 10".
OPERATOR_WORDS = (
    rf"(?:of|by|to|from|mod|plus|minus|times|over|twice|half|double|root|power|base|than|squared"
    rf"|cubed|divided|multiplied|remainder|rem|percent|per|out|hundred|thousand|[mb]illion|cents?"
    rf"|pence|{FUNCTION_PATTERN})"
)
OPERATOR_CHARACTERS = "的加减減乘除以上去号號之又余餘万萬亿億千百倍折成"
CHINESE_BOUNDARY = rf"(?![{OPERATOR_CHARACTERS}])[\u4e00-\u9fff]"
OPENING_BOUNDARY = re.compile(
    rf"(?:^|[$\n;。、\"→]|[.,:!?] |\D[,:]|所以|{CHINESE_BOUNDARY}"
    rf"|(?<![\w\\])(?!{OPERATOR_WORDS}\b)[a-z]{{2,}} ) *\Z",
    re.IGNORECASE,
)
CLOSING_BOUNDARY = re.compile(
    rf" *(?:\Z|[$\n;。、\"]|[.,:](?![.\d])|{CHINESE_BOUNDARY}"
    rf"|(?<= )(?!{OPERATOR_WORDS}\b)[a-z]{{2}})",
    re.IGNORECASE,
)
TRAILING_REMAINDER = re.compile(r"\$* *(?:r\b|rem|with|余|餘|\.\.)", re.IGNORECASE)
SENTENCE = re.compile(r".+?(?:[.!?](?=\s|$)|[。?\n]|$)", re.DOTALL)
# A sentence with one of these quotes, supposes or asks about an equality without asserting it.
HEDGE = re.compile(
    r"\b(?:wrong|false|incorrect|untrue|mistake|error|impossible|contradiction|would|whether"
    r"|you (?:wrote|said|got|have|had)|not|isn't|never)\b|\?"
    r"|[错錯吗嗎]|不(?:[对對是]|正[确確]|成立|可能)|矛盾",
    re.IGNORECASE,
)
UNIT_EXPONENT = re.compile(r"(?<=[A-Za-z])(?:[\^_]\{?-?\d+\}?|(?<![\\a-z][a-z])\d+)")


def list_asserted_equalities(rich_text: str) -> Iterator[tuple[str, Node, Node]]:
    """Yield the text and both sides of each numeric equality whose sides are known to be whole."""
    for sentence in SENTENCE.findall(remove_markup(rich_text)):
        runs = () if HEDGE.search(sentence) else NUMERIC_RUN.finditer(sentence)
        for run in runs:
            for left, right in pairwise(list_whole_sides(run)):
                if (first := try_parse(f"${left}$")) and (second := try_parse(f"${right}$")):
                    yield f"{left} = {right}", first, second


def remove_markup(rich_text: str) -> str:
    # Normalisation would make a full-width comma look like a decimal or thousands separator.
    text = normalize_text(rich_text.replace("，", ";"))
    for pattern, replacement in MARKUP_REWRITES:
        text = pattern.sub(replacement, text)
    return text


def list_whole_sides(run: re.Match[str]) -> list[str]:
    """Split `run` at "=", dropping an end that may continue outside it, as in "2x + 3 = 7"."""
    text, content = run.string, run[0].strip()
    start = text.index(content, run.start())
    end = start + len(content)
    sides = [side.strip() for side in remove_outer_brackets(content).split("=")]
    is_opened = OPENING_BOUNDARY.search(text[:start]) and not re.match(r"\+|- ", content)
    is_closed = CLOSING_BOUNDARY.match(text, end) and not TRAILING_REMAINDER.match(text, end)
    return sides[0 if is_opened else 1 : None if is_closed else -1]


def remove_outer_brackets(content: str) -> str:
    """(3 + 4 = 7)  ->  3 + 4 = 7"""
    first, *_, last = *content.split("="), content.split("=")[-1]
    if first.count("(") > first.count(")"):
        content = content.removeprefix("(")
    return content.removesuffix(")") if last.count(")") > last.count("(") else content


def list_stated_numbers(rich_text: str) -> list[Node]:
    """Return each number or constant expression, without the digits of units such as m/s²."""
    text = UNIT_EXPONENT.sub("", remove_markup(rich_text))
    numbers: list[Node | None] = []
    for run in NUMERIC_RUN.findall(text):
        for side in remove_outer_brackets(run.strip()).split("="):
            whole = try_parse(f"${side.rstrip(' -/(')}$")
            numbers += [whole] if whole else map(try_parse, re.findall(r"\d*\.?\d+", side))
    return [number for number in numbers if number and try_evaluate(number, {}) is not None]
