"""Percent and ratio, calculus, statistics and geometry."""

from stepwell.solver.applied.average_family import AVERAGE_FAMILY
from stepwell.solver.applied.percent_family import PERCENT_FAMILY
from stepwell.solver.applied.ratio_family import RATIO_FAMILY
from stepwell.solver.calculus.derivative_family import DERIVATIVE_FAMILY
from stepwell.solver.calculus.integral_family import INTEGRAL_FAMILY
from stepwell.solver.geometry.family import GEOMETRY_FAMILY

FAMILIES = (
    AVERAGE_FAMILY,
    PERCENT_FAMILY,
    RATIO_FAMILY,
    GEOMETRY_FAMILY,
    INTEGRAL_FAMILY,
    DERIVATIVE_FAMILY,
)
