"""Looks for evidence that a number was misread."""

import re
from typing import Literal

from labkin.extraction.parsing.numbers import PrintedNumber
from labkin.extraction.parsing.ranges import PrintedRange
from labkin.extraction.parsing.text import build_alternation
from labkin.extraction.parsing.tokens import Kind, Token, filter_kinds
from labkin.extraction.parsing.vocabulary.values import HIGH_FLAGS, LOW_FLAGS

Direction = Literal["low", "high"]

MIN_DECIMAL_SHIFT_RATIO = 2.5
"""A lost decimal point is suspected from this many times an upper limit with decimals; twice that without."""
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


def suggest_decimal_value(text: str, number: PrintedNumber, limits: PrintedRange, is_ocr: bool) -> float | None:
    """Return the value with its decimal point restored, if a whole number is far above its range."""
    low, high = limits
    if number.fraction_digit_count or not high:
        return None
    digit_count = max(limit.fraction_digit_count for limit in limits if limit)
    if is_ocr and digit_count and re.fullmatch(r"0\d+", text) and number.value > high.value:
        return float(f"0.{text[1:]}")
    # A text layer loses no characters, so it is doubted only where such a value is hardly survivable.
    signs = (digit_count > 0) + is_ocr + _is_narrow(limits)
    min_ratio = MIN_DECIMAL_SHIFT_RATIO if digit_count else 2 * MIN_DECIMAL_SHIFT_RATIO
    if signs < 2 or number.value < max(min_ratio * high.value, 10):
        return None
    for shift in range(1, max(digit_count, 1) + 2):
        candidate: float = number.value / 10**shift
        if (low.value / 2 if low else 0) <= candidate <= 2 * high.value:
            return candidate
    return None


def ends_with_misread_arrow(text: str, number: PrintedNumber, limits: PrintedRange) -> bool:
    """Recognise `3.86↓` read as `3.861`: out of range, and one final 1 longer than the limits."""
    digit_counts = {limit.fraction_digit_count for limit in limits if limit}
    is_longer = digit_counts == {number.fraction_digit_count - 1} and number.fraction_digit_count > 1
    low, high = (limit.value if limit else None for limit in limits)
    return text.endswith("1") and is_longer and is_out_of_range(number.value, low, high)


def is_out_of_range(value: float, low: float | None, high: float | None) -> bool:
    return (low is not None and value < low) or (high is not None and value > high)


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
    """Recognise `3.5-51`, where only the lower limit kept its decimal point. `0.5-10` is an ordinary range."""
    low, high = limits
    if not low or not high or not low.fraction_digit_count or high.fraction_digit_count:
        return False
    return high.value > 10 * max(low.value, 1) and (high.value % 10 != 0 or low.value >= 1)


def _is_narrow(limits: PrintedRange) -> bool:
    low, high = limits
    return low is not None and high is not None and 0 < high.value <= MAX_NARROW_RANGE_RATIO * low.value
