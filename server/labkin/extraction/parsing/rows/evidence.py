"""Decides whether a row is a result, as opposed to an address, an interpretation table or a sentence."""

import re

from labkin.extraction.parsing.rows.fields import Entry, Row, is_prose
from labkin.extraction.parsing.rows.names import is_analyte, is_annotation, is_range_label
from labkin.extraction.parsing.rows.non_results import has_tier_cells, is_non_result
from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.analytes import BLOOD_PRESSURE
from labkin.extraction.parsing.vocabulary.columns import REFERENCE_ROLES, ColumnRole
from labkin.extraction.parsing.vocabulary.labels import (
    METADATA,
    NOTE_CAPTION,
    RANGE_LABEL,
    SENTENCE_WORD,
)
from labkin.extraction.parsing.vocabulary.values import PLACEHOLDER

MIN_RESULT_SCORE = 2
MAX_NAME_WORD_COUNT = 12

_IDENTIFIER = re.compile(r"\d{5,}")
_SAMPLE_TIME = re.compile(r"(?:\d(?:st|nd|rd)?|first|second|third)[ -]?(?:hours?|hrs?)\.?")
_UNIT_SHAPE = re.compile(r".*/ ?(?:[mdu]?[l1i]|g\w*)|s")


def score_row(row: Row) -> int:
    """Count the independent features of a result in `row`. A result scores at least `MIN_RESULT_SCORE`."""
    value = row.value
    if value is None or not (is_test_name(row.name) or _is_timed_sample(row, value)):
        return 0
    name = join_folded(row.name)
    if value.kind is Kind.PRESSURE:
        is_pressure = BLOOD_PRESSURE.search(name) or (row.unit is not None and "hg" in row.unit.folded)
        return MIN_RESULT_SCORE + 1 if is_pressure else 0
    has_unit = row.unit is not None and (row.unit.kind is Kind.UNIT or bool(_UNIT_SHAPE.fullmatch(row.unit.folded)))
    has_reference = _has_reference(row, value)
    is_known = is_analyte(row.name)
    score = has_unit + has_reference + is_known
    if score < MIN_RESULT_SCORE and (METADATA.search(name) or _IDENTIFIER.fullmatch(value.text)):
        return 0
    is_address = not is_known and not has_unit and _has_trailing_words(row)
    if is_address or is_non_result(row, value):
        return 0
    is_delimited = value.is_cell_start or value.box.left - row.name[-1].box.right > 0.7 * value.box.height
    is_aligned = is_delimited and _is_in_result_position(row, value, is_known)
    is_worded_bound = value.kind is Kind.BOUND and value.text[0].isalpha()
    if (is_worded_bound and not value.is_cell_start) or (not is_aligned and _is_sentence(row, is_delimited)):
        return score - 1 if has_reference else 0
    if value.kind is Kind.WORD:
        return 0 if has_unit and not has_reference else is_aligned + has_reference
    if value.kind is Kind.TEXT_RESULT and not has_unit:
        score += is_delimited or is_known
    # Two bounds and no unit are more often two columns of an interpretation table.
    is_bare_bound = value.kind is Kind.BOUND and not has_unit and not is_known
    return score + is_aligned - is_bare_bound


def is_unparsed_result(entry: Entry, has_neighbors: bool) -> bool:
    """Return whether a line that lacks a value or a test name has the other fields of a result."""
    row = entry.rows[0]
    cell_starts = [token for other in entry.rows for token in other.details if token.is_cell_start]
    has_unit = row.unit is not None and row.unit.kind is Kind.UNIT and row.unit not in row.name
    has_range = bool(filter_kinds(cell_starts, *RANGE_KINDS))
    if row.value and row.value.kind is Kind.PRESSURE:
        return has_unit and is_analyte(row.name)
    if row.value:
        is_in_table = has_neighbors and row.value.kind is Kind.NUMBER and row.value.column is ColumnRole.RESULT
        return is_in_table and has_range and (has_unit or not row.name)
    name = join_folded(row.name)
    if not row.details or not is_test_name(row.name) or METADATA.search(name):
        return False
    if has_tier_cells(row) or _is_sentence(row, is_delimited=True):
        return False
    has_placeholder = row.details[0].kind is Kind.CODE or bool(PLACEHOLDER.fullmatch(row.details[0].text))
    has_unit_cell = has_unit and (has_range or row.unit in cell_starts)
    return has_unit_cell + has_range + has_placeholder + is_analyte(row.name) >= MIN_RESULT_SCORE


def is_test_name(name: list[Token]) -> bool:
    text = join_folded(name)
    long_words = [word for word in filter_kinds(name, Kind.WORD) if len(word.text) > 1]
    if not count_letters(text) or len(long_words) > MAX_NAME_WORD_COUNT or name[0].column in REFERENCE_ROLES:
        return False
    return not (NOTE_CAPTION.match(text) or (is_range_label(name) and not is_analyte(name)) or is_annotation(name))


def _has_reference(row: Row, value: Token) -> bool:
    kinds = (*RANGE_KINDS, Kind.TEXT_RESULT) if value.kind is not Kind.BOUND else RANGE_KINDS
    limits = [token for token in filter_kinds(row.details, Kind.NUMBER) if token.column in REFERENCE_ROLES]
    return bool(limits or any(filter_kinds(line, *kinds) for line in (row.details, *row.range_lines)))


def _is_sentence(row: Row, is_delimited: bool) -> bool:
    if SENTENCE_WORD.search(join_folded(row.name)) or (not is_delimited and is_prose(row.name[1:])):
        return True
    return _has_trailing_words(row)


def _has_trailing_words(row: Row) -> bool:
    value_cell = [] if not row.details or row.details[0].is_cell_start else split_cells(row.details)[0]
    return sum(not RANGE_LABEL.fullmatch(word.folded) for word in filter_kinds(value_cell, Kind.WORD)) >= 3


def _is_in_result_position(row: Row, value: Token, is_known: bool) -> bool:
    """Without a result column, accept a value that is alone beside a common name, or between two titled columns."""
    if value.column is not None:
        return value.column is ColumnRole.RESULT
    ranges = [token for token in filter_kinds(row.details, *RANGE_KINDS) if token.column is ColumnRole.RANGE]
    is_between_columns = value.kind is Kind.NUMBER and row.name[0].column is ColumnRole.NAME and bool(ranges)
    return is_between_columns or (is_known and not filter_kinds(row.details, Kind.WORD, Kind.NUMBER))


def _is_timed_sample(row: Row, value: Token) -> bool:
    """Recognise a row of a tolerance test, whose name is only a time such as "2 hours"."""
    has_fields = value.kind is Kind.NUMBER and row.unit is not None and _has_reference(row, value)
    return has_fields and bool(_SAMPLE_TIME.fullmatch(join_folded(row.name)))
