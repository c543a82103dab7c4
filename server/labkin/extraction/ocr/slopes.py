"""Measures the local direction of rows from lines of text and ruled lines."""

import cv2
import numpy as np

from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    build_quad,
    crop_quad,
    locate_in_quad,
    measure_heights,
    measure_line_height,
    measure_widths,
    scale_image,
)

# Lengths are multiples of the line height.
CHORD_DEVIATION = 0.04
MIN_CHORD_LENGTH = 2.5
TEXT_CHORD_LENGTH = 7
MIN_RULE_LENGTH = 3
MAX_RULE_SLOPE = 0.2
RULE_DETECTION_SCALE = 0.4

PROFILE_HEIGHT = 32
PROFILE_COUNT = 8
CANDIDATE_RISES = np.linspace(-10, 10, 41)


def measure_chords(canvas: GrayImage, quads: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Returns chords (n, 2, 2), pairs of points that lie at one height on the flat page, and their precision."""
    line_height = measure_line_height(quads)
    chords = np.concatenate([_measure_text_chords(canvas, quads), _measure_rule_chords(canvas, quads, line_height)])
    return chords, np.full(len(chords), CHORD_DEVIATION * line_height)


def _measure_text_chords(canvas: GrayImage, quads: FloatArray) -> FloatArray:
    chords = []
    for quad, aspect_ratio in zip(quads, measure_widths(quads) / measure_heights(quads), strict=True):
        if aspect_ratio < MIN_CHORD_LENGTH:
            continue
        piece_count = max(round(aspect_ratio / TEXT_CHORD_LENGTH), 1)
        for piece_index in range(piece_count):
            piece = locate_in_quad(quad, build_quad(piece_index / piece_count, 0, (piece_index + 1) / piece_count, 1))
            rise = _measure_rise(crop_quad(canvas, piece, PROFILE_HEIGHT)) / PROFILE_HEIGHT
            chords.append(locate_in_quad(piece, np.array([[0, 0.5 - rise / 2], [1, 0.5 + rise / 2]])))
    return np.array(chords).reshape(-1, 2, 2)


def _measure_rule_chords(canvas: GrayImage, quads: FloatArray, line_height: float) -> FloatArray:
    """Returns the end points (n, 2, 2) of long, nearly horizontal edges. Edges outside the text belong to the desk."""
    segments = cv2.createLineSegmentDetector(scale=1).detect(scale_image(canvas, RULE_DETECTION_SCALE))[0]
    chords = np.array([] if segments is None else segments, dtype=np.float64).reshape(-1, 2, 2) / RULE_DETECTION_SCALE
    runs, rises = np.abs(chords[:, 1] - chords[:, 0]).T
    chords = chords[(runs > MIN_RULE_LENGTH * line_height) & (rises < MAX_RULE_SLOPE * runs)]
    text_outline = cv2.convexHull(quads.reshape(-1, 2).astype(np.float32))
    depths = [cv2.pointPolygonTest(text_outline, center, measureDist=True) for center in chords.mean(axis=1).tolist()]
    return np.asarray(chords[np.array(depths) > -line_height])


def _measure_rise(strip: GrayImage) -> float:
    """Returns the vertical shift from the left end to the right end that lines up the strip's horizontal edges best."""
    profiles = cv2.resize(strip.astype(np.float32), (PROFILE_COUNT, PROFILE_HEIGHT), interpolation=cv2.INTER_AREA)
    spectra = np.fft.rfft(np.diff(profiles, axis=0), n=2 * PROFILE_HEIGHT, axis=0)
    # Shifting in the frequency domain is exact for fractions of a pixel.
    shifts = np.outer(CANDIDATE_RISES, (np.arange(PROFILE_COUNT) + 0.5) / PROFILE_COUNT - 0.5)
    phases = np.exp(2j * np.pi * np.fft.rfftfreq(2 * PROFILE_HEIGHT)[None, :, None] * shifts[:, None, :])
    sharpness = (np.abs((spectra * phases).sum(axis=2)) ** 2).sum(axis=1)
    return float(CANDIDATE_RISES[np.argmax(sharpness)])
