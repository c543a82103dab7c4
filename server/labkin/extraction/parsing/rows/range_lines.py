"""Attaches the further lines of a range, such as its tiers, to the result above or below them."""

from itertools import pairwise

from labkin.extraction.parsing.rows.fields import Entry, Row, is_prose
from labkin.extraction.parsing.rows.names import is_range_label
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    TEXT_KINDS,
    Kind,
    Line,
    filter_kinds,
    join_folded,
    measure_distance,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.labels import RANGE_CAPTION

# Between the centres of two lines, in text heights.
MAX_RANGE_LINE_DISTANCE = 2.4
MAX_CENTERED_LINE_DISTANCE = 1.15

ROW_GAP_RATIO = 1.2
"""The gap between two rows is at least this many times the gap between the lines of one cell."""
_UNRELATED_ROLES = (ColumnRole.PREVIOUS, ColumnRole.OTHER)


def attach_range_lines(upper: Row | None, between: list[Entry], lower: Row | None) -> None:
    """Give each range line to the row above, unless a wider gap shows that it is in the cell of the row below."""
    anchor = upper or lower
    if anchor is None:
        return
    parts = [part for entry in between if (part := _find_range_part(entry.line, anchor))]
    if not parts:
        return
    positions = [upper.value if upper else None, *(part[0] for part in parts), lower.value if lower else None]
    gaps = [
        measure_distance(first, second) if first and second else float("inf") for first, second in pairwise(positions)
    ]
    breaks = [index for index, gap in enumerate(gaps) if gap > MAX_RANGE_LINE_DISTANCE]
    if lower and not _accepts_line_above(lower, parts[-1], gaps[-1]):
        lower = None
    if not breaks:
        has_wider_gap = lower is not None and max(gaps) > ROW_GAP_RATIO * gaps[-1]
        breaks = [gaps.index(max(gaps)) if has_wider_gap else _count_upper_lines(upper, parts, lower)]
    if upper:
        upper.range_lines += parts[: breaks[0]]
    if lower:
        lower.range_lines += parts[breaks[-1] :]


def _accepts_line_above(row: Row, part: Line, distance: float) -> bool:
    """A row without a range of its own continues upwards only if it is centred between the lines of its cell."""
    if not filter_kinds(row.details, *RANGE_KINDS) and not _has_labeled_range(row):
        return distance <= MAX_CENTERED_LINE_DISTANCE
    is_labeled_range = filter_kinds(part, *RANGE_KINDS) and filter_kinds(part, Kind.WORD)
    return not (is_labeled_range and _has_unlabeled_range(row))


def _count_upper_lines(upper: Row | None, parts: list[Line], lower: Row | None) -> int:
    """Divide evenly spaced lines. They belong above, unless the rows are centred on their tiers."""
    if not upper or not lower or not _has_labeled_range(lower):
        return len(parts)
    if upper.range_lines:
        return len(upper.range_lines)
    is_complete = filter_kinds(upper.details, *RANGE_KINDS) and not _has_labeled_range(upper)
    return 0 if is_complete and filter_kinds(parts[0], *RANGE_KINDS) else len(parts)


def _has_labeled_range(row: Row) -> bool:
    cells = split_cells(token for token in row.details if token.column is ColumnRole.RANGE)
    is_numeric = row.value is not None and row.value.kind not in TEXT_KINDS
    return is_numeric and any(map(is_range_label, cells))


def _has_unlabeled_range(row: Row) -> bool:
    """Such a range is complete, so it is not the middle or the last of several lines."""
    kinds = {token.kind for token in row.details if token.kind is not Kind.FLAG or token.column is ColumnRole.RANGE}
    return not kinds.isdisjoint(RANGE_KINDS) and kinds.isdisjoint((Kind.WORD, Kind.TEXT_RESULT, Kind.FLAG))


def _find_range_part(line: Line, row: Row) -> Line:
    """Return the cells of `line` that continue the range column."""
    if not filter_kinds(line, *RANGE_KINDS):
        cells = [cell for cell in split_cells(line) if cell[0].column is ColumnRole.RANGE and is_range_label(cell)]
        is_title = len(cells) > 1 or RANGE_CAPTION.search(join_folded(line))
        return [] if is_title else [token for cell in cells for token in cell]
    min_left = (row.value or row.name[-1]).box.right
    cells = [
        cell
        for cell in split_cells(line)
        if cell[0].column is ColumnRole.RANGE
        or (cell[0].box.left > min_left and cell[0].column not in _UNRELATED_ROLES)
    ]
    part = [token for cell in cells if not is_prose(cell) for token in cell]
    other_tokens = [token for token in line if token not in part]
    is_other_table = filter_kinds(other_tokens, *RANGE_KINDS) or is_range_label(other_tokens)
    has_own_value = any(len(cell) == 1 and cell[0].kind is Kind.NUMBER for cell in split_cells(line)[1:2])
    is_other_row = has_own_value and line[0] in other_tokens
    return [] if is_other_table or is_other_row else part
