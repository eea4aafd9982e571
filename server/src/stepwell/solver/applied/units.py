"""Units of measurement, keyed by their concepts in vocabulary/units.yaml."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Unit:
    symbol: str
    dimension: str
    """Only units with the same dimension convert into each other."""
    size: int = 1
    """In the smallest unit of the dimension."""
    is_prefix: bool = False


PERCENT = Unit("%", "percent")
DEGREE = Unit("°", "angle")
METRE = Unit("m", "metric length", 1000)
GRAM = Unit("g", "metric mass", 1000)
LENGTH_DIMENSIONS = ("metric length", "imperial length")

UNITS = {
    "percent": PERCENT,
    "degree": DEGREE,
    "millimetre": Unit("mm", "metric length"),
    "centimetre": Unit("cm", "metric length", 10),
    "decimetre": Unit("dm", "metric length", 100),
    "metre": METRE,
    "kilometre": Unit("km", "metric length", 1_000_000),
    "inch": Unit("in", "imperial length"),
    "foot": Unit("ft", "imperial length", 12),
    "yard": Unit("yd", "imperial length", 36),
    "mile": Unit("mi", "imperial length", 63_360),
    "square_inch": Unit("in²", "imperial area"),
    "square_foot": Unit("ft²", "imperial area", 144),
    "square_centimetre": Unit("cm²", "metric area"),
    "square_metre": Unit("m²", "metric area", 10_000),
    "milligram": Unit("mg", "metric mass"),
    "gram": GRAM,
    "kilogram": Unit("kg", "metric mass", 1_000_000),
    "ounce": Unit("oz", "imperial mass"),
    # The word also names a currency, so it is not abbreviated to lb.
    "pound": Unit("pounds", "imperial mass", 16),
    "millilitre": Unit("mL", "metric volume"),
    "litre": Unit("L", "metric volume", 1000),
    "gallon": Unit("gal", "imperial volume"),
    "second": Unit("s", "time"),
    "minute": Unit("min", "time", 60),
    "hour": Unit("h", "time", 3600),
    "day": Unit("d", "time", 86_400),
    "week": Unit("wk", "time", 604_800),
    "calorie": Unit("cal", "energy"),
    "cent": Unit("¢", "dollars"),
    "dollar": Unit("$", "dollars", 100, is_prefix=True),
    "penny": Unit("p", "sterling"),
    "pound_sterling": Unit("£", "sterling", 100, is_prefix=True),
    "euro": Unit("€", "euros", is_prefix=True),
    "yuan": Unit("元", "yuan"),
}
# The parser reads these symbols as variables.
LETTER_UNITS = {"m": METRE, "g": GRAM}
