"""Evens out shadows, tints and faint print."""

import cv2
import numpy as np

from labkin.extraction.ocr.geometry import GrayImage

# On a page of text, at least this percentage of the pixels is solid ink.
INK_PERCENTILE = 0.5
MIN_CONTRAST = 40


def flatten_lighting(image: GrayImage, line_height: float) -> GrayImage:
    """Returns dark text on an even white background. `line_height` must exceed the width of a stroke."""
    kernel_size = round(line_height) | 1
    kernel = cv2.getStructuringElement(cv2.MORPH_RECT, (kernel_size, kernel_size))
    background = cv2.morphologyEx(cv2.blur(image, (3, 3)), cv2.MORPH_CLOSE, kernel)
    flattened = cv2.divide(image, background, scale=255)
    return stretch_contrast(flattened, float(np.percentile(flattened[::3, ::3], INK_PERCENTILE)), 255)


def stretch_contrast(image: GrayImage, ink_level: float, paper_level: float) -> GrayImage:
    """Maps `paper_level` to white and `ink_level` to black. The gain is capped, so noise does not become ink."""
    gain = 255 / max(paper_level - ink_level, MIN_CONTRAST)
    levels = np.clip(255 - (paper_level - np.arange(256)) * gain, 0, 255)
    return cv2.LUT(image, levels.astype(np.uint8))


def has_light_text(strip: GrayImage) -> bool:
    """Returns whether a line of text is lighter than its background, which covers most of the strip."""
    darkest, background, lightest = np.percentile(strip, [3, 50, 97])
    return bool(lightest - background > 2 * (background - darkest))
