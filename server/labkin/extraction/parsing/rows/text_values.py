"""Delimits a result that is text, such as "Negative", "Reactive 1:8" or "Tea coloured"."""

from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    join_text,
    merge_tokens,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import REFERENCE_ROLES, ColumnRole

MAX_FREE_TEXT_TOKEN_COUNT = 5
MAX_TEXT_TOKEN_COUNT = 10


def merge_text_value(line: Line, value: Token | None) -> tuple[Line, Token | None]:
    """Merge `value`, or else a short text in the result column, with the rest of its cell.

    The merged token is a `WORD` if it has words outside the vocabulary of text results.
    """
    first = _find_text_in_result_column(line, value) or value
    if first is None:
        return line, None
    start = line.index(first)
    end = start + 1
    while end < min(len(line), start + MAX_TEXT_TOKEN_COUNT) and _continues_text(line[end], line[end - 1], first):
        end += 1
    while line[end - 1].text in "([,;:" and end > start + 1:
        end -= 1
    tokens = line[start:end]
    merged_value = merge_tokens(tokens, Kind.WORD if filter_kinds(tokens[:2], Kind.WORD) else Kind.TEXT_RESULT)
    return [*line[:start], merged_value, *line[end:]], merged_value


def _find_text_in_result_column(line: Line, value: Token | None) -> Token | None:
    # A dash means "negative" only beside an expected text; elsewhere it marks a missing result.
    signs = ("+", "-") if filter_kinds(line, Kind.TEXT_RESULT) else ("+",)
    for cell in split_cells(line)[1:]:
        is_candidate = cell[0].column is ColumnRole.RESULT and len(cell) <= MAX_FREE_TEXT_TOKEN_COUNT
        words = cell if join_text(cell) in signs else filter_kinds(cell, Kind.WORD, Kind.TEXT_RESULT)
        if is_candidate and words and (value is None or value in cell):
            return words[0]
    return None


def _continues_text(token: Token, previous: Token, first: Token) -> bool:
    if token.is_cell_start or token.kind in (Kind.UNIT, Kind.FLAG, *RANGE_KINDS) or token.column in REFERENCE_ROLES:
        return False
    is_expected_text = token.kind is previous.kind is Kind.TEXT_RESULT and count_letters(token.text) > 0
    return not is_expected_text or (first.is_cell_start and token.folded != previous.folded)
