"""A valid request for each operation of a signed-in student, for tests and benchmarks."""
