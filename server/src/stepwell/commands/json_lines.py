"""Standard input and output of the commands that map one JSON line to one JSON line."""

import io
import json
import sys
from collections.abc import Callable
from typing import TypeVar

from pydantic import ValidationError

from stepwell.schemas import ApiModel, describe_validation_errors

InputT = TypeVar("InputT", bound=ApiModel)


def map_json_lines(input_type: type[InputT], handle_input: Callable[[InputT], ApiModel]) -> None:
    """Print `handle_input` of each non-blank line; an invalid line prints `{"error": …}`."""
    lines = io.TextIOWrapper(sys.stdin.buffer, encoding="utf-8-sig", errors="replace")
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            line_input = input_type.model_validate_json(line)
        except ValidationError as error:
            output = {"error": f"line {line_number}: {describe_validation_errors(error.errors())}"}
        else:
            output = handle_input(line_input).model_dump(mode="json")
        print(json.dumps(output, ensure_ascii=False), flush=True)
