"""The table parser: positioned words in, printed results out. `pipeline.parse_report` is the entry point."""
