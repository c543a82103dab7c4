"""Handles misread characters: restores symbols, and lowers the confidence of malformed numbers."""

import re
from dataclasses import replace
from itertools import pairwise

from labkin.extraction.parsing.layout.cleaning import LOW_CONFIDENCE
from labkin.extraction.parsing.tokens import (
    NUMERIC_KINDS,
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    join_text,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import OTHER_NUMBER_ROLES, ColumnRole

_PERCENT_LOOKALIKE = re.compile(r"[o8&名]|\.?9[%6]|[o0]/[o0]")
_STRAY_LETTER = re.compile(r"(?![sMFW])[A-Za-z]\d*")
"""Any but the unit "s" and the labels of ranges by sex."""
_ARROW_LOOKALIKES = ("1", "t", "T", "I", "i", "J", "f", "个")


def restore_symbols(line: Line) -> Line:
    """Restore a zero value, and a percent sign or an arrow after the value, that OCR read as other characters."""
    restored: Line = []
    value: Token | None = None
    has_range = bool(filter_kinds(line, *RANGE_KINDS))
    has_other_unit = any(token.text != "%" for token in filter_kinds(line, Kind.UNIT))
    for cell in split_cells(line):
        first = cell[0]
        if restored and not value and has_range and first.column is ColumnRole.RESULT and join_text(cell) in ("o", "O"):
            cell = [replace(first, kind=Kind.NUMBER, text="0", folded="0", confidence=LOW_CONFIDENCE)]
        elif value and first.column not in (*OTHER_NUMBER_ROLES, ColumnRole.SPECIMEN):
            is_lookalike = _PERCENT_LOOKALIKE.fullmatch("".join(token.text for token in cell))
            is_redundant = has_range or first.column is ColumnRole.UNIT or first.kind is Kind.WORD
            if is_lookalike and is_redundant and not has_other_unit:
                cell = [replace(first, kind=Kind.UNIT, text="%", folded="%")]
            elif (
                first.text in _ARROW_LOOKALIKES
                and has_range
                and first.column is not ColumnRole.UNIT
                and _is_isolated(cell)
            ):
                cell = [replace(first, kind=Kind.FLAG, text="*", folded="*"), *cell[1:]]
        if restored or len(cell) > 1:
            value = value or next(
                (token for token in cell if token.column is ColumnRole.RESULT and token.kind is Kind.NUMBER), None
            )
        restored += cell
    return restored


def _is_isolated(cell: list[Token]) -> bool:
    """A digit directly before a number is more likely part of it."""
    return len(cell) == 1 or cell[1].box.left - cell[0].box.right > 0.5 * cell[0].box.height


def mark_malformed_numbers(line: Line) -> None:
    """Lower the confidence of numbers that touch a stray character, as in `2S.0` and `13:0-17.0`."""
    if all(token.separator for token in line):
        return
    for first, second in pairwise(line):
        is_stray_letter = any(
            token.kind is Kind.WORD and _STRAY_LETTER.fullmatch(token.text) for token in (first, second)
        )
        if not second.separator and is_stray_letter:
            mark_low_confidence([first, second])
    for first, middle, last in zip(line, line[1:], line[2:], strict=False):
        is_joined = not middle.separator and not last.separator and middle.text not in "()[]%/,;"
        if is_joined and len(middle.text) == 1 and first.text[-1].isdigit() and last.text[0].isdigit():
            mark_low_confidence([first, last])


def mark_low_confidence(tokens: list[Token]) -> None:
    for token in filter_kinds(tokens, *NUMERIC_KINDS):
        token.confidence = LOW_CONFIDENCE
