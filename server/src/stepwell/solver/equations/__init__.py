"""Equations in one unknown, and the rewriting engine that inequalities and systems share."""
