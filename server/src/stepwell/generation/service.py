import asyncio
import re
from collections.abc import Callable, Collection, Sequence
from typing import TypeVar

import structlog
from opencc import OpenCC
from pydantic import BaseModel, JsonValue
from pydantic_core import from_json

from stepwell.generation.latex_repair import (
    double_invalid_escapes,
    repair_formula,
    repair_rich_text,
)
from stepwell.generation.output_schema import build_minimal_schema
from stepwell.generation.prompts import build_system_prompt
from stepwell.locales import Locale
from stepwell.providers.language_model import (
    ChatMessage,
    CompletionRequest,
    LanguageModel,
    ModelError,
    ModelTimeoutError,
)
from stepwell.schemas import remove_null_characters

MODEL_TIMEOUT_SECONDS: float = 40
# Output fields with these names contain maths without dollar delimiters.
FORMULA_KEYS = frozenset({"formula", "formulas", "equation", "equations"})
REASONING_END_TAG = "</think>"
# The quotation mark distinguishes a JSON object from a LaTeX group.
OBJECT_START = re.compile(r'\{\s*"')
# s2twp would also substitute computing terms, such as 函式 for the mathematical 函數.
TRADITIONAL_CONVERTER = OpenCC("s2tw")

OutputT = TypeVar("OutputT", bound=BaseModel)

logger = structlog.get_logger()


async def generate_output(
    model: LanguageModel,
    output_type: type[OutputT],
    *,
    system_prompt: str,
    messages: Sequence[ChatMessage],
    locale: Locale,
    jpeg_image: bytes | None = None,
    verbatim_keys: Collection[str] = (),
) -> OutputT:
    """Return validated output in `locale`, or raise ModelError (502) or ModelTimeoutError (504).

    `system_prompt` must contain no student's text: pass that through `build_data_message`.
    `jpeg_image` is ignored without a vision model. Values under the JSON keys in `verbatim_keys`,
    such as quotations, are neither repaired nor converted.
    """
    request = CompletionRequest(
        system_prompt=build_system_prompt(system_prompt, output_type, locale),
        messages=messages,
        output_type=output_type,
        output_schema=build_minimal_schema(output_type),
        locale=locale,
        jpeg_image=jpeg_image if model.vision_model_name else None,
    )
    try:
        reply = await complete_before_deadline(model, request)
        return parse_reply(reply, output_type, locale, verbatim_keys)
    except ModelError as error:
        logger.warning("model_call_failed", output_type=output_type.__name__, reason=str(error))
        raise


async def complete_before_deadline(model: LanguageModel, request: CompletionRequest) -> str:
    try:
        async with asyncio.timeout(MODEL_TIMEOUT_SECONDS):
            return await model.complete_chat(request)
    except TimeoutError as error:
        message = f"Model did not reply: timeout_seconds={MODEL_TIMEOUT_SECONDS}"
        raise ModelTimeoutError(message) from error


def parse_reply(
    reply: str, output_type: type[OutputT], locale: Locale, verbatim_keys: Collection[str]
) -> OutputT:
    def normalize_string(text: str, key: str) -> str:
        text = remove_null_characters(text)
        if key in verbatim_keys:
            return text
        text = repair_formula(text) if key in FORMULA_KEYS else repair_rich_text(text)
        return TRADITIONAL_CONVERTER.convert(text) if locale is Locale.ZH_HANT else text

    try:
        value = from_json(double_invalid_escapes(extract_json_text(reply)), allow_inf_nan=False)
        return output_type.model_validate(map_strings(value, normalize_string))
    except ValueError as error:
        raise ModelError(f"Model reply is not a valid {output_type.__name__}") from error


def extract_json_text(reply: str) -> str:
    """A server that ignores `response_format` lets the model add reasoning, prose or a fence."""
    start = OBJECT_START.search(reply, reply.rfind(REASONING_END_TAG) + 1)
    text = reply[start.start() :].partition("\n```")[0] if start else ""
    return text[: text.rfind("}") + 1]


def map_strings(value: JsonValue, transform: Callable[[str, str], str], key: str = "") -> JsonValue:
    """Apply `transform` to each string in `value` and the nearest object key above it."""
    if isinstance(value, str):
        return transform(value, key)
    if isinstance(value, list):
        return [map_strings(item, transform, key) for item in value]
    if isinstance(value, dict):
        return {name: map_strings(item, transform, name) for name, item in value.items()}
    return value
