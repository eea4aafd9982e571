"""Finds the first line of working that does not follow."""
