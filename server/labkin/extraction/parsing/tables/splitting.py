"""Divides lines into tables at their headers. In a cumulative report, dates are the titles of the result columns."""

from typing import NamedTuple

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.syntax.dates import DateOrder, parse_date
from labkin.extraction.parsing.tables.headers import Column, Header, read_header
from labkin.extraction.parsing.tokens import VALUE_KINDS, Kind, Line, Token, filter_kinds
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

MAX_HEADER_LINE_COUNT = 5
"""Times and sample numbers can come between the dates and the other titles."""

_BLOCK_CAPTION_ROLES = ([ColumnRole.RESULT, ColumnRole.RANGE], [ColumnRole.RESULT, ColumnRole.UNIT, ColumnRole.RANGE])


class Table(NamedTuple):
    header_line: Line
    header: Header
    lines: list[Line]


def split_tables(lines: list[Line], date_order: DateOrder | None) -> list[Table]:
    """The lines above the first header form a table without one."""
    tables = [Table([], [], [])]
    dates: list[Token] = []
    for index, line in enumerate(lines):
        following_lines = lines[index + 1 : index + 1 + MAX_HEADER_LINE_COUNT]
        header = read_header(line, lines[max(index - 1, 0) : index] + following_lines[:1])
        if header and following_lines and _is_block_caption(header, following_lines[0]):
            header = None
        line_dates = [token for token in filter_kinds(line, Kind.DATE) if token.is_cell_start]
        if not header and not _are_column_titles(line_dates, following_lines):
            tables[-1].lines.append(line)
            continue
        is_same_header = _has_no_rows(tables[-1])
        dates = line_dates or (dates if is_same_header else [])
        titles = header or (tables[-1].header if is_same_header else [])
        tables.append(Table(line, _add_date_columns(titles, dates, date_order), []))
    return tables


def _is_block_caption(header: Header, next_line: Line) -> bool:
    """Recognise the titles between the name of one test and its value."""
    first = next_line[0]
    starts_with_value = first.kind in VALUE_KINDS and measure_overlap(header[0].box, first.box) > -2 * first.box.height
    return starts_with_value and [column.role for column in header] in _BLOCK_CAPTION_ROLES


def _has_no_rows(table: Table) -> bool:
    return len(table.lines) < MAX_HEADER_LINE_COUNT and not any(filter_kinds(line, Kind.UNIT) for line in table.lines)


def _are_column_titles(dates: list[Token], following_lines: list[Line]) -> bool:
    return len(dates) >= 2 and any(_count_dated_values(line, dates) >= 2 for line in following_lines)


def _count_dated_values(line: Line, dates: list[Token]) -> int:
    if not filter_kinds(line, Kind.UNIT, Kind.INTERVAL):
        return 0
    numbers = filter_kinds(line, Kind.NUMBER)
    return sum(any(measure_overlap(number.box, date.box) > 0 for number in numbers) for date in dates)


def _add_date_columns(titles: Header, dates: list[Token], date_order: DateOrder | None) -> Header:
    """The latest date is the result, unless exactly one column has that title."""
    if not dates:
        return titles
    roles = [column.role for column in titles]
    has_result = roles.count(ColumnRole.RESULT) == 1 or ColumnRole.PREVIOUS in roles
    latest = None if has_result else max(dates, key=lambda token: parse_date(token.folded, date_order))
    header = [column for column in titles if column.role and (has_result or column.role is not ColumnRole.RESULT)]
    for date in dates:
        if not any(measure_overlap(column.box, date.box) > 0 for column in header):
            date.column = ColumnRole.RESULT if date is latest else ColumnRole.PREVIOUS
            header.append(Column(date.column, date.box))
    return header
