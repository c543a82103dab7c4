"""Turns the lines of a table into rows, joining the names and ranges that continue on other lines."""

from dataclasses import dataclass
from itertools import pairwise

from labkin.extraction.parsing.evidence import MIN_RESULT_SCORE, is_test_name, is_unparsed_result, score_row
from labkin.extraction.parsing.names import is_annotation
from labkin.extraction.parsing.results import MarkerWarning
from labkin.extraction.parsing.rows import Row, is_prose, read_rows
from labkin.extraction.parsing.tokens import Kind, Line, Token, join_folded
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole

MAX_NAME_DISTANCE = 2.2
"""The largest vertical distance, in text heights, between a value and a name on another line."""
MAX_ROW_DISTANCE = 5.0


@dataclass(slots=True, eq=False)
class Entry:
    """A line and the results that it holds."""

    line: Line
    rows: list[Row]


def assemble_entries(lines: list[Line]) -> list[Entry]:
    entries = [Entry(line, read_rows(line)) for line in lines]
    for above, entry in pairwise(entries):
        _inherit_name(entry, above)
    entries = [entry for entry in entries if entry.rows]
    scores = [max(map(score_row, entry.rows)) for entry in entries]
    results = [entry if score >= MIN_RESULT_SCORE else None for entry, score in zip(entries, scores, strict=True)]
    for index, entry in enumerate(entries):
        row = entry.rows[0]
        neighbors = [other for other in results[max(index - 3, 0) : index + 4] if other]
        if results[index] or (scores[index] == MIN_RESULT_SCORE - 1 and _is_among(entry, neighbors)):
            results[index] = entry
        elif row.value is None and is_unparsed_result(row):
            row.warnings.add(MarkerWarning.UNPARSED_LINE)
        else:
            entry.rows = []
    return entries


def measure_distance(upper: Token, lower: Token) -> float:
    """Return the vertical distance between the centres of two tokens, in text heights."""
    return (lower.box.center_y - upper.box.center_y) / max(upper.box.height, lower.box.height)


def _inherit_name(entry: Entry, above: Entry) -> None:
    """Give the name of `above` to a value that is printed alone, beside its method, or beside the end of its name."""
    row, upper_row = entry.rows[0], above.rows[0]
    if not row.value or not is_test_name(upper_row.name) or upper_row.name[0].box.left > row.value.box.right:
        return
    if measure_distance(upper_row.name[-1], row.value) > MAX_NAME_DISTANCE:
        return
    if upper_row.value:
        is_second_unit = row.unit and upper_row.unit and row.unit.folded != upper_row.unit.folded
        if is_second_unit and not is_test_name(row.name) and row.value.kind is Kind.NUMBER:
            row.name = upper_row.name
            if row.value.confidence < 1:
                # OCR may have missed the name of a different test.
                row.warnings.add(MarkerWarning.AMBIGUOUS_VALUE)
        return
    if not row.name or is_annotation(row.name) or _is_subtitle(row.name, upper_row.name):
        name = upper_row.name
    elif _is_end_of_name(row.name, upper_row.name) and not upper_row.details:
        name = upper_row.name + row.name
    else:
        return
    for result in entry.rows:
        result.name = name
    row.unit = row.unit or upper_row.unit
    if upper_row.details:
        row.range_lines.append(upper_row.details)
    above.rows = []


def _is_subtitle(name: list[Token], upper_name: list[Token]) -> bool:
    is_smaller = name[0].box.height < 0.85 * upper_name[0].box.height
    return is_smaller and not ANALYTE.search(join_folded(name)) and measure_distance(upper_name[0], name[0]) < 1.1


def _is_end_of_name(name: list[Token], upper_name: list[Token]) -> bool:
    is_parenthesized = name[0].text == "(" and name[-1].text == ")"
    return not is_prose(upper_name[2:]) and (is_parenthesized or is_unfinished(upper_name))


def is_unfinished(name: list[Token]) -> bool:
    text = join_folded(name)
    return text.count("(") > text.count(")") or text.endswith((",", "/", "&", " of", " de", " di"))


def _is_among(entry: Entry, results: list[Entry]) -> bool:
    """Return whether the name and the value of `entry` line up with those of a nearby result."""
    row = entry.rows[0]
    if row.value is None or row.value.column is not ColumnRole.RESULT:
        return False
    start = row.name[0]
    return any(
        abs(measure_distance(start, other)) <= MAX_ROW_DISTANCE
        and abs(start.box.left - other.box.left) <= 1.5 * start.box.height
        for other in (result.rows[0].name[0] for result in results)
    )
