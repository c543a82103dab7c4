"""Reads the visible, horizontal characters of a PDF page's text layer."""

import ctypes
import math
from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from labkin.extraction.errors import PageErrorCode
from labkin.extraction.limits import MAX_PDF_PAGE_CHARACTER_COUNT, check_limit

# Text that is tilted further than this from the body text is a watermark, a stamp or a margin note.
MAX_TILT_DEGREES = 5
MAX_PALE_DARKNESS = 0.35
REPLACEMENT_CHARACTER = "\ufffd"
SUBSTITUTES = {
    # PDFium reports a hyphen at the end of a line as U+0002. Some fonts map their hyphen to the soft hyphen.
    **{0x02: "-", 0xAD: "-"},
    # Word processors map the Symbol font into the private use area.
    **{0xF02D: "-", 0xF03C: "<", 0xF03E: ">", 0xF06D: "µ", 0xF0A3: "≤", 0xF0AD: "↑", 0xF0AF: "↓", 0xF0B3: "≥"},
}


class Glyph(NamedTuple):
    """One character, in points from the top left of the upright page."""

    text: str
    left: float
    right: float
    baseline: float
    font_size: float
    is_pale: bool
    follows_space: bool


class PageGlyphs(NamedTuple):
    glyphs: list[Glyph]
    width: float
    height: float
    rotation: int
    """Clockwise degrees that make the text upright, counted from the page without its /Rotate entry."""


class TextStyle(NamedTuple):
    """The properties that all characters of one text object share."""

    angle: float
    font_size: float
    origin: tuple[float, float]
    is_visible: bool
    is_pale: bool


class Character(NamedTuple):
    text_index: int
    text: str
    style: TextStyle
    follows_space: bool


def read_glyphs(page: pdfium.PdfPage) -> PageGlyphs:
    """Return the glyphs that run in the page's most common text direction, in content order."""
    text_page = page.get_textpage()
    check_limit("character_count", text_page.count_chars(), MAX_PDF_PAGE_CHARACTER_COUNT, PageErrorCode.PAGE_TOO_LARGE)
    characters = [character for character in _iterate_characters(text_page) if character.style.is_visible]
    rotation_counts = Counter(round(character.style.angle / 90) % 4 * 90 for character in characters)
    rotation = max(rotation_counts, key=rotation_counts.__getitem__, default=page.get_rotation())

    upright = pdfium.PdfMatrix().rotate(rotation).mirror(invert_x=False, invert_y=True)
    page_left, page_top, page_right, page_bottom = upright.on_rect(*page.get_bbox())
    upright = upright.translate(-page_left, -page_top)
    width, height = page_right - page_left, page_bottom - page_top

    glyphs = []
    box = pdfium_c.FS_RECTF()
    for text_index, text, style, follows_space in characters:
        if abs((style.angle - rotation + 180) % 360 - 180) > MAX_TILT_DEGREES:
            continue
        pdfium_c.FPDFText_GetLooseCharBox(text_page.raw, text_index, box)
        left, right = sorted((upright.on_point(box.left, box.top)[0], upright.on_point(box.right, box.bottom)[0]))
        baseline = upright.on_point(*style.origin)[1]
        if right >= 0 and left <= width and 0 <= baseline <= height:
            glyphs.append(Glyph(text, left, right, baseline, style.font_size, style.is_pale, follows_space))
    return PageGlyphs(glyphs, width, height, rotation)


def _iterate_characters(text_page: pdfium.PdfTextPage) -> Iterator[Character]:
    styles_by_object: dict[bytes, TextStyle] = {}
    follows_space = False
    for text_index in range(text_page.count_chars()):
        text = _decode_code_point(pdfium_c.FPDFText_GetUnicode(text_page.raw, text_index))
        if text.isspace():
            # PDFium also generates spaces and line breaks, for example before a superscript. Geometry decides there.
            follows_space = follows_space or not pdfium_c.FPDFText_IsGenerated(text_page.raw, text_index)
            continue
        object_address = bytes(pdfium_c.FPDFText_GetTextObject(text_page.raw, text_index))
        if object_address not in styles_by_object:
            styles_by_object[object_address] = _read_style(text_page, text_index)
        yield Character(text_index, text, styles_by_object[object_address], follows_space)
        follows_space = False


def _decode_code_point(code_point: int) -> str:
    if code_point in SUBSTITUTES:
        return SUBSTITUTES[code_point]
    is_encodable = code_point < 0xD800 or 0xE000 <= code_point <= 0x10FFFF
    return chr(code_point) if is_encodable else REPLACEMENT_CHARACTER


def _read_style(text_page: pdfium.PdfTextPage, text_index: int) -> TextStyle:
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, text_index, matrix)
    origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
    pdfium_c.FPDFText_GetCharOrigin(text_page, text_index, origin_x, origin_y)
    render_mode = pdfium_c.FPDFTextObj_GetTextRenderMode(pdfium_c.FPDFText_GetTextObject(text_page, text_index))
    return TextStyle(
        angle=math.degrees(math.atan2(matrix.b, matrix.a)),
        font_size=abs(pdfium_c.FPDFText_GetFontSize(text_page, text_index)) * math.hypot(matrix.c, matrix.d),
        origin=(origin_x.value, origin_y.value),
        # Invisible text is a scanner's own OCR. It has no confidence values, so the page is recognised again.
        is_visible=render_mode != pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE,
        is_pale=_read_darkness(text_page, text_index) < MAX_PALE_DARKNESS,
    )


def _read_darkness(text_page: pdfium.PdfTextPage, text_index: int) -> float:
    """Return how dark the character prints on white paper, from 0 to 1."""
    red, green, blue, alpha = (ctypes.c_uint() for _ in range(4))
    pdfium_c.FPDFText_GetFillColor(text_page, text_index, red, green, blue, alpha)
    return alpha.value / 255 * (1 - min(red.value, green.value, blue.value) / 255)
