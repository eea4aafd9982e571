"""Writes another question of the same kind."""
