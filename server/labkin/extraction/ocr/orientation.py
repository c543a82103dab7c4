"""Finds how a page lies in a photo, and redraws it upright at a standard text size."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from labkin.extraction.ocr.decoding import recognize_characters
from labkin.extraction.ocr.engine import STRIP_HEIGHT, detect_text
from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    build_quad,
    build_rotation_matrix,
    crop_quad,
    measure_heights,
    measure_widths,
    scale_image,
    transform_points,
)
from labkin.extraction.ocr.lighting import flatten_lighting, has_light_text

CANVAS_LINE_HEIGHT = 44
MAX_CANVAS_PIXEL_COUNT = 12_000_000
# The survey needs only the direction and size of the text, so it runs on a small copy of the photo.
SURVEY_PIXEL_COUNT = 450_000
SURVEY_LINE_HEIGHT = 15
# The survey misses isolated short cells, so the canvas extends well beyond the text that it found.
MARGIN_LINE_COUNTS = np.array([12, 4])
MAX_ANGLE_DEVIATION = math.radians(12)
SAMPLE_LINE_COUNT = 6
SAMPLE_WIDTH = 192
DECISIVE_CHARACTER_COUNT = 10


@dataclass(frozen=True, slots=True)
class Canvas:
    """The text area of a photo: upright, evenly lit, with lines about `CANVAS_LINE_HEIGHT` pixels high."""

    image: GrayImage
    to_photo: FloatArray
    """The affine matrix from canvas pixels to photo pixels."""
    rotation: int
    """The clockwise turn, a multiple of 90 degrees, that makes the photo upright."""


def build_canvas(photo: GrayImage) -> Canvas | None:
    """Return None when the photo shows no text."""
    survey_scale = math.sqrt(SURVEY_PIXEL_COUNT / photo.size)
    survey = cv2.createCLAHE(clipLimit=2, tileGridSize=(4, 4)).apply(scale_image(photo, survey_scale))
    quads = detect_text(survey, scale=1) / survey_scale
    if len(quads) == 0:
        return None

    angle, quads = _align_quads(quads)
    longest_quads = quads[np.argsort(measure_heights(quads) / measure_widths(quads))]
    sample_quads = longest_quads[:: max(len(quads) // (2 * SAMPLE_LINE_COUNT), 1)][:SAMPLE_LINE_COUNT]
    strips = [crop_quad(photo, quad, STRIP_HEIGHT)[:, :SAMPLE_WIDTH] for quad in sample_quads]
    if _is_upside_down(strips):
        angle += math.pi
    if np.mean([has_light_text(crop_quad(photo, quad, SURVEY_LINE_HEIGHT)) for quad in quads]) > 0.5:
        photo = cv2.bitwise_not(photo)
    return _draw_canvas(photo, quads, angle)


def _align_quads(quads: FloatArray) -> tuple[float, FloatArray]:
    """Return the direction of the text up to a half turn, and the quads that share it, reordered to run that way."""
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
    return angle, np.where(is_reversed[:, None, None], np.roll(quads, 2, axis=1), quads)[is_parallel[index]]


def _is_upside_down(strips: list[GrayImage]) -> bool:
    """Read sample lines both ways up, until one way has yielded clearly more legible characters."""
    upright_lead = 0.0
    for strip in strips:
        upright_lead += _score_legibility(strip) - _score_legibility(cv2.rotate(strip, cv2.ROTATE_180))
        if abs(upright_lead) >= DECISIVE_CHARACTER_COUNT:
            break
    return upright_lead < 0


def _score_legibility(strip: GrayImage) -> float:
    return sum(character.confidence**4 for character in recognize_characters(strip))


def _draw_canvas(photo: GrayImage, quads: FloatArray, angle: float) -> Canvas:
    rotation_matrix = build_rotation_matrix(math.degrees(angle))
    line_height = float(np.median(measure_heights(quads)))
    text_points = transform_points(quads.reshape(-1, 2), rotation_matrix)
    photo_corners = transform_points(build_quad(0, 0, photo.shape[1], photo.shape[0]), rotation_matrix)
    margins = MARGIN_LINE_COUNTS * line_height
    top_left = np.maximum(text_points.min(axis=0) - margins, photo_corners.min(axis=0) - line_height)
    bottom_right = np.minimum(text_points.max(axis=0) + margins, photo_corners.max(axis=0) + line_height)
    width, height = bottom_right - top_left

    scale = min(CANVAS_LINE_HEIGHT / line_height, math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)))
    to_canvas = scale * np.column_stack([rotation_matrix[:, :2], -top_left])
    # warpAffine does not average pixels, so a large photo is reduced first.
    reduction = min(scale, 1)
    image = cv2.warpAffine(
        flatten_lighting(scale_image(photo, reduction), line_height * reduction),
        to_canvas / [reduction, reduction, 1],
        (math.ceil(width * scale), math.ceil(height * scale)),
        flags=cv2.INTER_CUBIC,
        borderValue=(255,),
    )
    to_photo = np.asarray(cv2.invertAffineTransform(to_canvas), dtype=np.float64)
    return Canvas(image, to_photo, rotation=-round(angle / (math.pi / 2)) % 4 * 90)
