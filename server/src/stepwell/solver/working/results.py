"""The outcomes of checking a piece of working."""

from dataclasses import dataclass
from enum import StrEnum

from stepwell.solver.solution import MessageArgument


class ErrorKind(StrEnum):
    SIGN_LOST = "sign_lost"
    BRACKET_PARTLY_MULTIPLIED = "bracket_partly_multiplied"
    INEQUALITY_NOT_REVERSED = "inequality_not_reversed"
    SQUARE_OF_SUM = "square_of_sum"
    DENOMINATORS_ADDED = "denominators_added"
    ROOT_LOST_BY_DIVISION = "root_lost_by_division"
    SOLUTION_MISSING = "solution_missing"
    EXTRANEOUS_SOLUTION = "extraneous_solution"
    ARITHMETIC = "arithmetic"


class Progress(StrEnum):
    """How far valid working has got."""

    FINISHED = "finished"
    UNSIMPLIFIED = "unsimplified"
    UNFACTORIZED = "unfactorized"
    UNSOLVED = "unsolved"
    ROOTS_UNCHECKED = "roots_unchecked"


@dataclass(frozen=True)
class Mistake:
    line_index: int
    kind: ErrorKind | None
    correction: "MessageArgument | None"


@dataclass(frozen=True)
class UnsupportedLine:
    line_index: int


Failure = Mistake | UnsupportedLine
CheckResult = Progress | Failure
