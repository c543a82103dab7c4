"""Decides whether a row is a result, as opposed to an address, an interpretation table or a sentence."""

import re

from labkin.extraction.parsing.names import is_annotation, is_range_label
from labkin.extraction.parsing.rows import Row, is_prose
from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    split_cells,
)
from labkin.extraction.parsing.values import REFERENCE_ROLES
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE, BLOOD_PRESSURE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METADATA, NOTE_CAPTION, RANGE_LABEL, SENTENCE_WORD

MIN_RESULT_SCORE = 2
MAX_NAME_WORD_COUNT = 12
MAX_UNITLESS_DIGIT_COUNT = 5


def score_row(row: Row) -> int:
    """Count the independent signs that `row` is a result. It is one from `MIN_RESULT_SCORE`."""
    value = row.value
    if value is None or not is_test_name(row.name):
        return 0
    name = join_folded(row.name)
    has_unit = row.unit is not None and row.unit.kind is Kind.UNIT
    if value.kind is Kind.PRESSURE:
        is_pressure = BLOOD_PRESSURE.search(name) or (row.unit is not None and "hg" in row.unit.folded)
        return MIN_RESULT_SCORE if is_pressure else 0
    if value.kind in RANGE_KINDS and _lists_tiers(row):
        return 0
    is_analyte = bool(ANALYTE.search(name))
    has_reference = _has_reference(row, value)
    if METADATA.search(name) and not (has_unit + has_reference + is_analyte >= 2):
        return 0
    if not has_unit and not has_reference and re.fullmatch(rf"\d{{{MAX_UNITLESS_DIGIT_COUNT + 1},}}", value.text):
        return 0
    is_delimited = value.is_cell_start or value.box.left - row.name[-1].box.right > value.box.height
    is_aligned = is_delimited and value.column is ColumnRole.RESULT
    penalty = 0 if is_aligned else 2 * _is_sentence(row, is_delimited)
    return has_unit + has_reference + is_analyte + is_aligned - penalty


def is_unparsed_result(row: Row) -> bool:
    """Return whether a row without a value has the other fields of a result."""
    if not is_test_name(row.name) or _lists_tiers(row) or _is_sentence(row, is_delimited=True):
        return False
    name = join_folded(row.name)
    if METADATA.search(name):
        return False
    cell_starts = [cell[0] for cell in split_cells(row.details)]
    has_unit = row.unit is not None and row.unit.kind is Kind.UNIT and row.unit not in row.name
    has_range = bool(filter_kinds(cell_starts, *RANGE_KINDS))
    has_placeholder = any(token.kind is Kind.CODE or re.fullmatch(r"-+|\?", token.text) for token in cell_starts[:1])
    return has_unit + has_range + has_placeholder + bool(ANALYTE.search(name)) >= MIN_RESULT_SCORE


def is_test_name(name: list[Token]) -> bool:
    text = join_folded(name)
    long_words = [word for word in filter_kinds(name, Kind.WORD) if len(word.text) > 1]
    if not count_letters(text) or len(long_words) > MAX_NAME_WORD_COUNT or name[0].column in REFERENCE_ROLES:
        return False
    return not (NOTE_CAPTION.match(text) or is_range_label(name) or is_annotation(name))


def _has_reference(row: Row, value: Token) -> bool:
    kinds = (*RANGE_KINDS, Kind.TEXT_RESULT) if value.kind is Kind.TEXT_RESULT else RANGE_KINDS
    limits = [token for token in filter_kinds(row.details, Kind.NUMBER) if token.column in REFERENCE_ROLES]
    return bool(limits or filter_kinds(row.details, *kinds))


def _lists_tiers(row: Row) -> bool:
    """A line of an interpretation table has several ranges, each in a cell of its own."""
    return sum(token.is_cell_start for token in filter_kinds(row.details, *RANGE_KINDS)) >= 2


def _is_sentence(row: Row, is_delimited: bool) -> bool:
    if SENTENCE_WORD.search(join_folded(row.name)) or (not is_delimited and is_prose(row.name[1:])):
        return True
    value_cell = [] if not row.details or row.details[0].is_cell_start else split_cells(row.details)[0]
    return sum(not RANGE_LABEL.fullmatch(word.folded) for word in filter_kinds(value_cell, Kind.WORD)) >= 3
