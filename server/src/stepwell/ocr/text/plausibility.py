"""Lowers the confidence of text that a printed question is unlikely to contain."""

import re

from stepwell.ocr.characters import HAN, Character, join_text
from stepwell.ocr.text.patterns import LABEL, OPERATORS, RELATIONS

IMPLAUSIBLE_PATTERNS = (
    # A missed exponent: x2, 9P, 2”
    r"[a-z]\d|(?<!_)\d[A-Z](?![A-Za-z_])|[\d)][”“]|\d['\"]",
    # An exponent that is not one
    r"\^\(?[.,'\"=A-Z]|\^\([a-z]{3}",
    # A missing operand
    r"[+\-×÷/][+×÷/=<>≤≥)]|--|==|\(\)",
    rf"[({RELATIONS}][×÷/]|^[×÷/+]|[+\-×÷/^<>≤≥]$",
    # A numerator or denominator on a line of its own
    r"\A[\w()^+\-]{1,2}(?=\n)|(?<=\n)[a-z\d()^+\-]{1,2}$",
    # A missed or imagined radical
    rf"√|\bV\d|sqrt\([{HAN}?!.,:;]",
    # Notation that the layout does not model: a limit, an integral, a matrix
    r"\blim(?![bei])|[∫∑]|(?<![A-Za-z]{2})(?<!/)d[xt]\b(?!/)",
    r"[(\[][^()\[\]]*\n",
    # A speck or a broken glyph read as a symbol
    r"[#@&*~`\\{}∞]|[.,]{2}|\d\.\d+\.\d|^[.,:;'。、]|\w\.[a-z](?!\.)",
    rf"[{OPERATORS}][.,:;'\"]|(?<=[a-z)])[.'\"][\d{OPERATORS}]|(?<!\d)[°%]",
    rf"[{HAN}][^\w\s，。、：；？！（）《》「」“”…/][{HAN}]",
    # Modulus bars read as digits: 12y-51<5 for |2y-5|<5
    rf"(?<![\d.])1(?=\d*[a-z][+\-]\d+1[{RELATIONS}])",
    # A homoglyph: soLve, 1O
    r"[a-z]{2}[A-Z]|(?<!_)\d[lIOo](?![A-Za-z])",
)


def mark_implausible_text(characters: list[Character]) -> None:
    text = join_text(characters)
    indices = _find_unmatched_brackets(text)
    for pattern in IMPLAUSIBLE_PATTERNS:
        for match in re.finditer(pattern, text, re.MULTILINE):
            indices += range(*match.span())
    for index in indices:
        characters[index].mark_doubtful()


def _find_unmatched_brackets(text: str) -> list[int]:
    unlabelled = re.sub(f"^{LABEL}", lambda match: " " * len(match[0]), text, flags=re.MULTILINE)
    opening: list[int] = []
    unmatched = []
    for index, symbol in enumerate(unlabelled):
        if symbol in "([（":
            opening.append(index)
        elif symbol in ")]）" and opening:
            opening.pop()
        elif symbol in ")]）" or (symbol == "|" and text.count("|") % 2):
            unmatched.append(index)
    return unmatched + opening
