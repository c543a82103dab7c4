"""A smooth model of how far perspective, curl and folds displace a page's rows vertically."""

from dataclasses import dataclass

import numpy as np

from labkin.extraction.ocr.geometry import FloatArray

COLUMN_COUNT = 20
ROW_COUNT = 10

# The prior: a standard deviation of the slope, and its correlation lengths as fractions of the width and height.
SLOPE_COMPONENTS = (
    (0.04, 10.0, 1.0),  # Skew and perspective.
    (0.02, 0.25, 0.5),  # Curl.
    (0.012, 0.07, 0.2),  # Folds and creases.
)
INVERSION_ROUND_COUNT = 2
REWEIGHTING_ROUND_COUNT = 4
OUTLIER_DEVIATION_COUNT = 2


@dataclass(frozen=True, slots=True)
class RowField:
    """A Gaussian estimate of the rows' slope in each cell of a grid over a page of `size` (width, height)."""

    size: tuple[float, float]
    slopes: FloatArray
    covariance: FloatArray

    def compute_flat_heights(self, points: FloatArray) -> FloatArray:
        """Returns the height of each point (n, 2) on the flat page."""
        row_weights, crossed_widths = _compute_cell_weights(points, self.size)
        slopes = row_weights @ self.slopes.reshape(ROW_COUNT, COLUMN_COUNT)
        return np.asarray(points[:, 1] - (slopes * crossed_widths).sum(axis=1))

    def warp_points(self, points: FloatArray) -> FloatArray:
        """Returns where `points` (n, 2) of the flat page lie on the displaced page."""
        warped = points.copy()
        for _ in range(INVERSION_ROUND_COUNT):
            warped[:, 1] += points[:, 1] - self.compute_flat_heights(warped)
        return warped

    def predict_offsets(self, chords: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Returns the difference in flat height between the ends of each chord, and its standard deviation."""
        design = _build_chord_matrix(chords, self.size)
        offsets = chords[:, 1, 1] - chords[:, 0, 1] - design @ self.slopes
        return offsets, np.sqrt(np.maximum(((design @ self.covariance) * design).sum(axis=1), 0))


def fit_row_field(chords: FloatArray, deviations: FloatArray, size: tuple[float, float]) -> RowField:
    """Fits the field that levels `chords` (n, 2, 2), each within its standard deviation. Outliers lose their weight."""
    design = _build_chord_matrix(chords, size) / deviations[:, None]
    rises = (chords[:, 1, 1] - chords[:, 0, 1]) / deviations
    weights = np.ones(len(chords))
    for _ in range(REWEIGHTING_ROUND_COUNT):
        precision = PRIOR_PRECISION + (design.T * weights) @ design
        slopes = np.linalg.solve(precision, design.T @ (weights * rises))
        weights = 1 / (1 + ((rises - design @ slopes) / OUTLIER_DEVIATION_COUNT) ** 2)
    return RowField(size, slopes.astype(np.float64), np.linalg.inv(precision).astype(np.float64))


def _build_chord_matrix(chords: FloatArray, size: tuple[float, float]) -> FloatArray:
    return _build_design_matrix(chords[:, 1], size) - _build_design_matrix(chords[:, 0], size)


def _build_design_matrix(points: FloatArray, size: tuple[float, float]) -> FloatArray:
    row_weights, crossed_widths = _compute_cell_weights(points, size)
    return (row_weights[:, :, None] * crossed_widths[:, None, :]).reshape(len(points), ROW_COUNT * COLUMN_COUNT)


def _compute_cell_weights(points: FloatArray, size: tuple[float, float]) -> tuple[FloatArray, FloatArray]:
    """A point's displacement is the integral of the slope from the page's vertical centre line to the point.

    Returns the point's interpolation weight for each grid row, and the signed width that it crosses in each column.
    """
    width, height = size
    columns, rows = np.arange(COLUMN_COUNT), np.arange(ROW_COUNT)
    crossed_fractions = np.clip(points[:, :1] / width * COLUMN_COUNT - columns, 0, 1) - (columns < COLUMN_COUNT / 2)
    row_weights = np.maximum(1 - np.abs(np.clip(points[:, 1:] / height, 0, 1) * (ROW_COUNT - 1) - rows), 0)
    return row_weights, crossed_fractions * (width / COLUMN_COUNT)


def _build_correlation(count: int, length: float) -> FloatArray:
    positions = np.linspace(0, 1, count)
    return np.asarray(np.exp(-0.5 * (np.subtract.outer(positions, positions) / length) ** 2))


def _build_prior_precision() -> FloatArray:
    covariance = 1e-6 * np.eye(ROW_COUNT * COLUMN_COUNT)
    for deviation, x_length, y_length in SLOPE_COMPONENTS:
        correlation = np.kron(_build_correlation(ROW_COUNT, y_length), _build_correlation(COLUMN_COUNT, x_length))
        covariance += deviation**2 * correlation
    return np.asarray(np.linalg.inv(covariance))


PRIOR_PRECISION = _build_prior_precision()
