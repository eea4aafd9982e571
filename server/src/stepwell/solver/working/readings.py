"""Notation with a second meaning, which is tried before a line is failed."""

import re
from collections.abc import Iterator, Sequence

# A student who uses one of these notations keeps it, so the following lines are rewritten too.
NOTATION_READINGS = (
    # A note of the operation: "2x = 8 (-3)", "2x = 8 | ÷2", or "-3 -3" under the two sides.
    (r" (?:[(\[][-+×÷*/x] ?(?:by )?-?[\w.]+[)\]]|\| ?[-+×÷*/:] ?\(?-?[\w.]+\)?)$", ""),
    (r"^([-+×÷*/] ?-?[\w.]+) \1$|^\(?[×÷*/] ?-?[\w.]+\)?$|^\([-+][\w.]+\)$", ""),
    (r" [-+×÷*/] ?[\w.]+ (?:\w+ )?(?:both|each) sides?$", ""),
    # A denominator without its brackets: "3/2x", "(4 ± 2)/2×3" and "1/(x + 1)(x - 1)".
    (r"/ ?(\d+(?:[a-z](?:\^\{?\d+\}?)?)+|2 ?[×*·] ?\d+)", r"/(\1)"),
    (r"/ ?((?:\w+|\([^()]+\))(?:\([^()]+\))+)", r"/(\1)"),
    # A coefficient without its brackets: "x/2y" for (x/2)y, and "1/(x + 1)(x - 1)" again.
    (r"(/\d+|/\([^()]+\))(?=[a-z(√])", r"\1×"),
    # A typed or bracketed plus-or-minus sign, and an exponent that is not raised.
    (r"\+ ?-", "±"),
    (r"\((?:±|plus or minus)([^()]+)\)$", r"±\1"),
    (r"(?<![a-z,])(?<!, )([a-z])([23])(?![\d.])", r"\1^\2"),
    # Two equations with only a space or "=" between them.
    (r"(= ?-?[\d./]+) (?=[\w(][^=]*=)", r"\1, "),
    (r"^(?!.*(?:[,;或]|or|and))([^=]+=[^=a-z]+)=([^=]*[a-z][^=]*=[^=]+)$", r"\1⇒\2"),
    # A list that looks like a thousands separator, and a decimal comma.
    (r"(?<=\d),(?=\d{3})", ", "),
    (r"(?<=\d),(?=\d)", "."),
)
# Brackets that handwriting does not need, with the number of following lines that must confirm
# the reading: "x = 10 - 4/2" for (10 - 4)/2 is also a usual mistake.
BRACKET_READINGS = (
    (r"(^|=)([^=/]*[\w)] ?[-+±][^=/]+)/ ?([\w.]+) ?(?==|$)", r"\1(\2)/(\3)", 1),
    (r"(\w+ ?[×÷*] ?\w+) ?/ ?(\w+ ?[×÷*] ?\w+)", r"(\1)/(\2)", 0),
    (r"\^(\w+(?:[-+×*]\w+)+|\d+[a-z])", r"^(\1)", 0),
    (r"√(\w+(?:[-+]\w+)+)", r"√(\1)", 0),
)


def list_second_readings(lines: Sequence[str], index: int) -> Iterator[tuple[list[str], int]]:
    """Yield `lines` with line `index` reread, and the index of the last line that must pass."""
    for pattern, replacement in NOTATION_READINGS:
        if re.search(pattern, lines[index]):
            yield [*lines[:index], *(re.sub(pattern, replacement, x) for x in lines[index:])], index
    for pattern, replacement, confirmation_count in BRACKET_READINGS:
        line = re.sub(pattern, replacement, lines[index])
        if line != lines[index] and index + 1 < len(lines):
            yield [*lines[:index], line, *lines[index + 1 :]], index + confirmation_count
