"""Stage 2: ink becomes rows of glyphs, fractions, radicals, exponents and systems."""
