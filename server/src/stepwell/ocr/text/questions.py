"""Splits the lines of a worksheet into its numbered questions."""

import re
from dataclasses import dataclass
from itertools import pairwise

from stepwell.ocr.characters import Character, build_characters, join_text
from stepwell.ocr.text.lines import LINE_LABEL, Line, ends_mid_sentence, join_lines
from stepwell.ocr.text.patterns import LABEL, NUMBER_LABEL, PART_LABEL

INSTRUCTION = (
    r"(?i:solve|simplify|expand|factori[sz]e|factor|evaluate|calculate|work out|differentiate"
    r"|integrate|rationali[sz]e|解|计算|計算|化简|化簡|展开|展開|因式分解)[^\d?]*|[^\d?]*:"
)


@dataclass(frozen=True)
class Worksheet:
    """`preamble` is the text above the first question."""

    preamble: list[Line]
    questions: list[list[Line]]


def split_questions(lines: list[Line]) -> Worksheet:
    starts = _find_numbered_starts(lines)
    if len(starts) < 2:
        starts = _find_independent_part_starts(lines)
    if len(starts) < 2:
        return Worksheet([], [lines])
    questions = [lines[start:end] for start, end in pairwise([*starts, len(lines)])]
    has_columns = any(first.row_index > second.row_index for first, second in pairwise(lines))
    if has_columns:
        questions.sort(key=lambda question: _get_label(question[0].text).rjust(12))
    return Worksheet(lines[: starts[0]], questions)


def add_shared_instruction(question: list[Character], preamble: list[Line]) -> list[Character]:
    """Copy an instruction such as "Factorise:" from above the questions to after the label."""
    if not preamble or not _is_instruction(preamble[-1].text):
        return question
    instruction = preamble[-1].characters[len(_get_label(preamble[-1].text)) :]
    label_length = len(_get_label(join_text(question)))
    return question[:label_length] + instruction + build_characters(" ") + question[label_length:]


def _find_numbered_starts(lines: list[Line]) -> list[int]:
    numbers = {
        index: int(re.findall(r"\d+", line.text)[0])
        for index, line in enumerate(lines)
        if re.match(rf"{NUMBER_LABEL}(?!(?<=\.)\d)", line.text)
    }
    # A sentence can wrap just before "72. What is", so there a number must be in sequence.
    return [
        index
        for index, number in numbers.items()
        if index == 0
        or not ends_mid_sentence(lines[index - 1])
        or {number - 1, number + 1} & set(numbers.values())
    ]


def _find_independent_part_starts(lines: list[Line]) -> list[int]:
    """Parts (a) and (b) are separate questions unless they share a stem that gives facts."""
    starts = [
        index
        for index, line in enumerate(lines)
        if re.match(PART_LABEL, line.text) and re.match(LINE_LABEL, line.text)
    ]
    if not starts or starts[0] == 0:
        return starts
    return starts if _is_instruction(join_text(join_lines(lines[: starts[0]]))) else []


def _is_instruction(text: str) -> bool:
    return bool(re.fullmatch(INSTRUCTION, text.removeprefix(_get_label(text))))


def _get_label(text: str) -> str:
    match = re.match(f"{LABEL} ?", text)
    return match[0] if match else ""
