"""Gives each row its section heading and its specimen."""

from dataclasses import dataclass

from labkin.extraction.parsing.results import Specimen
from labkin.extraction.parsing.rows.evidence import is_test_name
from labkin.extraction.parsing.rows.fields import Entry, Row
from labkin.extraction.parsing.rows.range_lines import ROW_GAP_RATIO
from labkin.extraction.parsing.text import count_letters
from labkin.extraction.parsing.tokens import (
    VALUE_KINDS,
    Kind,
    Line,
    filter_kinds,
    join_folded,
    join_text,
    measure_distance,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import METADATA, SENTENCE_WORD
from labkin.extraction.parsing.vocabulary.sections import (
    BLOOD_PANEL,
    SERUM,
    SPECIMEN_CAPTION,
    SPECIMEN_CODES,
    SPECIMEN_NAMES,
    SUBSECTION,
)

MAX_HEADING_WORD_COUNT = 7
MAX_HEADING_LINE_DISTANCE = 5
"""The most lines from a heading to its first result; subheadings and specimen details come in between."""


@dataclass(slots=True)
class _Context:
    section: str | None = None
    specimen: Specimen | None = None
    has_results: bool = False
    """Whether a result followed the line that set `specimen`. Only then can an unknown heading end its scope."""


def assign_sections(entries: list[Entry]) -> None:
    """Set `Row.section` and `Row.specimen`. `entries` spans all pages, as a section can."""
    context = _Context()
    for index, entry in enumerate(entries):
        following = entries[index + 1 : index + 1 + MAX_HEADING_LINE_DISTANCE]
        for row in entry.rows:
            row.section = context.section
            row.specimen = _find_own_specimen(row, following) or context.specimen
            context.has_results = True
        if entry.rows:
            continue
        is_before_result = any(other.rows for other in following)
        if is_before_result and _is_heading(entry.line) and not _is_subtitle(entries, index):
            _enter_section(context, entry.line, is_above_result=bool(following[0].rows))
        if specimens := _list_declared_specimens(entry.line):
            context.specimen = specimens[0] if len(specimens) == 1 else None
            context.has_results = False


def _enter_section(context: _Context, line: Line, is_above_result: bool) -> None:
    text = join_folded(line)
    specimens = _list_specimens(text)
    is_subsection = bool(SUBSECTION.search(text))
    if specimens or (BLOOD_PANEL.search(text) and not is_subsection and (context.has_results or not context.specimen)):
        context.specimen = specimens[0] if specimens else Specimen.BLOOD
        context.has_results = False
    elif not ANALYTE.search(text) and not (
        is_above_result and line[0].column in (None, ColumnRole.NAME, ColumnRole.RESULT)
    ):
        return
    elif context.has_results and not is_subsection:
        context.specimen = None
    if not (is_subsection and not specimens and context.section):
        context.section = join_text(split_cells(line)[0]).strip(":-* ")


def _is_heading(line: Line) -> bool:
    cells = split_cells(line)
    text = join_folded(cells[0])
    if len(cells) > 2 or len(filter_kinds(cells[0], Kind.WORD)) > MAX_HEADING_WORD_COUNT or count_letters(text) < 2:
        return False
    if text.startswith("(") or text.endswith("."):
        return False
    has_values = bool(filter_kinds(line, Kind.DATE, Kind.CODE)) or cells[-1][0].kind in VALUE_KINDS
    is_metadata = METADATA.search(text) and not _list_specimens(text) and not BLOOD_PANEL.search(text)
    return not (has_values or is_metadata or SENTENCE_WORD.search(text)) and is_test_name(cells[0])


def _is_subtitle(entries: list[Entry], index: int) -> bool:
    """A method is closer to the result above it than to the next line, whereas a heading never is."""
    if index == 0 or not entries[index - 1].rows:
        return False
    upper, middle, lower = (entry.line[0].box.center_y for entry in entries[index - 1 : index + 2])
    return 0 < ROW_GAP_RATIO * (middle - upper) < lower - middle


def _list_specimens(folded_text: str) -> list[Specimen]:
    return [specimen for specimen, pattern in SPECIMEN_NAMES.items() if pattern.search(folded_text)]


def _list_declared_specimens(line: Line) -> list[Specimen]:
    """Read a caption such as "Specimen: Urine"."""
    text = join_folded(line)
    caption = SPECIMEN_CAPTION.search(text)
    return _list_specimens(text[caption.end() :]) if caption and not SENTENCE_WORD.search(text) else []


def _find_own_specimen(row: Row, following: list[Entry]) -> Specimen | None:
    """Look in the specimen column, in the name, and in a caption directly under the row."""
    column_text = join_folded(token for token in row.details if token.column is ColumnRole.SPECIMEN)
    name = join_folded(row.name)
    code = column_text or (name[0] if name[1:2] in ("-", "_") else "")
    if code in SPECIMEN_CODES:
        return SPECIMEN_CODES[code]
    # "Blood" and "Red blood cells" are also tests on urine.
    in_name = [specimen for specimen in _list_specimens(name) if specimen is not Specimen.BLOOD or SERUM.search(name)]
    declared = [specimen for line in row.captions for specimen in _list_declared_specimens(line)]
    specimens = _list_specimens(column_text) + in_name + declared
    if following and not following[0].rows and 0 < measure_distance(row.name[-1], following[0].line[0]) < 1.5:
        specimens += _list_declared_specimens(following[0].line)
    return specimens[0] if specimens else None
