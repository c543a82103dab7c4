"""Turns the recognition network's frames into characters with positions and confidences."""

import unicodedata
from collections import defaultdict
from functools import cache
from itertools import groupby
from operator import itemgetter
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from labkin.extraction.ocr.engine import FRAME_WIDTH, get_alphabet

BLANK = ""
SPACE = " "
DECIMAL_SEPARATORS = ".,"
MIN_CLASS_PROBABILITY = 0.01
HOMOGLYPHS = {"—": "-", "─": "-", "〈": "<", "〉": ">", "【": "[", "】": "]", "∶": ":", "∧": "^", "Λ": "^", "Ο": "O"}
# On blurred print the network omits thin glyphs far more often than it invents them.
THIN_GLYPHS = frozenset("/li-.,<>")
MIN_THIN_GLYPH_PROBABILITY = 0.2
# The network under-reports faint decimal points, so a small probability for one already casts doubt on a number.
OMITTED_SEPARATOR_WEIGHT = 8

Frame = dict[str, float]
"""The probability of each likely character in one frame."""


class Character(NamedTuple):
    text: str
    center: float
    """Pixels from the left edge of the strip."""
    confidence: float
    space_probability: float
    """The probability of a space before this character."""


def decode_probabilities(probabilities: NDArray[np.float32]) -> list[Character]:
    return decode_frames(_merge_homoglyphs(probabilities))


def select_candidate(probabilities: NDArray[np.float32], candidates: str) -> tuple[str, float]:
    """Returns the character of `candidates` that is likeliest in any frame, and its probability."""
    frames = _merge_homoglyphs(probabilities)
    return max(((text, _find_max_probability(frames, text)) for text in candidates), key=itemgetter(1))


def decode_frames(frames: list[Frame]) -> list[Character]:
    """Decodes CTC frames greedily: consecutive frames with the same best class are one character."""
    characters: list[Character] = []
    gap: list[Frame] = []
    frame_index = 0
    for text, group in groupby(frames, key=_select_character):
        run = list(group)
        if text in (BLANK, SPACE):
            gap += run
        else:
            confidence = _find_max_probability(run, DECIMAL_SEPARATORS if text in DECIMAL_SEPARATORS else text)
            if text.isdigit() and characters and characters[-1].text.isdigit():
                separator_probability = _find_max_probability(gap, DECIMAL_SEPARATORS)
                confidence = min(confidence, max(1 - OMITTED_SEPARATOR_WEIGHT * separator_probability, 0))
            center = (frame_index + len(run) / 2) * FRAME_WIDTH
            characters.append(Character(text, center, min(confidence, 1), _find_max_probability(gap, SPACE)))
            gap = []
        frame_index += len(run)
    return [character for index, character in enumerate(characters) if not _is_noise(characters, index)]


def _select_character(frame: Frame) -> str:
    ranked = sorted(frame, key=lambda text: frame[text], reverse=True)
    best = ranked[0] if ranked else BLANK
    second_best = ranked[1] if len(ranked) > 1 else BLANK
    is_omitted = best == BLANK and second_best in THIN_GLYPHS and frame[second_best] >= MIN_THIN_GLYPH_PROBABILITY
    return second_best if is_omitted else best


def _is_noise(characters: list[Character], index: int) -> bool:
    """An unlikely point or comma counts only between two digits."""
    if characters[index].text not in DECIMAL_SEPARATORS or characters[index].confidence >= 0.5:
        return False
    return not (0 < index < len(characters) - 1 and (characters[index - 1].text + characters[index + 1].text).isdigit())


def _find_max_probability(frames: list[Frame], texts: str) -> float:
    return max((sum(frame.get(text, 0) for text in texts) for frame in frames), default=0)


def _merge_homoglyphs(probabilities: NDArray[np.float32]) -> list[Frame]:
    """Adds up the classes that print alike, such as the ASCII and the full-width parenthesis."""
    alphabet = _get_folded_alphabet()
    frames: list[Frame] = [defaultdict(float) for _ in probabilities]
    for flat_index in np.flatnonzero(probabilities > MIN_CLASS_PROBABILITY).tolist():
        frame_index, class_index = divmod(flat_index, len(alphabet))
        frames[frame_index][alphabet[class_index]] += float(probabilities[frame_index, class_index])
    return frames


@cache
def _get_folded_alphabet() -> list[str]:
    return [BLANK, *map(_fold_character, get_alphabet()[1:])]


def _fold_character(character: str) -> str:
    is_full_width = unicodedata.east_asian_width(character) == "F"
    return unicodedata.normalize("NFKC", character) if is_full_width else HOMOGLYPHS.get(character, character)
