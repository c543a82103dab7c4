"""Reads the visible, horizontal text of a PDF page as positioned spans."""

import ctypes
import math
import re
from collections import Counter
from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from labkin.extraction.errors import PageErrorCode
from labkin.extraction.limits import MAX_PDF_PAGE_CHARACTER_COUNT, check_limit

# Text that is tilted further than this from the body text is a watermark, a stamp or a margin note.
MAX_TILT_DEGREES = 5
MAX_PALE_DARKNESS = 0.35
# A larger step between two characters, as a fraction of the font size, leads to another table cell.
MAX_LETTER_SPACING = 0.35
SUBSTITUTES = {
    # PDFium reports a hyphen at the end of a line as U+0002. Some fonts map their hyphen to the soft hyphen.
    **{0x02: "-", 0xAD: "-"},
    # Word processors map the Symbol font into the private use area.
    **{0xF02D: "-", 0xF03C: "<", 0xF03E: ">", 0xF06D: "µ", 0xF0A3: "≤", 0xF0AD: "↑", 0xF0AF: "↓", 0xF0B3: "≥"},
}
MAX_CODE_POINT = 0x10FFFF


class Span(NamedTuple):
    """Adjacent characters in one style, without whitespace, in points from the top left of the upright page."""

    text: str
    left: float
    right: float
    baseline: float
    font_size: float
    is_pale: bool
    follows_space: bool


class PageSpans(NamedTuple):
    spans: list[Span]
    width: float
    height: float
    rotation: int
    """The clockwise turn, a multiple of 90 degrees, that makes the displayed page upright."""


class TextStyle(NamedTuple):
    """The properties that all characters of one text object share."""

    angle: float
    font_size: float
    origin: tuple[float, float]
    is_visible: bool
    is_pale: bool


class StyledText(NamedTuple):
    start_index: int
    text: str
    style: TextStyle
    follows_space: bool


def read_spans(page: pdfium.PdfPage) -> PageSpans:
    """Returns the spans that run in the page's most common text direction, in content order."""
    text_page = page.get_textpage()
    check_limit("character_count", text_page.count_chars(), MAX_PDF_PAGE_CHARACTER_COUNT, PageErrorCode.PAGE_TOO_LARGE)
    styled_texts = list(_iterate_styled_texts(text_page))
    displayed_rotation = page.get_rotation()
    rotation_counts = Counter(round(styled.style.angle / 90) % 4 * 90 for styled in styled_texts)
    rotation = max(rotation_counts, key=rotation_counts.__getitem__, default=displayed_rotation)
    if rotation != displayed_rotation:
        # PDFium orders text objects as they are displayed, which scrambles text that is not upright.
        page.set_rotation(rotation)
        text_page = page.get_textpage()
        styled_texts = list(_iterate_styled_texts(text_page))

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


def _iterate_styled_texts(text_page: pdfium.PdfTextPage) -> Iterator[StyledText]:
    """Splits the page's text at whitespace and wherever another text object starts."""
    handle = text_page.raw

    def get_object_address(index: int) -> bytes:
        return bytes(pdfium_c.FPDFText_GetTextObject(handle, index))

    # `get_text_range` omits control characters, so its offsets would not match the character indexes.
    code_points = [pdfium_c.FPDFText_GetUnicode(handle, index) for index in range(text_page.count_chars())]
    text = "".join([chr(point if point <= MAX_CODE_POINT else 0) for point in code_points]).translate(SUBSTITUTES)
    styles: dict[bytes, TextStyle] = {}
    for match in re.finditer(r"\S+", text):
        start, end = match.span()
        # PDFium also generates whitespace, for example before a superscript. There the positions decide.
        follows_space = start > 0 and not pdfium_c.FPDFText_IsGenerated(handle, start - 1)
        first_address = get_object_address(start)
        if first_address == get_object_address(end - 1):
            lengths = [(first_address, end - start)]
        else:
            lengths = [(address, len(list(run))) for address, run in groupby(range(start, end), get_object_address)]
        for address, length in lengths:
            if address not in styles:
                styles[address] = _read_style(text_page, start)
            if styles[address].is_visible:
                yield StyledText(start, text[start : start + length], styles[address], follows_space)
            start, follows_space = start + length, False


def _position_text(text_page: pdfium.PdfTextPage, styled: StyledText, upright: pdfium.PdfMatrix) -> Iterator[Span]:
    """Yields one span, or several when the text object jumps between table cells without a space."""
    start_index, text, style, follows_space = styled
    handle, box = text_page.raw, pdfium_c.FS_RECTF()
    x_factor, y_factor, x_offset = upright.a, upright.c, upright.e
    properties = (upright.on_point(*style.origin)[1], style.font_size, style.is_pale, follows_space)
    max_step = MAX_LETTER_SPACING * style.font_size
    span_offset, span_left, span_right, previous_left = 0, 0.0, 0.0, 0.0
    for offset in range(len(text)):
        pdfium_c.FPDFText_GetLooseCharBox(handle, start_index + offset, box)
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


def _read_style(text_page: pdfium.PdfTextPage, index: int) -> TextStyle:
    handle, matrix = text_page.raw, pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(handle, index, matrix)
    origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
    pdfium_c.FPDFText_GetCharOrigin(handle, index, origin_x, origin_y)
    red, green, blue, alpha = ctypes.c_uint(), ctypes.c_uint(), ctypes.c_uint(), ctypes.c_uint()
    pdfium_c.FPDFText_GetFillColor(handle, index, red, green, blue, alpha)
    darkness = alpha.value / 255 * (1 - min(red.value, green.value, blue.value) / 255)
    render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(pdfium_c.FPDFText_GetTextObject(handle, index))
    return TextStyle(
        angle=math.degrees(math.atan2(matrix.b, matrix.a)),
        font_size=abs(pdfium_c.FPDFText_GetFontSize(handle, index)) * math.hypot(matrix.c, matrix.d),
        origin=(origin_x.value, origin_y.value),
        # Invisible text is a scanner's own OCR. It has no confidence values, so the page is recognised again.
        is_visible=render_mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE,
        is_pale=darkness < MAX_PALE_DARKNESS,
    )
