class UnsupportedQuestionError(Exception):
    """The solver declines the question. The message names the cause, never the question text."""


def require_check(is_passed: object, failure: str) -> None:
    """Decline the question if an independent check of its answer did not pass."""
    if not is_passed:
        raise UnsupportedQuestionError(f"Answer check failed: {failure}")
