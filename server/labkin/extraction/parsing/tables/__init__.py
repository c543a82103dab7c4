"""Stage 3: lines to tables whose tokens know their column."""
