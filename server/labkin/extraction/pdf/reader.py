"""Reads a PDF page's text layer, and decides whether the page also needs OCR."""

from dataclasses import dataclass

import pypdfium2 as pdfium

from labkin.extraction.pdf.grouping import group_words, is_garbled
from labkin.extraction.pdf.pasted_images import PageImage, is_pasted_image, list_images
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
    has_pasted_image: bool
    """Whether an image beside the typed text may be a scan of further results."""


def read_text_layer(page: pdfium.PdfPage) -> TextLayer | None:
    """Returns None for a page that needs OCR, because its text layer is missing or garbled."""
    page_spans = read_spans(page)
    page_words = group_words(page_spans)
    if not page_words.words or is_garbled(page_spans.spans):
        return None
    images = list_images(page)
    return TextLayer(
        page_words,
        rotation=page_spans.rotation,
        may_be_incomplete=_may_show_more_text(images, len(page_words.words)),
        has_pasted_image=any(is_pasted_image(page, image) for image in images),
    )


def _may_show_more_text(images: list[PageImage], word_count: int) -> bool:
    area_fractions = [image.area_fraction for image in images]
    if word_count >= MIN_BACKGROUND_WORD_COUNT:
        area_fractions = [fraction for fraction in area_fractions if fraction < MIN_BACKGROUND_AREA_FRACTION]
    return word_count < MIN_BODY_WORD_COUNT or sum(area_fractions) > MIN_SCAN_AREA_FRACTION
