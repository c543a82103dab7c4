"""The functions that worker processes run. Their arguments and results cross the process boundary by pickle."""

import re
from dataclasses import dataclass

import numpy as np

from labkin.extraction.errors import FileError, PageErrorCode
from labkin.extraction.images import PREVIEW_SIDE, decode_photo, encode_preview, open_image
from labkin.extraction.ocr.reader import RecognizedPage, recognize_page
from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.parsing.results import ParsedReport
from labkin.extraction.pdf.document import open_document, render_page
from labkin.extraction.pdf.pasted_images import hide_typed_text
from labkin.extraction.pdf.reader import TextLayer, read_text_layer

IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP", re.DOTALL)
PDF_SIGNATURE = re.compile(rb".{0,1024}%PDF-", re.DOTALL)
# About 240 dots per inch on an A4 page.
SCAN_RENDER_SIDE = 2800


@dataclass(frozen=True, slots=True)
class ScannedPage:
    recognized_page: RecognizedPage | None
    upright_jpeg: bytes


@dataclass(frozen=True, slots=True)
class OpenedFile:
    text_layers: list[TextLayer | None]
    report: ParsedReport | None


def open_file(content: bytes, is_whole_report: bool) -> OpenedFile:
    """Also parses a whole report that needs no OCR, which saves sending its words to a worker process again."""
    text_layers = read_text_layers(content)
    pages = [text_layer.page_words for text_layer in text_layers if text_layer is not None]
    return OpenedFile(text_layers, parse_report(pages) if is_whole_report and len(pages) == len(text_layers) else None)


def read_text_layers(content: bytes) -> list[TextLayer | None]:
    """Returns each page's text layer, or None for a page that needs OCR. The content decides the type, not the name."""
    if not content:
        raise FileError(PageErrorCode.EMPTY_FILE, "file_bytes=0")
    if is_image(content):
        open_image(content)
        return [None]
    if not PDF_SIGNATURE.match(content):
        raise FileError(PageErrorCode.UNSUPPORTED_FILE_TYPE, "file signature is not JPEG, PNG, WebP or PDF")
    with open_document(content) as document:
        return [read_text_layer(page) for page in document]


def is_image(content: bytes) -> bool:
    return IMAGE_SIGNATURE.match(content) is not None


def scan_page(content: bytes, page_index: int) -> ScannedPage:
    if is_image(content):
        image = decode_photo(content)
    else:
        with open_document(content) as document:
            image = render_page(document[page_index], SCAN_RENDER_SIDE)
    recognized_page = recognize_page(np.asarray(image.convert("L")))
    if recognized_page is not None and recognized_page.rotation != 0:
        image = image.rotate(-recognized_page.rotation, expand=True)
    return ScannedPage(recognized_page, encode_preview(image))


def scan_pasted_images(content: bytes, page_index: int, rotation: int) -> RecognizedPage | None:
    """Recognises a PDF page without its typed text. Positions refer to the page's preview at `rotation` degrees."""
    with open_document(content) as document:
        page = document[page_index]
        hide_typed_text(page)
        image = render_page(page, SCAN_RENDER_SIDE, rotation)
    recognized_page = recognize_page(np.asarray(image.convert("L")))
    return None if recognized_page is None else recognized_page.undo_rotation()


def render_preview(content: bytes, page_index: int, rotation: int) -> bytes:
    with open_document(content) as document:
        return encode_preview(render_page(document[page_index], PREVIEW_SIDE, rotation))
