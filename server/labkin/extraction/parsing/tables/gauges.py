"""Rewrites a gauge as an ordinary line. A gauge prints its value over a bar whose segments are labelled tiers."""

from itertools import groupby

from labkin.extraction.parsing.geometry import Box, measure_overlap
from labkin.extraction.parsing.rows.names import is_range_label
from labkin.extraction.parsing.tokens import (
    NUMERIC_KINDS,
    RANGE_KINDS,
    Kind,
    Line,
    Token,
    compute_box,
    filter_kinds,
    join_folded,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.labels import NORMAL_TIER

MIN_TIER_COUNT = 3
MAX_GAUGE_LINE_COUNT = 3
"""The most lines of a gauge above its tier labels."""
MAX_GAUGE_HEIGHT = 7
"""In heights of a tier label."""


def flatten_gauges(lines: list[Line]) -> list[Line]:
    """Replace the tier labels of each gauge with its name, value, unit and normal tier."""
    gauges = {index: _read_gauges(lines, index) for index in range(len(lines))}
    used_tokens = {token for tokens in gauges.values() for token in tokens}
    if not used_tokens:
        return lines
    remainders = [[token for token in line if token not in used_tokens] for line in lines]
    return [line for index, remainder in enumerate(remainders) if (line := gauges[index] or remainder)]


def _read_gauges(lines: list[Line], label_index: int) -> Line:
    if filter_kinds(lines[label_index], *NUMERIC_KINDS):
        return []
    cells = split_cells(lines[label_index])
    if len(cells) < MIN_TIER_COUNT:
        return []
    upper_lines = lines[max(label_index - MAX_GAUGE_LINE_COUNT, 0) : label_index + 1]
    adjacent_lines = lines[label_index + 1 : label_index + 2] + upper_lines[-2:-1]
    ranges = [token for line in adjacent_lines for token in filter_kinds(line, *RANGE_KINDS)]
    tokens = []
    for is_label, group in groupby(cells, key=is_range_label):
        labels = list(group)
        normal_boxes = [compute_box(label) for label in labels if NORMAL_TIER.fullmatch(join_folded(label))]
        if is_label and len(labels) >= MIN_TIER_COUNT and normal_boxes:
            normal_ranges = [token for token in ranges if measure_overlap(token.box, normal_boxes[0]) > 0]
            fields = _find_fields(upper_lines, compute_box(labels[0] + labels[-1]))
            if fields and normal_ranges:
                tokens += fields + normal_ranges[:1]
    return tokens


def _find_fields(lines: list[Line], bar: Box) -> list[Token]:
    """Return the name, the value and the unit that belong to `bar`, or nothing."""
    min_top = bar.top - MAX_GAUGE_HEIGHT * bar.height
    cells = [cell for line in lines for cell in split_cells(line) if cell[0].box.top >= min_top]
    values = [cell for cell in cells if cell[0].kind is Kind.NUMBER and measure_overlap(cell[0].box, bar) > 0]
    captions = sorted(
        (cell for cell in cells if cell[0].box.left <= bar.left), key=lambda cell: round(cell[0].box.left)
    )
    names = [cell for cell in captions if filter_kinds(cell, Kind.WORD) and not is_range_label(cell)]
    units = [cell for cell in captions if len(cell) == 1 and cell[0].kind is Kind.UNIT]
    if len(values) != 1 or not names:
        return []
    return names[-1] + values[0] + (units[-1] if units else [])
