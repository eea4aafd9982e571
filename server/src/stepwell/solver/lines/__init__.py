"""Slopes, intercepts and equations of straight lines."""
