"""Runs the stages of the parser in order."""

from statistics import median

from labkin.extraction.parsing.layout.cells import build_cells
from labkin.extraction.parsing.layout.cleaning import clean_words
from labkin.extraction.parsing.layout.lines import build_lines
from labkin.extraction.parsing.markers.building import build_markers
from labkin.extraction.parsing.markers.duplicates import remove_duplicates
from labkin.extraction.parsing.markers.readings import detect_separator
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.parsing.rows.assembly import assemble_entries
from labkin.extraction.parsing.rows.continuations import attach_continuations
from labkin.extraction.parsing.rows.fields import Entry
from labkin.extraction.parsing.rows.sections import assign_sections
from labkin.extraction.parsing.rows.subheaders import apply_subheaders
from labkin.extraction.parsing.syntax.artifacts import mark_malformed_numbers, restore_symbols
from labkin.extraction.parsing.syntax.dates import DateOrder, detect_date_order, find_report_dates
from labkin.extraction.parsing.syntax.row_numbers import remove_row_numbers
from labkin.extraction.parsing.syntax.tokenizer import tokenize_line
from labkin.extraction.parsing.tables.cards import flatten_cards
from labkin.extraction.parsing.tables.columns import assign_columns
from labkin.extraction.parsing.tables.gauges import flatten_gauges
from labkin.extraction.parsing.tables.headers import Header
from labkin.extraction.parsing.tables.panels import split_panels
from labkin.extraction.parsing.tables.splitting import Table, split_tables
from labkin.extraction.parsing.tokens import Line
from labkin.extraction.words import PageWords


def parse_report(pages: list[PageWords]) -> ParsedReport:
    """Read the results and the date of one report. A header or a section on one page applies to the next."""
    lines_by_page = [_read_lines(page) for page in pages]
    all_lines = [line for lines in lines_by_page for line in lines]
    date_order = detect_date_order(all_lines)
    entries_by_page = _read_entries(lines_by_page, pages, date_order)
    assign_sections([entry for entries in entries_by_page for entry in entries])
    rows_by_page = [[row for entry in entries for row in entry.rows] for entries in entries_by_page]
    separator = detect_separator([row for rows in rows_by_page for row in rows])
    markers = [
        marker
        for index, rows in enumerate(rows_by_page)
        for marker in build_markers(rows, pages[index], index, separator)
    ]
    return ParsedReport(remove_duplicates(markers), find_report_dates(all_lines, date_order))


def _read_lines(page: PageWords) -> list[Line]:
    fragments = clean_words(page)
    if not fragments:
        return []
    text_height = median(fragment.box.height for fragment in fragments)
    cells = build_cells(fragments, text_height)
    lines = [line for cell_line in build_lines(cells, text_height, page.is_ocr) for line in tokenize_line(cell_line)]
    for line in lines:
        mark_malformed_numbers(line)
    return lines


def _read_entries(
    lines_by_page: list[list[Line]], pages: list[PageWords], date_order: DateOrder | None
) -> list[list[Entry]]:
    entries_by_page = []
    header: Header = []
    for lines, page in zip(lines_by_page, pages, strict=True):
        entries = []
        for panel in split_panels(flatten_cards(flatten_gauges(lines))):
            for table in split_tables(remove_row_numbers(panel), date_order):
                header = assign_columns(table, header)
                entries += _read_table(table, page.is_ocr)
        entries_by_page.append(entries)
    return entries_by_page


def _read_table(table: Table, is_ocr: bool) -> list[Entry]:
    lines = [restore_symbols(line) for line in table.lines] if is_ocr else table.lines
    header_entries = [Entry(table.header_line, [])] if table.header_line else []
    entries = attach_continuations(header_entries + assemble_entries(lines))
    apply_subheaders(entries)
    return entries
