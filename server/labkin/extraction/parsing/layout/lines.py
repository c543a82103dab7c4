"""Groups cells into lines.

On a folded or curved page a column can sit half a row above its neighbour, so the nearest line is often the wrong
one. Cells are therefore chained into vertical stacks, and each stack is aligned as a whole with the lines to its left.
"""

import re
from bisect import bisect_left, insort
from collections import defaultdict
from statistics import median

from labkin.extraction.parsing.geometry import Box, measure_overlap
from labkin.extraction.parsing.layout.alignment import Match, align_stack, select_nearest_line
from labkin.extraction.parsing.layout.cells import Cell
from labkin.extraction.parsing.layout.cleaning import LOW_CONFIDENCE
from labkin.extraction.parsing.text import fold_text
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE

# Distances are in text heights.
MAX_STACK_GAP = 4.0
MAX_TEXT_LAYER_OFFSET = 0.55
MAX_OCR_OFFSET = 1.3
MAX_CELL_OVERLAP = 1.0

MAX_LINES_PER_BAND = 8
"""Bounds the cost of a page whose words are printed over each other."""

_NUMERIC_START = re.compile(r"[<>(\[]?\d|[<>%]")

CellLine = list[Cell]


def build_lines(cells: list[Cell], text_height: float, is_ocr: bool) -> list[CellLine]:
    """Return lines from top to bottom, each with its cells from left to right."""
    max_offset = MAX_OCR_OFFSET if is_ocr else MAX_TEXT_LAYER_OFFSET
    numeric_cells = {cell for cell in cells if is_ocr and _NUMERIC_START.match(cell.fragments[0].text)}
    result_cells = numeric_cells | {cell for cell in cells if is_ocr and ANALYTE.search(fold_text(cell.text))}
    lines: list[CellLine] = []
    lines_by_band: dict[int, dict[int, CellLine]] = defaultdict(dict)

    def find_matches(cell: Cell) -> list[Match]:
        position = cell.box.center_y / text_height
        bands = range(int(position - max_offset), int(position + max_offset) + 1)
        nearby_lines = {key: line for band in bands for key, line in lines_by_band[band].items()}
        return [
            Match(line, *placement, is_expected=cell in numeric_cells and not result_cells.isdisjoint(line[-3:]))
            for line in nearby_lines.values()
            if (placement := _measure_offset(cell, line, text_height)) and abs(placement[1]) <= max_offset
        ]

    stacks = _build_stacks(cells, text_height) if is_ocr else [[cell] for cell in sorted(cells, key=_get_left)]
    for stack in stacks:
        matches_by_cell = [find_matches(cell) for cell in stack]
        placements = align_stack(matches_by_cell) if is_ocr else map(select_nearest_line, matches_by_cell)
        for cell, placement in zip(stack, placements, strict=True):
            line = placement.line or []
            if not line:
                lines.append(line)
            if placement.is_ambiguous:
                cell.fragments[:] = [part._replace(confidence=LOW_CONFIDENCE) for part in cell.fragments]
            insort(line, cell, key=_get_left)
            lines_in_band = lines_by_band[int(cell.box.center_y / text_height)]
            if len(lines_in_band) < MAX_LINES_PER_BAND:
                lines_in_band[id(line)] = line
    return sorted(lines, key=lambda line: line[0].box.center_y)


def _get_left(cell: Cell) -> float:
    return cell.box.left


def _build_stacks(cells: list[Cell], text_height: float) -> list[list[Cell]]:
    """Chain each cell to the nearest one above that shares its left edge, centre or right edge."""
    stacks: list[list[Cell]] = []
    stacks_by_anchor: dict[tuple[int, int], list[Cell]] = {}
    for cell in sorted(cells, key=lambda cell: cell.box.center_y):
        box = cell.box
        anchors = [(edge, int(x / text_height)) for edge, x in enumerate((box.left, box.center_x, box.right))]
        candidates = [
            stack
            for edge, band in anchors
            for offset in (-1, 0, 1)
            if (stack := stacks_by_anchor.get((edge, band + offset))) and _is_stacked(stack[-1], cell, text_height)
        ]
        stack = max(candidates, key=lambda stack: stack[-1].box.bottom, default=[])
        if not stack:
            stacks.append(stack)
        stack.append(cell)
        stacks_by_anchor.update(dict.fromkeys(anchors, stack))
    return sorted(stacks, key=lambda stack: median(map(_get_left, stack)))


def _is_stacked(upper: Cell, lower: Cell, text_height: float) -> bool:
    first, second = upper.box, lower.box
    if not 0.5 * text_height < second.center_y - first.center_y <= MAX_STACK_GAP * text_height:
        return False
    is_similar_width = abs(first.left - second.left) <= 3 * text_height
    shifts = (first.left - second.left, first.center_x - second.center_x, first.right - second.right)
    return is_similar_width and measure_overlap(first, second) > 0 and min(map(abs, shifts)) <= 1.5 * text_height


def _measure_offset(cell: Cell, line: CellLine, text_height: float) -> tuple[float, float] | None:
    """Return the y of the neighbour of `cell` in `line` and the offset of `cell` from it, or None if they collide."""
    index = bisect_left(line, cell.box.left, key=_get_left)
    for neighbor in line[max(index - 1, 0) : index + 1]:
        if _is_colliding(cell.box, neighbor.box, text_height):
            return None
    if index == 0:
        line_y, cell_y = line[0].fragments[0].box.center_y, cell.fragments[-1].box.center_y
    else:
        line_y, cell_y = line[index - 1].fragments[-1].box.center_y, cell.fragments[0].box.center_y
    return line_y, (cell_y - line_y) / text_height


def _is_colliding(first: Box, second: Box, text_height: float) -> bool:
    overlap = measure_overlap(first, second)
    if overlap <= 0:
        return False
    min_width = min(first.right - first.left, second.right - second.left)
    return overlap > min(MAX_CELL_OVERLAP * text_height, min_width / 2)
