"""Parts of the checks in stepwell.solver.claims."""
