"""Multilingual word lists. Each pattern matches text folded by `text.fold_text`."""
