"""Stage 2: lines to typed tokens, and the grammars of numbers, ranges and dates."""
