"""JSON Schemas of an output type: one constrains decoding, and one is shown in the prompt."""

from functools import cache
from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

# llama.cpp and vLLM reject or ignore other keywords, such as `pattern` and a large `maxLength`.
STRUCTURAL_KEYWORDS = frozenset(
    {
        "$defs",
        "$ref",
        "additionalProperties",
        "anyOf",
        "const",
        "enum",
        "items",
        "maxItems",
        "minItems",
        "oneOf",
        "prefixItems",
        "properties",
        "required",
        "type",
    }
)
DESCRIPTIVE_KEYWORDS = frozenset({"description", "maxLength", "maximum", "minimum"})


@cache
def build_minimal_schema(output_type: type[BaseModel]) -> JsonSchema:
    return filter_keywords(output_type.model_json_schema(), STRUCTURAL_KEYWORDS)


@cache
def build_described_schema(output_type: type[BaseModel]) -> JsonSchema:
    keywords = STRUCTURAL_KEYWORDS | DESCRIPTIVE_KEYWORDS
    return filter_keywords(output_type.model_json_schema(), keywords)


def filter_keywords(schema: JsonSchema, keywords: frozenset[str]) -> JsonSchema:
    result = {keyword: value for keyword, value in schema.items() if keyword in keywords}
    for keyword, value in result.items():
        if keyword in ("$defs", "properties"):
            result[keyword] = {name: filter_keywords(value[name], keywords) for name in value}
        elif keyword in ("anyOf", "oneOf", "prefixItems"):
            result[keyword] = [filter_keywords(child, keywords) for child in value]
        elif keyword in ("items", "additionalProperties") and isinstance(value, dict):
            result[keyword] = filter_keywords(value, keywords)
    return result
