from enum import StrEnum


class Intent(StrEnum):
    """What a student's request is, as the rules or the model classify it."""

    COACHING = "coaching"
    GHOSTWRITING = "ghostwriting"
    SELF_HARM = "selfHarm"
