"""Joins the fields of a result that are printed on separate lines, as on patient portals and in tall table rows."""

from dataclasses import replace

from labkin.extraction.parsing.results import MarkerWarning
from labkin.extraction.parsing.rows.captioned_ranges import (
    MAX_CARD_LINE_COUNT,
    MAX_CARD_LINE_DISTANCE,
    add_range_line,
    attach_captioned_range,
)
from labkin.extraction.parsing.rows.evidence import is_test_name
from labkin.extraction.parsing.rows.fields import Entry, Row, is_prose
from labkin.extraction.parsing.rows.names import (
    is_analyte,
    is_annotation,
    is_name_ending,
    is_qualifier,
    is_range_label,
    is_unfinished,
)
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    VALUE_KINDS,
    Kind,
    Token,
    filter_kinds,
    join_folded,
    measure_distance,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import VALUE_CAPTION
from labkin.extraction.parsing.vocabulary.sections import SUBSECTION

MAX_CELL_LINE_DISTANCE = 1.15
"""Between the centres of consecutive lines, in text heights."""


def join_stacked_rows(entries: list[Entry]) -> list[Entry]:
    """Return `entries` without the lines whose name or range moved to the line of their value."""
    joined: list[Entry] = []
    for entry in entries:
        row = entry.rows[0]
        if attach_captioned_range(entry, joined):
            continue
        if joined and row.value and row.value.kind is not Kind.WORD:
            if not row.name or (is_annotation(row.name) and (row.value.is_cell_start or row.details)):
                _join_unnamed_value(entry, row.value, joined)
            elif is_qualifier(row.name) and joined[-1].rows[0].value:
                _complete_qualifier(entry, joined[-1].rows[0])
            else:
                _join_name_start(entry, joined)
        joined.append(entry)
    return joined


def _join_unnamed_value(entry: Entry, value: Token, above: list[Entry]) -> None:
    """Walk up over method and range lines to the name."""
    lower_token = value
    for count, upper in enumerate(reversed(above[-MAX_CARD_LINE_COUNT:]), start=1):
        upper_row = upper.rows[0]
        if measure_distance(upper.line[0], lower_token) > MAX_CARD_LINE_DISTANCE:
            return
        is_detail = upper.line[0].kind in RANGE_KINDS or filter_kinds(upper.line, Kind.DATE)
        if is_test_name(upper_row.name) and upper_row.name[0].box.left < value.box.right and not is_detail:
            if upper_row.value and upper_row.value.kind is Kind.NUMBER and len(entry.rows) == 1:
                _name_second_unit(entry.rows[0], value, upper_row)
            elif not upper_row.value and not is_analyte(filter_kinds(upper_row.details, Kind.WORD)):
                _merge_card(entry, value, above[-count:])
                del above[-count:]
            return
        is_caption = is_range_label(upper.line) or (
            VALUE_CAPTION.match(upper.line[0].folded) and not filter_kinds(upper.line, *VALUE_KINDS)
        )
        if not (is_detail or is_caption or is_annotation(upper.line)):
            return
        lower_token = upper.line[0]


def _name_second_unit(row: Row, value: Token, upper_row: Row) -> None:
    """A value in another unit directly under a result repeats that result."""
    has_other_unit = row.unit and upper_row.unit and row.unit.folded != upper_row.unit.folded
    if has_other_unit and not row.name and value.kind is Kind.NUMBER and value.column in (None, ColumnRole.RESULT):
        row.name = upper_row.name
        _add_missing_name_warning(row, value)


def _merge_card(entry: Entry, value: Token, card: list[Entry]) -> None:
    row, name_row = entry.rows[0], card[0].rows[0]
    has_caption = row.name or len(card) > 1 or VALUE_CAPTION.search(join_folded(entry.line))
    is_under_name = value.box.left < name_row.name[-1].box.right
    if not has_caption and not is_under_name and measure_distance(name_row.name[-1], value) > MAX_CELL_LINE_DISTANCE:
        _add_missing_name_warning(row, value)
    for result in entry.rows:
        result.name = name_row.name
    row.unit = row.unit or name_row.unit
    for part in (name_row.details, *(other.line for other in card[1:])):
        if filter_kinds(part, *RANGE_KINDS):
            add_range_line(row, part)
    row.captions = [other.line for other in card[1:]]


def _add_missing_name_warning(row: Row, value: Token) -> None:
    """OCR may have missed the name on the line of `value`, in which case the name above is of another test."""
    if value.confidence < 1:
        row.warnings.add(MarkerWarning.AMBIGUOUS_VALUE)


def _complete_qualifier(entry: Entry, upper_row: Row) -> None:
    """Read "Direct" under "Bilirubin Total" as "Bilirubin Direct"."""
    words = filter_kinds(upper_row.name, Kind.WORD)
    subject = [word for word in words if not is_qualifier([word])]
    if len(subject) < len(words):
        for row in entry.rows:
            row.name = [replace(word, box=row.name[0].box) for word in subject] + row.name


def _join_name_start(entry: Entry, above: list[Entry]) -> None:
    """Handle a value beside the second line of its cell, which is a subtitle or the end of a wrapped name."""
    name, upper_row = entry.rows[0].name, above[-1].rows[0]
    if upper_row.value or upper_row.details or not is_test_name(upper_row.name) or is_prose(upper_row.name[2:]):
        return
    distance = measure_distance(upper_row.name[0], name[0])
    if distance > 2 or SUBSECTION.search(join_folded(upper_row.name)):
        return
    is_smaller = name[0].box.height < 0.85 * upper_row.name[0].box.height
    if is_smaller and distance < MAX_CELL_LINE_DISTANCE and not is_analyte(name):
        name = upper_row.name
    elif is_unfinished(upper_row.name) or is_name_ending(name) or (name[0].text, name[-1].text) == ("(", ")"):
        name = upper_row.name + name
    else:
        return
    for row in entry.rows:
        row.name = name
    above.pop()
