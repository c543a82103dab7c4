"""Recognises a table's header line, and the role of each of its columns."""

import re
from typing import NamedTuple

from labkin.extraction.parsing.geometry import Box, measure_overlap, slice_box
from labkin.extraction.parsing.text import IDEOGRAPHS, compile_phrases, count_letters
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    compute_box,
    filter_kinds,
    join_folded,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import COLUMN_TITLES, ColumnRole

MIN_TITLE_COVERAGE = 0.5
MAX_TITLE_CELL_LENGTH = 120

_ANY_TITLE = compile_phrases(",".join([*COLUMN_TITLES.values(), "normal, abnormal"]))
_TITLES_BY_ROLE = {role: compile_phrases(titles) for role, titles in COLUMN_TITLES.items()}
_SPACE_BETWEEN_IDEOGRAPHS = re.compile(f"(?<=[{IDEOGRAPHS}]) (?=[{IDEOGRAPHS}])")
_MAIN_ROLES = {ColumnRole.NAME, ColumnRole.RESULT, ColumnRole.UNIT, ColumnRole.RANGE, ColumnRole.PREVIOUS}
_QUALIFYING_ROLES = (ColumnRole.RANGE, ColumnRole.LOW, ColumnRole.HIGH, ColumnRole.PREVIOUS)
"""In a title on two lines, such as "Previous / Result", these roles win; a later one wins over an earlier one."""


class Column(NamedTuple):
    role: ColumnRole
    box: Box


Header = list[Column]


def read_header(line: Line, adjacent_lines: list[Line]) -> Header | None:
    """Return the columns of `line` if it is a header. Titles can wrap onto `adjacent_lines`."""
    if filter_kinds(line, *RANGE_KINDS) or (filter_kinds(line, Kind.NUMBER) and filter_kinds(line, Kind.UNIT)):
        return None
    columns = _read_titles(line)
    main_roles = {column.role for column in columns} & _MAIN_ROLES
    if len(main_roles) < 2:
        return None
    for adjacent_line in adjacent_lines:
        if not filter_kinds(adjacent_line, Kind.NUMBER, *RANGE_KINDS) and _is_close(line, adjacent_line):
            columns = _merge_titles(columns, _read_titles(adjacent_line))
    roles = {column.role for column in columns}
    if not {ColumnRole.LOW, ColumnRole.HIGH} <= roles:
        columns = [column for column in columns if column.role not in (ColumnRole.LOW, ColumnRole.HIGH)]
    return sorted(columns, key=lambda column: column.box.left)


def _is_close(first: Line, second: Line) -> bool:
    return abs(first[0].box.center_y - second[0].box.center_y) <= 1.6 * first[0].box.height


def _read_titles(line: Line) -> Header:
    titles: list[tuple[str, Box]] = []
    for cell in _join_spaced_ideographs(split_cells(line)):
        text = _SPACE_BETWEEN_IDEOGRAPHS.sub("", join_folded(cell))
        if len(text) > MAX_TITLE_CELL_LENGTH or ":" in text[:-1]:
            continue
        matches = list(_ANY_TITLE.finditer(text))
        if sum(count_letters(match[0]) for match in matches) >= MIN_TITLE_COVERAGE * count_letters(text):
            box = compute_box(cell)
            titles += [
                (match[0], slice_box(box, match.start() / len(text), match.end() / len(text))) for match in matches
            ]
    roles = [_find_role(title) for title, _ in titles]
    # "Normal" is the title of a range, unless "Normal" and "Abnormal" are the result columns.
    has_split_results = ColumnRole.RESULT not in roles and any(title == "abnormal" for title, _ in titles)
    default_roles = {"normal": ColumnRole.RANGE, "abnormal": ColumnRole.FLAG}
    return [
        Column(role or (ColumnRole.RESULT if has_split_results else default_roles[title]), box)
        for role, (title, box) in zip(roles, titles, strict=True)
    ]


def _join_spaced_ideographs(cells: list[list[Token]]) -> list[list[Token]]:
    """Join the halves of a justified title such as "结　果"."""
    joined_cells: list[list[Token]] = []
    for cell in cells:
        if joined_cells and re.fullmatch(f"[{IDEOGRAPHS}] [{IDEOGRAPHS}]", join_folded(joined_cells[-1] + cell)):
            joined_cells[-1] = joined_cells[-1] + cell
        else:
            joined_cells.append(cell)
    return joined_cells


def _find_role(title: str) -> ColumnRole | None:
    return next((role for role, pattern in _TITLES_BY_ROLE.items() if pattern.fullmatch(title)), None)


def _merge_titles(columns: Header, wrapped_columns: Header) -> Header:
    def get_precedence(column: Column) -> int:
        return _QUALIFYING_ROLES.index(column.role) if column.role in _QUALIFYING_ROLES else -1

    for wrapped in wrapped_columns:
        overlapping = [column for column in columns if measure_overlap(column.box, wrapped.box) > 0]
        if all(get_precedence(wrapped) > get_precedence(column) for column in overlapping):
            columns = [column for column in columns if column not in overlapping] + [wrapped]
    return columns
