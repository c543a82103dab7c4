"""Reads a PDF page's text layer, and decides whether it can stand for the page."""

from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from labkin.extraction.pdf.grouping import group_words, is_garbled
from labkin.extraction.pdf.spans import read_spans
from labkin.extraction.words import PageWords

# A scanner's stamp, or a typed letterhead above a scan or above text drawn as outlines, has fewer words than this.
MIN_BODY_WORD_COUNT = 20
MIN_SCAN_AREA_SHARE = 0.15


@dataclass(frozen=True, slots=True)
class TextLayer:
    page_words: PageWords
    rotation: int
    """The clockwise turn, a multiple of 90 degrees, that makes the displayed page upright."""
    may_be_incomplete: bool
    """Whether the page may show more text than the layer holds."""


def read_text_layer(page: pdfium.PdfPage) -> TextLayer | None:
    """Returns None for a page that needs OCR, because its text layer is missing or garbled."""
    page_spans = read_spans(page)
    page_words = group_words(page_spans)
    if not page_words.words or is_garbled(page_spans.spans):
        return None
    return TextLayer(
        page_words,
        rotation=page_spans.rotation,
        may_be_incomplete=len(page_words.words) < MIN_BODY_WORD_COUNT or _has_large_images(page),
    )


def _has_large_images(page: pdfium.PdfPage) -> bool:
    image_area = sum(map(_measure_image_area, page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])))
    return bool(image_area > MIN_SCAN_AREA_SHARE * page.get_width() * page.get_height())


def _measure_image_area(page_object: pdfium.PdfObject | None) -> float:
    """An image is a unit square, scaled by its own matrix and by that of each enclosing form."""
    area = 1.0
    while page_object is not None:
        matrix = page_object.get_matrix()
        area *= abs(matrix.a * matrix.d - matrix.b * matrix.c)
        page_object = page_object.container
    return area
