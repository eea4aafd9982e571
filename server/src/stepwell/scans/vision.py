"""A second reading of a low-confidence crop by the vision model."""

from difflib import SequenceMatcher
from typing import Annotated

from pydantic import Field, StringConstraints

from stepwell.generation.prompts import build_data_message
from stepwell.generation.service import generate_output
from stepwell.locales import Locale
from stepwell.ocr.reading import LOW_CONFIDENCE_THRESHOLD, QuestionReading, Reading, Span
from stepwell.providers.language_model import LanguageModel
from stepwell.schemas import ApiModel
from stepwell.solver.limits import MAX_QUESTION_LENGTH

MAX_QUESTION_COUNT = 20

SYSTEM_PROMPT = """\
Transcribe the homework in the image exactly, in its own language. Do not solve or correct it.
Write maths as it is typed: x^2, 2^(x+1), (x+1)/3, sqrt(2), ≤, ≥, ×, ÷, one equation a line.
Keep question numbers. Omit lines that the image's edge cuts off."""


class Transcription(ApiModel):
    questions: Annotated[
        list[
            Annotated[
                str,
                StringConstraints(
                    strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH
                ),
            ]
        ],
        Field(
            max_length=MAX_QUESTION_COUNT,
            description="One item per question; empty if the image has no text.",
        ),
    ]


async def reread_image(
    model: LanguageModel, jpeg_image: bytes, ocr_reading: Reading, locale: Locale
) -> Reading:
    # The model is not shown the OCR text, so that agreement between the two is evidence.
    transcription = await generate_output(
        model,
        Transcription,
        system_prompt=SYSTEM_PROMPT,
        messages=[build_data_message(image="attached")],
        locale=locale,
        jpeg_image=jpeg_image,
    )
    return merge_readings(ocr_reading, transcription.questions)


def merge_readings(ocr_reading: Reading, question_texts: list[str]) -> Reading:
    """Return the model's text, which is confident only if OCR read the same characters."""
    if not question_texts:
        return ocr_reading
    text = "\n".join(question_texts)
    is_confirmed = remove_whitespace(text) == remove_whitespace(ocr_reading.text)
    confidence = LOW_CONFIDENCE_THRESHOLD if is_confirmed else ocr_reading.confidence
    questions = tuple(
        QuestionReading(item, confidence, find_differing_spans(item, ocr_reading.text))
        for item in question_texts
    )
    return Reading(text, confidence, find_differing_spans(text, ocr_reading.text), questions)


def find_differing_spans(text: str, ocr_text: str) -> tuple[Span, ...]:
    return tuple(
        Span(start, end)
        for tag, start, end, _, _ in SequenceMatcher(a=text, b=ocr_text).get_opcodes()
        if tag != "equal" and text[start:end].strip()
    )


def remove_whitespace(text: str) -> str:
    return "".join(text.split())
