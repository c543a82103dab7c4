"""Reads uploaded files into a parsed report: text layers first, and OCR where they are missing or unreliable."""

import time
from dataclasses import replace

from fastapi import UploadFile

from labkin.ai.extraction import ModelPage, refine_markers
from labkin.ai.model_client import Model
from labkin.errors import ApiError
from labkin.extraction.errors import FileError, PageErrorCode
from labkin.extraction.limits import MAX_PAGE_COUNT, check_limit
from labkin.extraction.pages import OpenedPages, Page, add_recognized_words, add_upright_jpeg, open_pages
from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.pasted_scans import add_pasted_results
from labkin.extraction.pool import REQUEST_TIMEOUT_SECONDS, ExtractionPool
from labkin.extraction.response import build_response
from labkin.extraction.schemas import ExtractionForm, ExtractionResponse

MIN_CONFIRMED_WORD_FRACTION = 0.3
MAX_MODEL_TIMEOUT_SECONDS = 90.0


class UnreadableUploadError(ApiError):
    """No page of the upload can be read. The code is the `PageErrorCode` of the cause."""

    def __init__(self, cause: FileError) -> None:
        super().__init__(cause.message)
        self.code = cause.code.value
        self.status_code = 413 if cause.code is PageErrorCode.FILE_TOO_LARGE else 422


async def extract_upload(pool: ExtractionPool, form: ExtractionForm, model: Model | None) -> ExtractionResponse:
    deadline = time.monotonic() + REQUEST_TIMEOUT_SECONDS
    try:
        async with pool.admit_request():
            pages, text_layer_report = await _open_upload(pool, form.files)
            report = text_layer_report or await _read_report(pool, pages)
            report = await _replace_unreliable_text_layers(pool, pages, report)
            report = await add_pasted_results(pool, pages, report)
            if form.include_previews or model is not None:
                for page in pages:
                    await add_upright_jpeg(pool, page)
    except FileError as error:
        raise UnreadableUploadError(error) from error
    if model is not None:
        # The built-in result must reach the app before its timeout, even if recognition was slow.
        timeout_seconds = min(deadline - time.monotonic(), MAX_MODEL_TIMEOUT_SECONDS)
        report = await _refine_report(model, pages, report, timeout_seconds)
    return build_response(pages, report, include_previews=form.include_previews)


async def _open_upload(pool: ExtractionPool, files: list[UploadFile]) -> OpenedPages:
    check_limit("page_count", len(files), MAX_PAGE_COUNT, PageErrorCode.TOO_MANY_PAGES)
    if len(files) == 1:
        return await open_pages(pool, 0, await files[0].read(), is_whole_report=True)
    pages = []
    for file_index, file in enumerate(files):
        pages += (await open_pages(pool, file_index, await file.read(), is_whole_report=False)).pages
        check_limit("page_count", len(pages), MAX_PAGE_COUNT, PageErrorCode.TOO_MANY_PAGES)
    return OpenedPages(pages)


async def _read_report(pool: ExtractionPool, pages: list[Page]) -> ParsedReport:
    """Raises the first page's `FileError` when every page has one. Otherwise a page's error affects that page only."""
    for page in pages:
        if page.text_layer is None and page.error is None:
            await add_recognized_words(pool, page)
    errors = [page.error for page in pages if page.error is not None]
    if len(errors) == len(pages):
        raise errors[0]
    return await _parse_pages(pool, pages)


async def _replace_unreliable_text_layers(
    pool: ExtractionPool, pages: list[Page], report: ParsedReport
) -> ParsedReport:
    unreliable_pages = await _find_unreliable_text_layers(pool, pages, report)
    for page in unreliable_pages:
        if page.recognized_page is None and page.error is None:
            await add_recognized_words(pool, page)
    return await _parse_pages(pool, pages) if unreliable_pages else report


async def _refine_report(model: Model, pages: list[Page], report: ParsedReport, timeout_seconds: float) -> ParsedReport:
    model_pages = [
        ModelPage(page_index, page.upright_jpeg, page.page_words)
        for page_index, page in enumerate(pages)
        if page.upright_jpeg is not None
    ]
    return replace(report, markers=await refine_markers(model, model_pages, report.markers, timeout_seconds))


async def _parse_pages(pool: ExtractionPool, pages: list[Page]) -> ParsedReport:
    return await pool.run_task(parse_report, [page.page_words for page in pages])


async def _find_unreliable_text_layers(pool: ExtractionPool, pages: list[Page], report: ParsedReport) -> list[Page]:
    """Returns the pages whose text layer gave no result and may not be what the page shows."""
    text_pages = [page for page in pages if page.text_layer is not None]
    if text_pages and not report.markers:
        # A font with a wrong Unicode mapping yields printable nonsense. OCR of one page reveals that.
        await add_recognized_words(pool, text_pages[0])
        if not _is_text_layer_confirmed(text_pages[0]):
            return text_pages
    result_page_indexes = {marker.page_index for marker in report.markers}
    return [
        page
        for page_index, page in enumerate(pages)
        if page.text_layer is not None and page.text_layer.may_be_incomplete and page_index not in result_page_indexes
    ]


def _is_text_layer_confirmed(page: Page) -> bool:
    if page.text_layer is None or page.recognized_page is None:
        return True
    layer_texts = {word.text for word in page.text_layer.page_words.words}
    recognized_texts = {word.text for word in page.recognized_page.page_words.words}
    return len(layer_texts & recognized_texts) >= MIN_CONFIRMED_WORD_FRACTION * len(recognized_texts)
