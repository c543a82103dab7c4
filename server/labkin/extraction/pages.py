"""One page of an upload, and the steps that fill in its words and its image."""

from dataclasses import dataclass
from typing import NamedTuple

from labkin.extraction import tasks
from labkin.extraction.errors import FileError, PageErrorCode
from labkin.extraction.limits import MAX_FILE_BYTES, check_limit
from labkin.extraction.ocr.reader import RecognizedPage
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.pdf.reader import TextLayer
from labkin.extraction.pool import ExtractionPool
from labkin.extraction.words import PageWords

NO_WORDS = PageWords([], width=1, height=1, is_ocr=False)


@dataclass(slots=True)
class Page:
    file_index: int
    file_content: bytes
    index_in_file: int = 0
    text_layer: TextLayer | None = None
    recognized_page: RecognizedPage | None = None
    upright_jpeg: bytes | None = None
    error: FileError | None = None

    @property
    def page_words(self) -> PageWords:
        source = self.recognized_page or self.text_layer
        return NO_WORDS if source is None else source.page_words


class OpenedPages(NamedTuple):
    pages: list[Page]
    report: ParsedReport | None = None
    """Set when the pages are a whole report and each has a text layer."""


async def open_pages(pool: ExtractionPool, file_index: int, content: bytes, *, is_whole_report: bool) -> OpenedPages:
    """Returns the file's pages with their text layers. A file that cannot be opened is one page with an error."""
    try:
        check_limit("file_bytes", len(content), MAX_FILE_BYTES, PageErrorCode.FILE_TOO_LARGE)
        file = await pool.run_task(tasks.open_file, content, is_whole_report)
    except FileError as error:
        return OpenedPages([Page(file_index, content, error=error)])
    pages = [Page(file_index, content, index, text_layer) for index, text_layer in enumerate(file.text_layers)]
    return OpenedPages(pages, file.report)


async def add_recognized_words(pool: ExtractionPool, page: Page) -> None:
    try:
        scan = await pool.run_recognition(tasks.scan_page, page.file_content, page.index_in_file)
        page.recognized_page, page.upright_jpeg = scan.recognized_page, scan.upright_jpeg
    except FileError as error:
        page.error = error


async def add_upright_jpeg(pool: ExtractionPool, page: Page) -> None:
    """Renders a page that was read from its text layer. A recognised page has its image already."""
    if page.text_layer is None or page.upright_jpeg is not None or page.error is not None:
        return
    try:
        rotation = page.text_layer.rotation
        page.upright_jpeg = await pool.run_task(tasks.render_preview, page.file_content, page.index_in_file, rotation)
    except FileError as error:
        page.error = error
