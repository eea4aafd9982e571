from dev.samples.common import SAMPLE_NOTICES, SampleBuilders
from stepwell.providers.language_model import CompletionRequest
from stepwell.scans.vision import Transcription


def build_transcription(request: CompletionRequest) -> Transcription:
    return Transcription(questions=[SAMPLE_NOTICES[request.locale]])


SAMPLE_BUILDERS: SampleBuilders = {Transcription: build_transcription}
