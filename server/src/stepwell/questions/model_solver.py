"""Gets steps from the language model and checks their arithmetic."""

from stepwell.generation.prompts import build_data_message
from stepwell.generation.service import generate_output
from stepwell.locales import Locale
from stepwell.providers.container import Providers
from stepwell.providers.solver_pool import SolverPool
from stepwell.questions.model_prompt import SYSTEM_PROMPT, ModelSolution, ModelStep
from stepwell.questions.models import Question
from stepwell.questions.solver_calls import try_solver_call
from stepwell.solver.claims import (
    ClaimStatus,
    NumericCheck,
    check_numeric_answer,
    find_false_equalities,
)
from stepwell.steps import AnswerCheck, Explanation, Step

CHECK_DESCRIPTIONS = {
    Locale.EN: "We checked the calculation, but not how it was set up from the question:",
    Locale.ZH_HANS: "我们验算了计算过程，但没有检查列式是否符合题意：",
    Locale.ZH_HANT: "我們驗算了計算過程，但沒有檢查列式是否符合題意：",
}
FAILED_CHECK_NOTES = {
    Locale.EN: "The numbers didn’t pass our check, so this answer may be wrong.",
    Locale.ZH_HANS: "这些数字没有通过验算，所以答案可能有误。",
    Locale.ZH_HANT: "這些數字沒有通過驗算，所以答案可能有誤。",
}


async def solve_with_model(
    providers: Providers, question: Question, jpeg_image: bytes | None, locale: Locale
) -> Explanation:
    output = await generate_output(
        providers.language_model,
        ModelSolution,
        system_prompt=SYSTEM_PROMPT,
        messages=[build_data_message(subject=question.subject, question=question.final_text)],
        locale=locale,
        jpeg_image=jpeg_image,
    )
    steps = [build_step(step, index) for index, step in enumerate(output.steps)]
    check = await check_claims(providers.solver_pool, output, steps)

    has_failed_check = check.status is ClaimStatus.FAILED
    notes = [
        FAILED_CHECK_NOTES[locale] if has_failed_check else None,
        output.uncertainty_note if output.uncertain else None,
    ]
    is_checked = check.status is ClaimStatus.PASSED and not output.uncertain
    passed_check = AnswerCheck(description=CHECK_DESCRIPTIONS[locale], formulas=check.formulas)
    return Explanation(
        steps=steps,
        final_answer=output.final_answer,
        check=passed_check if is_checked else None,
        uncertain=output.uncertain or has_failed_check,
        uncertainty_note=" ".join(filter(None, notes)) or None,
        topic_id=output.topic_id,
    )


def build_step(step: ModelStep, index: int) -> Step:
    formula = (step.formula or "").strip("$ \n") or None
    return Step(index=index, title=step.title, body=step.body, formula=formula, visual=step.visual)


async def check_claims(pool: SolverPool, output: ModelSolution, steps: list[Step]) -> NumericCheck:
    """Check the equations behind the answer, and the calculations that `steps` display."""
    displayed_text = "\n".join(
        [step.body for step in steps] + [f"${step.formula}$" for step in steps if step.formula]
    )
    if await try_solver_call(pool, find_false_equalities, displayed_text.replace(r"\hl{", "{")):
        return NumericCheck(ClaimStatus.FAILED)
    check = await try_solver_call(
        pool, check_numeric_answer, output.equations, output.assignments, output.final_answer
    )
    return check or NumericCheck(ClaimStatus.NOT_CHECKABLE)
