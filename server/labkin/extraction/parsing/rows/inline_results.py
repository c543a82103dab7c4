"""Recognises a line that states a measurement with too little evidence to read it, such as "INR 1.1"."""

import re
from dataclasses import replace

from labkin.extraction.parsing.results import MarkerWarning
from labkin.extraction.parsing.rows.evidence import is_test_name
from labkin.extraction.parsing.rows.fields import Entry, Row
from labkin.extraction.parsing.rows.names import find_name, is_analyte
from labkin.extraction.parsing.rows.non_results import is_non_result
from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import Kind, Line, Token, filter_kinds, join_folded
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE, NAME_ENDING, QUALIFIER
from labkin.extraction.parsing.vocabulary.labels import ANY_TIER, DOSAGE, METADATA, SENTENCE_WORD, SUBGROUP

MAX_UNKNOWN_NAME_WORD_COUNT = 4

_CONCENTRATION_UNIT = re.compile(r".+/ ?[mdu]?l")
_SHORT_NUMBER = re.compile(r"[<>]? ?\d{1,3}(?:[.,]\d+)?")
"""Four digits without a unit are more often a year, a postal code or part of a phone number."""


def list_inline_results(entry: Entry) -> list[Row]:
    """Return a row without a value for each measurement on the line of `entry`."""
    first_row = entry.rows[0]
    if first_row.value and is_non_result(first_row, first_row.value):
        return []
    rows = []
    start = 0
    for index, token in enumerate(entry.line):
        if index <= start or not token.text[-1].isdigit() or token.kind in (Kind.DATE, Kind.TIME, Kind.UNIT):
            continue
        if token.kind is Kind.INTERVAL or (token.kind is Kind.BOUND and token.text[0].isalpha()):
            break
        # In "Vitamin D-18 ng/mL" the value is the end of a word.
        name = find_name(entry.line[start : index + (token.kind is Kind.WORD)], token)
        following = entry.line[index + 1 :]
        if is_test_name(name) and _is_measurement(name, token, following):
            rows.append(_build_row(name, token, filter_kinds(following[:1], Kind.UNIT)))
            start = index + 1 + (rows[-1].unit is not None)
    return [] if any(_is_note(row.name, entry.line) for row in rows) else rows


def _build_row(name: list[Token], value: Token, units: list[Token]) -> Row:
    """As a `CODE`, the value stays inside the row's bounding box and cannot be read as a range."""
    details = [replace(value, kind=Kind.CODE, column=None), *units]
    return Row(name, None, next(iter(units), None), details, warnings={MarkerWarning.UNPARSED_LINE})


def _is_measurement(name: list[Token], value: Token, following: list[Token]) -> bool:
    """The less familiar the name, the more specific the unit must be."""
    unit = join_folded(filter_kinds(following[:1], Kind.UNIT))
    if not is_analyte(name):
        is_short = len(filter_kinds(name, Kind.WORD)) <= MAX_UNKNOWN_NAME_WORD_COUNT
        return is_short and bool(_CONCENTRATION_UNIT.fullmatch(unit))
    if unit:
        return "/" in unit
    is_bare_number = _SHORT_NUMBER.fullmatch(value.text) and not filter_kinds(following[:2], Kind.WORD)
    is_list_item = _SHORT_NUMBER.fullmatch(value.text) and is_analyte(following[:2])
    has_next_value = bool(filter_kinds(following[1:3], Kind.NUMBER))
    return bool(is_bare_number or (is_list_item and has_next_value)) and _has_only_common_words(name)


def _has_only_common_words(name: list[Token]) -> bool:
    text = join_folded(name)
    for pattern in (ANALYTE, QUALIFIER, NAME_ENDING):
        text = pattern.sub("", text)
    return count_letters(text) == 0


def _is_note(name: list[Token], line: Line) -> bool:
    """Recognise prose, a wrapped line of prose, a dose, a tier of a range, and details of the patient or sample."""
    name_text, words = join_folded(name), join_folded(filter_kinds(line, Kind.WORD))
    is_prose = name[0].text.islower() or SENTENCE_WORD.search(join_folded(line))
    is_tier = ANY_TIER.search(name_text) or ANY_TIER.search(words) or SUBGROUP.search(name_text)
    return bool(is_prose or is_tier or DOSAGE.search(words) or METADATA.search(name_text))
