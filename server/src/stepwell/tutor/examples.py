"""Solves an example of a step's rule that differs from the student's own question."""

import re
import unicodedata
from collections.abc import Iterator
from itertools import islice

from stepwell.locales import Locale
from stepwell.providers.solver_pool import SolverPool
from stepwell.questions.solver_calls import format_rich_text, try_solver_call
from stepwell.solver.api import solve_question
from stepwell.solver.catalog import get_rule_example
from stepwell.steps import Step
from stepwell.tutor.example_wordings import translate_example
from stepwell.tutor.threads import ThreadContext

MAX_CANDIDATE_COUNT = 40
SCALE_FACTORS = (2, 3, 4, 5)
NUMBER = re.compile(r"(?<![\d^.])\d+")
CONSTANT_TERM = re.compile(rf"{NUMBER.pattern}(?![\w(.])")
UNKNOWN_X = re.compile(r"(?<![A-Za-ce-z])x")
BARE_VARIABLE = re.compile(r"(?<![\w/])[a-z](?!\w)")

EXAMPLE_INTRODUCTIONS = {
    Locale.EN: "Here’s the same move in another question.",
    Locale.ZH_HANS: "换一道题，方法是一样的。",
    Locale.ZH_HANT: "換一道題目，方法是一樣的。",
}
EARLIER_WORKING_LABELS = {
    Locale.EN: "The earlier steps give:",
    Locale.ZH_HANS: "由前面的步骤得到：",
    Locale.ZH_HANT: "由前面的步驟得到：",
}


async def build_example(
    pool: SolverPool, rule_key: str, context: ThreadContext, locale: Locale
) -> str | None:
    """Return rich text, preferring an example that the thread does not already show."""
    earlier_replies = {exchange.reply_text for exchange in context.recent_exchanges}
    repeated_example = None
    for question in list_candidates(get_rule_example(rule_key)):
        example = await solve_example(pool, question, context, locale)
        if example and example not in earlier_replies:
            return example
        repeated_example = repeated_example or example
    return repeated_example


def list_candidates(question: str) -> list[str]:
    variants = islice(dict.fromkeys(vary_numbers(question)), MAX_CANDIDATE_COUNT)
    # Some rules need a coincidence that every change of numbers destroys.
    return [*variants, UNKNOWN_X.sub("t", question)]


def vary_numbers(question: str) -> Iterator[str]:
    """Yield `question`, then variants, starting with those likeliest to keep tidy answers."""
    yield question
    for factor in SCALE_FACTORS:
        scaled_question = scale_numbers(question, NUMBER, factor)
        yield scaled_question
        # Scales the roots of a monic quadratic, so that it still factorises.
        yield scale_numbers(scaled_question, CONSTANT_TERM, factor)
    for factor in SCALE_FACTORS:
        for match in NUMBER.finditer(question):
            yield replace_match(question, match, int(match[0]) * factor)
            yield replace_match(question, match, int(match[0]) + factor)
        for match in BARE_VARIABLE.finditer(question):
            yield replace_match(question, match, f"{factor}{match[0]}")
        yield scale_numbers(question, NUMBER, factor**3)


def scale_numbers(question: str, pattern: re.Pattern[str], factor: int) -> str:
    return pattern.sub(lambda match: str(int(match[0]) * factor), question)


def replace_match(question: str, match: re.Match[str], replacement: int | str) -> str:
    return f"{question[: match.start()]}{replacement}{question[match.end() :]}"


async def solve_example(
    pool: SolverPool, question: str, context: ThreadContext, locale: Locale
) -> str | None:
    """Return the step of `question` that uses the same rule, unless it repeats the student's."""
    explanation = await try_solver_call(pool, solve_question, question, locale)
    steps = explanation.steps if explanation else []
    step = next((step for step in steps if step.rule_key == context.step.rule_key), None)
    if step is None or is_own_question(question, steps, context):
        return None

    question_text = translate_example(await format_rich_text(pool, question), locale)
    paragraphs = [EXAMPLE_INTRODUCTIONS[locale], question_text]
    if earlier_formulas := list_formulas(steps[: step.index]):
        unhighlighted_formula = earlier_formulas[-1].replace(r"\hl{", "{")
        paragraphs += [EARLIER_WORKING_LABELS[locale], f"$${unhighlighted_formula}$$"]
    paragraphs += [f"**{step.title}**", step.body]
    if step.formula:
        paragraphs.append(f"$${step.formula}$$")
    return "\n\n".join(paragraphs)


def is_own_question(question: str, steps: list[Step], context: ThreadContext) -> bool:
    # The student's text can also contain a question number.
    has_same_digits = extract_digits(question) in extract_digits(context.question_text)
    formulas = list_formulas(steps)
    # Different questions can share a one-line working, such as "0", but not a longer one.
    return formulas == list_formulas(context.steps) and (has_same_digits or len(formulas) > 1)


def extract_digits(text: str) -> str:
    return "".join(filter(str.isdigit, unicodedata.normalize("NFKC", text)))


def list_formulas(steps: list[Step]) -> list[str]:
    return [step.formula for step in steps if step.formula]
