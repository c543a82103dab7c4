"""Reads printed numbers, whose dot or comma can be a decimal or a grouping separator."""

import re
from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

# "150 000" is one number, but "140 136 145" is three, so a space groups digits only with further evidence.
_SPACE_GROUPED = (
    r"[1-9]\d{0,2}(?: \d{3})? 0\d\d(?![.,]\d)|[1-9]\d{0,2}(?: \d{3}){1,2}(?=\s?/|\t\(?\d{1,3} \d00)"
    r"|(?<![^\W\da] )[1-9] \d{3}(?:,\d+)?(?!-)|(?:(?<=[-a] )|(?<=-))[1-9]\d \d00"
)
_GROUPED = (
    r"\d{1,3}(?:,\d{2,3}){1,3},\d{3}(?:\.\d+)?|\d{1,3}(?:\.\d{3}){2,3}(?:,\d+)?"
    r"|\d{1,3}(?:'\d{3}){1,3}(?:[.,]\d+)?|\d{1,3},\d{3}\.\d+|\d{1,3}\.\d{3},\d+"
)
_ANY_GROUPED = rf"(?=\d{{1,3}}[ .,']\d\d)(?:{_SPACE_GROUPED}|{_GROUPED})"
# OCR can put a space beside the decimal point.
_UNGROUPED = r"\d{1,9}(?:[.,]\d{1,6}|(?: \. ?|\. )\d{1,3}(?![.,]?\d))?|(?<![\w.])\.\d{1,6}"
# Before a slash, as in "5.4E9/L", the exponent is part of the unit.
_SCIENTIFIC = r"\d[.,]\d{1,4}e(?:\+?[01]?\d|-0?[12])(?! ?/)"
UNSIGNED_NUMBER = rf"(?>(?=[\d.])(?:{_SCIENTIFIC}|{_ANY_GROUPED}|{_UNGROUPED})(?!\d))"

_PLAIN_NUMBER = re.compile(r"\d+(?:[.,](?P<fraction>\d{1,2}))?")
_AMBIGUOUS = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
_SPECIFIC_GRAVITY = re.compile(r"1[.,]0[0-5]\d")
MIN_MAJORITY_RATIO = 3


class Notation(NamedTuple):
    """The evidence that settles a number such as `1,025`."""

    decimal_separator: str | None = None
    is_cell_count: bool = False
    has_unit: bool = True


class PrintedNumber(NamedTuple):
    value: float
    fraction_digit_count: int
    is_ambiguous: bool
    text: str


def detect_decimal_separator(number_texts: Iterable[str]) -> str | None:
    """Return the decimal separator that a clear majority of the unambiguous numbers use."""
    votes: Counter[str | None] = Counter()
    for text in number_texts:
        digits = _strip_number(text)
        if not _AMBIGUOUS.fullmatch(digits):
            votes[_find_decimal_separator(digits)] += 1
    for separator, other in (".,", ",."):
        if votes[separator] > MIN_MAJORITY_RATIO * votes[other]:
            return separator
    return None


def parse_number(text: str, notation: Notation) -> PrintedNumber:
    """Parse `text`, which is an optional sign followed by a match of `UNSIGNED_NUMBER`."""
    if match := _PLAIN_NUMBER.fullmatch(text):
        return PrintedNumber(float(text.replace(",", ".")), len(match["fraction"] or ""), False, text)
    if "e" in text:
        fraction, exponent = re.split("[.,]", text)[1].split("e")
        return PrintedNumber(float(text.replace(",", ".")), max(len(fraction) - int(exponent), 0), False, text)
    digits = _strip_number(text)
    separator = _find_decimal_separator(digits)
    is_ambiguous = False
    if _AMBIGUOUS.fullmatch(digits):
        is_decimal, is_ambiguous = _resolve_separator(digits, notation)
        separator = separator if is_decimal else None
    whole, _, fraction = digits.partition(separator) if separator else (digits, "", "")
    magnitude = float(f"0{re.sub('[.,]', '', whole)}.{fraction}")
    return PrintedNumber(-magnitude if text.startswith("-") else magnitude, len(fraction), is_ambiguous, text)


def _strip_number(text: str) -> str:
    return re.sub(r"[^\d.,]", "", text)


def _find_decimal_separator(digits: str) -> str | None:
    """A repeated separator groups digits, which implies that the other one is the decimal separator."""
    separators = [character for character in digits if character in ".,"]
    if not separators:
        return None
    last = separators[-1]
    return last if separators.count(last) == 1 else ".,".replace(last, "")


def _resolve_separator(digits: str, notation: Notation) -> tuple[bool, bool]:
    """Return whether the one separator of `digits` is decimal, and whether that is a guess."""
    separator = digits[-4]
    if notation.is_cell_count:
        return False, False
    if not notation.has_unit and _SPECIFIC_GRAVITY.fullmatch(digits):
        return True, separator == "," and notation.decimal_separator != ","
    if notation.decimal_separator:
        return separator == notation.decimal_separator, False
    return separator == ".", True
