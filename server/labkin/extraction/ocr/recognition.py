"""Reads the words of one text region."""

from typing import NamedTuple

import numpy as np

from labkin.extraction.ocr.decoding import recognize_characters
from labkin.extraction.ocr.engine import STRIP_HEIGHT
from labkin.extraction.ocr.geometry import FloatArray, GrayImage, build_quad, crop_quad, locate_in_quad
from labkin.extraction.ocr.lighting import stretch_contrast
from labkin.extraction.ocr.segmentation import split_words


class RecognizedWord(NamedTuple):
    text: str
    quad: FloatArray
    confidence: float


def recognize_words(canvas: GrayImage, quad: FloatArray) -> list[RecognizedWord]:
    strip = crop_quad(canvas, quad, STRIP_HEIGHT)
    width = strip.shape[1]
    return [
        RecognizedWord(text, locate_in_quad(quad, build_quad(left / width, 0, right / width, 1)), confidence)
        for text, left, right, confidence in split_words(strip, recognize_characters(strip))
    ]
