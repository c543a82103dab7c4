"""Aligns a vertical stack of cells with lines. Offsets and costs are in text heights."""

from dataclasses import dataclass
from typing import NamedTuple

from labkin.extraction.parsing.layout.cells import Cell

MAX_CELL_OFFSET_WEIGHT = 0.15
MAX_STACK_OFFSET_WEIGHT = 0.75
"""The total weight is limited, so that a long stack is decided by what its ends leave unmatched."""
OFFSET_TOLERANCE = 0.2
"""A smaller change of offset is noise in the word boxes, and costs nothing."""
UNMATCHED_CELL_COST = 0.8
EXPECTED_CONTENT_BONUS = 0.5
MIN_COST_MARGIN = 0.4
BEAM_WIDTH = 4


@dataclass(slots=True)
class Match:
    line: list[Cell]
    line_y: float
    offset: float
    is_expected: bool
    """Whether the cell is a number and the line looks like a result."""


@dataclass(slots=True)
class Placement:
    line: list[Cell] | None
    is_ambiguous: bool


class _Path(NamedTuple):
    """A linked list that holds one match, or None, for each cell so far."""

    cost: float
    match: Match | None
    last_match: Match | None
    previous: "_Path | None"


def align_stack(matches_by_cell: list[list[Match]]) -> list[Placement]:
    """Choose at most one line a cell, in vertical order, so that the offset changes as little as possible."""
    offset_weight = min(MAX_CELL_OFFSET_WEIGHT, MAX_STACK_OFFSET_WEIGHT / len(matches_by_cell))
    beam = [_Path(0, None, None, None)]
    for matches in matches_by_cell:
        paths = [_Path(path.cost + UNMATCHED_CELL_COST, None, path.last_match, path) for path in beam]
        for match in matches:
            options = [_extend_path(path, match, offset_weight) for path in beam if _is_below(match, path.last_match)]
            paths += sorted(options, key=_get_cost)[:1]
        beam = sorted(paths, key=_get_cost)[:BEAM_WIDTH]
    best, *alternatives = (_list_lines(path) for path in beam if path.cost < beam[0].cost + MIN_COST_MARGIN)
    return [
        Placement(
            line, any(line and alternative[index] and alternative[index] is not line for alternative in alternatives)
        )
        for index, line in enumerate(best)
    ]


def select_nearest_line(matches: list[Match]) -> Placement:
    """A text layer has exact positions, so its cells need no joint alignment."""
    return Placement(min(matches, key=lambda match: abs(match.offset)).line if matches else None, is_ambiguous=False)


def _get_cost(path: _Path) -> float:
    return path.cost


def _is_below(match: Match, previous: Match | None) -> bool:
    return previous is None or (previous.line is not match.line and previous.line_y < match.line_y)


def _extend_path(path: _Path, match: Match, offset_weight: float) -> _Path:
    offset_change = abs(match.offset - (path.last_match.offset if path.last_match else 0))
    change_cost = max(offset_change - OFFSET_TOLERANCE, 0)
    cost = change_cost + offset_weight * abs(match.offset) - EXPECTED_CONTENT_BONUS * match.is_expected
    return _Path(path.cost + cost, match, match, path)


def _list_lines(path: _Path) -> list[list[Cell] | None]:
    lines = []
    while path.previous:
        lines.append(path.match.line if path.match else None)
        path = path.previous
    return lines[::-1]
