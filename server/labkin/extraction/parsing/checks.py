"""Looks for evidence that a number was misread."""

import re
from typing import Literal

from labkin.extraction.parsing.numbers import PrintedNumber
from labkin.extraction.parsing.ranges import PrintedRange
from labkin.extraction.parsing.text import build_alternation
from labkin.extraction.parsing.tokens import Kind, Token, filter_kinds
from labkin.extraction.parsing.vocabulary.values import HIGH_FLAGS, LOW_FLAGS

Direction = Literal["low", "high"]

MIN_DECIMAL_SHIFT_RATIO = 3
"""A lost decimal point is suspected from this many times the upper limit."""
MAX_PLAUSIBLE_RATIO = 20
"""The largest plausible ratio between a value and the limits of a narrow range."""
MAX_NARROW_RANGE_RATIO = 3
"""A quantity whose upper limit is within this many times its lower limit is tightly regulated."""

_HIGH_FLAG = re.compile(rf"{build_alternation(HIGH_FLAGS)}|\W*[↑▲⬆⇧]\W*")
_LOW_FLAG = re.compile(rf"{build_alternation(LOW_FLAGS)}|\W*[↓▼⬇⇩]\W*")


def read_flag(tokens: list[Token]) -> Direction | None:
    for token in filter_kinds(tokens, Kind.FLAG):
        if _HIGH_FLAG.fullmatch(token.folded):
            return "high"
        if _LOW_FLAG.fullmatch(token.folded):
            return "low"
    return None


def contradicts_flag(value: float, limits: PrintedRange, flag: Direction) -> bool:
    """A value on a limit agrees with a flag, because laboratories flag before they round."""
    low, high = limits
    if flag == "high":
        return value < high.value if high else low is not None and value < low.value
    return value > low.value if low else high is not None and value > high.value


def is_reversed(limits: PrintedRange) -> bool:
    return limits.low is not None and limits.high is not None and limits.low.value > limits.high.value


def suggest_decimal_value(number: PrintedNumber, limits: PrintedRange, is_ocr: bool) -> float | None:
    """Return the value with its decimal point restored, if a whole number is far above a range that has decimals."""
    low, high = limits
    if number.fraction_digit_count or not high or number.value < max(MIN_DECIMAL_SHIFT_RATIO * high.value, 10):
        return None
    digit_count = max(limit.fraction_digit_count for limit in limits if limit)
    # A text layer loses no characters, so it is doubted only where such a value is hardly survivable.
    if not digit_count or not (is_ocr or _is_narrow(limits)):
        return None
    for shift in range(1, digit_count + 2):
        candidate: float = number.value / 10**shift
        if (low.value / 2 if low else 0) <= candidate <= 2 * high.value:
            return candidate
    return None


def is_implausible(value: float, limits: PrintedRange, unit: str) -> bool:
    low, high = limits
    if unit == "%" and value > 100 and high and high.value < 100:
        return True
    if not low or not high or not _is_narrow(limits):
        return False
    return value > MAX_PLAUSIBLE_RATIO * high.value or value < low.value / MAX_PLAUSIBLE_RATIO


def has_lost_decimal(limits: PrintedRange) -> bool:
    """Recognise `3.5-51`, where only the lower limit kept its decimal point."""
    low, high = limits
    if not low or not high:
        return False
    return low.fraction_digit_count > 0 and high.fraction_digit_count == 0 and high.value > 10 * low.value >= 10


def _is_narrow(limits: PrintedRange) -> bool:
    low, high = limits
    return low is not None and high is not None and 0 < high.value <= MAX_NARROW_RANGE_RATIO * low.value
