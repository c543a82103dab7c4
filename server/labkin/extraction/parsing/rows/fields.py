"""Splits one line into the fields of its results."""

from dataclasses import dataclass, field

from labkin.extraction.parsing.results import MarkerWarning, Specimen
from labkin.extraction.parsing.rows.names import find_name
from labkin.extraction.parsing.rows.second_values import find_second_value, split_details
from labkin.extraction.parsing.rows.text_values import merge_text_value
from labkin.extraction.parsing.rows.units import find_unit
from labkin.extraction.parsing.rows.values import find_value
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import RANGE_LABEL
from labkin.extraction.parsing.vocabulary.values import PLACEHOLDER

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
    captions: list[Line] = field(default_factory=list)
    """Lines between a name and its value, which can state the specimen."""
    warnings: set[MarkerWarning] = field(default_factory=set)
    section: str | None = None
    specimen: Specimen | None = None


@dataclass(slots=True, eq=False)
class Entry:
    """A line and the rows that it holds."""

    line: Line
    rows: list[Row]


def read_rows(line: Line) -> list[Row]:
    """Return one row, or two for a line with two results. The name can be empty and the value None."""
    line = _move_name_to_front(line)
    value = find_value(line)
    if value is None or value.kind is Kind.TEXT_RESULT:
        line, value = merge_text_value(line, value)
    value_index = line.index(value) if value else _find_name_end(line)
    name = find_name(line[:value_index], value)
    name_end = line.index(name[-1]) + 1 if name else 0
    tokens = line[name_end:value_index] + _remove_prose(line[value_index:])
    details = _remove_previous_results([token for token in tokens if token is not value])
    if value and (second_value := find_second_value(value, details)):
        first_details, second_details = split_details(details, second_value)
        return [
            Row(name, value, find_unit(name, value, first_details), first_details),
            Row(name, second_value, find_unit([], second_value, second_details), second_details),
        ]
    warnings = (
        {MarkerWarning.AMBIGUOUS_VALUE} if value and _may_be_previous_result(value, line[:value_index]) else set()
    )
    return [Row(name, value, find_unit(name, value, details), details, warnings=warnings)]


def _remove_previous_results(tokens: list[Token]) -> list[Token]:
    """A unit under that title stays, and so does an interval if the range column has none."""
    has_range = any(token.column is ColumnRole.RANGE for token in filter_kinds(tokens, *RANGE_KINDS))
    kept_kinds = (Kind.UNIT,) if has_range else (Kind.UNIT, Kind.INTERVAL)
    return [token for token in tokens if token.column is not ColumnRole.PREVIOUS or token.kind in kept_kinds]


def _may_be_previous_result(value: Token, preceding_tokens: list[Token]) -> bool:
    """Numbers that are far from their titles can each be taken for the next column."""
    has_previous = any(token.column is ColumnRole.PREVIOUS for token in filter_kinds(preceding_tokens, Kind.NUMBER))
    return has_previous and value.column is not ColumnRole.RESULT


def _move_name_to_front(line: Line) -> Line:
    if line[0].column not in (ColumnRole.RESULT, ColumnRole.RANGE, ColumnRole.UNIT) or line[0].kind is Kind.WORD:
        return line
    cells = sorted(split_cells(line), key=lambda cell: cell[0].column is not ColumnRole.NAME)
    return [token for cell in cells for token in cell]


def _find_name_end(line: Line) -> int:
    """Without a value, the name ends with its cell or at a placeholder."""
    cell = split_cells(line)[0]
    is_placeholder = [len(token.text) > 1 and bool(PLACEHOLDER.fullmatch(token.text)) for token in cell]
    return is_placeholder.index(True) if any(is_placeholder) else len(cell)


def _remove_prose(tokens: list[Token]) -> list[Token]:
    """Remove the cells of a sidebar or a comment column."""
    if not is_prose(tokens):
        return tokens
    return [
        token for index, cell in enumerate(split_cells(tokens)) if index == 0 or not is_prose(cell) for token in cell
    ]


def is_prose(tokens: list[Token]) -> bool:
    words = filter_kinds(tokens, Kind.WORD)
    if len(words) < MIN_PROSE_WORD_COUNT:
        return False
    return sum(not RANGE_LABEL.fullmatch(word.folded) for word in words) >= MIN_PROSE_WORD_COUNT
