"""Builds pages from monospace text, and prints markers compactly. Two spaces separate cells."""

import re
import textwrap
import unicodedata
from dataclasses import replace

from labkin.extraction.parsing.pipeline import parse_report
from labkin.extraction.words import PageWords, Word

CHARACTER_WIDTH = 5
TEXT_HEIGHT = 10
LINE_PITCH = 14


def measure_width(text):
    return CHARACTER_WIDTH * sum(2 if unicodedata.east_asian_width(character) in "WF" else 1 for character in text)


def build_page(text, is_ocr=False):
    words = [
        Word(
            match[0],
            left=measure_width(line[: match.start()]),
            top=index * LINE_PITCH,
            right=measure_width(line[: match.end()]),
            bottom=index * LINE_PITCH + TEXT_HEIGHT,
            confidence=0.98 if is_ocr else 1,
        )
        for index, line in enumerate(textwrap.dedent(text).strip("\n").splitlines())
        for match in re.finditer(r"\S+", line)
    ]
    return PageWords(words, width=600, height=840, is_ocr=is_ocr)


def map_words(page, transform):
    return replace(page, words=[transform(word) for word in page.words])


def format_number(number):
    return "" if number is None else f"{number:.10g}"


def format_range(low, high):
    return "" if low is None and high is None else f"{format_number(low)}..{format_number(high)}"


def format_marker(marker):
    """Return `name | value | unit | range | warnings` without the empty fields."""
    value = marker.text_value or (marker.comparator or "") + format_number(marker.value)
    limits = format_range(marker.ref_low, marker.ref_high)
    if by_sex := marker.ranges_by_sex:
        female, male = (format_range(bounds.low, bounds.high) for bounds in (by_sex.female, by_sex.male))
        limits = f"F {female} M {male}"
    return " | ".join(filter(None, [marker.name, value, marker.unit, limits, *marker.warnings]))


def read_pages(*pages):
    return [format_marker(marker) for marker in parse_report(list(pages)).markers]


def read_text(text, is_ocr=False):
    return read_pages(build_page(text, is_ocr))


def parse_markers(text, is_ocr=False):
    return parse_report([build_page(text, is_ocr)]).markers
