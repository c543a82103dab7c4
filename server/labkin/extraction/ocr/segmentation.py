"""Splits a recognised line into words. The network omits many spaces, so the gaps in the ink decide as well."""

import statistics
import string
from itertools import groupby, pairwise
from typing import NamedTuple

import cv2
import numpy as np
from numpy.typing import NDArray

from labkin.extraction.ocr.decoding import DECIMAL_SEPARATORS, Character
from labkin.extraction.ocr.geometry import GrayImage

# Gaps are fractions of the height of the ink.
MIN_CERTAIN_GAP = 0.8
MIN_GAP_AT_SEPARATOR = 1.2
MAX_DIGIT_PITCH = 1.8
MIN_DIGIT_SPACE_EXCESS = 0.3
MIN_RECOGNIZED_SPACE_GAP = 0.12
MIN_SPACE_EXCESS = 0.22
MIN_SPACE_PROBABILITY = 0.25
MAX_TEXT_ROW_COVERAGE = 0.92
MIN_MARK_WIDTH = 4
SINGLE_MARK_CHARACTERS = f"{string.ascii_letters}{string.digits}.,-<>≤≥/^"
NARROW_CHARACTERS = "1iIl.,:;'()[]/|^-"


class Segment(NamedTuple):
    """A word and its extent in strip pixels."""

    text: str
    left: float
    right: float
    confidence: float


class Gap(NamedTuple):
    left: float
    right: float


class Spacing(NamedTuple):
    ink_height: float
    letter_gap_ratio: float


def split_words(strip: GrayImage, characters: list[Character]) -> list[Segment]:
    has_ink, ink_height = _project_ink(strip)
    gaps = [_find_widest_gap(has_ink, before.center, after.center) for before, after in pairwise(characters)]
    gap_ratios = [(gap.right - gap.left) / ink_height for gap in gaps]
    spacing = Spacing(ink_height, letter_gap_ratio=statistics.median_low(gap_ratios or [0]))

    segments = []
    left = max(characters[0].center - ink_height / 2, 0)
    run = characters[:1]
    for character, gap, gap_ratio in zip(characters[1:], gaps, gap_ratios, strict=True):
        if _is_word_boundary(run[-1], character, gap_ratio, spacing):
            segments.append(_build_segment(run, left, gap.left))
            run, left = [], gap.right
        run.append(character)
    return [*segments, _build_segment(run, left, min(run[-1].center + ink_height / 2, strip.shape[1]))]


def has_unread_ink(strip: GrayImage, characters: list[Character]) -> bool:
    """Returns whether a reading has fewer characters than the strip has separate marks, such as "1" for "-1"."""
    if not all(character.text in SINGLE_MARK_CHARACTERS for character in characters):
        return False
    has_ink = _project_ink(strip)[0].tolist()
    # The first and last runs are margins, or a table rule or neighbour that the strip's edge cuts.
    inner_runs = [(is_ink, len(list(columns))) for is_ink, columns in groupby(has_ink)][1:-1]
    return sum(is_ink and width >= MIN_MARK_WIDTH for is_ink, width in inner_runs) > len(characters)


def _is_word_boundary(before: Character, after: Character, gap_ratio: float, spacing: Spacing) -> bool:
    # In monospaced and Chinese fonts, a decimal point stands in a gap as wide as a space.
    if after.text in DECIMAL_SEPARATORS or (before.text in DECIMAL_SEPARATORS and after.text.isdigit()):
        return gap_ratio > MIN_GAP_AT_SEPARATOR
    if gap_ratio > MIN_CERTAIN_GAP:
        return True
    has_space = after.space_probability > MIN_SPACE_PROBABILITY
    if before.text.isdigit() and after.text.isdigit():
        # Digits that stand far apart without a gap enclose a glyph that the network omitted.
        is_distant = after.center - before.center > MAX_DIGIT_PITCH * spacing.ink_height
        is_unambiguous = has_space or "1" not in (before.text, after.text)
        return is_distant or (is_unambiguous and gap_ratio > spacing.letter_gap_ratio + MIN_DIGIT_SPACE_EXCESS)
    if has_space:
        return gap_ratio > MIN_RECOGNIZED_SPACE_GAP or (before.text + after.text).isalpha()
    has_wide_bearings = before.text in NARROW_CHARACTERS or after.text in NARROW_CHARACTERS
    return gap_ratio > spacing.letter_gap_ratio * (2 if has_wide_bearings else 1) + MIN_SPACE_EXCESS


def _project_ink(strip: GrayImage) -> tuple[NDArray[np.bool_], float]:
    """Returns which columns hold ink, and the height of the text. Underlines and table rules do not count."""
    ink = np.asarray(cv2.threshold(strip, 0, 1, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU)[1])
    margin = len(ink) // 6
    inner = ink[:, margin:-margin] if ink.shape[1] > 2 * len(ink) else ink
    ink[inner.mean(axis=1) > MAX_TEXT_ROW_COVERAGE] = 0
    row_sums = ink.sum(axis=1)
    ink_height = max(float(np.count_nonzero(row_sums > 0.15 * row_sums.max())), len(ink) / 3)
    return np.asarray(ink[margin:-margin].any(axis=0)), ink_height


def _find_widest_gap(has_ink: NDArray[np.bool_], start: float, end: float) -> Gap:
    widest = Gap((start + end) / 2, (start + end) / 2)
    left = int(start)
    for is_ink, columns in groupby(has_ink[int(start) : int(end)].tolist()):
        right = left + len(list(columns))
        if not is_ink and right - left > widest.right - widest.left:
            widest = Gap(left, right)
        left = right
    return widest


def _build_segment(run: list[Character], left: float, right: float) -> Segment:
    text = "".join(character.text for character in run)
    return Segment(text, left, right, min(character.confidence for character in run))
