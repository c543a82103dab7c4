"""The OCR pipeline: orient the photo, find the text, recognise it, and flatten its positions."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from itertools import chain, compress

import numpy as np

from labkin.extraction.ocr.canvas import build_canvas
from labkin.extraction.ocr.dewarping import flatten_points
from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    build_rotation_matrix,
    measure_heights,
    transform_points,
)
from labkin.extraction.ocr.orientation import estimate_orientation
from labkin.extraction.ocr.recognition import RecognizedWord, recognize_words
from labkin.extraction.ocr.regions import find_missed_regions, find_regions
from labkin.extraction.parsing.results import BoundingBox
from labkin.extraction.words import PageWords, Word

RECOGNITION_THREAD_COUNT = 4
# Logos, signatures and noise are read with less confidence than this.
MIN_REGION_CONFIDENCE = 0.3
MIN_MISSED_REGION_CONFIDENCE = 0.6
# Carpets and wood grain yield stray glyphs, but no whole word with this confidence.
MIN_LEGIBLE_WORD_CONFIDENCE = 0.6
# A detected region is taller than its font size.
FONT_SIZE_RATIO = 0.8


@dataclass(frozen=True, slots=True)
class RecognizedPage:
    page_words: PageWords
    photo_quads: FloatArray
    """For each word, its corners in fractions of the upright photo."""
    rotation: int
    """The clockwise rotation, a multiple of 90 degrees, that makes the photo upright."""

    def locate_in_photo(self, box: BoundingBox) -> BoundingBox:
        """Returns the part of the upright photo that shows the words inside `box`, a rectangle on the flat page."""
        page = self.page_words
        is_inside = [
            box.x <= (word.left + word.right) / 2 / page.width <= box.x + box.width
            and box.y <= (word.top + word.bottom) / 2 / page.height <= box.y + box.height
            for word in page.words
        ]
        corners = (self.photo_quads[is_inside] if any(is_inside) else self.photo_quads).reshape(-1, 2).clip(0, 1)
        return BoundingBox(*corners.min(axis=0).tolist(), *np.ptp(corners, axis=0).tolist())

    def undo_rotation(self) -> "RecognizedPage":
        """Returns the page with `photo_quads` in fractions of the photo as it was given."""
        quads = transform_points(self.photo_quads, build_rotation_matrix(self.rotation, center=(0.5, 0.5)))
        return RecognizedPage(self.page_words, quads, rotation=0)


def recognize_page(photo: GrayImage) -> RecognizedPage | None:
    """Returns None when the photo shows no legible text."""
    orientation = estimate_orientation(photo)
    if orientation is None:
        return None
    canvas = build_canvas(photo, orientation)
    quads, words = _read_regions(canvas.image, list(find_regions(canvas.image)), MIN_REGION_CONFIDENCE)
    if not any(len(word.text) > 2 and word.confidence > MIN_LEGIBLE_WORD_CONFIDENCE for word in words):
        return None
    missed_quads = find_missed_regions(canvas.image, np.array(quads))
    words += _read_regions(canvas.image, missed_quads, MIN_MISSED_REGION_CONFIDENCE)[1]
    corners = canvas.locate_in_photo(np.concatenate([word.quad for word in words])) / photo.shape[::-1]
    rotation = -round(math.degrees(orientation.angle) / 90) % 4 * 90
    return RecognizedPage(
        page_words=_flatten_words(canvas.image, np.array(quads), words),
        photo_quads=transform_points(corners, build_rotation_matrix(-rotation, center=(0.5, 0.5))).reshape(-1, 4, 2),
        rotation=rotation,
    )


def _read_regions(
    canvas: GrayImage, quads: list[FloatArray], min_confidence: float
) -> tuple[list[FloatArray], list[RecognizedWord]]:
    """Returns the legible regions and their words."""
    with ThreadPoolExecutor(RECOGNITION_THREAD_COUNT) as executor:
        words_by_region = list(executor.map(partial(recognize_words, canvas, min_confidence=min_confidence), quads))
    return list(compress(quads, words_by_region)), list(chain.from_iterable(words_by_region))


def _flatten_words(canvas: GrayImage, region_quads: FloatArray, words: list[RecognizedWord]) -> PageWords:
    quads = np.array([word.quad for word in words])
    side_midpoints = (quads[:, [0, 1]] + quads[:, [3, 2]]) / 2
    flat_sides = flatten_points(canvas, region_quads, side_midpoints.reshape(-1, 2)).reshape(-1, 2, 2)
    half_heights = FONT_SIZE_RATIO * measure_heights(quads) / 2
    centers = flat_sides[:, :, 1].mean(axis=1)
    boxes = np.column_stack([flat_sides[:, 0, 0], centers - half_heights, flat_sides[:, 1, 0], centers + half_heights])
    flat_words = [
        Word(word.text, left, top, right, bottom, word.confidence)
        for word, (left, top, right, bottom) in zip(words, boxes.tolist(), strict=True)
    ]
    return PageWords(flat_words, width=canvas.shape[1], height=canvas.shape[0], is_ocr=True)
