"""Recognises a request for statistics of one list, and checks them with Python's own library."""

import statistics
from collections.abc import Callable, Sequence
from fractions import Fraction

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.averages import MEASURES
from stepwell.solver.applied.phrasing import Quantity, get_shared_unit, read_phrasing
from stepwell.solver.applied.results import Working, conclude_working, format_quantity
from stepwell.solver.applied.units import UNITS
from stepwell.solver.errors import require_check
from stepwell.solver.question import Question
from stepwell.solver.reading.separators import is_single_list
from stepwell.solver.rounding import ROUNDING_CONCEPTS, Rounding, extract_rounding
from stepwell.solver.solution import Family, PassedCheck, Phrase, Solution

IGNORED_CONCEPTS = frozenset({"calculate", "number", "data", "has"})
IGNORED_WORDS = IGNORED_CONCEPTS | {"what", "and", "of", "for"}
MEASURE = f"({'|'.join(MEASURES)})"
REQUEST = (
    f"(is )?({MEASURE} )+[#%]( [#%])+( is)?|(when )?(is )?[#%]( [#%])+( is)?( {MEASURE})+( is)?"
)
REFERENCE_STATISTICS: dict[str, Callable[[list[Fraction]], list[Fraction]]] = {
    "mean": lambda values: [statistics.mean(values)],
    "median": lambda values: [statistics.median(values)],
    "mode": lambda values: (
        sorted(statistics.multimode(values)) if len(set(values)) < len(values) else []
    ),
    "range": lambda values: [max(values) - min(values)],
}
PASSED_CHECK = PassedCheck(Phrase("checks.recalculated"), [])


def solve_average_question(question: Question) -> Solution | None:
    names = list(
        dict.fromkeys(part for part in question.parts if isinstance(part, str) and part in MEASURES)
    )
    if not names or not is_single_list(question.text):
        return None
    question, rounding = extract_rounding(question)
    phrasing = read_phrasing(question, IGNORED_WORDS)
    if not phrasing.matches_pattern(REQUEST):
        return None
    solutions = {name: find_measure(name, phrasing.quantities, rounding) for name in names}
    if len(names) == 1:
        return solutions[names[0]]
    steps = [step for solution in solutions.values() for step in solution.steps]
    answers = tuple(
        Phrase(f"averages.{name}_answer", {"value": solution.final_answer})
        for name, solution in solutions.items()
    )
    return Solution(steps, answers, PASSED_CHECK, TopicId.STATISTICS)


def find_measure(name: str, data: Sequence[Quantity], rounding: Rounding | None) -> Solution:
    unit = get_shared_unit(data)
    statistic = MEASURES[name](data)
    expected = REFERENCE_STATISTICS[name]([item.value for item in data])
    require_check(list(map(tree.get_number_value, statistic.values)) == expected, name)
    answers = [Quantity(value, unit) for value in statistic.values]
    if len(answers) == 1:
        return conclude_working(
            Working(statistic.steps, answers[0], PASSED_CHECK), rounding, TopicId.STATISTICS
        )
    answer = tuple(map(format_quantity, answers)) or Phrase("averages.no_mode")
    return Solution(statistic.steps, answer, PASSED_CHECK, TopicId.STATISTICS)


AVERAGE_FAMILY = Family(
    IGNORED_CONCEPTS | ROUNDING_CONCEPTS | {*MEASURES, *UNITS}, solve_average_question
)
