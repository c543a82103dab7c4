"""Applies column titles that are part of each result below them: a unit, or the sex or tier that a range is for."""

from dataclasses import replace

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.rows.fields import Entry
from labkin.extraction.parsing.rows.names import is_range_label
from labkin.extraction.parsing.tokens import (
    CELL_SEPARATOR,
    NUMERIC_KINDS,
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    merge_tokens,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import ANY_TIER, FEMALE, MALE


def apply_subheaders(entries: list[Entry]) -> None:
    _attach_column_units(entries)
    _attach_range_titles(entries)


def _attach_column_units(entries: list[Entry]) -> None:
    """Where percentages and counts have a column each, their units can be the column titles."""
    titles: list[Token] = []
    title_index = 0
    for index, entry in enumerate(entries):
        units = [token for token in filter_kinds(entry.line, Kind.UNIT) if token.is_cell_start]
        if len(units) > 1 and not filter_kinds(entry.line, *NUMERIC_KINDS):
            titles, title_index, entry.rows = units, index, []
        # The first row is the total count, which has no percentage.
        for row in entry.rows if len(entry.rows) > 1 or index == title_index + 1 else []:
            if row.value and not row.unit:
                row.unit = _find_title(titles, row.value)


def _attach_range_titles(entries: list[Entry]) -> None:
    """Where each sex or tier has a range column, copy its title before the range, as a label."""
    titles: list[Token] = []
    for entry in entries:
        if not entry.rows and len(line_titles := _list_range_titles(entry.line)) > 1:
            titles = line_titles
        for row in entry.rows if titles else []:
            ranges = [token for token in filter_kinds(row.details, *RANGE_KINDS) if token.is_cell_start]
            pairs = [(title, token) for token in ranges if (title := _find_title(titles, token))]
            if len(pairs) == len(ranges) > 1:
                for title, token in pairs:
                    label = replace(title, box=token.box, separator=CELL_SEPARATOR, column=ColumnRole.RANGE)
                    row.details.insert(row.details.index(token), label)


def _list_range_titles(line: Line) -> list[Token]:
    cells = split_cells(line)
    if len(cells) < 2 or filter_kinds(line, *NUMERIC_KINDS):
        return []
    titles = [merge_tokens(cell, Kind.WORD) for cell in cells if is_range_label(cell)]
    return [title for title in titles if any(label.search(title.folded) for label in (MALE, FEMALE, ANY_TIER))]


def _find_title(titles: list[Token], token: Token) -> Token | None:
    return next((title for title in titles if measure_overlap(title.box, token.box) > 0), None)
