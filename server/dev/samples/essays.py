import re

from dev.samples.common import SAMPLE_NOTICES, SampleBuilders, parse_last_message
from stepwell.essays.model_prompt import ModelClassification, ModelFeedback, ModelSections
from stepwell.essays.schemas import EssaySection, FeedbackCategory, FeedbackComment
from stepwell.locales import Locale
from stepwell.moderation.intents import Intent
from stepwell.providers.language_model import CompletionRequest

SENTENCE = re.compile(r"[^.!?。！？\n]+")
SAMPLE_HEADINGS = {Locale.EN: "Sample", Locale.ZH_HANS: "示例", Locale.ZH_HANT: "範例"}
SAMPLE_POINTS_BY_HEADING = {
    Locale.EN: {
        "Find your angle": ["Underline the key words in the task", "What do you think, and why?"],
        "Gather evidence": ["One fact or example for each reason", "The best opposing argument"],
    },
    Locale.ZH_HANS: {
        "确定立意": ["圈出题目中的关键词", "你的看法是什么？为什么？"],
        "收集素材": ["为每个理由找一个事实或例子", "想一想最有力的反对意见"],
    },
    Locale.ZH_HANT: {
        "確定主旨": ["圈出題目中的關鍵字", "你的看法是什麼？為什麼？"],
        "蒐集材料": ["為每個理由找一個事實或例子", "想一想最有力的反對意見"],
    },
}


def build_sample_classification(_request: CompletionRequest) -> ModelClassification:
    return ModelClassification(intent=Intent.COACHING)


def build_sample_sections(request: CompletionRequest) -> ModelSections:
    points_by_heading = {
        SAMPLE_HEADINGS[request.locale]: [SAMPLE_NOTICES[request.locale]],
        **SAMPLE_POINTS_BY_HEADING[request.locale],
    }
    sections = [
        EssaySection(heading=heading, points=points)
        for heading, points in points_by_heading.items()
    ]
    return ModelSections(sections=sections, uncertain=True)


def build_sample_feedback(request: CompletionRequest) -> ModelFeedback:
    sentences = SENTENCE.findall(parse_last_message(request)["draft"])
    comments = [
        FeedbackComment(
            category=category,
            heading=SAMPLE_HEADINGS[request.locale],
            quote=sentence,
            advice=SAMPLE_NOTICES[request.locale],
        )
        for category, sentence in zip(FeedbackCategory, sentences, strict=False)
    ]
    return ModelFeedback(comments=comments, uncertain=True)


SAMPLE_BUILDERS: SampleBuilders = {
    ModelClassification: build_sample_classification,
    ModelSections: build_sample_sections,
    ModelFeedback: build_sample_feedback,
}
