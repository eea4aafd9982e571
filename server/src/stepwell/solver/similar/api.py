"""The public surface of similar questions. Arguments and results are picklable."""

from random import Random

from stepwell.bank.schemas import AnswerType, ItemContent
from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.api import format_question, render_step
from stepwell.solver.catalog import render_text
from stepwell.solver.linear_text import format_text
from stepwell.solver.similar.search import find_similar
from stepwell.solver.solution import MessageArgument, Phrase


def create_similar_item(text: str, locale: Locale, seed: int) -> ItemContent:
    """Return a solved and checked question like `text`, or raise UnsupportedQuestionError."""
    similar = find_similar(text, Random(seed))
    answer, steps = similar.solution.final_answer, similar.solution.steps
    is_number = isinstance(answer, tree.Node) and tree.get_number_value(answer) is not None
    return ItemContent(
        prompt=format_question(similar.text),
        answer_type=AnswerType.NUMBER if is_number else AnswerType.EXPRESSION,
        answer_key=format_answer_key(answer, locale),
        display_answer=render_text(answer, locale),
        solution_steps=[render_step(step, index, locale) for index, step in enumerate(steps)],
    )


def format_answer_key(answer: MessageArgument, locale: Locale) -> str:
    """Return keyboard notation for trees. The phone's marking also reads the LaTeX of the rest."""
    match answer:
        case tree.Relation((tree.Derivative() | tree.Application(), value), ("=",)):
            return format_text(value)
        case tree.Node() if not tree.contains_type(answer, tree.RecurringDecimal):
            return format_text(answer)
        case tuple():
            return ", ".join(format_answer_key(item, locale) for item in answer)
        case Phrase("equations.either", arguments):
            return " or ".join(format_answer_key(item, locale) for item in arguments.values())
    return render_text(answer, locale)
