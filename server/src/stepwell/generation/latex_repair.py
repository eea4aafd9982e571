r"""Restores LaTeX commands whose backslash the model did not double in JSON.

`\sqrt` is an invalid JSON escape, and `\times` is a valid one that decodes as a tab and "imes".
"""

import re

BACKSLASH = re.compile(r'(?P<valid_escape>\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4}))|\\')
FORMULA = re.compile(r"(?<!\\)(\$\$?)(?:[^$\\]|\\.)+\1", re.DOTALL)
# A formula can contain a real line feed, so that is restored only as part of a known command.
DECODED_COMMAND_START = re.compile(
    r"[\b\f\r\t](?=[a-zA-Z])"
    r"|\n(?=(?:abla|e|eg|eq|geq|i|leq|mid|ot|otin|parallel|u)(?![a-zA-Z]))"
)
ESCAPE_SEQUENCES = {"\b": r"\b", "\f": r"\f", "\n": r"\n", "\r": r"\r", "\t": r"\t"}


def double_invalid_escapes(json_text: str) -> str:
    return BACKSLASH.sub(lambda match: match["valid_escape"] or r"\\", json_text)


def repair_formula(formula: str) -> str:
    return DECODED_COMMAND_START.sub(lambda match: ESCAPE_SEQUENCES[match[0]], formula)


def repair_rich_text(text: str) -> str:
    return FORMULA.sub(lambda match: repair_formula(match[0]), text)
