"""Rich text of a question as the solver reads it."""

import re

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.printing import format_latex
from stepwell.solver.reading.normalization import QUESTION_NUMBER, normalize_text
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.reading.segments import Segment, split_segments
from stepwell.solver.reading.separators import remove_thousands_separators

MARKDOWN_SYNTAX = re.compile(
    r"[\\`*_\[\]<>$#|~&]|^[-+=]|(?<=^\d)[.)](?= )|(?<=^\d\d)[.)](?= )", re.M
)
CHINESE_CHARACTER = re.compile(r"[\u4e00-\u9fff]")
FULL_WIDTH_PUNCTUATION = str.maketrans(",:;?!", "，：；？！")
PLAIN_NUMBER = re.compile(r"[\d.]+%?")
MATHS_LINE = re.compile(r"^ ?\$([^$\n]+)\$[ .。]*$", re.MULTILINE)


def format_preview(text: str) -> str:
    text = normalize_text(text)
    label = match[0] if (match := QUESTION_NUMBER.match(text)) else ""
    try:
        segments = split_segments(remove_thousands_separators(text.removeprefix(label)))
    except UnsupportedQuestionError:
        return escape_markdown(text)
    rich_text = escape_markdown(label) + "".join(map(format_segment, segments))
    return MATHS_LINE.sub(r"$$\1$$", re.sub(r"(?<!\\)\$\$", "$ $", rich_text)).strip()


def format_segment(segment: Segment) -> str:
    if not segment.is_maths or PLAIN_NUMBER.fullmatch(segment.text):
        return escape_markdown(segment.text)
    statement = segment.text.rstrip("=_ ")
    try:
        latex = format_latex(parse_statement(statement))
    except UnsupportedQuestionError:
        return escape_markdown(segment.text)
    return f"${latex}${escape_markdown(segment.text.removeprefix(statement))}"


def escape_markdown(text: str) -> str:
    # Normalisation narrowed the punctuation of Chinese prose along with that of the maths.
    if CHINESE_CHARACTER.search(text):
        text = text.translate(FULL_WIDTH_PUNCTUATION)
    return MARKDOWN_SYNTAX.sub(r"\\\g<0>", text)
