from dev.samples.common import SAMPLE_NOTICES, SampleBuilders
from stepwell.providers.language_model import CompletionRequest
from stepwell.tutor.model_prompt import ModelReply


def build_sample_reply(request: CompletionRequest) -> ModelReply:
    return ModelReply(text=SAMPLE_NOTICES[request.locale], uncertain=True)


SAMPLE_BUILDERS: SampleBuilders = {ModelReply: build_sample_reply}
