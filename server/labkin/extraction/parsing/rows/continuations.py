"""Attaches the lines between results to them: the rest of a wrapped name, unit or range."""

import re
from dataclasses import replace
from itertools import pairwise, product, takewhile

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.rows.evidence import is_test_name
from labkin.extraction.parsing.rows.fields import Entry, Row, is_prose
from labkin.extraction.parsing.rows.names import is_analyte, is_annotation, is_name_ending, is_unfinished
from labkin.extraction.parsing.rows.range_lines import ROW_GAP_RATIO, attach_range_lines
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    compute_box,
    join_folded,
    measure_distance,
    merge_tokens,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.labels import METADATA
from labkin.extraction.parsing.vocabulary.units import UNIT

MAX_WRAP_DISTANCE = 1.5
"""Between the centres of two lines, in text heights."""

_UNIT = re.compile(UNIT)


def attach_continuations(entries: list[Entry]) -> list[Entry]:
    """Return `entries` without the lines that became part of a name."""
    result_indexes = [index for index, entry in enumerate(entries) if entry.rows]
    wrapped_entries = set()
    for start, end in pairwise([-1, *result_indexes, len(entries)]):
        upper_rows = entries[start].rows if start >= 0 else []
        lower_row = entries[end].rows[0] if end < len(entries) else None
        between = entries[start + 1 : end]
        attach_range_lines(upper_rows[-1] if upper_rows else None, between, lower_row)
        if not upper_rows or not between:
            continue
        _join_wrapped_fields(upper_rows[-1], between[0].line)
        if _is_wrapped_name(upper_rows[0], between, lower_row):
            name = upper_rows[0].name + split_cells(between[0].line)[0]
            for row in upper_rows:
                row.name = name
            wrapped_entries.add(between[0])
    return [entry for entry in entries if entry not in wrapped_entries]


def _join_wrapped_fields(row: Row, line: Line) -> None:
    """Complete "mL/min/", "150 -" and a range without its unit from the cells under them."""
    for cell, lower_cell in product(split_cells(row.details), split_cells(line)):
        if measure_overlap(compute_box(cell), compute_box(lower_cell)) <= 0:
            continue
        unit = merge_tokens([*cell, replace(lower_cell[0], separator=""), *lower_cell[1:]], Kind.UNIT)
        if cell[0] is row.unit and _UNIT.fullmatch(unit.folded):
            row.unit = unit
        elif len(cell) > 1 and cell[-1].text == "-" and lower_cell[0].kind is Kind.NUMBER:
            row.details.append(lower_cell[0])
        elif not row.unit and cell[-1].kind in RANGE_KINDS and [token.kind for token in lower_cell] == [Kind.UNIT]:
            row.unit = lower_cell[0]


def _is_wrapped_name(row: Row, between: list[Entry], next_row: Row | None) -> bool:
    cell = split_cells(between[0].line)[0]
    first, start = row.name[0], cell[0]
    distance = measure_distance(row.name[-1], start)
    is_aligned = -0.5 < (start.box.left - first.box.left) / first.box.height < 2
    if distance > MAX_WRAP_DISTANCE or not is_test_name(cell) or is_prose(cell) or METADATA.search(join_folded(cell)):
        return False
    if is_unfinished(row.name):
        return start.box.left < row.name[-1].box.right
    if not is_aligned or abs(start.box.height / first.box.height - 1) > 0.1:
        return False
    if is_name_ending(cell):
        return True
    if start.text == "(" or (is_analyte(row.name) and not is_analyte(cell[:1])):
        # Text under a complete name is its method.
        return False
    # A heading is at least as close to the row below it as to the row above.
    starts = [entry.line[0] for entry in between] + (next_row.name[:1] if next_row else [])
    end = 1 + len(list(takewhile(lambda entry: is_annotation(entry.line), between[1:])))
    return end < len(starts) and measure_distance(starts[end - 1], starts[end]) > ROW_GAP_RATIO * distance
