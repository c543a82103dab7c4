"""Attaches the lines between results to them: the rest of a wrapped name, and further tiers of a range."""

from itertools import pairwise

from labkin.extraction.parsing.evidence import is_test_name
from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.names import is_name_ending, is_range_label, is_unfinished
from labkin.extraction.parsing.rows import Entry, Row, is_prose
from labkin.extraction.parsing.tokens import (
    NUMERIC_KINDS,
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    filter_kinds,
    join_folded,
    measure_distance,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METADATA

# Vertical distances between the centres of lines, in text heights.
MAX_WRAP_DISTANCE = 1.5
MAX_RANGE_LINE_DISTANCE = 2.4
ROW_GAP_RATIO = 1.2
"""The gap between two rows is at least this many times the gap between the lines of one cell."""
_UNRELATED_ROLES = (ColumnRole.PREVIOUS, ColumnRole.OTHER)


def attach_continuations(entries: list[Entry]) -> list[Entry]:
    """Return `entries` without the lines that became part of a name."""
    result_indexes = [index for index, entry in enumerate(entries) if entry.rows]
    wrapped_entries = set()
    for start, end in pairwise([-1, *result_indexes, len(entries)]):
        upper = entries[start] if start >= 0 else None
        lower = entries[end] if end < len(entries) else None
        between = entries[start + 1 : end]
        _attach_ranges(upper.rows[-1] if upper else None, between, lower.rows[0] if lower else None)
        if (
            upper
            and between
            and _is_wrapped_name(upper.rows[0], between[0].line, lower.line if lower and len(between) == 1 else None)
        ):
            name = upper.rows[0].name + split_cells(between[0].line)[0]
            for row in upper.rows:
                row.name = name
            wrapped_entries.add(between[0])
    _attach_column_units(entries)
    return [entry for entry in entries if entry not in wrapped_entries]


def _attach_column_units(entries: list[Entry]) -> None:
    """Where percentages and counts have a column each, their units can be the column titles."""
    titles: list[Token] = []
    for entry in entries:
        units = [token for token in filter_kinds(entry.line, Kind.UNIT) if token.is_cell_start]
        if len(units) > 1 and not filter_kinds(entry.line, *NUMERIC_KINDS):
            titles, entry.rows = units, []
        for row in entry.rows if len(entry.rows) > 1 else []:
            if row.value and not row.unit:
                row.unit = next((unit for unit in titles if measure_overlap(unit.box, row.value.box) > 0), None)


def _is_wrapped_name(row: Row, line: Line, next_line: Line | None) -> bool:
    cell = split_cells(line)[0]
    first, start = row.name[0], cell[0]
    distance = measure_distance(row.name[-1], start)
    is_aligned = -0.5 < (start.box.left - first.box.left) / first.box.height < 2
    if distance > MAX_WRAP_DISTANCE or not is_test_name(cell) or is_prose(cell) or METADATA.search(join_folded(cell)):
        return False
    if is_unfinished(row.name):
        return start.box.left < row.name[-1].box.right
    if not is_aligned or abs(start.box.height / first.box.height - 1) > 0.1:
        return False
    if start.text == "(" or is_name_ending(cell):
        return is_name_ending(cell)
    # A heading is at least as close to the row below it as to the row above.
    return next_line is not None and measure_distance(start, next_line[0]) > ROW_GAP_RATIO * distance


def _attach_ranges(upper: Row | None, between: list[Entry], lower: Row | None) -> None:
    """Give each range line to the row above, unless a wider gap shows that it is in the cell of the row below."""
    anchor = upper or lower
    if anchor is None:
        return
    parts = [part for entry in between if (part := _find_range_part(entry.line, anchor))]
    if not parts:
        return
    positions = [upper and upper.value, *(part[0] for part in parts), lower and lower.value]
    gaps = [
        measure_distance(first, second) if first and second else float("inf") for first, second in pairwise(positions)
    ]
    breaks = [index for index, gap in enumerate(gaps) if gap > MAX_RANGE_LINE_DISTANCE]
    if not breaks:
        breaks = [gaps.index(max(gaps)) if max(gaps) > ROW_GAP_RATIO * gaps[-1] else len(parts)]
    if upper:
        upper.range_lines += parts[: breaks[0]]
    if lower:
        lower.range_lines += parts[breaks[-1] :]


def _find_range_part(line: Line, row: Row) -> Line:
    """Return the cells of `line` that continue the range column."""
    if not filter_kinds(line, *RANGE_KINDS):
        cells = [cell for cell in split_cells(line) if cell[0].column is ColumnRole.RANGE and is_range_label(cell)]
        return [token for cell in cells for token in cell]
    min_left = (row.value or row.name[-1]).box.right
    cells = [
        cell
        for cell in split_cells(line)
        if cell[0].column is ColumnRole.RANGE
        or (cell[0].box.left > min_left and cell[0].column not in _UNRELATED_ROLES)
    ]
    part = [token for cell in cells if not is_prose(cell) for token in cell]
    other_tokens = [token for token in line if token not in part]
    is_other_table = filter_kinds(other_tokens, Kind.INTERVAL, Kind.BOUND) or is_range_label(other_tokens)
    return [] if is_other_table else part
