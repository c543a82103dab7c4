"""The grammar of one interval (`3.5 - 5.1`) or bound (`up to 40`)."""

import re
from typing import NamedTuple

from labkin.extraction.parsing.results import Comparator
from labkin.extraction.parsing.syntax.numbers import UNSIGNED_NUMBER, Notation, PrintedNumber, parse_number
from labkin.extraction.parsing.vocabulary.values import (
    ABOVE_PHRASE,
    ABOVE_SUFFIX,
    AND_WORD,
    BELOW_PHRASE,
    BELOW_SUFFIX,
    BETWEEN_WORDS,
    INTERVAL_WORD,
)

_SIGNED_NUMBER = rf"(?=[-+.\d])(?:(?<![\w%)-])-|\+)?{UNSIGNED_NUMBER}"
_SEPARATOR = rf"(?:\.| ?%|:1)?\s?(?:(?:-{{1,3}}|[~÷一]-?)(?: ?<=?)?|{INTERVAL_WORD.pattern})\s?"
_AFTER_BETWEEN = "(?:" + "|".join(f"(?<={word} )" for word in BETWEEN_WORDS) + ")"
_AND = f" {AND_WORD.pattern} "
_BELOW = rf"=?<(?: ?/?=| ?or ?=)?|≤|{BELOW_PHRASE.pattern}"
_ABOVE = rf"=?>(?: ?/?=| ?or ?=)?|≥|{ABOVE_PHRASE.pattern}"

# In "11.0 - 12.0-16.0" the first dash is a flag or an empty column, hence the lookahead. Ratios end in ":1".
INTERVAL = (
    rf"(?=[-+.\d]){_AFTER_BETWEEN}{_SIGNED_NUMBER}{_AND}{_SIGNED_NUMBER}"
    # A cell such as "bis 50" is a range of its own.
    rf"|{_SIGNED_NUMBER}(?!\t{BELOW_PHRASE.pattern} )"
    rf"{_SEPARATOR}{_SIGNED_NUMBER}(?::1(?!\d))?(?! ?(?:-+|~|to) ?\+?\d)"
)
BOUND = (
    rf"(?:{_BELOW}|{_ABOVE})(?:\. |:| ?a(?= ))?\s?{_SIGNED_NUMBER}(?! ?- ?\d|[.,]\d)"
    rf"|{UNSIGNED_NUMBER} ?(?:{BELOW_SUFFIX.pattern}|{ABOVE_SUFFIX.pattern})"
)

_INTERVAL_PARTS = re.compile(rf"({_SIGNED_NUMBER})({_SEPARATOR}|{_AND})({_SIGNED_NUMBER})(?::1)?")
_NUMBER = re.compile(_SIGNED_NUMBER)
_UPPER_BOUND = re.compile(rf"^(?:{_BELOW})|{BELOW_SUFFIX.pattern}$")


class PrintedRange(NamedTuple):
    low: PrintedNumber | None = None
    high: PrintedNumber | None = None

    @property
    def is_reversed(self) -> bool:
        return self.low is not None and self.high is not None and self.low.value > self.high.value

    def contains_value(self, value: float) -> bool:
        return (not self.low or value >= self.low.value) and (not self.high or value <= self.high.value)


def find_numbers(folded_text: str) -> list[str]:
    return _NUMBER.findall(folded_text)


def parse_bound(folded_text: str, notation: Notation) -> tuple[Comparator, PrintedNumber]:
    """Parse a match of `BOUND`."""
    number = parse_number(find_numbers(folded_text)[0], notation)
    return "<" if _UPPER_BOUND.search(folded_text) else ">", number


def parse_range(folded_text: str, notation: Notation) -> PrintedRange:
    """Parse a match of `INTERVAL` or `BOUND`."""
    interval = _INTERVAL_PARTS.fullmatch(folded_text)
    if not interval:
        comparator, number = parse_bound(folded_text, notation)
        return PrintedRange(high=number) if comparator == "<" else PrintedRange(low=number)
    low_text, separator, high_text = interval.groups()
    low, high = parse_number(low_text, notation), parse_number(high_text, notation)
    # A doubled dash is one separator in "-3--3", but includes a sign in "-10--4".
    if separator in ("--", "~-") and low.value < -high.value:
        high = parse_number(f"-{high_text}", notation)
    return PrintedRange(low, high)
