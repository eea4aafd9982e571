"""Pythagoras, right-triangle trigonometry, area and perimeter."""
