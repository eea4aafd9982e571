"""Checks on students' requests and model output that need no model."""
