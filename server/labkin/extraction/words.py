"""Positioned text: the output of the PDF and OCR readers, and the input of the table parser."""

from dataclasses import dataclass


# A frozen dataclass with slots takes several times longer to construct and to pickle.
@dataclass
class Word:
    """A run of text without whitespace. Coordinates are in upright, deskewed page units, origin at the top left."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 1.0
    """The lowest recognition confidence among the characters, from 0 to 1. Always 1 for a PDF text layer."""


@dataclass(frozen=True, slots=True)
class PageWords:
    """The words of one page. `width` and `height` share the unit of the words' coordinates."""

    words: list[Word]
    width: float
    height: float
    is_ocr: bool
