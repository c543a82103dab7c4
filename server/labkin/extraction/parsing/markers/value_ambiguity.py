"""Detects that the selected value may be incomplete, or may not be the result of its row."""

import re
from itertools import takewhile

from labkin.extraction.parsing.layout.cells import MAX_WORD_GAP
from labkin.extraction.parsing.markers.plausibility import ends_with_misread_arrow
from labkin.extraction.parsing.markers.readings import Reading, has_flag
from labkin.extraction.parsing.rows.units import is_cell_count_unit
from labkin.extraction.parsing.tokens import RANGE_KINDS, Kind, Token, filter_kinds, join_text, split_cells
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

_SPACE_GROUPED = re.compile(r"\d+ [1-9]\d\d")
_DETACHED_FRACTION = re.compile(r"[.,]+ ?\d")
_STRAY_SYMBOLS = frozenset("?#@&$^~_\\\ufffd")


def has_ambiguous_value(reading: Reading) -> bool:
    number, value = reading.number, reading.row.value
    if not value:
        return False
    if not number:
        # Recognised free text beside a numeric range is usually a misread number.
        return reading.is_ocr and value.kind is Kind.WORD and any(reading.reference.limits)
    if reading.is_ocr and (value.column is ColumnRole.UNIT or _is_truncated(reading, value)):
        return True
    if reading.is_ocr and not has_flag(reading) and ends_with_misread_arrow(number, reading.reference.limits):
        return True
    if _is_mantissa(reading) or _has_ambiguous_extent(reading, value) or _has_ambiguous_sign(reading, value):
        return True
    return any(_is_competing_value(cell, value) for cell in split_cells(reading.unused_tokens))


def _is_mantissa(reading: Reading) -> bool:
    """In `2.4 x 10^3 IU/mL`, the power of ten can apply to the value alone or to its range too."""
    unit = reading.row.unit
    is_bare_power = unit is not None and "10" in unit.text and "/" not in unit.text
    return is_bare_power and any(token.text.find("/") > 0 for token in filter_kinds(reading.row.details, Kind.UNIT))


def _has_ambiguous_sign(reading: Reading, value: Token) -> bool:
    """A dash before a value can be a minus sign, a flag, or a separator after the name."""
    low, high = reading.reference.limits
    if value.text.startswith("-"):
        return not low and not high and not value.is_cell_start
    has_dash = any(token.text == "-" and token.box.left < value.box.left for token in reading.unused_tokens)
    return has_dash and low is not None and low.value < 0


def _has_ambiguous_extent(reading: Reading, value: Token) -> bool:
    """Recognise `Apo A 1 145` read as 1145, and `4..2` or `0, 9` read without their fraction."""
    if _SPACE_GROUPED.fullmatch(value.text) and not is_cell_count_unit(reading.row.unit):
        return value.box.left - reading.row.name[-1].box.right <= MAX_WORD_GAP * value.box.height
    following = [token for token in reading.row.details if token.box.left >= value.box.center_x]
    rest_of_cell = takewhile(lambda token: not token.is_cell_start and token.kind not in RANGE_KINDS, following)
    return value.text.isdigit() and bool(_DETACHED_FRACTION.match(join_text(rest_of_cell)))


def _is_truncated(reading: Reading, value: Token) -> bool:
    """Recognise `92.` without its decimals, and `00` beside a range that has decimals."""
    if value.text == "00":
        return any(limit.fraction_digit_count for limit in reading.reference.limits if limit)
    next_tokens = [token for token in reading.unused_tokens if token.box.left >= value.box.center_x][:1]
    return value.text.isdigit() and any(token.text in ".," and not token.separator for token in next_tokens)


def _is_competing_value(cell: list[Token], value: Token) -> bool:
    """Recognise a second number that no column title explains, and characters that may be part of `value`."""
    first = cell[0]
    if first.text == value.text and first.is_cell_start:
        return False
    if abs(first.box.left - value.box.right) < value.box.height and not first.is_cell_start:
        is_stray = first.text in _STRAY_SYMBOLS or (first.kind is Kind.WORD and len(cell) == 1)
        return first.kind is Kind.NUMBER or first.text == "→" or (is_stray and not first.separator)
    is_unexplained = first.column in (None, ColumnRole.NAME, ColumnRole.RESULT) or (
        value.column is ColumnRole.NAME and first.column is not ColumnRole.OTHER
    )
    return first.kind is Kind.NUMBER and is_unexplained and not filter_kinds(cell, Kind.WORD)
