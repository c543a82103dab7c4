"""Normalises the characters of words, and removes rules, leaders, footnote marks and watermarks."""

import re
import unicodedata
from statistics import median
from typing import NamedTuple

from labkin.extraction.parsing.geometry import Box, slice_box
from labkin.extraction.words import PageWords, Word

MAX_HEIGHT_RATIO = 3.0
"""A word this many times taller than the median word is a logo or a watermark."""
LOW_CONFIDENCE = 0.3
"""Replaces the confidence of text that is malformed or was repaired. It is below the warning threshold."""

_SUPERSCRIPT_DIGITS = "[⁰¹²³⁴-⁹]"
_EXPONENT = re.compile(rf"(?:(?<=10)(?<![\d.,]10)|^(?={_SUPERSCRIPT_DIGITS}+/))(?={_SUPERSCRIPT_DIGITS})")
_FOOTNOTE_MARK = re.compile(rf"(?<!\^)(?<!{_SUPERSCRIPT_DIGITS})(?!(?<=[mMм])[²³]){_SUPERSCRIPT_DIGITS}+")
_SYMBOL_VARIANTS = {
    "-": "‐‑‒–—―−﹣\u00ad",
    "~": "〜∼",
    "'": "’‘`",
    "≤": "⩽≦",
    "≥": "⩾≧",
    "<": "〈‹",
    ">": "〉›",
    "^": "ˆ∧",
}
_CANONICAL_SYMBOLS = {ord(variant): symbol for symbol, variants in _SYMBOL_VARIANTS.items() for variant in variants}
_FILLER = re.compile(r"\.{3,}|_{2,}|-{4,}|={2,}|\*{4,}|[|¦\u2500-\u25a0\ue000-\uf8ff\x00-\x1f]")
_QUOTATION_MARK = re.compile(r'(?<!\d)["“”]')
_PLAIN_WORD = re.compile(r"[A-Za-z0-9/%<>]+(?:[-.,][A-Za-z0-9]+)*|-")
_FRAGMENT = re.compile(r"\S{1,200}")
_NUMBER_WITH_LETTERS = re.compile(
    r"(?<![^\s(<>~-])(?=[^\s~-]*\d)(?:[\dOoIl]+[.,][\dOoIl]+|L[.,]\d+|\d[\dOo]+)(?![^\s)~-])"
)
_RAISED_DECIMAL_POINT = re.compile(r"(?<=\d)[·•。](?=\d)")
_DIGIT_LOOKALIKES = str.maketrans("OoIlL", "00111")


class Fragment(NamedTuple):
    """A cleaned word, or one part of a word that contained a leader."""

    text: str
    box: Box
    confidence: float


def clean_words(page: PageWords) -> list[Fragment]:
    words = [word for word in page.words if word.bottom > word.top and word.right >= word.left]
    if not words:
        return []
    max_height = MAX_HEIGHT_RATIO * median(word.bottom - word.top for word in words)
    fragments = [fragment for word in words if word.bottom - word.top <= max_height for fragment in _split_word(word)]
    return [_repair_digits(fragment) for fragment in fragments] if page.is_ocr else fragments


def _normalize_characters(text: str) -> str:
    text = _QUOTATION_MARK.sub("", text)
    if text.isascii():
        return text
    without_superscripts = _FOOTNOTE_MARK.sub("", _EXPONENT.sub("^", text))
    return unicodedata.normalize("NFKC", without_superscripts).translate(_CANONICAL_SYMBOLS)


def _split_word(word: Word) -> list[Fragment]:
    box = Box(word.left, word.top, word.right, word.bottom)
    if _PLAIN_WORD.fullmatch(word.text):
        return [Fragment(word.text, box, word.confidence)]
    text = _FILLER.sub(lambda match: " " * len(match[0]), _normalize_characters(word.text))
    return [
        Fragment(match[0], slice_box(box, match.start() / len(text), match.end() / len(text)), word.confidence)
        for match in _FRAGMENT.finditer(text)
    ]


def _repair_digits(fragment: Fragment) -> Fragment:
    """Read `1O.5` as `10.5`, with low confidence."""
    fragment = fragment._replace(text=_RAISED_DECIMAL_POINT.sub(".", fragment.text))
    text = _NUMBER_WITH_LETTERS.sub(lambda match: match[0].translate(_DIGIT_LOOKALIKES), fragment.text)
    return fragment if text == fragment.text else Fragment(text, fragment.box, LOW_CONFIDENCE)
