"""The solver's public surface. Arguments and results are picklable."""

from stepwell.locales import Locale
from stepwell.solver.catalog import fill_template, get_rule_messages, load_catalogs, render_text
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.preview import format_preview
from stepwell.solver.printing import format_latex
from stepwell.solver.question import read_question
from stepwell.solver.reading.vocabulary import get_known_words
from stepwell.solver.solution import Formula, SolverStep
from stepwell.steps import AnswerCheck, Explanation, Step

# Loaded on import, so that forked workers share the tables and no first request pays for them.
load_catalogs()
get_known_words()


def solve_question(text: str, locale: Locale) -> Explanation:
    """Return checked steps in `locale`, or raise UnsupportedQuestionError."""
    solution = dispatch_question(read_question(text))
    return Explanation(
        steps=[render_step(step, index, locale) for index, step in enumerate(solution.steps)],
        final_answer=render_text(solution.final_answer, locale),
        check=AnswerCheck(
            description=render_text(solution.check.description, locale),
            formulas=[render_formula(formula, locale) for formula in solution.check.formulas],
        ),
        uncertain=False,
        uncertainty_note=None,
        topic_id=solution.topic_id,
    )


def format_question(text: str) -> str:
    """Return any text as rich text: prose is escaped, and maths that parses becomes LaTeX."""
    return format_preview(text)


def render_step(step: SolverStep, index: int, locale: Locale) -> Step:
    messages = get_rule_messages(step.message_key, locale)
    return Step(
        index=index,
        title=fill_template(messages.title, step.message_arguments, locale),
        body=fill_template(messages.body, step.message_arguments, locale),
        formula=None if step.formula is None else render_formula(step.formula, locale),
        rationale=messages.why,
        rule_key=step.message_key,
        visual=step.build_visual(locale) if step.build_visual else None,
    )


def render_formula(formula: Formula, locale: Locale) -> str:
    return formula if isinstance(formula, str) else format_latex(formula, locale)
