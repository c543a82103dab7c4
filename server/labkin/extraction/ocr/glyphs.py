"""Corrects single glyphs that the recognition network often misreads."""

import cv2
import numpy as np

from labkin.extraction.ocr.decoding import Character, decode_probabilities, select_candidate
from labkin.extraction.ocr.engine import FRAME_WIDTH, STRIP_HEIGHT, classify_frames
from labkin.extraction.ocr.geometry import GrayImage

ISOLATED_GLYPHS = "0123456789%:<>"
CONTEXT_WIDTH = 56

# The network also learned rotated text, so it confuses a comparator with any wedge-shaped glyph.
WEDGES = frozenset("vV^")
WEDGE_HALF_WIDTH = 10
MIN_WEDGE_SPREAD_RATIO = 1.7


def read_isolated_glyph(strip: GrayImage) -> list[Character]:
    """Reads a cell with one digit or percent sign. The network needs context for these, so a number is drawn first."""
    context = np.full((STRIP_HEIGHT, CONTEXT_WIDTH), np.median(strip), dtype=np.uint8)
    cv2.putText(context, "57", (8, 36), cv2.FONT_HERSHEY_SIMPLEX, fontScale=1.1, color=(0,), thickness=2)
    probabilities = classify_frames(np.hstack([context, strip]))[CONTEXT_WIDTH // FRAME_WIDTH :]
    characters = decode_probabilities(probabilities)
    if len(characters) > 1:
        return characters
    text, confidence = select_candidate(probabilities, ISOLATED_GLYPHS)
    return [Character(text, strip.shape[1] / 2, confidence, space_probability=0)]


def restore_comparator(strip: GrayImage, characters: list[Character]) -> list[Character]:
    """Turns a wedge before a number, as in "v90", into the comparator whose shape its ink has."""
    if len(characters) < 2 or characters[0].text not in WEDGES or not characters[1].text.isdigit():
        return characters
    wedge, *number = characters
    ink = cv2.threshold(strip, 0, 1, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU)[1]
    labels = np.asarray(cv2.connectedComponents(ink)[1], dtype=np.int32)
    pixel_counts = np.bincount(labels[:, : round(wedge.center) + WEDGE_HALF_WIDTH].ravel(), minlength=2)
    rows, columns = np.nonzero(labels == 1 + pixel_counts[1:].argmax())
    if len(rows) < 3:
        return characters
    left_spread, _, right_spread = (third.std() for third in np.array_split(rows[columns.argsort()], 3))
    if max(left_spread, right_spread) <= MIN_WEDGE_SPREAD_RATIO * min(left_spread, right_spread):
        return characters
    return [wedge._replace(text=">" if left_spread > right_spread else "<"), *number]
