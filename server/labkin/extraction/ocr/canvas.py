"""Redraws a photo for recognition: upright, evenly lit, with straight lines of a standard height."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from labkin.extraction.limits import MAX_IMAGE_SIDE_PIXELS
from labkin.extraction.ocr.geometry import (
    FloatArray,
    GrayImage,
    build_quad,
    build_rotation_matrix,
    measure_line_height,
    scale_image,
    transform_points,
)
from labkin.extraction.ocr.lighting import flatten_lighting
from labkin.extraction.ocr.orientation import TextOrientation
from labkin.extraction.ocr.row_field import RowField, fit_row_field
from labkin.extraction.ocr.slopes import measure_chords

LINE_HEIGHT = 44
# `line_height` may come from the headings alone, so a photo is never reduced below this.
MIN_CANVAS_PIXEL_COUNT = 3_000_000
MAX_CANVAS_PIXEL_COUNT = 10_000_000
GRID_STEP = 16
WHITE = (255,)


@dataclass(frozen=True, slots=True)
class Canvas:
    image: GrayImage
    row_field: RowField
    """The curvature that was removed from the rows."""
    to_photo: FloatArray
    """The affine matrix that undoes the rotation and scaling."""

    def locate_in_photo(self, points: FloatArray) -> FloatArray:
        """Returns the photo pixels that `points` (n, 2) were drawn from."""
        return transform_points(self.row_field.warp_points(points), self.to_photo)


def build_canvas(photo: GrayImage, orientation: TextOrientation) -> Canvas:
    line_height = measure_line_height(orientation.quads)
    rotation_matrix = build_rotation_matrix(math.degrees(orientation.angle))
    corners = transform_points(build_quad(0, 0, photo.shape[1], photo.shape[0]), rotation_matrix)
    # The detector needs a margin around text that touches the edge of a screenshot.
    top_left = corners.min(axis=0) - line_height
    width, height = corners.max(axis=0) + line_height - top_left
    scale = _choose_scale(line_height, width, height)
    size = (math.ceil(width * scale), math.ceil(height * scale))
    to_canvas = scale * np.column_stack([rotation_matrix[:, :2], -top_left])
    to_photo = np.asarray(cv2.invertAffineTransform(to_canvas), dtype=np.float64)

    # Warping does not average pixels, so a large photo is reduced first.
    reduction = min(scale, 1)
    source = scale_image(cv2.bitwise_not(photo) if orientation.has_light_text else photo, reduction)
    source = flatten_lighting(source, line_height * reduction)

    upright = cv2.warpAffine(source, to_canvas / [reduction, reduction, 1], size, borderValue=WHITE)
    row_field = fit_row_field(*measure_chords(upright, transform_points(orientation.quads, to_canvas)), size)
    return Canvas(_resample_rows(source, row_field, to_photo * reduction, size), row_field, to_photo)


def _choose_scale(line_height: float, width: float, height: float) -> float:
    min_scale = min(math.sqrt(MIN_CANVAS_PIXEL_COUNT / (width * height)), 1)
    max_scale = min(math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)), MAX_IMAGE_SIDE_PIXELS / max(width, height))
    return min(max(LINE_HEIGHT / line_height, min_scale), max_scale)


def _resample_rows(source: GrayImage, row_field: RowField, to_source: FloatArray, size: tuple[int, int]) -> GrayImage:
    """Samples `source` along the warped rows. The mapping is smooth, so it is computed on a coarse grid."""
    cell_counts = [math.ceil(side / GRID_STEP) for side in size]
    axes = [(np.arange(count) + 0.5) * side / count for side, count in zip(size, cell_counts, strict=True)]
    grid = np.dstack(np.meshgrid(*axes))
    source_grid = transform_points(row_field.warp_points(grid.reshape(-1, 2)), to_source).reshape(grid.shape)
    source_x, source_y = (cv2.resize(source_grid[..., axis].astype(np.float32), size) for axis in (0, 1))
    return cv2.remap(source, source_x, source_y, cv2.INTER_CUBIC, borderValue=WHITE)
