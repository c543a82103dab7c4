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
from labkin.extraction.parsing.vocabulary.labels import DURATION

MIN_TITLE_COVERAGE = 0.5
MAX_TITLE_CELL_LENGTH = 120

_DEFAULT_ROLES = {"normal": ColumnRole.RANGE, "abnormal": ColumnRole.FLAG}
_ANY_TITLE = compile_phrases(",".join([*COLUMN_TITLES.values(), *_DEFAULT_ROLES]))
_TITLES_BY_ROLE = {role: compile_phrases(titles) for role, titles in COLUMN_TITLES.items()}
_SPACE_BETWEEN_IDEOGRAPHS = re.compile(f"(?<=[{IDEOGRAPHS}]) (?=[{IDEOGRAPHS}])")
_AGE_GROUP = re.compile(rf"\D*\(\d+ ?- ?\d+ ?{DURATION.pattern}\)\D*")
_MAIN_ROLES = {ColumnRole.NAME, ColumnRole.RESULT, ColumnRole.UNIT, ColumnRole.RANGE, ColumnRole.PREVIOUS}
_QUALIFYING_ROLES = (ColumnRole.RANGE, ColumnRole.LOW, ColumnRole.HIGH, ColumnRole.PREVIOUS)
"""In a title on two lines, such as "Previous / Result", these roles win; a later one wins over an earlier one."""


class Column(NamedTuple):
    role: ColumnRole | None
    """None for a title outside the vocabulary."""
    box: Box


Header = list[Column]


def read_header(line: Line, adjacent_lines: list[Line]) -> Header | None:
    """Return the columns of `line` if it is a header. Titles can wrap onto `adjacent_lines`."""
    has_range = filter_kinds(line, *RANGE_KINDS) and not _AGE_GROUP.fullmatch(join_folded(line))
    if has_range or (filter_kinds(line, Kind.NUMBER) and filter_kinds(line, Kind.UNIT)):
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
    if ColumnRole.RESULT not in roles:
        columns = _add_unknown_columns(line, columns)
    return sorted(columns, key=lambda column: column.box.left)


def is_title(cell: list[Token]) -> bool:
    return bool(_find_titles(cell))


def _add_unknown_columns(line: Line, columns: Header) -> Header:
    """An unknown title, or a second title for names, can head the results, which must not take a neighbour's role."""
    extra_names = [column for column in columns if column.role is ColumnRole.NAME][1:]
    known = [column for column in columns if column not in extra_names]
    boxes = [compute_box(cell) for cell in split_cells(line) if filter_kinds(cell, Kind.WORD)]
    return known + [Column(None, box) for box in boxes if all(measure_overlap(box, other.box) <= 0 for other in known)]


def _is_close(first: Line, second: Line) -> bool:
    return abs(first[0].box.center_y - second[0].box.center_y) <= 1.6 * first[0].box.height


def _read_titles(line: Line) -> Header:
    cells = [titles for cell in _join_spaced_ideographs(split_cells(line)) if (titles := _find_titles(cell))]
    texts = [text for titles in cells for text, _ in titles]
    # "Normal" is the title of a range, unless "Normal" and "Abnormal" are the result columns.
    has_split_results = "abnormal" in texts and ColumnRole.RESULT not in map(_find_role, texts)
    default_roles = dict.fromkeys(_DEFAULT_ROLES, ColumnRole.RESULT) if has_split_results else _DEFAULT_ROLES
    return _resolve_repeated_roles(
        [[Column(_find_role(text) or default_roles[text], box) for text, box in titles] for titles in cells]
    )


def _find_titles(cell: list[Token]) -> list[tuple[str, Box]]:
    text = _SPACE_BETWEEN_IDEOGRAPHS.sub("", join_folded(cell))
    if len(text) > MAX_TITLE_CELL_LENGTH or ":" in text[:-1]:
        return []
    matches = list(_ANY_TITLE.finditer(text))
    if not matches or sum(count_letters(match[0]) for match in matches) < MIN_TITLE_COVERAGE * count_letters(text):
        return []
    box = compute_box(cell)
    return [(match[0], slice_box(box, match.start() / len(text), match.end() / len(text))) for match in matches]


def _resolve_repeated_roles(cells: list[Header]) -> Header:
    """After a column "Result", the same word in "Result Date" is only part of another title. So is a second "Test"."""
    header: Header = []
    for columns in cells:
        used_roles = {column.role for column in header} & {ColumnRole.NAME, ColumnRole.RESULT}
        new_roles = [column.role for column in columns if column.role not in used_roles]
        is_one_title = len(columns) == 2 and len(new_roles) == 1
        header += [column._replace(role=new_roles[0]) for column in columns] if is_one_title else columns
    return header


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
