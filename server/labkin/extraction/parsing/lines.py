"""Groups cells into lines.

On a folded or curved page a column can sit half a row above its neighbour, so the nearest line is often the wrong
one. Cells are therefore chained into vertical stacks, and each stack is aligned as a whole with the lines to its left.
"""

from bisect import bisect_left, insort
from collections import defaultdict
from statistics import median
from typing import NamedTuple

from labkin.extraction.parsing.cells import Cell
from labkin.extraction.parsing.geometry import measure_overlap

# Distances and costs are in text heights.
MAX_STACK_GAP = 4.0
MAX_TEXT_LAYER_OFFSET = 0.55
MAX_OCR_OFFSET = 1.3
MAX_CELL_OVERLAP = 1.0
OFFSET_COST = 0.15
UNMATCHED_CELL_COST = 0.8
BEAM_WIDTH = 4

CellLine = list[Cell]


class _Match(NamedTuple):
    line: CellLine
    line_y: float
    offset: float


class _Alignment(NamedTuple):
    """A linked list that holds one match, or None, for each cell of a stack so far."""

    cost: float
    match: _Match | None
    last_match: _Match | None
    previous: "_Alignment | None"


def build_lines(cells: list[Cell], text_height: float, is_ocr: bool) -> list[CellLine]:
    """Return lines from top to bottom, each with its cells from left to right."""
    max_offset = MAX_OCR_OFFSET if is_ocr else MAX_TEXT_LAYER_OFFSET
    lines: list[CellLine] = []
    lines_by_band: dict[int, dict[int, CellLine]] = defaultdict(dict)

    def find_matches(cell: Cell) -> list[_Match]:
        position = cell.box.center_y / text_height
        bands = range(int(position - max_offset), int(position + max_offset) + 1)
        nearby_lines = {key: line for band in bands for key, line in lines_by_band[band].items()}
        matches = (_match_cell(cell, line, text_height) for line in nearby_lines.values())
        return [match for match in matches if match and abs(match.offset) <= max_offset]

    for stack in _build_stacks(cells, text_height):
        for cell, match in zip(stack, _align_stack([find_matches(cell) for cell in stack]), strict=True):
            line = match.line if match else []
            if not match:
                lines.append(line)
            insort(line, cell, key=_get_left)
            lines_by_band[int(cell.box.center_y / text_height)][id(line)] = line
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


def _match_cell(cell: Cell, line: CellLine, text_height: float) -> _Match | None:
    """Measure the vertical offset between `cell` and its neighbour in `line`, or return None if they collide."""
    index = bisect_left(line, cell.box.left, key=_get_left)
    for neighbor in line[max(index - 1, 0) : index + 1]:
        min_width = min(box.right - box.left for box in (cell.box, neighbor.box))
        if measure_overlap(neighbor.box, cell.box) > min(MAX_CELL_OVERLAP * text_height, min_width / 2):
            return None
    if index == 0:
        line_y, cell_y = line[0].fragments[0].box.center_y, cell.fragments[-1].box.center_y
    else:
        line_y, cell_y = line[index - 1].fragments[-1].box.center_y, cell.fragments[0].box.center_y
    return _Match(line, line_y, (cell_y - line_y) / text_height)


def _align_stack(matches_by_cell: list[list[_Match]]) -> list[_Match | None]:
    """Choose at most one line a cell, in vertical order, so that the offset changes as little as possible."""
    beam = [_Alignment(0, None, None, None)]
    for matches in matches_by_cell:
        extensions = [_Alignment(old.cost + UNMATCHED_CELL_COST, None, old.last_match, old) for old in beam]
        for match in matches:
            options = [
                _Alignment(old.cost + _compute_cost(old.last_match, match), match, match, old)
                for old in beam
                if not old.last_match
                or (old.last_match.line is not match.line and old.last_match.line_y < match.line_y)
            ]
            extensions += sorted(options, key=lambda option: option.cost)[:1]
        beam = sorted(extensions, key=lambda extension: extension.cost)[:BEAM_WIDTH]
    chosen_matches = []
    alignment = beam[0]
    while alignment.previous:
        chosen_matches.append(alignment.match)
        alignment = alignment.previous
    return chosen_matches[::-1]


def _compute_cost(previous: _Match | None, match: _Match) -> float:
    return abs(match.offset - (previous.offset if previous else 0)) + OFFSET_COST * abs(match.offset)
