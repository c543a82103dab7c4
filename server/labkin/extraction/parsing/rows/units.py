"""Finds the unit of a row."""

import re

from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    join_text,
    merge_tokens,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METHOD, RANGE_LABEL
from labkin.extraction.parsing.vocabulary.units import MULTIPLIER
from labkin.extraction.parsing.vocabulary.values import NO_RANGE

MAX_UNKNOWN_UNIT_LENGTH = 16

_PER_MICROLITER = re.compile(r"(.*?) ?(?:/|per)? ?(?:u[l1i]|mcl|micro ?l\w*|c(?:u|ub)?\.? ?mm|mm ?\^?3|mmc|мкл)")
_CONCENTRATION = re.compile(r"[munp]?(?:g|mol)/[dm]?l")
_BLURRED_UNIT = re.compile(r"[munp]mo\w{0,2}!?|kim?c[lt]")
_BLURRED_UNIT_CELL = re.compile(r"9/1?|n|儿")
"""What OCR makes of a blurred "g/l" or "fl". Only its column shows that such text is a unit."""
_NON_UNIT_ROLES = (ColumnRole.OTHER, ColumnRole.SPECIMEN)
_EQUIVALENT_UNITS = {"mg/ml": "g/l", "ug/ml": "mg/l", "ng/ml": "ug/l", "pg/ml": "ng/l"}
_MULTIPLIER = re.compile(rf".*\d.*|{MULTIPLIER}\b.*")


def find_unit(name: list[Token], value: Token | None, details: list[Token]) -> Token | None:
    """Return a token of kind `UNIT`, or of kind `WORD` for text that is only positioned like a unit."""
    fields = [token for token in details if token.column not in _NON_UNIT_ROLES or token.kind is Kind.UNIT]
    for word in _split_words(fields):
        units = filter_kinds(word, Kind.UNIT)
        if units and word[0].text == "1000":
            return merge_tokens(word, Kind.UNIT)
        if units and not filter_kinds(word, Kind.WORD):
            return units[0]
        if _is_unknown_unit(word, value):
            return merge_tokens(word, Kind.WORD)
    return _find_unit_in_name(name)


def is_cell_count_unit(unit: Token | None) -> bool:
    """Counts in a microlitre are whole numbers, so a separator before three digits groups them."""
    match = _PER_MICROLITER.fullmatch(unit.folded) if unit and unit.kind is Kind.UNIT else None
    return match is not None and not _MULTIPLIER.fullmatch(match[1])


def are_different_concentrations(first: Token | None, second: Token | None) -> bool:
    """Other units have too many spellings to compare. OCR can lose a prefix, but does not turn "g" into "mol"."""
    if not first or not second or not all(_CONCENTRATION.fullmatch(unit.folded) for unit in (first, second)):
        return False
    if min(first.confidence, second.confidence) < 1:
        return ("mol" in first.folded) != ("mol" in second.folded)
    return len({_EQUIVALENT_UNITS.get(unit.folded, unit.folded) for unit in (first, second)}) > 1


def _split_words(tokens: list[Token]) -> list[list[Token]]:
    """Group the tokens that no space, bracket, colon or range separates."""
    words: list[list[Token]] = [[]]
    for token in tokens:
        is_delimiter = token.kind in RANGE_KINDS or token.text in "()[]:;"
        if token.separator or is_delimiter:
            words.append([])
        if not is_delimiter:
            words[-1].append(token)
    return [word for word in words if word]


def _is_unknown_unit(word: list[Token], value: Token | None) -> bool:
    text = join_folded(word)
    if _BLURRED_UNIT.fullmatch(text) or (word[0].column is ColumnRole.UNIT and _BLURRED_UNIT_CELL.fullmatch(text)):
        return True
    if not count_letters(text) or len(text) > MAX_UNKNOWN_UNIT_LENGTH or NO_RANGE.fullmatch(text):
        return False
    if "/" in text:
        is_beside_value = value is not None and 0 <= word[0].box.left - value.box.right < 2 * value.box.height
        is_own_cell = word[0].is_cell_start and word[0].column in (ColumnRole.RESULT, ColumnRole.RANGE)
        is_in_position = is_beside_value or (is_own_cell and not RANGE_LABEL.match(text))
        return is_in_position or word[0].column in (None, ColumnRole.UNIT) or bool(filter_kinds(word, Kind.UNIT))
    is_label = RANGE_LABEL.match(text) or METHOD.match(text)
    is_in_column = word[0].column is ColumnRole.UNIT and word[0].is_cell_start and word[0].kind is Kind.WORD
    return join_text(word) in ("s", "f") or (is_in_column and len(text) > 1 and not is_label)


def _find_unit_in_name(name: list[Token]) -> Token | None:
    """Find the unit in "Glucose (mg/dL)" and "Neutrophils %", but not in "A/G Ratio"."""
    for previous, token in zip(name[-2::-1], name[::-1], strict=False):
        if token.kind is Kind.UNIT and (previous.text in "([," or (token.separator and re.search("[/%]", token.text))):
            return token
    return None
