"""Offers a question to each family in turn."""

from stepwell.solver.applied.average_family import AVERAGE_FAMILY
from stepwell.solver.applied.percent_family import PERCENT_FAMILY
from stepwell.solver.applied.ratio_family import RATIO_FAMILY
from stepwell.solver.calculus.derivative_family import DERIVATIVE_FAMILY
from stepwell.solver.calculus.integral_family import INTEGRAL_FAMILY
from stepwell.solver.equations.family import EQUATION_FAMILY
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.families.composition import COMPOSITION_FAMILY
from stepwell.solver.families.divisibility import DIVISIBILITY_FAMILY
from stepwell.solver.families.evaluation import EVALUATION_FAMILY
from stepwell.solver.families.expressions import EXPRESSION_FAMILY
from stepwell.solver.families.factoring import FACTORING_FAMILY
from stepwell.solver.families.index_forms import INDEX_FORM_FAMILY
from stepwell.solver.families.logarithm_laws import LOGARITHM_FAMILY
from stepwell.solver.families.rounded_values import ROUNDED_VALUE_FAMILY
from stepwell.solver.geometry.family import GEOMETRY_FAMILY
from stepwell.solver.inequalities.family import INEQUALITY_FAMILY
from stepwell.solver.lines.family import LINE_FAMILY
from stepwell.solver.lines.segment_family import SEGMENT_FAMILY
from stepwell.solver.question import Question
from stepwell.solver.reading.word_order import reject_unsupported_order
from stepwell.solver.solution import Solution
from stepwell.solver.systems.family import SYSTEM_FAMILY

FAMILIES = (
    AVERAGE_FAMILY,
    PERCENT_FAMILY,
    RATIO_FAMILY,
    GEOMETRY_FAMILY,
    INTEGRAL_FAMILY,
    DERIVATIVE_FAMILY,
    EQUATION_FAMILY,
    INEQUALITY_FAMILY,
    SYSTEM_FAMILY,
    LINE_FAMILY,
    SEGMENT_FAMILY,
    COMPOSITION_FAMILY,
    EVALUATION_FAMILY,
    FACTORING_FAMILY,
    DIVISIBILITY_FAMILY,
    EXPRESSION_FAMILY,
    LOGARITHM_FAMILY,
    INDEX_FORM_FAMILY,
    ROUNDED_VALUE_FAMILY,
)


def dispatch_question(question: Question) -> Solution:
    reject_unsupported_order(question.outline)
    for family in FAMILIES:
        if question.concepts <= family.concepts and (solution := family.solve(question)):
            return solution
    raise UnsupportedQuestionError("No family accepts the question")
