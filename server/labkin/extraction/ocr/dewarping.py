"""Moves recognised words to where they lie on the flat page, so that rows are level and columns are vertical."""

import numpy as np

from labkin.extraction.ocr.geometry import FloatArray, GrayImage, measure_line_height
from labkin.extraction.ocr.row_field import RowField, fit_row_field
from labkin.extraction.ocr.slopes import measure_chords

# Lengths are fractions of the line height.
LINK_DEVIATION = 0.09
MAX_LINK_OFFSET = 0.6
LINK_UNCERTAINTY_LIMITS = (0.05, 0.08, 0.12, 0.18, 0.3, 0.6, 0.6)
LINK_GATE_DEVIATION_COUNT = 3

MAX_COLUMN_SLOPE = 0.2
COLUMN_PAIR_DISTANCES = (0.7, 8)
COLUMN_TOLERANCES = (0.6, 0.4, 0.25, 0.15, 0.1, 0.1)


def flatten_points(canvas: GrayImage, quads: FloatArray, points: FloatArray) -> FloatArray:
    """Returns `points` (n, 2) on the flat page, whose shape is estimated from the text regions `quads`."""
    line_height = measure_line_height(quads)
    field = _estimate_row_field(canvas, quads, line_height)
    return np.column_stack([_straighten_columns(quads, points, line_height), field.compute_flat_heights(points)])


def _estimate_row_field(canvas: GrayImage, quads: FloatArray, line_height: float) -> RowField:
    """Starts from local slopes, then adds links between neighbouring cells, the most certain ones first.

    Each link narrows the estimate, so a wide gap between columns is bridged only once its slope is known.
    """
    size = (canvas.shape[1], canvas.shape[0])
    chords, deviations = measure_chords(canvas, quads)
    field = fit_row_field(chords, deviations, size)
    for uncertainty_limit in LINK_UNCERTAINTY_LIMITS:
        links = _link_neighbors(quads, field, line_height)
        offsets, uncertainties = np.array(field.predict_offsets(links)) / line_height
        is_consistent = np.abs(offsets) < LINK_GATE_DEVIATION_COUNT * np.hypot(uncertainties, LINK_DEVIATION)
        links = links[is_consistent & (uncertainties < uncertainty_limit)]
        all_deviations = np.concatenate([deviations, np.full(len(links), LINK_DEVIATION * line_height)])
        field = fit_row_field(np.concatenate([chords, links]), all_deviations, size)
    return field


def _link_neighbors(quads: FloatArray, field: RowField, line_height: float) -> FloatArray:
    """Returns a chord from the centre of each region to the nearest region on its right at about the same height."""
    centers = quads.mean(axis=1)
    flat_heights = field.compute_flat_heights(centers)
    offsets = np.abs(flat_heights[None, :] - flat_heights[:, None]) / line_height
    gaps = (quads[None, :, 0, 0] - quads[:, None, 1, 0]) / line_height
    is_candidate = (offsets < MAX_LINK_OFFSET) & (gaps > -0.5) & (centers[None, :, 0] > centers[:, None, 0])
    costs = np.where(is_candidate, gaps + 10 * offsets, np.inf)
    return np.asarray(np.stack([centers, centers[costs.argmin(axis=1)]], axis=1)[is_candidate.any(axis=1)])


def _straighten_columns(quads: FloatArray, points: FloatArray, line_height: float) -> FloatArray:
    """Returns the flat x of `points`. Under perspective, the shear of a column changes linearly across the page."""
    origin = quads.mean(axis=(0, 1))
    left_edges = ((quads[:, 0] + quads[:, 3]) / 2 - origin) / line_height
    shifts, distances = np.moveaxis(left_edges[None, :] - left_edges[:, None], 2, 0)
    min_distance, max_distance = COLUMN_PAIR_DISTANCES
    is_pair = (min_distance < distances) & (distances < max_distance) & (np.abs(shifts) < MAX_COLUMN_SLOPE * distances)
    pair_x = left_edges[np.nonzero(is_pair)[0], 0]
    design = np.column_stack([distances[is_pair], distances[is_pair] * pair_x])
    shear = np.zeros(2)
    for tolerance in COLUMN_TOLERANCES:
        weighted = design.T * np.exp(-0.5 * ((shifts[is_pair] - design @ shear) / tolerance) ** 2)
        shear = np.linalg.solve(weighted @ design + np.diag([10, 10_000]), weighted @ shifts[is_pair])
    x, y = ((points - origin) / line_height).T
    return np.asarray(points[:, 0] - (shear[0] + shear[1] * x) * y * line_height)
