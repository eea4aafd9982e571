import asyncio
import time
from contextlib import closing

import typer

from stepwell.commands.json_lines import map_json_lines
from stepwell.locales import Locale
from stepwell.providers.solver_pool import SolverPool
from stepwell.schemas import ApiModel
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.steps import Step

app = typer.Typer()


class SolveInput(ApiModel):
    text: str
    locale: Locale = Locale.EN


class SolveOutput(ApiModel):
    steps: list[Step]
    final_answer: str | None
    uncertain: bool
    elapsed_ms: float


WARM_UP_INPUT = SolveInput(text="2x + 1 = 3")


@app.command("solve")
def solve_questions() -> None:
    """Solve questions step by step. Each input line is JSON with `text` and `locale`."""
    with closing(SolverPool(worker_count=1)) as pool, asyncio.Runner() as runner:
        # The worker's start and lazy loading would otherwise count towards the first elapsed_ms.
        runner.run(solve_line(pool, WARM_UP_INPUT))
        map_json_lines(SolveInput, lambda line: runner.run(solve_line(pool, line)))


async def solve_line(pool: SolverPool, line: SolveInput) -> SolveOutput:
    started_at = time.perf_counter()
    try:
        explanation = await pool.run(solve_question, line.text, line.locale)
    except UnsupportedQuestionError:
        explanation = None
    return SolveOutput(
        steps=explanation.steps if explanation else [],
        final_answer=explanation.final_answer if explanation else None,
        uncertain=explanation.uncertain if explanation else False,
        elapsed_ms=round((time.perf_counter() - started_at) * 1000, 1),
    )
