"""Recognises lines that have a name, a number and a unit, but are tiers, thresholds, doses or scales."""

import re
from itertools import groupby

from labkin.extraction.parsing.rows.fields import Entry, Row
from labkin.extraction.parsing.tokens import RANGE_KINDS, Kind, Line, Token, filter_kinds, join_folded
from labkin.extraction.parsing.vocabulary.analytes import ANALYTE
from labkin.extraction.parsing.vocabulary.labels import ANY_TIER, DOSAGE, FASTING, SUBGROUP, TARGET_CAPTION

MIN_SCALE_LENGTH = 5
MIN_TICK_COUNT = 3
TICK_STEP = 50

_DOSE_SCHEDULE = re.compile(r"(?<!\S)\d{1,2}-\d-\d{1,2}(?!\S)")
"""Morning, noon and evening doses, such as `1-0-1`."""


def is_non_result(row: Row, value: Token) -> bool:
    if row.range_lines or filter_kinds(row.details, *RANGE_KINDS):
        has_unit_cell = any(token.is_cell_start for token in filter_kinds(row.details[:1], Kind.UNIT))
        return value.kind in RANGE_KINDS and has_tier_cells(row) and not has_unit_cell
    return _is_threshold(row, value) or _is_dose(row) or _is_scale(row, value)


def has_tier_cells(row: Row) -> bool:
    """A line of an interpretation table has several ranges, each in a cell of its own."""
    return sum(token.is_cell_start for token in filter_kinds(row.details, *RANGE_KINDS)) >= 2


def list_target_entries(entries: list[Entry]) -> set[Entry]:
    """Return the lines such as "LDL <1.8 mmol/L" that are listed under a caption such as "Treatment targets"."""
    targets: set[Entry] = set()
    caption: Line = []
    for is_limit, group in groupby(entries, key=_is_bare_limit):
        run = list(group)
        if is_limit and len(run) > 1 and TARGET_CAPTION.search(join_folded(caption)):
            targets.update(run)
        caption = [] if filter_kinds(run[-1].line, *RANGE_KINDS) else run[-1].line
    return targets


def _is_bare_limit(entry: Entry) -> bool:
    row = entry.rows[0]
    return row.value is not None and row.value.kind is Kind.BOUND and not filter_kinds(row.details, *RANGE_KINDS)


def _is_threshold(row: Row, value: Token) -> bool:
    """Recognise a limit in a note, such as "Non-fasting: <2.0 mmol/L"."""
    label = join_folded(row.name).partition(":")[0]
    if value.kind is not Kind.BOUND or ANALYTE.search(label):
        return False
    return any(pattern.search(label) for pattern in (ANY_TIER, SUBGROUP, FASTING))


def _is_dose(row: Row) -> bool:
    text = join_folded(row.details)
    return bool(DOSAGE.search(text) or _DOSE_SCHEDULE.search(text))


def _is_scale(row: Row, value: Token) -> bool:
    """Recognise the ascending whole numbers of a conversion table, or the ticks of a histogram axis."""
    tokens = [token for token in (value, *row.details) if token.is_cell_start and token.kind is Kind.NUMBER]
    tokens.sort(key=lambda token: token.box.left)
    numbers = [int(token.text) for token in tokens if token.text.isdecimal()]
    min_length = MIN_TICK_COUNT if all(number % TICK_STEP == 0 for number in numbers) else MIN_SCALE_LENGTH
    return len(numbers) >= min_length and numbers == sorted(set(numbers))
