"""Divides lines into tables at their headers, and labels each token with the role of its column."""

from statistics import median
from typing import NamedTuple

from labkin.extraction.parsing.dates import DateOrder
from labkin.extraction.parsing.geometry import Box, measure_overlap
from labkin.extraction.parsing.headers import Column, Header, read_header
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    VALUE_KINDS,
    Kind,
    Line,
    Token,
    compute_box,
    filter_kinds,
    split_cells,
)
from labkin.extraction.parsing.values import find_value
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

MAX_TITLE_DISTANCE = 4.0
"""The widest gap, in text heights, between a cell and its title: one can be centred and the other left-aligned."""
MIN_ALIGNED_SHARE = 0.6


class Table(NamedTuple):
    header: Header
    lines: list[Line]


def split_tables(lines: list[Line], inherited_header: Header, date_order: DateOrder | None) -> list[Table]:
    """The lines above the first header continue the last table of the previous page, under `inherited_header`."""
    tables = [Table(inherited_header, [])]
    for index, line in enumerate(lines):
        adjacent_lines = lines[max(index - 1, 0) : index] + lines[index + 1 : index + 2]
        if header := read_header(line, adjacent_lines, date_order):
            _label_tokens([line], header)
            tables.append(Table(header, []))
        else:
            tables[-1].lines.append(line)
    return tables


def assign_columns(table: Table) -> None:
    """Set `Token.column` from the header or, where that is missing or does not fit, from the alignment of the rows."""
    complete_lines = [line for line in table.lines if _is_complete(line)]
    _label_tokens(table.lines, table.header)
    fitting_lines = [
        line
        for line in complete_lines
        if any(token.column is ColumnRole.RESULT for token in filter_kinds(line, *VALUE_KINDS))
    ]
    has_result_title = any(column.role is ColumnRole.RESULT for column in table.header)
    if has_result_title and 3 * len(fitting_lines) >= len(complete_lines):
        return
    header = [] if has_result_title else table.header
    _label_tokens(complete_lines, header)
    _label_tokens(table.lines, header + _infer_columns(complete_lines))


def _is_complete(line: Line) -> bool:
    has_fields = filter_kinds(line, Kind.NUMBER) and filter_kinds(line, Kind.UNIT, *RANGE_KINDS)
    return bool(has_fields) and any(token.is_cell_start for token in line[1:])


def _infer_columns(complete_lines: list[Line]) -> Header:
    values = [value for line in complete_lines if (value := find_value(line)) and value.kind is Kind.NUMBER]
    ranges = [token for line in complete_lines for token in filter_kinds(line, Kind.INTERVAL)[:1]]
    return _infer_column(ColumnRole.RESULT, values) + _infer_column(ColumnRole.RANGE, ranges)


def _infer_column(role: ColumnRole, tokens: list[Token]) -> list[Column]:
    if len(tokens) < 2:
        return []
    box = Box(median(token.box.left for token in tokens), 0, median(token.box.right for token in tokens), 0)
    aligned_count = sum(measure_overlap(box, token.box) > 0 for token in tokens)
    return [Column(role, box)] if aligned_count >= MIN_ALIGNED_SHARE * len(tokens) else []


def _label_tokens(lines: list[Line], header: Header) -> None:
    # With few titles, a cell that is merely near one probably belongs to a column without a title.
    max_distance = MAX_TITLE_DISTANCE if len(header) > 2 else 1
    for line in lines:
        cells = split_cells(line)
        for cell in cells:
            # The first cell is usually a name, which can reach far into the space before the result column.
            max_gap = 0 if cell is cells[0] and cell[0].kind is Kind.WORD else max_distance * cell[0].box.height
            cell_role = _find_nearest_role(compute_box(cell), header, max_gap)
            for token in cell:
                token.column = (_find_nearest_role(token.box, header, 0) if len(cell) > 1 else None) or cell_role


def _find_nearest_role(box: Box, header: Header, max_gap: float) -> ColumnRole | None:
    nearest = max(header, key=lambda column: measure_overlap(column.box, box), default=None)
    return nearest.role if nearest and measure_overlap(nearest.box, box) > -max_gap else None
