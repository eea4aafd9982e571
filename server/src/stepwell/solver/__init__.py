"""Deterministic step-by-step solver. The public surface is `stepwell.solver.api`."""
