"""Reads a PDF page's text layer, and decides whether the page also needs OCR."""

from dataclasses import dataclass

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from labkin.extraction.pdf.grouping import group_words, is_garbled
from labkin.extraction.pdf.spans import read_spans
from labkin.extraction.words import PageWords

# A scanner's stamp, or a typed letterhead above a scan or above text drawn as outlines, has fewer words than this.
MIN_BODY_WORD_COUNT = 20
MIN_SCAN_AREA_FRACTION = 0.15
# An image that fills the page behind this many typed words is a background, not a scan.
MIN_BACKGROUND_WORD_COUNT = 60
MIN_BACKGROUND_AREA_FRACTION = 0.9


@dataclass(frozen=True, slots=True)
class TextLayer:
    page_words: PageWords
    rotation: int
    """The clockwise rotation, a multiple of 90 degrees, that makes the displayed page upright."""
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
        may_be_incomplete=_may_show_more_text(page, len(page_words.words)),
    )


def _may_show_more_text(page: pdfium.PdfPage, word_count: int) -> bool:
    page_area = page.get_width() * page.get_height()
    images = page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])
    area_fractions = [_measure_image_area(image) / page_area for image in images]
    if word_count >= MIN_BACKGROUND_WORD_COUNT:
        area_fractions = [fraction for fraction in area_fractions if fraction < MIN_BACKGROUND_AREA_FRACTION]
    return word_count < MIN_BODY_WORD_COUNT or bool(sum(area_fractions) > MIN_SCAN_AREA_FRACTION)


def _measure_image_area(page_object: pdfium.PdfObject | None) -> float:
    """An image is a unit square, scaled by its own matrix and by that of each enclosing form."""
    area = 1.0
    while page_object is not None:
        matrix = page_object.get_matrix()
        area *= abs(matrix.a * matrix.d - matrix.b * matrix.c)
        page_object = page_object.container
    return area
