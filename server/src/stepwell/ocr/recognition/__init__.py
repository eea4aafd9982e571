"""Stage 3: each row of the layout becomes characters with probabilities."""
