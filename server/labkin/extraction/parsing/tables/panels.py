"""Separates tables that are printed side by side."""

from bisect import bisect_left
from itertools import takewhile
from statistics import median_low

from labkin.extraction.parsing.tables.headers import read_header
from labkin.extraction.parsing.tables.panel_starts import find_panel_start, skip_trailing_cells
from labkin.extraction.parsing.text import consists_of
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    filter_kinds,
    join_folded,
    split_cells,
    start_cell,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import RANGE_CAPTION, RANGE_LABEL

MAX_PANEL_COUNT = 8
MAX_EDGE_SHIFT = 3.0
"""In text heights: perspective, indentation and centred titles move the left edge of the right table."""
MAX_LINE_DISTANCE = 6
EDGE_WINDOW_RADIUS = 2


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
    starts = {index: start for index, line in enumerate(lines) if (start := find_panel_start(line))}
    return _split_lines(lines, _list_split_indexes(lines, starts)) if starts else (lines, [])


def _list_split_indexes(lines: list[Line], starts: dict[int, int]) -> list[int]:
    """Extend the edge that `starts` shows to the neighbouring lines, for as long as both sides have a number."""
    line_indexes = list(starts)
    edges = [lines[index][start].box.left for index, start in starts.items()]
    split_indexes = []
    last_split_index = line_indexes[0]
    for index, line in enumerate(lines):
        position = bisect_left(line_indexes, index)
        window = slice(max(position - EDGE_WINDOW_RADIUS, 0), position + EDGE_WINDOW_RADIUS + 1)
        distances = [abs(other - index) for other in line_indexes[window]]
        max_distance = max(MAX_LINE_DISTANCE, min(distances))
        edge_x = median_low(x for x, distance in zip(edges[window], distances, strict=True) if distance <= max_distance)
        is_near = min(*distances, abs(last_split_index - index)) <= MAX_LINE_DISTANCE
        split_index = _choose_split(line, edge_x, starts.get(index)) if is_near else len(line)
        if filter_kinds(line[:split_index], Kind.NUMBER) and filter_kinds(line[split_index:], Kind.NUMBER):
            last_split_index = index
        split_indexes.append(split_index)
    return split_indexes


def _choose_split(line: Line, edge_x: float, start: int | None) -> int:
    """A name exactly at `edge_x` overrides `start`, which can be inside a name such as "Very Low Density"."""
    index = _find_name_at(line, edge_x)
    if start is None:
        return len(line) if 0 < index < len(line) and _is_single_header(line) else index
    is_at_edge = 0 < index < len(line) and abs(line[index].box.left - edge_x) < line[index].box.height
    return index if is_at_edge and index < start else start


def _is_single_header(line: Line) -> bool:
    """The header of one full-width table repeats no title."""
    titles = [join_folded(cell) for cell in split_cells(line)]
    roles = [column.role for column in read_header(line, []) or []]
    return roles.count(ColumnRole.NAME) == 1 and len(set(titles)) == len(titles)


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


def _find_name_at(line: Line, edge_x: float) -> int:
    """Return the index of the name, title or row number that starts at `edge_x`, or else `len(line)`."""
    index = skip_trailing_cells(line, _find_first_cell_from(line, edge_x))
    name_start = takewhile(lambda token: token.kind not in RANGE_KINDS, line[index : index + 4])
    words = filter_kinds(name_start, Kind.WORD)
    is_name = bool(words) and not consists_of(RANGE_LABEL, join_folded(words))
    if index == 0 or (is_name and line[index].box.left - edge_x <= 2 * MAX_EDGE_SHIFT * line[index].box.height):
        return index
    return len(line)
