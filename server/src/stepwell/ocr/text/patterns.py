"""Regular-expression fragments that the text stages share."""

from stepwell.ocr.layout.nodes import Structure

# Private-use characters stand for the groups of a row while its own characters are examined.
FRACTION, RADICAL, EXPONENT, SYSTEM = "\ue000", "\ue001", "\ue002", "\ue003"
PLACEHOLDERS = {
    Structure.FRACTION: FRACTION,
    Structure.RADICAL: RADICAL,
    Structure.EXPONENT: EXPONENT,
    Structure.SYSTEM: SYSTEM,
}

# The contents of character classes.
RELATIONS = "=<>≤≥≠≈"
OPERATORS = rf"+\-×÷±/{RELATIONS}"

NUMBER_LABEL = r"(?:Q|Question ?)?\d{1,3}[.、)]"
PART_LABEL = r"[(（](?:\d{1,2}|[a-z]|[ivx]{2,4})[)）]|[a-h]\)"
LABEL = rf"(?:{NUMBER_LABEL}|{PART_LABEL})"
