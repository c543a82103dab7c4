"""Selects the token of a line that is its result."""

import re
from itertools import pairwise

from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    VALUE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
)
from labkin.extraction.parsing.vocabulary.columns import OTHER_NUMBER_ROLES, REFERENCE_ROLES, ColumnRole
from labkin.extraction.parsing.vocabulary.labels import DURATION, RANGE_LABEL

_PER_FIELD_UNIT = re.compile(r"[hl]\.?p\.?f?|field|campo|champ")


def find_value(line: Line) -> Token | None:
    candidates = list_candidates(line)
    in_result_column = [token for token in candidates if token.column is ColumnRole.RESULT]
    # The first of two results on a line can be printed left of the result column.
    leading = [token for token in candidates[:1] if token.is_cell_start and not token.column and _has_unit(token, line)]
    return next(
        (token for token in leading + in_result_column + candidates if _is_value(token, line, candidates)), None
    )


def list_candidates(line: Line) -> list[Token]:
    return [
        token
        for index, token in enumerate(line)
        if token.kind in VALUE_KINDS and token.column is not ColumnRole.PREVIOUS and not _is_part_of_name(line, index)
    ]


def _has_unit(token: Token, line: Line) -> bool:
    return any(first is token and second.kind is Kind.UNIT for first, second in pairwise(line))


def _is_value(token: Token, line: Line, candidates: list[Token]) -> bool:
    """Distinguish a value from a reference range or an expected text, which can look the same."""
    if token.kind is Kind.INTERVAL and re.search("[.,]", token.text):
        return False
    later_candidates = candidates[candidates.index(token) + 1 :]
    has_later_range = bool(filter_kinds(later_candidates, *RANGE_KINDS))
    numbers = filter_kinds(later_candidates[:1], Kind.NUMBER)
    if token.kind is Kind.TEXT_RESULT and numbers and _is_status(token, numbers[0], line, has_later_range):
        return False
    if token.column is ColumnRole.RESULT:
        return True
    if token.column in REFERENCE_ROLES:
        return token.kind is Kind.NUMBER and has_later_range
    if token.kind is Kind.INTERVAL:
        is_per_field = any(_PER_FIELD_UNIT.search(unit.folded) for unit in filter_kinds(line, Kind.UNIT))
        return (is_per_field or has_later_range) and not filter_kinds(later_candidates, Kind.NUMBER)
    if token.kind is Kind.BOUND and not has_later_range:
        follows_unit = any(unit.is_cell_start for unit in filter_kinds(line[1 : line.index(token)], Kind.UNIT))
        return not follows_unit and not filter_kinds(later_candidates, Kind.NUMBER)
    return True


def _is_status(text: Token, number: Token, line: Line, has_range: bool) -> bool:
    """Return whether `text` only qualifies the measured `number` after it, as in "Positive (48.2)"."""
    if text.column is not ColumnRole.RESULT:
        return has_range or _has_unit(number, line)
    return number.column is ColumnRole.RESULT and (has_range or number.is_cell_start)


def _is_part_of_name(line: Line, index: int) -> bool:
    """Recognise row numbers, and the numbers and words in "CA 125", "25-OH Vitamin D" and "Large platelets"."""
    token = line[index]
    following = line[index + 1 : index + 5]
    if following and following[0].text == ":" and not following[0].separator:
        return True
    if _is_hyphenated_word(following[:2]):
        return True
    if index == 0:
        is_result = token.column is ColumnRole.RESULT or (_has_unit(token, line) and "/" in following[0].text)
        return not is_result and bool(filter_kinds(following[:3], Kind.WORD))
    previous = line[index - 1]
    if previous.text in "([{" and not previous.is_cell_start:
        status = line[index - 2]
        follows_status = index > 2 and status.kind is Kind.TEXT_RESULT and status.is_cell_start
        return not (follows_status and token.kind is Kind.NUMBER)
    is_delimited = (
        token.is_cell_start
        or previous.text in ":="
        or (previous.is_cell_start and index > 1 and previous.kind is not Kind.WORD)
    )
    if is_delimited and (token.column is ColumnRole.RESULT or token.kind is Kind.TEXT_RESULT):
        return False
    if _is_followed_by_word(token, following):
        return True
    return not is_delimited and bool(re.fullmatch(r"[\d-]+", token.text)) and _has_later_value(line[index + 1 :])


def _is_hyphenated_word(tokens: list[Token]) -> bool:
    is_attached = len(tokens) == 2 and not tokens[0].separator and not tokens[1].separator
    return is_attached and tokens[0].text == "-" and tokens[1].kind is Kind.WORD


def _has_later_value(tokens: list[Token]) -> bool:
    """Return whether another value comes next, or begins a later cell."""
    tokens = [token for token in tokens if token.kind is not Kind.FLAG and token.column not in OTHER_NUMBER_ROLES]
    if not tokens:
        return False
    first = tokens[0]
    if first.folded in ("&", "and") and not first.is_cell_start and filter_kinds(tokens[1:2], Kind.NUMBER):
        return True
    if first.kind is Kind.BOUND and (first.column is ColumnRole.RESULT or filter_kinds(tokens[1:4], *RANGE_KINDS)):
        return True
    later_numbers = [
        token for token in filter_kinds(tokens, Kind.NUMBER) if first.is_cell_start and token.is_cell_start
    ]
    values = filter_kinds([first, *later_numbers], Kind.NUMBER, Kind.TEXT_RESULT)
    return first.text in ":=" or any(value.column not in REFERENCE_ROLES for value in values)


def _is_followed_by_word(token: Token, following: list[Token]) -> bool:
    """Return whether a word continues the cell of `token`, other than an unknown unit or the label of a range."""
    for index, other in enumerate(following):
        if other.is_cell_start or other.kind not in (Kind.WORD, Kind.SYMBOL):
            return False
        if other.kind is Kind.WORD:
            is_unit = any(later.text.startswith("/") for later in following[index + 1 : index + 2])
            is_label = following[0].separator and RANGE_LABEL.fullmatch(other.folded)
            is_decimal = token.kind is Kind.NUMBER and "." in token.text
            return bool(DURATION.fullmatch(other.folded)) or not (is_unit or is_label or is_decimal)
    return False
