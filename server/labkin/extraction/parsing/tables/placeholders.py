"""Separates two results that a dash in the empty column between them made look like an interval."""

import re

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.syntax.ranges import find_numbers
from labkin.extraction.parsing.tables.headers import Header
from labkin.extraction.parsing.tokens import CELL_SEPARATOR, Kind, Line, Token
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

CHARACTER_WIDTH = 0.5
"""In text heights."""


def split_false_intervals(line: Line, header: Header) -> Line:
    """Split `1.1  -  4.4` where it spans the titles of the current result and of a previous one."""
    return [part for token in line for part in (_split_interval(token) if _spans_results(token, header) else [token])]


def _spans_results(token: Token, header: Header) -> bool:
    if token.kind is not Kind.INTERVAL or not re.fullmatch(r"[\d.,]+ -+ [\d.,]+", token.text):
        return False
    roles = {column.role for column in header if measure_overlap(column.box, token.box) > 0}
    return {ColumnRole.RESULT, ColumnRole.PREVIOUS} <= roles and ColumnRole.RANGE not in roles


def _split_interval(token: Token) -> list[Token]:
    first, *_, last = find_numbers(token.folded)
    box = token.box
    first_box = box._replace(right=box.left + CHARACTER_WIDTH * box.height * len(first))
    last_box = box._replace(left=box.right - CHARACTER_WIDTH * box.height * len(last))
    return [
        Token(Kind.NUMBER, first, first, token.separator, first_box, token.confidence),
        Token(Kind.NUMBER, last, last, CELL_SEPARATOR, last_box, token.confidence),
    ]
