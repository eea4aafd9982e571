"""Percent and ratio, calculus, statistics and geometry."""

from stepwell.solver.solution import Family

FAMILIES: tuple[Family, ...] = ()
