"""What the language model is given and asked for when it answers a tutor message."""

from typing import Annotated

from pydantic import Field, field_validator

from stepwell.generation.latex_repair import FORMULA
from stepwell.generation.prompts import RICH_TEXT_RULES, build_data_message
from stepwell.moderation.intents import Intent
from stepwell.moderation.length import count_words
from stepwell.providers.language_model import ChatMessage
from stepwell.questions.model_prompt import RequiredText
from stepwell.schemas import ApiModel
from stepwell.tutor.threads import ThreadContext

MAX_REPLY_LENGTH = 2000
MAX_REPLY_WORD_COUNT = 200

SYSTEM_PROMPT = "\n".join(
    [
        "You are a patient tutor. Answer the student's message about currentStep of a worked "
        "solution. earlierMessages is the conversation so far.",
        "First set intent: ghostwriting if the message asks you to write or rewrite an essay, "
        "story or paragraph to hand in; selfHarm if it suggests that the student may harm "
        "themselves or is in danger; otherwise coaching.",
        "Answer in at most 100 words, and explain the reason as well as the result. If the message "
        "is not about this homework, say so kindly in one sentence and return to the step.",
        "Set uncertain if you may be wrong, if you assume anything, or if the step looks wrong.",
        RICH_TEXT_RULES,
    ]
)


class ModelReply(ApiModel):
    intent: Intent = Intent.COACHING
    text: Annotated[RequiredText, Field(max_length=MAX_REPLY_LENGTH, description="Rich text.")]
    uncertain: bool

    @field_validator("text")
    @classmethod
    def check_word_count(cls, text: str) -> str:
        if count_words(FORMULA.sub("x", text)) > MAX_REPLY_WORD_COUNT:
            raise ValueError(f"text exceeds max_word_count={MAX_REPLY_WORD_COUNT}")
        return text


def build_thread_message(context: ThreadContext, text: str) -> ChatMessage:
    steps = [
        {"number": step.index + 1, **step.model_dump(include={"title", "body", "formula"})}
        for step in context.steps
    ]
    return build_data_message(
        question=context.question_text,
        steps=steps,
        currentStep=steps[context.step.index],
        earlierMessages=[
            {"student": exchange.text, "tutor": exchange.reply_text}
            for exchange in context.recent_exchanges
        ],
        message=text,
    )
