"""The parser's output: results as printed. The app identifies, converts and grades them."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Literal

Comparator = Literal["<", ">"]


class MarkerWarning(StrEnum):
    """Evidence that a row may be misread."""

    LOW_CONFIDENCE = "low_confidence"
    POSSIBLE_MISSING_DECIMAL = "possible_missing_decimal"
    IMPLAUSIBLE_MAGNITUDE = "implausible_magnitude"
    FLAG_MISMATCH = "flag_mismatch"
    AMBIGUOUS_SEPARATOR = "ambiguous_separator"
    AMBIGUOUS_VALUE = "ambiguous_value"
    AMBIGUOUS_RANGE = "ambiguous_range"
    UNCERTAIN_UNIT = "uncertain_unit"
    UNPARSED_LINE = "unparsed_line"
    UNVERIFIED_VALUE = "unverified_value"
    """Set by model-assisted extraction for a number that the recognised text does not contain."""


class Specimen(StrEnum):
    """`BLOOD` includes serum and plasma."""

    BLOOD = "blood"
    URINE = "urine"
    STOOL = "stool"
    OTHER = "other"


@dataclass(frozen=True, slots=True)
class Bounds:
    low: float | None
    high: float | None


@dataclass(frozen=True, slots=True)
class RangesBySex:
    female: Bounds
    male: Bounds


@dataclass(frozen=True, slots=True)
class BoundingBox:
    """A rectangle in fractions (0 to 1) of `PageWords.width` and `PageWords.height`, origin at the top left."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True, slots=True, kw_only=True)
class ParsedMarker:
    """One row. It has `value`, or `text_value`, or neither and the warning `UNPARSED_LINE`."""

    name: str
    value: float | None = None
    fraction_digit_count: int = 0
    """The number of printed digits after the decimal separator of `value`."""
    comparator: Comparator | None = None
    text_value: str | None = None
    unit: str = ""
    ref_low: float | None = None
    ref_high: float | None = None
    range_text: str | None = None
    """The printed range, or the printed expected result of a text row."""
    ranges_by_sex: RangesBySex | None = None
    """When set, `ref_low` and `ref_high` are None: the app selects the range for the member's sex."""
    warnings: tuple[MarkerWarning, ...] = ()
    suggested_value: float | None = None
    """A likelier reading of `value`, to be offered to the user and never applied automatically."""
    section: str | None = None
    specimen: Specimen | None = None
    page_index: int
    bounding_box: BoundingBox


@dataclass(frozen=True, slots=True)
class ParsedReport:
    markers: list[ParsedMarker]
    report_date_candidates: list[date]
    """Empty without a report date; two dates when the order of day and month is ambiguous."""
