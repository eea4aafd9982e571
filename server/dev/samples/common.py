import json
from collections.abc import Callable
from typing import Any

from pydantic import BaseModel

from stepwell.locales import Locale
from stepwell.providers.language_model import CompletionRequest

SampleBuilders = dict[type[BaseModel], Callable[[CompletionRequest], BaseModel]]
"""Maps an output type to the function that builds its sample."""

SAMPLE_NOTICES = {
    Locale.EN: "This is a sample. No language model is connected, so it is not a real answer.",
    Locale.ZH_HANS: "这是示例内容。目前没有连接语言模型，所以它不是真正的回答。",
    Locale.ZH_HANT: "這是範例內容。目前沒有連接語言模型，所以它不是真正的回答。",
}


def parse_last_message(request: CompletionRequest) -> dict[str, Any]:
    """Return the fields that the feature passed to `build_data_message`."""
    fields: dict[str, Any] = json.loads(request.messages[-1].content)
    return fields
