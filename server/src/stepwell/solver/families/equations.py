"""Equations, inequalities, systems and lines."""

from stepwell.solver.solution import Family

FAMILIES: tuple[Family, ...] = ()
