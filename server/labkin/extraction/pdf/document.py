"""Opens, checks and renders PDF files. PDFium is not thread-safe, so only worker processes call this module."""

from collections.abc import Iterator
from contextlib import closing, contextmanager

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from labkin.extraction.errors import FileError, PageErrorCode
from labkin.extraction.limits import MAX_PAGE_COUNT, MAX_PDF_PAGE_SIDE_POINTS, check_limit


@contextmanager
def open_document(content: bytes) -> Iterator[pdfium.PdfDocument]:
    """Raises `FileError` for a PDF that is malformed, needs a password or exceeds a limit."""
    try:
        with closing(pdfium.PdfDocument(content)) as document:
            check_limit("page_count", len(document), MAX_PAGE_COUNT, PageErrorCode.TOO_MANY_PAGES)
            for page_index in range(len(document)):
                side_points = round(max(document.get_page_size(page_index)))
                check_limit("page_side_points", side_points, MAX_PDF_PAGE_SIDE_POINTS, PageErrorCode.PAGE_TOO_LARGE)
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY):
            raise FileError(PageErrorCode.PASSWORD_PROTECTED, "PDF requires a password") from error
        raise FileError(PageErrorCode.CORRUPT_FILE, "PDF is truncated or malformed") from error


def render_page(page: pdfium.PdfPage, max_side: int, rotation: int = 0) -> Image.Image:
    """Returns the page rotated clockwise by `rotation` degrees, with no side longer than `max_side` pixels."""
    # PDFium rounds the size up.
    scale = (max_side - 0.5) / max(page.get_size())
    image: Image.Image = page.render(scale=scale, rotation=rotation, rev_byteorder=True).to_pil()
    return image
