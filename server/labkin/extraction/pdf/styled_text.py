"""Reads the characters of a PDF page as runs in one style, without their positions."""

import ctypes
import math
import re
from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

LOW_CONTRAST_THRESHOLD = 0.35
SUBSTITUTES = {
    # PDFium reports a hyphen at the end of a line as U+0002. Some fonts map their hyphen to the soft hyphen.
    **{0x02: "-", 0xAD: "-"},
    # Word processors map the Symbol font into the private use area.
    **{0xF02D: "-", 0xF03C: "<", 0xF03E: ">", 0xF06D: "µ", 0xF0A3: "≤", 0xF0AD: "↑", 0xF0AF: "↓", 0xF0B3: "≥"},
}
MAX_CODE_POINT = 0x10FFFF


class TextStyle(NamedTuple):
    """The properties that all characters of one text object share."""

    angle: float
    font_size: float
    origin: tuple[float, float]
    is_visible: bool
    is_low_contrast: bool


class StyledText(NamedTuple):
    start_index: int
    text: str
    style: TextStyle
    follows_space: bool


def iterate_styled_texts(text_page: pdfium.PdfTextPage) -> Iterator[StyledText]:
    """Splits the page's text at whitespace and wherever another text object starts."""
    handle = text_page.raw

    def get_object_address(index: int) -> bytes:
        return bytes(pdfium_c.FPDFText_GetTextObject(handle, index))

    text = _read_text(text_page).translate(SUBSTITUTES)
    styles: dict[bytes, TextStyle] = {}
    for match in re.finditer(r"\S+", text):
        start, end = match.span()
        # PDFium also generates whitespace, for example before a superscript. There the positions decide.
        follows_space = start > 0 and not pdfium_c.FPDFText_IsGenerated(handle, start - 1)
        first_address = get_object_address(start)
        if end - start == 1 or first_address == get_object_address(end - 1):
            lengths = [(first_address, end - start)]
        else:
            lengths = [(address, len(list(run))) for address, run in groupby(range(start, end), get_object_address)]
        for address, length in lengths:
            if address not in styles:
                styles[address] = _read_style(text_page, start)
            if styles[address].is_visible:
                yield StyledText(start, text[start : start + length], styles[address], follows_space)
            start, follows_space = start + length, False


def _read_text(text_page: pdfium.PdfTextPage) -> str:
    """Returns one character for each character index."""
    text: str = text_page.get_text_range()
    character_count = text_page.count_chars()
    # `get_text_range` omits control characters, and returns U+FFFE for an unmapped one or a hyphen that ends a line.
    if len(text) == character_count and "\ufffe" not in text:
        return text
    code_points = [pdfium_c.FPDFText_GetUnicode(text_page.raw, index) for index in range(character_count)]
    return "".join([chr(point if point <= MAX_CODE_POINT else 0) for point in code_points])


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
        is_low_contrast=darkness < LOW_CONTRAST_THRESHOLD,
    )
