"""Splits normalised text into prose and maths, with or without LaTeX delimiters."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby

from stepwell.solver.reading.notation import FUNCTION_PATTERN
from stepwell.solver.reading.vocabulary import is_known_word

MAX_JUXTAPOSED_LETTERS = 4
DELIMITED_MATHS = re.compile(
    r"\$\$(.+?)\$\$|\\\((.+?)\\\)|(?<!\\)\\\[(.+?)\\\]"
    # A closing dollar sign is never followed by a digit: "$5 and $6" is money.
    r"|(?<!\\)\$(?![\d.,]+ [A-Za-z]{2,} )((?:\\.|[^$\\])+)\$(?!\d)",
    re.DOTALL,
)
DELIMITED_AXIS_NAME = re.compile(r"\$([xy])\$(?=-[ a-z]| ?(?:轴|軸|截距))")
LATEX_TEXT = re.compile(r"\\(?:text|textrm|mbox) ?\{([^{}]*)\}")
LATEX_LAYOUT = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?:\\left ?\\\{ ?)?\\begin\{(?:cases|aligned|align\*?|array\}\{[lcr]+)\}", ""),
        (r"\\end\{(?:cases|aligned|align\*?|array)\}(?: ?\\right ?\.)?", ""),
        (r",? ?\\\\", ";"),
        (r"\\q?quad|\\[,;:! ]|~", " "),
        (r"&(?= ?[=<>])", ""),
        (r"\\(?:mathrm|mathit|mathbf|operatorname) ?\{([^{}]*)\}", r" \1"),
        (rf"\\text ?\{{([-+\d.% ]+|{FUNCTION_PATTERN})\}}", r" \1"),
        (r"\{,\}", ","),
        (r"\\triangle|[Δ∆](?= ?[A-Z]{3})", "△"),
        (r"\\angle", "∠"),
        (r"\\\$", "$"),
        (r"(?<=\b[xy]) -(?=intercept|axis)", "-"),
    )
]
TOKEN = re.compile(
    r"""(?P<prose>
        (?<![\w^])\d+(?:st|nd|rd|th)\b(?=\ [a-z]{2})       # 2nd
        | (?:[ckm]m|kg)\b(?:\^\{?[23]\}?)?                 # cm^2
        | [A-Za-z]{2,}'[a-z]+ | I'[a-z]+                   # Pascal's
        | (?<=in\ terms\ of\ )i\b | (?<=\bdo\ )i(?=\ [a-z]{2}) | (?<=\b[Cc]an\ )u(?=\ [a-z]{2})
        | \b[xy]-(?=\ and\ [xy]-) | [xy](?=\ ?(?:轴|軸|截距))  # x- and y-intercepts
        | (?:[a-z]\.){2,}                                  # d.p.
    )
    | (?P<maths>\\[A-Za-z]+|\\[%{}]|[0-9]*\.[0-9]+|[0-9]+|[-+±*×·÷/^_=<>≤≥≠≈|√∛∜∫%°α-ω∞])
    | (?P<word>[A-Za-z]+)
    | (?P<other>.)""",
    re.VERBOSE | re.DOTALL,
)
NAME_PATTERN = rf"(?:{FUNCTION_PATTERN}|sqrt|cbrt|pi)"
MATHS_NAME = re.compile(rf"x?{NAME_PATTERN}x?", re.IGNORECASE)
JUXTAPOSED_NAME = re.compile(rf"[a-z]{{0,2}}{NAME_PATTERN}[abnrt-z]?", re.IGNORECASE)
HYPHENATED_WORD = re.compile(r"(?<![\w^])[A-Za-z]+(?:-[A-Za-z]+)+(?![\w^(])")
# Before any other word, "a" is the article.
WORDS_AFTER_VARIABLE = frozenset(
    {"and", "or", "when", "where", "if", "is", "for", "in", "the", "using", "by", "from", "to"}
)
TRIANGLE_NAME = re.compile(r"(?:[Tt]riangle|△|三角形) ?([A-Z]{3})|([A-Z]{3}) is a\b")
OPERATOR = "[-+±*×·÷/^_=<>≤≥≠√∫]"


@dataclass(frozen=True)
class Segment:
    text: str
    is_maths: bool


def split_segments(text: str) -> list[Segment]:
    """Split `text` so that each maths segment is one statement; separators are prose."""
    text = DELIMITED_AXIS_NAME.sub(r"\1", text)
    segments: list[Segment] = []
    position = 0
    for match in DELIMITED_MATHS.finditer(text):
        segments += split_run(text[position : match.start()], is_delimited=False)
        segments += split_run(next(filter(None, match.groups())), is_delimited=True)
        position = match.end()
    segments += split_run(text[position:], is_delimited=False)
    return list(merge_prose(segments))


def merge_prose(segments: list[Segment]) -> Iterator[Segment]:
    for is_maths, group in groupby(segments, key=lambda segment: segment.is_maths):
        if is_maths:
            yield from group
        else:
            yield Segment("".join(segment.text for segment in group), False)


def split_run(text: str, *, is_delimited: bool) -> Iterator[Segment]:
    for pattern, replacement in LATEX_LAYOUT:
        text = pattern.sub(replacement, text)
    for index, part in enumerate(LATEX_TEXT.split(text)):
        is_latex_text = index % 2 == 1
        flags = [False] * len(part) if is_latex_text else flag_maths(part, is_delimited)
        for is_maths, group in groupby(zip(part, flags, strict=True), key=lambda pair: pair[1]):
            yield Segment("".join(character for character, _ in group), is_maths)


def flag_maths(text: str, is_delimited: bool) -> list[bool]:
    """Return, for each character of `text`, whether it belongs to a statement."""
    flags: list[bool] = []
    for token in TOKEN.finditer(text):
        is_maths = token.lastgroup == "maths" or (
            token.lastgroup == "word" and (is_delimited or is_maths_word(token))
        )
        flags += [is_maths] * len(token[0])
    for compound in () if is_delimited else HYPHENATED_WORD.finditer(text):
        if any(is_prose_word(part) and len(part) > 2 for part in compound[0].split("-")):
            flags[compound.start() : compound.end()] = [False] * len(compound[0])
    # The braces in "cm^{2}" belong to the unit.
    flag_brackets(TOKEN.sub(lambda token: "a" * len(token["prose"] or "") or token[0], text), flags)
    flag_connectors(text, flags)
    return flags


def is_prose_word(word: str) -> bool:
    is_long = len(word) > MAX_JUXTAPOSED_LETTERS and not JUXTAPOSED_NAME.fullmatch(word)
    return is_long or is_known_word(word)


def is_maths_word(token: re.Match[str]) -> bool:
    """Decide from its neighbours whether a run of letters is variables or an English word."""
    word = token[0]
    before = token.string[max(token.start() - 4, 0) : token.start()]
    after = token.string[token.end() : token.end() + 12]
    follows_operator = (
        re.search(rf"{OPERATOR} ?[(\[{{|]*$|[\d)}}{{]$|(?:\^\d+|π) ?$", before) is not None
    )
    if word in ("a", "A", "I") and not follows_operator:
        next_word = re.match(r" ([A-Za-z]{2,}|\$?\d)", after)
        return next_word is None or next_word[1] in WORDS_AFTER_VARIABLE
    if re.fullmatch("[A-Z]{2,3}", word) and is_vertex_name(word, token.string):
        return True
    is_differential = re.fullmatch("d[r-z]", word) and re.search(r"∫|\\int", token.string)
    if len(word) == 1 or is_differential or MATHS_NAME.fullmatch(word):
        return True
    if is_prose_word(word):
        return len(word) == 2 and follows_operator and not re.search(r"\d $|%", before)
    # "Evaluate ab when a = 2 and b = 3"
    if set(word) <= {*"xyz", *re.findall(r"\b([A-Za-z]) ?=", token.string)}:
        return True
    return follows_operator or bool(re.match(rf"[)|]? ?(?!-){OPERATOR}|[-(\d]| - ", after))


def is_vertex_name(word: str, text: str) -> bool:
    """Return whether `word` names a side or an angle of a triangle that `text` names."""
    triangle = TRIANGLE_NAME.search(text)
    return triangle is not None and set(word) <= set(triangle[1] or triangle[2])


def flag_brackets(text: str, flags: list[bool]) -> None:
    """A bracket pair without prose inside is maths, with its commas; so is an unmatched bracket."""
    open_indices: list[int] = []
    for index, character in enumerate(text):
        if character in "([{":
            open_indices.append(index)
            flags[index] = True
        elif character in ")]}":
            start = open_indices.pop() if open_indices else index
            if any(text[inner].isalpha() and not flags[inner] for inner in range(start, index)):
                flags[start] = False
            else:
                flags[start : index + 1] = [True] * (index + 1 - start)


def flag_connectors(text: str, flags: list[bool]) -> None:
    """Attach primes and factorial signs to maths, and join maths across spaces and ratio colons."""
    for match in re.finditer(r"(?<=.)(?:(['!]+)|(?: : |:(?! )| +)(?=.))", text):
        if flags[match.start() - 1] and (match[1] or flags[match.end()]):
            flags[match.start() : match.end()] = [True] * len(match[0])
