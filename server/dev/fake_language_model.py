import asyncio

from dev.samples import essays, practice, scans, solutions, tutor
from dev.samples.common import SampleBuilders
from stepwell.providers.language_model import CompletionRequest, ModelError

FAILURE_MARKER = "[fail]"
TRANSIENT_FAILURE_MARKER = "[fail once]"
DELAY_MARKER = "[slow]"
DELAY_SECONDS = 4

SAMPLE_BUILDERS: SampleBuilders = {
    **essays.SAMPLE_BUILDERS,
    **practice.SAMPLE_BUILDERS,
    **scans.SAMPLE_BUILDERS,
    **solutions.SAMPLE_BUILDERS,
    **tutor.SAMPLE_BUILDERS,
}


class FakeLanguageModel:
    """Replies with samples. A marker in the student's text causes a delay or a failure."""

    def __init__(self, vision_model_name: str | None = None) -> None:
        self.model_name = "sample"
        self.vision_model_name = vision_model_name
        self._failed_messages: set[str] = set()

    async def complete_chat(self, request: CompletionRequest) -> str:
        message = request.messages[-1].content
        if DELAY_MARKER in message:
            await asyncio.sleep(DELAY_SECONDS)
        is_first_attempt = message not in self._failed_messages
        if FAILURE_MARKER in message or (TRANSIENT_FAILURE_MARKER in message and is_first_attempt):
            self._failed_messages.add(message)
            raise ModelError("The message contains a failure marker")
        self._failed_messages.discard(message)
        return SAMPLE_BUILDERS[request.output_type](request).model_dump_json(by_alias=True)

    async def close(self) -> None: ...
