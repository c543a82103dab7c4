"""Adds the results of scans that are pasted on typed PDF pages. The typed results are not read again by OCR."""

from dataclasses import replace

from labkin.extraction import tasks
from labkin.extraction.errors import FileError
from labkin.extraction.pages import Page
from labkin.extraction.parsing.markers.duplicates import remove_duplicates
from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.pool import ExtractionPool


async def add_pasted_results(pool: ExtractionPool, pages: list[Page], report: ParsedReport) -> ParsedReport:
    for page_index, page in enumerate(pages):
        text_layer = page.text_layer
        if text_layer and text_layer.has_pasted_image and page.recognized_page is None and page.error is None:
            try:
                report = _merge_reports(report, await _read_pasted_scan(pool, page, page_index, text_layer.rotation))
            except FileError as error:
                page.error = error
    return report


async def _read_pasted_scan(pool: ExtractionPool, page: Page, page_index: int, rotation: int) -> ParsedReport:
    scan = await pool.run_recognition(tasks.scan_pasted_images, page.file_content, page.index_in_file, rotation)
    if scan is None:
        return ParsedReport([], [])
    report = await pool.run_task(parse_report, [scan.page_words])
    markers = [
        replace(marker, page_index=page_index, bounding_box=scan.locate_in_photo(marker.bounding_box))
        for marker in report.markers
    ]
    return replace(report, markers=markers)


def _merge_reports(typed: ParsedReport, scanned: ParsedReport) -> ParsedReport:
    if not scanned.markers:
        return typed
    markers = sorted(typed.markers + scanned.markers, key=lambda marker: marker.page_index)
    return ParsedReport(remove_duplicates(markers), typed.report_date_candidates or scanned.report_date_candidates)
