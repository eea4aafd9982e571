"""Equations, inequalities, systems and lines."""

from stepwell.solver.equations.family import EQUATION_FAMILY
from stepwell.solver.inequalities.family import INEQUALITY_FAMILY
from stepwell.solver.lines.family import LINE_FAMILY
from stepwell.solver.systems.family import SYSTEM_FAMILY

FAMILIES = (EQUATION_FAMILY, INEQUALITY_FAMILY, SYSTEM_FAMILY, LINE_FAMILY)
