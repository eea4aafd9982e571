"""Builds bank items from the seeded YAML templates."""
