"""Distinguishes a product of variables from an unknown word, unit or function name."""

import re
from collections.abc import Iterable

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.reading.segments import NAME_PATTERN

MIN_WORD_LENGTH = 3
NOTATION = re.compile(rf"\\[A-Za-z]+|{NAME_PATTERN}|d[r-z]\b", re.IGNORECASE)
NUMERIC_CALL = re.compile(r"[A-Za-z]{2}\(-?[\d.]+\)")


def reject_words_in_maths(sources: Iterable[str]) -> None:
    """Decline "4 pens × 3" and "sqr(16)", but not "2abc" or "I = Prt" with "for t"."""
    maths = NOTATION.sub(" ", " ".join(sources))
    runs = set(re.findall("[A-Za-z]+", maths))
    if NUMERIC_CALL.search(maths) or not all(is_product(run, runs - {run}) for run in runs):
        raise UnsupportedQuestionError("Ambiguous notation: word or product of variables")


def is_product(run: str, other_runs: set[str]) -> bool:
    """Variables in a product are distinct, and alphabetical unless `other_runs` use them too."""
    if len(run) < MIN_WORD_LENGTH:
        return True
    is_alphabetical = list(run.lower()) == sorted(run.lower())
    is_confirmed = any(set(other) <= set(run) for other in other_runs)
    return len(set(run)) == len(run) and (is_alphabetical or is_confirmed)
