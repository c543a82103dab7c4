"""Attaches a line such as "Reference range: 70-99", and the tiers that follow it, to the value above."""

from itertools import takewhile

from labkin.extraction.parsing.rows.fields import Entry, Row
from labkin.extraction.parsing.rows.names import is_annotation, is_range_label
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    filter_kinds,
    join_folded,
    measure_distance,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.labels import METHOD_CAPTION, RANGE_CAPTION
from labkin.extraction.parsing.vocabulary.values import BETWEEN_WORDS

MAX_CARD_LINE_DISTANCE = 4.0
"""Between the centres of consecutive lines, in text heights."""
MAX_CARD_LINE_COUNT = 5


def attach_captioned_range(entry: Entry, above: list[Entry]) -> bool:
    """Return whether `entry` became a range of the last result in `above`. Method lines can come in between."""
    line = entry.line
    if not above or filter_kinds(line, Kind.NUMBER):
        return False
    first_cell = split_cells(line)[0]
    if METHOD_CAPTION.match(line[0].folded):
        line = line[len(first_cell) :]
    if not line or not _is_range_statement(line):
        return False
    annotations = list(takewhile(_is_plain_annotation, reversed(above[-MAX_CARD_LINE_COUNT:][1:])))
    row = above[-1 - len(annotations)].rows[0]
    if not row.value or filter_kinds(row.details, *RANGE_KINDS):
        return False
    tiers = [other[0] for other in row.range_lines if other[0].box.top > row.value.box.top]
    upper_tokens = [row.value, *tiers, *(annotation.line[0] for annotation in annotations)]
    is_near = min(measure_distance(token, line[0]) for token in upper_tokens) <= MAX_CARD_LINE_DISTANCE
    if not is_near or not (tiers or RANGE_CAPTION.search(join_folded(line))):
        return False
    add_range_line(row, line)
    return True


def add_range_line(row: Row, line: Line) -> None:
    row.range_lines.append(line)
    row.unit = row.unit or next(iter(filter_kinds(line, Kind.UNIT)), None)


def _is_plain_annotation(entry: Entry) -> bool:
    return not entry.rows[0].value and is_annotation(entry.line)


def _is_range_statement(line: Line) -> bool:
    tokens = [token for token in line if token.folded not in ("the", "is", *BETWEEN_WORDS)]
    return is_range_label(tokens) or (bool(RANGE_CAPTION.match(line[0].folded)) and is_range_label(line[:4]))
