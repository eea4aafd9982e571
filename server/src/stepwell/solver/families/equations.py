"""Equations, inequalities, systems and lines."""

from stepwell.solver.equations.family import EQUATION_FAMILY

FAMILIES = (EQUATION_FAMILY,)
