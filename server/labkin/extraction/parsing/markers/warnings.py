"""Collects the evidence that a row was misread. Each warning has one predicate."""

from collections.abc import Callable

from labkin.extraction.parsing.markers.plausibility import (
    contradicts_flag,
    has_lost_both_decimals,
    has_lost_decimal,
    is_implausible,
    may_be_decimal,
    suggest_decimal_value,
)
from labkin.extraction.parsing.markers.readings import Reading, has_flag
from labkin.extraction.parsing.markers.value_ambiguity import has_ambiguous_value
from labkin.extraction.parsing.results import MarkerWarning
from labkin.extraction.parsing.rows.units import is_cell_count_unit
from labkin.extraction.parsing.syntax.ranges import PrintedRange
from labkin.extraction.parsing.tokens import NUMERIC_KINDS, filter_kinds

MIN_CONFIDENCE = 0.6
MIN_FLAGGED_ROW_COUNT = 3
MIN_FLAGGED_RATIO = 0.75
MIN_LOW_CONFIDENCE_ROW_COUNT = 4
MIN_LOW_CONFIDENCE_RATIO = 0.3
"""When this fraction of a page has low confidence, its confident numbers are often wrong too."""


def list_page_warnings(readings: list[Reading]) -> list[tuple[MarkerWarning, ...]]:
    """Return the warnings of each reading, including those that follow from the other rows of its page."""
    warning_sets = [
        reading.row.warnings | {warning for warning, predicate in _PREDICATES.items() if predicate(reading)}
        for reading in readings
    ]
    expects_flags = _are_abnormal_rows_flagged(readings)
    low_confidence_count = sum(MarkerWarning.LOW_CONFIDENCE in warnings for warnings in warning_sets)
    is_illegible = low_confidence_count >= max(MIN_LOW_CONFIDENCE_ROW_COUNT, MIN_LOW_CONFIDENCE_RATIO * len(readings))
    for reading, warnings in zip(readings, warning_sets, strict=True):
        if expects_flags and _is_out_of_range(reading) and not has_flag(reading):
            warnings.add(MarkerWarning.FLAG_MISMATCH)
        if is_illegible and reading.is_ocr and reading.number:
            warnings.add(MarkerWarning.LOW_CONFIDENCE)
    return [tuple(warning for warning in MarkerWarning if warning in warnings) for warnings in warning_sets]


def _are_abnormal_rows_flagged(readings: list[Reading]) -> bool:
    """On such a page, a recognised value that is out of range and has no flag is probably misread."""
    abnormal_readings = [reading for reading in readings if reading.is_ocr and _is_out_of_range(reading)]
    flagged_count = sum(map(has_flag, abnormal_readings))
    return flagged_count >= max(MIN_FLAGGED_ROW_COUNT, MIN_FLAGGED_RATIO * len(abnormal_readings))


def suggest_value(reading: Reading) -> float | None:
    ranges = _list_comparable_ranges(reading)
    return suggest_decimal_value(reading.number, ranges[0], reading.is_ocr) if reading.number and ranges else None


def _list_comparable_ranges(reading: Reading) -> list[PrintedRange]:
    """A value with a comparator is not exact, so it is compared with no range."""
    return [limits for limits in reading.reference.ranges if not limits.is_reversed and not reading.comparator]


def _holds_for_all_ranges(reading: Reading, predicate: Callable[[float, PrintedRange], bool]) -> bool:
    number, ranges = reading.number, _list_comparable_ranges(reading)
    return number is not None and bool(ranges) and all(predicate(number.value, limits) for limits in ranges)


def _is_out_of_range(reading: Reading) -> bool:
    return _holds_for_all_ranges(reading, lambda value, limits: not limits.contains_value(value))


def _has_low_confidence(reading: Reading) -> bool:
    limits = filter_kinds(reading.reference.tokens, *NUMERIC_KINDS) if reading.number else []
    return any(token.confidence < MIN_CONFIDENCE for token in (reading.row.value, *limits) if token)


def _has_implausible_magnitude(reading: Reading) -> bool:
    is_extreme = _holds_for_all_ranges(reading, lambda value, limits: is_implausible(value, limits, reading.unit.text))
    return is_extreme and suggest_value(reading) is None


def _has_contradicting_flag(reading: Reading) -> bool:
    flag = reading.flag
    return flag is not None and _holds_for_all_ranges(
        reading, lambda value, limits: contradicts_flag(value, limits, flag)
    )


def _has_ambiguous_separator(reading: Reading) -> bool:
    if not reading.number:
        return False
    if may_be_decimal(reading.number, reading.reference.limits) and not is_cell_count_unit(reading.row.unit):
        return True
    limits = [limit for limits in reading.reference.ranges for limit in limits if limit]
    return any(number.is_ambiguous for number in (reading.number, *limits))


def _has_ambiguous_range(reading: Reading) -> bool:
    number, ranges = reading.number, reading.reference.ranges
    if not number:
        return False
    if reading.is_ocr and any(map(has_lost_decimal, ranges)):
        return True
    # A percentage can fall to a fraction of its lower limit, as lymphocytes do in an infection.
    if reading.is_ocr and reading.unit.text != "%" and has_lost_both_decimals(number, ranges[0]):
        return True
    return reading.reference.is_ambiguous or any(limits.is_reversed for limits in ranges)


_PREDICATES: dict[MarkerWarning, Callable[[Reading], bool]] = {
    MarkerWarning.LOW_CONFIDENCE: _has_low_confidence,
    MarkerWarning.POSSIBLE_MISSING_DECIMAL: lambda reading: suggest_value(reading) is not None,
    MarkerWarning.IMPLAUSIBLE_MAGNITUDE: _has_implausible_magnitude,
    MarkerWarning.FLAG_MISMATCH: _has_contradicting_flag,
    MarkerWarning.AMBIGUOUS_SEPARATOR: _has_ambiguous_separator,
    MarkerWarning.AMBIGUOUS_VALUE: has_ambiguous_value,
    MarkerWarning.AMBIGUOUS_RANGE: _has_ambiguous_range,
    MarkerWarning.UNCERTAIN_UNIT: lambda reading: reading.number is not None and not reading.unit.is_certain,
}
