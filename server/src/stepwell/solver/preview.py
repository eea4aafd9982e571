"""Rich text of a question as the solver reads it."""

import re

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.printing import format_latex
from stepwell.solver.reading.ambiguities import reject_ambiguous_text
from stepwell.solver.reading.labels import QUESTION_NUMBER, remove_part_label
from stepwell.solver.reading.normalization import (
    SUBSCRIPTS,
    SUPERSCRIPTS,
    normalize_spacing,
    normalize_text,
)
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.reading.segments import split_segments
from stepwell.solver.reading.separators import (
    insert_missing_separators,
    remove_thousands_separators,
)

MARKDOWN_SYNTAX = re.compile(
    r"[\\`*_\[\]<>$#|~&]|^[-+=]|(?<=^\d)[.)](?= )|(?<=^\d\d)[.)](?= )", re.M
)
CHINESE_CHARACTER = re.compile(r"[\u4e00-\u9fff]")
FULL_WIDTH_PUNCTUATION = str.maketrans(",:;?!", "，：；？！")
# Maths that reads better as typed: "20%", "9.8 m/s²", "vitamin C", "H₂O", "9:15" and "1914-1918".
PLAIN_TEXT = re.compile(
    r"[\d.]+(?:%|°[CF]| [A-Za-z](?:/[a-z]+)?(?:\^\{?-?\d\}?)?)?|[A-Z]|(1\d|20)\d\d-(1\d|20)\d\d"
    r"|.*[A-Z][a-z]?_\{.*|[0-2]?\d:[0-5]\d"
)
MATHS_LINE = re.compile(r"^ ?\$([^$\n]+)\$[ .。]*$", re.MULTILINE)
SCRIPT_CHARACTERS = {
    "^": str.maketrans("0123456789+-", SUPERSCRIPTS[:12]),
    "_": str.maketrans("0123456789", SUBSCRIPTS[:10]),
}


def format_preview(text: str) -> str:
    normalized = normalize_text(text)
    label = match[0] if (match := QUESTION_NUMBER.match(normalized)) else ""
    body = remove_part_label(insert_missing_separators(normalized.removeprefix(label)))
    try:
        segments = split_segments(remove_thousands_separators(body))
    except UnsupportedQuestionError:
        segments = []
    formulas = [format_maths(segment.text) if segment.is_maths else None for segment in segments]
    if not any(formulas):
        return escape_markdown("\n".join(map(normalize_spacing, text.splitlines())).strip())
    is_chinese = CHINESE_CHARACTER.search(normalized) is not None
    rich_text = format_prose(label, is_chinese) + "".join(
        formula or format_prose(segment.text, is_chinese and not segment.is_maths)
        for segment, formula in zip(segments, formulas, strict=True)
    )
    return MATHS_LINE.sub(r"$$\1$$", re.sub(r"(?<!\\)\$\$", "$ $", rich_text)).strip()


def format_maths(source: str) -> str | None:
    if PLAIN_TEXT.fullmatch(source):
        return None
    statement = source.rstrip("=_ ")
    try:
        reject_ambiguous_text(statement)
        latex = format_latex(parse_statement(statement))
    except UnsupportedQuestionError:
        return None
    return f"${latex}${escape_markdown(source.removeprefix(statement))}"


def format_prose(text: str, is_chinese: bool) -> str:
    """Undo the parts of normalisation that suit only maths."""
    if is_chinese:
        text = text.translate(FULL_WIDTH_PUNCTUATION)
    elif text in (",", ";"):
        text += " "
    return escape_markdown(
        re.sub(
            r"([\^_])\{([-+\d]+)\}", lambda run: run[2].translate(SCRIPT_CHARACTERS[run[1]]), text
        )
    )


def escape_markdown(text: str) -> str:
    return MARKDOWN_SYNTAX.sub(r"\\\g<0>", text)
