"""Separates the numbers of two columns that a dash between them made look like one interval."""

import re
from dataclasses import replace

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.tables.headers import Header
from labkin.extraction.parsing.tokens import CELL_SEPARATOR, Kind, Line, Token
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

# In text heights.
CHARACTER_WIDTH = 0.5
MIN_COLUMN_GAP = 2.0

_PARTS = re.compile(r"([\d.,]+) ?([-~])-* ?([\d.,]+)")


def split_false_intervals(line: Line, header: Header) -> Line:
    """The dash marks an empty column of previous results, or the open end of a range such as `- 40`."""
    return [part for token in line for part in _split_interval(token, header)]


def _split_interval(token: Token, header: Header) -> list[Token]:
    match = _PARTS.fullmatch(token.text) if token.kind is Kind.INTERVAL else None
    box = token.box
    if not match or box.right - box.left < (CHARACTER_WIDTH * len(token.text) + MIN_COLUMN_GAP) * box.height:
        return [token]
    columns = sorted(header, key=lambda column: column.box.left)
    roles = [column.role for column in columns if measure_overlap(column.box, box) > 0]
    if ColumnRole.RESULT not in roles or not {ColumnRole.PREVIOUS, ColumnRole.RANGE} & set(roles):
        return [token]
    first_text, dash_text, last_text = match.groups()
    first_box = replace(box, right=box.left + CHARACTER_WIDTH * box.height * len(first_text))
    last_box = replace(box, left=box.right - CHARACTER_WIDTH * box.height * len(last_text))
    first = Token(Kind.NUMBER, first_text, first_text, token.separator, first_box, token.confidence)
    last = Token(Kind.NUMBER, last_text, last_text, CELL_SEPARATOR, last_box, token.confidence)
    dash = Token(Kind.SYMBOL, dash_text, dash_text, "", first_box, token.confidence)
    if roles[0] is ColumnRole.RANGE:
        return [first, dash, last]
    if roles[-1] is ColumnRole.RANGE:
        return [first, replace(dash, separator=CELL_SEPARATOR, box=last_box), replace(last, separator="")]
    return [first, last]
