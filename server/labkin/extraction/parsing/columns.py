"""Labels each token of a table with the role of its column."""

from itertools import pairwise
from statistics import median

from labkin.extraction.parsing.geometry import Box, measure_overlap
from labkin.extraction.parsing.headers import Column, Header
from labkin.extraction.parsing.tables import Table
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    compute_box,
    filter_kinds,
    split_cells,
)
from labkin.extraction.parsing.values import find_value, list_candidates
from labkin.extraction.parsing.vocabulary.columns import OTHER_NUMBER_ROLES, ColumnRole

MAX_TITLE_DISTANCE = 4.0
"""The widest gap, in text heights, between a cell and its title: one can be centred and the other left-aligned."""
MIN_ALIGNED_SHARE = 0.6


def assign_columns(table: Table, previous_header: Header) -> Header:
    """Set `Token.column` from the first header that fits the rows or, failing that, from their alignment.

    Return the header that later tables inherit.
    """
    complete_lines = [line for line in table.lines if _is_complete(line)]
    headers = [header for header in (table.header, previous_header) if header]
    for header in headers:
        if _has_role(header, ColumnRole.RESULT) and _fits_lines(header, complete_lines):
            _label_tokens(table.lines, header)
            return header
        if header is table.header and _has_role(header, ColumnRole.PREVIOUS):
            break
    header = next((header for header in headers[:1] if not _has_role(header, ColumnRole.RESULT)), [])
    _label_tokens(complete_lines, header)
    _label_tokens(table.lines, header + _infer_columns(complete_lines))
    if headers and not header:
        _label_by_order(table.lines, headers[0])
    return headers[0] if headers and complete_lines else previous_header


def _has_role(header: Header, role: ColumnRole) -> bool:
    return any(column.role is role for column in header)


def _fits_lines(header: Header, complete_lines: list[Line]) -> bool:
    boxes = sorted(column.box for column in header)
    if all(second.left - first.right < first.height for first, second in pairwise(boxes)):
        # Titles that only spaces separate say nothing about positions.
        return False
    _label_tokens(complete_lines, header)
    fitting_count = sum(
        any(token.column is ColumnRole.RESULT for token in filter_kinds(line, Kind.NUMBER, Kind.TEXT_RESULT))
        for line in complete_lines
    )
    return 3 * fitting_count >= len(complete_lines)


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


def _label_by_order(lines: list[Line], header: Header) -> None:
    """Pair the numbers of a line with the numeric titles from left to right, if their counts are equal."""
    numeric_roles = (ColumnRole.RESULT, *OTHER_NUMBER_ROLES)
    roles = [column.role for column in sorted(header, key=lambda column: column.box) if column.role in numeric_roles]
    for line in lines if len(roles) > 1 else []:
        numbers = filter_kinds(list_candidates(line), Kind.NUMBER)
        for tokens in (numbers, filter_kinds(line, Kind.NUMBER)):
            if len(tokens) == len(roles):
                for token, role in zip(tokens, roles, strict=True):
                    token.column = role
                break


def _find_nearest_role(box: Box, header: Header, max_gap: float) -> ColumnRole | None:
    nearest = max(header, key=lambda column: measure_overlap(column.box, box), default=None)
    return nearest.role if nearest and measure_overlap(nearest.box, box) > -max_gap else None
