import asyncio
from contextlib import closing

import typer

from stepwell.commands.json_lines import map_json_lines
from stepwell.locales import Locale
from stepwell.providers.solver_pool import SolverPool
from stepwell.schemas import ApiModel
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.working.api import UNSUPPORTED_CHECK, WorkingCheck, check_working

app = typer.Typer()


class WorkingInput(ApiModel):
    text: str
    step_lines: list[str]
    locale: Locale = Locale.EN


@app.command("validate-steps")
def validate_steps() -> None:
    """Find the first wrong line. Each input line is JSON with `text`, `stepLines` and `locale`."""
    with closing(SolverPool(worker_count=1)) as pool, asyncio.Runner() as runner:
        map_json_lines(WorkingInput, lambda line: runner.run(check_line(pool, line)))


async def check_line(pool: SolverPool, line: WorkingInput) -> WorkingCheck:
    try:
        return await pool.run(check_working, line.text, line.step_lines, line.locale)
    except UnsupportedQuestionError:
        return UNSUPPORTED_CHECK
