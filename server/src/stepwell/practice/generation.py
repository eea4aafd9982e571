"""Asks the language model for practice items, and drops those that cannot be trusted."""

import asyncio
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.bank.schemas import CHOICE_LETTERS, AnswerType, ItemContent, Topic
from stepwell.generation.prompts import RICH_TEXT_RULES, build_data_message
from stepwell.generation.service import generate_output
from stepwell.locales import Locale
from stepwell.practice.schemas import MAX_ANSWER_LENGTH, SET_SIZE
from stepwell.providers.container import Providers
from stepwell.providers.language_model import ModelError
from stepwell.providers.solver_pool import SolverPool
from stepwell.questions.solver_calls import format_rich_text, try_solver_call
from stepwell.schemas import ApiModel
from stepwell.solver.claims import ClaimStatus, check_answer_key
from stepwell.steps import Step

# The spare items replace dropped ones without a second model call.
REQUESTED_ITEM_COUNT = SET_SIZE + 2

SYSTEM_PROMPT = f"""\
Write {REQUESTED_ITEM_COUNT} different practice questions on the given topic, from easy to hard.
Use the seed only to vary the numbers and contexts between requests.
Each question needs no diagram and has exactly one short answer that a program can mark.
Name any unit, rounding or required form in the prompt. Where a question is about one formula, \
end the prompt with a blank line and that formula between double dollar signs.
Work through the steps before you write the answer key.
{RICH_TEXT_RULES}"""


class GeneratedPracticeStep(ApiModel):
    title: Annotated[str, Field(description="A few words of rich text.")]
    body: Annotated[str, Field(description="One sentence of rich text.")]
    formula: Annotated[str | None, Field(description="LaTeX without delimiters.")] = None


class GeneratedItem(ApiModel):
    prompt: Annotated[str, Field(description="Rich text, without the choices.")]
    answer_type: AnswerType
    choices: list[str] | None = Field(
        default=None, description="For the choice type: four options in rich text, without letters."
    )
    steps: Annotated[list[GeneratedPracticeStep], Field(description="One to four steps.")]
    answer_key: Annotated[
        str,
        Field(
            description='Keyboard notation without a unit ("7/4", "x^2 + 3x"), '
            "the letter of the correct choice (A to D), or one word."
        ),
    ]


class GeneratedSet(ApiModel):
    items: list[GeneratedItem]


async def generate_items(
    providers: Providers, topic: Topic, locale: Locale, seed: UUID
) -> list[ItemContent]:
    """Return SET_SIZE items, or raise ModelError when too few are usable."""
    output = await generate_output(
        providers.language_model,
        GeneratedSet,
        system_prompt=SYSTEM_PROMPT,
        messages=[build_data_message(subject=topic.subject, topic=topic.name.en, seed=seed)],
        locale=locale,
    )
    items_by_prompt = {
        item.prompt: item for item in output.items[:REQUESTED_ITEM_COUNT] if is_markable(item)
    }
    checked_items = await asyncio.gather(
        *(check_item(providers.solver_pool, item) for item in items_by_prompt.values())
    )
    items = [item for item in checked_items if item is not None]
    if len(items) < SET_SIZE:
        raise ModelError(f"Too few usable items: item_count={len(items)}, expected={SET_SIZE}")
    return items[:SET_SIZE]


def is_markable(item: GeneratedItem) -> bool:
    answer_key = item.answer_key.strip()
    if not (item.prompt.strip() and item.steps and 0 < len(answer_key) <= MAX_ANSWER_LENGTH):
        return False
    if item.answer_type is not AnswerType.CHOICE:
        return True
    choices = item.choices or []
    has_distinct_choices = len(set(choices)) == len(choices) == len(CHOICE_LETTERS)
    return has_distinct_choices and answer_key in list(CHOICE_LETTERS)


async def check_item(solver_pool: SolverPool, item: GeneratedItem) -> ItemContent | None:
    """Return the item's content, or None when the solver contradicts its key."""
    answer_key = item.answer_key.strip()
    choices = item.choices if item.answer_type is AnswerType.CHOICE else None
    answer = choices[CHOICE_LETTERS.index(answer_key)] if choices else answer_key
    status = await try_solver_call(solver_pool, check_answer_key, item.prompt, answer)
    # Without a status, the item exceeded the solver's limits, which no school question does.
    if status in (None, ClaimStatus.FAILED):
        return None
    display_answer = answer if choices else await format_rich_text(solver_pool, answer)
    return ItemContent(
        prompt=item.prompt,
        answer_type=item.answer_type,
        answer_key=answer_key,
        display_answer=display_answer,
        choices=choices,
        solution_steps=[Step(index=index, **dict(step)) for index, step in enumerate(item.steps)],
    )
