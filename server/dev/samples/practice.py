from random import Random

from dev.samples.common import SampleBuilders, parse_last_message
from stepwell.bank.schemas import AnswerType
from stepwell.locales import Locale
from stepwell.practice.generation import (
    REQUESTED_ITEM_COUNT,
    GeneratedItem,
    GeneratedPracticeStep,
    GeneratedSet,
)
from stepwell.providers.language_model import CompletionRequest
from stepwell.solver.api import solve_question

INSTRUCTIONS = {
    Locale.EN: "Sample question (no language model is connected). Find $x$.",
    Locale.ZH_HANS: "示例题（目前没有连接语言模型）。求 $x$。",
    Locale.ZH_HANT: "範例題（目前沒有連接語言模型）。求 $x$。",
}


def build_sample_set(request: CompletionRequest) -> GeneratedSet:
    """Return linear equations, whatever the topic."""
    random = Random(parse_last_message(request)["seed"])
    roots = random.sample(range(3, 13), REQUESTED_ITEM_COUNT)
    return GeneratedSet(
        items=[build_sample_item(random.randint(2, 6), root, request.locale) for root in roots]
    )


def build_sample_item(coefficient: int, root: int, locale: Locale) -> GeneratedItem:
    equation = f"{coefficient}x - 2 = {coefficient * root - 2}"
    steps = solve_question(equation, locale).steps
    return GeneratedItem(
        prompt=f"{INSTRUCTIONS[locale]}\n\n$${equation}$$",
        answer_type=AnswerType.NUMBER,
        steps=[GeneratedPracticeStep.model_validate(step) for step in steps],
        answer_key=str(root),
    )


SAMPLE_BUILDERS: SampleBuilders = {GeneratedSet: build_sample_set}
