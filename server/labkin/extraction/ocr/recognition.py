"""Reads the words of one text region."""

import statistics
from typing import NamedTuple

import cv2
import numpy as np

from labkin.extraction.ocr.decoding import Character, decode_probabilities
from labkin.extraction.ocr.engine import STRIP_HEIGHT, TRAINING_STRIP_WIDTH, classify_frames
from labkin.extraction.ocr.geometry import FloatArray, GrayImage, build_quad, crop_quad, locate_in_quad
from labkin.extraction.ocr.glyphs import ISOLATED_GLYPHS, read_isolated_glyph, restore_comparator
from labkin.extraction.ocr.segmentation import has_unread_ink, split_words

# Narrow glyphs such as "/l" get a frame each when the strip is slightly widened.
STRETCH = 1.1
MIN_TEXT_CONFIDENCE = 0.42
MIN_SINGLE_READING_CONFIDENCE = 0.97
# Only values, ranges and short units get a second reading. A misread letter in a name does less harm.
MAX_CELL_LETTER_COUNT = 3
# Lightening the mid-tones separates a decimal point that blur has joined to its neighbours.
THIN_STROKE_LEVELS = (255 * np.linspace(0, 1, 256) ** 0.7).astype(np.uint8)
LOW_CONTRAST_LEVELS = np.linspace(50, 215, 256).astype(np.uint8)

MAX_ISOLATED_GLYPH_WIDTH = 64


class RecognizedWord(NamedTuple):
    text: str
    quad: FloatArray
    confidence: float


def recognize_words(canvas: GrayImage, quad: FloatArray, min_confidence: float) -> list[RecognizedWord]:
    """Returns no words when the characters' mean confidence is below `min_confidence`."""
    strip = crop_quad(canvas, quad, STRIP_HEIGHT, STRETCH)
    characters = restore_comparator(strip, _read_strip(strip))
    if not _is_legible(characters, min_confidence):
        return []
    width = strip.shape[1]
    return [
        RecognizedWord(text, locate_in_quad(quad, build_quad(left / width, 0, right / width, 1)), confidence)
        for text, left, right, confidence in split_words(strip, characters)
    ]


def _is_legible(characters: list[Character], min_confidence: float) -> bool:
    # A low-confidence number is kept, so that its row reaches the user with a warning.
    if not any(character.text in f"{ISOLATED_GLYPHS}/" for character in characters):
        min_confidence = max(min_confidence, MIN_TEXT_CONFIDENCE)
    return bool(characters) and statistics.fmean(character.confidence for character in characters) >= min_confidence


def _read_strip(strip: GrayImage) -> list[Character]:
    characters = decode_probabilities(classify_frames(cv2.LUT(strip, THIN_STROKE_LEVELS)))
    letter_count = sum(character.text.isalpha() for character in characters)
    if strip.shape[1] > TRAINING_STRIP_WIDTH or letter_count > MAX_CELL_LETTER_COUNT:
        return characters
    if _get_lowest_confidence(characters) >= MIN_SINGLE_READING_CONFIDENCE and not has_unread_ink(strip, characters):
        return characters
    characters = _reread_cell(strip, characters)
    is_number = not any(character.text.isalpha() for character in characters)
    return _scale_confidences(characters, 0.5) if is_number and has_unread_ink(strip, characters) else characters


def _reread_cell(strip: GrayImage, first_reading: list[Character]) -> list[Character]:
    probabilities = classify_frames(cv2.LUT(strip, LOW_CONTRAST_LEVELS), min_width=TRAINING_STRIP_WIDTH)
    characters = reconcile_readings(first_reading, decode_probabilities(probabilities))
    is_isolated_glyph = len(characters) <= 1 and strip.shape[1] <= MAX_ISOLATED_GLYPH_WIDTH
    if is_isolated_glyph and _get_lowest_confidence(characters) < MIN_SINGLE_READING_CONFIDENCE:
        return max(characters, read_isolated_glyph(strip), key=_get_lowest_confidence)
    return characters


def reconcile_readings(first: list[Character], second: list[Character]) -> list[Character]:
    """Prefers the reading that explains more of the ink. A confident alternative lowers its confidence."""
    alternative, best = sorted([first, second], key=lambda reading: sum(character.confidence for character in reading))
    if _join_text(alternative) == _join_text(best):
        return best
    return _scale_confidences(best, 1 - _get_lowest_confidence(alternative) / 2)


def _scale_confidences(characters: list[Character], factor: float) -> list[Character]:
    return [character._replace(confidence=character.confidence * factor) for character in characters]


def _join_text(characters: list[Character]) -> str:
    return "".join(character.text for character in characters).replace(",", ".")


def _get_lowest_confidence(characters: list[Character]) -> float:
    return min((character.confidence for character in characters), default=0)
