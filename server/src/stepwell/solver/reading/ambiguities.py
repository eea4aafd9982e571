"""Text that parses, but whose literal reading is often not what the student means."""

import re

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.reading.labels import BRACKETED_LABEL
from stepwell.solver.reading.segments import NAME_PATTERN

STATEMENT_START = r"(?:^|(?<=[\n,;:.。、\u4e00-\u9fff])|(?<=[\w,;:.。)}$] ))"
POWER_OF_TEN = r"\d\.\d+ ?[×x*] ?10"
MONOMIAL = r"\d*[a-z](?:\^\{?\d\}?)?"

AMBIGUOUS_TEXTS = {
    cause: re.compile(pattern, re.DOTALL)
    for cause, pattern in {
        "omitted digits or items, as in 0.333...": r"[\d,、]\$? ?[.。]{2,}(?! ?[(\[]\d[)\]])",
        "recurring digits, as in 0.1(6)": r"^(?=.*(?:fraction|分[数數])).*\.\d+\(\d+\)",
        "decimal commas, as in 1,5, 2,5": r"\d,\d{1,2}, \d+,\d{1,2}(?!\d)",
        "label of a further part, as in 3 + 5 (b) 2x": (
            rf"{STATEMENT_START}{BRACKETED_LABEL} ?[A-Za-z√]"
            rf"|(?<![_^]){BRACKETED_LABEL} ?\d(?![\d.$]*$)"
        ),
        "label or operand, as in (2)(x + 1) and (1)-3": (
            rf"{STATEMENT_START}\([\da-h]\) ?(?:-\S|(?!(?:\(-?[\d.]+\))+\.?$)\((?![\d.]+\)))"
        ),
        "fraction without brackets, as in x^2-9/x+3": (
            rf"{MONOMIAL} ?[-+] ?\d+[a-z]? ?/ ?{MONOMIAL}[-+]\w|\w[-+]\w+ / [\w(]|[\w)] / \w+[-+]\w"
        ),
        "coefficient or denominator, as in 1/2x + 1/x": (
            r"^(?=.*(?<![\w^])\d+/\d+[a-z]).*/\(?(?!d[a-z])[a-z]"
        ),
        "fractional exponent without brackets, as in 27^2/3": r"\d\^-?\d/\d(?![\d^])",
        "named letter or factor, as in find x x^2 = 9": (
            r"(?i:\b(?:for|find|wrt|to) |求 ?)[a-ei-z] (?:-\S|\(|[a-z](?![a-z]))"
        ),
        "second statement or factor, as in x=3 x+1": (
            r"(?:^|[,:] ?|[a-z]{2} )([a-z]) ?= ?-?[\d.]+ \1(?![a-z])"
            r"|^(?=[^=]*=.*\d ([xyz])$)[^=]*\d\2"
        ),
        "limits without an underscore, as in ∫1^2 x dx": r"∫ ?-?\d+\^[\d{]",
        "lost superscript, as in 3.2 × 10-4": (
            rf"{POWER_OF_TEN}-\d\d?(?![\d.])"
            rf"|^(?=.*(?:ordinary|form|notation|科[学學])).*{POWER_OF_TEN}[1-9]"
        ),
        "differential without an integral sign": r"^(?!.*(?:∫|\\int)).*(?:[\w)}]|\\,) ?dx\b(?! ?/)",
        "dash or minus sign, as in Solve - 2x = 4": r"(?:^|:|(?<![\\\w])[A-Za-z]{5,}) ?- ",
        "operand or start of the expression, as in multiply by 2 x + 3": (
            r"(?i:multiply by|divide by|subtract from|add to) (?![A-Za-z]{2})"
        ),
        "space that separates two expressions, as in x+3 x+2": (
            rf"^(?!.*[=<>≤≥$\\]).*\w[-+][^\s^]*[\w)] (?!{NAME_PATTERN})\w\S*[-+]\w"
        ),
        "pronoun as an operand, as in 1/2 of it": (
            r"[\d%]\$? of (?:it|this|that|these|them|each|both)(?: and\b|[.,;?]|$)"
        ),
        "range or two terms, as in sum 1 to 100": r"(?i:\bsum) \S+ to ",
        "reference or amount, as in 3 and 5 for question 4": (
            r"(?i:question|exercise|problem|method) \d+(?: [\w(]|[,.?]?(?:$|\s[A-Z]))"
        ),
        "statement to verify or to solve": r"^(?i:verify|check)\b",
        "unit or variable, as in 12 V / 4 A": r"^(?!.*=).*\d ?(?:[JNV]|m/s)\b",
        "E notation or the constant e, as in 1e-3": r"^(?!.*=).*\d[eE]-\d+(?![\w^])",
        "base or factor, as in log3x": r"log\d+[a-z]",
        "letter or multiplication sign, as in 2x(3 + 4)": r"\d[xX]\([-+\d. ]+\)",
    }.items()
}


def reject_ambiguous_text(text: str) -> None:
    """`text` must be normalised, and without its question number and first part label."""
    for cause, pattern in AMBIGUOUS_TEXTS.items():
        if pattern.search(text):
            raise UnsupportedQuestionError(f"Ambiguous notation: {cause}")
