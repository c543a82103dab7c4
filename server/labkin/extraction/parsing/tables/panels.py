"""Separates tables that are printed side by side."""

import re
from bisect import bisect_left

from labkin.extraction.parsing.tables.headers import read_header
from labkin.extraction.parsing.text import consists_of, count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    filter_kinds,
    join_folded,
    split_cells,
    start_cell,
)
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METADATA, RANGE_CAPTION, RANGE_LABEL

MAX_PANEL_COUNT = 8
MAX_EDGE_SHIFT = 3.0
"""In text heights: perspective, indentation and centred titles move the left edge of the right table."""
MAX_LINE_DISTANCE = 6

_KIND_CODES = {
    Kind.WORD: "w",
    Kind.NUMBER: "n",
    Kind.TEXT_RESULT: "t",
    Kind.BOUND: "b",
    Kind.INTERVAL: "i",
    Kind.CODE: "i",
    Kind.UNIT: "u",
}
# One character a token: a value and its fields, then a second name (after an optional row number) and its value,
# which can follow its range.
_SECOND_RESULT = re.compile(
    r"(?<=[ntbiu])\.{0,4}(?P<name>(?:(?<=[btiu.])n\.?)?u?w[w.]{0,12}+)u?\.{0,2}(?:[ntb]|i[u.]{0,3}n)"
)


def split_panels(lines: list[Line]) -> list[list[Line]]:
    """Return the lines of each table from left to right. Full-width lines stay in the first panel."""
    panels: list[list[Line]] = []
    while lines and len(panels) < MAX_PANEL_COUNT - 1:
        left_lines, lines = _split_first_panel(lines)
        panels.append(left_lines)
    return [*panels, lines] if lines else panels


def _split_first_panel(lines: list[Line]) -> tuple[list[Line], list[Line]]:
    if (edge_x := _find_card_edge(lines)) is not None:
        return _split_lines(lines, [_find_first_cell_from(line, edge_x) for line in lines])
    starts = {
        index: start
        for index, line in enumerate(lines)
        if (start := _find_second_header(line) or _find_second_result(line))
    }
    if not starts:
        return lines, []
    indexes = list(starts)
    split_indexes = []
    for index, line in enumerate(lines):
        position = bisect_left(indexes, index)
        _, nearest = min((abs(other - index), other) for other in indexes[max(position - 1, 0) : position + 1])
        is_near = 0 < abs(nearest - index) <= MAX_LINE_DISTANCE
        edge_x = lines[nearest][starts[nearest]].box.left
        split_indexes.append(_find_name_at(line, edge_x) if is_near else starts.get(index, len(line)))
    return _split_lines(lines, split_indexes)


def _split_lines(lines: list[Line], split_indexes: list[int]) -> tuple[list[Line], list[Line]]:
    pairs = list(zip(lines, split_indexes, strict=True))
    right_lines = [start_cell(line[index:]) for line, index in pairs if index < len(line)]
    return [line[:index] for line, index in pairs if index], right_lines


def _find_card_edge(lines: list[Line]) -> float | None:
    """Cards on a patient portal caption each range. Return the left edge of a second card, if there is one."""
    for line in lines:
        cells = split_cells(line)
        is_range = (filter_kinds(cell, *RANGE_KINDS) and RANGE_CAPTION.search(join_folded(cell[:2])) for cell in cells)
        if len(cells) > 1 and all(is_range):
            return cells[1][0].box.left
    return None


def _find_first_cell_from(line: Line, edge_x: float) -> int:
    indexes = (
        index
        for index, token in enumerate(line)
        if token.is_cell_start and token.box.left >= edge_x - MAX_EDGE_SHIFT / 2 * token.box.height
    )
    return next(indexes, len(line))


def _find_second_header(line: Line) -> int | None:
    """Return the index at which a header repeats all its titles, including that of the name column."""
    middle = len(line) // 2
    if middle < 2 or line[0].folded != line[middle].folded or join_folded(line[:middle]) != join_folded(line[middle:]):
        return None
    header = read_header(line[:middle], []) or []
    return middle if any(column.role is ColumnRole.NAME for column in header) else None


def _find_second_result(line: Line) -> int | None:
    """Return the index of the token that starts a second result in `line`."""
    codes = "".join(_KIND_CODES.get(token.kind, ".") for token in line)
    first_value = re.search(r"w[^wntb]{0,6}[ntb]", codes)
    if not first_value:
        return None
    for match in _SECOND_RESULT.finditer(codes, first_value.end()):
        start, end = match.span("name")
        name = join_folded(filter_kinds(line[start:end], Kind.WORD))
        if consists_of(RANGE_LABEL, name) or METADATA.search(name) or not _ends_result(line, codes, start):
            continue
        has_fields = re.match(r"\.{0,3}(?:u\.{0,3}[bi]|[bi]\.{0,3}u)", codes[match.end() :])
        if ANALYTE.search(name) or (has_fields and line[start].is_cell_start and count_letters(name) > 1):
            is_prose = codes[match.end() : match.end() + 2] == "ww"
            return None if is_prose else start
    return None


def _ends_result(line: Line, codes: str, index: int) -> bool:
    """Distinguish a finished result before `index` from a name that contains a number, such as "CD 4 Lymphocytes"."""
    has_fields = re.search(r"[ntb]\.{0,3}[uibt]", codes[:index])
    value_cells = [cell for cell in split_cells(line[:index])[1:] if cell[0].kind in (Kind.NUMBER, Kind.TEXT_RESULT)]
    has_cells = any(token.is_cell_start for token in line[1 : index + 1]) or line[index - 1].text in ",;"
    return bool(has_fields and has_cells) or bool(value_cells and line[index].is_cell_start)


def _find_name_at(line: Line, edge_x: float) -> int:
    """Return the index of the name, title or row number that starts at `edge_x`, or else `len(line)`."""
    index = _find_first_cell_from(line, edge_x)
    words = filter_kinds(line[index : index + 2], Kind.WORD)
    is_name = bool(words) and not consists_of(RANGE_LABEL, join_folded(words))
    if index == 0 or (is_name and line[index].box.left - edge_x <= 2 * MAX_EDGE_SHIFT * line[index].box.height):
        return index
    return len(line)
