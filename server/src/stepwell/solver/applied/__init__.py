"""Percentages, ratios, rates and averages."""
