"""Array types, and measurements of text regions."""

import cv2
import numpy as np
from numpy.typing import NDArray

GrayImage = cv2.typing.MatLike
"""An 8-bit image with one channel."""

FloatArray = NDArray[np.float64]
"""A quad has shape (4, 2): the x and y of its corners, clockwise from the top left. Functions also take (n, 4, 2)."""


def measure_widths(quads: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(quads[..., 1, :] - quads[..., 0, :], axis=-1))


def measure_heights(quads: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(quads[..., 3, :] - quads[..., 0, :], axis=-1))


def measure_line_height(quads: FloatArray) -> float:
    return float(np.median(measure_heights(quads)))


def build_quad(left: float, top: float, right: float, bottom: float) -> FloatArray:
    return np.array([[left, top], [right, top], [right, bottom], [left, bottom]], dtype=np.float64)


def locate_in_quad(quad: FloatArray, fractions: FloatArray) -> FloatArray:
    """Returns the points at `fractions` (n, 2) of the quad's width and height."""
    return np.asarray(quad[0] + fractions @ np.array([quad[1] - quad[0], quad[3] - quad[0]]))


def build_rotation_matrix(anticlockwise_degrees: float, center: tuple[float, float] = (0, 0)) -> FloatArray:
    return np.asarray(cv2.getRotationMatrix2D(center, anticlockwise_degrees, 1), dtype=np.float64)


def transform_points(points: FloatArray, affine_matrix: FloatArray) -> FloatArray:
    return points @ affine_matrix[:, :2].T + affine_matrix[:, 2]


def crop_quad(image: GrayImage, quad: FloatArray, height: int, stretch: float = 1) -> GrayImage:
    """Returns the quad's content as an upright strip of `height` pixels, widened by the factor `stretch`."""
    width = max(round(height * stretch * float(measure_widths(quad) / measure_heights(quad))), 1)
    matrix = np.column_stack([(quad[1] - quad[0]) / width, (quad[3] - quad[0]) / height, quad[0]])
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return cv2.warpAffine(image, matrix, (width, height), flags=flags, borderMode=cv2.BORDER_REPLICATE)


def scale_image(image: GrayImage, scale: float) -> GrayImage:
    size = (max(round(image.shape[1] * scale), 1), max(round(image.shape[0] * scale), 1))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)
