"""Photo of a question in, editable text and confidence out. No database or network access."""
