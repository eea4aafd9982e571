"""Conversion of question text to instruction concepts and expression trees."""
