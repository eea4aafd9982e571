"""Removes the labels and layout of a worksheet, which could be misread as maths."""

import re

BRACKETED_LABEL = r"\((?:\d{1,2}|[a-h]|[ivx]{2,4}|i)\)"
# "(2) (3)" and "(a) - 1" are maths, so a label must precede a word or the start of an expression.
PART_LABEL = (
    rf"{BRACKETED_LABEL}"
    r"(?:\s+(?=[\w$\\√|]|-\S|\((?!-?[\d.]+\)|[^()]*\)\W*$))"
    r"|(?=\d(?![\d.]*$)|[a-z]{5}|[\u4e00-\u9fff]))"
)
QUESTION_NUMBER = re.compile(
    rf"^(?:{PART_LABEL}|"
    r"""
        (?:question|problem|exercise|ex\.?|no\.|\#)\s*\d+[a-z]?\s*[.):]?\s
        | q\.?\s?\d+[a-z]?(?:\s*[.):]|\s(?!\s*[-+=*/]))
        | 第\s*\w{1,3}\s*[题題][.:、]?
        | \d{1,3}(?:\s?[a-z])?\) | \d{1,3}\s?\([a-h]\)\s(?=\w)
        | \d{1,3}\.(?:\s|(?=[a-z]{3}|[\u4e00-\u9fff]))
        | [\d一二三四五六七八九十]{1,3}、(?![^\u4e00-\u9fff]*、)
        | [a-h][.)]\s
    )\s*(?=\S)""",
    re.IGNORECASE | re.VERBOSE,
)
LABEL_AFTER_INSTRUCTION = re.compile(
    rf"^([^\d=(]*(?:[A-Za-z]{{5}}\.?\s|[:\u4e00-\u9fff。]\s?)){PART_LABEL}(?![a-z]{{2,}}\s[^-+=])"
)
TRAILING_MARK_COUNT = re.compile(r"(?<=[\w)}$.])\s\[\d{1,2}\]$")
MARK_ALLOCATION = re.compile(
    r"[(\[]\s*(?:total:?\s*|本题|本題|共)?\d+\s*(?:marks?|points?|pts?|分)\s*[)\]]", re.IGNORECASE
)
ANSWER_BLANK = re.compile(r"= ?(?:\?|_+|\.{2,}|\( *\)|□)?(?=\$*[ .。?]*$)")
ITEM_COUNT = re.compile(r"(?<=[a-z] )\d+ (?=(?:[a-z]+ )?(?:values|numbers|fractions|results) ?:)")
POINT_NAME = re.compile(r"(?<![A-Za-z\d])[A-Z] ?(?=(?:\\left)?\([^(),]+,[^(),]+\))")
SYSTEM_BRACES = re.compile(
    r"(?<![^\s:$\u4e00-\u9fff])\\?\{((?:[^{}=]|\{[^{}]*\})+=(?:[^{}]|\{[^{}]*\})*?)(?:\\?\}|$)"
)
EQUATION_LABEL = re.compile(
    r"(=[^=\n]*?[\w)}$])(?: ?|[ .]{2,}| ?-{2,} ?)[(\[]([1-4])[)\]](?=[ .]*(?:$|[,;]|and\b))",
    re.MULTILINE,
)


def remove_labels(text: str) -> str:
    """`text` must be normalised."""
    text = remove_point_names(text)
    for pattern in (MARK_ALLOCATION, ITEM_COUNT, ANSWER_BLANK):
        text = pattern.sub(" ", text).strip()
    # A part label can follow the question number, as in "3. (a)".
    text = QUESTION_NUMBER.sub("", QUESTION_NUMBER.sub("", text))
    text = remove_part_label(text)
    return TRAILING_MARK_COUNT.sub("", remove_equation_labels(SYSTEM_BRACES.sub(r"\1", text)))


def remove_part_label(text: str) -> str:
    """Simplify (a) 3x + 5x  ->  Simplify 3x + 5x"""
    return LABEL_AFTER_INSTRUCTION.sub(r"\1", text)


def remove_point_names(text: str) -> str:
    """Remove A and B from "A(1, 2), B(3, 4)", and with them the name AB of their segment."""
    names = "".join(POINT_NAME.findall(text)).replace(" ", "")
    if len(names) == 2:
        text = re.sub(rf"(?<![A-Za-z\d])(\$?)(?:{names}|{names[::-1]})\1(?![A-Za-z])", " ", text)
    return POINT_NAME.sub(" ", text)


def remove_equation_labels(text: str) -> str:
    """Only labels that count up from (1) are removed: a lone "5 (2)" may be a product."""
    numbers = "".join(match[2] for match in EQUATION_LABEL.finditer(text))
    return EQUATION_LABEL.sub(r"\1", text) if numbers in ("12", "123", "1234") else text
