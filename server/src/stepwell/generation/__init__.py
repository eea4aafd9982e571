"""Structured output from the language model, shared by every feature that calls it."""
