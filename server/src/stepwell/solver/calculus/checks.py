"""Checks derivatives and integrals numerically, without the rules and without SymPy."""

from collections.abc import Iterator
from fractions import Fraction

import mpmath

from stepwell.solver import tree
from stepwell.solver.equations.truth import evaluate_constant, evaluate_real
from stepwell.solver.errors import UnsupportedQuestionError, require_check
from stepwell.solver.numeric import Numeric, compute_value
from stepwell.solver.tree import Node, Variable

# Both signs and several magnitudes, so that some fall inside any school function's domain.
SAMPLE_VALUES = [
    Fraction(numerator, 997) for numerator in (41, 613, 1709, 5303, 23011, -467, -3191)
]
CONSTANT_VALUES = [Fraction(numerator, 991) for numerator in (2309, 1291, 3407, 1811)]
STEP_SIZE = Fraction(1, 10**25)
SLOPE_TOLERANCE = 1e-20
MAX_SLOPE_CHANGE = 1e-12

QUADRATURE = mpmath.mp.clone()
QUADRATURE.dps = 12
IMPROPER_DIGIT_COUNT = 30
AREA_TOLERANCE = 1e-7
# Splitting off centre stops the two sides of a pole, as in 1/x from -1 to 1, from cancelling.
SPLIT_POSITION = 0.3819


def list_samples(variable: Variable, *nodes: Node) -> Iterator[dict[Variable, Fraction]]:
    letters = enumerate(tree.get_variables(*nodes))
    constants = {
        letter: CONSTANT_VALUES[index % len(CONSTANT_VALUES)] + index for index, letter in letters
    }
    return (constants | {variable: value} for value in SAMPLE_VALUES)


def measure_slope(
    function: Node, variable: Variable, values: dict[Variable, Fraction]
) -> Numeric | None:
    """Return None where `function` is undefined, has a corner or varies too fast for STEP_SIZE."""
    left, middle, right = (
        evaluate_real(function, values | {variable: values[variable] + offset})
        for offset in (-STEP_SIZE, 0, STEP_SIZE)
    )
    if left is None or middle is None or right is None:
        return None
    slope = (right - left) * STEP_SIZE.denominator / 2
    slope_change = abs(left - 2 * middle + right) * STEP_SIZE.denominator
    return slope if slope_change <= MAX_SLOPE_CHANGE * max(1, abs(slope)) else None


def require_agreement(pairs: list[tuple[Numeric, Numeric | None]]) -> None:
    """Each pair is a value from the question, then the corresponding value from the answer."""
    if not pairs or any(
        actual is None or abs(actual - expected) > SLOPE_TOLERANCE * max(1, abs(expected))
        for expected, actual in pairs
    ):
        raise UnsupportedQuestionError("The answer failed the numerical slope check")


def check_derivative(function: Node, derivative: Node, variable: Variable) -> None:
    require_agreement(
        [
            (slope, evaluate_real(derivative, values))
            for values in list_samples(variable, function)
            if (slope := measure_slope(function, variable, values)) is not None
        ]
    )


def check_slope_at(function: Node, variable: Variable, point: Node, slope: Node) -> None:
    position = Fraction(str(evaluate_constant(point)))
    values = next(list_samples(variable, function)) | {variable: position}
    measured = measure_slope(function, variable, values)
    require_agreement([] if measured is None else [(measured, evaluate_real(slope, values))])


def check_antiderivative(integrand: Node, antiderivative: Node, variable: Variable) -> None:
    require_agreement(
        [
            (height, measure_slope(antiderivative, variable, values))
            for values in list_samples(variable, integrand)
            if (height := evaluate_real(integrand, values)) is not None
        ]
    )


def check_area(
    integrand: Node, variable: Variable, limits: tuple[Node, Node], area: Node, *, is_improper: bool
) -> None:
    def evaluate_integrand(position: Numeric) -> Numeric:
        if (height := evaluate_real(integrand, {variable: position})) is None:
            raise UnsupportedQuestionError("The integrand is undefined between the limits")
        return QUADRATURE.convert(height)

    start, end = (compute_value(limit, {}).real for limit in limits)
    middle = start + (end - start) * SPLIT_POSITION
    points = [start, middle, end] if QUADRATURE.isfinite(middle) else [start, end]
    with QUADRATURE.workdps(IMPROPER_DIGIT_COUNT if is_improper else QUADRATURE.dps):
        measured = QUADRATURE.quad(evaluate_integrand, points)
    error = abs(measured - evaluate_constant(area))
    require_check(error <= AREA_TOLERANCE * max(1, abs(measured)), "numerical integration")
