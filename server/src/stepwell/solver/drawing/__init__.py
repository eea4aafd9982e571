"""Visuals that several families share."""
