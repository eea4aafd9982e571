"""Runs the text stages that follow the notation of each line."""

from itertools import groupby

from stepwell.ocr.characters import Character, build_characters, join_text
from stepwell.ocr.reading import LOW_CONFIDENCE_THRESHOLD, QuestionReading, Reading, Span
from stepwell.ocr.text.lines import Line, join_lines, sort_by_column
from stepwell.ocr.text.plausibility import mark_implausible_text
from stepwell.ocr.text.punctuation import widen_punctuation
from stepwell.ocr.text.questions import add_shared_instruction, split_questions


def assemble_reading(lines: list[Line], max_confidence: float) -> Reading:
    worksheet = split_questions(sort_by_column(lines))
    questions = list(map(_write_block, worksheet.questions))
    blocks = [_write_block(worksheet.preamble), *questions] if worksheet.preamble else questions
    characters = [item for block in blocks for item in (*build_characters("\n"), *block)][1:]
    whole = _summarise_characters(characters, max_confidence)
    return Reading(
        whole.text,
        whole.confidence,
        whole.low_confidence_spans,
        questions=tuple(
            _summarise_characters(add_shared_instruction(item, worksheet.preamble), max_confidence)
            for item in questions
        ),
    )


def _write_block(lines: list[Line]) -> list[Character]:
    characters = widen_punctuation(join_lines(lines))
    mark_implausible_text(characters)
    return characters


def _summarise_characters(characters: list[Character], max_confidence: float) -> QuestionReading:
    """One wrong character changes the question, so its confidence is the minimum, not the mean."""
    spans = []
    start = 0
    for is_low, group in groupby(item.confidence < LOW_CONFIDENCE_THRESHOLD for item in characters):
        end = start + len(list(group))
        if is_low:
            spans.append(Span(start, end))
        start = end
    confidence = min(max_confidence, *(character.confidence for character in characters))
    return QuestionReading(join_text(characters), confidence, tuple(spans))
