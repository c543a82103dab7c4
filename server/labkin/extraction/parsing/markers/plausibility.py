"""Compares a value with its printed range. No rule here knows a marker."""

import re

from labkin.extraction.parsing.markers.readings import Direction
from labkin.extraction.parsing.syntax.numbers import PrintedNumber
from labkin.extraction.parsing.syntax.ranges import PrintedRange

MIN_DECIMAL_SHIFT_RATIO = 2.5
"""A lost decimal point is suspected from this many times an upper limit with decimals; twice that without."""
MAX_PLAUSIBLE_RATIO = 20
"""The largest plausible ratio between a value and the limits of a narrow range."""
MAX_NARROW_RANGE_RATIO = 3
"""A quantity whose upper limit is within this many times its lower limit is tightly regulated."""
MIN_GROUPING_ERROR_RATIO = 100

_ONE_GROUP = re.compile(r"\d{1,3}[.,]\d{3}")
_LEADING_ZERO = re.compile(r"0+[1-9]\d*")


def contradicts_flag(value: float, limits: PrintedRange, flag: Direction) -> bool:
    """A value on a limit agrees with a flag, because laboratories flag before they round."""
    low, high = limits
    if flag == "high":
        return value < high.value if high else low is not None and value < low.value
    return value > low.value if low else high is not None and value > high.value


def suggest_decimal_value(number: PrintedNumber, limits: PrintedRange, is_ocr: bool) -> float | None:
    """Return the value with its decimal point restored, if a whole number is far above its range."""
    low, high = limits
    if number.fraction_digit_count or not high:
        return None
    digit_count = max(limit.fraction_digit_count for limit in limits if limit)
    if is_ocr and digit_count and _LEADING_ZERO.fullmatch(number.text) and number.value > high.value:
        return float(f"0.{number.text[1:]}")
    # A text layer loses no characters, so it needs a narrow range with decimals.
    evidence_count = (digit_count > 0) + is_ocr + _is_narrow(limits)
    min_ratio = MIN_DECIMAL_SHIFT_RATIO if digit_count else 2 * MIN_DECIMAL_SHIFT_RATIO
    if evidence_count < 2 or number.value < max(min_ratio * high.value, 10):
        return None
    for shift in range(1, max(digit_count, 1) + 2):
        candidate: float = number.value / 10**shift
        if (low.value / 2 if low else 0) <= candidate <= 2 * high.value:
            return candidate
    return None


def ends_with_misread_arrow(number: PrintedNumber, limits: PrintedRange) -> bool:
    """Recognise `3.86↓` read as `3.861`: out of range, and one final 1 longer than the limits."""
    digit_counts = {limit.fraction_digit_count for limit in limits if limit}
    is_longer = digit_counts == {number.fraction_digit_count - 1} and number.fraction_digit_count > 1
    return number.text.endswith("1") and is_longer and not limits.contains_value(number.value)


def may_be_decimal(number: PrintedNumber, limits: PrintedRange) -> bool:
    """Recognise `1.250` read as 1250 beside the range `0,4-4,0`, in a report that mixes both separators."""
    if number.fraction_digit_count or not _ONE_GROUP.fullmatch(number.text) or not limits.high:
        return False
    return number.value > MIN_GROUPING_ERROR_RATIO * limits.high.value


def is_implausible(value: float, limits: PrintedRange, unit: str) -> bool:
    low, high = limits
    if unit == "%" and value > 100 and high and high.value < 100:
        return True
    if value < 0 and any(limits) and all(limit.value >= 0 for limit in limits if limit):
        return True
    if not low or not high or not _is_narrow(limits):
        return False
    return value > MAX_PLAUSIBLE_RATIO * high.value or value < low.value / MAX_PLAUSIBLE_RATIO


def has_lost_decimal(limits: PrintedRange) -> bool:
    """Recognise `3.5-51` and `0.2-08`, where one limit lost its decimal point. `0.5-10` is an ordinary range."""
    low, high = limits
    if not low or not high or (low.fraction_digit_count > 0) == (high.fraction_digit_count > 0):
        return False
    if _LEADING_ZERO.fullmatch(low.text) or _LEADING_ZERO.fullmatch(high.text):
        return True
    is_round = high.value % 10 == 0 and low.value < 1
    return low.fraction_digit_count > 0 and high.value > 10 * max(low.value, 1) and not is_round


def has_lost_both_decimals(number: PrintedNumber, limits: PrintedRange) -> bool:
    """Recognise `78-110` beside the value 9.5."""
    low, high = limits
    if not low or not high or low.fraction_digit_count or not number.fraction_digit_count:
        return False
    return 0 < high.value <= 4 * low.value and low.value / 20 <= number.value <= low.value / 3


def _is_narrow(limits: PrintedRange) -> bool:
    low, high = limits
    return low is not None and high is not None and 0 < high.value <= MAX_NARROW_RANGE_RATIO * low.value
