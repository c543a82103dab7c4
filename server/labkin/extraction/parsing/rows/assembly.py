"""Reads the lines of a table, and keeps the rows that are results."""

from labkin.extraction.parsing.results import MarkerWarning
from labkin.extraction.parsing.rows.evidence import MIN_RESULT_SCORE, is_unparsed_result, score_row
from labkin.extraction.parsing.rows.fields import Entry, Row, read_rows
from labkin.extraction.parsing.rows.inline_results import list_inline_results
from labkin.extraction.parsing.rows.names import is_analyte
from labkin.extraction.parsing.rows.non_results import has_tier_cells, list_target_entries
from labkin.extraction.parsing.rows.stacking import join_stacked_rows
from labkin.extraction.parsing.tokens import TEXT_KINDS, Kind, Line, join_folded, measure_distance
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import NOTE_CAPTION

MAX_ROW_DISTANCE = 5.0
"""In text heights."""
NEIGHBOR_LINE_COUNT = 3


def assemble_entries(lines: list[Line]) -> list[Entry]:
    entries = join_stacked_rows([Entry(line, read_rows(line)) for line in lines])
    scores = [max(map(score_row, entry.rows)) for entry in entries]
    notes = list_target_entries(entries) | _list_note_entries(entries, scores)
    scores = [0 if entry in notes else score for entry, score in zip(entries, scores, strict=True)]
    results = [
        entry.rows[0] if score >= MIN_RESULT_SCORE else None for entry, score in zip(entries, scores, strict=True)
    ]
    for index, entry in enumerate(entries):
        row = entry.rows[0]
        neighbors = list(filter(None, results[max(index - NEIGHBOR_LINE_COUNT, 0) : index + NEIGHBOR_LINE_COUNT + 1]))
        if results[index] or (scores[index] == MIN_RESULT_SCORE - 1 and _is_aligned_with(row, neighbors)):
            results[index] = row
        elif is_unparsed_result(entry, has_neighbors=bool(neighbors)):
            entry.rows = [
                Row(row.name or entry.line, None, row.unit, row.details, warnings={MarkerWarning.UNPARSED_LINE})
            ]
        else:
            entry.rows = [] if entry in notes else list_inline_results(entry)
    return entries


def _list_note_entries(entries: list[Entry], scores: list[int]) -> set[Entry]:
    """From a caption such as "Interpretation" or a line of tiers, only a clear result counts and ends the notes."""
    notes = set()
    is_in_notes = False
    for entry, score in zip(entries, scores, strict=True):
        row = entry.rows[0]
        is_measured = row.value is not None and row.value.kind is Kind.NUMBER and is_analyte(row.name)
        if score + is_measured > MIN_RESULT_SCORE:
            is_in_notes = False
        elif has_tier_cells(row) or NOTE_CAPTION.match(join_folded(entry.line[:4]).lstrip("*- ")):
            is_in_notes = True
        if is_in_notes:
            notes.add(entry)
    return notes


def _is_aligned_with(row: Row, results: list[Row]) -> bool:
    """Return whether the name and the value of `row` line up with those of a nearby result."""
    if row.value is None or row.value.column is not ColumnRole.RESULT or not row.value.is_cell_start:
        return False
    if row.value.kind in TEXT_KINDS and not is_analyte(row.name):
        results = [result for result in results if result.value and result.value.kind in TEXT_KINDS]
    start = row.name[0]
    return any(
        abs(measure_distance(start, result.name[0])) <= MAX_ROW_DISTANCE
        and abs(start.box.left - result.name[0].box.left) <= 1.5 * start.box.height
        for result in results
    )
