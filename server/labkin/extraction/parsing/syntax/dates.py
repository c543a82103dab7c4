"""Reads printed dates, and selects the date of the report."""

import re
from datetime import date
from typing import Literal

from labkin.extraction.parsing.geometry import measure_overlap
from labkin.extraction.parsing.text import LETTER, build_alternation, compile_phrases
from labkin.extraction.parsing.tokens import Kind, Line, Token, compute_box, filter_kinds, join_folded, split_cells
from labkin.extraction.parsing.vocabulary.columns import ColumnRole
from labkin.extraction.parsing.vocabulary.dates import DATE_LABELS, MONTH_NAMES, PRINT_DATE_LABEL, UNRELATED_DATE_LABEL

DateOrder = Literal["day_first", "month_first"]

_MONTH_NAME = rf"{build_alternation(','.join(MONTH_NAMES))}(?!{LETTER})"
_DAY = r"(?:3[01]|[12]\d|0?[1-9])"
_FULL_YEAR = r"(?:19|20)\d\d"
# OCR often joins the time to the date.
_END = r"(?:(?=\d\d?:\d\d)|(?![.,]?\d))"
DATE = (
    rf"{_FULL_YEAR} ?[-/.年년] ?(?:1[0-2]|0?[1-9]) ?[-/.月월] ?{_DAY}{_END}[日일]?"
    rf"|{_DAY}(?:/{_DAY}/|-{_DAY}-|\.{_DAY}\.)(?:{_FULL_YEAR}|\d\d){_END}"
    rf"|{_DAY}(?: ?/ ?{_DAY} ?/|\. ?{_DAY}\.) ?{_FULL_YEAR}{_END}"
    rf"|{_DAY}(?:st|nd|rd|th| de)?[ ./-]{{0,3}}{_MONTH_NAME}(?: de)?[ .,/-]{{0,3}}(?:{_FULL_YEAR}|\d\d(?!:)){_END}"
    rf"|{_MONTH_NAME}[ ./-]{{0,2}}{_DAY}(?:st|nd|rd|th)?[ ,/-]{{1,2}}{_FULL_YEAR}{_END}"
)

_MONTHS = [compile_phrases(names) for names in MONTH_NAMES]
_UNLABELED_RANK = len(DATE_LABELS)
_PRINTED_RANK = _UNLABELED_RANK + 1
CENTURY_PIVOT = 70
MAX_LABEL_TOKEN_COUNT = 10


def parse_date(folded_text: str, order: DateOrder | None) -> list[date]:
    """Return the valid readings of a match of `DATE`: two when `order` is None and both orders give a date."""
    numbers = [int(digits) for digits in re.findall(r"\d+", folded_text)]
    if len(numbers) == 2:
        day, year = numbers
        readings = [(year, index + 1, day) for index, month in enumerate(_MONTHS) if month.search(folded_text)]
    elif numbers[0] > 31:
        readings = [(numbers[0], numbers[1], numbers[2])]
    else:
        first, second, year = numbers
        readings = [(year, second, first), (year, first, second)]
    dates = list(dict.fromkeys(filter(None, (_build_date(*reading) for reading in readings))))
    if order == "month_first":
        return dates[-1:]
    # Countries that write dates with dots put the day first.
    return dates[:1] if order == "day_first" or "." in folded_text else dates


def detect_date_order(lines: list[Line]) -> DateOrder | None:
    """Return the order shown by dates whose day exceeds 12, if they agree."""
    orders: set[DateOrder] = set()
    for line in lines:
        for token in filter_kinds(line, Kind.DATE):
            numbers = [int(digits) for digits in re.findall(r"\d+", token.folded)]
            if len(numbers) == 3 and min(numbers[:2]) <= 12 < max(numbers[:2]) <= 31:
                orders.add("day_first" if numbers[0] > 12 else "month_first")
    return orders.pop() if len(orders) == 1 else None


def find_report_dates(lines: list[Line], order: DateOrder | None) -> list[date]:
    """Return the readings of the first date with the most preferred label."""
    ranked_dates = []
    unrelated_texts = set()
    for line_index, line in enumerate(lines):
        for index, token in enumerate(line):
            if token.kind is not Kind.DATE:
                continue
            if _is_latest_title(token, line):
                return parse_date(token.folded, order)
            line_above = lines[line_index - 1] if line_index else []
            rank = _rank_date(token, line[max(index - MAX_LABEL_TOKEN_COUNT, 0) : index], line_above)
            if rank is None:
                unrelated_texts.add(token.folded)
            elif rank < _UNLABELED_RANK or token.folded not in unrelated_texts:
                ranked_dates.append((rank, parse_date(token.folded, order)))
    valid_dates = [(rank, readings) for rank, readings in ranked_dates if readings]
    if not valid_dates:
        return []
    best_rank = min(rank for rank, _ in valid_dates)
    candidates = [readings for rank, readings in valid_dates if rank == best_rank]
    # An unlabelled date can be a birth date, which is never the latest.
    return max(candidates) if best_rank == _UNLABELED_RANK else candidates[0]


def _is_latest_title(token: Token, line: Line) -> bool:
    """Recognise the title of the result column in a cumulative report."""
    titles = [other for other in filter_kinds(line, Kind.DATE) if other.is_cell_start]
    has_previous = any(title.column is ColumnRole.PREVIOUS for title in titles)
    return has_previous and token in titles and token.column is ColumnRole.RESULT


def _build_date(year: int, month: int, day: int) -> date | None:
    if year < 100:
        year += 2000 if year < CENTURY_PIVOT else 1900
    if year >= 2000 + CENTURY_PIVOT:
        # Another calendar, such as Nepal's, whose years run 57 ahead.
        return None
    try:
        return date(year, month, day)
    except ValueError:
        return None


def _rank_date(token: Token, preceding_tokens: list[Token], line_above: Line) -> int | None:
    """Rank by the label to the left, or else above. Lower is better, and None is not a date of this report."""
    if any(other.column is ColumnRole.PREVIOUS for other in filter_kinds(preceding_tokens, Kind.NUMBER)):
        return None
    left_labels = [cell for cell in split_cells(preceding_tokens) if filter_kinds(cell, Kind.WORD, Kind.DATE)][-1:]
    upper_labels = [cell for cell in split_cells(line_above) if measure_overlap(compute_box(cell), token.box) > 0]
    for cell in left_labels + upper_labels:
        start = max((index + 1 for index, other in enumerate(cell) if other.kind is Kind.DATE), default=0)
        label = join_folded(cell[start:])
        if UNRELATED_DATE_LABEL.search(label):
            return None
        if PRINT_DATE_LABEL.search(label):
            return _PRINTED_RANK
        for rank, pattern in enumerate(DATE_LABELS):
            if pattern.search(label):
                return rank
    return None if token.column is ColumnRole.PREVIOUS else _UNLABELED_RANK
