"""Stage 4: characters become linear notation, split into questions."""
