"""Builds the API response from the pages and the parsed report."""

import base64
from dataclasses import replace

from labkin.extraction.errors import PageErrorCode
from labkin.extraction.pages import Page
from labkin.extraction.parsing.results import ParsedMarker, ParsedReport
from labkin.extraction.schemas import ExtractedMarker, ExtractedPage, ExtractionResponse
from labkin.extraction.tasks import is_image


def build_response(pages: list[Page], report: ParsedReport, *, include_previews: bool) -> ExtractionResponse:
    marker_counts = [sum(marker.page_index == index for marker in report.markers) for index in range(len(pages))]
    return ExtractionResponse(
        markers=[_build_marker(marker, pages[marker.page_index]) for marker in report.markers],
        report_date_candidates=report.report_date_candidates,
        pages=[
            ExtractedPage(
                file_index=page.file_index,
                marker_count=marker_count,
                error_code=_get_error_code(page, marker_count, report),
                preview_image=_encode_preview_image(page) if include_previews else None,
            )
            for page, marker_count in zip(pages, marker_counts, strict=True)
        ],
    )


def _build_marker(marker: ParsedMarker, page: Page) -> ExtractedMarker:
    if page.recognized_page is not None:
        marker = replace(marker, bounding_box=page.recognized_page.locate_in_photo(marker.bounding_box))
    return ExtractedMarker.model_validate(marker, from_attributes=True)


def _get_error_code(page: Page, marker_count: int, report: ParsedReport) -> PageErrorCode | None:
    if page.error is not None:
        return page.error.code
    if marker_count > 0:
        return None
    if page.text_layer is not None and report.markers:
        # A cover or a page of notes in a PDF is not a failure.
        return None
    return PageErrorCode.NO_RESULTS if page.page_words.words else PageErrorCode.NO_TEXT


def _encode_preview_image(page: Page) -> str | None:
    is_rotated = page.recognized_page is not None and page.recognized_page.rotation != 0
    if page.upright_jpeg is None or (is_image(page.file_content) and not is_rotated):
        return None
    return base64.b64encode(page.upright_jpeg).decode()
