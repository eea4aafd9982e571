from typing import Protocol

from stepwell.config import Settings


class LanguageModel(Protocol):
    async def close(self) -> None: ...


class ChatCompletionsModel:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def close(self) -> None: ...
