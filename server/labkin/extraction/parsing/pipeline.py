"""Runs the stages of the parser in order."""

from statistics import median

from labkin.extraction.parsing.artifacts import remove_row_numbers, restore_symbols
from labkin.extraction.parsing.assembly import assemble_entries
from labkin.extraction.parsing.cells import build_cells
from labkin.extraction.parsing.cleaning import clean_words
from labkin.extraction.parsing.columns import assign_columns
from labkin.extraction.parsing.continuations import attach_continuations
from labkin.extraction.parsing.dates import DateOrder, detect_date_order, find_report_dates
from labkin.extraction.parsing.gauges import flatten_gauges
from labkin.extraction.parsing.headers import Header
from labkin.extraction.parsing.lines import build_lines
from labkin.extraction.parsing.markers import build_markers, list_numbers
from labkin.extraction.parsing.numbers import detect_decimal_separator
from labkin.extraction.parsing.panels import split_panels
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.parsing.rows import Entry
from labkin.extraction.parsing.sections import assign_sections
from labkin.extraction.parsing.tables import split_tables
from labkin.extraction.parsing.tokenizer import tokenize_line
from labkin.extraction.parsing.tokens import Line
from labkin.extraction.words import PageWords


def parse_report(pages: list[PageWords]) -> ParsedReport:
    """Read the results and the date of one report. A header or a section on one page applies to the next."""
    lines_by_page = [_read_lines(page) for page in pages]
    all_lines = [line for lines in lines_by_page for line in lines]
    date_order = detect_date_order(all_lines)
    entries_by_page = _read_entries(lines_by_page, pages, date_order)
    assign_sections([entry for entries in entries_by_page for entry in entries])
    rows = [(index, row) for index, entries in enumerate(entries_by_page) for entry in entries for row in entry.rows]
    separator = detect_decimal_separator(number for _, row in rows for number in list_numbers(row))
    markers = [marker for index, row in rows for marker in build_markers(row, pages[index], index, separator)]
    return ParsedReport(markers, find_report_dates(all_lines, date_order))


def _read_lines(page: PageWords) -> list[Line]:
    fragments = clean_words(page)
    if not fragments:
        return []
    text_height = median(fragment.box.height for fragment in fragments)
    cells = build_cells(fragments, text_height)
    return [tokenize_line(line) for line in build_lines(cells, text_height, page.is_ocr)]


def _read_entries(
    lines_by_page: list[list[Line]], pages: list[PageWords], date_order: DateOrder | None
) -> list[list[Entry]]:
    entries_by_page = []
    header: Header = []
    for lines, page in zip(lines_by_page, pages, strict=True):
        entries = []
        for panel in split_panels(flatten_gauges(lines)):
            for table in split_tables(remove_row_numbers(panel), date_order):
                header = assign_columns(table, header)
                table_lines = [restore_symbols(line) for line in table.lines] if page.is_ocr else table.lines
                entries += [Entry(table.header_line, [])] if table.header_line else []
                entries += attach_continuations(assemble_entries(table_lines))
        entries_by_page.append(entries)
    return entries_by_page
