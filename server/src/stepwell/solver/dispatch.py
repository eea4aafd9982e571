"""Offers a question to each family in turn."""

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.families import applied, equations
from stepwell.solver.families.divisibility import DIVISIBILITY_FAMILY
from stepwell.solver.families.evaluation import EVALUATION_FAMILY
from stepwell.solver.families.expressions import EXPRESSION_FAMILY
from stepwell.solver.families.factoring import FACTORING_FAMILY
from stepwell.solver.families.index_forms import INDEX_FORM_FAMILY
from stepwell.solver.families.logarithm_laws import LOGARITHM_FAMILY
from stepwell.solver.families.rounded_values import ROUNDED_VALUE_FAMILY
from stepwell.solver.question import Question
from stepwell.solver.solution import Solution

FAMILIES = (
    *applied.FAMILIES,
    *equations.FAMILIES,
    EVALUATION_FAMILY,
    FACTORING_FAMILY,
    DIVISIBILITY_FAMILY,
    EXPRESSION_FAMILY,
    LOGARITHM_FAMILY,
    INDEX_FORM_FAMILY,
    ROUNDED_VALUE_FAMILY,
)


def dispatch_question(question: Question) -> Solution:
    for family in FAMILIES:
        if question.concepts <= family.concepts and (solution := family.solve(question)):
            return solution
    raise UnsupportedQuestionError("No family accepts the question")
