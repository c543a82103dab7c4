"""Finds the runs of text on a canvas."""

import cv2
import numpy as np

from labkin.extraction.ocr.engine import detect_text
from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    build_quad,
    measure_heights,
    measure_line_height,
    measure_widths,
    scale_image,
)

# The detector is most reliable on lines of about 20 pixels.
DETECTION_SCALE = 0.55
MIN_ORIENTED_ASPECT_RATIO = 2
MAX_JOINT_OFFSET = 0.25
INK_THRESHOLD = 150

# Lengths are fractions of the median region height.
MIN_MISSED_HEIGHT = 0.35
MAX_MISSED_HEIGHT = 1.0
MAX_MISSED_WIDTH = 12
LETTER_GAP = 0.5
MISSED_REGION_PADDING = 0.2
MAX_ROW_OFFSET = 0.6
MAX_MISSED_REGION_COUNT = 60


def find_regions(canvas: GrayImage) -> FloatArray:
    """Returns the quads that the detection network finds."""
    quads = detect_text(scale_image(canvas, DETECTION_SCALE)) / DETECTION_SCALE
    for index in np.flatnonzero(measure_widths(quads) < MIN_ORIENTED_ASPECT_RATIO * measure_heights(quads)):
        quads[index] = _level_quad(quads[index])
    return _merge_overlaps(quads)


def find_missed_regions(canvas: GrayImage, quads: FloatArray) -> list[FloatArray]:
    """Returns text-sized ink outside `quads`. The network often overlooks a cell with a single glyph."""
    line_height = measure_line_height(quads)
    ink = cv2.threshold(canvas, INK_THRESHOLD, 1, cv2.THRESH_BINARY_INV)[1]
    letter_kernel = np.ones((1, round(LETTER_GAP * line_height) | 1), dtype=np.uint8)
    contours = cv2.findContours(
        cv2.morphologyEx(ink, cv2.MORPH_CLOSE, letter_kernel), cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE
    )[0]
    covered = np.zeros_like(ink)
    for quad in quads:
        cv2.fillConvexPoly(covered, quad.astype(np.int32), (1,))

    row_centers = quads[:, :, 1].mean(axis=1)
    padding = MISSED_REGION_PADDING * line_height
    missed_quads = []
    for contour in contours:
        left, top, width, height = cv2.boundingRect(contour)
        right, bottom = left + width, top + height
        if (
            MIN_MISSED_HEIGHT <= height / line_height <= MAX_MISSED_HEIGHT
            and width <= MAX_MISSED_WIDTH * line_height
            and cv2.contourArea(contour, oriented=True) < 0  # A positive area marks a hole, such as a table cell.
            and covered[top:bottom, left:right].mean() < 0.2
            and np.abs(row_centers - (top + bottom) / 2).min() < MAX_ROW_OFFSET * line_height
        ):
            missed_quads.append(build_quad(left - padding, top - padding, right + padding, bottom + padding))
    return missed_quads[:MAX_MISSED_REGION_COUNT]


def _merge_overlaps(quads: FloatArray) -> FloatArray:
    """Joins regions that overlap on one line. Otherwise both would read the glyph that they share."""
    merged: list[FloatArray] = []
    for quad in sorted(quads, key=lambda quad: quad[0, 0]):
        max_offset = MAX_JOINT_OFFSET * measure_heights(quad)
        for previous in merged:
            is_overlapping = quad[0, 0] < previous[1, 0] < quad[1, 0]
            if is_overlapping and max(abs(previous[1, 1] - quad[0, 1]), abs(previous[2, 1] - quad[3, 1])) < max_offset:
                previous[1:3] = quad[1:3]
                break
        else:
            merged.append(quad.copy())
    return np.array(merged).reshape(-1, 4, 2)


def _level_quad(quad: FloatArray) -> FloatArray:
    """Removes the tilt of a nearly square quad, which follows the shape of its glyphs and not the line."""
    edge_midpoints = (quad + np.roll(quad, 1, axis=0)) / 2
    return build_quad(*edge_midpoints.min(axis=0), *edge_midpoints.max(axis=0))
