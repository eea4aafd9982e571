"""The public surface of the working checker. Arguments and results are picklable."""

import re
from collections.abc import Sequence
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from stepwell.locales import Locale
from stepwell.schemas import ApiModel
from stepwell.solver.catalog import render_text
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.preview import format_preview
from stepwell.solver.question import read_question
from stepwell.solver.solution import Phrase
from stepwell.solver.working.problem import read_problem
from stepwell.solver.working.results import (
    CheckResult,
    ErrorKind,
    Mistake,
    Progress,
    UnsupportedLine,
)
from stepwell.solver.working.validation import validate_working

MAX_LINE_COUNT = 30
MAX_LINE_LENGTH = 300
LONE_NUMBER = re.compile(r"^[0-9.]+$")
LEADING_EQUALS = re.compile(r"^\s*[=＝](?!>)")


class WorkingStatus(StrEnum):
    CORRECT = "correct"
    INCORRECT = "incorrect"
    UNSUPPORTED = "unsupported"


class WorkingCheck(ApiModel):
    status: WorkingStatus
    first_error_index: int | None = None
    error_kind: ErrorKind | None = None
    unsupported_index: Annotated[
        int | None,
        Field(description="The line that could not be judged; null if the question is the cause."),
    ] = None
    is_finished: bool = False
    hint: Annotated[str | None, Field(description="Rich text.")] = None
    corrected_line: Annotated[str | None, Field(description="Rich text.")] = None
    rich_lines: list[str] = Field(default=[], description="Each line as it was read.")


UNSUPPORTED_CHECK = WorkingCheck(status=WorkingStatus.UNSUPPORTED)


def check_working(text: str, lines: Sequence[str], locale: Locale) -> WorkingCheck:
    """Check `lines` against the question `text`, or raise UnsupportedQuestionError."""
    if not 0 < len(lines) <= MAX_LINE_COUNT or max(map(len, lines)) > MAX_LINE_LENGTH:
        raise UnsupportedQuestionError(
            f"Expected 1..{MAX_LINE_COUNT} lines of at most {MAX_LINE_LENGTH} characters"
        )
    check = render_result(validate_working(read_problem(read_question(text)), lines), locale)
    return check.model_copy(update={"rich_lines": list(map(format_line, lines))})


def render_result(result: CheckResult, locale: Locale) -> WorkingCheck:
    match result:
        case UnsupportedLine(line_index):
            return WorkingCheck(status=WorkingStatus.UNSUPPORTED, unsupported_index=line_index)
        case Mistake(line_index, kind, correction):
            return WorkingCheck(
                status=WorkingStatus.INCORRECT,
                first_error_index=line_index,
                error_kind=kind,
                hint=render_text(Phrase(f"working.{kind or 'does_not_follow'}"), locale),
                corrected_line=None if correction is None else render_text(correction, locale),
            )
        case Progress.FINISHED:
            return WorkingCheck(status=WorkingStatus.CORRECT, is_finished=True)
    hint = render_text(Phrase(f"working.{result}"), locale)
    return WorkingCheck(status=WorkingStatus.CORRECT, hint=hint)


def format_line(line: str) -> str:
    """Return `line` as rich text with inline maths only."""
    remainder, equals_count = LEADING_EQUALS.subn("", line)
    rich_text = LONE_NUMBER.sub(r"$\g<0>$", format_preview(remainder).replace("$$", "$"))
    return "$=$ " * equals_count + rich_text
