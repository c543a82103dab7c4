"""Labels each token of a table with the role of its column."""

from itertools import pairwise
from statistics import median

from labkin.extraction.parsing.geometry import Box, measure_overlap
from labkin.extraction.parsing.rows.values import find_value, list_candidates
from labkin.extraction.parsing.syntax.artifacts import mark_low_confidence
from labkin.extraction.parsing.tables.false_intervals import split_false_intervals
from labkin.extraction.parsing.tables.headers import Column, Header
from labkin.extraction.parsing.tables.splitting import Table
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    compute_box,
    filter_kinds,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import OTHER_NUMBER_ROLES, ColumnRole

MAX_TITLE_DISTANCE = 4.0
"""The widest gap, in text heights, between a cell and its title: one can be centred and the other left-aligned."""
MIN_ALIGNED_RATIO = 0.6


def assign_columns(table: Table, previous_header: Header) -> Header:
    """Set `Token.column` from the first header that fits the rows or, failing that, from their alignment.

    Return the header that later tables inherit.
    """
    complete_lines = [line for line in table.lines if _is_complete(line)]
    headers = [header for header in (table.header, previous_header) if header]
    for header in headers:
        if _has_role(header, ColumnRole.RESULT) and not _is_inline(header):
            _label_tokens(table.lines, header)
            if 3 * sum(map(_has_labeled_result, complete_lines)) >= len(complete_lines):
                _recover_results(table.lines, header)
                return header
        if header is table.header and _has_role(header, ColumnRole.PREVIOUS):
            break
    header = next((header for header in headers[:1] if not _has_role(header, ColumnRole.RESULT)), [])
    _label_tokens(table.lines, header)
    if inferred_columns := _infer_columns(table.lines):
        _label_tokens(table.lines, [column for column in header if column.role] + inferred_columns)
    if headers and not header and (table.header or _is_inline(previous_header)):
        _label_by_order(table.lines, headers[0])
    return headers[0] if headers and complete_lines else previous_header


def _has_role(header: Header, role: ColumnRole) -> bool:
    return any(column.role is role for column in header)


def _is_inline(header: Header) -> bool:
    """Titles that only spaces separate give the order of the columns, but not their positions."""
    boxes = sorted((column.box for column in header), key=lambda box: box.left)
    return all(second.left - first.right < first.height for first, second in pairwise(boxes))


def _has_labeled_result(line: Line) -> bool:
    return any(token.column is ColumnRole.RESULT for token in filter_kinds(line, Kind.NUMBER, Kind.TEXT_RESULT))


def _recover_results(lines: list[Line], header: Header) -> None:
    for line in lines:
        if not _has_labeled_result(line) and filter_kinds(line, Kind.INTERVAL):
            line[:] = split_false_intervals(line, header)
            _label_tokens([line], header)


def _is_complete(line: Line) -> bool:
    has_fields = filter_kinds(line, Kind.NUMBER) and filter_kinds(line, Kind.UNIT, *RANGE_KINDS)
    return bool(has_fields) and any(token.is_cell_start for token in line[1:])


def _infer_columns(lines: list[Line]) -> Header:
    """Locate the result and range columns from the rows that are clear without them."""
    unambiguous_lines = [line for line in lines if _is_complete(line) or _has_text_cell(line)]
    values = filter_kinds(filter(None, map(find_value, unambiguous_lines)), Kind.NUMBER, Kind.TEXT_RESULT)
    ranges = [
        token
        for line in filter(_is_complete, lines)
        for token in filter_kinds(list_candidates(line), Kind.INTERVAL)[:1]
    ]
    return _infer_column(ColumnRole.RESULT, values) + _infer_column(ColumnRole.RANGE, ranges)


def _has_text_cell(line: Line) -> bool:
    return any(token.is_cell_start for token in filter_kinds(line[1:], Kind.TEXT_RESULT)) and line[0].kind is Kind.WORD


def _infer_column(role: ColumnRole, tokens: list[Token]) -> list[Column]:
    if len(tokens) < 2:
        return []
    box = Box(median(token.box.left for token in tokens), 0, median(token.box.right for token in tokens), 0)
    aligned_count = sum(measure_overlap(box, token.box) > 0 for token in tokens)
    return [Column(role, box)] if aligned_count >= MIN_ALIGNED_RATIO * len(tokens) else []


def _label_tokens(lines: list[Line], header: Header) -> None:
    # With few titles, a cell that is merely near one probably belongs to a column without a title.
    max_distance = MAX_TITLE_DISTANCE if len(header) > 2 else 1
    for line in lines:
        cells = split_cells(line)
        for cell in cells:
            # The first cell is usually a name, which can reach far into the space before the result column.
            is_name = cell is cells[0] and any(token.kind is Kind.WORD for token in cell)
            _label_cell(cell, header, max_gap=0 if is_name else max_distance * cell[0].box.height)


def _label_cell(cell: list[Token], header: Header, max_gap: float) -> None:
    """A token takes the role of the title above it, or else of the title nearest to its cell."""
    box = compute_box(cell)
    overlaps = [measure_overlap(column.box, box) for column in header]
    best_overlap = max(overlaps, default=-max_gap)
    cell_role = header[overlaps.index(best_overlap)].role if best_overlap > -max_gap else None
    spanned_columns = [column for column, overlap in zip(header, overlaps, strict=True) if overlap > 0]
    for token in cell:
        token.column = cell_role
    for column in spanned_columns if len(spanned_columns) > 1 else []:
        for token in cell:
            is_overflowing_range = token.kind is Kind.INTERVAL and cell[0].column is ColumnRole.RANGE
            if is_overflowing_range:
                token.column = ColumnRole.RANGE
            elif column.box.left < token.box.right and token.box.left < column.box.right:
                token.column = column.role


def _label_by_order(lines: list[Line], header: Header) -> None:
    """Pair the numbers of a line with the numeric titles from left to right, if their counts are equal."""
    numeric_roles = (ColumnRole.RESULT, *OTHER_NUMBER_ROLES)
    columns = sorted(header, key=lambda column: column.box.left)
    roles = [column.role for column in columns if column.role in numeric_roles]
    if len(roles) < 2:
        return
    for line in lines:
        candidates = filter_kinds(list_candidates(line), Kind.NUMBER)
        numbers = candidates if len(candidates) == len(roles) else filter_kinds(line, Kind.NUMBER)
        if len(numbers) != len(roles):
            continue
        for token, role in zip(numbers, roles, strict=True):
            token.column = role
        if numbers != candidates and not filter_kinds(line, Kind.DATE):
            # "MCV 91 88" has two results, but "CA 125 14" has one.
            mark_low_confidence(numbers)
