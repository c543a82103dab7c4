"""Stage 5: rows to markers, with their numbers, ranges and warnings."""
