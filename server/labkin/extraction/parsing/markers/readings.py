"""Reads the numbers, the unit and the flag of rows."""

import re
from itertools import chain
from typing import Literal, NamedTuple

from labkin.extraction.parsing.markers.references import Reference, read_reference
from labkin.extraction.parsing.markers.unit_repair import RepairedUnit, repair_unit
from labkin.extraction.parsing.results import Comparator
from labkin.extraction.parsing.rows.fields import Row
from labkin.extraction.parsing.rows.units import is_cell_count_unit
from labkin.extraction.parsing.syntax.numbers import Notation, PrintedNumber, detect_decimal_separator, parse_number
from labkin.extraction.parsing.syntax.ranges import find_numbers, parse_bound
from labkin.extraction.parsing.text import build_alternation
from labkin.extraction.parsing.tokens import NUMERIC_KINDS, Kind, Token, filter_kinds
from labkin.extraction.parsing.vocabulary.values import HIGH_FLAGS, LOW_FLAGS

Direction = Literal["low", "high"]

_THREE_DIGIT_GROUP = re.compile(r"[.,] ?\d{3}")
_HIGH_FLAG = re.compile(rf"{build_alternation(HIGH_FLAGS)}|\W*[↑▲⬆⇧]\W*")
_LOW_FLAG = re.compile(rf"{build_alternation(LOW_FLAGS)}|\W*[↓▼⬇⇩]\W*")


class Reading(NamedTuple):
    row: Row
    is_ocr: bool
    number: PrintedNumber | None
    comparator: Comparator | None
    unit: RepairedUnit
    reference: Reference
    flag: Direction | None
    unused_tokens: list[Token]
    """The details of the row that are not part of `reference`."""


def detect_separator(rows: list[Row]) -> str | None:
    """Return the decimal separator of `rows`, if they show it and have a number whose reading depends on it."""
    if not any(map(_has_three_digit_group, rows)):
        return None
    tokens = (token for row in rows for token in (row.value, *row.details) if token and token.kind in NUMERIC_KINDS)
    return detect_decimal_separator(number for token in tokens for number in find_numbers(token.folded))


def build_reading(row: Row, is_ocr: bool, report_separator: str | None) -> Reading:
    """The other numbers of the row settle an ambiguous separator first, then `report_separator`."""
    notation = Notation(detect_separator([row]) or report_separator, is_cell_count_unit(row.unit), row.unit is not None)
    comparator, number = None, None
    if row.value and row.value.kind is Kind.BOUND:
        comparator, number = parse_bound(row.value.folded, notation)
    elif row.value and row.value.kind is Kind.NUMBER:
        number = parse_number(row.value.folded, notation)
    reference = read_reference(row, notation)
    used_tokens = {*reference.tokens, *reference.tier_labels}
    unused_tokens = [token for token in row.details if token not in used_tokens]
    unit = _read_unit(row, is_ocr)
    return Reading(row, is_ocr, number, comparator, unit, reference, _read_flag(unused_tokens), unused_tokens)


def has_flag(reading: Reading) -> bool:
    marks = filter_kinds(reading.unused_tokens, Kind.FLAG, Kind.WORD)
    return any(mark.kind is Kind.FLAG or mark.text in ("A", "P") for mark in marks)


def _read_unit(row: Row, is_ocr: bool) -> RepairedUnit:
    if not row.unit or not is_ocr:
        return RepairedUnit(row.unit.text if row.unit else "", is_certain=True)
    # A unit is often printed again after the range, where OCR can have read it better.
    units = [repair_unit(token.text) for token in (row.unit, *filter_kinds(row.details, Kind.UNIT)[:2])]
    return max(units, key=lambda unit: unit.is_certain)


def _read_flag(tokens: list[Token]) -> Direction | None:
    for token in filter_kinds(tokens, Kind.FLAG):
        if _HIGH_FLAG.fullmatch(token.folded):
            return "high"
        if _LOW_FLAG.fullmatch(token.folded):
            return "low"
    return None


def _has_three_digit_group(row: Row) -> bool:
    texts = [token.text for token in chain([row.value], row.details, *row.range_lines) if token]
    return bool(_THREE_DIGIT_GROUP.search("\t".join(texts)))
