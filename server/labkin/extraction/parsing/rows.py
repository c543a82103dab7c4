"""Splits one line into the fields of its results."""

import re
from dataclasses import dataclass, field

from labkin.extraction.parsing.names import find_name
from labkin.extraction.parsing.results import MarkerWarning, Specimen
from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    NUMERIC_KINDS,
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    join_folded,
    merge_tokens,
    split_cells,
)
from labkin.extraction.parsing.units import find_unit
from labkin.extraction.parsing.values import REFERENCE_ROLES, find_value
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import RANGE_LABEL

MAX_FREE_TEXT_TOKEN_COUNT = 5
MIN_PROSE_WORD_COUNT = 5


@dataclass(slots=True, eq=False)
class Row:
    """The tokens of one result, before its numbers are read."""

    name: list[Token]
    value: Token | None
    unit: Token | None
    details: list[Token]
    """The other tokens of the line: flags, ranges and their labels, the method, the specimen."""
    range_lines: list[Line] = field(default_factory=list)
    """Parts of the reference range that are printed on other lines."""
    warnings: set[MarkerWarning] = field(default_factory=set)
    section: str | None = None
    specimen: Specimen | None = None


def read_rows(line: Line) -> list[Row]:
    """Return one row, or two for a line with two results. The name can be empty and the value None."""
    value = find_value(line)
    if value is None or value.kind is Kind.TEXT_RESULT:
        line, value = _merge_text_value(line, value)
    value_index = line.index(value) if value else len(split_cells(line)[0])
    name = find_name(line[:value_index], value)
    name_end = line.index(name[-1]) + 1 if name else 0
    details = [
        token
        for token in line[name_end:value_index] + _remove_prose(line[value_index:])
        if token is not value and token.column is not ColumnRole.PREVIOUS
    ]
    second_value = _find_second_value(value, details) if value else None
    if value and second_value:
        return _split_results(name, value, second_value, details)
    return [Row(name, value, find_unit(name, value, details), details)]


def _merge_text_value(line: Line, value: Token | None) -> tuple[Line, Token | None]:
    """Extend a text result to the end of its cell, or accept any short text in the result column."""
    for cell in split_cells(line)[1:]:
        is_free_text = cell[0].column is ColumnRole.RESULT and len(cell) <= MAX_FREE_TEXT_TOKEN_COUNT
        words = [token for token in cell if token.kind in (Kind.WORD, Kind.TEXT_RESULT)]
        if is_free_text and (words or join_folded(cell) == "+") and (value is None or value in cell):
            value = (words or cell)[0]
            break
    if value is None:
        return line, None
    start = line.index(value)
    end = start + 1
    while end < min(len(line), start + 2 * MAX_FREE_TEXT_TOKEN_COUNT) and _continues_text(line[end], line[end - 1]):
        end += 1
    while line[end - 1].text in "([,;:" and end > start + 1:
        end -= 1
    merged_value = merge_tokens(line[start:end], Kind.TEXT_RESULT)
    return [*line[:start], merged_value, *line[end:]], merged_value


def _continues_text(token: Token, previous: Token) -> bool:
    if token.is_cell_start or token.kind in (Kind.UNIT, Kind.FLAG, *RANGE_KINDS) or token.column in REFERENCE_ROLES:
        return False
    is_expected_text = token.kind is previous.kind is Kind.TEXT_RESULT and count_letters(token.text) > 0
    return not is_expected_text or token.column is ColumnRole.RESULT


def _remove_prose(tokens: list[Token]) -> list[Token]:
    """Remove the cells of a sidebar or a comment column."""
    return [
        token for index, cell in enumerate(split_cells(tokens)) if index == 0 or not is_prose(cell) for token in cell
    ]


def is_prose(tokens: list[Token]) -> bool:
    words = filter_kinds(tokens, Kind.WORD)
    if len(words) < MIN_PROSE_WORD_COUNT:
        return False
    return sum(not RANGE_LABEL.fullmatch(word.folded) for word in words) >= MIN_PROSE_WORD_COUNT


def _find_second_value(value: Token, details: list[Token]) -> Token | None:
    """Find the count beside a percentage, or the same result in a second unit."""
    fields = [token for token in filter_kinds(details, Kind.UNIT, *NUMERIC_KINDS) if token.box.left > value.box.left]
    numbers = filter_kinds(fields, Kind.NUMBER)
    if value.kind is not Kind.NUMBER or not numbers or numbers[0].column in (ColumnRole.LOW, ColumnRole.HIGH):
        return None
    index = fields.index(numbers[0])
    first_units = [unit.folded for unit in filter_kinds(fields[:index], Kind.UNIT)]
    second_units = [unit.folded for unit in filter_kinds(fields[index + 1 : index + 3], Kind.UNIT)]
    is_pair_of_limits = bool(filter_kinds(fields[index + 1 : index + 2], Kind.NUMBER))
    has_own_unit = first_units and second_units and first_units[0] != second_units[0]
    has_own_range = "%" in first_units + second_units and len(filter_kinds(fields, *RANGE_KINDS)) == 2
    return numbers[0] if (has_own_unit or has_own_range) and not is_pair_of_limits else None


def _split_results(name: list[Token], value: Token, second_value: Token, details: list[Token]) -> list[Row]:
    index = details.index(second_value)
    first_details, second_details = details[:index], details[index + 1 :]
    ranges = filter_kinds(second_details, *RANGE_KINDS)
    if len(ranges) == 2 and not filter_kinds(first_details, *RANGE_KINDS):
        start = second_details.index(ranges[0])
        end = start + 1 + len(filter_kinds(second_details[start + 1 : start + 2], Kind.UNIT))
        first_details += second_details[start:end]
        del second_details[start:end]
    return [
        Row(name, value, find_unit(name, value, first_details), first_details),
        Row(name, second_value, find_unit([], second_value, second_details), second_details),
    ]
