"""Stage 1: a photo becomes an ink map at a fixed scale, level and without ruled lines."""
