"""Reads the words of one text region."""

import statistics
from typing import NamedTuple

import cv2
import numpy as np

from labkin.extraction.ocr.decoding import Character, decode_probabilities, select_candidate
from labkin.extraction.ocr.engine import FRAME_WIDTH, STRIP_HEIGHT, TRAINING_STRIP_WIDTH, classify_frames
from labkin.extraction.ocr.geometry import FloatArray, GrayImage, build_quad, crop_quad, locate_in_quad
from labkin.extraction.ocr.segmentation import split_words

# Narrow glyphs such as "/l" get a frame each when the strip is slightly widened.
STRETCH = 1.1
MIN_SINGLE_READING_CONFIDENCE = 0.97
# Only values, ranges and short units get a second reading. A misread letter in a name does less harm.
MAX_CELL_LETTER_COUNT = 2
# Lightening the mid-tones separates a decimal point that blur has joined to its neighbours.
THIN_STROKE_LEVELS = (255 * np.linspace(0, 1, 256) ** 0.7).astype(np.uint8)
LOW_CONTRAST_LEVELS = np.linspace(50, 215, 256).astype(np.uint8)

LONE_GLYPHS = "0123456789%:<>"
MAX_LONE_GLYPH_WIDTH = 64
CONTEXT_WIDTH = 56


class RecognizedWord(NamedTuple):
    text: str
    quad: FloatArray
    confidence: float


def recognize_words(canvas: GrayImage, quad: FloatArray, min_confidence: float) -> list[RecognizedWord]:
    """Returns no words when the characters' mean confidence is below `min_confidence`."""
    strip = crop_quad(canvas, quad, STRIP_HEIGHT, STRETCH)
    characters = _read_strip(strip)
    if not characters or statistics.fmean(character.confidence for character in characters) < min_confidence:
        return []
    width = strip.shape[1]
    return [
        RecognizedWord(text, locate_in_quad(quad, build_quad(left / width, 0, right / width, 1)), confidence)
        for text, left, right, confidence in split_words(strip, characters)
    ]


def _read_strip(strip: GrayImage) -> list[Character]:
    characters = decode_probabilities(classify_frames(cv2.LUT(strip, THIN_STROKE_LEVELS)))
    confidence = _get_lowest_confidence(characters)
    if confidence >= MIN_SINGLE_READING_CONFIDENCE or strip.shape[1] > TRAINING_STRIP_WIDTH:
        return characters
    if len(characters) <= 1 and strip.shape[1] <= MAX_LONE_GLYPH_WIDTH:
        glyph = _read_lone_glyph(strip)
        if glyph.confidence > confidence:
            return [glyph]
    if sum(character.text.isalpha() for character in characters) > MAX_CELL_LETTER_COUNT:
        return characters
    probabilities = classify_frames(cv2.LUT(strip, LOW_CONTRAST_LEVELS), min_width=TRAINING_STRIP_WIDTH)
    return reconcile_readings(characters, decode_probabilities(probabilities))


def reconcile_readings(first: list[Character], second: list[Character]) -> list[Character]:
    """Prefers the reading that explains more of the ink. A confident rival reading lowers its confidence."""
    rival, best = sorted([first, second], key=lambda reading: sum(character.confidence for character in reading))
    if _join_text(rival) == _join_text(best):
        return best
    factor = 1 - _get_lowest_confidence(rival) / 2
    return [character._replace(confidence=character.confidence * factor) for character in best]


def _join_text(characters: list[Character]) -> str:
    return "".join(character.text for character in characters).replace(",", ".")


def _get_lowest_confidence(characters: list[Character]) -> float:
    return min((character.confidence for character in characters), default=0)


def _read_lone_glyph(strip: GrayImage) -> Character:
    """Reads a cell with one digit or percent sign. The network needs context for these, so a number is drawn first."""
    context = np.full((STRIP_HEIGHT, CONTEXT_WIDTH), np.median(strip), dtype=np.uint8)
    cv2.putText(context, "50", (8, 36), cv2.FONT_HERSHEY_SIMPLEX, fontScale=1.1, color=(0,), thickness=2)
    probabilities = classify_frames(np.hstack([context, strip]))[CONTEXT_WIDTH // FRAME_WIDTH :]
    text, confidence = select_candidate(probabilities, LONE_GLYPHS)
    return Character(text, strip.shape[1] / 2, confidence, space_probability=0)
