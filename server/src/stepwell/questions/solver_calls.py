from collections.abc import Callable
from typing import ParamSpec, TypeVar

import structlog

from stepwell.providers.solver_pool import SolverPool
from stepwell.solver.api import format_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.preview import escape_markdown

P = ParamSpec("P")
T = TypeVar("T")

logger = structlog.get_logger()


async def try_solver_call(
    pool: SolverPool, function: Callable[P, T], *args: P.args, **kwargs: P.kwargs
) -> T | None:
    """Return the result of `function`, or None if it declines or raises because of a defect."""
    try:
        return await pool.run(function, *args, **kwargs)
    except UnsupportedQuestionError:
        return None
    except Exception:
        logger.exception("solver_call_failed", function_name=function.__name__)
        return None


async def format_rich_text(pool: SolverPool, text: str) -> str:
    return await try_solver_call(pool, format_question, text) or escape_markdown(text)
