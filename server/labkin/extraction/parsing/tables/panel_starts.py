"""Finds where a second table starts within one line, from the content of that line alone."""

import re

from labkin.extraction.parsing.rows.names import is_annotation
from labkin.extraction.parsing.tables.headers import read_header
from labkin.extraction.parsing.text import consists_of, count_letters
from labkin.extraction.parsing.tokens import Kind, Line, filter_kinds, join_folded, split_cells
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METADATA, RANGE_LABEL, VALUE_CAPTION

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


def find_panel_start(line: Line) -> int | None:
    return _find_second_header(line) or _find_second_result(line)


def skip_trailing_cells(line: Line, index: int) -> int:
    """Advance `index` past a unit or a method that ends its cell, and so belongs to the left table."""
    for cell in split_cells(line[index:])[:-1] if index else []:
        if not (is_annotation(cell) or [token.kind for token in cell] == [Kind.UNIT]):
            break
        index += len(cell)
    return index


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
        start, end = skip_trailing_cells(line, match.start("name")), match.end("name")
        name = join_folded(filter_kinds(line[start:end], Kind.WORD))
        is_label = consists_of(RANGE_LABEL, name) or consists_of(VALUE_CAPTION, name)
        if is_label or METADATA.search(name) or not _ends_result(line, codes, start):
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
