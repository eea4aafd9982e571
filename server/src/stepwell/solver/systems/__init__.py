"""Simultaneous equations in two or three unknowns."""
