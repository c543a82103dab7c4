"""Stage 4: table lines to rows, each with a name, a value and a unit."""
