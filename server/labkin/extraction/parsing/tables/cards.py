"""Rewrites cards that are printed side by side as ordinary lines. A card has its name above its value."""

from bisect import bisect_right
from itertools import pairwise, takewhile

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.rows.captioned_ranges import MAX_CARD_LINE_COUNT, MAX_CARD_LINE_DISTANCE
from labkin.extraction.parsing.rows.evidence import is_test_name
from labkin.extraction.parsing.rows.names import is_analyte, is_range_label
from labkin.extraction.parsing.tables.headers import is_title
from labkin.extraction.parsing.tokens import (
    RANGE_KINDS,
    Kind,
    Line,
    compute_box,
    filter_kinds,
    join_folded,
    measure_distance,
    split_cells,
)
from labkin.extraction.parsing.vocabulary.labels import METADATA


def flatten_cards(lines: list[Line]) -> list[Line]:
    """Replace each row of two or more cards with one line a card."""
    flattened: list[Line] = []
    index = 0
    while index < len(lines):
        names = _find_card_names(lines[index], lines[index + 1]) if index + 1 < len(lines) else []
        body = _list_body_lines(lines[index : index + MAX_CARD_LINE_COUNT]) if names else []
        cards = _build_cards(names, body)
        if body and len(cards) > 1 and all(map(_is_single_result, cards)):
            flattened += cards
            index += len(body)
        else:
            flattened.append(lines[index])
        index += 1
    return flattened


def _find_card_names(name_line: Line, value_line: Line) -> list[Line]:
    """Return the cell of `name_line` above each number of `value_line`, or nothing unless each is a test name."""
    if value_line[0].kind is not Kind.NUMBER:
        return []
    name_cells = split_cells(name_line)
    value_boxes = [compute_box(cell) for cell in split_cells(value_line) if cell[0].kind in (Kind.NUMBER, Kind.BOUND)]
    names = [cell for cell in name_cells if any(measure_overlap(compute_box(cell), box) > 0 for box in value_boxes)]
    has_own_value = any(cell[0].kind in (Kind.NUMBER, *RANGE_KINDS) for cell in name_cells if cell not in names)
    return names if len(names) == len(value_boxes) and not has_own_value and all(map(_is_card_name, names)) else []


def _is_card_name(cell: Line) -> bool:
    return is_test_name(cell) and (is_analyte(cell) or not (is_title(cell) or METADATA.search(join_folded(cell))))


def _list_body_lines(lines: list[Line]) -> list[Line]:
    """Return the lines directly under `lines[0]` that hold only values, units, flags and ranges."""

    def continues_cards(pair: tuple[Line, Line]) -> bool:
        upper, lower = pair
        words = filter_kinds(lower, Kind.WORD)
        return measure_distance(upper[0], lower[0]) <= MAX_CARD_LINE_DISTANCE and (not words or is_range_label(words))

    return [lower for _, lower in takewhile(continues_cards, pairwise(lines))]


def _build_cards(names: list[Line], body: list[Line]) -> list[Line]:
    """A cell belongs to the last name that starts left of the cell's right edge."""
    cards = [list(name) for name in names]
    edges = [name[0].box.left for name in names[1:]]
    for line in body:
        for cell in split_cells(line):
            cards[bisect_right(edges, cell[-1].box.right)] += cell
    return cards


def _is_single_result(card: Line) -> bool:
    """A name above several numbers is the title of a column, as in a conversion table."""
    numbers = [token for token in filter_kinds(card[1:], Kind.NUMBER) if token.is_cell_start]
    return len(numbers) <= 1 and bool(filter_kinds(card, Kind.UNIT, *RANGE_KINDS))
