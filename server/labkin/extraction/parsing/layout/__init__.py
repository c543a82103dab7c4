"""Stage 1: words to cells and lines, by position."""
