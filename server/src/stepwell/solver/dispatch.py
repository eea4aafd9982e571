"""Offers a question to each family in turn."""

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.families import applied, equations
from stepwell.solver.question import Question
from stepwell.solver.solution import Solution

FAMILIES = (*applied.FAMILIES, *equations.FAMILIES)


def dispatch_question(question: Question) -> Solution:
    for family in FAMILIES:
        if question.concepts <= family.concepts and (solution := family.solve(question)):
            return solution
    raise UnsupportedQuestionError("No family accepts the question")
