"""Reads the visible, horizontal text of a PDF page as positioned spans."""

import ctypes
from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from labkin.extraction.errors import PageErrorCode
from labkin.extraction.limits import MAX_PDF_PAGE_CHARACTER_COUNT, check_limit
from labkin.extraction.pdf.styled_text import StyledText, iterate_styled_texts

# Text that is tilted further than this from the body text is a watermark, a stamp or a margin note.
MAX_TILT_DEGREES = 5
# A larger step between two characters, as a fraction of the font size, leads to another table cell.
MAX_LETTER_SPACING = 0.35


class Span(NamedTuple):
    """Adjacent characters in one style, without whitespace, in points from the top left of the upright page."""

    text: str
    left: float
    right: float
    baseline: float
    font_size: float
    is_low_contrast: bool
    follows_space: bool


class PageSpans(NamedTuple):
    spans: list[Span]
    width: float
    height: float
    rotation: int
    """The clockwise rotation, a multiple of 90 degrees, that makes the displayed page upright."""


def read_spans(page: pdfium.PdfPage) -> PageSpans:
    """Returns the spans that run in the page's most common text direction, in content order."""
    text_page = page.get_textpage()
    check_limit("character_count", text_page.count_chars(), MAX_PDF_PAGE_CHARACTER_COUNT, PageErrorCode.PAGE_TOO_LARGE)
    styled_texts = list(iterate_styled_texts(text_page))
    displayed_rotation = page.get_rotation()
    rotation_counts = Counter(round(styled.style.angle / 90) % 4 * 90 for styled in styled_texts)
    rotation = rotation_counts.most_common(1)[0][0] if rotation_counts else displayed_rotation
    if rotation != displayed_rotation:
        # PDFium orders text objects as they are displayed, which scrambles text that is not upright.
        page.set_rotation(rotation)
        text_page = page.get_textpage()
        styled_texts = list(iterate_styled_texts(text_page))

    upright = pdfium.PdfMatrix().rotate(rotation).mirror(invert_x=False, invert_y=True)
    page_left, page_top, page_right, page_bottom = upright.on_rect(*page.get_bbox())
    upright = upright.translate(-page_left, -page_top)
    width, height = page_right - page_left, page_bottom - page_top
    spans = [
        span
        for styled in styled_texts
        if abs((styled.style.angle - rotation + 180) % 360 - 180) <= MAX_TILT_DEGREES
        for span in _position_text(text_page, styled, upright)
        if span.right >= 0 and span.left <= width and 0 <= span.baseline <= height
    ]
    return PageSpans(spans, width, height, (rotation - displayed_rotation) % 360)


def _position_text(text_page: pdfium.PdfTextPage, styled: StyledText, upright: pdfium.PdfMatrix) -> Iterator[Span]:
    """Yields one span, or several when the text object jumps between table cells without a space."""
    start_index, text, style, follows_space = styled
    handle, box = text_page.raw, pdfium_c.FS_RECTF()
    box_pointer = ctypes.byref(box)
    x_factor, y_factor, x_offset = upright.a, upright.c, upright.e
    properties = (upright.on_point(*style.origin)[1], style.font_size, style.is_low_contrast, follows_space)
    max_step = MAX_LETTER_SPACING * style.font_size
    span_offset, span_left, span_right, previous_left = 0, 0.0, 0.0, 0.0
    for offset in range(len(text)):
        pdfium_c.FPDFText_GetLooseCharBox(handle, start_index + offset, box_pointer)
        left = x_factor * box.left + y_factor * box.bottom + x_offset
        right = x_factor * box.right + y_factor * box.top + x_offset
        if left > right:
            left, right = right, left
        if offset == 0:
            span_left = left
        elif not previous_left - max_step <= left <= span_right + max_step:
            yield Span(text[span_offset:offset], span_left, span_right, *properties)
            span_offset, span_left = offset, left
        previous_left, span_right = left, right
    yield Span(text[span_offset:], span_left, span_right, *properties)
