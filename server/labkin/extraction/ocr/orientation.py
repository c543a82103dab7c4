"""Estimates the direction, size and polarity of a photo's text from a downscaled copy."""

import math
from dataclasses import dataclass
from itertools import product

import cv2
import numpy as np

from labkin.extraction.ocr.decoding import decode_probabilities
from labkin.extraction.ocr.engine import STRIP_HEIGHT, classify_frames, detect_text
from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    crop_quad,
    measure_heights,
    measure_widths,
    scale_image,
)
from labkin.extraction.ocr.lighting import has_light_text

# A small copy of the photo suffices for most pages. Small print needs the larger one.
PIXEL_COUNTS = (450_000, 1_500_000)
MAX_SCALE = 2
MAX_ANGLE_DEVIATION = math.radians(12)

SAMPLE_COUNT = 6
MIN_SAMPLE_COUNT = 3
SAMPLE_WIDTH = 192
# Legibility counts the confidently recognised characters of a sample, which holds about 10.
DECISIVE_LEGIBILITY = 3
MIN_RELIABLE_REGION_COUNT = 20


@dataclass(frozen=True, slots=True)
class TextOrientation:
    quads: FloatArray
    """Lines of text in photo pixels, each with its corners in reading order."""
    angle: float
    """The reading direction, in radians clockwise from the x axis."""
    legibility: float
    """How much better the sample lines read in this direction than upside down."""
    has_light_text: bool


def estimate_orientation(photo: GrayImage) -> TextOrientation | None:
    """Returns None when the photo shows no text."""
    candidates = []
    # The detector mistakes the columns of a sideways table for lines, so an uncertain pass is repeated at 90 degrees.
    for pixel_count, is_rotated in product(PIXEL_COUNTS, (False, True)):
        quads = _detect_lines(photo, pixel_count, is_rotated=is_rotated)
        if len(quads) == 0:
            continue
        orientation = _read_samples(photo, *_align_quads(quads))
        if orientation.legibility >= DECISIVE_LEGIBILITY and len(orientation.quads) >= MIN_RELIABLE_REGION_COUNT:
            return orientation
        candidates.append(orientation)
    return max(
        candidates, key=lambda orientation: orientation.legibility * math.sqrt(len(orientation.quads)), default=None
    )


def _detect_lines(photo: GrayImage, pixel_count: int, *, is_rotated: bool) -> FloatArray:
    scale = min(math.sqrt(pixel_count / photo.size), MAX_SCALE)
    image = cv2.createCLAHE(clipLimit=2, tileGridSize=(4, 4)).apply(scale_image(photo, scale))
    if not is_rotated:
        return detect_text(image) / scale
    rotated_quads = detect_text(cv2.rotate(image, cv2.ROTATE_90_CLOCKWISE))
    return np.stack([rotated_quads[..., 1], len(image) - rotated_quads[..., 0]], axis=-1) / scale


def _align_quads(quads: FloatArray) -> tuple[FloatArray, float]:
    """Returns the quads that share the main direction, reordered to run that way, and its angle up to a half turn."""
    is_tall = measure_heights(quads) > measure_widths(quads)
    quads = np.where(is_tall[:, None, None], np.roll(quads, -1, axis=1), quads)
    top_edges = quads[:, 1] - quads[:, 0]
    angles = np.arctan2(top_edges[:, 1], top_edges[:, 0])
    # A long region shows its direction more reliably than a square one.
    weights = measure_widths(quads) / measure_heights(quads) - 0.9

    deviations = (angles[None, :] - angles[:, None] + math.pi / 2) % math.pi - math.pi / 2
    is_parallel = np.abs(deviations) < MAX_ANGLE_DEVIATION
    index = int(np.argmax(is_parallel @ weights))
    angle = float(angles[index] + np.average(deviations[index], weights=weights * is_parallel[index]))
    is_reversed = np.cos(angles - angle) < 0
    return np.where(is_reversed[:, None, None], np.roll(quads, 2, axis=1), quads)[is_parallel[index]], angle


def _read_samples(photo: GrayImage, quads: FloatArray, angle: float) -> TextOrientation:
    """Reads some of the longer lines both ways up, until one way is clearly more legible."""
    longest_quads = quads[np.argsort(measure_heights(quads) / measure_widths(quads))]
    upright_margins = []
    for quad in longest_quads[:: max(len(quads) // (2 * SAMPLE_COUNT), 1)][:SAMPLE_COUNT][::-1]:
        strip = crop_quad(photo, quad, STRIP_HEIGHT)[:, :SAMPLE_WIDTH]
        upright_margins.append(_score_legibility(strip) - _score_legibility(cv2.rotate(strip, cv2.ROTATE_180)))
        if len(upright_margins) >= MIN_SAMPLE_COUNT and abs(np.mean(upright_margins)) >= DECISIVE_LEGIBILITY:
            break
    upright_margin = float(np.mean(upright_margins))
    if upright_margin < 0:
        quads, angle = np.roll(quads, 2, axis=1), angle + math.pi
    light_line_count = sum(has_light_text(crop_quad(photo, quad, STRIP_HEIGHT // 3)) for quad in quads)
    return TextOrientation(quads, angle, abs(upright_margin), has_light_text=light_line_count > len(quads) / 2)


def _score_legibility(strip: GrayImage) -> float:
    return sum(character.confidence**4 for character in decode_probabilities(classify_frames(strip)))
