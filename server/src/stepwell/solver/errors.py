class UnsupportedQuestionError(Exception):
    """The solver declines the question. The message names the cause, never the question text."""
